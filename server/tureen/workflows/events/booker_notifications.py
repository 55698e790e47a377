from functools import partial

from django.utils.translation import gettext as _

from tureen.core.formats import format_date_time
from tureen.events.models import Event
from tureen.mail.content import EmailContent
from tureen.notifications.models import Notification
from tureen.notifications.services import notify_users


def build_cancellation_content(event: Event) -> EmailContent:
    """It leaves out `event.cancel_reason`, which is internal."""
    heading = _("%(event)s is cancelled") % {"event": event.title}
    return EmailContent(
        subject=heading, heading=heading, paragraphs=[format_date_time(event.service_at, event.business)]
    )


def notify_booker_of_cancellation(event: Event) -> None:
    if event.booker:
        notify_users(
            business=event.business,
            users=[event.booker],
            kind=Notification.Kind.EVENT_CANCELLED,
            target_id=event.id,
            build_content=partial(build_cancellation_content, event),
            should_email=False,
        )
