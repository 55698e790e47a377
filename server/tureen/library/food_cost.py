from decimal import Decimal
from typing import NamedTuple

from django.db import models

from tureen.core.money import calculate_percent

TARGET_MAX_PERCENT = 30
WARNING_MAX_PERCENT = 35
MAX_COST_TO_PRICE_RATIO = 1000  # Keeps the percentage of a mistyped price within Decimal's precision.


class FoodCostLevel(models.TextChoices):
    ON_TARGET = "on_target"
    WARNING = "warning"
    HIGH = "high"


class FoodCost(NamedTuple):
    percent: Decimal
    level: FoodCostLevel


def calculate_food_cost(cost: Decimal, price: Decimal) -> FoodCost | None:
    """Return `cost` as a rated percentage of `price`, or None when `price` is zero."""
    percent = calculate_percent(min(cost, price * MAX_COST_TO_PRICE_RATIO), price)
    if percent is None:
        return None
    if percent <= TARGET_MAX_PERCENT:
        return FoodCost(percent, FoodCostLevel.ON_TARGET)
    return FoodCost(percent, FoodCostLevel.WARNING if percent <= WARNING_MAX_PERCENT else FoodCostLevel.HIGH)
