from dataclasses import dataclass
from decimal import Decimal

from tureen.accounts.models import Location
from tureen.core.money import ZERO, round_money


@dataclass(frozen=True)
class StockSummary:
    value: Decimal
    item_count: int
    unpriced_count: int


def get_stock_summary(location: Location, currency: str) -> StockSummary:
    """Value the items in stock at the current unit costs."""
    rows = location.stock_items.filter(qty__gt=0).values_list("qty", "ingredient__unit_cost")
    values = [round_money(qty * unit_cost, currency) for qty, unit_cost in rows if unit_cost is not None]
    return StockSummary(value=sum(values, ZERO), item_count=len(rows), unpriced_count=len(rows) - len(values))
