from collections.abc import Sequence
from decimal import Decimal
from typing import Any, NamedTuple

from django.db import transaction

from tureen.accounts.models import Business
from tureen.imports.allergens import suggest_allergens
from tureen.imports.parsing.measures import PURCHASE_UNITS
from tureen.library.models import Ingredient, Recipe
from tureen.library.recipes.selectors import IngredientLine
from tureen.library.recipes.services import save_recipe


class ReviewedLine(NamedTuple):
    qty: Decimal
    unit: str
    ingredient: Ingredient | None
    name: str  # Of the ingredient to create if `ingredient` is None.


def build_new_ingredient(business: Business, line: ReviewedLine) -> Ingredient:
    unit = PURCHASE_UNITS.get(line.unit, line.unit)
    return Ingredient(business=business, name=line.name, unit=unit, allergens=suggest_allergens(line.name))


@transaction.atomic
def create_imported_recipe(*, business: Business, lines: Sequence[ReviewedLine], **fields: Any) -> Recipe:
    """Create the recipe, and one ingredient for each new name in `lines`."""
    new_lines = [line for line in reversed(lines) if line.ingredient is None]
    new_ingredients = {line.name.casefold(): build_new_ingredient(business, line) for line in new_lines}
    Ingredient.objects.bulk_create(new_ingredients.values())
    recipe_lines = [
        IngredientLine(line.qty, line.unit, line.ingredient or new_ingredients[line.name.casefold()]) for line in lines
    ]
    return save_recipe(recipe=Recipe(business=business), lines=recipe_lines, **fields)
