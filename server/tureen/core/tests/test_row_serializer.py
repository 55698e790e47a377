from datetime import UTC, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from rest_framework import serializers

from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.api.rows import RowSerializer


class LineSerializer(RowSerializer):
    qty = QuantityField(allow_null=True)
    name = serializers.CharField(source="ingredient.name")
    user_name = serializers.CharField(source="user.name", allow_null=True)
    user_role = serializers.CharField(source="user.role", default="")
    label = serializers.SerializerMethodField()
    secret = serializers.CharField(write_only=True)

    def get_label(self, line):
        return line.ingredient.name.upper()


@pytest.mark.parametrize(("qty", "user"), [(Decimal("1.50"), SimpleNamespace(name="Kit", role="crew")), (None, None)])
def test_output_equals_that_of_the_default_serializer(qty, user):
    line = SimpleNamespace(qty=qty, user=user, ingredient=SimpleNamespace(name="Flour"), secret="hidden")

    assert LineSerializer(line).data == serializers.Serializer.to_representation(LineSerializer(), line)


class InstantSerializer(RowSerializer):
    instant = serializers.DateTimeField()


@pytest.mark.parametrize(
    "instant", [datetime(2027, 1, 12, 8, 0, 0, 120, UTC), datetime(2027, 7, 1, 0, 30, tzinfo=ZoneInfo("Asia/Tokyo"))]
)
def test_instant_has_the_default_format(instant):
    expected = serializers.DateTimeField().to_representation(instant)
    assert InstantSerializer(SimpleNamespace(instant=instant)).data == {"instant": expected}


class PriceSerializer(RowSerializer):
    amount = MoneyField()


class QuoteSerializer(PriceSerializer):
    amounts = serializers.ListField(child=MoneyField())
    prices = PriceSerializer(many=True)


def test_instances_of_one_class_use_their_own_context():
    quote = SimpleNamespace(amount=5, amounts=[5], prices=[SimpleNamespace(amount=5)])
    outputs = [
        QuoteSerializer(quote, context={"business": SimpleNamespace(currency=currency)}).data
        for currency in ("EUR", "JPY")
    ]
    assert outputs == [{"amount": text, "amounts": [text], "prices": [{"amount": text}]} for text in ("5.00", "5")]


class PlainValuesSerializer(RowSerializer):
    id = serializers.UUIDField()
    count = serializers.IntegerField()
    is_open = serializers.BooleanField()
    unit = serializers.ChoiceField(["g", "kg"])
    level = serializers.ChoiceField([1, 2])
    ids = serializers.ListField(child=serializers.UUIDField())


def test_plain_values_have_the_default_format():
    row = SimpleNamespace(id=UUID(int=1), count=3, is_open=True, unit="kg", level=2, ids={UUID(int=2)})
    assert PlainValuesSerializer(row).data == serializers.Serializer.to_representation(PlainValuesSerializer(), row)


@pytest.mark.parametrize("value", [Decimal("1200.000"), Decimal("0.0005"), Decimal("-2.50"), Decimal(0), 7])
def test_quantity_has_the_default_format(value):
    field = QuantityField()
    assert field.to_representation(value) == serializers.DecimalField.to_representation(field, value)
