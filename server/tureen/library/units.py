from decimal import Decimal
from typing import Protocol

from django.db import models
from django.utils.translation import pgettext_lazy


class Unit(models.TextChoices):
    GRAM = "g", pgettext_lazy("unit", "g")
    KILOGRAM = "kg", pgettext_lazy("unit", "kg")
    MILLILITRE = "ml", pgettext_lazy("unit", "ml")
    LITRE = "l", pgettext_lazy("unit", "l")
    EACH = "each", pgettext_lazy("unit", "each")


class MeasuredIngredient(Protocol):
    @property
    def unit(self) -> str: ...
    @property
    def grams_per_ml(self) -> Decimal | None: ...
    @property
    def grams_per_each(self) -> Decimal | None: ...


# Each unit's base unit, and the number of base units in it.
BASE_UNITS = {"g": ("g", 1), "kg": ("g", 1000), "ml": ("ml", 1), "l": ("ml", 1000), "each": ("each", 1)}


def convert_quantity(quantity: Decimal, unit: str, ingredient: MeasuredIngredient) -> Decimal | None:
    """Convert `quantity` from `unit` to `ingredient.unit`. Return None when a required weight is unknown."""
    source_base_unit, source_factor = BASE_UNITS[unit]
    target_base_unit, target_factor = BASE_UNITS[ingredient.unit]
    if source_base_unit == target_base_unit:
        return quantity * source_factor / target_factor
    grams_by_base_unit = {"g": Decimal(1), "ml": ingredient.grams_per_ml, "each": ingredient.grams_per_each}
    source_grams, target_grams = grams_by_base_unit[source_base_unit], grams_by_base_unit[target_base_unit]
    if source_grams is None or target_grams is None:
        return None
    return quantity * source_factor * source_grams / (target_grams * target_factor)
