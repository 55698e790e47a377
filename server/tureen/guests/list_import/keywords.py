"""Recognizes the headings and answers of a guest list in any of the supported languages."""

import tomllib
from functools import cache
from pathlib import Path

from tureen.events.models import MAX_DIETARY_LENGTH
from tureen.guests.allergens import detect_allergens
from tureen.guests.allergens.normalization import normalize_text

KEYWORDS_PATH = Path(__file__).parent / "keywords.toml"
MAX_HEADING_LENGTH = 200


def mentions_allergen(cell: str) -> bool:
    return bool(detect_allergens(cell[:MAX_DIETARY_LENGTH]))


def normalize_keyword(text: str) -> str:
    """Keep only the letters of `text`, so that `E-Mail:` equals `email`."""
    return "".join(token for token in normalize_text(text).split() if token[0].isalpha())


@cache
def load_keywords(section: str) -> dict[str, str]:
    """Return the meaning of each normalized keyword of `section`, in the order of the file."""
    keywords_by_meaning = tomllib.loads(KEYWORDS_PATH.read_text(encoding="utf-8"))[section]
    return {normalize_keyword(word): meaning for meaning, words in keywords_by_meaning.items() for word in words}


def identify_column(heading: str) -> str | None:
    if "@" in heading or len(heading) > MAX_HEADING_LENGTH:
        return None
    keyword = normalize_keyword(heading)
    fragments = load_keywords("heading_fragments").items()
    return load_keywords("headings").get(keyword) or next((name for text, name in fragments if text in keyword), None)


def identify_unambiguous_column(heading: str) -> str | None:
    """Like `identify_column`, but reject text that is as likely to be a guest's data: "Nut allergy", "Guest 1"."""
    column = identify_column(heading)
    return None if column is None or heading[-1].isdigit() or mentions_allergen(heading) else column


def identify_answer(value: str) -> str | None:
    """Return `yes`, `no`, `invited` or `none` ("n/a") for a recognized cell value."""
    symbols = {"1": "yes", "✓": "yes", "✔": "yes", "0": "no", "?": "invited", "-": "none", "–": "none", "": "none"}
    return symbols.get(value) or load_keywords("answers").get(normalize_keyword(value))
