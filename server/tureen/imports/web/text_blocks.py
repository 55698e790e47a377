"""Flattens HTML to the lines that a reader sees."""

from collections.abc import Iterator
from itertools import groupby
from typing import NamedTuple

from bs4.element import NavigableString, Tag

from tureen.imports.parsing.normalization import clean_text

HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
ITEM_TAGS = {"li", "tr"}
BLOCK_TAGS = {*HEADING_TAGS, *ITEM_TAGS, "p", "div", "section", "article", "dl", "dt", "dd", "summary", "body"}
IGNORED_TAGS = {"head", "script", "style", "noscript", "template", "svg", "nav", "footer", "select", "textarea"}
MAX_ITEM_LENGTH = 300


class TextBlock(NamedTuple):
    text: str
    element: Tag


def iterate_strings(root: Tag) -> Iterator[TextBlock]:
    """Yield each visible string with the block that holds it. A list item or table row is one block."""
    pending: list[tuple[object, Tag]] = [(root, root)]
    while pending:
        node, block = pending.pop()
        if type(node) is NavigableString:
            yield TextBlock(node.replace("\n", " "), block)
        elif isinstance(node, Tag) and node.name not in IGNORED_TAGS:
            if node.name in ITEM_TAGS or (node.name in BLOCK_TAGS and not is_short_item(block)):
                block = node
            if node.name not in ("a", "b", "i", "em", "strong", "sub"):
                yield TextBlock("\n" if node.name == "br" else " ", block)
            pending.extend((child, block) for child in reversed(node.contents))


def is_short_item(element: Tag) -> bool:
    """Distinguish an item from a table row or list item that lays out a whole page."""
    if element.name not in ITEM_TAGS:
        return False
    length = 0
    for text in element.stripped_strings:
        length += len(text)
        if length > MAX_ITEM_LENGTH:
            return False
    return True


def extract_blocks(root: Tag) -> list[TextBlock]:
    blocks = []
    for _, group in groupby(iterate_strings(root), key=lambda string: id(string.element)):
        strings = list(group)
        lines = map(clean_text, "".join(string.text for string in strings).split("\n"))
        blocks += [TextBlock(line, strings[0].element) for line in lines if line]
    return blocks
