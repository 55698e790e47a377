"""Countries, currencies and time zones from CLDR. Choices are (value, label) pairs in the active language."""

import unicodedata
from collections.abc import Iterable
from functools import cache
from typing import cast

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name, get_territory_currencies
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from tureen.core.formats import get_locale

Choices = list[tuple[str, str]]

# The most populous zone of each country whose alphabetically first zone is another.
MAIN_TIME_ZONES = {
    "AR": "America/Argentina/Buenos_Aires",
    "AU": "Australia/Sydney",
    "BR": "America/Sao_Paulo",
    "CA": "America/Toronto",
    "CL": "America/Santiago",
    "CY": "Asia/Nicosia",
    "ES": "Europe/Madrid",
    "GL": "America/Nuuk",
    "MN": "Asia/Ulaanbaatar",
    "MX": "America/Mexico_City",
    "PF": "Pacific/Tahiti",
    "PG": "Pacific/Port_Moresby",
    "PT": "Europe/Lisbon",
    "RU": "Europe/Moscow",
    "US": "America/New_York",
    "UZ": "Asia/Tashkent",
}


@cache
def load_time_zones_by_country() -> dict[str, list[str]]:
    """Return the time zones of every territory that has a currency."""
    zones_by_territory = cast(dict[str, list[str]], get_global("territory_zones"))
    return {
        country: sorted(zones) for country, zones in zones_by_territory.items() if get_territory_currencies(country)
    }


@cache
def load_currencies() -> set[str]:
    return {currency for country in load_time_zones_by_country() for currency in get_territory_currencies(country)}


def get_main_time_zone(country: str) -> str:
    return MAIN_TIME_ZONES.get(country, load_time_zones_by_country()[country][0])


def sort_by_label(choices: Iterable[tuple[str, str]]) -> Choices:
    # Decomposition sorts an accented letter next to its base letter.
    return sorted(choices, key=lambda choice: unicodedata.normalize("NFD", choice[1]).casefold())


@cache
def build_country_choices(locale: Locale) -> Choices:
    return sort_by_label((code, locale.territories.get(code, code)) for code in load_time_zones_by_country())


@cache
def build_currency_choices(locale: Locale) -> Choices:
    return sort_by_label((code, f"{get_currency_name(code, locale=locale)} ({code})") for code in load_currencies())


@cache
def build_time_zone_choices(locale: Locale) -> Choices:
    return sort_by_label(
        (zone, f"{get_timezone_location(zone, locale, return_city=True)} ({country_name})")
        for country, country_name in build_country_choices(locale)
        for zone in load_time_zones_by_country()[country]
    )


def list_country_choices() -> Choices:
    return build_country_choices(get_locale())


def list_currency_choices() -> Choices:
    return build_currency_choices(get_locale())


def list_time_zone_choices(countries: Iterable[str]) -> Choices:
    zones = {zone for country in countries for zone in load_time_zones_by_country()[country]}
    return [(zone, label) for zone, label in build_time_zone_choices(get_locale()) if zone in zones]


def validate_country(country: str) -> None:
    if country not in load_time_zones_by_country():
        raise ValidationError(_("Choose a country from the list."))


def validate_currency(currency: str) -> None:
    if currency not in load_currencies():
        raise ValidationError(_("Choose a currency from the list."))


def normalize_time_zone(time_zone: str) -> str:
    """Return the canonical identifier of `time_zone`: `Asia/Kolkata` for `Asia/Calcutta`."""
    identifier = str(get_global("zone_aliases").get(time_zone, time_zone))
    if not any(identifier in zones for zones in load_time_zones_by_country().values()):
        raise ValidationError(_("Choose a time zone from the list."))
    return identifier
