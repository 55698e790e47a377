from tureen.core.links import build_public_url
from tureen.core.models import generate_link_token
from tureen.events.models import Event
from tureen.guests.models import Guest


def build_event_rsvp_url(event: Event) -> str:
    return build_public_url("event_rsvp_page", event.rsvp_token)


def replace_event_link(*, event: Event) -> None:
    event.rsvp_token = generate_link_token()
    event.save(update_fields=["rsvp_token"])


def replace_guest_link(*, guest: Guest) -> None:
    guest.revoke_invitation()
    guest.save(update_fields=["token", "invited_at", "reminded_at"])
