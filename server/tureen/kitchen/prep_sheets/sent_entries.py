"""Tracks the entries in each user's calendar. A calendar keeps an entry until a file cancels it."""

from django.db.models import Exists, OuterRef
from django.utils import timezone

from tureen.accounts.models import User
from tureen.events.models import Event
from tureen.kitchen.models import SentCalendarEntry
from tureen.kitchen.prep_sheets.calendar_file import CalendarEntry


def record_sent_entries(*, user: User, entries: list[CalendarEntry]) -> None:
    SentCalendarEntry.objects.filter(user=user, start_at__lt=timezone.now()).delete()
    SentCalendarEntry.objects.bulk_create(
        [
            SentCalendarEntry(
                business_id=user.business_id,
                user=user,
                uid=entry.uid,
                summary=entry.summary,
                start_at=entry.start_at,
                duration=entry.duration,
            )
            for entry in entries
        ],
        update_conflicts=True,
        unique_fields=["user", "uid"],
        update_fields=["summary", "start_at", "duration"],
    )


def list_cancelled_entries(*, user: User, current_entries: list[CalendarEntry]) -> list[CalendarEntry]:
    """Return the upcoming entries that `user` was sent and that have since left the week's plan."""
    # An event also leaves the plan once its prep is done, but its service still takes place.
    unchanged_services = Event.objects.filter(id=OuterRef("uid"), service_at=OuterRef("start_at")).exclude(
        status=Event.Status.CANCELLED
    )
    sent_entries = SentCalendarEntry.objects.filter(
        ~Exists(unchanged_services), user=user, start_at__gte=timezone.now()
    )
    return [
        CalendarEntry(entry.uid, "CANCELLED", entry.summary, [], entry.start_at, entry.duration)
        for entry in sent_entries.exclude(uid__in=[entry.uid for entry in current_entries])
    ]
