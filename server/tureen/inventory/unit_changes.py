from decimal import Decimal

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from tureen.core.money import ZERO
from tureen.inventory.models import PurchaseOrderLine, StockItem, StockMovement
from tureen.inventory.quantities import require_within_limit, round_quantity
from tureen.library.models import Ingredient
from tureen.library.units import convert_quantity

BATCH_SIZE = 500


def convert_inventory_unit(*, ingredient: Ingredient) -> None:
    """Convert the stock, movements and order lines of `ingredient` from its stored unit to its unsaved `unit`."""
    stored_unit = Ingredient.objects.select_for_update(no_key=True).get(id=ingredient.id).unit
    if stored_unit == ingredient.unit:
        return
    items = list(StockItem.objects.filter(ingredient=ingredient))
    lines = list(PurchaseOrderLine.objects.filter(ingredient=ingredient))
    if not items and not lines:
        return
    factor = convert_quantity(Decimal(1), stored_unit, ingredient)
    if factor is None:
        message = _("This ingredient has stock or orders. Enter its weight so that they can be converted to this unit.")
        raise ValidationError({"unit": message})
    for item in items:
        convert_stock_item(item, factor, ingredient)
    for line in lines:
        line.qty = scale_value(line.qty, factor, ingredient)
        if line.ordered_qty is not None:
            line.ordered_qty = scale_value(line.ordered_qty, factor, ingredient)
        if line.unit_price is not None:
            line.unit_price = scale_value(line.unit_price, 1 / factor, ingredient)
    PurchaseOrderLine.objects.bulk_update(lines, ["qty", "ordered_qty", "unit_price"], batch_size=BATCH_SIZE)


def scale_value(value: Decimal, factor: Decimal, ingredient: Ingredient) -> Decimal:
    require_within_limit(value * factor, ingredient.name)
    return round_quantity(value * factor)


def convert_stock_item(item: StockItem, factor: Decimal, ingredient: Ingredient) -> None:
    """Round the running balance instead of each movement, so that rounding errors do not accumulate."""
    movements = list(item.movements.order_by("created_at"))
    balance = item.qty = ZERO
    for movement in movements:
        balance += movement.qty
        movement.qty = scale_value(balance, factor, ingredient) - item.qty
        item.qty += movement.qty
    StockMovement.objects.bulk_update(movements, ["qty"], batch_size=BATCH_SIZE)
    item.save(update_fields=["qty"])
