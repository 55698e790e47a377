"""Splits recognized rows at the gaps between columns."""

import re
from dataclasses import dataclass
from itertools import pairwise
from statistics import median

from PIL import Image

from tureen.imports.ocr.amount_repair import repair_line
from tureen.imports.ocr.tesseract import Word
from tureen.imports.parsing.amounts import prepare_line
from tureen.imports.parsing.line_amount import find_line_amount, is_only_amount
from tureen.imports.parsing.normalization import measure_text

# Distances are multiples of the median height of a word.
COLUMN_GAP = 2
ALIGNED_COLUMN_GAP = 0.9
MIN_SEGMENT_CONFIDENCE = 45
MARK = re.compile(r"[-–—_.,:;'‘’\"“”`~*•·«»+=<>°©®¢]+")
VERTICAL_RULE = re.compile(r"[|!\\/\[\]{}]+")


@dataclass(frozen=True)
class Segment:
    """The words of one row in one column. `start` and `end` increase in the reading direction."""

    words: list[Word]
    text: str
    start: int
    end: int
    is_uncertain: bool
    has_amount: bool
    starts_with_amount: bool

    @property
    def middle(self) -> float:
        return median((word.top + word.bottom) / 2 for word in self.words)

    @property
    def height(self) -> float:
        return median(word.height for word in self.words)


@dataclass(frozen=True)
class RowSplitter:
    page: Image.Image
    language: str
    word_height: float
    is_right_to_left: bool

    def get_extent(self, word: Word) -> tuple[int, int]:
        return (-word.right, -word.left) if self.is_right_to_left else (word.left, word.right)

    def find_gaps(self, row: list[Word], min_width: float) -> dict[int, int]:
        """Return the start of each word that follows a gap, by its index in `row`."""
        return {
            index: start
            for index, ((_, previous_end), (start, _)) in enumerate(pairwise(map(self.get_extent, row)), start=1)
            if start - previous_end > min_width * self.word_height
        }

    def split_rows(self, rows: list[list[Word]]) -> list[list[Segment]]:
        """Split at wide gaps, and at narrower ones that align with a wide gap in a nearby row."""
        wide_gaps = [self.find_gaps(row, COLUMN_GAP) for row in rows]
        segment_rows = []
        for row_index, row in enumerate(rows):
            starts = [start for gaps in wide_gaps[max(row_index - 2, 0) : row_index + 3] for start in gaps.values()]
            split_indexes = [
                index
                for index, word_start in self.find_gaps(row, ALIGNED_COLUMN_GAP).items()
                if any(abs(word_start - start) < self.word_height for start in starts)
            ]
            groups = [trim_marks(row[first:last]) for first, last in pairwise([0, *split_indexes, len(row)])]
            segments = self.attach_amounts([self.build_segment(words) for words in groups if words])
            segment_rows.append([segment for segment in segments if not is_noise(segment)])
        return [row for row in segment_rows if row]

    def build_segment(self, words: list[Word]) -> Segment:
        text, is_uncertain = repair_line(words, self.page, self.language)
        line = prepare_line(text, self.language)
        amount = find_line_amount(line, self.language)
        starts, ends = zip(*map(self.get_extent, words), strict=True)
        return Segment(
            words=words,
            text=text,
            start=min(starts),
            end=max(ends),
            is_uncertain=is_uncertain,
            has_amount=amount is not None,
            starts_with_amount=amount is not None and amount.start == 0,
        )

    def attach_amounts(self, segments: list[Segment]) -> list[Segment]:
        """Rejoin the rows of a table that has its quantities in a column of their own."""
        joined = segments[:1]
        for segment in segments[1:]:
            pair = (joined[-1], segment)
            if any(is_only_amount(part.text, self.language) for part in pair) and not all(
                part.has_amount for part in pair
            ):
                joined[-1] = self.build_segment(joined[-1].words + segment.words)
            else:
                joined.append(segment)
        return joined


def trim_marks(words: list[Word]) -> list[Word]:
    """Drop the bullets, specks and page edges at both ends."""
    while words and MARK.fullmatch(words[0].text):
        words = words[1:]
    while words and (MARK.fullmatch(words[-1].text) or VERTICAL_RULE.fullmatch(words[-1].text)):
        words = words[:-1]
    # Tesseract reads a round bullet as a letter.
    return words[1:] if len(words) > 1 and words[0].text in ("e", "o") and words[1].text[0].isdigit() else words


def is_noise(segment: Segment) -> bool:
    letters = "".join(filter(str.isalpha, segment.text))
    confidence = max(word.confidence for word in segment.words)
    return measure_text(letters) < 3 or (confidence < MIN_SEGMENT_CONFIDENCE and not segment.has_amount)
