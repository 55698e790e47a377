"""Chooses the orientation and the segmentation mode in which a photograph reads best."""

from itertools import pairwise
from typing import NamedTuple

from PIL import Image

from tureen.imports.ocr.preprocessing import clean_photo, correct_skew
from tureen.imports.ocr.tesseract import (
    AUTOMATIC_LAYOUT_MODE,
    SINGLE_BLOCK_MODE,
    RecognitionTimeoutError,
    Word,
    detect_rotation,
    read_rows,
)

LEGIBLE_CONFIDENT_RATIO = 0.8
SINGLE_PASS_CONFIDENT_RATIO = 0.97
MIN_KEPT_NUMBER_RATIO = 0.85


class RecognizedPage(NamedTuple):
    image: Image.Image
    rows: list[list[Word]]  # With their positions in `image`.

    @property
    def is_legible(self) -> bool:
        return has_confident_ratio(self, LEGIBLE_CONFIDENT_RATIO)


def recognize_page(photo: Image.Image, language: str) -> RecognizedPage:
    """Read `photo` as one block, which keeps short list lines. If that reads badly, detect the layout."""
    page = read_upright_block(clean_photo(photo), language)
    if has_confident_ratio(page, SINGLE_PASS_CONFIDENT_RATIO):
        return page
    try:
        layout_page = page._replace(rows=read_rows(page.image, language, AUTOMATIC_LAYOUT_MODE))
    except RecognitionTimeoutError:
        return page
    # Layout detection can discard a narrow column of quantities as a picture.
    if count_numbered_words(layout_page) < MIN_KEPT_NUMBER_RATIO * count_numbered_words(page):
        return page
    return max(page, layout_page, key=count_confident_characters)


def read_upright_block(image: Image.Image, language: str) -> RecognizedPage:
    """A phone that points down cannot sense its orientation, so the EXIF data of such a photo can be wrong."""
    page = read_block(image, language)
    if page.is_legible or (degrees := detect_rotation(image)) == 0:
        return page
    return max(page, read_block(image.rotate(-degrees, expand=True), language), key=count_confident_characters)


def read_block(image: Image.Image, language: str) -> RecognizedPage:
    level_image = correct_skew(image)
    return RecognizedPage(level_image, read_rows(level_image, language, SINGLE_BLOCK_MODE))


def has_confident_ratio(page: RecognizedPage, min_ratio: float) -> bool:
    return count_confident_characters(page) >= min_ratio * sum(len(word.text) for row in page.rows for word in row)


def count_numbered_words(page: RecognizedPage) -> int:
    """Count the confidently read words that follow a number in their row."""
    pairs = (pair for row in page.rows for pair in pairwise(row))
    return sum(first.text[-1].isdigit() and second.is_confident for first, second in pairs)


def count_confident_characters(page: RecognizedPage) -> int:
    return sum(len(word.text) for row in page.rows for word in row if word.is_confident)
