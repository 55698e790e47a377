from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import fields
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, OuterRef

from tureen.core.models import PendingChange
from tureen.library.allergens import AllergenDeclaration, combine_declarations
from tureen.library.costing import CostLine, RecipeCosting, calculate_recipe_costing
from tureen.library.models import Recipe, RecipeLine, StoredCosting

LIBRARY_CHANGES = PendingChange.objects.filter(
    business_id=OuterRef("business_id"), subject__in=[PendingChange.Subject.INGREDIENT, PendingChange.Subject.RECIPE]
)
CURRENT_COSTINGS = StoredCosting.objects.filter(~Exists(LIBRARY_CHANGES))
CURRENT_COSTING_ROWS = CURRENT_COSTINGS.values_list("recipe_id", *(field.name for field in fields(RecipeCosting)))
CURRENT_ALLERGEN_ROWS = CURRENT_COSTINGS.values_list("recipe_id", *AllergenDeclaration._fields)


class RecipeColumns(NamedTuple):
    """The Recipe fields that costing a dish reads."""

    id: UUID
    business_id: UUID
    name: str
    yield_portions: int


class IngredientColumns(NamedTuple):
    """The Ingredient fields that costing reads. Tuples load several times faster than model instances."""

    unit: str
    unit_cost: Decimal | None
    grams_per_ml: Decimal | None
    grams_per_each: Decimal | None
    allergens: list[str]
    allergens_verified: bool


def get_recipe_allergens(recipe_ids: Iterable[UUID]) -> dict[UUID, AllergenDeclaration]:
    """Return the current allergens by recipe ID."""
    unique_ids = set(recipe_ids)
    rows = CURRENT_ALLERGEN_ROWS.filter(recipe_id__in=unique_ids)
    declarations = {recipe_id: AllergenDeclaration(*values) for recipe_id, *values in rows}
    unstored_ids = unique_ids - declarations.keys()
    return declarations | derive_recipe_allergens(unstored_ids) if unstored_ids else declarations


def derive_recipe_allergens(recipe_ids: Iterable[UUID]) -> dict[UUID, AllergenDeclaration]:
    ingredients_by_recipe_id: dict[UUID, list[tuple[list[str], bool]]] = {recipe_id: [] for recipe_id in recipe_ids}
    lines = RecipeLine.objects.filter(recipe_id__in=ingredients_by_recipe_id).order_by().distinct()
    for recipe_id, codes, is_verified in lines.values_list(
        "recipe_id", "ingredient__allergens", "ingredient__allergens_verified"
    ):
        ingredients_by_recipe_id[recipe_id].append((codes, is_verified))
    return {recipe_id: combine_declarations(rows) for recipe_id, rows in ingredients_by_recipe_id.items()}


def get_recipe_costings(recipes: Iterable[Recipe | RecipeColumns]) -> dict[UUID, RecipeCosting]:
    """Return the current cost and allergens of `recipes` by recipe ID."""
    recipes = list(recipes)
    costings = load_stored_costings(recipes)
    unstored_recipes = [recipe for recipe in recipes if recipe.id not in costings]
    return costings | derive_recipe_costings(unstored_recipes) if unstored_recipes else costings


def load_stored_costings(recipes: Sequence[Recipe | RecipeColumns]) -> dict[UUID, RecipeCosting]:
    """Return nothing while a change to the business's ingredients or recipes is pending."""
    rows = CURRENT_COSTING_ROWS.filter(recipe_id__in=[recipe.id for recipe in recipes])
    return {recipe_id: RecipeCosting(*values) for recipe_id, *values in rows}


def derive_recipe_costings(recipes: Iterable[Recipe | RecipeColumns]) -> dict[UUID, RecipeCosting]:
    recipes_by_id = {recipe.id: recipe for recipe in recipes}
    ingredient_columns = [f"ingredient__{name}" for name in IngredientColumns._fields]
    # Without the business condition, PostgreSQL hashes every business's ingredients to join a long list of recipes.
    business_ids = {recipe.business_id for recipe in recipes_by_id.values()}
    rows = RecipeLine.objects.filter(recipe_id__in=recipes_by_id, ingredient__business__in=business_ids).order_by()
    lines_by_recipe_id: defaultdict[UUID, list[CostLine]] = defaultdict(list)
    for recipe_id, qty, unit, *ingredient_values in rows.values_list("recipe_id", "qty", "unit", *ingredient_columns):
        lines_by_recipe_id[recipe_id].append(CostLine(qty, unit, IngredientColumns(*ingredient_values)))
    return {
        recipe_id: calculate_recipe_costing(lines_by_recipe_id[recipe_id], recipe.yield_portions)
        for recipe_id, recipe in recipes_by_id.items()
    }
