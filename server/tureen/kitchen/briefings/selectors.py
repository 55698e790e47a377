"""A briefing is what the kitchen and the crew know about an event. It holds no money and no contact details."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.db.models import QuerySet, prefetch_related_objects

from tureen.accounts.models import User
from tureen.events.models import Event
from tureen.guests.alerts import DietaryAlert
from tureen.kitchen.models import RunSheetItem
from tureen.kitchen.prep.selectors import (
    KitchenDish,
    get_kitchen_dishes_by_event,
    get_plan_period,
    match_menu_notes,
    select_plan,
)
from tureen.library.allergens import ALLERGEN_CODES

MAX_LISTED_ALERTS = 30


@dataclass(frozen=True)
class EventBriefing:
    event: Event
    dishes: list[KitchenDish]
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
    prefetch_related_objects(events, "run_sheet_items")
    dishes = get_kitchen_dishes_by_event(events)
    alerts = match_menu_notes({event: dishes[event.id] for event in events})
    return [
        EventBriefing(event, dishes[event.id], alerts[event.id], list(event.run_sheet_items.all())) for event in events
    ]


def select_week_events(user: User) -> QuerySet[Event]:
    """Return the events that are served, prepared for or worked by `user` in the next seven days."""
    period_start, period_end = get_plan_period(user.business)
    events = Event.objects.filter(business=user.business).exclude(status=Event.Status.CANCELLED)
    served_event_ids = events.filter(service_at__gte=period_start, service_at__lt=period_end).values("id")
    event_ids = served_event_ids.union(
        select_plan(user.business).values("event_id"),
        user.shifts.filter(end__gt=period_start, start__lt=period_end).values("event_id"),
    )
    return events.filter(id__in=event_ids)
