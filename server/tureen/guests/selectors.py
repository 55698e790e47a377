from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from tureen.events.models import Event
from tureen.guests.menus import ServedDish, load_menus
from tureen.guests.models import Guest
from tureen.guests.rules import is_rsvp_open

REMINDER_INTERVAL = timedelta(hours=24)


@dataclass(frozen=True)
class GuestSummary:
    headcount: int
    guest_count: int
    yes_count: int
    no_count: int
    unanswered_count: int
    invitable_count: int
    remindable_count: int
    meals: list[ServedDish]
    is_editable: bool
    is_rsvp_open: bool

    @property
    def excess_count(self) -> int:
        return max(self.yes_count - self.headcount, 0)

    @property
    def undecided_count(self) -> int:
        chosen_count = sum(meal.portions.chosen_count for meal in self.meals)
        return max(self.headcount, self.yes_count) - chosen_count if self.meals else 0


def build_invitable_filter() -> Q:
    return Q(rsvp=Guest.Rsvp.INVITED, invited_at__isnull=True) & ~Q(email="")


def build_remindable_filter() -> Q:
    was_reminded_recently = Q(reminded_at__gt=timezone.now() - REMINDER_INTERVAL)
    return Q(rsvp=Guest.Rsvp.INVITED, invited_at__isnull=False) & ~Q(email="") & ~was_reminded_recently


def get_guest_summary(event: Event) -> GuestSummary:
    counts = event.guests.aggregate(
        guest_count=Count("id"),
        yes_count=Count("id", filter=Q(rsvp=Guest.Rsvp.YES)),
        no_count=Count("id", filter=Q(rsvp=Guest.Rsvp.NO)),
        unanswered_count=Count("id", filter=Q(rsvp=Guest.Rsvp.INVITED)),
        invitable_count=Count("id", filter=build_invitable_filter()),
        remindable_count=Count("id", filter=build_remindable_filter()),
    )
    return GuestSummary(
        headcount=event.headcount,
        meals=[dish for dish in load_menus([event], charges=[])[event.id].values() if dish.is_meal_choice],
        is_editable=event.status in Event.OPEN_STATUSES,
        is_rsvp_open=is_rsvp_open(event),
        **counts,
    )


def get_meal_names_by_id(event: Event) -> dict[UUID, str]:
    return dict(event.dishes.filter(is_meal_choice=True).values_list("recipe_id", "recipe__name"))


def annotate_shared_email(guests: QuerySet[Guest]) -> QuerySet[Guest]:
    """Add `has_shared_email`. It reveals a household, or an invited guest who answered again on the shared link."""
    others = Guest.objects.filter(event=OuterRef("event"), email=OuterRef("email")).exclude(id=OuterRef("id"))
    return guests.annotate(has_shared_email=~Q(email="") & Q(Exists(others)))
