"""Loads what each event serves, with portions. Costing, prep, allergens and purchasing all start here."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from typing import NamedTuple, cast
from uuid import UUID

from django.db.models import Count, prefetch_related_objects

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


Menu = dict[UUID, ServedDish]  # By recipe ID.


def get_served_dishes(event: Event) -> list[ServedDish]:
    return load_served_dishes([event], event.charges.all())[event.id]


def get_served_dishes_by_event(events: Sequence[Event]) -> dict[UUID, list[ServedDish]]:
    return load_served_dishes(events, EventCharge.objects.filter(event__in=events, recipe__isnull=False))


def load_served_dishes(events: Sequence[Event], charges: Iterable[EventCharge]) -> dict[UUID, list[ServedDish]]:
    """Return the menu dishes, then the recipes of `charges`, by event ID, in a bounded number of queries.

    A completed event has the portions that were frozen at completion.
    """
    menus = load_menus(events)
    recipe_charges = [charge for charge in charges if charge.recipe_id]
    prefetch_related_objects(recipe_charges, "recipe")
    for charge in recipe_charges:
        add_portions(menus[charge.event_id], cast(Recipe, charge.recipe), math.ceil(charge.quantity))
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


def load_menus(events: Sequence[Event]) -> dict[UUID, Menu]:
    dishes_by_event_id: defaultdict[UUID, list[EventDishColumns]] = defaultdict(list)
    rows = EventDish.objects.filter(event__in=events).values_list("event_id", *EventDishColumns._fields)
    for event_id, *values in rows:
        dishes_by_event_id[event_id].append(EventDishColumns(*values))
    recipes = Recipe.objects.in_bulk({dish.recipe_id for dishes in dishes_by_event_id.values() for dish in dishes})

    yes_counts: Counter[UUID] = Counter()
    chosen_counts: defaultdict[UUID, dict[UUID, int]] = defaultdict(dict)
    accepted_guests = Guest.objects.filter(event__in=events, rsvp=Guest.Rsvp.YES)
    for event_id, recipe_id, count in accepted_guests.values_list("event_id", "meal_recipe_id").annotate(
        count=Count("*")
    ):
        yes_counts[event_id] += count
        if recipe_id:
            chosen_counts[event_id][recipe_id] = count

    menus = {}
    for event in events:
        dishes = dishes_by_event_id[event.id]
        portions = calculate_portions(
            [MenuEntry(dish.recipe_id, dish.is_meal_choice, dish.portions_override) for dish in dishes],
            headcount=event.headcount,
            yes_count=yes_counts[event.id],
            chosen_counts=chosen_counts[event.id],
        )
        menus[event.id] = {
            dish.recipe_id: ServedDish(recipes[dish.recipe_id], portions[dish.recipe_id], dish) for dish in dishes
        }
    return menus


def add_portions(menu: Menu, recipe: Recipe, count: int) -> None:
    dish = menu.get(recipe.id, ServedDish(recipe, NO_PORTIONS))
    portions = replace(dish.portions, actual=dish.portions.actual + count, projected=dish.portions.projected + count)
    menu[recipe.id] = replace(dish, portions=portions)
