"""Recipe cost and allergens, derived from the lines and the current price book."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple, Protocol

from tureen.core.money import ZERO
from tureen.library.allergens import combine_declarations
from tureen.library.units import MeasuredIngredient, convert_quantity


class PricedIngredient(MeasuredIngredient, Protocol):
    @property
    def unit_cost(self) -> Decimal | None: ...
    @property
    def allergens(self) -> list[str]: ...
    @property
    def allergens_verified(self) -> bool: ...


class CostLine(NamedTuple):
    qty: Decimal
    unit: str
    ingredient: PricedIngredient


@dataclass(frozen=True)
class RecipeCosting:
    known_cost_per_portion: Decimal  # Unrounded, from the lines that can be costed.
    is_cost_complete: bool
    allergens: list[str]
    allergens_verified: bool

    @property
    def cost_per_portion(self) -> Decimal | None:
        """None when the cost is incomplete, in which case totals leave the dish out."""
        return self.known_cost_per_portion if self.is_cost_complete else None


def calculate_line_cost(line: CostLine) -> Decimal | None:
    """Return None when the ingredient has no price or the line's unit cannot be converted."""
    quantity = convert_quantity(line.qty, line.unit, line.ingredient)
    if quantity is None or line.ingredient.unit_cost is None:
        return None
    return quantity * line.ingredient.unit_cost


def calculate_recipe_costing(lines: Iterable[CostLine], yield_portions: int) -> RecipeCosting:
    """Without `lines`, the cost is incomplete and the allergens are not verified."""
    lines = list(lines)
    line_costs = [cost for line in lines if (cost := calculate_line_cost(line)) is not None]
    declaration = combine_declarations(
        [(line.ingredient.allergens, line.ingredient.allergens_verified) for line in lines]
    )
    return RecipeCosting(
        known_cost_per_portion=sum(line_costs, ZERO) / yield_portions,
        is_cost_complete=bool(lines) and len(line_costs) == len(lines),
        allergens=declaration.allergens,
        allergens_verified=declaration.allergens_verified,
    )
