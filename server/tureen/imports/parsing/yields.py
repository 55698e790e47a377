import re

from tureen.imports.parsing.amounts import find_amounts, prepare_line
from tureen.imports.parsing.normalization import fold_text
from tureen.imports.parsing.vocabulary import get_words_pattern

MAX_YIELD_PORTIONS = 100_000


def mentions_servings(text: str, language: str) -> bool:
    return re.search(get_words_pattern("servings", language), fold_text(text)) is not None


def parse_yield(text: str, language: str) -> int | None:
    """Return the number of portions that `text` states. A volume, weight, container or range states none."""
    line = prepare_line(text, language)
    servings = get_words_pattern("servings", language)
    amounts = find_amounts(line, language)
    labelled_amounts = [
        amount
        for amount in amounts
        if re.match(rf" ?{servings}", fold_text(line[amount.end :]))
        or re.search(rf"{servings}:? ?$", fold_text(line[: amount.start]))
    ]
    for amount in labelled_amounts or amounts[:1]:
        is_count = amount.unit == "each" and amount.review_reason is None and amount.quantity % 1 == 0
        if is_count and amount.quantity <= MAX_YIELD_PORTIONS:
            return int(amount.quantity)
    return None
