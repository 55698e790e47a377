from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import models

from tureen.library.costing import CostLine, RecipeCosting, calculate_line_cost, calculate_recipe_costing
from tureen.library.food_cost import FoodCost, calculate_food_cost
from tureen.library.models import Ingredient, Recipe, RecipeLine
from tureen.library.selectors import get_recipe_costings

INGREDIENT_FIELDS = [
    field.name for field in Ingredient._meta.concrete_fields if field.name not in ("business", "created_at")
]
LINE_ROWS = RecipeLine.objects.values_list(
    "recipe_id", "qty", "unit", *(f"ingredient__{name}" for name in INGREDIENT_FIELDS)
)


class IncompleteReason(models.TextChoices):
    NO_PRICE = "no_price"
    UNCONVERTIBLE_UNIT = "unconvertible_unit"


@dataclass(frozen=True)
class IngredientLine:
    """A recipe line, stored or not."""

    qty: Decimal
    unit: str
    ingredient: Ingredient

    @property
    def cost_line(self) -> CostLine:
        return CostLine(self.qty, self.unit, self.ingredient)

    @property
    def cost(self) -> Decimal | None:
        return calculate_line_cost(self.cost_line)

    @property
    def incomplete_reason(self) -> IncompleteReason | None:
        if self.ingredient.unit_cost is None:
            return IncompleteReason.NO_PRICE
        return IncompleteReason.UNCONVERTIBLE_UNIT if self.cost is None else None


@dataclass(frozen=True)
class CostedRecipe:
    recipe: Recipe
    costing: RecipeCosting

    @property
    def food_cost(self) -> FoodCost | None:
        return calculate_food_cost(self.costing.known_cost_per_portion, self.recipe.sell_price)


@dataclass(frozen=True)
class RecipeDetail(CostedRecipe):
    lines: Sequence[IngredientLine]


def get_costed_recipes(recipes: Sequence[Recipe]) -> list[CostedRecipe]:
    costings = get_recipe_costings(recipes)
    return [CostedRecipe(recipe, costings[recipe.id]) for recipe in recipes]


def get_recipe_lines(recipe: Recipe) -> list[IngredientLine]:
    return [IngredientLine(line.qty, line.unit, line.ingredient) for line in recipe.lines.select_related("ingredient")]


def build_recipe_details(recipes: Sequence[Recipe]) -> list[RecipeDetail]:
    lines_by_recipe_id: defaultdict[UUID, list[IngredientLine]] = defaultdict(list)
    for recipe_id, qty, unit, *values in LINE_ROWS.filter(recipe__in=recipes):
        ingredient = Ingredient.from_db(LINE_ROWS.db, INGREDIENT_FIELDS, values)
        lines_by_recipe_id[recipe_id].append(IngredientLine(qty, unit, ingredient))
    return [build_recipe_detail(recipe, lines_by_recipe_id[recipe.id]) for recipe in recipes]


def build_recipe_detail(recipe: Recipe, lines: Sequence[IngredientLine]) -> RecipeDetail:
    costing = calculate_recipe_costing((line.cost_line for line in lines), recipe.yield_portions)
    return RecipeDetail(recipe, costing, lines)
