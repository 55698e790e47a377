from collections.abc import Sequence
from decimal import Decimal

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.accounts.models import User
from tureen.core.errors import DomainError
from tureen.core.money import round_money
from tureen.inventory.models import PurchaseOrder, PurchaseOrderLine, StockMovement
from tureen.inventory.purchasing.drafts import OrderChangedError, PricedQuantity
from tureen.inventory.purchasing.selectors import lock_order
from tureen.inventory.stock.ledger import lock_stock_items, save_movements
from tureen.library.ingredients.pricing import calculate_unit_cost
from tureen.library.models import Ingredient


class OrderAlreadyReceivedError(DomainError):
    code = "order_already_received"
    user_message = gettext_lazy("This order has already been received, so nothing more was added to stock.")


@transaction.atomic
def receive_order(
    *, user: User, order: PurchaseOrder, lines: Sequence[PricedQuantity], should_update_prices: bool = False
) -> None:
    """Close `order` with the delivered quantity and price of each of its lines, and add them to stock."""
    order = lock_order(order)
    if order.status == PurchaseOrder.Status.RECEIVED:
        raise OrderAlreadyReceivedError(f"order id={order.id} has received_at={order.received_at}")
    if {line.ingredient_id for line in lines} != {line.ingredient_id for line in order.lines.all()}:
        raise OrderChangedError(f"the ingredients of lines differ from those of order id={order.id}")
    items = lock_stock_items(order.location, lines)
    deliveries = [(item, line) for item, line in zip(items, lines, strict=True) if line.qty > 0]
    movements = [
        StockMovement(item=item, kind=StockMovement.Kind.DELIVERY, qty=line.qty, order=order)
        for item, line in deliveries
    ]
    save_movements(movements, user=user)
    close_order(order, lines)
    if should_update_prices:
        for item, line in deliveries:
            if line.unit_price is not None and line.unit_price != item.ingredient.unit_cost:
                assign_price(item.ingredient, line.unit_price, order.business.currency)
        Ingredient.objects.bulk_update([item.ingredient for item in items], ["unit_cost", "pack_price"])


def close_order(order: PurchaseOrder, delivered_lines: Sequence[PricedQuantity]) -> None:
    lines = {line.ingredient_id: line for line in PurchaseOrderLine.objects.filter(order=order)}
    for delivered in delivered_lines:
        line = lines[delivered.ingredient_id]
        line.ordered_qty = line.qty
        line.qty = delivered.qty
        line.unit_price = delivered.unit_price
    PurchaseOrderLine.objects.bulk_update(lines.values(), ["ordered_qty", "qty", "unit_price"])
    order.status = PurchaseOrder.Status.RECEIVED
    order.received_at = timezone.now()
    order.save(update_fields=["status", "received_at"])


def assign_price(ingredient: Ingredient, unit_price: Decimal, currency: str) -> None:
    """Set the unit cost. For an ingredient priced by the pack, derive it from the new, rounded pack price."""
    if ingredient.pack_price is None or ingredient.pack_size is None:
        ingredient.unit_cost = unit_price
        return
    ingredient.pack_price = round_money(unit_price * ingredient.pack_size, currency)
    ingredient.unit_cost = calculate_unit_cost(pack_price=ingredient.pack_price, pack_size=ingredient.pack_size)
