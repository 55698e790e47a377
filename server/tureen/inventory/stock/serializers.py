from decimal import Decimal
from typing import Any

from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer, BusinessRelatedField
from tureen.accounts.models import Location
from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.inventory.models import MAX_NOTE_LENGTH, StockItem, StockMovement
from tureen.inventory.quantities import MAX_QUANTITY, IngredientQuantity
from tureen.inventory.serializers import IngredientQuantitySerializer, StockIngredientSerializer


class StockItemSerializer(RowSerializer[StockItem], BusinessModelSerializer[StockItem]):
    location_id = serializers.UUIDField()
    location_name = serializers.CharField(source="location.name")
    ingredient = StockIngredientSerializer()
    value = MoneyField(allow_null=True)

    class Meta:
        model = StockItem
        fields = ["id", "location_id", "location_name", "ingredient", "qty", "value"]


class StockSummarySerializer(serializers.Serializer[Any]):
    value = MoneyField()
    item_count = serializers.IntegerField()
    unpriced_count = serializers.IntegerField()


class StockMovementSerializer(BusinessModelSerializer[StockMovement]):
    user_name = serializers.CharField()
    event_title = serializers.CharField(allow_null=True)
    order_number = serializers.CharField(allow_null=True)
    other_location_name = serializers.CharField(allow_null=True)

    class Meta:
        model = StockMovement
        fields = [
            "id",
            "kind",
            "qty",
            "note",
            "created_at",
            "user_name",
            "event_title",
            "order_number",
            "other_location_name",
        ]


class StockCountSerializer(IngredientQuantitySerializer):
    location_id = BusinessRelatedField[Location](source="location", queryset=Location.objects.all())
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        quantity = IngredientQuantity(attrs.pop("ingredient_id"), attrs.pop("qty"), attrs.pop("unit"))
        return {**attrs, "quantity": quantity}


class StockRemovalSerializer(StockCountSerializer):
    qty = QuantityField(20, 6, min_value=Decimal("0.001"), max_value=MAX_QUANTITY)


class StockTransferSerializer(StockRemovalSerializer):
    target_location_id = BusinessRelatedField[Location](source="target_location", queryset=Location.objects.all())
