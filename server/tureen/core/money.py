from decimal import ROUND_HALF_UP, Decimal
from functools import cache

from babel.numbers import get_currency_precision

ZERO = Decimal(0)
HUNDRED = Decimal(100)


@cache
def get_minor_unit(currency: str) -> Decimal:
    """Return the smallest amount of `currency`: 0.01 for EUR, 1 for JPY, 0.001 for BHD."""
    return Decimal(1).scaleb(-get_currency_precision(currency))


def round_money(amount: Decimal, currency: str) -> Decimal:
    # Adding zero converts -0.00 to 0.00.
    return amount.quantize(get_minor_unit(currency), rounding=ROUND_HALF_UP) + ZERO


def round_unit_cost(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal("0.000001"), rounding=ROUND_HALF_UP)


def calculate_percent(part: Decimal, whole: Decimal) -> Decimal | None:
    """Return `part` as a percentage of `whole` with one decimal place, or None when `whole` is not positive."""
    if whole <= 0:
        return None
    return (part / whole * HUNDRED).quantize(Decimal("0.1"), rounding=ROUND_HALF_UP)
