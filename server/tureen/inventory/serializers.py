from typing import Any

from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer
from tureen.core.api.fields import QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.core.money import ZERO
from tureen.inventory.quantities import MAX_QUANTITY
from tureen.library.models import Ingredient
from tureen.library.units import Unit


class StockIngredientSerializer(RowSerializer[Ingredient], BusinessModelSerializer[Ingredient]):
    class Meta:
        model = Ingredient
        fields = ["id", "name", "supplier", "unit", "unit_cost", "pack_size"]


class IngredientQuantitySerializer(serializers.Serializer[Any]):
    ingredient_id = serializers.UUIDField()
    qty = QuantityField(20, 6, min_value=ZERO, max_value=MAX_QUANTITY)
    unit = serializers.ChoiceField(Unit.values, help_text="Must be the ingredient's current unit.")
