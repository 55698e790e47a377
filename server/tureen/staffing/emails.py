"""Notifications and emails about shifts. Crew receive them, so they never mention a rate."""

from collections.abc import Sequence

from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, pgettext

from tureen.accounts.models import Business
from tureen.accounts.selectors import list_management_users
from tureen.core.formats import format_date_time, format_list, format_time
from tureen.core.text import omit_empty_values
from tureen.events.models import Event
from tureen.mail.content import EmailContent
from tureen.notifications.models import Notification
from tureen.notifications.services import notify_users
from tureen.staffing.models import Shift

HEADINGS_BY_KIND = {
    Notification.Kind.SHIFT_ASSIGNED: gettext_lazy("You have a new shift"),
    Notification.Kind.SHIFT_CHANGED: gettext_lazy("Your shift has changed"),
    Notification.Kind.SHIFT_CANCELLED: gettext_lazy("Your shift is cancelled"),
}


def format_shift_period(shift: Shift, business: Business) -> str:
    return f"{format_date_time(shift.start, business)} – {format_time(shift.end, business)}"


def build_shift_email(shift: Shift, kind: Notification.Kind) -> EmailContent:
    event = shift.event
    heading = str(HEADINGS_BY_KIND[kind])
    period = format_shift_period(shift, event.business)
    details = [
        (_("Your shift"), period),
        (pgettext("job on a shift", "Duty"), shift.duty),
        (_("Venue"), event.venue),
        (_("Service time"), format_date_time(event.service_at, event.business)),
    ]
    return EmailContent(
        subject=f"{heading} · {event.title}",
        heading=heading,
        paragraphs=[f"{event.title} · {period}"],
        details=omit_empty_values(details),
    )


def notify_assignee(shift: Shift, kind: Notification.Kind) -> None:
    """Do nothing for a shift that has ended, so that correcting worked hours disturbs nobody."""
    if shift.user and shift.user.is_active and shift.end > timezone.now():
        notify_users(
            business=shift.event.business,
            users=[shift.user],
            kind=kind,
            target_id=shift.event_id,
            build_content=lambda: build_shift_email(shift, kind),
        )


def build_cancellation_email(event: Event) -> EmailContent:
    heading = _("%(event)s is cancelled") % {"event": event.title}
    message = _("The event on %(date)s is not going ahead. Your upcoming shifts for it are cancelled.") % {
        "date": format_date_time(event.service_at, event.business)
    }
    return EmailContent(subject=heading, heading=heading, paragraphs=[message])


def notify_event_cancelled(event: Event, shifts: Sequence[Shift]) -> None:
    notify_users(
        business=event.business,
        users={shift.user for shift in shifts if shift.user and shift.user.is_active},
        kind=Notification.Kind.EVENT_CANCELLED,
        target_id=event.id,
        build_content=lambda: build_cancellation_email(event),
    )


def build_overlap_email(event: Event, names: list[str]) -> EmailContent:
    heading = _("Shifts overlap: %(event)s") % {"event": event.title}
    message = _("The event moved, and its shifts moved with it. Now on two shifts at once: %(names)s.")
    return EmailContent(subject=heading, heading=heading, paragraphs=[message % {"names": format_list(names)}])


def notify_overlaps(event: Event, names: list[str]) -> None:
    """Tell owners and managers that moving `event` gave the users called `names` overlapping shifts."""
    notify_users(
        business=event.business,
        users=list_management_users(business=event.business),
        kind=Notification.Kind.SHIFT_OVERLAP,
        target_id=event.id,
        build_content=lambda: build_overlap_email(event, names),
    )
