from collections.abc import Sequence
from typing import Any

from django.db import transaction

from tureen.core.row_updates import assign_fields
from tureen.library.items import build_duplicate
from tureen.library.models import Recipe, RecipeLine
from tureen.library.recipes.selectors import IngredientLine, get_recipe_lines


@transaction.atomic(savepoint=False)
def save_recipe(*, recipe: Recipe, lines: Sequence[IngredientLine] | None = None, **fields: Any) -> Recipe:
    """Create or update `recipe`. `lines` replaces its lines unless it is None."""
    assign_fields(recipe, fields)
    recipe.save()
    if lines is not None:
        recipe.lines.all().delete()
        RecipeLine.objects.bulk_create(
            RecipeLine(
                business_id=recipe.business_id,
                recipe=recipe,
                ingredient=line.ingredient,
                qty=line.qty,
                unit=line.unit,
                position=position,
            )
            for position, line in enumerate(lines)
        )
    return recipe


def duplicate_recipe(*, recipe: Recipe) -> Recipe:
    return save_recipe(recipe=build_duplicate(recipe), lines=get_recipe_lines(recipe))
