from collections.abc import Iterable, Sequence
from typing import NamedTuple

from django.db import models
from django.utils.translation import gettext_lazy as _

from tureen.core.formats import format_list


class Allergen(models.TextChoices):
    """The nine major allergens of the US FDA, then the remainder of the EU and UK fourteen."""

    MILK = "milk", _("Milk")
    EGG = "egg", _("Eggs")
    FISH = "fish", _("Fish")
    SHELLFISH = "shellfish", _("Shellfish")
    TREE_NUT = "tree_nut", _("Tree nuts")
    PEANUT = "peanut", _("Peanuts")
    WHEAT = "wheat", _("Wheat")
    SOY = "soy", _("Soy")
    SESAME = "sesame", _("Sesame")
    GLUTEN = "gluten", _("Gluten")
    CELERY = "celery", _("Celery")
    MUSTARD = "mustard", _("Mustard")
    LUPIN = "lupin", _("Lupin")
    MOLLUSC = "mollusc", _("Molluscs")
    SULPHITE = "sulphite", _("Sulphites")


ALLERGEN_CODES: list[str] = Allergen.values
FDA_ALLERGEN_CODES = ALLERGEN_CODES[:9]


class AllergenDeclaration(NamedTuple):
    allergens: list[str]
    allergens_verified: bool


def normalize_allergens(codes: Iterable[str]) -> list[str]:
    """Return `codes` without duplicates, in display order, with gluten added when wheat is present."""
    code_set = set(codes)
    if "wheat" in code_set:
        code_set.add("gluten")
    return [code for code in ALLERGEN_CODES if code in code_set]


def combine_declarations(ingredients: Sequence[tuple[list[str], bool]]) -> AllergenDeclaration:
    """Combine the (allergens, allergens_verified) of a recipe's `ingredients`. A recipe without any is unverified."""
    return AllergenDeclaration(
        allergens=normalize_allergens(code for codes, _is_verified in ingredients for code in codes),
        allergens_verified=bool(ingredients) and all(is_verified for _codes, is_verified in ingredients),
    )


def get_allergen_labels(codes: Iterable[str]) -> list[str]:
    return [str(Allergen(code).label) for code in codes]


def format_allergens(codes: Iterable[str]) -> str:
    return format_list(get_allergen_labels(codes))
