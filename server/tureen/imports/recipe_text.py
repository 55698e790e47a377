"""Splits the lines of a pasted or recognized recipe into title, yield, ingredients and steps."""

from collections.abc import Sequence
from itertools import groupby

from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError
from tureen.core.text import collapse_whitespace
from tureen.imports.drafts import NoRecipeError, RecipeDraft
from tureen.imports.ingredient_line import parse_ingredient_line
from tureen.imports.parsing.language_detection import detect_language
from tureen.imports.parsing.line_kinds import SECTION_KINDS, SENTENCE_END, STEP_NUMBER, LineKind, classify_line
from tureen.imports.parsing.yields import mentions_servings, parse_yield
from tureen.library.items import MAX_NAME_LENGTH
from tureen.library.recipes.serializers import MAX_LINE_COUNT

LIST_KINDS = (LineKind.QUANTIFIED, LineKind.PHRASE)
LIST_ENDING_KINDS = {LineKind.PROSE, *SECTION_KINDS}


class TooManyLinesError(DomainError):
    code = "too_many_lines"
    status_code = 422
    user_message = gettext_lazy("This recipe is too long. The limit is 200 ingredients.")


def parse_recipe_text(text: str, language: str) -> RecipeDraft:
    lines = [line for line in map(collapse_whitespace, text.splitlines()) if line]
    language = detect_language(lines, language)
    kinds = [classify_line(line, language) for line in lines]
    ingredient_indexes = find_ingredient_indexes(lines, kinds)
    first_index = min(ingredient_indexes, default=0)
    other_lines = [(index, line) for index, line in enumerate(lines) if index not in ingredient_indexes]
    titles = (line for index, line in other_lines if index < first_index and kinds[index] in LIST_KINDS)
    yields = (
        parse_yield(line, language)
        for index, line in other_lines
        if kinds[index] in (LineKind.YIELD, LineKind.INGREDIENT_HEADING) and mentions_servings(line, language)
    )
    step_kinds = (*LIST_KINDS, LineKind.PROSE)
    return build_draft(
        name=next(titles, ""),
        ingredient_texts=[lines[index] for index in sorted(ingredient_indexes)],
        steps=[line for index, line in other_lines if index > first_index and kinds[index] in step_kinds],
        yield_portions=next(filter(None, yields), None),
        language=language,
    )


def find_ingredient_indexes(lines: Sequence[str], kinds: Sequence[LineKind]) -> set[int]:
    """Return the indexes of the lines in each list that stands between paragraphs and outside the method."""
    indexes: set[int] = set()
    is_list_expected = LineKind.INGREDIENT_HEADING not in kinds
    for is_ending, group in groupby(range(len(lines)), key=lambda index: kinds[index] in LIST_ENDING_KINDS):
        run = list(group)
        run_kinds = [kinds[index] for index in run]
        if is_ending:
            is_list_expected &= not indexes or SECTION_KINDS.isdisjoint(run_kinds)
        elif LineKind.INGREDIENT_HEADING in run_kinds:
            is_list_expected = True
            indexes.update(select_list_items(run[run_kinds.index(LineKind.INGREDIENT_HEADING) :], lines, kinds))
        elif is_list_expected and LineKind.QUANTIFIED in run_kinds:
            start = run_kinds.index(LineKind.QUANTIFIED)
            while start > 0 and LineKind.PHRASE in kinds[: run[start - 1]] and not is_subtitle(lines[run[start - 1]]):
                start -= 1
            indexes.update(select_list_items(run[start:], lines, kinds))
    return indexes


def is_subtitle(line: str) -> bool:
    """Other phrases between the title and the first quantity are ingredients."""
    return line.startswith("(") or (" " in line and line.istitle())


def select_list_items(run: list[int], lines: Sequence[str], kinds: Sequence[LineKind]) -> list[int]:
    """Drop the short sentences that follow a list, and its group headings in capitals."""
    items = [index for index in run if kinds[index] in LIST_KINDS]
    if not any(kinds[index] is LineKind.QUANTIFIED and SENTENCE_END.search(lines[index]) for index in items):
        while items and is_short_instruction(lines[items[-1]], kinds[items[-1]]):
            items.pop()
    if all(lines[index].isupper() for index in items):
        return items
    return [index for index in items if kinds[index] is LineKind.QUANTIFIED or not lines[index].isupper()]


def is_short_instruction(line: str, kind: LineKind) -> bool:
    starts_sentence = line[0].isalpha() and not line[0].islower()
    return kind is LineKind.PHRASE and starts_sentence and SENTENCE_END.search(line) is not None


def build_draft(
    *, name: str, ingredient_texts: Sequence[str], steps: Sequence[str], yield_portions: int | None, language: str
) -> RecipeDraft:
    if not ingredient_texts:
        raise NoRecipeError("ingredient_texts is empty")
    if len(ingredient_texts) > MAX_LINE_COUNT:
        raise TooManyLinesError(f"{len(ingredient_texts)} ingredient_texts exceed {MAX_LINE_COUNT=}")
    return RecipeDraft(
        name=name[:MAX_NAME_LENGTH],
        lines=[parse_ingredient_line(text, language) for text in ingredient_texts],
        steps=[step for step in map(remove_step_number, steps) if step],
        yield_portions=yield_portions,
        language=language,
    )


def remove_step_number(step: str) -> str:
    step_number = STEP_NUMBER.match(step)
    return step[step_number.end() :] if step_number else step
