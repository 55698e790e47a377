"""Labour and supplies of an event that is not planned yet, from the same package's completed events."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Sum

from tureen.accounts.models import Business
from tureen.core.money import ZERO, round_money
from tureen.events.models import Event, SupplyCost
from tureen.profit.expressions import build_shift_cost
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
    conditions = {"business": business, "package__in": package_ids, "status": Event.Status.COMPLETED}
    events = Event.objects.filter(**conditions)
    # A join filters and groups in one pass over the events; `event__in` would read them twice.
    join_conditions = {f"event__{name}": value for name, value in conditions.items()}
    shifts = Shift.objects.filter(business=business, **join_conditions).values_list("event__package_id")
    supply_costs = SupplyCost.objects.filter(business=business, **join_conditions).values_list("event__package_id")
    labour_totals = dict(shifts.annotate(total=Sum(build_shift_cost(business.currency))))
    supplies_totals = dict(supply_costs.annotate(total=Sum("amount")))
    return {
        package_id: CostHistory(headcount, labour_totals.get(package_id, ZERO), supplies_totals.get(package_id, ZERO))
        for package_id, headcount in events.values_list("package_id").annotate(total=Sum("headcount"))
        if package_id in labour_totals or package_id in supplies_totals
    }
