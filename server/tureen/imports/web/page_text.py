"""Finds a recipe in the visible text of a page that has no structured data."""

import re
from itertools import takewhile
from typing import NamedTuple

from bs4 import BeautifulSoup, Tag

from tureen.imports.parsing.line_amount import is_only_amount
from tureen.imports.parsing.line_kinds import (
    MAX_PHRASE_LENGTH,
    SECTION_KINDS,
    LineKind,
    classify_heading,
    classify_line,
    count_quantified,
)
from tureen.imports.parsing.normalization import clean_text, normalize_text
from tureen.imports.parsing.yields import mentions_servings, parse_yield
from tureen.imports.web.text_blocks import MAX_ITEM_LENGTH, TextBlock, extract_blocks

MICRODATA_SELECTOR = "[itemprop=recipeIngredient], [itemprop=ingredients]"
CONTAINER_SELECTOR = ":is(div, section, ul, table):is([class*=ingredient i], [id*=ingredient i])"
MAX_SECTION_BLOCKS = 300
MAX_CANDIDATE_COUNT = 30
MAX_INTRODUCTION_BLOCKS = 12


class PageRecipe(NamedTuple):
    ingredient_texts: list[str]
    steps: list[str]
    yield_portions: int | None


def find_page_recipe(soup: BeautifulSoup, language: str) -> PageRecipe:
    blocks = extract_blocks(soup)
    headings = [
        classify_heading(normalize_text(text), language) if len(text) <= MAX_PHRASE_LENGTH else None
        for text, _ in blocks
    ]

    def list_sections(kind: LineKind, offset: int = 1) -> list[list[TextBlock]]:
        indexes = [index for index, heading in enumerate(headings) if heading is kind][:MAX_CANDIDATE_COUNT]
        return [blocks[max(index + offset, 0) : index + MAX_SECTION_BLOCKS] for index in indexes]

    candidates = [
        [],
        [clean_text(element.get_text(" ")) for element in soup.select(MICRODATA_SELECTOR, limit=MAX_SECTION_BLOCKS)],
        *(read_ingredient_list(section, language) for section in list_sections(LineKind.INGREDIENT_HEADING)),
        read_ingredient_containers(soup, language),
    ]
    methods = [read_steps(section, language) for section in list_sections(LineKind.METHOD_HEADING)]
    yields = (
        parse_yield(text, language)
        for section in list_sections(LineKind.INGREDIENT_HEADING, -MAX_INTRODUCTION_BLOCKS)
        for text, _ in section[: 2 * MAX_INTRODUCTION_BLOCKS]
        if classify_line(text, language) in (LineKind.YIELD, LineKind.INGREDIENT_HEADING)
        and mentions_servings(text, language)
    )
    return PageRecipe(
        ingredient_texts=max(candidates, key=lambda texts: count_quantified(list(dict.fromkeys(texts)), language)),
        steps=next(filter(None, methods), []),
        yield_portions=next(filter(None, yields), None),
    )


def read_ingredient_containers(soup: BeautifulSoup, language: str) -> list[str]:
    """Join the lists in the elements whose class names ingredients. A page can repeat one for another screen size."""
    containers = soup.select(CONTAINER_SELECTOR, limit=MAX_SECTION_BLOCKS)
    container_ids = set(map(id, containers))
    outermost = [element for element in containers if container_ids.isdisjoint(map(id, element.parents))]
    lists = (tuple(read_ingredient_list(extract_blocks(element), language)) for element in outermost)
    return [text for texts in dict.fromkeys(lists) for text in texts]


def attach_amounts(blocks: list[TextBlock], language: str) -> list[TextBlock]:
    """Rejoin a quantity and a name that are in separate elements of one row."""
    joined = blocks[:1]
    for block in blocks[1:]:
        previous = joined[-1]
        text = f"{previous.text} {block.text}"
        row = previous.element.parent
        is_row = row is block.element.parent and len(text) <= MAX_ITEM_LENGTH
        if row and is_row and is_only_amount(previous.text, language) != is_only_amount(block.text, language):
            joined[-1] = TextBlock(text, row)
        else:
            joined.append(block)
    return joined


def read_ingredient_list(blocks: list[TextBlock], language: str) -> list[str]:
    """Return the lines up to the method that have the same tag as the lines with a quantity."""
    items: list[tuple[TextBlock, LineKind]] = []
    quantified: list[Tag] = []
    for index, block in enumerate(attach_amounts(blocks[:MAX_SECTION_BLOCKS], language)):
        kind = classify_line(block.text, language)
        is_in_list = bool(quantified) and block.element.name == "li" and block.element.parent is quantified[-1].parent
        if quantified and (kind in SECTION_KINDS or (kind is LineKind.PROSE and not is_in_list)):
            break
        if not quantified and index > MAX_INTRODUCTION_BLOCKS:
            break
        if kind is LineKind.QUANTIFIED:
            quantified.append(block.element)
        if kind in (LineKind.QUANTIFIED, LineKind.PHRASE) or (kind is LineKind.PROSE and is_in_list):
            items.append((block, kind))
    tag_names = [element.name for element in quantified]
    item_tag = max(tag_names, key=tag_names.count, default=None)
    return [
        block.text
        for block, kind in items
        if block.element.name == item_tag and (kind is LineKind.QUANTIFIED or not is_heading_or_link(block))
    ]


def is_heading_or_link(block: TextBlock) -> bool:
    elements = block.element.select("a, b, button, strong, th, u", limit=MAX_CANDIDATE_COUNT)
    return block.text.isupper() or any(clean_text(element.get_text()) == block.text for element in elements)


def read_steps(blocks: list[TextBlock], language: str) -> list[str]:
    """Return the consecutive blocks that have the tag of the first paragraph."""
    paragraphs = (
        block for block in blocks[:MAX_INTRODUCTION_BLOCKS] if classify_line(block.text, language) is LineKind.PROSE
    )
    if (paragraph := next(paragraphs, None)) is None:
        return []
    step_tag = paragraph.element.name
    start = next(index for index, block in enumerate(blocks) if block.element.parent is paragraph.element.parent)
    return [block.text for block in takewhile(lambda block: block.element.name == step_tag, blocks[start:])]


def find_page_title(soup: BeautifulSoup) -> str:
    """Prefer the heading that the document title repeats, because a site's name can also be a first-level heading."""
    document_title = clean_text(soup.title.get_text()) if soup.title else ""
    headings = [text for element in soup.select("h1") if (text := clean_text(element.get_text(" ")))]
    main_part = max(re.split(r" [|–—»•-] ", document_title), key=len)
    repeated_headings = [text for text in headings if text.casefold() in document_title.casefold()]
    return max(repeated_headings, key=len, default="") or next(iter(headings), main_part)
