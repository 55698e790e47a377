import csv
import io
from collections.abc import Iterable, Sequence

CSV_CONTENT_TYPE = "text/csv"
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")


def escape_cell(value: object) -> object:
    """Prefix an apostrophe to a string that a spreadsheet would evaluate. Numbers and dates are unchanged."""
    return f"'{value}" if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES) else value


def render_csv(rows: Iterable[Sequence[object]]) -> bytes:
    """Return `rows` as UTF-8 with the byte order mark that Excel needs to detect the encoding."""
    output = io.StringIO()
    csv.writer(output).writerows(map(escape_cell, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")
