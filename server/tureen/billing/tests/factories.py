from decimal import Decimal

from tureen.accounts.models import User
from tureen.accounts.tests.factories import BusinessFactory, UserFactory
from tureen.billing.invoices.drafts import create_credit_note, open_invoice
from tureen.billing.invoices.issuing import issue_invoice
from tureen.billing.ledger import load_ledger
from tureen.billing.models import Invoice, Payment
from tureen.billing.payments.receipts import record_payment
from tureen.billing.payments.refunds import refund_payment
from tureen.billing.payments.requests import request_payment
from tureen.billing.selectors import summarize_ledger
from tureen.core.local_time import get_local_today
from tureen.documents.tests.factories import SignedContractFactory
from tureen.events.models import Event
from tureen.events.tests.factories import EventChargeFactory, EventFactory

BANK_DETAILS = {"bank_account_number": "IE29AIBK93115212345678", "bank_code": "AIBKIE2D"}


def create_contracted_event(business, **attributes):
    event = EventFactory(business=business, status=Event.Status.CONTRACTED, **attributes)
    SignedContractFactory(event=event)
    return event


def create_two_rate_event(**business_attributes):
    """Return a contracted event with food of 1,000 at 7% and drinks of 200 at 19%: 1,308 with tax."""
    defaults = {
        "country": "DE",
        "tax_reg_no": "DE136695976",
        "reduced_tax_rate": Decimal(7),
        "standard_tax_rate": Decimal(19),
    }
    business = BusinessFactory(**defaults | business_attributes)
    event = create_contracted_event(business, headcount=20, price_per_head=Decimal(50))
    EventChargeFactory(event=event)
    return event


def get_owner(event):
    return User.objects.filter(business=event.business, role="owner").first() or UserFactory(business=event.business)


def create_draft_invoice(event, kind=Invoice.Kind.FINAL):
    return open_invoice(business=event.business, event_id=event.id, kind=kind)


def issue_draft(draft):
    """Issue `draft` without rendering or sending its PDF."""
    issue_invoice(draft)
    draft.refresh_from_db()
    return draft


def create_issued_invoice(event, kind=Invoice.Kind.FINAL):
    return issue_draft(create_draft_invoice(event, kind))


def create_issued_credit_note(invoice, **arguments):
    return issue_draft(
        create_credit_note(business=invoice.business, invoice_id=invoice.id, reason="Error", **arguments)
    )


def request_deposit(event):
    return request_payment(business=event.business, event_id=event.id, kind=Payment.Kind.DEPOSIT)


def record_transfer(event, amount, date=None):
    return record_payment(
        user=get_owner(event),
        event_id=event.id,
        amount=Decimal(amount),
        method=Payment.Method.TRANSFER,
        date=date or get_local_today(event.business.time_zone),
    )


def pay_deposit(event, date=None):
    return record_transfer(event, request_deposit(event).amount, date)


def list_taxes(invoice):
    return [rate_total.tax for rate_total in invoice.totals.by_rate]


def record_refund(payment, amount):
    return refund_payment(business=payment.business, payment_id=payment.id, amount=Decimal(amount))


def get_billing_summary(event):
    return summarize_ledger(load_ledger(event))
