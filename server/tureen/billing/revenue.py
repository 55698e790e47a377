"""What credit notes and cancellation invoices change in an event's revenue."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from django.db.models import Q

from tureen.billing.ledger import Ledger
from tureen.billing.models import Invoice
from tureen.core.money import ZERO
from tureen.events.models import Event
from tureen.events.pricing import calculate_event_totals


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
