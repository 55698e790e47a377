from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from tureen.billing.bank_transfer import BankTransfer, get_bank_transfer
from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.models import Payment
from tureen.billing.payments.gateway import load_gateway
from tureen.billing.selectors import can_settle_cancellation
from tureen.billing.snapshots import Seller
from tureen.client_portal.payments.forms import CardPaymentForm
from tureen.core.money import ZERO
from tureen.events.models import Event
from tureen.events.status import UNCONFIRMED_STATUSES

MAX_REFERENCE_LENGTH = 35


@dataclass(frozen=True)
class DuePayment:
    amount: Decimal
    due_date: date
    request: Payment | None  # Only a request can be paid by card.
    bank_transfer: BankTransfer | None


def find_due_payment(ledger: Ledger) -> DuePayment | None:
    """Return what is asked of the client: the open request, or else the unpaid invoices, up to the balance."""
    request = ledger.open_request
    unpaid_invoices = [invoice for invoice in ledger.issued_invoices if invoice.amount_due]
    if not (request or unpaid_invoices) or ledger.balance <= 0 or can_settle_cancellation(ledger):
        return None
    invoiced_amount = sum((invoice.amount_due for invoice in unpaid_invoices), ZERO)
    amount = ledger.requested_amount or min(invoiced_amount, ledger.balance)
    reference = unpaid_invoices[-1].number if unpaid_invoices else ledger.event.title[:MAX_REFERENCE_LENGTH]
    return DuePayment(
        amount=amount,
        due_date=request.date if request else unpaid_invoices[0].due_date,
        request=request,
        bank_transfer=get_bank_transfer(Seller.copy_from(ledger.event.business), amount=amount, reference=reference),
    )


def get_payment_context(event: Event) -> dict[str, Any]:
    ledger = load_ledger(event)
    return {
        "due_payment": find_due_payment(ledger),
        "upcoming_deposit": ledger.unpaid_deposit_amount if event.status in UNCONFIRMED_STATUSES else ZERO,
        "balance_after_deposit": ledger.balance - ledger.unpaid_deposit_amount,
        "received_payments": ledger.received_payments,
        "balance": ledger.balance,
        "card_form": CardPaymentForm() if load_gateway() else None,
    }
