from decimal import Decimal
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer, BusinessRelatedField
from tureen.accounts.models import Location
from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.core.money import ZERO
from tureen.documents.delivery import describe_delivery_error
from tureen.documents.models import DeliveryState
from tureen.inventory.models import MAX_NOTE_LENGTH, PurchaseOrder, PurchaseOrderLine
from tureen.inventory.purchasing.drafts import MAX_LINE_COUNT, PricedQuantity
from tureen.inventory.purchasing.selectors import OrderSummary
from tureen.inventory.quantities import MAX_QUANTITY
from tureen.inventory.serializers import IngredientQuantitySerializer, StockIngredientSerializer
from tureen.library.ingredients.pricing import MAX_UNIT_COST
from tureen.mail.models import MAX_EMAIL_LENGTH


class PurchaseOrderSummarySerializer(RowSerializer[OrderSummary]):
    id = serializers.UUIDField(source="order.id")
    number = serializers.CharField(source="order.number")
    status = serializers.ChoiceField(PurchaseOrder.Status.choices, source="order.status")
    supplier = serializers.CharField(source="order.supplier")
    delivery_state = serializers.ChoiceField(DeliveryState.values, source="order.delivery_state", allow_null=True)
    created_at = serializers.DateTimeField(source="order.created_at")
    sent_at = serializers.DateTimeField(source="order.sent_at", allow_null=True)
    received_at = serializers.DateTimeField(source="order.received_at", allow_null=True)
    total = MoneyField()
    has_built_lines = serializers.BooleanField(help_text="Some lines were built from shortfalls and not edited.")


class PurchaseOrderLineSerializer(RowSerializer[PurchaseOrderLine], BusinessModelSerializer[PurchaseOrderLine]):
    ingredient = StockIngredientSerializer()
    amount = MoneyField(allow_null=True)

    class Meta:
        model = PurchaseOrderLine
        fields = ["ingredient", "qty", "ordered_qty", "unit_price", "amount"]


class PurchaseOrderSerializer(RowSerializer[PurchaseOrder], BusinessModelSerializer[PurchaseOrder]):
    location_id = serializers.UUIDField()
    location_name = serializers.CharField(source="location.name")
    supplier_email = serializers.CharField()
    delivery_state = serializers.ChoiceField(DeliveryState.values, allow_null=True)
    delivery_error = serializers.SerializerMethodField()
    lines = PurchaseOrderLineSerializer(many=True)
    total = MoneyField()

    class Meta:
        model = PurchaseOrder
        fields = [
            "id",
            "number",
            "status",
            "location_id",
            "location_name",
            "supplier",
            "supplier_email",
            "note",
            "delivery_state",
            "delivery_error",
            "created_at",
            "sent_at",
            "received_at",
            "lines",
            "total",
        ]

    def get_delivery_error(self, order: PurchaseOrder) -> str:
        return describe_delivery_error(order.email)


class DeliveredLineSerializer(IngredientQuantitySerializer):
    unit_price = QuantityField(20, 6, min_value=ZERO, max_value=MAX_UNIT_COST, allow_null=True)


class OrderedLineSerializer(DeliveredLineSerializer):
    qty = QuantityField(20, 6, min_value=Decimal("0.001"), max_value=MAX_QUANTITY)


class OrderLinesSerializer(serializers.Serializer[Any]):
    def validate_lines(self, lines: list[dict[str, Any]]) -> list[PricedQuantity]:
        if not lines:
            raise serializers.ValidationError(_("Add at least one ingredient."))
        if len({line["ingredient_id"] for line in lines}) < len(lines):
            raise serializers.ValidationError(_("List each ingredient only once."))
        return [PricedQuantity(**line) for line in lines]


class PurchaseOrderChangesSerializer(OrderLinesSerializer):
    supplier = serializers.CharField(max_length=200, allow_blank=True)
    lines = serializers.ListSerializer[Any](child=OrderedLineSerializer(), max_length=MAX_LINE_COUNT)


class PurchaseOrderCreationSerializer(PurchaseOrderChangesSerializer):
    location_id = BusinessRelatedField[Location](source="location", queryset=Location.objects.all())


class PurchaseOrderReceiptSerializer(OrderLinesSerializer):
    lines = serializers.ListSerializer[Any](child=DeliveredLineSerializer(), max_length=MAX_LINE_COUNT)
    should_update_prices = serializers.BooleanField(default=False)


class PurchaseOrderSendSerializer(serializers.Serializer[Any]):
    recipient = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")
    is_resend = serializers.BooleanField(default=False)
