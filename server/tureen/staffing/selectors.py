from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from django.db.models import Exists, OuterRef, QuerySet

from tureen.accounts.models import Business, User
from tureen.core.local_time import get_day_start
from tureen.core.money import ZERO
from tureen.events.models import Event
from tureen.staffing.labour import calculate_shift_cost, count_minutes
from tureen.staffing.models import Shift

MAX_SHIFT_LENGTH = timedelta(hours=26)  # Under 24 hours on the clock, which can go back by two.
ROSTER_ORDERING = ("start", "user__name", "duty", "id")
LISTED_SHIFT_FIELDS = (
    "duty",
    "start",
    "end",
    "hourly_rate",
    "user__name",
    "event__title",
    "event__status",
    "event__service_at",
    "event__venue",
)
HAS_OVERLAP = Exists(
    Shift.objects.exclude(id=OuterRef("id")).filter(
        business=OuterRef("business"),
        user=OuterRef("user"),
        start__gt=OuterRef("start") - MAX_SHIFT_LENGTH,  # Bounds the index scan.
        start__lt=OuterRef("end"),
        end__gt=OuterRef("start"),
    )
)


@dataclass(frozen=True)
class Roster:
    shifts: list[Shift]
    currency: str

    @property
    def shift_count(self) -> int:
        return len(self.shifts)

    @property
    def unassigned_count(self) -> int:
        return sum(shift.user_id is None for shift in self.shifts)

    @property
    def total_hours(self) -> Decimal:
        return Decimal(sum(count_minutes(shift.start, shift.end) for shift in self.shifts)) / 60

    @property
    def total_cost(self) -> Decimal:
        return sum((get_shift_cost(shift, self.currency) for shift in self.shifts), ZERO)


@dataclass(frozen=True)
class EventRoster(Roster):
    event: Event


def get_shift_cost(shift: Shift, currency: str) -> Decimal:
    return calculate_shift_cost(start=shift.start, end=shift.end, hourly_rate=shift.hourly_rate, currency=currency)


def list_event_shifts(event: Event) -> list[Shift]:
    return list(event.shifts.select_related("user").annotate(has_overlap=HAS_OVERLAP).order_by(*ROSTER_ORDERING))


def select_week_shifts(*, business: Business, start_date: date) -> QuerySet[Shift]:
    """Return the shifts that start in the seven days from `start_date`."""
    return Shift.objects.filter(
        business=business,
        start__gte=get_day_start(start_date, business.time_zone),
        start__lt=get_day_start(start_date + timedelta(weeks=1), business.time_zone),
    )


def list_event_crew(event: Event) -> QuerySet[User]:
    """Return the active users who have a shift at `event`."""
    return User.objects.filter(shifts__event=event, is_active=True).distinct().order_by("name")
