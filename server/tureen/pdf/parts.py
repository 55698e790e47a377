"""Splits a long document. WeasyPrint holds every box until it writes the PDF, so parts bound its memory."""

from collections.abc import Sequence
from typing import TypeVar

SPLIT_POINT = "<!-- split point -->"
MAX_PART_LENGTH = 90_000  # Characters of HTML, which take about 30 MB to lay out.

Item = TypeVar("Item")


def split_into_batches(items: Sequence[Item], batch_size: int) -> list[Sequence[Item]]:
    return [items[start : start + batch_size] for start in range(0, len(items), batch_size)]


def split_html(html: str) -> list[str]:
    """Return HTML documents that each start with the text before the first SPLIT_POINT. End tags are implied."""
    head, *sections = html.partition("</body>")[0].split(SPLIT_POINT)
    bodies = [""]
    for section in filter(str.strip, sections):
        if bodies[-1] and len(bodies[-1]) + len(section) > MAX_PART_LENGTH:
            bodies.append("")
        bodies[-1] += section
    return [head + body for body in bodies]
