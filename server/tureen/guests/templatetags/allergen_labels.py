from django import template

from tureen.library.allergens import Allergen, format_allergens

register = template.Library()
register.filter("allergen_list", format_allergens)


@register.filter(name="allergen_label")
def get_allergen_label(code: str) -> str:
    return str(Allergen(code).label)
