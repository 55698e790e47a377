from dataclasses import dataclass
from decimal import Decimal

from django.db import models

from tureen.billing.ledger import Ledger
from tureen.billing.models import Invoice


class DepositStatus(models.TextChoices):
    NONE = "none"
    REQUESTED = "requested"
    PAID = "paid"


@dataclass(frozen=True)
class BillingSummary:
    """Amounts include tax. `balance` is negative when the client is owed a refund."""

    total: Decimal
    paid: Decimal
    balance: Decimal
    deposit_amount: Decimal
    deposit_status: DepositStatus
    is_deposit_invoice_due: bool
    has_final_invoice: bool
    is_settlement_due: bool


def get_deposit_status(ledger: Ledger) -> DepositStatus:
    if ledger.open_deposit_request:
        return DepositStatus.REQUESTED
    return DepositStatus.PAID if ledger.paid_deposits else DepositStatus.NONE


def can_invoice_deposit(ledger: Ledger) -> bool:
    return not (ledger.closing_invoice or ledger.is_cancelled) and ledger.uninvoiced_deposit_totals.gross > 0


def can_settle_cancellation(ledger: Ledger) -> bool:
    is_settled = any(invoice.kind == Invoice.Kind.CANCELLATION for invoice in ledger.active_invoices)
    return ledger.is_cancelled and not is_settled


def summarize_ledger(ledger: Ledger) -> BillingSummary:
    is_tax_due = bool(ledger.paid_deposits) and ledger.is_tax_due_on_receipt
    return BillingSummary(
        total=ledger.owed_totals.gross,
        paid=ledger.paid,
        balance=ledger.balance,
        deposit_amount=ledger.deposit_amount,
        deposit_status=get_deposit_status(ledger),
        is_deposit_invoice_due=is_tax_due and can_invoice_deposit(ledger),
        has_final_invoice=ledger.closing_invoice is not None,
        is_settlement_due=can_settle_cancellation(ledger) and bool(ledger.paid or ledger.active_invoices),
    )
