"""Recognizes the headings of a price list, in any supported language."""

import re
from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from tureen.core.languages import LANGUAGE_NAMES
from tureen.core.spreadsheets import TableSchema
from tureen.imports.parsing.normalization import fold_text, normalize_text
from tureen.imports.parsing.vocabulary import load_vocabulary
from tureen.imports.price_lists.cells import find_unit

COLUMNS = ("name", "pack_price", "pack_size", "unit", "pack_count", "unit_cost", "supplier")
PRICE_COLUMNS = ("pack_price", "unit_cost")
MAX_HEADING_LENGTH = 80
# What can follow the name of a price or size column: "Price (EUR)", "Price per kg", "Prix HT", "Size/g".
HEADING_REMARK = re.compile(
    r"\s*[(\[/,€£$¥₹₽₩₺].*| (?:per|pro|par|por|pr|je|al|au|za|за|in|en|ex|excl|net|netto|ht|eur|usd|gbp)\b.*"
)

ColumnMapping = dict[str, int]


class Heading(NamedTuple):
    column: str
    rank: int  # Among headings for the same column, the lowest is the most specific.


def build_heading_key(heading: str) -> str:
    return re.sub(r"[\s_.:*/()-]", "", fold_text(normalize_text(heading.casefold())))


@cache
def get_headings_by_key() -> dict[str, Heading]:
    return {
        build_heading_key(term): Heading(column, rank)
        for language in reversed(LANGUAGE_NAMES)
        for column, terms in load_vocabulary(language).columns.items()
        for rank, term in enumerate(terms)
    }


def get_heading_remark(heading: str) -> str:
    if build_heading_key(heading) in get_headings_by_key():
        return ""
    remark = HEADING_REMARK.search(heading[:MAX_HEADING_LENGTH].lower().replace("_", " ").replace("\n", " "))
    return remark[0] if remark else ""


def recognize_heading(text: str) -> Heading | None:
    if len(text) > MAX_HEADING_LENGTH:
        return None
    remark = get_heading_remark(text)
    heading = get_headings_by_key().get(build_heading_key(text[: len(text) - len(remark)]))
    is_price_per_unit = heading and heading.column == "pack_price" and find_unit(remark)
    return Heading("unit_cost", 0) if is_price_per_unit else heading


def identify_column(text: str) -> str | None:
    heading = recognize_heading(text)
    return heading.column if heading else None


def detect_mapping(headings: Sequence[str]) -> ColumnMapping:
    recognized = [(heading, index) for index, text in enumerate(headings) if (heading := recognize_heading(text))]
    return {heading.column: index for heading, index in sorted(recognized, reverse=True)}


PRICE_LIST_SCHEMA = TableSchema(identify_column, key_columns={"name", *PRICE_COLUMNS})
