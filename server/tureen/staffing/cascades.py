"""The effects on shifts of a change to their event or their user."""

from datetime import timedelta
from typing import Any

from django.utils import timezone

from tureen.accounts.models import User
from tureen.events.models import Event
from tureen.notifications.models import Notification
from tureen.staffing.emails import notify_assignee, notify_event_cancelled, notify_overlaps
from tureen.staffing.models import Shift
from tureen.staffing.selectors import HAS_OVERLAP


def cancel_event_shifts(*, event: Event) -> None:
    """Tell the crew of the locked `event` and delete its future shifts. Started shifts remain as a labour cost."""
    now = timezone.now()
    notify_event_cancelled(event, list(event.shifts.filter(end__gt=now).select_related("user")))
    event.shifts.filter(start__gt=now).delete()


def move_event_shifts(*, event: Event, offset: timedelta) -> None:
    """Move the future shifts of the locked `event` by `offset`, after its service time has moved by that much."""
    if not offset:
        return
    shifts = list(event.shifts.filter(start__gt=timezone.now()).select_related("user"))
    for shift in shifts:
        shift.start += offset
        shift.end += offset
        notify_assignee(shift, Notification.Kind.SHIFT_CHANGED)
    Shift.objects.bulk_update(shifts, ["start", "end"])
    if user_ids := {shift.user_id for shift in shifts if shift.user_id}:
        # The lock on the users serializes this check with concurrent assignments and moves.
        list(User.objects.filter(id__in=user_ids).select_for_update(no_key=True).order_by("id").values("id"))
        overlapping_shifts = Shift.objects.filter(HAS_OVERLAP, id__in=[shift.id for shift in shifts])
        if names := set(overlapping_shifts.values_list("user__name", flat=True)):
            notify_overlaps(event, sorted(names))


def notify_venue_change(*, event: Event) -> None:
    for shift in event.shifts.select_related("user"):
        notify_assignee(shift, Notification.Kind.SHIFT_CHANGED)


def unassign_future_shifts(*, member: User, **kwargs: Any) -> None:
    """Receive `member_deactivated`. The shifts keep their cost and appear as unassigned."""
    member.shifts.filter(start__gt=timezone.now()).update(user=None)
