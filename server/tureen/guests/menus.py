"""Loads what each event serves, with portions. Costing, prep, allergens and purchasing all start here."""

import math
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from django.db.models import Count

from tureen.events.models import CompletedDish, Event, EventCharge, EventDish
from tureen.guests.models import Guest
from tureen.guests.portions import MenuEntry, Portions, calculate_portions
from tureen.library.models import Recipe

NO_PORTIONS = Portions(actual=0, projected=0)


@dataclass(frozen=True)
class ServedDish:
    recipe: Recipe
    portions: Portions
    event_dish: EventDish | None = None  # None for a recipe that only an extra charge names.

    @property
    def is_meal_choice(self) -> bool:
        return self.event_dish is not None and self.event_dish.is_meal_choice


def get_served_dishes(event: Event) -> list[ServedDish]:
    return get_served_dishes_by_event([event])[event.id]


def get_served_dishes_by_event(events: Sequence[Event]) -> dict[UUID, list[ServedDish]]:
    """Return the menu dishes, then the recipes of extra charges, by event ID, in at most four queries.

    A completed event has the portions that were frozen at completion.
    """
    menus = load_menus(events)
    for charge in EventCharge.objects.filter(event__in=events, recipe__isnull=False).select_related("recipe"):
        if charge.recipe:
            add_portions(menus[charge.event_id], charge.recipe, math.ceil(charge.quantity))
    completed_events = [event for event in events if event.status == Event.Status.COMPLETED]
    live_menus = dict(menus)
    menus.update({event.id: {} for event in completed_events})
    for frozen in CompletedDish.objects.filter(event__in=completed_events).select_related("recipe"):
        dish = live_menus[frozen.event_id].get(frozen.recipe_id, ServedDish(frozen.recipe, NO_PORTIONS))
        portions = Portions(frozen.portions, frozen.portions, chosen_count=dish.portions.chosen_count)
        menus[frozen.event_id][frozen.recipe_id] = replace(dish, portions=portions)
    return {event_id: list(menu.values()) for event_id, menu in menus.items()}


def load_menus(events: Sequence[Event]) -> dict[UUID, dict[UUID, ServedDish]]:
    dishes_by_event_id: defaultdict[UUID, list[EventDish]] = defaultdict(list)
    for dish in EventDish.objects.filter(event__in=events).select_related("recipe"):
        dishes_by_event_id[dish.event_id].append(dish)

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
        menus[event.id] = {dish.recipe_id: ServedDish(dish.recipe, portions[dish.recipe_id], dish) for dish in dishes}
    return menus


def add_portions(menu: dict[UUID, ServedDish], recipe: Recipe, count: int) -> None:
    dish = menu.get(recipe.id, ServedDish(recipe, NO_PORTIONS))
    portions = replace(dish.portions, actual=dish.portions.actual + count, projected=dish.portions.projected + count)
    menu[recipe.id] = replace(dish, portions=portions)
