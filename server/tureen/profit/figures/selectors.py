"""Sums over many events that are never stale: stored figures where they still hold, and derived ones elsewhere."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import Count, Func, Q, QuerySet, Sum, UUIDField

from tureen.accounts.models import Business
from tureen.core.money import ZERO
from tureen.events.models import Event
from tureen.library.models import Recipe
from tureen.profit.calculation import ProfitFigures
from tureen.profit.figures.derivation import derive_event_figures
from tureen.profit.models import EventFigures

SUMMED_FIELDS = ["revenue", "food", "labour", "supplies", "headcount"]  # In the order of EventTotals.


@dataclass(frozen=True)
class EventTotals(ProfitFigures):
    revenue: Decimal = ZERO
    food: Decimal = ZERO
    labour: Decimal = ZERO
    supplies: Decimal = ZERO
    headcount: int = 0
    event_count: int = 0

    def __add__(self, other: "EventTotals") -> "EventTotals":
        return EventTotals(**{name: value + getattr(other, name) for name, value in vars(self).items()})


@cache
def select_sums_by(field_name: str) -> QuerySet[EventFigures, tuple[Any, ...]]:
    sums: list[Sum[Any]] = [Sum(name) for name in SUMMED_FIELDS]
    return EventFigures.objects.values_list(field_name).annotate(*sums, event_count=Count("*"))


@dataclass(frozen=True)
class CurrentFigures:
    stored_condition: Q
    derived: list[EventFigures]

    def sum_by(self, field_name: str) -> defaultdict[Any, EventTotals]:
        rows = select_sums_by(field_name).filter(self.stored_condition)
        totals = defaultdict(EventTotals, {key: EventTotals(*sums) for key, *sums in rows})
        for figures in self.derived:
            amounts = {name: getattr(figures, name) for name in SUMMED_FIELDS}
            totals[getattr(figures, field_name)] += EventTotals(**amounts, event_count=1)
        return totals

    def list_uncosted_dish_names(self) -> list[str]:
        unnested_id = Func("uncosted_recipe_ids", function="UNNEST", output_field=UUIDField())
        incomplete_figures = EventFigures.objects.filter(self.stored_condition).exclude(uncosted_recipe_ids=[])
        recipe_ids = set(incomplete_figures.values_list(unnested_id, flat=True).distinct())
        recipe_ids.update(*(figures.uncosted_recipe_ids for figures in self.derived))
        return sorted(set(Recipe.objects.filter(id__in=recipe_ids).values_list("name", flat=True)))


def load_current_figures(business: Business, condition: Q, *, outdated_ids: set[UUID]) -> CurrentFigures:
    """Return the figures of the events that match `condition`, which names fields of both Event and EventFigures."""
    condition &= Q(business_id=business.id)
    if not outdated_ids:
        return CurrentFigures(condition, derived=[])
    outdated_events = Event.objects.filter(condition, id__in=outdated_ids)
    derived = derive_event_figures(business, outdated_events) if outdated_events.exists() else []
    return CurrentFigures(condition & ~Q(event_id__in=outdated_ids), derived)
