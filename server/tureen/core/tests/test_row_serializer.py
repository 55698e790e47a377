from decimal import Decimal
from types import SimpleNamespace

import pytest
from rest_framework import serializers

from tureen.core.api.fields import QuantityField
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
