"""Reads the prices and pack sizes in a price list's cells."""

import re
from collections.abc import Iterable
from decimal import Decimal
from functools import cache, lru_cache
from math import prod
from typing import NamedTuple

from django.utils.translation import gettext as _

from tureen.core.errors import DomainError
from tureen.core.languages import LANGUAGE_NAMES
from tureen.imports.parsing.measures import convert_to_metric, resolve_unit
from tureen.imports.parsing.normalization import fold_text, normalize_characters
from tureen.imports.parsing.vocabulary import build_term_key, build_terms_pattern, load_vocabulary

TRADE_UNITS = ("g", "kg", "dag", "hg", "jin", "ml", "cl", "dl", "l", "oz", "fl_oz", "lb", "each", "dozen")
NUMERAL = r"(?:\d+(?:[ ']\d{3}(?!\d)|[.,]\d+)*|(?<![^\W\d])[.,]\d+)"
PRICE = re.compile(rf"(?P<prefix>[^\d(-]{{0,5}}?)(?P<numeral>{NUMERAL})(?:[.,]-)?(?P<suffix>[^\d%-]{{0,15}})")
SCALE_SUFFIX = re.compile(r" ?(?:¢|(?:p|c|ct|cents?|k|m)\b)", re.IGNORECASE)  # Pence, cents, thousands or millions.
SCIENTIFIC_NUMBER = re.compile(r"^\d(?:[.,]\d+)?[eE][+-]?\d\d?$")
PACK_FACTOR = re.compile(rf"[^\d-]*?({NUMERAL})\D*")
MULTIPLICATION_SIGN = re.compile(r"\*|(?<![a-z])x(?![a-z])|(?<=[gl])x(?= ?\d)")
MAX_NUMERAL_LENGTH = 24
MAX_PACK_SIZE = 10**9


class RejectedRowError(DomainError):
    code = "rejected_row"


class Measure(NamedTuple):
    quantity: Decimal
    unit: str


@cache
def get_trade_units() -> tuple[re.Pattern[str], dict[str, Measure]]:
    """Return a pattern for the units of every language, and the metric size of each by its key."""
    measures_by_term = {}
    for language in reversed(LANGUAGE_NAMES):
        for trade_unit in TRADE_UNITS:
            for term in load_vocabulary(language).units.get(trade_unit, []):
                unit, factor = resolve_unit(term, language)
                measures_by_term[term] = Measure(*convert_to_metric(factor, str(unit), language))
    pattern = re.compile(build_terms_pattern(measures_by_term))
    return pattern, {build_term_key(term): measure for term, measure in measures_by_term.items()}


@lru_cache(maxsize=1024)
def find_unit(text: str) -> Measure | None:
    """Return one of the unit in `text`. A weight or volume takes precedence over a count."""
    pattern, measures_by_key = get_trade_units()
    measures = [measures_by_key[build_term_key(term)] for term in pattern.findall(fold_text(text))]
    return min(measures, key=lambda measure: measure == Measure(Decimal(1), "each"), default=None)


def normalize_numerals(text: str) -> str:
    return SCIENTIFIC_NUMBER.sub(
        lambda number: f"{Decimal(number[0].replace(',', '.')):.8f}", normalize_characters(text)
    )


def infer_decimal_separator(numeral: str) -> str | None:
    """Return the decimal separator that `numeral` proves. "1,234" and "12" prove none."""
    separators: list[str] = re.findall("[.,]", numeral)
    if not separators or re.fullmatch(r"[1-9]\d{0,2}[.,]\d{3}", numeral):
        return None
    is_grouping = len(separators) > 1 and len(set(separators)) == 1
    if is_grouping:
        return "," if separators[0] == "." else "."
    return separators[-1]


def infer_common_separator(cells: Iterable[str]) -> str | None:
    numerals = re.findall(NUMERAL, normalize_characters("\n".join(cells)))
    separators = set(map(infer_decimal_separator, numerals)) - {None}
    return separators.pop() if len(separators) == 1 else None


def build_number_error(text: str) -> RejectedRowError:
    message = _("“%(value)s” isn’t a number we can use. Correct it in the file.") % {"value": text}
    return RejectedRowError(f"{text=} is not a number in the accepted range", user_message=message)


def parse_numeral(numeral: str, default_separator: str | None) -> Decimal:
    separator = infer_decimal_separator(numeral) or default_separator
    if separator is None and re.search("[.,]", numeral):
        message = _("“%(value)s” can be read in two ways. Choose the decimal separator in the import settings.")
        raise RejectedRowError(f"{numeral=} is ambiguous", user_message=message % {"value": numeral})
    whole, _separator, fraction = numeral.partition(separator or ".")
    is_valid = re.fullmatch(r"\d*|\d{1,3}(?:\D\d{2,3})*\D\d{3}", whole) and re.fullmatch(r"\d*", fraction)
    if not is_valid or len(numeral) > MAX_NUMERAL_LENGTH:
        raise build_number_error(numeral)
    return Decimal(re.sub(r"\D", "", whole) + "." + fraction)


def parse_price(text: str, default_separator: str | None) -> tuple[Decimal, Measure | None]:
    """Return the amount, and the unit of a price such as "€2.40/kg"."""
    price = PRICE.fullmatch(normalize_numerals(text))
    if price is None or SCALE_SUFFIX.match(price["suffix"]):
        raise build_number_error(text)
    unit_text = re.search(r"(?:/|\bper ).*", price["suffix"], re.IGNORECASE)
    return parse_numeral(price["numeral"], default_separator), find_unit(unit_text[0]) if unit_text else None


def parse_pack(cells: list[str], default_separator: str | None) -> Measure | None:
    """Multiply the numbers in `cells`, as in "6 x 400 g" or "6", "400", "g". Return None if they name no unit."""
    factors = [factor for cell in cells for factor in MULTIPLICATION_SIGN.split(normalize_numerals(cell).lower())]
    unit = find_unit(" ".join(factors))
    if unit is None:
        return None
    numbers = [unit.quantity]
    for factor in factors:
        if number := PACK_FACTOR.fullmatch(factor):
            numbers.append(parse_numeral(number[1], default_separator))
        elif re.search(r"\d", factor):
            return None
    quantity = prod(numbers, start=Decimal(1))
    return Measure(quantity, unit.unit) if 0 < quantity <= MAX_PACK_SIZE else None
