from collections.abc import Iterable

from django import template

from tureen.core.formats import format_list
from tureen.library.allergens import Allergen, get_allergen_labels

register = template.Library()


@register.filter(name="allergen_label")
def get_allergen_label(code: str) -> str:
    return str(Allergen(code).label)


@register.filter(name="allergen_list")
def format_allergen_list(codes: Iterable[str]) -> str:
    return format_list(get_allergen_labels(codes))
