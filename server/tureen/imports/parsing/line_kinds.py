"""Classifies one line of a recipe without looking at its neighbours."""

import re
from collections.abc import Sequence
from enum import Enum, auto

from tureen.imports.parsing.amounts import prepare_line
from tureen.imports.parsing.line_amount import find_line_amount, follows_connector
from tureen.imports.parsing.normalization import fold_text, measure_text
from tureen.imports.parsing.vocabulary import get_words_pattern

STEP_NUMBER = re.compile(r"(?:step ?\d{1,2}[.:)]?|\d{1,2}[.)、](?!\d)|\d{1,2}- (?=[^\W\d]))\s*", re.IGNORECASE)
SENTENCE_END = re.compile(r"[.!?。।]\)?$")
SENTENCE_BREAK = re.compile(r"[^\W\d]{4}[.!] [A-ZА-Я]|[。।].")
MIN_SENTENCE_LENGTH = 32
MAX_PHRASE_LENGTH = 80
MAX_INGREDIENT_LENGTH = 200
MAX_COUNTED_LINES = 300


class LineKind(Enum):
    INGREDIENT_HEADING = auto()
    METHOD_HEADING = auto()
    OTHER_HEADING = auto()  # Notes, nutrition or equipment.
    YIELD = auto()
    LABEL = auto()  # A group heading, a cooking time or a page number.
    QUANTIFIED = auto()
    PHRASE = auto()  # A title, or an ingredient without a quantity.
    PROSE = auto()


SECTION_KINDS = {LineKind.METHOD_HEADING, LineKind.OTHER_HEADING}


def classify_line(text: str, language: str) -> LineKind:
    if measure_text(text) > MAX_INGREDIENT_LENGTH:
        return LineKind.PROSE
    line = prepare_line(text, language)
    if heading_kind := classify_heading(line, language):
        return heading_kind
    if sum(map(str.isalpha, line)) == 0 or measure_text(line) < 3:
        return LineKind.LABEL
    amount = find_line_amount(line, language)
    if is_yield(line, language) and not (amount and amount.start == 0 and amount.is_measure):
        return LineKind.YIELD
    if STEP_NUMBER.match(line):
        return LineKind.PROSE
    length = measure_text(line)
    if amount and amount.start == 0:
        is_paragraph = length > MAX_PHRASE_LENGTH and SENTENCE_BREAK.search(line, amount.end)
        return LineKind.PROSE if is_paragraph else LineKind.QUANTIFIED
    ends_sentence = SENTENCE_END.search(line, amount.end if amount else 0) or SENTENCE_BREAK.search(line)
    is_instruction = not follows_connector(amount, line, language) if amount else length >= MIN_SENTENCE_LENGTH
    if length > MAX_PHRASE_LENGTH or (is_instruction and ends_sentence):
        return LineKind.PROSE
    if amount and not line.endswith(":"):
        return LineKind.QUANTIFIED
    return LineKind.LABEL if is_label(line, language) else LineKind.PHRASE


def count_quantified(texts: Sequence[str], language: str) -> int:
    return sum(classify_line(text, language) is LineKind.QUANTIFIED for text in texts[:MAX_COUNTED_LINES])


def classify_heading(line: str, language: str) -> LineKind | None:
    if measure_text(line) > MAX_PHRASE_LENGTH:
        return None
    folded_line = fold_text(line)
    # An ingredients heading can go on to name a yield or a part of the dish.
    remark = rf"\W*$|\W*\(|.*:$|.*\d|.*{get_words_pattern('group_prefixes', language)}"
    if re.match(rf"\W*{get_words_pattern('ingredient_headings', language)}(?:{remark})", folded_line):
        return LineKind.INGREDIENT_HEADING
    if re.fullmatch(rf"\W*{get_words_pattern('method_headings', language)}\W*", folded_line):
        return LineKind.METHOD_HEADING
    if re.match(rf"\W*{get_words_pattern('other_headings', language)}", folded_line):
        return LineKind.OTHER_HEADING
    return None


def is_yield(line: str, language: str) -> bool:
    servings = get_words_pattern("servings", language)
    pattern = rf"(?:^|[|·•:.] ?|^\w+ ){servings}\D{{0,10}}\d|\d ?{servings}(?! of )"
    return measure_text(line) <= MAX_PHRASE_LENGTH and re.search(pattern, fold_text(line)) is not None


def is_label(line: str, language: str) -> bool:
    group_heading = rf"^{get_words_pattern('group_prefixes', language)}[^:,]*$|:$|^[\[【].*[\]】]$"
    duration = rf"(?:^|:|time) ?\d+ ?{get_words_pattern('dimensions', language)}\.?(?:$| ?[\d|·•])"
    return re.search(f"{group_heading}|{duration}", fold_text(line)) is not None
