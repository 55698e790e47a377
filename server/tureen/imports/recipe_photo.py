import threading
from dataclasses import replace

from tureen.imports.drafts import RecipeDraft, ReviewReason
from tureen.imports.ocr.layout import arrange_lines
from tureen.imports.ocr.recognition import recognize_page
from tureen.imports.recipe_text import parse_recipe_text
from tureen.media.images.decoding import decode_image

MAX_PAGE_SIDE = 2600

# A page's images take 50 MB and Tesseract's Latin model 270 MB, so a process reads one photo at a time.
RECOGNITION_LOCK = threading.Lock()


def parse_recipe_photo(image_bytes: bytes, language: str) -> RecipeDraft:
    with RECOGNITION_LOCK:
        page = recognize_page(decode_image(image_bytes, max_side=MAX_PAGE_SIDE), language)
    printed_lines = arrange_lines(page.rows, page.image, language)
    draft = parse_recipe_text("\n".join(line.text for line in printed_lines), language)
    uncertain_texts = {line.text for line in printed_lines if line.is_uncertain or not page.is_legible}
    lines = [
        replace(line, review_reason=ReviewReason.UNCERTAIN_QUANTITY)
        if line.original_text in uncertain_texts and not line.needs_review
        else line
        for line in draft.lines
    ]
    return replace(draft, lines=lines)
