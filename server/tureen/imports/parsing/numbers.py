import re
from decimal import Decimal
from functools import cache

from tureen.imports.parsing.vocabulary import (
    build_term_key,
    get_number_word_pattern,
    get_numbers_by_key,
    get_words_pattern,
)

DECIMAL_POINT_LANGUAGES = ("en", "ar", "hi", "ja", "ko", "zh-Hans")
SPACE_GROUPING_LANGUAGES = ("fr", "pl", "ru", "sv")
FRACTION = re.compile(r"(?:(\d+)\D*)?(\d) ?/ ?(\d+)")
GROUPED_NUMBER = re.compile(r"[1-9]\d{0,2}([., ])\d{3}")


@cache
def get_number_pattern(language: str) -> str:
    joiner = rf"(?: ?(?:[-+&・]|{get_words_pattern('sum_words', language)}) ?| ?)"
    numerals = [rf"(?:\d{{1,3}}{joiner})?\d ?/ ?[1-9]\d?", r"\d{1,9}(?:[.,]\d{1,9})?", r"(?<!\w)\.\d{1,9}"]
    if language in SPACE_GROUPING_LANGUAGES:
        numerals.insert(0, r"[1-9] \d{3}")
    return rf"(?:(?<!\d)(?:{'|'.join(numerals)})(?!\d)|{get_number_word_pattern(language)})"


def parse_number(text: str, language: str) -> Decimal:
    """Return the value of `text`, a match of `get_number_pattern(language)`."""
    if fraction := FRACTION.fullmatch(text):
        whole, numerator, denominator = map(Decimal, fraction.groups(default="0"))
        return whole + numerator / denominator
    if not text[-1].isdigit():
        return get_numbers_by_key(language)[build_term_key(text)]
    decimal_separator = "." if language in DECIMAL_POINT_LANGUAGES else ","
    if (grouped := GROUPED_NUMBER.fullmatch(text)) and grouped[1] != decimal_separator:
        return Decimal(text.replace(grouped[1], ""))
    return Decimal(text.replace(",", "."))
