from decimal import Decimal

from tureen.core.money import round_unit_cost

MAX_UNIT_COST = Decimal(10**8)


def calculate_unit_cost(*, pack_price: Decimal, pack_size: Decimal) -> Decimal:
    return round_unit_cost(pack_price / pack_size)
