"""Locale formats for pages, PDFs and emails: the active language with the business's country, currency and zone."""

from datetime import date, datetime, time
from decimal import Decimal
from functools import cache
from typing import Protocol

from babel import Locale, dates, lists, localedata, numbers

from tureen.core.languages import get_active_language
from tureen.core.local_time import convert_to_local
from tureen.core.money import HUNDRED, round_money


class Region(Protocol):
    """Implemented by Business and by frozen snapshots of it."""

    @property
    def country(self) -> str: ...
    @property
    def currency(self) -> str: ...
    @property
    def time_zone(self) -> str: ...


@cache
def load_locale(language: str, country: str) -> Locale:
    identifier = language.replace("-", "_")
    regional_identifier = f"{identifier}_{country}"
    return Locale.parse(regional_identifier if localedata.exists(regional_identifier) else identifier)


def get_locale(region: Region | None = None) -> Locale:
    return load_locale(get_active_language(), region.country if region else "")


def format_money(amount: Decimal, region: Region) -> str:
    # Babel rounds half to even, so the amount is rounded half-up first.
    return numbers.format_currency(round_money(amount, region.currency), region.currency, locale=get_locale(region))


def format_number(value: Decimal | int, region: Region) -> str:
    return numbers.format_decimal(value, locale=get_locale(region))


def format_percent(percent: Decimal, region: Region) -> str:
    return numbers.format_percent(percent / HUNDRED, locale=get_locale(region), decimal_quantization=False)


def get_local_date(value: date | datetime, region: Region) -> date:
    return convert_to_local(value, region.time_zone).date() if isinstance(value, datetime) else value


def format_date(value: date | datetime, region: Region) -> str:
    """Format as `14 Jan 2027`."""
    return dates.format_date(get_local_date(value, region), "medium", locale=get_locale(region))


def format_weekday_date(value: date | datetime, region: Region) -> str:
    """Format as `Thu 14 Jan 2027`."""
    return dates.format_skeleton("yMMMEd", get_local_date(value, region), locale=get_locale(region))


def format_time(value: time | datetime, region: Region) -> str:
    local_time = convert_to_local(value, region.time_zone).time() if isinstance(value, datetime) else value
    return dates.format_time(local_time, "short", locale=get_locale(region))


def format_date_time(instant: datetime, region: Region) -> str:
    """Format as `Thu 14 Jan 2027, 19:00`."""
    pattern = str(dates.get_datetime_format("short", locale=get_locale(region))).replace("'", "")
    return pattern.format(format_time(instant, region), format_weekday_date(instant, region))


def format_list(items: list[str]) -> str:
    return lists.format_list(items, locale=get_locale())


def get_country_name(country: str) -> str:
    return str(get_locale().territories.get(country, country))
