"""The recipes of prep tasks, scaled to their projected portions."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from tureen.guests.alerts import DietaryAlert
from tureen.kitchen.prep.scaling import scale_quantity
from tureen.kitchen.prep.selectors import KitchenDish, PlannedTask, match_menu_notes
from tureen.library.models import RecipeLine

MAX_ALERTS_PER_RECIPE = 20


class KitchenLine(NamedTuple):
    name: str
    allergens: list[str]
    allergens_verified: bool
    qty: Decimal
    unit: str


@dataclass(frozen=True)
class ScaledRecipe:
    planned: PlannedTask
    lines: list[KitchenLine]
    alerts: list[DietaryAlert]
    match_count: int
    note_count: int


def build_scaled_recipes(planned_tasks: Sequence[PlannedTask]) -> list[ScaledRecipe]:
    lines_by_recipe_id: defaultdict[UUID, list[KitchenLine]] = defaultdict(list)
    recipe_ids = {planned.task.recipe_id for planned in planned_tasks}
    columns = (
        "recipe_id",
        "ingredient__name",
        "ingredient__allergens",
        "ingredient__allergens_verified",
        "qty",
        "unit",
    )
    for recipe_id, *values in RecipeLine.objects.filter(recipe_id__in=recipe_ids).values_list(*columns):
        lines_by_recipe_id[recipe_id].append(KitchenLine(*values))
    alerts_by_event_id = match_menu_notes({planned.task.event: planned.menu for planned in planned_tasks})
    return [
        scale_recipe(planned, lines_by_recipe_id[planned.task.recipe_id], alerts_by_event_id[planned.task.event_id])
        for planned in planned_tasks
    ]


def scale_recipe(planned: PlannedTask, lines: list[KitchenLine], event_alerts: list[DietaryAlert]) -> ScaledRecipe:
    dish = planned.dish
    dish_codes = set(dish.allergens)
    matches = [alert for alert in event_alerts if not dish_codes.isdisjoint(alert.allergens)]
    return ScaledRecipe(
        planned=planned,
        lines=[scale_line(line, dish) for line in lines],
        alerts=[restrict_alert(alert, dish) for alert in matches[:MAX_ALERTS_PER_RECIPE]],
        match_count=len(matches),
        note_count=len(event_alerts),
    )


def scale_line(line: KitchenLine, dish: KitchenDish) -> KitchenLine:
    portions, yield_portions = dish.portions.projected, dish.recipe.yield_portions
    qty, unit = scale_quantity(line.qty, line.unit, portions=portions, yield_portions=yield_portions)
    return line._replace(qty=qty, unit=unit)


def restrict_alert(alert: DietaryAlert, dish: KitchenDish) -> DietaryAlert:
    """Remove what concerns only the other dishes of the menu."""
    return alert._replace(allergens=[code for code in alert.allergens if code in dish.allergens], dishes=[])
