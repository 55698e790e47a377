from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError
from tureen.core.formats import get_local_date
from tureen.core.local_time import get_local_today
from tureen.events.models import Event
from tureen.guests.models import MAX_GUESTS_PER_EVENT


class TooManyGuestsError(DomainError):
    code = "too_many_guests"
    status_code = 422
    user_message = gettext_lazy("The guest list is limited to 5,000 guests.")


class RsvpClosedError(DomainError):
    code = "rsvp_closed"
    user_message = gettext_lazy("RSVPs for this event have closed.")


def require_guest_limit(guest_count: int) -> None:
    if guest_count > MAX_GUESTS_PER_EVENT:
        raise TooManyGuestsError(f"{guest_count=} exceeds {MAX_GUESTS_PER_EVENT=}")


def require_capacity(event: Event, new_guest_count: int) -> None:
    require_guest_limit(event.guests.count() + new_guest_count)


def is_rsvp_open(event: Event) -> bool:
    """Guests can answer until the event's day ends, so that they can still report an allergy at the venue."""
    event_date = get_local_date(event.service_at, event.business)
    return event.status in Event.OPEN_STATUSES and event_date >= get_local_today(event.business.time_zone)


def require_open_rsvp(event: Event) -> None:
    if not is_rsvp_open(event):
        raise RsvpClosedError(f"event id={event.id} has status={event.status} and service_at={event.service_at}")
