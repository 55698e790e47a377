"""Reads XLSX files, UTF-8 CSV files and pasted text as tables of strings."""

import csv
import io
import re
import string
import unicodedata
import zipfile
import zlib
from collections.abc import Callable, Iterable, Iterator, Sequence, Set
from contextlib import closing
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError
from tureen.core.text import collapse_whitespace

MAX_ROWS = 20_000
MAX_COLUMNS = 100
MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024
MAX_XLSX_ROW_NUMBER = 1_048_576
HEADER_SEARCH_ROW_COUNT = 20
DELIMITERS = "\t;,|"
ZIP_SIGNATURE = b"PK\x03\x04"
TOTAL_ROW_PATTERN = re.compile(
    r"(?:(?:grand )?total|totale|totaal|totalt|summe|gesamt|summa|i alt|razem|toplam"
    r"|итого|всего|المجموع|الإجمالي|कुल|合計|합계|合计|总计)\W*\d[\W\d]*",
    re.IGNORECASE,
)


class UnreadableSpreadsheetError(DomainError):
    code = "unreadable_spreadsheet"
    status_code = 422
    user_message = gettext_lazy("We couldn’t read this file. Save it as XLSX or as CSV UTF-8 and try again.")


class UnclosedQuoteError(UnreadableSpreadsheetError):
    user_message = gettext_lazy("A quotation mark in this list is never closed. Remove it and try again.")


class SpreadsheetTooLargeError(DomainError):
    code = "spreadsheet_too_large"
    status_code = 413
    user_message = gettext_lazy("This list is too large. The limit is 20,000 rows, 100 columns and 50 MB unpacked.")


@dataclass(frozen=True)
class TableSchema:
    identify_column: Callable[[str], str | None]  # Returns the column name for a heading, or None if it is unknown.
    key_columns: Set[str]  # A header row has at least one of these.

    def count_known_headings(self, cells: list[str]) -> int:
        columns = {self.identify_column(cell.strip()) for cell in cells[:MAX_COLUMNS]} - {None}
        return 0 if columns.isdisjoint(self.key_columns) else len(columns)


class TableRow(NamedTuple):
    number: int  # As a spreadsheet shows it, counting from 1.
    tab_separated_cells: str  # A string for each cell would take ten times the size of a wide file.

    @property
    def cells(self) -> list[str]:
        return self.tab_separated_cells.split("\t")


@dataclass(frozen=True)
class Table:
    """The non-empty rows below the header. Without a header, `headings` and `columns` are empty."""

    headings: list[str]
    columns: list[str | None]
    rows: list[TableRow]

    def get_cells(self, row: TableRow, column: str | None) -> list[tuple[str, str]]:
        """Return the heading and value of each non-empty cell of `row` in the columns identified as `column`."""
        cells = zip(self.columns, self.headings, row.cells, strict=False)
        return [(heading, value) for name, heading, value in cells if name == column and value]

    def get_value(self, row: TableRow, column: str) -> str:
        for name, value in zip(self.columns, row.cells, strict=False):
            if name == column and value:
                return collapse_whitespace(value)
        return ""


def read_tables(content: bytes, schema: TableSchema) -> list[Table]:
    """Return a table for each visible sheet that has a header, or for the first sheet with rows if none has."""
    if content.startswith(ZIP_SIGNATURE):
        tables = [split_header(rows, schema) for rows in read_sheets(content) if rows]
        return require_row_limit([table for table in tables if table.headings] or tables[:1])
    try:
        return [parse_table(content.decode("utf-8-sig"), schema)]
    except UnicodeDecodeError as error:
        raise UnreadableSpreadsheetError("content is neither a ZIP archive nor UTF-8 text") from error


def parse_table(text: str, schema: TableSchema) -> Table:
    """Split `text` at the delimiter that reveals the most known headings or, failing that, splits the most rows."""
    if "\0" in text:
        raise UnreadableSpreadsheetError("text contains a NUL character")

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        records = list(islice(filter(any, split_records(text, delimiter)), HEADER_SEARCH_ROW_COUNT))
        return max(map(schema.count_known_headings, records), default=0), sum(len(record) > 1 for record in records)

    try:
        delimiter = max(DELIMITERS, key=score_delimiter)
        # The reader returns the appended NUL as its own row unless an unclosed quote has consumed the rest of the text.
        *rows, last_row = collect_rows(split_records(f"{text}\n\0", delimiter))
    except csv.Error as error:
        raise UnreadableSpreadsheetError(f"text is not valid CSV: {error}") from error
    if last_row.cells != ["\0"]:
        raise UnclosedQuoteError(f"row number={last_row.number} has an unclosed quote")
    return require_row_limit([split_header(rows, schema)])[0]


