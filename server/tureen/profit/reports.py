"""Twelve months' profit by month and by package. The database sums everything but the food of open events."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Count, F, QuerySet, Sum
from django.db.models.functions import ExtractMonth

from tureen.accounts.models import Business
from tureen.billing.selectors import get_cancellation_net_by_event, get_credited_net_by_event
from tureen.core.local_time import convert_to_local, get_day_start
from tureen.core.money import ZERO
from tureen.events.models import CompletedDish, Event, EventCharge, SupplyCost
from tureen.guests.menus import collect_recipe_ids, get_portions_by_event
from tureen.library.models import Package, Recipe
from tureen.library.selectors import RecipeColumns, get_recipe_costings
from tureen.profit.calculation import DishCost, ProfitFigures, calculate_dish_cost, sum_dish_costs
from tureen.profit.expressions import build_charge_net, build_event_total, build_package_net, build_shift_cost
from tureen.staffing.models import Shift

BOOKED_STATUSES = (Event.Status.CONTRACTED, Event.Status.CONFIRMED)


class Subtotal(NamedTuple):
    """An addend of ReportFigures, for one month and package."""

    month: int
    package_id: UUID
    revenue: Decimal = ZERO
    food: Decimal = ZERO
    labour: Decimal = ZERO
    supplies: Decimal = ZERO
    event_count: int = 0


@dataclass(frozen=True)
class ReportFigures(ProfitFigures):
    event_count: int


@dataclass(frozen=True)
class MonthReport:
    month: date
    figures: ReportFigures


@dataclass(frozen=True)
class PackageReport:
    id: UUID
    name: str
    figures: ReportFigures


@dataclass(frozen=True)
class ProfitReport:
    total: ReportFigures
    months: list[MonthReport]
    packages: list[PackageReport]
    incomplete_dish_names: list[str]


def get_profit_report(*, business: Business, start_date: date, is_completed_only: bool = False) -> ProfitReport:
    """Report twelve months from that of `start_date`: completed events, and booked ones unless `is_completed_only`."""
    *month_starts, end_date = [get_month_start(start_date, month_offset) for month_offset in range(13)]
    period_events = Event.objects.filter(
        business=business,
        service_at__gte=get_day_start(month_starts[0], business.time_zone),
        service_at__lt=get_day_start(end_date, business.time_zone),
    )
    statuses = [Event.Status.COMPLETED] if is_completed_only else [Event.Status.COMPLETED, *BOOKED_STATUSES]
    events = period_events.filter(status__in=statuses)
    open_events = list(events.filter(status__in=BOOKED_STATUSES).only("status", "headcount", "service_at", "package"))
    dish_costs = get_projected_costs_by_event(open_events, business.currency)
    credited_nets = get_credited_net_by_event(events)
    subtotals = [
        *sum_stored_amounts(business, events),
        *(
            Subtotal(get_service_month(business, event), event.package_id, food=sum_dish_costs(dish_costs[event.id]))
            for event in open_events
        ),
        *(
            Subtotal(get_service_month(business, event), event.package_id, revenue=-credited_nets[event.id])
            for event in events.filter(id__in=credited_nets)
        ),
    ]
    if not is_completed_only:
        subtotals += list_cancellation_subtotals(business, period_events.filter(status=Event.Status.CANCELLED))
    uncosted_dishes = CompletedDish.objects.filter(event__in=events, cost=None).order_by()
    incomplete_dish_names = {
        *uncosted_dishes.values_list("recipe__name", flat=True).distinct(),
        *(dish.name for costs in dish_costs.values() for dish in costs if dish.cost is None),
    }
    return ProfitReport(
        total=add_subtotals(subtotals),
        months=[
            MonthReport(month_start, add_subtotals([row for row in subtotals if row.month == month_start.month]))
            for month_start in month_starts
        ],
        packages=build_package_reports(subtotals),
        incomplete_dish_names=sorted(incomplete_dish_names),
    )


def get_month_start(start_date: date, month_offset: int) -> date:
    year_offset, month_index = divmod(start_date.month - 1 + month_offset, 12)
    return date(start_date.year + year_offset, month_index + 1, 1)


def get_projected_costs_by_event(open_events: list[Event], currency: str) -> dict[UUID, list[DishCost]]:
    menus = get_portions_by_event(open_events)
    rows = Recipe.objects.filter(id__in=collect_recipe_ids(menus.values())).values_list(*RecipeColumns._fields)
    recipes = [RecipeColumns(*row) for row in rows]
    costings = get_recipe_costings(recipes)
    costed_recipes = {recipe.id: (recipe, costings[recipe.id].cost_per_portion) for recipe in recipes}

    def calculate_cost(recipe_id: UUID, portions: int) -> DishCost:
        recipe, cost = costed_recipes[recipe_id]
        return calculate_dish_cost(recipe=recipe, portions=portions, cost_per_portion=cost, currency=currency)

    return {
        event_id: [calculate_cost(recipe_id, portions.projected) for recipe_id, portions in menu.items()]
        for event_id, menu in menus.items()
    }


def sum_stored_amounts(business: Business, events: QuerySet[Event]) -> list[Subtotal]:
    currency = business.currency
    charges = Sum(build_event_total(EventCharge.objects.all(), build_charge_net(currency)), default=ZERO)
    month = ExtractMonth("service_at", tzinfo=ZoneInfo(business.time_zone))
    rows = events.values_list(month, "package_id").annotate(
        revenue=Sum(build_package_net(currency)) + charges,
        food=Sum(build_event_total(CompletedDish.objects.all(), F("cost")), default=ZERO),
        labour=Sum(build_event_total(Shift.objects.all(), build_shift_cost(currency)), default=ZERO),
        supplies=Sum(build_event_total(SupplyCost.objects.all(), F("amount")), default=ZERO),
        event_count=Count("*"),
    )
    return [Subtotal(*row) for row in rows]


def list_cancellation_subtotals(business: Business, cancelled_events: QuerySet[Event]) -> list[Subtotal]:
    charged_nets = get_cancellation_net_by_event(cancelled_events)
    return [
        Subtotal(get_service_month(business, event), event.package_id, revenue=charged_nets[event.id], event_count=1)
        for event in cancelled_events.filter(id__in=charged_nets)
    ]


def get_service_month(business: Business, event: Event) -> int:
    return convert_to_local(event.service_at, business.time_zone).month


def add_subtotals(subtotals: list[Subtotal]) -> ReportFigures:
    return ReportFigures(
        revenue=sum((row.revenue for row in subtotals), ZERO),
        food=sum((row.food for row in subtotals), ZERO),
        labour=sum((row.labour for row in subtotals), ZERO),
        supplies=sum((row.supplies for row in subtotals), ZERO),
        event_count=sum(row.event_count for row in subtotals),
    )


def build_package_reports(subtotals: list[Subtotal]) -> list[PackageReport]:
    """Return one report per package, highest profit first."""
    subtotals_by_package_id: defaultdict[UUID, list[Subtotal]] = defaultdict(list)
    for subtotal in subtotals:
        subtotals_by_package_id[subtotal.package_id].append(subtotal)
    packages = Package.objects.filter(id__in=subtotals_by_package_id).values_list("id", "name")
    reports = [
        PackageReport(package_id, name, add_subtotals(subtotals_by_package_id[package_id]))
        for package_id, name in packages
    ]
    return sorted(reports, key=lambda report: (-report.figures.profit, report.name))
