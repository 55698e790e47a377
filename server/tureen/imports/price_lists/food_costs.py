"""Finds the dishes that a price list would take over the food-cost target."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from tureen.accounts.models import Business
from tureen.imports.price_lists.changes import PriceChange
from tureen.library.costing import CostLine, calculate_recipe_costing
from tureen.library.food_cost import FoodCost, FoodCostLevel, calculate_food_cost
from tureen.library.models import Ingredient, Recipe, RecipeLine
from tureen.library.selectors import IngredientColumns

LineColumns = tuple[Decimal, str, UUID]  # Quantity, unit and ingredient ID.


class DishOverTarget(NamedTuple):
    id: UUID
    name: str
    previous_percent: Decimal
    percent: Decimal


def list_dishes_over_target(business: Business, changes: Sequence[PriceChange]) -> list[DishOverTarget]:
    """Return the dishes that are on target now and would not be after `changes`, the highest food cost first."""
    rows = Ingredient.objects.filter(business=business).values_list("id", *IngredientColumns._fields)
    ingredients = {ingredient_id: IngredientColumns(*values) for ingredient_id, *values in rows}
    repriced_ingredients = ingredients | {
        change.after.id: ingredients[change.after.id]._replace(unit_cost=change.after.unit_cost)
        for change in changes
        if change.after and change.after.id in ingredients
    }
    recipes = Recipe.objects.filter(business=business, is_archived=False, sell_price__gt=0)
    lines = RecipeLine.objects.filter(recipe__in=recipes).order_by()
    lines_by_recipe_id: defaultdict[UUID, list[LineColumns]] = defaultdict(list)
    for recipe_id, qty, unit, ingredient_id in lines.values_list("recipe_id", "qty", "unit", "ingredient_id"):
        if ingredient_id in ingredients:  # It can have been created since the first query.
            lines_by_recipe_id[recipe_id].append((qty, unit, ingredient_id))
    dishes = []
    for recipe in recipes.only("name", "yield_portions", "sell_price"):
        new = calculate_dish_food_cost(recipe, lines_by_recipe_id[recipe.id], repriced_ingredients)
        if new and new.level != FoodCostLevel.ON_TARGET:
            previous = calculate_dish_food_cost(recipe, lines_by_recipe_id[recipe.id], ingredients)
            if previous and previous.level == FoodCostLevel.ON_TARGET:
                dishes.append(DishOverTarget(recipe.id, recipe.name, previous.percent, new.percent))
    return sorted(dishes, key=lambda dish: (-dish.percent, dish.name))


def calculate_dish_food_cost(
    recipe: Recipe, lines: Sequence[LineColumns], ingredients: Mapping[UUID, IngredientColumns]
) -> FoodCost | None:
    cost_lines = [CostLine(qty, unit, ingredients[ingredient_id]) for qty, unit, ingredient_id in lines]
    costing = calculate_recipe_costing(cost_lines, recipe.yield_portions)
    return calculate_food_cost(costing.known_cost_per_portion, recipe.sell_price)
