"""Template filters for locale formats, each taking the business: `{{ total|money:business }}`."""

from functools import cache

from django import template
from django.utils.safestring import SafeString, mark_safe
from lucide.templatetags.lucide import lucide

from tureen.core import formats
from tureen.core.languages import LANGUAGE_CHOICES, get_active_language
from tureen.core.text import get_initials, isolate_text

register = template.Library()

register.filter("money", formats.format_money)
register.filter("number", formats.format_number)
register.filter("percent", formats.format_percent)
register.filter("local_date", formats.format_date)
register.filter("weekday_date", formats.format_weekday_date)
register.filter("local_time", formats.format_time)
register.filter("date_time", formats.format_date_time)
register.filter("format_list", formats.format_list)
register.filter("country_name", formats.get_country_name)
register.filter("initials", get_initials)
register.filter("isolate", isolate_text)
register.simple_tag(get_active_language)


@register.simple_tag
def get_language_choices() -> list[tuple[str, str]]:
    return LANGUAGE_CHOICES


@register.simple_tag(name="icon")
@cache
def render_icon(name: str, size: int = 20) -> SafeString:
    """Render the decorative Lucide icon `name` as inline SVG."""
    return mark_safe(lucide(name, size=size, aria_hidden="true", **{"class": "icon"}))
