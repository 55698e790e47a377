"""Puts recognized text in reading order, and rejoins the lines that the printer wrapped."""

import re
from statistics import median
from typing import NamedTuple

from PIL import Image

from tureen.core.text import get_text_direction
from tureen.imports.ocr.amount_repair import join_words
from tureen.imports.ocr.segments import RowSplitter, Segment
from tureen.imports.ocr.tesseract import Word
from tureen.imports.parsing.line_kinds import SENTENCE_END, STEP_NUMBER, LineKind, classify_heading, classify_line
from tureen.imports.parsing.normalization import fold_text, measure_text
from tureen.imports.parsing.vocabulary import get_words_pattern

MIN_PROSE_LENGTH = 34
FULL_LINE_RATIO = 0.8
# Distances are multiples of the median height of a word.
MAX_LINE_PITCH = 3
MIN_INDENT = 0.6

Column = list[Segment]


class PrintedLine(NamedTuple):
    text: str
    is_uncertain: bool


def arrange_lines(rows: list[list[Word]], page: Image.Image, language: str) -> list[PrintedLine]:
    """Return the title, if there is one, and the lines below it."""
    words = [word for row in rows for word in row]
    if not words:
        return []
    word_height = median(word.height for word in words)
    is_right_to_left = 2 * sum(get_text_direction(word.text) == "rtl" for word in words) > len(words)
    segment_rows = RowSplitter(page, language, word_height, is_right_to_left).split_rows(rows)
    lines = []
    if (title_index := find_title_index(segment_rows, language)) is not None:
        title = max((segment.text for segment in segment_rows[title_index]), key=len)
        lines.append(PrintedLine(title.capitalize() if title.isupper() else title, is_uncertain=False))
        segment_rows = segment_rows[title_index + 1 :]
    for column in group_columns(segment_rows):
        lines += join_wrapped_lines(column, word_height, language)
    return lines


def find_title_index(rows: list[list[Segment]], language: str) -> int | None:
    """Return the row in the largest type above the ingredients, which skips a running head."""
    heights_by_index = {}
    for index, row in enumerate(rows):
        kinds = [classify_line(segment.text, language) for segment in row]
        if LineKind.QUANTIFIED in kinds or LineKind.INGREDIENT_HEADING in kinds:
            break
        segment = max(row, key=lambda segment: len(segment.text))
        if LineKind.PHRASE in kinds and not segment.text[0].islower():
            heights_by_index[index] = segment.height
    # Descenders make body text as tall as slightly larger capitals, so the first of the tallest rows wins.
    min_height = 0.8 * max(heights_by_index.values(), default=0)
    return next((index for index, height in heights_by_index.items() if height >= min_height), None)


def overlaps_column(segment: Segment, column: Column) -> bool:
    return any(segment.start < other.end and other.start < segment.end for other in column)


def group_columns(rows: list[list[Segment]]) -> list[Column]:
    """Return columns in reading order. A block of columns ends at a row that merges two of them or divides one."""
    blocks: list[list[Column]] = [[]]
    for row in rows:
        columns = blocks[-1]
        targets = [[index for index, column in enumerate(columns) if overlaps_column(part, column)] for part in row]
        used_indexes = [index for indexes in targets for index in indexes]
        if any(len(indexes) > 1 for indexes in targets) or len(set(used_indexes)) < len(used_indexes):
            blocks.append([[segment] for segment in row])
            continue
        for segment, indexes in zip(row, targets, strict=True):
            if indexes:
                columns[indexes[0]].append(segment)
            else:
                columns.append([segment])
    return [column for block in blocks for column in sorted(block, key=lambda column: column[0].start)]


def join_wrapped_lines(column: Column, word_height: float, language: str) -> list[PrintedLine]:
    groups = [column[:1]]
    for segment in column[1:]:
        if continues_line(groups[-1], segment, column, word_height, language):
            groups[-1].append(segment)
        else:
            groups.append([segment])
    return [
        PrintedLine(re.sub(r"(?<=[^\W\d])-\n ", "", text).replace("\n", ""), group[0].is_uncertain)
        for group in groups
        if (text := join_words([re.sub("-$", "-\n", segment.text) for segment in group]))
    ]


def continues_line(line: list[Segment], segment: Segment, column: Column, word_height: float, language: str) -> bool:
    previous = line[-1]
    if segment.middle - previous.middle > MAX_LINE_PITCH * word_height or previous.text.endswith(":"):
        return False
    if STEP_NUMBER.match(segment.text) or segment.text.endswith(":") or classify_heading(segment.text, language):
        return False
    column_start, column_end = min(other.start for other in column), max(other.end for other in column)
    indent = (segment.start - previous.start) / word_height
    is_item = line[0].starts_with_amount and not STEP_NUMBER.match(line[0].text)
    fills_column = previous.end - previous.start >= FULL_LINE_RATIO * (column_end - column_start)
    if fills_column and measure_text(previous.text) >= MIN_PROSE_LENGTH:
        if not is_item:
            ends_paragraph = SENTENCE_END.search(previous.text) or not line[0].text[0].isalnum()
            if segment.starts_with_amount:
                return not ends_paragraph and indent < MIN_INDENT and len(previous.words) > 6
            return not (ends_paragraph and indent > MIN_INDENT)
        # A paragraph that starts with a quantity differs from a list item by its indented first line.
        if (line[0].start - segment.start) / word_height > MIN_INDENT and (
            len(line) > 1 or not segment.starts_with_amount
        ):
            return True
    if segment.starts_with_amount:
        return False
    first_word = segment.words[0]
    would_overflow = previous.end + word_height + first_word.right - first_word.left > column_end
    has_hanging_indent = (segment.start - line[0].start) / word_height > MIN_INDENT
    return (
        is_unfinished(line, language)
        or segment.text.startswith("(")
        or (is_item and has_hanging_indent and would_overflow)
    )


def is_unfinished(line: list[Segment], language: str) -> bool:
    text = fold_text(" ".join(segment.text for segment in line))
    conjunctions = "|".join(get_words_pattern(group, language) for group in ("connectors", "range_words", "sum_words"))
    return text.count("(") > text.count(")") or re.search(rf"(?:[,-]|{conjunctions})$", text) is not None
