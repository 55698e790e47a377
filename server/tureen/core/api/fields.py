"""Decimal serializer fields. Each is a string in JSON."""

from datetime import date
from decimal import Decimal
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tureen.core.money import round_money

DECIMAL_SCHEMA = {"type": "string", "format": "decimal", "pattern": r"^-?\d+(\.\d+)?$"}
MAX_AMOUNT = Decimal(10**11)
DATE_VALIDATORS = [MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2999, 12, 31))]


@extend_schema_field(DECIMAL_SCHEMA)
class MoneyField(serializers.DecimalField):
    """An amount in the currency of `context["business"]`, with exactly that currency's decimal places."""

    def __init__(self, **kwargs: Any) -> None:
        defaults = {"max_digits": 20, "decimal_places": 3, "min_value": -MAX_AMOUNT, "max_value": MAX_AMOUNT}
        super().__init__(**{**defaults, **kwargs})

    def to_internal_value(self, data: Any) -> Decimal:
        amount = super().to_internal_value(data)
        currency = self.context["business"].currency
        if amount != round_money(amount, currency):
            message = _("This amount has too many decimal places for %(currency)s.") % {"currency": currency}
            raise serializers.ValidationError(message)
        return amount

    def to_representation(self, value: Decimal) -> str:
        return f"{round_money(Decimal(value), self.context['business'].currency):f}"


@extend_schema_field(DECIMAL_SCHEMA)
class QuantityField(serializers.DecimalField):
    """A quantity, rate, percentage or unit cost, without trailing zeros."""

    def __init__(self, max_digits: int | None = None, decimal_places: int = 3, **kwargs: Any) -> None:
        super().__init__(
            max_digits, decimal_places, **{"normalize_output": True, "rounding": "ROUND_HALF_UP", **kwargs}
        )
        self.quantum = Decimal(1).scaleb(-decimal_places)

    def to_representation(self, value: Decimal) -> str:
        return f"{Decimal(value).quantize(self.quantum, self.rounding).normalize():f}"
