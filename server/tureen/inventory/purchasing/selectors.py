from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from django.db.models import OuterRef, Prefetch, QuerySet, Subquery, TextField, Value
from django.db.models.functions import Coalesce, NullIf

from tureen.core.money import ZERO
from tureen.inventory.models import PurchaseOrder, PurchaseOrderLine, SupplierContact, calculate_line_amount


@dataclass
class OrderSummary:
    order: PurchaseOrder
    total: Decimal = ZERO
    has_built_lines: bool = False


def build_order_summaries(orders: Sequence[PurchaseOrder], currency: str) -> list[OrderSummary]:
    summaries = {order.id: OrderSummary(order) for order in orders}
    lines = PurchaseOrderLine.objects.filter(order__in=summaries)
    for order_id, qty, unit_price, is_manual in lines.values_list("order_id", "qty", "unit_price", "is_manual"):
        summary = summaries[order_id]
        summary.total += calculate_line_amount(qty, unit_price, currency) or ZERO
        summary.has_built_lines |= not is_manual
    return list(summaries.values())


def select_orders(*, line_fields: Sequence[str] = ()) -> QuerySet[PurchaseOrder]:
    """Return orders with their lines by name, and `supplier_email`: the last recipient, else the remembered one.

    `line_fields` limits the loaded columns of the lines and their ingredients.
    """
    lines = PurchaseOrderLine.objects.select_related("ingredient").order_by("ingredient__name")
    if line_fields:
        lines = lines.only("order", *line_fields)
    contacts = SupplierContact.objects.filter(business=OuterRef("business"), supplier=OuterRef("supplier"))
    supplier_email = Coalesce(
        NullIf("recipient", Value("")), Subquery(contacts.values("email")), Value(""), output_field=TextField()
    )
    return (
        PurchaseOrder.objects.select_related("location", "email")
        .prefetch_related(Prefetch("lines", lines))
        .annotate(supplier_email=supplier_email)
    )


def lock_orders(orders: QuerySet[PurchaseOrder]) -> QuerySet[PurchaseOrder]:
    """Lock `orders`, then read them in a new statement, because a join is not repeated after waiting for a lock."""
    order_ids = list(orders.select_for_update(no_key=True).order_by("id").values_list("id", flat=True))
    return select_orders().select_related("business").filter(id__in=order_ids)


def lock_order(order: PurchaseOrder) -> PurchaseOrder:
    """Return the current state of `order`, locked until the transaction ends."""
    return lock_orders(PurchaseOrder.objects.filter(id=order.id)).get()
