from dataclasses import replace

from tureen.imports.drafts import RecipeDraft, ReviewReason
from tureen.imports.ocr.layout import arrange_lines
from tureen.imports.ocr.preprocessing import prepare_page
from tureen.imports.ocr.recognition import has_confident_ratio, recognize_rows
from tureen.imports.recipe_text import parse_recipe_text
from tureen.media.images.decoding import decode_image

MAX_PAGE_SIDE = 2600
LEGIBLE_CONFIDENT_RATIO = 0.8


def parse_recipe_photo(image_bytes: bytes, language: str) -> RecipeDraft:
    page = prepare_page(decode_image(image_bytes, max_side=MAX_PAGE_SIDE))
    rows = recognize_rows(page, language)
    is_legible = has_confident_ratio(rows, LEGIBLE_CONFIDENT_RATIO)
    printed_lines = arrange_lines(rows, page, language)
    draft = parse_recipe_text("\n".join(line.text for line in printed_lines), language)
    uncertain_texts = {line.text for line in printed_lines if line.is_uncertain or not is_legible}
    lines = [
        replace(line, review_reason=ReviewReason.UNCERTAIN_QUANTITY)
        if line.original_text in uncertain_texts and not line.needs_review
        else line
        for line in draft.lines
    ]
    return replace(draft, lines=lines)
