from django.utils import translation
from procrastinate import RetryStrategy
from procrastinate.contrib.django import app

from tureen.core.jobs import run_once
from tureen.events.models import Event
from tureen.guests.emails import build_invitation_email
from tureen.guests.rules import is_rsvp_open
from tureen.mail.services import PRIORITY_BULK, enqueue_email


@app.task(name="enqueue_guest_emails", retry=RetryStrategy(max_attempts=5, exponential_wait=3))
@run_once
def enqueue_guest_emails(event_id: str, guest_ids: list[str], is_reminder: bool) -> None:
    event = Event.objects.select_related("business", "client").get(id=event_id)
    if not is_rsvp_open(event):
        return
    with translation.override(event.client.language):
        for guest in event.guests.filter(id__in=guest_ids).exclude(email=""):
            enqueue_email(
                recipients=[guest.email],
                content=build_invitation_email(event, guest, is_reminder=is_reminder),
                sender=event.business.email_sender,
                priority=PRIORITY_BULK,
            )
