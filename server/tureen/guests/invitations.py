"""Queues the invitations and reminders of an event's guests."""

from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.core.errors import DomainError
from tureen.events.models import Event
from tureen.events.status import lock_event
from tureen.guests.models import Guest
from tureen.guests.rules import require_open_rsvp
from tureen.guests.selectors import build_invitable_filter, build_remindable_filter
from tureen.guests.tasks import enqueue_guest_emails
from tureen.mail.services import PRIORITY_BULK

GUESTS_PER_JOB = 100


class MissingGuestEmailError(DomainError):
    code = "missing_guest_email"
    user_message = gettext_lazy("Add this guest’s email address first.")


@transaction.atomic
def send_invitations(*, business: Business, event_id: UUID, is_reminder: bool = False) -> int:
    """Queue an email for each guest who is due one, and return their number."""
    event = lock_event(business=business, event_id=event_id)
    guests = event.guests.filter(build_remindable_filter() if is_reminder else build_invitable_filter())
    return defer_guest_emails(event, guests, is_reminder=is_reminder)


@transaction.atomic
def send_invitation(*, business: Business, guest: Guest) -> int:
    if not guest.email:
        raise MissingGuestEmailError(f"guest id={guest.id} has no email")
    event = lock_event(business=business, event_id=guest.event_id)
    return defer_guest_emails(event, event.guests.filter(id=guest.id), is_reminder=False)


def defer_guest_emails(event: Event, guests: QuerySet[Guest], *, is_reminder: bool) -> int:
    require_open_rsvp(event)
    guest_ids = [str(guest_id) for guest_id in guests.values_list("id", flat=True)]
    if is_reminder:
        guests.update(reminded_at=timezone.now())
    else:
        guests.update(invited_at=timezone.now())
    for start in range(0, len(guest_ids), GUESTS_PER_JOB):
        enqueue_guest_emails.configure(priority=PRIORITY_BULK).defer(
            job_key=str(uuid4()),
            event_id=str(event.id),
            guest_ids=[*guest_ids[start : start + GUESTS_PER_JOB]],
            is_reminder=is_reminder,
        )
    return len(guest_ids)
