"""Quantities of ingredients, and the lock that every write of one takes."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.core.errors import DomainError
from tureen.library.models import Ingredient

MAX_QUANTITY = Decimal(10**8)


@dataclass(frozen=True)
class IngredientQuantity:
    ingredient_id: UUID
    qty: Decimal
    unit: str


class UnitChangedError(DomainError):
    code = "unit_changed"
    user_message = gettext_lazy("An ingredient’s unit has changed. Refresh and try again.")


def round_quantity(quantity: Decimal) -> Decimal:
    return quantity.quantize(Decimal("0.000001"), rounding=ROUND_HALF_UP)


def require_within_limit(value: Decimal, ingredient_name: str) -> None:
    if abs(value) > MAX_QUANTITY:
        message = _("A quantity or price of %(name)s would be more than %(limit)s.")
        raise ValidationError(message % {"name": ingredient_name, "limit": MAX_QUANTITY})


def lock_ingredients(business: Business, quantities: Sequence[IngredientQuantity]) -> dict[UUID, Ingredient]:
    """Lock the ingredients of `quantities`, check that each still has the given unit, and return them by ID.

    An ingredient's lock guards its stock at every location. Take it after any event or purchase order lock.
    """
    ingredients = Ingredient.objects.filter(business=business, id__in=[entry.ingredient_id for entry in quantities])
    ingredients_by_id = {row.id: row for row in ingredients.select_for_update(no_key=True).order_by("id")}
    for quantity in quantities:
        ingredient = ingredients_by_id.get(quantity.ingredient_id)
        if ingredient is None:
            raise ValidationError(_("An ingredient is no longer in your price book."))
        if ingredient.unit != quantity.unit:
            raise UnitChangedError(f"ingredient id={ingredient.id} has unit={ingredient.unit}, got {quantity.unit}")
    return ingredients_by_id
