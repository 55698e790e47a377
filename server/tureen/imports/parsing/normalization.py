import html
import re
import unicodedata
from functools import cache

from tureen.core.text import collapse_whitespace

FRACTION_CHARACTER = re.compile("[¼-¾⅐-⅞]|[¹²³⁴-⁹]+[⁄/]")
OPTIONAL_PLURAL = re.compile(r"(?<=[^\W\d])(?:\((?:s|es|x|e|n|en|er)\)|/(?:n|en|e|s)\b)")
LIST_MARKER = re.compile(r"^(?:[^\w(\[【.]|_|\.(?!\d))+")
PUNCTUATION = str.maketrans("⁄∕‐‑‒–—−〜’‘٫٬،×", "//------~''.,,x", "\u00ad\u200b\u200e\u200f\ufeff\u0640")
LETTER_VARIANTS = {"ı": "i", "ł": "l", "ø": "o", "ة": "ه", "ى": "ي"}
FIRST_INDIC_CHARACTER = "\u0900"


def clean_text(text: str) -> str:
    return collapse_whitespace(html.unescape(text).replace("\0", ""))


def normalize_characters(text: str) -> str:
    """Return `text` with ASCII digits, fractions and punctuation."""
    # The space keeps NFKC from converting "1½" to "11⁄2". NFKC would also convert "™" to letters.
    text = unicodedata.normalize("NFKC", FRACTION_CHARACTER.sub(r" \g<0>", text).replace("™", ""))
    return re.sub(r"[^\D0-9]", lambda digit: str(int(digit[0])), text.translate(PUNCTUATION))


def normalize_text(text: str) -> str:
    """Normalize the characters of `text`, and remove its list marker and optional plural endings."""
    return collapse_whitespace(LIST_MARKER.sub("", OPTIONAL_PLURAL.sub("", normalize_characters(text))))


@cache
def fold_character(character: str) -> str:
    base_character = unicodedata.normalize("NFD", character.lower())[0]
    return LETTER_VARIANTS.get(base_character, base_character)


def fold_text(text: str) -> str:
    """Remove case and accents. Indexes into the result are valid for `text`."""
    return "".join(fold_character(character) if character < FIRST_INDIC_CHARACTER else character for character in text)


def is_wide_character(character: str) -> bool:
    return unicodedata.east_asian_width(character) in ("W", "F")


def measure_text(text: str) -> int:
    """Return a length that is comparable across scripts: a CJK character counts as three letters."""
    return len(text) + 2 * sum(map(is_wide_character, text))
