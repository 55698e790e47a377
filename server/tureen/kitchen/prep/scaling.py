from decimal import ROUND_HALF_UP, Decimal

from tureen.library.units import BASE_UNITS, Unit

LARGE_UNITS = {"g": Unit.KILOGRAM, "ml": Unit.LITRE}


def scale_quantity(qty: Decimal, unit: str, *, portions: int, yield_portions: int) -> tuple[Decimal, str]:
    """Return the quantity and unit for `portions`, as a cook would measure them: 7 kg, 333 g, 2.5 g."""
    scaled_unit, factor = BASE_UNITS[unit]
    quantity = qty * factor * portions / yield_portions
    if scaled_unit in LARGE_UNITS and quantity >= 1000:
        quantity, scaled_unit = quantity / 1000, LARGE_UNITS[scaled_unit]
    return quantity.quantize(Decimal(1) if quantity >= 100 else Decimal("0.01"), ROUND_HALF_UP), scaled_unit
