from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.db import transaction
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Location
from tureen.accounts.sequences import allocate_number
from tureen.core.errors import DomainError
from tureen.core.files import delete_file_on_commit
from tureen.documents.models import DeliveryState
from tureen.inventory.models import PurchaseOrder, PurchaseOrderLine
from tureen.inventory.purchasing.selectors import lock_order
from tureen.inventory.quantities import IngredientQuantity, lock_ingredients

NUMBER_SERIES = "PO"
MAX_LINE_COUNT = 1000


@dataclass(frozen=True)
class PricedQuantity(IngredientQuantity):
    unit_price: Decimal | None


class OrderChangedError(DomainError):
    code = "order_changed"
    user_message = gettext_lazy("This order has already been sent or changed. Refresh to see where it stands.")


def require_editable(order: PurchaseOrder) -> None:
    if order.status != PurchaseOrder.Status.DRAFT or order.delivery_state == DeliveryState.SENDING:
        raise OrderChangedError(f"order id={order.id} has status={order.status}, delivery_state={order.delivery_state}")


def create_empty_order(*, location: Location, supplier: str) -> PurchaseOrder:
    number = allocate_number(business=location.business, series=NUMBER_SERIES)
    return PurchaseOrder.objects.create(
        business=location.business, location=location, supplier=supplier, number=f"{NUMBER_SERIES}-{number:04d}"
    )


@transaction.atomic
def create_order(*, location: Location, supplier: str, lines: Sequence[PricedQuantity]) -> PurchaseOrder:
    order = create_empty_order(location=location, supplier=supplier)
    update_order(order=order, supplier=supplier, lines=lines)
    return order


@transaction.atomic
def update_order(*, order: PurchaseOrder, supplier: str, lines: Sequence[PricedQuantity]) -> None:
    """Replace the lines of the draft `order`. A new or changed line becomes manual, as do all for a new `supplier`."""
    order = lock_order(order)
    require_editable(order)
    lock_ingredients(order.business, lines)
    built_values = {(line.ingredient_id, line.qty, line.unit_price) for line in order.lines.all() if not line.is_manual}
    if supplier != order.supplier:
        built_values.clear()
        order.supplier, order.recipient = supplier, ""
        order.save(update_fields=["supplier", "recipient"])
    PurchaseOrderLine.objects.filter(order=order).delete()
    PurchaseOrderLine.objects.bulk_create(
        PurchaseOrderLine(
            business=order.business,
            order=order,
            ingredient_id=line.ingredient_id,
            qty=line.qty,
            unit_price=line.unit_price,
            is_manual=(line.ingredient_id, line.qty, line.unit_price) not in built_values,
        )
        for line in lines
    )


def discard_pdf(order: PurchaseOrder) -> None:
    if order.pdf:
        delete_file_on_commit(str(order.pdf.name))


@transaction.atomic
def delete_order(*, order: PurchaseOrder) -> None:
    order = lock_order(order)
    require_editable(order)
    discard_pdf(order)
    order.delete()
