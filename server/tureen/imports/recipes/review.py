"""Converts a draft to the price book's units and ingredients, for the review form."""

from dataclasses import dataclass
from decimal import Decimal

from tureen.accounts.models import Business
from tureen.imports.allergens import suggest_allergens
from tureen.imports.drafts import DraftLine, RecipeDraft, ReviewReason
from tureen.imports.parsing.measures import convert_to_metric
from tureen.imports.recipes.matching import Match, PriceBookEntry, match_names
from tureen.library.models import Ingredient


@dataclass(frozen=True)
class ReviewLine:
    original_text: str
    qty: Decimal | None
    unit: str | None
    name: str
    suggested_allergens: list[str]
    match: Match | None
    review_reason: ReviewReason | None


@dataclass(frozen=True)
class RecipeReview:
    name: str
    yield_portions: int | None
    method: str
    source_url: str
    lines: list[ReviewLine]


def build_recipe_review(*, business: Business, draft: RecipeDraft) -> RecipeReview:
    ingredients = Ingredient.objects.filter(business=business, is_archived=False).order_by("created_at")
    entries = [PriceBookEntry(*row) for row in ingredients.values_list("id", "name", "allergens")]
    matches = match_names([line.name for line in draft.lines], entries)
    return RecipeReview(
        name=draft.name,
        yield_portions=draft.yield_portions,
        method="\n".join(f"{number}. {step}" for number, step in enumerate(draft.steps, start=1)),
        source_url=draft.source_url,
        lines=[
            build_review_line(line, match, draft.language) for line, match in zip(draft.lines, matches, strict=True)
        ],
    )


def build_review_line(line: DraftLine, match: Match | None, language: str) -> ReviewLine:
    qty, unit = line.quantity, line.unit
    if qty is not None and unit is not None:
        qty, unit = convert_to_metric(qty, unit, language)
        qty = qty if unit == line.unit else round(qty, 2 if qty < 10 else 1)
    name = line.name[:1].upper() + line.name[1:]
    return ReviewLine(line.original_text, qty, unit, name, suggest_allergens(name), match, line.review_reason)
