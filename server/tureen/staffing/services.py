from copy import copy
from dataclasses import dataclass
from datetime import date, time, timedelta
from decimal import Decimal
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils.translation import gettext as _

from tureen.accounts.models import Business, User
from tureen.core.errors import DomainError
from tureen.core.formats import get_local_date
from tureen.core.local_time import convert_to_utc
from tureen.events.models import Event
from tureen.events.status import EventClosedError, lock_event, lock_parent_event
from tureen.notifications.models import Notification
from tureen.staffing.emails import format_shift_period, notify_assignee
from tureen.staffing.models import Shift

MAX_SHIFTS_PER_EVENT = 500
MAX_DAYS_FROM_EVENT = 31


class ShiftOverlapError(DomainError):
    code = "shift_overlap"


@dataclass(frozen=True, kw_only=True)
class ShiftDetails:
    """An `end_time` before `start_time` is on the next day. `hourly_rate=None` selects the rate of `user`."""

    date: date
    start_time: time
    end_time: time
    user: User | None = None
    duty: str = ""
    hourly_rate: Decimal | None = None
    allow_overlap: bool = False


@transaction.atomic
def create_shifts(*, business: Business, event_id: UUID, details: ShiftDetails, count: int = 1) -> list[Shift]:
    """Create `count` equal shifts. Only unassigned shifts can have a `count` above one."""
    event = lock_event(business=business, event_id=event_id)
    if event.status == Event.Status.CANCELLED:
        raise EventClosedError(f"event_id={event_id} is cancelled")
    if details.user and count > 1:
        raise ValidationError({"count": _("Only unassigned shifts can be added several at a time.")})
    if event.shifts.count() + count > MAX_SHIFTS_PER_EVENT:
        raise ValidationError(_("An event can have at most %(limit)d shifts.") % {"limit": MAX_SHIFTS_PER_EVENT})
    shifts = [Shift(business=business, event=event) for _index in range(count)]
    for shift in shifts:
        apply_details(shift, details)
        if not details.allow_overlap:
            require_no_overlap(shift)
        notify_assignee(shift, Notification.Kind.SHIFT_ASSIGNED)
    return Shift.objects.bulk_create(shifts)


@transaction.atomic
def update_shift(*, business: Business, shift_id: UUID, details: ShiftDetails) -> Shift:
    shift = lock_shift(business=business, shift_id=shift_id)
    previous = copy(shift)
    apply_details(shift, details)
    is_reassigned = shift.user_id != previous.user_id
    is_rescheduled = (shift.start, shift.end) != (previous.start, previous.end)
    if (is_reassigned or is_rescheduled) and not details.allow_overlap:
        require_no_overlap(shift)
    shift.save()
    if is_reassigned:
        notify_assignee(previous, Notification.Kind.SHIFT_CANCELLED)
        notify_assignee(shift, Notification.Kind.SHIFT_ASSIGNED)
    elif is_rescheduled or shift.duty != previous.duty:
        notify_assignee(shift, Notification.Kind.SHIFT_CHANGED)
    return shift


@transaction.atomic
def delete_shift(*, business: Business, shift_id: UUID) -> None:
    shift = lock_shift(business=business, shift_id=shift_id)
    notify_assignee(shift, Notification.Kind.SHIFT_CANCELLED)
    shift.delete()


def lock_shift(*, business: Business, shift_id: UUID) -> Shift:
    event = lock_parent_event(Shift, business=business, row_id=shift_id)
    return event.shifts.select_related("user").get(id=shift_id)


def apply_details(shift: Shift, details: ShiftDetails) -> None:
    business = shift.event.business
    if abs((details.date - get_local_date(shift.event.service_at, business)).days) > MAX_DAYS_FROM_EVENT:
        message = _("Choose a date within %(limit)d days of the event.") % {"limit": MAX_DAYS_FROM_EVENT}
        raise ValidationError({"date": message})
    if details.end_time == details.start_time:
        raise ValidationError({"end_time": _("The shift must end after it starts.")})
    if details.user and not details.user.is_active and details.user.id != shift.user_id:
        raise ValidationError({"user_id": _("This person is no longer on the team.")})
    end_date = details.date + timedelta(days=1) if details.end_time < details.start_time else details.date
    shift.start = convert_to_utc(details.date, details.start_time, business.time_zone)
    shift.end = convert_to_utc(end_date, details.end_time, business.time_zone)
    shift.user = details.user
    shift.duty = details.duty
    shift.hourly_rate = resolve_hourly_rate(details)


def resolve_hourly_rate(details: ShiftDetails) -> Decimal:
    if details.hourly_rate is not None:
        return details.hourly_rate
    if details.user is None or details.user.hourly_rate is None:
        raise ValidationError({"hourly_rate": _("Enter an hourly rate for this shift.")})
    return details.user.hourly_rate


def require_no_overlap(shift: Shift) -> None:
    if shift.user_id is None:
        return
    # The lock on the user serializes concurrent assignments to different events.
    user = User.objects.select_for_update(no_key=True).get(id=shift.user_id)
    overlapping_shifts = user.shifts.filter(start__lt=shift.end, end__gt=shift.start).exclude(id=shift.id)
    if other_shift := overlapping_shifts.select_related("event").order_by("start").first():
        message = _("%(name)s is already working at %(event)s: %(period)s.") % {
            "name": user.name,
            "event": other_shift.event.title,
            "period": format_shift_period(other_shift, shift.event.business),
        }
        raise ShiftOverlapError(f"user_id={user.id} has overlapping shift id={other_shift.id}", user_message=message)
