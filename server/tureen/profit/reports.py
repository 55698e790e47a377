"""Twelve months' profit by month and by package. The database sums everything but the food of open events."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Aggregate, Count, QuerySet, Sum
from django.db.models.functions import ExtractMonth

from tureen.accounts.models import Business
from tureen.billing.selectors import get_cancellation_net_by_event, get_credited_net_by_event
from tureen.core.local_time import convert_to_local, get_day_start
from tureen.events.models import CompletedDish, Event, EventCharge, SupplyCost
from tureen.guests.menus import get_served_dishes_by_event
from tureen.library.models import Package
from tureen.profit.calculation import ProfitFigures, sum_dish_costs
from tureen.profit.expressions import build_charge_net, build_package_net, build_shift_cost
from tureen.profit.selectors import get_current_menu_costs
from tureen.staffing.models import Shift

BOOKED_STATUSES = (Event.Status.CONTRACTED, Event.Status.CONFIRMED)


class Subtotal(NamedTuple):
    """An addend of one ReportFigures field, for one month and package."""

    field_name: str
    month: int
    package_id: UUID
    amount: Decimal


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
    menu_costs = get_current_menu_costs(get_served_dishes_by_event(open_events), business.currency)
    credited_nets = get_credited_net_by_event(events)
    subtotals = [
        *sum_stored_amounts(business, events),
        *(
            build_subtotal(business, event, "food", sum_dish_costs(menu_costs[event.id].projected))
            for event in open_events
        ),
        *(
            build_subtotal(business, event, "revenue", -credited_nets[event.id])
            for event in events.filter(id__in=credited_nets)
        ),
    ]
    if not is_completed_only:
        subtotals += list_cancellation_subtotals(business, period_events.filter(status=Event.Status.CANCELLED))
    uncosted_dishes = CompletedDish.objects.filter(event__in=events, cost=None).order_by()
    incomplete_dish_names = {
        *uncosted_dishes.values_list("recipe__name", flat=True).distinct(),
        *(dish.name for costs in menu_costs.values() for dish in costs.projected if dish.cost is None),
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


def sum_stored_amounts(business: Business, events: QuerySet[Event]) -> Iterator[Subtotal]:
    currency = business.currency
    sources: list[tuple[str, QuerySet[Any], Aggregate]] = [
        ("event_count", events, Count("*")),
        ("revenue", events, Sum(build_package_net(currency))),
        ("revenue", EventCharge.objects.filter(event__in=events), Sum(build_charge_net(currency))),
        ("food", CompletedDish.objects.filter(event__in=events), Sum("cost", default=0)),
        ("labour", Shift.objects.filter(event__in=events), Sum(build_shift_cost(currency))),
        ("supplies", SupplyCost.objects.filter(event__in=events), Sum("amount")),
    ]
    for field_name, rows, aggregate in sources:
        prefix = "" if rows.model is Event else "event__"
        month = ExtractMonth(f"{prefix}service_at", tzinfo=ZoneInfo(business.time_zone))
        for row in rows.values_list(month, f"{prefix}package_id").annotate(subtotal=aggregate):
            yield Subtotal(field_name, *row)


def list_cancellation_subtotals(business: Business, cancelled_events: QuerySet[Event]) -> Iterator[Subtotal]:
    charged_nets = get_cancellation_net_by_event(cancelled_events)
    for event in cancelled_events.filter(id__in=charged_nets):
        yield build_subtotal(business, event, "revenue", charged_nets[event.id])
        yield build_subtotal(business, event, "event_count", Decimal(1))


def build_subtotal(business: Business, event: Event, field_name: str, amount: Decimal) -> Subtotal:
    return Subtotal(field_name, convert_to_local(event.service_at, business.time_zone).month, event.package_id, amount)


def add_subtotals(subtotals: list[Subtotal]) -> ReportFigures:
    sums: defaultdict[str, Decimal] = defaultdict(Decimal)
    for subtotal in subtotals:
        sums[subtotal.field_name] += subtotal.amount
    return ReportFigures(
        revenue=sums["revenue"],
        food=sums["food"],
        labour=sums["labour"],
        supplies=sums["supplies"],
        event_count=int(sums["event_count"]),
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
