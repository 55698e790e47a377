from datetime import UTC, datetime, timedelta
from decimal import Decimal

from tureen.core.money import round_money


def count_minutes(start: datetime, end: datetime) -> int:
    """Subtract in UTC, because datetimes of one zone subtract by wall clock and ignore a clock change."""
    return (end.astimezone(UTC) - start.astimezone(UTC)) // timedelta(minutes=1)


def calculate_shift_cost(*, start: datetime, end: datetime, hourly_rate: Decimal, currency: str) -> Decimal:
    return round_money(hourly_rate * count_minutes(start, end) / 60, currency)
