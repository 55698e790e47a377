from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from tureen.accounts.models import Business
from tureen.imports.price_lists.changes import ChangeStatus, IngredientPrice, PriceChange, plan_changes
from tureen.imports.price_lists.columns import MAX_HEADING_LENGTH, ColumnMapping
from tureen.imports.price_lists.reading import (
    PriceList,
    PriceListOptions,
    get_cell,
    is_mapping_complete,
    read_price_list,
)
from tureen.library.costing import CostLine, calculate_recipe_costing
from tureen.library.food_cost import FoodCost, FoodCostLevel, calculate_food_cost
from tureen.library.models import Ingredient, Recipe, RecipeLine
from tureen.library.selectors import IngredientColumns

MAX_LISTED_ROWS_PER_STATUS = 500


class FileColumn(NamedTuple):
    heading: str
    example: str


class DishOverTarget(NamedTuple):
    id: UUID
    name: str
    previous_percent: Decimal
    percent: Decimal


@dataclass(frozen=True)
class PriceListReview:
    columns: list[FileColumn]
    mapping: ColumnMapping
    is_mapping_complete: bool
    counts: Counter[str]
    rows: list[PriceChange]
    dishes_over_target: list[DishOverTarget]


def plan_price_changes(
    ingredients: QuerySet[Ingredient], *, business: Business, price_list: PriceList, options: PriceListOptions
) -> list[PriceChange]:
    # Rows are locked in ID order to avoid deadlocks, so archived ingredients are moved last only afterwards.
    rows = ingredients.filter(business=business).order_by("id").values_list("is_archived", *IngredientPrice._fields)
    prices = [IngredientPrice(*row[1:]) for row in sorted(rows, key=lambda row: bool(row[0]))]
    return plan_changes(price_list.quotes, prices, currency=business.currency, adds_new=options.adds_new)


def review_price_list(*, business: Business, content: bytes, options: PriceListOptions) -> PriceListReview:
    price_list = read_price_list(content, options)
    changes = plan_price_changes(Ingredient.objects.all(), business=business, price_list=price_list, options=options)
    counts: Counter[str] = Counter()
    listed_changes = []
    for change in changes:
        counts[change.status] += 1
        if change.status != ChangeStatus.UNCHANGED and counts[change.status] <= MAX_LISTED_ROWS_PER_STATUS:
            listed_changes.append(change)
    return PriceListReview(
        columns=list_file_columns(price_list),
        mapping=price_list.mapping,
        is_mapping_complete=is_mapping_complete(price_list.mapping),
        counts=counts,
        rows=listed_changes,
        dishes_over_target=list_dishes_over_target(business, changes),
    )


def list_file_columns(price_list: PriceList) -> list[FileColumn]:
    headings, rows = price_list.table.headings, price_list.table.rows
    example_cells = max((row.cells for row in rows), key=len)
    return [
        FileColumn(get_cell(headings, index)[:MAX_HEADING_LENGTH], get_cell(example_cells, index)[:MAX_HEADING_LENGTH])
        for index in range(max(len(headings), len(example_cells)))
    ]


def list_dishes_over_target(business: Business, changes: Sequence[PriceChange]) -> list[DishOverTarget]:
    """Return the dishes that are on target now and would not be after `changes`, the highest food cost first."""
    new_costs = {change.after.id: change.after.unit_cost for change in changes if change.after}
    recipes = Recipe.objects.filter(business=business, is_archived=False, sell_price__gt=0)
    columns = [
        "recipe_id",
        "ingredient_id",
        "qty",
        "unit",
        *(f"ingredient__{name}" for name in IngredientColumns._fields),
    ]
    previous_lines: defaultdict[UUID, list[CostLine]] = defaultdict(list)
    new_lines: defaultdict[UUID, list[CostLine]] = defaultdict(list)
    rows = RecipeLine.objects.filter(recipe__in=recipes).values_list(*columns)
    for recipe_id, ingredient_id, qty, unit, *ingredient_values in rows:
        ingredient = IngredientColumns(*ingredient_values)
        repriced_ingredient = ingredient._replace(unit_cost=new_costs.get(ingredient_id, ingredient.unit_cost))
        previous_lines[recipe_id].append(CostLine(qty, unit, ingredient))
        new_lines[recipe_id].append(CostLine(qty, unit, repriced_ingredient))
    dishes = []
    for recipe in recipes.only("name", "yield_portions", "sell_price"):
        previous, new = (calculate_dish_food_cost(recipe, lines[recipe.id]) for lines in (previous_lines, new_lines))
        if previous and new and previous.level == FoodCostLevel.ON_TARGET and new.level != FoodCostLevel.ON_TARGET:
            dishes.append(DishOverTarget(recipe.id, recipe.name, previous.percent, new.percent))
    return sorted(dishes, key=lambda dish: (-dish.percent, dish.name))


def calculate_dish_food_cost(recipe: Recipe, lines: list[CostLine]) -> FoodCost | None:
    costing = calculate_recipe_costing(lines, recipe.yield_portions)
    return calculate_food_cost(costing.known_cost_per_portion, recipe.sell_price)
