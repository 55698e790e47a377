from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.billing.tests.factories import create_draft_invoice, create_issued_invoice, record_transfer
from tureen.events.tests.factories import EventFactory

create_event = use_factory(EventFactory)


def create_draft(user):
    return create_draft_invoice(create_event(user))


def create_invoice(user):
    return create_issued_invoice(create_event(user))


def create_payment(user):
    return record_transfer(create_event(user), 100)


ROUTES = {
    "getEventBilling": Route(MANAGEMENT_ROLES, 200, create_event),
    "openInvoice": Route(MANAGEMENT_ROLES, 200, create_event),
    "previewSettlement": Route(MANAGEMENT_ROLES, 422, create_event),
    "settleCancellation": Route(MANAGEMENT_ROLES, 422, create_event),
    "requestPayment": Route(MANAGEMENT_ROLES, 422, create_event),
    "withdrawPaymentRequest": Route(MANAGEMENT_ROLES, 204, create_event),
    "recordPayment": Route(MANAGEMENT_ROLES, 422, create_event),
    "refundPayment": Route(MANAGEMENT_ROLES, 422, create_payment),
    "listInvoices": Route(MANAGEMENT_ROLES, 200),
    "getReceivables": Route(MANAGEMENT_ROLES, 200),
    "getInvoice": Route(MANAGEMENT_ROLES, 200, create_draft),
    "deleteInvoice": Route(MANAGEMENT_ROLES, 204, create_draft),
    "updateInvoiceBuyer": Route(MANAGEMENT_ROLES, 200, create_draft),
    "createCreditNote": Route(MANAGEMENT_ROLES, 422, create_invoice),
    "sendInvoiceReminder": Route(MANAGEMENT_ROLES, 409, create_draft),
    "downloadInvoiceUbl": Route(MANAGEMENT_ROLES, 200, create_invoice),
    "getTaxSummary": Route(MANAGEMENT_ROLES, 422),
    "downloadTaxSummary": Route(MANAGEMENT_ROLES, 422),
}
