"""Library changes that reach the open events serving the changed dish."""

from typing import Any

from django.db import transaction
from django.db.models import Q, QuerySet

from tureen.core.row_updates import assign_fields
from tureen.events.models import Event, EventCharge, EventDish
from tureen.inventory.unit_changes import convert_inventory_unit
from tureen.kitchen.planning import sync_prep_tasks
from tureen.library.models import Ingredient, Recipe
from tureen.library.recipes.selectors import IngredientLine
from tureen.library.recipes.services import save_recipe
from tureen.library.selectors import get_recipe_allergens
from tureen.workflows.allergy_alerts import notify_new_allergy_matches

PREP_FIELDS = ("station", "active_minutes", "lead_hours", "overnight")


def lock_serving_events(recipes: QuerySet[Recipe] | list[Recipe]) -> list[Event]:
    """Lock the open events with any of `recipes` on the menu or in an extra charge, in ID order to avoid deadlocks."""
    is_served = Q(recipe__in=recipes, event__status__in=Event.OPEN_STATUSES)
    menu_event_ids = EventDish.objects.filter(is_served).order_by().values("event_id")
    charge_event_ids = EventCharge.objects.filter(is_served).order_by().values("event_id")
    events = Event.objects.filter(id__in=menu_event_ids.union(charge_event_ids), status__in=Event.OPEN_STATUSES)
    return list(events.select_related("business").select_for_update(of=["self"], no_key=True).order_by("id"))


def lock_affected_events(ingredient: Ingredient, changes: dict[str, Any]) -> list[Event]:
    """Lock the open events that serve `ingredient`, if `changes` adds an allergen to it."""
    added_allergens = set(changes.get("allergens", [])).difference(ingredient.allergens)
    return lock_serving_events(Recipe.objects.filter(lines__ingredient=ingredient)) if added_allergens else []


@transaction.atomic(savepoint=False)
def update_ingredient(*, ingredient: Ingredient, changes: dict[str, Any]) -> None:
    with notify_new_allergy_matches(*lock_affected_events(ingredient, changes)):
        assign_fields(ingredient, changes)
        convert_inventory_unit(ingredient=ingredient)
        ingredient.save()


@transaction.atomic(savepoint=False)
def update_recipe(*, recipe: Recipe, changes: dict[str, Any]) -> None:
    has_prep_change = any(name in changes and changes[name] != getattr(recipe, name) for name in PREP_FIELDS)
    if not has_prep_change and not adds_allergens(recipe, changes.get("lines", [])):
        save_recipe(recipe=recipe, **changes)
        return
    events = lock_serving_events([recipe])
    with notify_new_allergy_matches(*events):
        save_recipe(recipe=recipe, **changes)
    if has_prep_change:
        for event in events:
            sync_prep_tasks(event=event)


def adds_allergens(recipe: Recipe, new_lines: list[IngredientLine]) -> bool:
    new_allergens = {code for line in new_lines for code in line.ingredient.allergens}
    return bool(new_allergens) and not new_allergens.issubset(get_recipe_allergens([recipe.id])[recipe.id].allergens)
