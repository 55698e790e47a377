"""Converts a location's shortfalls to one draft order per supplier."""

import math
from collections import Counter, defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils.translation import gettext as _

from tureen.accounts.models import Location
from tureen.core.money import ZERO
from tureen.documents.models import DeliveryState
from tureen.inventory.models import PurchaseOrder, PurchaseOrderLine
from tureen.inventory.purchasing.drafts import MAX_LINE_COUNT, create_empty_order, delete_order
from tureen.inventory.purchasing.selectors import lock_orders
from tureen.inventory.quantities import IngredientQuantity, lock_ingredients, require_within_limit
from tureen.inventory.shortfalls.demand import DemandedIngredient
from tureen.inventory.shortfalls.selectors import get_shortfall_report
from tureen.library.units import Unit


def round_up_to_packs(qty: Decimal, ingredient: DemandedIngredient) -> Decimal:
    """Round `qty` up to whole packs. Without a pack size, pieces are whole and other units are exact."""
    pack_size = ingredient.pack_size or (Decimal(1) if ingredient.unit == Unit.EACH else None)
    return math.ceil(qty / pack_size) * pack_size if pack_size else qty


@transaction.atomic
def build_draft_orders(*, location: Location, event_ids: Sequence[UUID] | None = None) -> None:
    """Replace the built lines of the location's drafts with what is short now.

    Manual lines, and drafts that the supplier may already have, are kept and count towards the shortfall.
    """
    Location.objects.select_for_update(no_key=True).get(id=location.id)
    drafts = lock_orders(PurchaseOrder.objects.filter(location=location, status=PurchaseOrder.Status.DRAFT))
    unsent_drafts = [
        order for order in drafts.order_by("created_at") if order.delivery_state in (None, DeliveryState.FAILED)
    ]
    kept_quantities: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    built_lines = PurchaseOrderLine.objects.filter(order__in=unsent_drafts, is_manual=False)
    for line in PurchaseOrderLine.objects.filter(order__in=drafts).exclude(id__in=built_lines):
        kept_quantities[line.ingredient_id] += line.qty
    quantities = {
        item.demand.ingredient: round_up_to_packs(missing_qty, item.demand.ingredient)
        for item in get_shortfall_report(location=location, event_ids=event_ids).items
        if (missing_qty := item.short_qty - kept_quantities[item.demand.ingredient.id]) > 0
    }

    orders_by_supplier = {order.supplier: order for order in unsent_drafts}
    for supplier in sorted({ingredient.supplier for ingredient in quantities} - orders_by_supplier.keys()):
        orders_by_supplier[supplier] = create_empty_order(location=location, supplier=supplier)
    lock_ingredients(location.business, [IngredientQuantity(row.id, qty, row.unit) for row, qty in quantities.items()])
    built_lines.delete()
    add_quantities(orders_by_supplier, quantities)
    for order in drafts.filter(lines__isnull=True):
        delete_order(order=order)


def add_quantities(orders_by_supplier: dict[str, PurchaseOrder], quantities: dict[DemandedIngredient, Decimal]) -> None:
    """Add each of `quantities` to its supplier's order, on the ingredient's existing line if there is one."""
    stored_lines = PurchaseOrderLine.objects.filter(order__in=orders_by_supplier.values())
    lines = {(line.order_id, line.ingredient_id): line for line in stored_lines}
    for ingredient, qty in quantities.items():
        order = orders_by_supplier[ingredient.supplier]
        new_line = PurchaseOrderLine(
            business=order.business, order=order, ingredient_id=ingredient.id, qty=ZERO, unit_price=ingredient.unit_cost
        )
        line = lines.setdefault((order.id, ingredient.id), new_line)
        line.qty += qty
        require_within_limit(line.qty, ingredient.name)
    if any(count > MAX_LINE_COUNT for count in Counter(line.order_id for line in lines.values()).values()):
        raise ValidationError(_("An order can have at most %(limit)d lines.") % {"limit": MAX_LINE_COUNT})
    PurchaseOrderLine.objects.bulk_create(
        lines.values(), update_conflicts=True, unique_fields=["id"], update_fields=["qty"]
    )
