"""Profit and loss, net of tax. These functions read no database."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from tureen.core.money import ZERO, calculate_percent, round_money
from tureen.library.models import Recipe
from tureen.library.selectors import RecipeColumns


class DishCost(NamedTuple):
    recipe_id: UUID
    name: str
    portions: int
    cost: Decimal | None  # Of all the portions. None when the recipe's cost is incomplete.

    @property
    def cost_per_portion(self) -> Decimal | None:
        return self.cost / self.portions if self.cost is not None and self.portions else None


@dataclass(frozen=True)
class ProfitFigures:
    revenue: Decimal
    food: Decimal
    labour: Decimal
    supplies: Decimal

    @property
    def profit(self) -> Decimal:
        return self.revenue - self.food - self.labour - self.supplies

    @property
    def margin_percent(self) -> Decimal | None:
        return calculate_percent(self.profit, self.revenue)

    @property
    def food_percent(self) -> Decimal | None:
        return calculate_percent(self.food, self.revenue)

    @property
    def labour_percent(self) -> Decimal | None:
        return calculate_percent(self.labour, self.revenue)

    @property
    def supplies_percent(self) -> Decimal | None:
        return calculate_percent(self.supplies, self.revenue)


@dataclass(frozen=True)
class ProfitAndLoss(ProfitFigures):
    dishes: Sequence[DishCost]

    @property
    def incomplete_dish_names(self) -> list[str]:
        """The dishes that `food` leaves out."""
        return [dish.name for dish in self.dishes if dish.cost is None]


def calculate_dish_cost(
    *, recipe: Recipe | RecipeColumns, portions: int, cost_per_portion: Decimal | None, currency: str
) -> DishCost:
    """Round once per dish, so that the dishes add up to the food cost."""
    cost = None if cost_per_portion is None else round_money(cost_per_portion * portions, currency)
    return DishCost(recipe.id, recipe.name, portions, cost)


def sum_dish_costs(dishes: Iterable[DishCost]) -> Decimal:
    return sum((dish.cost for dish in dishes if dish.cost is not None), ZERO)


def calculate_profit(
    *, revenue: Decimal, dishes: Sequence[DishCost], labour: Decimal = ZERO, supplies: Decimal = ZERO
) -> ProfitAndLoss:
    return ProfitAndLoss(revenue=revenue, food=sum_dish_costs(dishes), labour=labour, supplies=supplies, dishes=dishes)
