"""Reduces notes and vocabulary terms to one spelling, so that case, accents and character width do not matter."""

import re
import unicodedata

LATIN_LETTERS = r"a-z\u00df-\u00f6\u00f8-\u024f\u0300-\u036f"
# `\w` excludes combining marks, which Arabic and Devanagari words contain.
OTHER_LETTER = rf"[^\W\d_{LATIN_LETTERS}]|[\u064b-\u065f\u0670\u0900-\u0963]"
# Punctuation and line breaks are tokens, so that "peanut, butter" is not read as "peanut butter".
TOKEN_PATTERN = re.compile(rf"[{LATIN_LETTERS}]+|(?:{OTHER_LETTER})+|[^\w\s'’-]|\n|(?<=\s)-")
INVISIBLE_CHARACTER_PATTERN = re.compile(r"[\u00ad\u0640\u200b-\u200f\u2060-\u2069\ufe0f\ufeff]")
DIACRITIC_PATTERN = re.compile(r"[\u0300-\u036f\u064b-\u065f\u0670\u093c]")
LETTER_VARIANTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "ı": "i", "ى": "ي", "ی": "ي", "ک": "ك", "ة": "ه", "\u0901": "\u0902"}
)


def split_tokens(text: str) -> list[str]:
    """Return the lower-case words and punctuation marks of `text`. A change to or from Latin script ends a word."""
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFKC", text))
    return TOKEN_PATTERN.findall(visible_text.casefold())


def remove_diacritics(text: str) -> str:
    base_letters = DIACRITIC_PATTERN.sub("", unicodedata.normalize("NFD", text))
    return unicodedata.normalize("NFC", base_letters).translate(LETTER_VARIANTS)


def normalize_text(text: str) -> str:
    return remove_diacritics(" ".join(split_tokens(text)))
