from decimal import ROUND_HALF_UP, Decimal

from tureen.library.units import BASE_UNITS, Unit

LARGE_UNITS = {"g": Unit.KILOGRAM, "ml": Unit.LITRE}


def scale_quantity(qty: Decimal, unit: str, *, portions: int, yield_portions: int) -> tuple[Decimal, str]:
    """Return the quantity and unit for `portions`, as a cook would measure them: 7 kg, 333 g, 2.5 g."""
    scaled_unit, factor = BASE_UNITS[unit]
    quantity = qty * factor * portions / yield_portions
    if scaled_unit in LARGE_UNITS and quantity >= 1000:
        quantity, scaled_unit = quantity / 1000, LARGE_UNITS[scaled_unit]
    return quantity.quantize(select_precision(quantity, scaled_unit), ROUND_HALF_UP), scaled_unit


def select_precision(quantity: Decimal, unit: str) -> Decimal:
    """Keep three significant digits of kilograms and litres and two of other units, with at most two decimals."""
    whole_threshold = 100 if unit in LARGE_UNITS.values() else 10
    if quantity >= whole_threshold:
        return Decimal(1)
    return Decimal("0.1") if quantity * 10 >= whole_threshold else Decimal("0.01")
