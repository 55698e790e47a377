"""Repairs the quantity at the start of a recognized line. Tesseract's models know few fraction glyphs."""

import re
from collections.abc import Sequence

from PIL import Image

from tureen.imports.ocr.tesseract import Word
from tureen.imports.parsing.normalization import fold_text, is_wide_character
from tureen.imports.parsing.vocabulary import get_unit_pattern

FOREGROUND_THRESHOLD = 150
MISREAD_ONE = re.compile(r"[\[\]{}|!()]?[1lIiı|!\[\]{}][\[\]{}|!']?")
MISREAD_DIGITS = str.maketrans("OolIS", "00115")
MISREAD_GRAMS = re.compile(r"(\d{1,3}[05])(?:[98]g?|q)")
ATTACHED_UNIT = re.compile(r"([\d%⁄/lIYV|!\]]{1,4})((?:cup|tsp|tbl?sp|teaspoon|tablespoon)\S*)")
MISREAD_POUND = re.compile(r"(?<![^\W\d])[1I|]b(s?)\b")
MISREAD_FRACTION = re.compile(r"\d{0,2}[%¥YVvyW/⁄'’\"”°*&lI!]{1,3}[\d%sza,;]{0,2}|\d{1,3}[%,;]")
WELL_FORMED_FRACTION = re.compile(r"(\d?)([1-7])[/⁄]([2348])")
FRACTION_WITHOUT_SLASH = re.compile(r"\d?(?:1[2348]|23|34)")
SINGULAR_MEASURE = re.compile(r"(?:cup|pound|teaspoon|tablespoon|pint|quart)(?:ful)?\b", re.IGNORECASE)
PLURAL_MEASURE = re.compile(r"(?:cup|lb|pound|teaspoon|tablespoon|pint|quart)(?:ful)?s\b", re.IGNORECASE)


def join_words(texts: Sequence[str]) -> str:
    """Tesseract separates Chinese and Japanese characters, which are written without spaces."""
    return re.sub(r"(?<=[\u3000-\u9fff]) (?=[\u3000-\u9fff])", "", " ".join(texts))


def repair_line(words: Sequence[Word], page: Image.Image, language: str) -> tuple[str, bool]:
    """Return the text of `words`, and whether its quantity is a fraction, was repaired or was hard to read."""
    texts = [MISREAD_POUND.sub(r"lb\1", word.text) for word in words]
    # The fraction of a mixed number can be a word of its own.
    index = 1 if len(texts) > 2 and re.fullmatch(r"\d", texts[0]) and not texts[1].isalpha() else 0
    token, remainder = texts[index], " ".join(texts[index + 1 :])
    if remainder and not is_wide_character(token[0]):
        texts[index] = repair_quantity(token, remainder, has_denominator(words[index], page), language)
    if index == 1:
        texts[1] = re.sub(r"^\d (?=\d/)", "", texts[1])
    text = join_words(texts)
    has_low_confidence = any(not word.is_confident and re.search(r"\d", word.text) for word in words)
    contradicts_unit = (PLURAL_MEASURE if token == "1" else SINGULAR_MEASURE).match(remainder)
    has_fraction = re.search(r"\d ?[/⁄] ?\d|[¼-¾⅐-⅞]", text)
    return text, bool(texts[index] != words[index].text or has_low_confidence or contradicts_unit or has_fraction)


def has_denominator(word: Word, page: Image.Image) -> bool:
    """Return whether the last glyph of `word` fills only the lower part of its box, as no full-size digit does."""
    foreground = page.crop((word.left, word.top, word.right, word.bottom)).point(
        lambda level: level < FOREGROUND_THRESHOLD
    )
    if (box := foreground.getbbox()) is None:
        return False
    left, top, right, bottom = box
    height = bottom - top
    glyph_box = foreground.crop((right - height // 4, top, right, bottom)).getbbox()
    if glyph_box is None or right - left < 0.7 * height:
        return False
    return glyph_box[1] > 0.25 * height and glyph_box[3] - glyph_box[1] > 0.35 * height


def repair_quantity(token: str, remainder: str, is_fraction_shaped: bool, language: str) -> str:
    precedes_unit = re.match(get_unit_pattern(language), fold_text(remainder)) is not None
    is_plural = PLURAL_MEASURE.match(remainder) is not None
    if (fraction := WELL_FORMED_FRACTION.fullmatch(token)) and fraction[2] < fraction[3]:
        return format_fraction(fraction[1], fraction[2], fraction[3], is_plural)
    if not fraction and re.search(r"\d/\d|[¼-¾⅐-⅞]", token):
        return token
    if (grams := MISREAD_GRAMS.fullmatch(token)) and not precedes_unit:
        return f"{grams[1]} g"
    if attached_unit := ATTACHED_UNIT.fullmatch(token):
        quantity, unit = attached_unit.groups()
        return f"{repair_quantity(quantity, unit, False, language)} {unit}"
    is_misread_one = MISREAD_ONE.fullmatch(token) is not None
    is_misread_fraction = (
        MISREAD_FRACTION.fullmatch(token) and not is_misread_one and (precedes_unit or not token.isalpha())
    )
    is_missing_slash = FRACTION_WITHOUT_SLASH.fullmatch(token) and (
        SINGULAR_MEASURE.match(remainder) or (is_plural and len(token) == 3)
    )
    is_number_like = len(token) <= 4 and (token.isdigit() or is_misread_one or (precedes_unit and len(token) <= 2))
    if is_misread_fraction or is_missing_slash or (is_fraction_shaped and is_number_like and token not in ("A", "a")):
        return guess_fraction(token, is_plural)
    if is_misread_one and (precedes_unit or not token.isalpha() or token == "l" or len(remainder.split()) <= 3):
        return "1"
    if precedes_unit and re.fullmatch(r"[\dOolIS]+", token) and not token.isalpha():
        return token.translate(MISREAD_DIGITS)
    return token


def guess_fraction(token: str, is_plural: bool) -> str:
    """Build the commonest fraction that has the digits left in `token`."""
    has_last_digit = token[-1] in "2348"
    denominator = token[-1] if has_last_digit else {"a": "4", "s": "3"}.get(token[-1], "2")
    head = token[:-1] if has_last_digit else token
    digits = re.sub(r"\D", "", head)
    if len(digits) > 1:
        whole, numerator = digits[0], digits[1]
    elif digits and head == digits and digits < denominator and not is_plural:
        whole, numerator = "", digits
    else:
        whole, numerator = digits if is_plural or digits != "1" else "", "1"
    return format_fraction(whole, numerator if "0" < numerator < denominator else "1", denominator, is_plural)


def format_fraction(whole: str, numerator: str, denominator: str, is_plural: bool) -> str:
    """A plural unit after a bare fraction means that a leading 1 has merged with the numerator."""
    return f"{whole or ('1' if is_plural else '')} {numerator}/{denominator}".strip()
