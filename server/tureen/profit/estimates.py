"""Labour and supplies of an event that is not planned yet, from the same package's completed events."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Q

from tureen.accounts.models import Business
from tureen.core.money import round_money
from tureen.events.models import Event
from tureen.profit.figures.changes import find_changed_event_ids
from tureen.profit.figures.selectors import load_current_figures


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
    condition = Q(package_id__in=package_ids, status=Event.Status.COMPLETED)  # No recipe change outdates these.
    figures = load_current_figures(business, condition, outdated_ids=find_changed_event_ids(business))
    return {
        package_id: CostHistory(totals.headcount, totals.labour, totals.supplies)
        for package_id, totals in figures.sum_by("package_id").items()
        if totals.labour or totals.supplies
    }
