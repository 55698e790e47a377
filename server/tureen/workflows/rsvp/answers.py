"""A guest's own answer, from the shared link or a personal one."""

from dataclasses import asdict, dataclass
from uuid import UUID

from django.db import transaction
from django.utils.crypto import salted_hmac

from tureen.events.models import Event
from tureen.events.status import lock_event
from tureen.guests.models import Guest
from tureen.guests.rules import require_capacity, require_open_rsvp
from tureen.workflows.allergy_alerts import save_guest_and_notify

TOKEN_LENGTH = 32


@dataclass(frozen=True)
class Answer:
    rsvp: str
    meal_recipe_id: UUID | None
    dietary: str


def derive_guest_token(*, event: Event, submission_key: str, name: str, email: str) -> str:
    """Return the same token for a repeated submission, and another when the form is reused for a second person.

    `submission_key` is random and known only to the browser that loaded the form, so a name and an email address
    never give access to an existing guest.
    """
    message = "\0".join([str(event.id), submission_key, name.casefold(), email])
    return salted_hmac("rsvp_submission", message, algorithm="sha256").hexdigest()[:TOKEN_LENGTH]


@transaction.atomic
def submit_shared_answer(
    *, event: Event, submission_key: str, name: str, email: str, answer: Answer
) -> tuple[Guest, bool]:
    """Return the guest, and whether this submission created it."""
    token = derive_guest_token(event=event, submission_key=submission_key, name=name, email=email)
    event = lock_event(business=event.business, event_id=event.id)
    existing_guest = event.guests.filter(token=token).first()
    if existing_guest is None:
        require_capacity(event, 1)
    guest = existing_guest or Guest(business=event.business, event=event, name=name, email=email, token=token)
    save_answer(event, guest, answer)
    return guest, existing_guest is None


@transaction.atomic
def submit_personal_answer(*, guest: Guest, answer: Answer) -> None:
    event = lock_event(business=guest.event.business, event_id=guest.event_id)
    save_answer(event, event.guests.get(token=guest.token), answer)


def save_answer(locked_event: Event, guest: Guest, answer: Answer) -> None:
    require_open_rsvp(locked_event)
    save_guest_and_notify(event=locked_event, guest=guest, changes=asdict(answer))
