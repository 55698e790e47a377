from decimal import Decimal

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils.translation import gettext as _

from tureen.accounts.models import Location, User
from tureen.core.formats import format_number
from tureen.events.models import Event
from tureen.inventory.models import StockItem, StockMovement
from tureen.inventory.quantities import IngredientQuantity
from tureen.inventory.shortfalls.demand import calculate_demand
from tureen.inventory.stock.ledger import lock_stock_items, save_movements

Kind = StockMovement.Kind


def require_stock(item: StockItem, qty: Decimal) -> None:
    if qty > item.qty:
        values = {"quantity": format_number(item.qty, item.business), "unit": item.ingredient.get_unit_display()}
        raise ValidationError({"qty": _("That’s more than you have in stock (%(quantity)s %(unit)s).") % values})


@transaction.atomic
def record_count(*, user: User, location: Location, quantity: IngredientQuantity, note: str = "") -> StockItem:
    """Set the stock to `quantity`. A count that changes nothing is recorded too."""
    [item] = lock_stock_items(location, [quantity])
    save_movements([StockMovement(item=item, kind=Kind.COUNT, qty=quantity.qty - item.qty, note=note)], user=user)
    return item


@transaction.atomic
def record_waste(*, user: User, location: Location, quantity: IngredientQuantity, note: str = "") -> StockItem:
    [item] = lock_stock_items(location, [quantity])
    require_stock(item, quantity.qty)
    save_movements([StockMovement(item=item, kind=Kind.WASTE, qty=-quantity.qty, note=note)], user=user)
    return item


@transaction.atomic
def record_transfer(
    *, user: User, location: Location, target_location: Location, quantity: IngredientQuantity, note: str = ""
) -> StockItem:
    """Move `quantity` to `target_location`, and return the item at `location`."""
    if target_location == location:
        raise ValidationError({"target_location_id": _("Choose a different location.")})
    [source] = lock_stock_items(location, [quantity])
    [target] = lock_stock_items(target_location, [quantity])
    require_stock(source, quantity.qty)
    movements = [
        StockMovement(item=source, kind=Kind.TRANSFER, qty=-quantity.qty, other_location=target_location, note=note),
        StockMovement(item=target, kind=Kind.TRANSFER, qty=quantity.qty, other_location=location, note=note),
    ]
    save_movements(movements, user=user)
    return source


def deduct_event_stock(*, user: User, event: Event) -> None:
    """Remove the ingredients of the locked `event` from its location's stock.

    Stock stops at zero: the rest was bought without a record, and a negative balance would be ordered again.
    """
    quantities = [
        IngredientQuantity(demand.ingredient.id, demand.required_qty, demand.ingredient.unit)
        for demand in calculate_demand([event]).ingredients
    ]
    movements = [
        StockMovement(item=item, kind=Kind.EVENT, qty=-min(quantity.qty, item.qty), event=event)
        for item, quantity in zip(lock_stock_items(event.location, quantities), quantities, strict=True)
        if item.qty > 0
    ]
    save_movements(movements, user=user)
