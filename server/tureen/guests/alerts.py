"""Matches dietary notes against the allergens of dishes. No match is stored, so none is stale."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from django.db import models

from tureen.events.models import Event, EventCharge, EventDish
from tureen.guests.allergens import detect_allergens
from tureen.guests.models import Guest
from tureen.library.allergens import ALLERGEN_CODES
from tureen.library.costing import RecipeCosting
from tureen.library.models import Recipe
from tureen.library.selectors import RecipeColumns, get_recipe_allergens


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


class MenuMatch(NamedTuple):
    """The fields of a DietaryAlert that depend only on the mentioned allergens and the menu."""

    mentioned_allergens: list[str]
    allergens: list[str]
    dishes: list[DishAllergens]


class GuestNote(NamedTuple):
    id: UUID
    name: str
    dietary: str
    meal_recipe_id: UUID | None


def load_dish_allergens(recipes: Iterable[Recipe]) -> list[DishAllergens]:
    recipes = list(recipes)
    declarations = get_recipe_allergens(recipe.id for recipe in recipes)
    return [DishAllergens(recipe.id, recipe.name, *declarations[recipe.id]) for recipe in recipes]


def build_dish_allergens(recipe: Recipe | RecipeColumns, costing: RecipeCosting) -> DishAllergens:
    return DishAllergens(recipe.id, recipe.name, costing.allergens, costing.allergens_verified)


def match_menu(mentioned_codes: frozenset[str], dishes: Sequence[DishAllergens]) -> MenuMatch:
    matched_dishes = [dish for dish in dishes if not mentioned_codes.isdisjoint(dish.allergens)]
    served_codes = {code for dish in matched_dishes for code in dish.allergens}
    mentioned_allergens = [code for code in ALLERGEN_CODES if code in mentioned_codes]
    return MenuMatch(
        mentioned_allergens, [code for code in mentioned_allergens if code in served_codes], matched_dishes
    )


def build_alert(
    note: str, match: MenuMatch, meal: DishAllergens | None, guest_id: UUID | None = None, guest_name: str = ""
) -> DietaryAlert:
    if meal and not set(match.allergens).isdisjoint(meal.allergens):
        severity = Severity.OWN_MEAL
    else:
        severity = Severity.MENU if match.dishes else Severity.REVIEW
    return DietaryAlert(note, severity, *match, guest_id, guest_name, meal_name=meal.name if meal else "")


def match_note(note: str, dishes: Sequence[DishAllergens], meal_recipe_id: UUID | None = None) -> DietaryAlert:
    meal = next((dish for dish in dishes if dish.recipe_id == meal_recipe_id), None)
    return build_alert(note, match_menu(detect_allergens(note), dishes), meal)


def match_event_notes(
    client_note: str, guest_notes: Sequence[GuestNote], dishes: Sequence[DishAllergens]
) -> list[DietaryAlert]:
    """Return one alert per note, by severity, then the client's note, then guest name."""
    # Thousands of notes mention only a few distinct sets of allergens.
    matches = {codes: match_menu(codes, dishes) for codes in {detect_allergens(guest.dietary) for guest in guest_notes}}
    dishes_by_recipe_id: dict[UUID | None, DishAllergens] = {dish.recipe_id: dish for dish in dishes}
    alerts = [match_note(client_note, dishes)] if client_note else []
    alerts += [
        build_alert(note, matches[detect_allergens(note)], dishes_by_recipe_id.get(meal_recipe_id), guest_id, name)
        for guest_id, name, note, meal_recipe_id in guest_notes
    ]
    return [alert for severity in Severity for alert in alerts if alert.severity is severity]


def select_guests_with_notes() -> models.QuerySet[Guest]:
    """A guest who has not answered may still come, so only a refusal excludes one."""
    return Guest.objects.exclude(dietary="").exclude(rsvp=Guest.Rsvp.NO)


GUEST_NOTE_ROWS = select_guests_with_notes().order_by("sort_key").values_list("event_id", *GuestNote._fields)


def load_guest_notes(events: Sequence[Event]) -> defaultdict[UUID, list[GuestNote]]:
    """Return the notes by event ID."""
    notes_by_event_id = defaultdict(list)
    for event_id, *values in GUEST_NOTE_ROWS.filter(event__in=[event.id for event in events]):
        notes_by_event_id[event_id].append(GuestNote(*values))
    return notes_by_event_id


def load_event_dishes(events: Sequence[Event]) -> defaultdict[UUID, list[DishAllergens]]:
    """Return the menu dishes and the recipes of extra charges by event ID, without the cost of counting portions."""
    columns = ("event_id", "recipe_id", "recipe__name")
    rows = [
        *EventDish.objects.filter(event__in=events).values_list(*columns),
        *EventCharge.objects.filter(event__in=events, recipe__isnull=False).values_list(*columns),
    ]
    declarations = get_recipe_allergens(recipe_id for _, recipe_id, _ in rows)
    dishes_by_event_id = defaultdict(list)
    for event_id, recipe_id, name in dict.fromkeys(rows):
        dishes_by_event_id[event_id].append(DishAllergens(recipe_id, name, *declarations[recipe_id]))
    return dishes_by_event_id


def get_dietary_alerts_by_event(events: Sequence[Event]) -> dict[UUID, list[DietaryAlert]]:
    """Return an alert for every note, matched or not, by event ID."""
    notes, dishes = load_guest_notes(events), load_event_dishes(events)
    return {event.id: match_event_notes(event.dietary_notes, notes[event.id], dishes[event.id]) for event in events}


def get_dietary_alerts(event: Event) -> list[DietaryAlert]:
    return get_dietary_alerts_by_event([event])[event.id]
