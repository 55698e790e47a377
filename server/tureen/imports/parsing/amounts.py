"""Finds every quantity, with its unit, in a normalized line of text."""

import re
from dataclasses import dataclass
from decimal import Decimal
from functools import cache

from tureen.imports.drafts import ReviewReason
from tureen.imports.parsing.measures import resolve_unit
from tureen.imports.parsing.normalization import fold_text, is_wide_character, normalize_text
from tureen.imports.parsing.numbers import GROUPED_NUMBER, get_number_pattern, parse_number
from tureen.imports.parsing.vocabulary import LETTER, get_unit_pattern, get_words_pattern, load_vocabulary

SPOONFUL_COUNTER = "杯"
MIN_UNIT_WORD_LENGTH = 3
MAX_CERTAIN_COUNT = 48


@dataclass(frozen=True)
class Amount:
    quantity: Decimal
    unit: str | None
    start: int
    end: int
    has_unit_term: bool = True
    review_reason: ReviewReason | None = None

    @property
    def is_measure(self) -> bool:
        return self.unit not in (None, "each")


@cache
def compile_amount_pattern(language: str) -> re.Pattern[str]:
    number, unit = get_number_pattern(language), get_unit_pattern(language)
    qualifiers = rf"(?:{get_words_pattern('qualifiers', language)}\.? ?){{0,3}}"
    connector = rf"(?:{get_words_pattern('connectors', language)} ?)?"
    range_separator = rf" ?(?:[-~]|-? ?{get_words_pattern('range_words', language)}) ?"
    dimension = rf"(?: ?(?:x|-?by-?) ?{number}){{0,2}}[ -]?(?:[%°\"”]|{get_words_pattern('dimensions', language)})"
    return re.compile(
        rf"{get_words_pattern('non_amounts', language)}"
        rf"|{qualifiers}(?:(?P<number>{number})(?:{range_separator}(?P<maximum>{number}))?"
        rf"(?:(?P<dimension>{dimension})|[ -]?{connector}{qualifiers}?(?!t-)(?P<unit>{unit})\.?)?"
        rf"|(?P<leading_unit>{unit})\.?)"
    )


def prepare_line(text: str, language: str) -> str:
    """Normalize `text` for `find_amounts`."""
    line = normalize_text(text)
    for contraction, expansion in load_vocabulary(language).contractions.items():
        line = re.sub(rf"\b{contraction}\b", expansion, line, flags=re.IGNORECASE)
    # Arabic attaches "and" to the next word, as in "a cup and-a-half".
    return re.sub(r"\bو(?=نصف|ربع|ثلث)", "و ", line)


def find_amounts(line: str, language: str) -> list[Amount]:
    amounts: list[Amount] = []
    unit_match = None
    for match in compile_amount_pattern(language).finditer(fold_text(line)):
        if match["leading_unit"]:
            unit_match = match
            if implies_one(match, language):
                unit, factor = resolve_unit(match["leading_unit"], language)
                amounts.append(Amount(factor, unit, *match.span()))
        elif match["number"] and not match["dimension"] and not is_product_code(match):
            amounts.append(build_amount(line, match, unit_match, language))
    return [amount for amount in amounts if amount.quantity > 0]


def implies_one(unit_match: re.Match[str], language: str) -> bool:
    """Return whether the line starts with a spelled-out measure and no number, as in "a cup of milk"."""
    term = unit_match["leading_unit"]
    if unit_match.start() > 0 or len(term) < MIN_UNIT_WORD_LENGTH or is_wide_character(term[0]):
        return False
    unit, factor = resolve_unit(term, language)
    return unit not in (None, "each") or factor > 1


def is_product_code(match: re.Match[str]) -> bool:
    """Return whether a number without a unit is part of a word, as in "T55" or "7-Up"."""
    before, after = match.string[: match.start()], match.string[match.end() :]
    is_attached = re.search(rf"(?!x)(?:{LETTER}|#)-?$", before) or re.match(rf"-{LETTER}|/\d", after)
    return not match["unit"] and bool(is_attached)


def build_amount(line: str, match: re.Match[str], unit_match: re.Match[str] | None, language: str) -> Amount:
    """`unit_match` is the last unit without a number before it. Japanese writes spoons and cups that way: 大さじ2."""
    start, end = match.span()
    term = line[slice(*match.span("unit"))] if match["unit"] else ""
    if term in ("", SPOONFUL_COUNTER) and unit_match and not line[unit_match.end() : start].strip():
        leading_term = unit_match["leading_unit"]
        if is_wide_character(leading_term[0]) or resolve_unit(leading_term, language)[0] in ("g", "kg", "ml", "l"):
            term, start = leading_term, unit_match.start()
    unit, factor = resolve_unit(term, language) if term else ("each", Decimal(1))
    if "(" in term and line[end : end + 1] == ")":
        end += 1
    number = parse_number(match["number"], language)
    review_reason = None
    if match["maximum"]:
        number, review_reason = max(number, parse_number(match["maximum"], language)), ReviewReason.RANGE
    elif GROUPED_NUMBER.fullmatch(match["number"]) and (number >= 1000) != (unit in ("g", "ml")):
        review_reason = ReviewReason.UNCERTAIN_QUANTITY  # "1,250 kg" in English is more likely 1.25 kg.
    elif re.fullmatch(r"\d\d/\d", match["number"]):
        review_reason = ReviewReason.UNCERTAIN_QUANTITY  # "11/2" is read as "1 1/2" that lost its space.
    elif not term and number > MAX_CERTAIN_COUNT:
        review_reason = ReviewReason.UNCERTAIN_QUANTITY  # "250 flour" has lost its unit.
    return Amount(number * factor, unit, start, end, bool(term), review_reason)
