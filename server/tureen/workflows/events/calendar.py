"""Event totals for the calendar and its header."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple
from zoneinfo import ZoneInfo

from django.db.models import Count, Q, Sum
from django.db.models.functions import TruncDate

from tureen.accounts.models import Business
from tureen.billing.revenue import get_credited_net_by_event
from tureen.core.local_time import get_day_start, get_today_start
from tureen.events.models import Event, EventCharge
from tureen.profit.expressions import build_charge_net, build_package_net


class CalendarDay(NamedTuple):
    date: date
    event_count: int
    guest_count: int
    confirmed_count: int
    completed_count: int


@dataclass(frozen=True)
class UpcomingTotals:
    event_count: int
    revenue: Decimal
    has_any_event: bool


def list_calendar_days(*, business: Business, date_from: date, date_to: date) -> list[CalendarDay]:
    """Return the local dates from `date_from` through `date_to` that have an event which is not cancelled."""
    events = Event.objects.filter(
        business=business,
        service_at__gte=get_day_start(date_from, business.time_zone),
        service_at__lt=get_day_start(date_to + timedelta(days=1), business.time_zone),
    ).exclude(status=Event.Status.CANCELLED)
    rows = events.values(date=TruncDate("service_at", tzinfo=ZoneInfo(business.time_zone))).annotate(
        event_count=Count("*"),
        guest_count=Sum("headcount"),
        confirmed_count=Count("id", filter=Q(status=Event.Status.CONFIRMED)),
        completed_count=Count("id", filter=Q(status=Event.Status.COMPLETED)),
    )
    return [CalendarDay(**row) for row in rows.order_by("date")]


def get_upcoming_totals(*, business: Business) -> UpcomingTotals:
    """Total the open events that are served today or later."""
    today_start = get_today_start(business.time_zone)
    events = Event.objects.filter(business=business, status__in=Event.OPEN_STATUSES, service_at__gte=today_start)
    packages = events.aggregate(count=Count("*"), net=Sum(build_package_net(business.currency), default=0))
    charges = EventCharge.objects.filter(event__in=events).aggregate(
        net=Sum(build_charge_net(business.currency), default=0)
    )
    credited_net = sum(get_credited_net_by_event(events).values())
    return UpcomingTotals(
        event_count=packages["count"],
        revenue=packages["net"] + charges["net"] - credited_net,
        has_any_event=packages["count"] > 0 or Event.objects.filter(business=business).exists(),
    )