def split_records(text: str, delimiter: str) -> Iterator[list[str]]:
    lines = io.TextIOWrapper(io.BytesIO(text.encode()), "utf-8", newline="")  # StringIO takes 4 bytes per character.
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True)


def read_sheets(content: bytes) -> list[list[TableRow]]:
    import openpyxl  # Loaded on first use to keep idle processes small.

    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            uncompressed_bytes = sum(member.file_size for member in archive.infolist())
        if uncompressed_bytes > MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetTooLargeError(f"{uncompressed_bytes=} exceeds {MAX_UNCOMPRESSED_BYTES=}")
        with closing(openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
            # Explicit bounds, because some programs declare a sheet's dimensions as a single cell.
            return [
                collect_rows(sheet.iter_rows(max_row=MAX_XLSX_ROW_NUMBER, max_col=MAX_COLUMNS + 1, values_only=True))
                for sheet in workbook.worksheets
                if sheet.sheet_state == "visible"
            ]
    except (zipfile.BadZipFile, zlib.error, LookupError, OSError, SyntaxError, TypeError, ValueError) as error:
        raise UnreadableSpreadsheetError(f"content is not a valid XLSX workbook: {error!r}") from error


def format_cell(value: object) -> str:
    """Trim the lines of a cell, and keep its line breaks, which can separate the items of a list."""
    if value is None:
        return ""
    lines = unicodedata.normalize("NFC", str(value)).splitlines()
    return "\n".join(filter(None, map(collapse_whitespace, lines)))


def collect_rows(records: Iterable[Sequence[object]]) -> list[TableRow]:
    rows = []
    for number, record in enumerate(records, start=1):
        cells = [format_cell(value) for value in record] if any(record) else []
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            rows.append(TableRow(number, "\t".join(cells)))  # `format_cell` leaves no tab in a cell.
        if len(rows) > MAX_ROWS + HEADER_SEARCH_ROW_COUNT or len(cells) > MAX_COLUMNS:
            raise SpreadsheetTooLargeError(f"row {number=} exceeds {MAX_ROWS=} or {MAX_COLUMNS=}")
    return rows


def require_row_limit(tables: list[Table]) -> list[Table]:
    if (row_count := sum(len(table.rows) for table in tables)) > MAX_ROWS:
        raise SpreadsheetTooLargeError(f"{row_count=} exceeds {MAX_ROWS=}")
    return tables


def remove_non_data_rows(rows: list[TableRow]) -> list[TableRow]:
    """Drop rows of punctuation, such as "-----" or a Markdown fence, and a last row of "Total" and numbers."""
    rows = [row for row in rows if "".join(row.cells).strip(string.punctuation)]
    has_total = rows and TOTAL_ROW_PATTERN.fullmatch(" ".join(rows[-1].cells).strip())
    return rows[:-1] if has_total else rows


def split_header(rows: list[TableRow], schema: TableSchema) -> Table:
    """Take the widest row with the most known headings as the header, and drop the title rows above it."""
    rows = remove_non_data_rows(rows)
    scores = [(schema.count_known_headings(row.cells), len(row.cells)) for row in rows[:HEADER_SEARCH_ROW_COUNT]]
    heading_count, header_width = max(scores, default=(0, 0))
    if heading_count == 0:
        return Table([], [], rows)
    index = scores.index((heading_count, header_width))
    # One known word can also be data, such as a guest called "Guest". It is a header only below narrower rows.
    if heading_count == 1 and any(len(row.cells) >= header_width for row in rows[:index]):
        return Table([], [], rows)
    header, *body = rows[index:]
    column_count = max(len(row.cells) for row in rows[index:])
    headings = header.cells + [""] * (column_count - header_width)
    # A printed list repeats its header on each page.
    data_rows = [row for row in body if header_width == 1 or row.cells != header.cells]
    return Table(headings, [schema.identify_column(heading) for heading in headings], data_rows)
