"""The recipes of prep tasks, scaled to their projected portions."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from tureen.accounts.models import Business
from tureen.kitchen.models import PrepTask
from tureen.kitchen.prep.scaling import scale_quantity
from tureen.kitchen.prep.selectors import KitchenDish, PlannedTask, build_planned_tasks
from tureen.library.allergens import combine_declarations
from tureen.library.models import RecipeLine

LINE_ROWS = RecipeLine.objects.values_list(
    "recipe_id", "ingredient__name", "ingredient__allergens", "ingredient__allergens_verified", "qty", "unit"
)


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


def build_scaled_recipes(tasks: Sequence[PrepTask], business: Business) -> list[ScaledRecipe]:
    lines_by_recipe_id: dict[UUID, list[KitchenLine]] = {task.recipe_id: [] for task in tasks}
    for recipe_id, name, allergens, is_verified, qty, unit in LINE_ROWS.filter(recipe_id__in=lines_by_recipe_id):
        lines_by_recipe_id[recipe_id].append(KitchenLine(name, allergens, is_verified, qty, unit))
    declarations = {
        recipe_id: combine_declarations([(line.allergens, line.allergens_verified) for line in lines])
        for recipe_id, lines in lines_by_recipe_id.items()
    }
    return [
        ScaledRecipe(planned, [scale_line(line, planned.dish) for line in lines_by_recipe_id[planned.task.recipe_id]])
        for planned in build_planned_tasks(tasks, business, declarations)
    ]


def scale_line(line: KitchenLine, dish: KitchenDish) -> KitchenLine:
    portions, yield_portions = dish.portions.projected, dish.recipe.yield_portions
    qty, unit = scale_quantity(line.qty, line.unit, portions=portions, yield_portions=yield_portions)
    return KitchenLine(line.name, line.allergens, line.allergens_verified, qty, unit)
