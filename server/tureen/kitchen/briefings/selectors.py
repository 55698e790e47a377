"""A briefing is what the kitchen and the crew know about an event. It holds no money and no contact details."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet

from tureen.accounts.models import User
from tureen.events.models import Event
from tureen.guests.alerts import DietaryAlert, load_guest_notes, match_event_notes
from tureen.guests.menus import ServedDish, get_served_dishes_by_event
from tureen.kitchen.models import PrepTask, RunSheetItem
from tureen.kitchen.prep.selectors import MAX_TIME_BEFORE_SERVICE, OVERNIGHT_NOTICE, KitchenDish, get_plan_period
from tureen.library.allergens import ALLERGEN_CODES, AllergenDeclaration
from tureen.library.selectors import get_recipe_allergens
from tureen.staffing.services import MAX_DAYS_FROM_EVENT

MAX_LISTED_ALERTS = 30
RUN_SHEET_ITEMS = RunSheetItem.objects.only("event", "title", "offset_min")
LISTED_EVENTS = (
    Event.objects.exclude(status=Event.Status.CANCELLED)
    .select_related("location")
    .only("title", "status", "service_at", "venue", "headcount", "package_name", "dietary_notes", "location__name")
    .alias(prep_start_at=PrepTask.objects.filter(event=OuterRef("id")).order_by("start_at").values("start_at")[:1])
)


@dataclass(slots=True)
class BriefingDish(KitchenDish):
    course_name: str
    match_count: int = 0


@dataclass(frozen=True)
class EventBriefing:
    event: Event
    dishes: list[BriefingDish]
    alerts: list[DietaryAlert]
    run_sheet_items: list[RunSheetItem]

    @property
    def listed_alerts(self) -> list[DietaryAlert]:
        """The client's note, then the most urgent notes of guests."""
        return sorted(self.alerts, key=lambda alert: alert.guest_id is not None)[:MAX_LISTED_ALERTS]

    @property
    def note_count(self) -> int:
        return len(self.alerts)

    @property
    def match_count(self) -> int:
        return sum(alert.is_match for alert in self.alerts)

    @property
    def matched_allergens(self) -> list[str]:
        return sorted({code for alert in self.alerts for code in alert.allergens}, key=ALLERGEN_CODES.index)


def build_briefing(event: Event) -> EventBriefing:
    return build_briefings([event])[0]


def build_briefings(events: Sequence[Event]) -> list[EventBriefing]:
    menus, notes, items = get_served_dishes_by_event(events), load_guest_notes(events), load_run_sheet_items(events)
    declarations = get_recipe_allergens(dish.recipe.id for menu in menus.values() for dish in menu)
    briefings = []
    for event in events:
        dishes = [build_briefing_dish(dish, declarations[dish.recipe.id]) for dish in menus[event.id]]
        alerts = match_event_notes(event.dietary_notes, notes[event.id], [dish.dish_allergens for dish in dishes])
        assign_match_counts(dishes, alerts)
        briefings.append(EventBriefing(event, dishes, alerts, items[event.id]))
    return briefings


def build_briefing_dish(dish: ServedDish, declaration: AllergenDeclaration) -> BriefingDish:
    course_name = dish.event_dish.course_name if dish.event_dish else ""
    return BriefingDish(dish.recipe, dish.portions, *declaration, course_name)


def assign_match_counts(dishes: Sequence[BriefingDish], alerts: Sequence[DietaryAlert]) -> None:
    # Thousands of notes mention only a few distinct sets of allergens.
    note_counts = Counter(frozenset(alert.allergens) for alert in alerts)
    for dish in dishes:
        dish.match_count = sum(count for codes, count in note_counts.items() if not codes.isdisjoint(dish.allergens))


def load_run_sheet_items(events: Sequence[Event]) -> defaultdict[UUID, list[RunSheetItem]]:
    events_by_id = {event.id: event for event in events}
    items_by_event_id = defaultdict(list)
    for item in RUN_SHEET_ITEMS.filter(event__in=events_by_id):
        item.event = events_by_id[item.event_id]
        items_by_event_id[item.event_id].append(item)
    return items_by_event_id


def select_week_events(user: User) -> QuerySet[Event]:
    """Return the events that are served, prepared for or worked by `user` in the next seven days."""
    period_start, period_end = get_plan_period(user.business)
    prep_end = period_end + OVERNIGHT_NOTICE
    has_shift = Q(id__in=user.shifts.filter(end__gt=period_start, start__lt=period_end).values("event_id"))
    # A shift can end on the day after the last one on which it may start.
    earliest_service_at = period_start - timedelta(days=MAX_DAYS_FROM_EVENT + 2)
    return LISTED_EVENTS.filter(
        (Q(service_at__gte=period_start) & (Q(service_at__lt=period_end) | Q(prep_start_at__lt=prep_end))) | has_shift,
        business_id=user.business_id,
        service_at__range=(earliest_service_at, prep_end + MAX_TIME_BEFORE_SERVICE),  # Bounds the index scan.
    )
