"""Settles a cancelled event: credits its invoices, invoices what the caterer keeps and refunds the rest."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.models import User
from tureen.billing.amounts import prorate_totals
from tureen.billing.invoices.drafts import create_credit_note, create_draft, delete_drafts
from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.models import Invoice, Payment
from tureen.billing.payments.refunds import refund_payment
from tureen.billing.selectors import can_settle_cancellation
from tureen.billing.validation import validate_amount
from tureen.core.errors import DomainError
from tureen.core.money import ZERO
from tureen.core.tax import Totals
from tureen.documents.content import get_content_version
from tureen.documents.sending import send_document
from tureen.events.status import lock_event


class SettlementNotAllowedError(DomainError):
    code = "settlement_not_allowed"
    user_message = gettext_lazy("This event isn’t cancelled, or its cancellation is already settled.")


@dataclass(frozen=True)
class Settlement:
    credited_invoices: list[Invoice]  # Newest first, because a final invoice must be credited before its deposit.
    kept_totals: Totals
    refunds: list[tuple[Payment, Decimal]]
    amount_due: Decimal

    @property
    def refund_amount(self) -> Decimal:
        return sum((amount for _payment, amount in self.refunds), ZERO)

    @property
    def manual_refund_amount(self) -> Decimal:
        """The part that the owner pays back, because it did not come through the gateway."""
        return sum((amount for payment, amount in self.refunds if payment.method != Payment.Method.CARD), ZERO)


def plan_settlement(ledger: Ledger, kept_amount: Decimal) -> Settlement:
    """Return what settling would do if the caterer keeps `kept_amount`, which includes tax."""
    event, business = ledger.event, ledger.event.business
    if not can_settle_cancellation(ledger):
        raise SettlementNotAllowedError(f"event id={event.id} with status={event.status} cannot be settled")
    if kept_amount:
        validate_amount(kept_amount, max_amount=ledger.event_totals.gross, business=business, field_name="kept_amount")
    refunds = []
    excess_amount = ledger.paid - kept_amount
    for payment in reversed(ledger.received_payments):
        if (amount := min(excess_amount, payment.refundable_amount)) > 0:
            refunds.append((payment, amount))
            excess_amount -= amount
    return Settlement(
        credited_invoices=ledger.active_invoices[::-1],
        kept_totals=prorate_totals(ledger.event_totals, kept_amount, business.currency),
        refunds=refunds,
        amount_due=max(kept_amount - ledger.paid, ZERO),
    )


@transaction.atomic
def settle_cancellation(*, user: User, event_id: UUID, kept_amount: Decimal, recipient: str) -> Settlement:
    business = user.business
    ledger = load_ledger(lock_event(business=business, event_id=event_id))
    settlement = plan_settlement(ledger, kept_amount)
    delete_drafts(ledger.drafts)
    with translation.override(ledger.event.client.language):
        reason = _("Event cancelled")
    for invoice in settlement.credited_invoices:
        send_invoice(create_credit_note(business=business, invoice_id=invoice.id, reason=reason), user, recipient)
    if kept_amount:
        send_invoice(create_draft(ledger, Invoice.Kind.CANCELLATION, totals=settlement.kept_totals), user, recipient)
    # Refunds come last, because a gateway's refund cannot roll back.
    for payment, amount in settlement.refunds:
        refund_payment(business=business, payment_id=payment.id, amount=amount)
    return settlement


def send_invoice(invoice: Invoice, user: User, recipient: str) -> None:
    content_version = get_content_version(invoice.document)
    send_document(user=user, document_id=invoice.document_id, recipients=[recipient], content_version=content_version)
