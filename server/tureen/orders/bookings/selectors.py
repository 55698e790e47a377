"""A booker's view of their requests. Once a request is approved, its event's current details replace its own."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import prefetch_related_objects

from tureen.accounts.models import User
from tureen.billing.ledger import Ledger
from tureen.billing.models import Invoice
from tureen.core.tax import Totals
from tureen.documents.client_links import build_client_page_url
from tureen.events.models import Event
from tureen.events.pricing import calculate_event_totals
from tureen.guests.rsvp_links import build_event_rsvp_url
from tureen.orders.models import QuoteRequest

MAX_PAST_CLIENTS = 500
INVOICE_TOTAL_FIELDS = ["event", "kind", "number", "credited_invoice", "is_fully_credited", "totals_data"]


@dataclass(frozen=True)
class Booking:
    quote_request: QuoteRequest
    totals: Totals

    @property
    def event(self) -> Event | None:
        return self.quote_request.event

    @property
    def details(self) -> Event | QuoteRequest:
        return self.event or self.quote_request

    @property
    def title(self) -> str:
        return self.event.title if self.event else self.quote_request.end_client

    @property
    def package_name(self) -> str:
        return self.event.package_name if self.event else self.quote_request.package.name

    @property
    def dietary(self) -> str:
        return self.event.dietary_notes if self.event else self.quote_request.dietary

    @property
    def dish_names(self) -> list[str]:
        return list(self.details.dishes.values_list("recipe__name", flat=True))

    @property
    def client_page_url(self) -> str | None:
        """None until the caterer has sent a proposal or a contract, or has confirmed the event."""
        if self.event is None or self.event.status == Event.Status.DRAFT:
            return None
        return build_client_page_url(self.event)

    @property
    def rsvp_url(self) -> str | None:
        if self.event is None or self.event.status not in Event.OPEN_STATUSES:
            return None
        return build_event_rsvp_url(self.event)


def load_bookings(quote_requests: Sequence[QuoteRequest]) -> list[Booking]:
    totals_by_event_id = get_totals_by_event([row.event for row in quote_requests if row.event])
    return [Booking(row, totals_by_event_id[row.event_id] if row.event_id else row.totals) for row in quote_requests]


def get_totals_by_event(events: list[Event]) -> dict[UUID, Totals]:
    """Return each event's current price, or the invoiced amount less its credit notes once it is invoiced."""
    invoices_by_event_id = defaultdict(list)
    for invoice in Invoice.objects.filter(event__in=[event.id for event in events]).only(*INVOICE_TOTAL_FIELDS):
        invoices_by_event_id[invoice.event_id].append(invoice)
    ledgers = [Ledger(event, invoices=invoices_by_event_id[event.id], payments=[]) for event in events]
    invoiced_totals = {ledger.event.id: ledger.owed_totals for ledger in ledgers if ledger.closing_invoice}
    uninvoiced_events = [event for event in events if event.id not in invoiced_totals]
    prefetch_related_objects(uninvoiced_events, "charges")
    return invoiced_totals | {event.id: calculate_event_totals(event) for event in uninvoiced_events}


def list_past_client_names(booker: User) -> list[str]:
    """Return the names of `booker`'s clients, and of the end clients of their requests that have no event."""
    request_names = booker.quote_requests.filter(event=None).values_list("end_client")
    names = booker.clients.order_by().values_list("name", flat=True).union(request_names)
    return list(names.order_by("name")[:MAX_PAST_CLIENTS])
