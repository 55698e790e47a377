"""Loads what each event serves, with portions. Costing, prep, allergens and purchasing all start here."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count

from tureen.events.models import CompletedDish, Event, EventCharge, EventDish
from tureen.guests.models import Guest
from tureen.guests.portions import MenuEntry, Portions, calculate_portions
from tureen.library.models import Recipe

NO_PORTIONS = Portions(actual=0, projected=0)


class EventDishColumns(NamedTuple):
    """The EventDish fields that readers use. Tuples load several times faster than model instances."""

    id: UUID
    recipe_id: UUID
    course_name: str
    is_meal_choice: bool
    portions_override: int | None


@dataclass(frozen=True)
class ServedDish:
    recipe: Recipe
    portions: Portions
    event_dish: EventDishColumns | None = None  # None for a recipe that only an extra charge names.

    @property
    def is_meal_choice(self) -> bool:
        return self.event_dish is not None and self.event_dish.is_meal_choice


DEFERRED_RECIPE_FIELDS = {"created_at", "method", "source_url", "photo"}
RECIPE_FIELDS = [field.attname for field in Recipe._meta.concrete_fields if field.name not in DEFERRED_RECIPE_FIELDS]
DISH_ROWS = EventDish.objects.values_list(
    "event_id", *EventDishColumns._fields, *(f"recipe__{name}" for name in RECIPE_FIELDS)
)
MENU_ENTRY_ROWS = EventDish.objects.values_list("event_id", *MenuEntry._fields)
RECIPE_CHARGES = EventCharge.objects.filter(recipe__isnull=False).only("event", "recipe", "quantity")
MEAL_COUNT_ROWS = (
    Guest.objects.filter(rsvp=Guest.Rsvp.YES).values_list("event_id", "meal_recipe_id").annotate(count=Count("*"))
)

Menu = dict[UUID, ServedDish]  # By recipe ID.
MenuPortions = dict[UUID, Portions]  # By recipe ID.


def get_served_dishes(event: Event) -> list[ServedDish]:
    return load_served_dishes([event], event.charges.all())[event.id]


def get_served_dishes_by_event(events: Sequence[Event]) -> dict[UUID, list[ServedDish]]:
    return load_served_dishes(events, select_recipe_charges(events))


def get_portions_by_event(open_events: Sequence[Event]) -> dict[UUID, MenuPortions]:
    """Return only the portions of `get_served_dishes_by_event`, for events that are not completed."""
    entries_by_event_id: dict[UUID, list[MenuEntry]] = {event.id: [] for event in open_events}
    for event_id, *values in MENU_ENTRY_ROWS.filter(event__in=entries_by_event_id):
        entries_by_event_id[event_id].append(MenuEntry(*values))
    return load_portions(open_events, entries_by_event_id, select_recipe_charges(open_events))


def select_recipe_charges(events: Sequence[Event]) -> Iterable[EventCharge]:
    return RECIPE_CHARGES.filter(event__in=[event.id for event in events])


def load_served_dishes(events: Sequence[Event], charges: Iterable[EventCharge]) -> dict[UUID, list[ServedDish]]:
    """Return the menu dishes, then the recipes of `charges`, by event ID, in a bounded number of queries.

    A completed event has the portions that were frozen at completion.
    """
    menus = load_menus(events, charges)
    if completed_events := [event for event in events if event.status == Event.Status.COMPLETED]:
        menus |= load_frozen_menus(completed_events, menus)
    return {event_id: list(menu.values()) for event_id, menu in menus.items()}


def load_frozen_menus(events: Sequence[Event], live_menus: dict[UUID, Menu]) -> dict[UUID, Menu]:
    menus: dict[UUID, Menu] = {event.id: {} for event in events}
    for frozen in CompletedDish.objects.filter(event__in=events).select_related("recipe"):
        dish = live_menus[frozen.event_id].get(frozen.recipe_id, ServedDish(frozen.recipe, NO_PORTIONS))
        portions = Portions(frozen.portions, frozen.portions, chosen_count=dish.portions.chosen_count)
        menus[frozen.event_id][frozen.recipe_id] = replace(dish, portions=portions)
    return menus


def load_menus(events: Sequence[Event], charges: Iterable[EventCharge]) -> dict[UUID, Menu]:
    entries_by_event_id: dict[UUID, list[MenuEntry]] = {event.id: [] for event in events}
    event_dishes: dict[tuple[UUID, UUID], EventDishColumns] = {}
    recipes: dict[UUID, Recipe] = {}
    dish_column_count = len(EventDishColumns._fields)
    for event_id, *values in DISH_ROWS.filter(event__in=entries_by_event_id):
        dish = EventDishColumns(*values[:dish_column_count])
        if dish.recipe_id not in recipes:
            recipes[dish.recipe_id] = Recipe.from_db(DISH_ROWS.db, RECIPE_FIELDS, values[dish_column_count:])
        event_dishes[event_id, dish.recipe_id] = dish
        entries_by_event_id[event_id].append(MenuEntry(dish.recipe_id, dish.is_meal_choice, dish.portions_override))
    portions_by_event_id = load_portions(events, entries_by_event_id, charges)
    recipes |= Recipe.objects.in_bulk(collect_recipe_ids(portions_by_event_id.values()) - recipes.keys())
    return {
        event_id: {
            recipe_id: ServedDish(recipes[recipe_id], portions, event_dishes.get((event_id, recipe_id)))
            for recipe_id, portions in menu_portions.items()
        }
        for event_id, menu_portions in portions_by_event_id.items()
    }


def collect_recipe_ids(menus: Iterable[MenuPortions]) -> set[UUID]:
    return set().union(*menus)


def load_portions(
    events: Sequence[Event], entries_by_event_id: Mapping[UUID, list[MenuEntry]], charges: Iterable[EventCharge]
) -> dict[UUID, MenuPortions]:
    yes_counts: Counter[UUID] = Counter()
    chosen_counts: defaultdict[UUID, dict[UUID, int]] = defaultdict(dict)
    for event_id, recipe_id, count in MEAL_COUNT_ROWS.filter(event__in=entries_by_event_id):
        yes_counts[event_id] += count
        if recipe_id:
            chosen_counts[event_id][recipe_id] = count

    menus = {
        event.id: calculate_portions(
            entries_by_event_id[event.id],
            headcount=event.headcount,
            yes_count=yes_counts[event.id],
            chosen_counts=chosen_counts[event.id],
        )
        for event in events
    }
    for charge in charges:
        if charge.recipe_id:
            add_portions(menus[charge.event_id], charge.recipe_id, math.ceil(charge.quantity))
    return menus


def add_portions(menu: MenuPortions, recipe_id: UUID, count: int) -> None:
    portions = menu.get(recipe_id, NO_PORTIONS)
    menu[recipe_id] = portions._replace(actual=portions.actual + count, projected=portions.projected + count)
