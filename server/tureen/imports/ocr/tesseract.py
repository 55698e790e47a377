"""Runs the Tesseract program on a greyscale page, and parses its output."""

import os
import re
import subprocess
from dataclasses import dataclass
from itertools import groupby
from tempfile import NamedTemporaryFile

from django.utils.translation import gettext_lazy
from PIL import Image

from tureen.core.errors import DomainError

ORIENTATION_MODE = 0
AUTOMATIC_LAYOUT_MODE = 3
SINGLE_BLOCK_MODE = 6
LATIN_MODEL = "Latin"
MODELS_BY_LANGUAGE = {"ar": "ara", "hi": "hin", "ja": "jpn", "ko": "kor", "ru": "rus", "zh-Hans": "chi_sim"}
CONFIDENT_WORD_SCORE = 75
TIMEOUT_SECONDS = 25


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

    @property
    def is_confident(self) -> bool:
        return self.confidence >= CONFIDENT_WORD_SCORE


def read_rows(page: Image.Image, language: str, segmentation_mode: int) -> list[list[Word]]:
    models = f"{MODELS_BY_LANGUAGE[language]}+eng" if language in MODELS_BY_LANGUAGE else LATIN_MODEL
    # Columns: level, page, block, paragraph, line, word, left, top, width, height, confidence, text.
    records = [line.split("\t") for line in run_tesseract(page, models, segmentation_mode, "tsv").splitlines()[1:]]
    word_records = [record for record in records if len(record) == 12 and record[11].strip()]
    return [list(map(build_word, row)) for _, row in groupby(word_records, key=lambda record: record[2:5])]


def build_word(record: list[str]) -> Word:
    left, top, width, height = map(int, record[6:10])
    return Word(record[11].strip(), left, top, left + width, top + height, float(record[10]))


def detect_rotation(page: Image.Image) -> int:
    """Return the clockwise rotation that makes `page` upright: 0, 90, 180 or 270 degrees."""
    try:
        report = run_tesseract(page, "osd", ORIENTATION_MODE)
    except subprocess.CalledProcessError:  # The page has too few characters.
        return 0
    return int(re.findall(r"Rotate: (\d+)", report)[0])


def run_tesseract(page: Image.Image, models: str, segmentation_mode: int, *config_names: str) -> str:
    environment = os.environ | {"OMP_THREAD_LIMIT": "1"}  # Its threads spin, which starves other requests of CPU time.
    with NamedTemporaryFile(suffix=".pgm") as page_file:
        page.save(page_file.name)
        command = ["tesseract", page_file.name, "stdout", "-l", models, "--psm", str(segmentation_mode), *config_names]
        try:
            result = subprocess.run(command, capture_output=True, check=True, env=environment, timeout=TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired as error:
            raise RecognitionTimeoutError(f"tesseract with {models=} exceeded {TIMEOUT_SECONDS=}") from error
    return result.stdout.decode()
