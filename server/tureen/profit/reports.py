"""Twelve months' profit by month and by package."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Q

from tureen.accounts.models import Business
from tureen.core.local_time import get_day_start
from tureen.events.models import Event
from tureen.library.models import Package
from tureen.profit.figures.changes import find_outdated_event_ids
from tureen.profit.figures.selectors import EventTotals, load_current_figures


@dataclass(frozen=True)
class MonthReport:
    month: date
    figures: EventTotals


@dataclass(frozen=True)
class PackageReport:
    id: UUID
    name: str
    figures: EventTotals


@dataclass(frozen=True)
class ProfitReport:
    total: EventTotals
    months: list[MonthReport]
    packages: list[PackageReport]
    incomplete_dish_names: list[str]


def get_profit_report(*, business: Business, start_date: date, is_completed_only: bool = False) -> ProfitReport:
    """Report twelve months from that of `start_date`. `is_completed_only` omits bookings and cancellation charges."""
    *month_starts, end_date = [get_month_start(start_date, month_offset) for month_offset in range(13)]
    condition = Q(
        service_at__gte=get_day_start(month_starts[0], business.time_zone),
        service_at__lt=get_day_start(end_date, business.time_zone),
    )
    if is_completed_only:
        condition &= Q(status=Event.Status.COMPLETED)
    figures = load_current_figures(business, condition, outdated_ids=find_outdated_event_ids(business))
    totals_by_month = figures.sum_by("month")
    return ProfitReport(
        total=sum(totals_by_month.values(), EventTotals()),
        months=[MonthReport(month_start, totals_by_month[month_start]) for month_start in month_starts],
        packages=build_package_reports(figures.sum_by("package_id")),
        incomplete_dish_names=figures.list_uncosted_dish_names(),
    )


def get_month_start(start_date: date, month_offset: int) -> date:
    year_offset, month_index = divmod(start_date.month - 1 + month_offset, 12)
    return date(start_date.year + year_offset, month_index + 1, 1)


def build_package_reports(totals_by_package_id: Mapping[UUID, EventTotals]) -> list[PackageReport]:
    """Return one report per package, highest profit first."""
    packages = Package.objects.filter(id__in=totals_by_package_id).values_list("id", "name")
    reports = [PackageReport(package_id, name, totals_by_package_id[package_id]) for package_id, name in packages]
    return sorted(reports, key=lambda report: (-report.figures.profit, report.name))
