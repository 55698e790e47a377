import re
from dataclasses import replace

from tureen.core.text import collapse_whitespace
from tureen.imports.drafts import DraftLine, ReviewReason
from tureen.imports.parsing.amounts import Amount, prepare_line
from tureen.imports.parsing.english_tagger import tag_english_line
from tureen.imports.parsing.line_amount import find_line_amount, follows_connector
from tureen.imports.parsing.normalization import fold_text
from tureen.imports.parsing.vocabulary import get_words_pattern
from tureen.library.items import MAX_NAME_LENGTH

MAX_LINE_LENGTH = 500
NAME_PUNCTUATION = " -:;,.*/)…・="


def parse_ingredient_line(text: str, language: str) -> DraftLine:
    original_text = collapse_whitespace(text)[:MAX_LINE_LENGTH]
    line = prepare_line(original_text, language)
    amount = find_line_amount(line, language)
    name = extract_name(line, amount, language)
    if language == "en" and name:
        tagged_name, has_tagged_unit = tag_english_line(simplify_amount(line, amount))
        name = tagged_name or name
        if amount and has_tagged_unit and not amount.has_unit_term:
            amount = replace(amount, unit=None)  # 2 garlic cloves
    name = name[:MAX_NAME_LENGTH]
    if amount is None:
        return DraftLine(original_text, None, None, name, ReviewReason.NO_QUANTITY)
    review_reason = amount.review_reason if amount.unit else ReviewReason.UNKNOWN_UNIT
    return DraftLine(original_text, round(amount.quantity, 4), amount.unit, name, review_reason)


def extract_name(line: str, amount: Amount | None, language: str) -> str:
    """Return the words before `amount` or else after it, without remarks."""
    if amount is None:
        return remove_remarks(line, language)
    before = "" if follows_connector(amount, line, language) else remove_remarks(line[: amount.start], language)
    after = remove_remarks(line[amount.end :], language)
    qualifier, connector = (get_words_pattern(group, language) for group in ("qualifiers", "connectors"))
    return before or remove_match(after, rf"^(?:x )?(?:{qualifier}\.? )?(?:{connector} ?)?")


def remove_match(text: str, folded_pattern: str) -> str:
    match = re.search(folded_pattern, fold_text(text))
    return text[: match.start()] + text[match.end() :] if match else text


def remove_remarks(text: str, language: str) -> str:
    while "(" in text:
        text = re.sub(r"\([^()]*(?:\)|$)", " ", text)
    text = remove_match(text, get_words_pattern("remarks", language))
    return collapse_whitespace(re.split(r", |; | - ", text.strip(NAME_PUNCTUATION))[0]).strip(NAME_PUNCTUATION)


def simplify_amount(line: str, amount: Amount | None) -> str:
    """Replace a leading measure with a plain one, because the tagger knows fewer spellings of numbers and units."""
    return f"2 {amount.unit} {line[amount.end :]}" if amount and amount.start == 0 and amount.is_measure else line
