"""Runs ingredient-parser in a child process that exits when idle, because its models and imports take 70 MB.

The child imports this module, so it must not import Django.
"""

from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple

IDLE_TIMEOUT_SECONDS = 15 * 60

# loky keeps one child for each thread that calls it, so every request thread calls it through this one.
DISPATCH_EXECUTOR = ThreadPoolExecutor(max_workers=1)


class TaggedLine(NamedTuple):
    name: str  # Without size and preparation.
    has_unit: bool


def tag_english_line(line: str) -> TaggedLine:
    return DISPATCH_EXECUTOR.submit(call_child_process, line).result()


def call_child_process(line: str) -> TaggedLine:
    from loky import get_reusable_executor  # Loaded on first use to keep idle processes small.

    executor = get_reusable_executor(max_workers=1, timeout=IDLE_TIMEOUT_SECONDS)
    tagged_line: TaggedLine = executor.submit(run_tagger, line).result()
    return tagged_line


def run_tagger(line: str) -> TaggedLine:
    from ingredient_parser import parse_ingredient  # Only the child process loads it.

    try:
        parsed = parse_ingredient(line, separate_names=False, string_units=True)
    except (ArithmeticError, LookupError, ValueError):  # Raised for malformed numbers such as "1/0".
        return TaggedLine("", has_unit=False)
    has_unit = any(getattr(amount, "unit", "") for amount in parsed.amount[:1])
    return TaggedLine(" ".join(name.text for name in parsed.name), has_unit)
