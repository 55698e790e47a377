from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import ROUND_CEILING, Decimal
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, Sum

from tureen.accounts.models import Location
from tureen.core.local_time import get_day_start, get_local_today
from tureen.core.money import ZERO
from tureen.events.models import Event
from tureen.inventory.models import PurchaseOrder, PurchaseOrderLine
from tureen.inventory.shortfalls.demand import IngredientDemand, UnconvertedLine, calculate_demand
from tureen.library.units import Unit

DEFAULT_PERIOD = timedelta(days=7)
Status = PurchaseOrder.Status


class Shortfall(NamedTuple):
    demand: IngredientDemand
    stock_qty: Decimal
    ordered_qty: Decimal
    drafted_qty: Decimal

    @property
    def short_qty(self) -> Decimal:
        qty = self.demand.required_qty - self.stock_qty - self.ordered_qty
        return qty.to_integral_value(ROUND_CEILING) if self.demand.ingredient.unit == Unit.EACH else qty


@dataclass(frozen=True)
class ShortfallReport:
    events: list[Event]
    items: list[Shortfall]
    unconverted_lines: list[UnconvertedLine]

    @property
    def is_covered_by_drafts(self) -> bool:
        return all(item.drafted_qty >= item.short_qty for item in self.items)


def select_events(location: Location, event_ids: Sequence[UUID] | None) -> list[Event]:
    """Return the open events of `location` among `event_ids`, or the default selection for None.

    The default has no lower date bound, because an event's food counts as stock until the event is completed.
    """
    events = location.events.order_by("service_at")
    if event_ids is not None:
        return list(events.filter(id__in=event_ids, status__in=Event.OPEN_STATUSES))
    time_zone = location.business.time_zone
    period_end = get_day_start(get_local_today(time_zone) + DEFAULT_PERIOD, time_zone)
    has_prep = Exists(Event.objects.filter(id=OuterRef("id"), prep_tasks__start_at__lt=period_end))
    booked_events = events.filter(status__in=[Event.Status.CONTRACTED, Event.Status.CONFIRMED])
    return list(booked_events.filter(Q(service_at__lt=period_end) | has_prep))


def get_shortfall_report(*, location: Location, event_ids: Sequence[UUID] | None = None) -> ShortfallReport:
    events = select_events(location, event_ids)
    demand = calculate_demand(events)
    stock_quantities = dict(location.stock_items.values_list("ingredient_id", "qty"))
    lines = PurchaseOrderLine.objects.filter(order__location=location, order__status__in=[Status.DRAFT, Status.SENT])
    line_totals = lines.values_list("ingredient_id", "order__status").annotate(total_qty=Sum("qty"))
    order_quantities = {(ingredient_id, status): qty for ingredient_id, status, qty in line_totals}
    items = [
        Shortfall(
            demand=entry,
            stock_qty=stock_quantities.get(entry.ingredient.id, ZERO),
            ordered_qty=order_quantities.get((entry.ingredient.id, Status.SENT), ZERO),
            drafted_qty=order_quantities.get((entry.ingredient.id, Status.DRAFT), ZERO),
        )
        for entry in demand.ingredients
    ]
    return ShortfallReport(events, [item for item in items if item.short_qty > 0], demand.unconverted_lines)
