from decimal import Decimal
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer
from tureen.core.api.rows import RowSerializer
from tureen.library.allergens import ALLERGEN_CODES
from tureen.library.ingredients.pricing import MAX_UNIT_COST, calculate_unit_cost
from tureen.library.models import Ingredient


class IngredientSerializer(RowSerializer[Ingredient], BusinessModelSerializer[Ingredient]):
    class Meta:
        model = Ingredient
        fields = [
            "id",
            "name",
            "supplier",
            "unit",
            "unit_cost",
            "pack_size",
            "pack_price",
            "grams_per_ml",
            "grams_per_each",
            "allergens",
            "allergens_verified",
            "is_archived",
        ]
        extra_kwargs = {
            "unit_cost": {"max_value": MAX_UNIT_COST},
            "grams_per_ml": {"min_value": Decimal("0.01"), "max_value": Decimal(25)},
            "grams_per_each": {"min_value": Decimal("0.01"), "max_value": Decimal(100_000)},
        }

    def validate_allergens(self, codes: list[str]) -> list[str]:
        return [code for code in ALLERGEN_CODES if code in codes]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        stored = self.instance if isinstance(self.instance, Ingredient) else Ingredient()
        if attrs.get("allergens", stored.allergens) != stored.allergens:
            attrs.setdefault("allergens_verified", False)
        if "unit_cost" in attrs:
            attrs.setdefault("pack_price", None)
        pack_price = attrs.get("pack_price", stored.pack_price)
        if pack_price is not None:
            attrs["unit_cost"] = self.derive_unit_cost(pack_price, attrs.get("pack_size", stored.pack_size))
        return attrs

    def derive_unit_cost(self, pack_price: Decimal, pack_size: Decimal | None) -> Decimal:
        if pack_size is None:
            raise serializers.ValidationError({"pack_size": _("Enter how much is in a pack.")})
        unit_cost = calculate_unit_cost(pack_price=pack_price, pack_size=pack_size)
        if unit_cost > MAX_UNIT_COST:
            message = _("The price per unit can’t be more than %(limit)s.") % {"limit": MAX_UNIT_COST}
            raise serializers.ValidationError({"pack_price": message})
        return unit_cost
