import unicodedata

from django import template
from django.utils.html import conditional_escape
from django.utils.safestring import SafeString, mark_safe
from django.utils.translation import get_language_bidi

from tureen.core.formats import get_country_name
from tureen.core.models import AddressModel
from tureen.core.text import DIRECTION_BY_BIDI_CLASS, collapse_whitespace, isolate_text
from tureen.pdf.parts import SPLIT_POINT, split_into_batches

BIDI_CONTROL_CLASSES = {"LRE", "LRO", "RLE", "RLO", "PDF", "LRI", "RLI", "FSI", "PDI"}

register = template.Library()
register.filter("batches", split_into_batches)


@register.filter(name="pdf_text")
def isolate_mixed_text(value: str) -> SafeString:
    """Escape `value`, and isolate it unless all of it has the direction of the document.

    WeasyPrint shapes the text on each side of a `<bdi>` separately, so every needless one slows the PDF.
    """
    bidi_classes = set(map(unicodedata.bidirectional, str(value)))
    directions = {DIRECTION_BY_BIDI_CLASS[name] for name in bidi_classes & DIRECTION_BY_BIDI_CLASS.keys()} or {"ltr"}
    if directions == {"rtl" if get_language_bidi() else "ltr"} and bidi_classes.isdisjoint(BIDI_CONTROL_CLASSES):
        return conditional_escape(value)
    return isolate_text(value)


@register.filter(name="address_lines")
def list_address_lines(address: AddressModel) -> list[str]:
    locality = collapse_whitespace(f"{address.city} {address.region} {address.postal_code}")
    last_line = ", ".join(part for part in (locality, get_country_name(address.country)) if part)
    return [line for line in (address.address_line1, address.address_line2, last_line) if line]


@register.simple_tag(name="split_point")
def render_split_point() -> SafeString:
    """Let a long document be split here. It must be a direct child of `<body>`."""
    return mark_safe(SPLIT_POINT)
