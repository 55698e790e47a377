"""The recipes of prep tasks, scaled to their projected portions."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from tureen.guests.alerts import DietaryAlert, get_dietary_alerts_by_event
from tureen.kitchen.prep.scaling import scale_quantity
from tureen.kitchen.prep.selectors import KitchenDish, PlannedTask
from tureen.library.models import Ingredient, RecipeLine

MAX_ALERTS_PER_RECIPE = 20


@dataclass(frozen=True)
class ScaledLine:
    ingredient: Ingredient
    qty: Decimal
    unit: str


@dataclass(frozen=True)
class ScaledRecipe:
    planned: PlannedTask
    lines: list[ScaledLine]
    alerts: list[DietaryAlert]
    match_count: int
    note_count: int


def build_scaled_recipes(planned_tasks: Sequence[PlannedTask]) -> list[ScaledRecipe]:
    lines_by_recipe_id: defaultdict[UUID, list[RecipeLine]] = defaultdict(list)
    recipe_ids = {planned.task.recipe_id for planned in planned_tasks}
    for line in RecipeLine.objects.filter(recipe_id__in=recipe_ids).select_related("ingredient"):
        lines_by_recipe_id[line.recipe_id].append(line)
    alerts_by_event_id = get_dietary_alerts_by_event(list({planned.task.event for planned in planned_tasks}))
    return [
        scale_recipe(planned, lines_by_recipe_id[planned.task.recipe_id], alerts_by_event_id[planned.task.event_id])
        for planned in planned_tasks
    ]


def scale_recipe(planned: PlannedTask, lines: list[RecipeLine], event_alerts: list[DietaryAlert]) -> ScaledRecipe:
    dish = planned.dish
    matches = [alert for alert in event_alerts if any(code in dish.allergens for code in alert.allergens)]
    return ScaledRecipe(
        planned=planned,
        lines=[scale_line(line, dish) for line in lines],
        alerts=[restrict_alert(alert, dish) for alert in matches[:MAX_ALERTS_PER_RECIPE]],
        match_count=len(matches),
        note_count=len(event_alerts),
    )


def scale_line(line: RecipeLine, dish: KitchenDish) -> ScaledLine:
    portions, yield_portions = dish.portions.projected, dish.recipe.yield_portions
    qty, unit = scale_quantity(line.qty, line.unit, portions=portions, yield_portions=yield_portions)
    return ScaledLine(line.ingredient, qty, unit)


def restrict_alert(alert: DietaryAlert, dish: KitchenDish) -> DietaryAlert:
    """Remove what concerns only the other dishes of the menu."""
    return alert._replace(allergens=[code for code in alert.allergens if code in dish.allergens], dishes=[])
