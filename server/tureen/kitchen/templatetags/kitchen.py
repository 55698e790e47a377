from datetime import datetime

from django import template

from tureen.core.formats import format_weekday_date, get_local_date
from tureen.events.models import Event
from tureen.events.status import UNCONFIRMED_STATUSES
from tureen.library.units import Unit

register = template.Library()


@register.filter(name="unit_label")
def get_unit_label(unit: str) -> str:
    return str(Unit(unit).label)


@register.filter
def is_unconfirmed(event: Event) -> bool:
    return event.status in UNCONFIRMED_STATUSES


@register.filter(name="date_unless_service_day")
def format_date_unless_service_day(instant: datetime, event: Event) -> str:
    is_service_day = get_local_date(instant, event.business) == get_local_date(event.service_at, event.business)
    return "" if is_service_day else format_weekday_date(instant, event.business)
