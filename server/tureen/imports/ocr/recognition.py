"""Runs Tesseract, and returns the words of each row with their positions."""

import os
import subprocess
from dataclasses import dataclass
from itertools import groupby, pairwise
from tempfile import NamedTemporaryFile

from django.utils.translation import gettext_lazy
from PIL import Image

from tureen.core.errors import DomainError

LATIN_MODEL = "Latin"
MODELS_BY_LANGUAGE = {"ar": "ara", "hi": "hin", "ja": "jpn", "ko": "kor", "ru": "rus", "zh-Hans": "chi_sim"}
SINGLE_BLOCK_MODE = 6
AUTOMATIC_LAYOUT_MODE = 1
TIMEOUT_SECONDS = 25
CONFIDENT_WORD_SCORE = 75
SINGLE_PASS_CONFIDENT_RATIO = 0.97
MIN_KEPT_NUMBER_RATIO = 0.85


class RecognitionTimeoutError(DomainError):
    code = "recognition_timeout"
    status_code = 422
    user_message = gettext_lazy("This photo took too long to read. Take it closer, with only the recipe in view.")


@dataclass(frozen=True)
class Word:
    text: str
    left: int
    top: int
    right: int
    bottom: int
    confidence: float

    @property
    def height(self) -> int:
        return self.bottom - self.top


def recognize_rows(page: Image.Image, language: str) -> list[list[Word]]:
    """Read `page` as one block, which keeps short list lines. If that reads badly, detect orientation and layout."""
    models = f"{MODELS_BY_LANGUAGE[language]}+eng" if language in MODELS_BY_LANGUAGE else LATIN_MODEL
    rows = run_tesseract(page, models, SINGLE_BLOCK_MODE)
    if has_confident_ratio(rows, SINGLE_PASS_CONFIDENT_RATIO):
        return rows
    try:
        layout_rows = run_tesseract(page, models, AUTOMATIC_LAYOUT_MODE)
    except RecognitionTimeoutError:
        return rows
    # Layout detection can discard a narrow column of quantities as a picture.
    if count_numbered_words(layout_rows) < MIN_KEPT_NUMBER_RATIO * count_numbered_words(rows):
        return rows
    return max(rows, layout_rows, key=count_confident_characters)


def has_confident_ratio(rows: list[list[Word]], min_ratio: float) -> bool:
    return count_confident_characters(rows) >= min_ratio * sum(len(word.text) for row in rows for word in row)


def count_numbered_words(rows: list[list[Word]]) -> int:
    """Count the confidently read words that follow a number in their row."""
    pairs = (pair for row in rows for pair in pairwise(row))
    return sum(first.text[-1].isdigit() and second.confidence >= CONFIDENT_WORD_SCORE for first, second in pairs)


def count_confident_characters(rows: list[list[Word]]) -> int:
    return sum(len(word.text) for row in rows for word in row if word.confidence >= CONFIDENT_WORD_SCORE)


def run_tesseract(page: Image.Image, models: str, segmentation_mode: int) -> list[list[Word]]:
    environment = os.environ | {"OMP_THREAD_LIMIT": "1"}  # Its threads spin, which starves other requests of CPU time.
    with NamedTemporaryFile(suffix=".pgm") as page_file:
        page.save(page_file.name)
        command = ["tesseract", page_file.name, "stdout", "-l", models, "--psm", str(segmentation_mode), "tsv"]
        try:
            result = subprocess.run(command, capture_output=True, check=True, env=environment, timeout=TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired as error:
            raise RecognitionTimeoutError(f"tesseract with {models=} exceeded {TIMEOUT_SECONDS=}") from error
    # Columns: level, page, block, paragraph, line, word, left, top, width, height, confidence, text.
    records = [line.split("\t") for line in result.stdout.decode().splitlines()[1:]]
    word_records = [record for record in records if len(record) == 12 and record[11].strip()]
    return [list(map(build_word, row)) for _, row in groupby(word_records, key=lambda record: record[2:5])]


def build_word(record: list[str]) -> Word:
    left, top, width, height = map(int, record[6:10])
    return Word(record[11].strip(), left, top, left + width, top + height, float(record[10]))
