"""Labour and supplies of an event that is not planned yet, from the same package's completed events."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import F, Sum

from tureen.accounts.models import Business
from tureen.core.money import ZERO, round_money
from tureen.events.models import Event, SupplyCost
from tureen.profit.expressions import build_event_total, build_shift_cost
from tureen.staffing.models import Shift


@dataclass(frozen=True)
class CostHistory:
    """Totals over the completed events of one package."""

    headcount: int
    labour: Decimal
    supplies: Decimal

    def estimate_labour(self, headcount: int, currency: str) -> Decimal:
        return round_money(self.labour * headcount / self.headcount, currency)

    def estimate_supplies(self, headcount: int, currency: str) -> Decimal:
        return round_money(self.supplies * headcount / self.headcount, currency)


def get_cost_histories(*, business: Business, package_ids: Collection[UUID]) -> dict[UUID, CostHistory]:
    """Return the history by package ID. A package has none until a completed event records labour or supplies."""
    events = Event.objects.filter(business=business, package__in=package_ids, status=Event.Status.COMPLETED)
    rows = events.values_list("package_id").annotate(
        total_headcount=Sum("headcount"),
        labour=Sum(build_event_total(Shift.objects.all(), build_shift_cost(business.currency))),
        supplies=Sum(build_event_total(SupplyCost.objects.all(), F("amount"))),
    )
    return {
        package_id: CostHistory(headcount, labour or ZERO, supplies or ZERO)
        for package_id, headcount, labour, supplies in rows
        if labour is not None or supplies is not None
    }
