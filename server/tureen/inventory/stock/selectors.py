from dataclasses import dataclass
from decimal import Decimal

from babel.numbers import get_currency_precision
from django.db.models import Count, F, Q, Sum
from django.db.models.functions import Round

from tureen.accounts.models import Location
from tureen.core.money import ZERO


@dataclass(frozen=True)
class StockSummary:
    value: Decimal
    item_count: int
    unpriced_count: int


def get_stock_summary(location: Location, currency: str) -> StockSummary:
    """Value the items in stock at the current unit costs."""
    item_value = Round(F("qty") * F("ingredient__unit_cost"), precision=get_currency_precision(currency))
    totals = location.stock_items.filter(qty__gt=0).aggregate(
        value=Sum(item_value, default=ZERO),
        item_count=Count("id"),
        unpriced_count=Count("id", filter=Q(ingredient__unit_cost=None)),
    )
    return StockSummary(**totals)
