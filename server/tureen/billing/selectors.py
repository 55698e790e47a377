from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import models
from django.db.models import Q

from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.models import Invoice
from tureen.core.money import ZERO
from tureen.events.models import Event
from tureen.events.pricing import calculate_event_totals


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


def get_billing_summary(event: Event) -> BillingSummary:
    return summarize_ledger(load_ledger(event))


def get_credited_net(ledger: Ledger) -> Decimal:
    """Return `get_credited_net_by_event` for the event of `ledger`, without a query if it has no credit note."""
    if not any(invoice.is_credit_note for invoice in ledger.invoices):
        return ZERO
    return get_credited_net_by_event([ledger.event])[ledger.event.id]


def get_credited_net_by_event(events: Iterable[Event]) -> defaultdict[UUID, Decimal]:
    """Return the net amount of each event's partial credit notes, which reduces its revenue.

    A fully credited invoice is replaced by a new one, and a credited deposit is billed by the final invoice, so
    neither counts. Nor does a credit for a price that fell after the invoice, because revenue has already fallen.
    """
    credit_notes = Invoice.objects.filter(
        event__in=events,
        issued_at__isnull=False,
        kind=Invoice.Kind.CREDIT_NOTE,
        credited_invoice__kind=Invoice.Kind.FINAL,
        credited_invoice__is_fully_credited=False,
    )
    credited_net_by_event: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for credit_note in credit_notes.only("event_id", "totals_data"):
        credited_net_by_event[credit_note.event_id] += credit_note.totals.net
    if not credited_net_by_event:
        return credited_net_by_event
    credited_invoices = Invoice.objects.filter(
        event_id__in=list(credited_net_by_event), kind=Invoice.Kind.FINAL, is_fully_credited=False
    )
    for invoice in credited_invoices.select_related("event__business").prefetch_related("event__charges"):
        price_reduction = max(invoice.net_before_deposits - calculate_event_totals(invoice.event).net, ZERO)
        credited_net_by_event[invoice.event_id] = max(credited_net_by_event[invoice.event_id] - price_reduction, ZERO)
    return credited_net_by_event


def get_cancellation_net_by_event(events: Iterable[Event]) -> defaultdict[UUID, Decimal]:
    """Return the net amount of each event's cancellation invoice, less its credit notes."""
    is_charge = Q(kind=Invoice.Kind.CANCELLATION, is_fully_credited=False)
    is_credit = Q(credited_invoice__kind=Invoice.Kind.CANCELLATION, credited_invoice__is_fully_credited=False)
    invoices = Invoice.objects.filter(is_charge | is_credit, event__in=events, issued_at__isnull=False)
    net_by_event: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for invoice in invoices.only("event_id", "kind", "totals_data"):
        net_by_event[invoice.event_id] += -invoice.totals.net if invoice.is_credit_note else invoice.totals.net
    return net_by_event
