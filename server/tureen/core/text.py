import unicodedata

from django.utils.html import format_html
from django.utils.safestring import SafeString

DIRECTION_BY_BIDI_CLASS = {"L": "ltr", "R": "rtl", "AL": "rtl"}


def get_text_direction(text: str) -> str:
    """Return the direction of the first strongly directional character of `text`, or `ltr` if it has none."""
    directions = (DIRECTION_BY_BIDI_CLASS.get(unicodedata.bidirectional(character)) for character in text)
    return next(filter(None, directions), "ltr")


def isolate_text(value: object) -> SafeString:
    """Escape `value` and keep its character order. WeasyPrint isolates a `<bdi>` only with an explicit `dir`."""
    return format_html('<bdi dir="{}">{}</bdi>', get_text_direction(str(value)), value)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def get_initials(name: str) -> str:
    return "".join([word[0] for word in name.split() if word[0].isalnum()][:2]).upper()


def omit_empty_values(rows: list[tuple[str, str]]) -> list[tuple[str, str]]:
    return [(label, value) for label, value in rows if value]
