"""Matches dietary notes against the allergens of dishes. Nothing is stored, so a result is never stale."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from django.db import models

from tureen.events.models import Event, EventCharge, EventDish
from tureen.guests.allergens import detect_allergens
from tureen.guests.models import Guest
from tureen.library.allergens import ALLERGEN_CODES
from tureen.library.models import Recipe
from tureen.library.selectors import get_recipe_costings


class Severity(models.TextChoices):
    """Most urgent first."""

    OWN_MEAL = "own_meal"
    MENU = "menu"
    REVIEW = "review"


class DishAllergens(NamedTuple):
    recipe_id: UUID
    name: str
    allergens: list[str]
    allergens_verified: bool


class DietaryAlert(NamedTuple):
    note: str
    severity: Severity
    mentioned_allergens: list[str]
    allergens: list[str]  # The mentioned allergens that `dishes` contain.
    dishes: list[DishAllergens]
    guest_id: UUID | None = None  # None for the client's note.
    guest_name: str = ""
    meal_name: str = ""

    @property
    def is_match(self) -> bool:
        return bool(self.dishes)

    @property
    def dish_names(self) -> list[str]:
        return [dish.name for dish in self.dishes]


class GuestNote(NamedTuple):
    id: UUID
    name: str
    dietary: str
    meal_recipe_id: UUID | None


def load_dish_allergens(recipes: Iterable[Recipe]) -> list[DishAllergens]:
    recipes = list(recipes)
    costings = get_recipe_costings(recipes)
    return [
        DishAllergens(recipe.id, recipe.name, costings[recipe.id].allergens, costings[recipe.id].allergens_verified)
        for recipe in recipes
    ]


def match_note(note: str, dishes: Sequence[DishAllergens], meal_recipe_id: UUID | None = None) -> DietaryAlert:
    mentioned_codes = detect_allergens(note)
    matched_dishes = [dish for dish in dishes if not mentioned_codes.isdisjoint(dish.allergens)]
    served_codes = {code for dish in matched_dishes for code in dish.allergens}
    mentioned_allergens = [code for code in ALLERGEN_CODES if code in mentioned_codes]
    meal = next((dish for dish in dishes if dish.recipe_id == meal_recipe_id), None)
    menu_severity = Severity.MENU if matched_dishes else Severity.REVIEW
    return DietaryAlert(
        note=note,
        severity=Severity.OWN_MEAL if meal in matched_dishes else menu_severity,
        mentioned_allergens=mentioned_allergens,
        allergens=[code for code in mentioned_allergens if code in served_codes],
        dishes=matched_dishes,
        meal_name=meal.name if meal else "",
    )


def match_event_notes(
    client_note: str, guest_notes: Iterable[GuestNote], dishes: Sequence[DishAllergens]
) -> list[DietaryAlert]:
    """Return one alert per note, by severity, then the client's note, then guest name."""
    alerts = [match_note(client_note, dishes)] if client_note else []
    # Thousands of notes have only a few distinct combinations of allergens and meal.
    alerts_by_combination: dict[tuple[frozenset[str], UUID | None], DietaryAlert] = {}
    for guest in guest_notes:
        combination = (detect_allergens(guest.dietary), guest.meal_recipe_id)
        if (alert := alerts_by_combination.get(combination)) is None:
            alert = alerts_by_combination[combination] = match_note(guest.dietary, dishes, guest.meal_recipe_id)
        alerts.append(alert._replace(note=guest.dietary, guest_id=guest.id, guest_name=guest.name))
    return [alert for severity in Severity for alert in alerts if alert.severity is severity]


def load_guest_notes(events: Sequence[Event]) -> defaultdict[UUID, list[GuestNote]]:
    """Return the notes by event ID. A guest who has not answered may still come, so only a refusal excludes one."""
    guests = Guest.objects.filter(event__in=events).exclude(dietary="").exclude(rsvp=Guest.Rsvp.NO)
    notes_by_event_id = defaultdict(list)
    for event_id, *values in guests.order_by("sort_key").values_list("event_id", *GuestNote._fields):
        notes_by_event_id[event_id].append(GuestNote(*values))
    return notes_by_event_id


def load_event_dishes(events: Sequence[Event]) -> defaultdict[UUID, list[DishAllergens]]:
    """Return the menu dishes and the recipes of extra charges by event ID, without the cost of counting portions."""
    menu_dishes = EventDish.objects.filter(event__in=events).select_related("recipe")
    charges = EventCharge.objects.filter(event__in=events, recipe__isnull=False).select_related("recipe")
    rows: list[EventDish | EventCharge] = [*menu_dishes, *charges]
    recipes = {(row.event_id, row.recipe.id): row.recipe for row in rows if row.recipe}
    dishes_by_event_id = defaultdict(list)
    for (event_id, _), dish in zip(recipes, load_dish_allergens(recipes.values()), strict=True):
        dishes_by_event_id[event_id].append(dish)
    return dishes_by_event_id


def get_dietary_alerts_by_event(events: Sequence[Event]) -> dict[UUID, list[DietaryAlert]]:
    """Return an alert for every note, matched or not, by event ID."""
    notes, dishes = load_guest_notes(events), load_event_dishes(events)
    return {event.id: match_event_notes(event.dietary_notes, notes[event.id], dishes[event.id]) for event in events}


def get_dietary_alerts(event: Event) -> list[DietaryAlert]:
    return get_dietary_alerts_by_event([event])[event.id]
