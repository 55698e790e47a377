"""Chooses, among the amounts in an ingredient line, the one that says how much to use."""

import re
from dataclasses import replace

from tureen.imports.drafts import ReviewReason
from tureen.imports.parsing.amounts import Amount, find_amounts, prepare_line
from tureen.imports.parsing.measures import convert_to_metric
from tureen.imports.parsing.normalization import fold_text
from tureen.imports.parsing.vocabulary import get_unit_pattern, get_words_pattern
from tureen.library.units import BASE_UNITS

MAX_TRAILING_COUNT = 40  # A larger number after a name is a grade, such as flour type 405.


def find_line_amount(line: str, language: str) -> Amount | None:
    amounts = find_amounts(line, language)
    candidates = [amount for amount in amounts if is_plausible(amount, line, language)]
    if not candidates:
        return None
    chosen = min(
        candidates, key=lambda amount: (amount.start > 0, is_parenthesized(amount, line), not amount.has_unit_term)
    )
    for following in amounts[amounts.index(chosen) + 1 :]:
        chosen = combine_amounts(chosen, following, line, language)
    return chosen


def is_only_amount(text: str, language: str) -> bool:
    line = prepare_line(text, language)
    amount = find_line_amount(line, language)
    return amount is not None and amount.end - amount.start == len(line)


def is_parenthesized(amount: Amount, line: str) -> bool:
    return line.count("(", 0, amount.start) > line.count(")", 0, amount.start)


def follows_connector(amount: Amount, line: str, language: str) -> bool:
    """Return whether `amount` is in a phrase such as "juice of 1 lemon"."""
    return re.search(rf"{get_words_pattern('connectors', language)} ?$", fold_text(line[: amount.start])) is not None


def is_plausible(amount: Amount, line: str, language: str) -> bool:
    is_numeral = any(map(str.isdigit, line[amount.start : amount.end]))
    ends_word = not line[amount.end : amount.end + 1].isalpha()
    if amount.has_unit_term:
        # A CJK name can start with a number word and a counter, as 三つ葉 does.
        return is_numeral or ends_word or (amount.start == 0 and not any(map(str.isdigit, line)))
    if amount.start == 0:
        return is_numeral or ends_word or line[amount.end - 1] == "'"
    if amount.quantity > MAX_TRAILING_COUNT or is_parenthesized(amount, line) or not ends_word:
        return False
    before = line[: amount.start]
    if follows_connector(amount, line, language):
        return "," not in before
    return (is_numeral and "," not in before) or amount.end == len(line)


def combine_amounts(first: Amount, second: Amount, line: str, language: str) -> Amount:
    """Return the amount that both describe together, or `first` if `second` is only a remark."""
    gap = fold_text(line[first.end : second.start]).strip()
    sum_pattern = rf"(?:\+|{get_words_pattern('sum_words', language)})"
    is_sum = re.fullmatch(sum_pattern, gap) is not None
    if second.quantity < 1 and (is_sum or not gap) and not re.search(r"\d", line[second.start : second.end]):
        if not first.has_unit_term:  # 1 e meia xícara
            return replace(second, quantity=first.quantity + second.quantity, start=first.start)
        if not second.has_unit_term:  # 1 taza y media
            return replace(first, quantity=first.quantity + second.quantity, end=second.end)
    if not second.is_measure:
        return first
    if not first.is_measure:
        return multiply_pack(first, second, gap, line, language)
    if gap in ("-", "~") or re.fullmatch(get_words_pattern("range_words", language), gap):
        is_range = first.unit == second.unit
        return replace(second, start=first.start, review_reason=ReviewReason.RANGE) if is_range else first
    if is_sum or (not gap and (first.unit, second.unit) in (("lb", "oz"), ("kg", "g"))):
        return add_measures(first, second, language)
    if re.search(rf"{sum_pattern}$", gap) and not is_parenthesized(second, line):
        return replace(first, review_reason=ReviewReason.UNCERTAIN_QUANTITY)
    return replace(first, end=second.end) if gap == "/" else first


def multiply_pack(count: Amount, size: Amount, gap: str, line: str, language: str) -> Amount:
    """Read "2 (14 oz) cans", "2 x 400 g" and "2 cans (400 g)"."""
    quantity = count.quantity * size.quantity
    total = replace(size, quantity=quantity, start=count.start, review_reason=count.review_reason or size.review_reason)
    if not count.has_unit_term and gap in ("", "(", "x", "*", "x ("):
        container = re.match(rf"\)?(?: ?{get_unit_pattern(language)}\.?)?", fold_text(line[size.end :]))
        return replace(total, end=size.end + (container.end() if container else 0))
    if count.unit is not None:
        return count
    # A size after several containers can be that of one or of all.
    is_certain = count.quantity == 1 or gap in ("a", "x", "de", "(a")
    review_reason = total.review_reason if is_certain else ReviewReason.UNCERTAIN_QUANTITY
    return replace(total, end=size.end if len(gap) <= 2 and "(" not in gap else count.end, review_reason=review_reason)


def add_measures(first: Amount, second: Amount, language: str) -> Amount:
    first_quantity, first_unit = convert_to_metric(first.quantity, str(first.unit), language)
    second_quantity, second_unit = convert_to_metric(second.quantity, str(second.unit), language)
    (first_base, first_factor), (second_base, second_factor) = BASE_UNITS[first_unit], BASE_UNITS[second_unit]
    if first_base != second_base:
        return replace(first, review_reason=ReviewReason.UNCERTAIN_QUANTITY)
    added_quantity = first.quantity * second_quantity * second_factor / (first_quantity * first_factor)
    return replace(first, quantity=first.quantity + added_quantity, end=second.end)
