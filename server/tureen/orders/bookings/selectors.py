"""A booker's view of their requests. Once a request is approved, its event's current details replace its own."""

from dataclasses import dataclass

from tureen.accounts.models import User
from tureen.billing.ledger import Ledger
from tureen.core.tax import Totals
from tureen.documents.client_links import build_client_page_url
from tureen.events.models import Event
from tureen.guests.rsvp_links import build_event_rsvp_url
from tureen.orders.models import QuoteRequest

MAX_PAST_CLIENTS = 500


@dataclass(frozen=True)
class Booking:
    quote_request: QuoteRequest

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
    def totals(self) -> Totals:
        """The current price, or the invoiced amount less its credit notes once the event is invoiced."""
        if self.event is None:
            return self.quote_request.totals
        ledger = Ledger(self.event, invoices=list(self.event.invoices.all()), payments=[])
        return ledger.owed_totals if ledger.closing_invoice else ledger.event_totals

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


def list_past_client_names(booker: User) -> list[str]:
    """Return the names of `booker`'s clients, and of the end clients of their requests that have no event."""
    request_names = booker.quote_requests.filter(event=None).values_list("end_client")
    names = booker.clients.order_by().values_list("name", flat=True).union(request_names)
    return list(names.order_by("name")[:MAX_PAST_CLIENTS])
