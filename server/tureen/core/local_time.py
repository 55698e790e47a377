"""Conversions between UTC instants and the wall clock of a business's IANA time zone."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError


class NonexistentLocalTimeError(DomainError):
    code = "nonexistent_local_time"
    status_code = 422
    user_message = gettext_lazy("That time doesn’t exist on this date, because the clocks change. Choose another time.")


def combine_local_time(local_date: date, local_time: time, time_zone: str) -> datetime:
    """Return the UTC instant of a wall-clock time. A time that a clock change skips resolves to after the change."""
    return datetime.combine(local_date, local_time, tzinfo=ZoneInfo(time_zone)).astimezone(UTC)


def convert_to_utc(local_date: date, local_time: time, time_zone: str) -> datetime:
    """Return the instant of a wall-clock time. A repeated time resolves to its first occurrence."""
    instant = combine_local_time(local_date, local_time, time_zone)
    if convert_to_local(instant, time_zone).time() != local_time:
        raise NonexistentLocalTimeError(f"local time {local_date}T{local_time} does not exist in time_zone={time_zone}")
    return instant


def convert_to_local(instant: datetime, time_zone: str) -> datetime:
    return instant.astimezone(ZoneInfo(time_zone))


def get_local_today(time_zone: str) -> date:
    return convert_to_local(timezone.now(), time_zone).date()


def get_day_start(local_date: date, time_zone: str) -> datetime:
    """Return the UTC instant at which `local_date` begins in `time_zone`."""
    return combine_local_time(local_date, time.min, time_zone)


def get_today_start(time_zone: str) -> datetime:
    return get_day_start(get_local_today(time_zone), time_zone)
