"""The ingredients that events need for their projected portions."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from tureen.core.money import ZERO
from tureen.events.models import Event
from tureen.guests.menus import get_served_dishes_by_event
from tureen.inventory.quantities import round_quantity
from tureen.library.models import Recipe, RecipeLine
from tureen.library.units import convert_quantity

DEMAND_PRECISION = Decimal("0.001")


class DemandedIngredient(NamedTuple):
    """The Ingredient fields that shortfalls and orders read. Tuples load several times faster than model instances."""

    id: UUID
    name: str
    supplier: str
    unit: str
    unit_cost: Decimal | None
    pack_size: Decimal | None
    grams_per_ml: Decimal | None
    grams_per_each: Decimal | None


class EventDemand(NamedTuple):
    event_id: UUID
    qty: Decimal


class IngredientDemand(NamedTuple):
    ingredient: DemandedIngredient
    events: list[EventDemand]
    required_qty: Decimal


@dataclass(frozen=True)
class UnconvertedLine:
    """A recipe line, scaled to its events, whose `unit` cannot be converted to the ingredient's."""

    ingredient: DemandedIngredient
    recipe: Recipe
    qty: Decimal
    unit: str
    event_ids: list[UUID]


@dataclass(frozen=True)
class Demand:
    ingredients: list[IngredientDemand]
    unconverted_lines: list[UnconvertedLine]


def calculate_demand(events: Sequence[Event]) -> Demand:
    """Return the demand of `events`, ordered by ingredient name, in a constant number of queries."""
    portions_by_recipe = get_portions_by_recipe(events)
    recipes = {recipe.id: recipe for recipe in portions_by_recipe}
    lines = RecipeLine.objects.filter(recipe_id__in=recipes)
    ingredient_columns = [f"ingredient__{name}" for name in DemandedIngredient._fields]
    rows = lines.order_by("ingredient__name").values_list("recipe_id", "qty", "unit", *ingredient_columns)

    quantities: defaultdict[DemandedIngredient, defaultdict[UUID, Decimal]] = defaultdict(lambda: defaultdict(Decimal))
    unconverted_lines = []
    for recipe_id, qty, unit, *ingredient_values in rows:
        recipe, ingredient = recipes[recipe_id], DemandedIngredient(*ingredient_values)
        portions_by_event_id = portions_by_recipe[recipe]
        converted_qty = convert_quantity(qty, unit, ingredient)
        if converted_qty is None:
            scaled_qty = round_demand(qty * sum(portions_by_event_id.values()) / recipe.yield_portions)
            unconverted_lines.append(UnconvertedLine(ingredient, recipe, scaled_qty, unit, list(portions_by_event_id)))
            continue
        qty_by_event_id = quantities[ingredient]
        for event_id, portions in portions_by_event_id.items():
            qty_by_event_id[event_id] += converted_qty * portions / recipe.yield_portions
    demands = [sum_demand(ingredient, qty_by_event_id) for ingredient, qty_by_event_id in quantities.items()]
    return Demand(demands, unconverted_lines)


def get_portions_by_recipe(events: Sequence[Event]) -> dict[Recipe, dict[UUID, int]]:
    """Return the positive projected portions of each recipe by event ID."""
    portions_by_recipe: defaultdict[Recipe, dict[UUID, int]] = defaultdict(dict)
    for event_id, dishes in get_served_dishes_by_event(events).items():
        for dish in dishes:
            if dish.portions.projected > 0:
                portions_by_recipe[dish.recipe][event_id] = dish.portions.projected
    return portions_by_recipe


def sum_demand(ingredient: DemandedIngredient, qty_by_event_id: dict[UUID, Decimal]) -> IngredientDemand:
    events = [EventDemand(event_id, round_demand(qty)) for event_id, qty in qty_by_event_id.items()]
    return IngredientDemand(ingredient, events, required_qty=sum((event.qty for event in events), ZERO))


def round_demand(qty: Decimal) -> Decimal:
    """Round `qty` up to three decimal places, after removing the residue of repeating decimals."""
    return round_quantity(qty).quantize(DEMAND_PRECISION, rounding=ROUND_UP)
