from dataclasses import dataclass
from decimal import Decimal

from django.db import models
from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError


class NoRecipeError(DomainError):
    code = "no_recipe"
    status_code = 422
    user_message = gettext_lazy("Couldn’t read a recipe here")


class ReviewReason(models.TextChoices):
    NO_QUANTITY = "no_quantity"
    UNKNOWN_UNIT = "unknown_unit"
    RANGE = "range"
    UNCERTAIN_QUANTITY = "uncertain_quantity"


@dataclass(frozen=True)
class DraftLine:
    original_text: str
    quantity: Decimal | None
    unit: str | None  # As written: g, kg, ml, l, tsp, tbsp, cup, oz, lb or each. None if absent or of no fixed size.
    name: str
    review_reason: ReviewReason | None

    @property
    def needs_review(self) -> bool:
        return self.review_reason is not None


@dataclass(frozen=True)
class RecipeDraft:
    name: str
    lines: list[DraftLine]
    steps: list[str]
    yield_portions: int | None
    language: str
    source_url: str = ""
