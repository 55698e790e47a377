"""Converts a CSV or XLSX file to quotes, without looking at the price book."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.core.api.fields import MAX_AMOUNT
from tureen.core.csv_export import escape_cell
from tureen.core.errors import DomainError
from tureen.core.spreadsheets import ZIP_SIGNATURE, Table, TableRow, read_tables
from tureen.core.text import collapse_whitespace
from tureen.imports.price_lists.cells import (
    Measure,
    RejectedRowError,
    build_number_error,
    find_unit,
    infer_common_separator,
    parse_pack,
    parse_price,
)
from tureen.imports.price_lists.columns import (
    PRICE_COLUMNS,
    PRICE_LIST_SCHEMA,
    ColumnMapping,
    detect_mapping,
    get_heading_remark,
)

PACK_COLUMNS = ("pack_count", "pack_size", "unit")
MAX_CELL_LENGTH = 200


class EmptyPriceListError(DomainError):
    code = "empty_price_list"
    status_code = 422
    user_message = gettext_lazy("This file has no rows to import.")


@dataclass(frozen=True)
class PriceListOptions:
    mapping: ColumnMapping  # Empty to detect it from the headings.
    decimal_separator: str | None = None
    supplier: str = ""  # For the rows that name none.
    adds_new: bool = True


@dataclass(frozen=True, slots=True)
class Quote:
    row_number: int
    name: str
    supplier: str
    price: Decimal | None = None
    measure: Measure | None = None  # What `price` buys. None if the row has neither a pack size nor a unit.
    is_pack_price: bool = False
    error: str = ""


@dataclass(frozen=True)
class PriceList:
    table: Table  # The first sheet, which `mapping` describes.
    mapping: ColumnMapping
    quotes: list[Quote]


def is_mapping_complete(mapping: ColumnMapping) -> bool:
    return "name" in mapping and any(column in mapping for column in PRICE_COLUMNS)


def read_price_list(content: bytes, options: PriceListOptions) -> PriceList:
    tables = [table for table in read_tables(content, PRICE_LIST_SCHEMA) if table.rows]
    if not tables:
        raise EmptyPriceListError("content has no data rows")
    first_mapping = options.mapping or detect_mapping(tables[0].headings)
    quotes: list[Quote] = []
    for table in tables:
        mapping = first_mapping if table.headings == tables[0].headings else detect_mapping(table.headings)
        if is_mapping_complete(mapping):
            quotes += QuoteReader(table, mapping, options, is_workbook=content.startswith(ZIP_SIGNATURE)).read_quotes()
    return PriceList(tables[0], first_mapping, quotes)


def get_cell(cells: list[str], index: int | None) -> str:
    return collapse_whitespace(cells[index]) if index is not None and index < len(cells) else ""


def unescape_cell(text: str) -> str:
    return text[1:] if escape_cell(text[1:]) == text else text


def build_pack_error(text: str) -> RejectedRowError:
    message = _("We can’t tell how much “%(value)s” is. Give a pack size such as 25 kg, 6 x 400 g or 30 pcs.")
    return RejectedRowError(f"{text=} has no pack size in a known unit", user_message=message % {"value": text})


class QuoteReader:
    def __init__(self, table: Table, mapping: ColumnMapping, options: PriceListOptions, *, is_workbook: bool) -> None:
        self.table = table
        self.mapping = mapping
        self.default_supplier = options.supplier
        price_separator = self.infer_separator(PRICE_COLUMNS, is_workbook)
        pack_separator = self.infer_separator(PACK_COLUMNS, is_workbook)
        self.price_separator = price_separator or options.decimal_separator or pack_separator
        self.pack_separator = pack_separator or options.decimal_separator or price_separator
        remarks = {column: get_heading_remark(get_cell(table.headings, index)) for column, index in mapping.items()}
        self.heading_units = {column: remark for column, remark in remarks.items() if find_unit(remark)}

    def infer_separator(self, columns: tuple[str, ...], is_workbook: bool) -> str | None:
        cells = {self.get_text(row, column)[:MAX_CELL_LENGTH] for row in self.table.rows for column in columns}
        # A workbook's numeric cells are always read with a point.
        has_numeric_cell = is_workbook and any("." in cell and cell.replace(".", "", 1).isdigit() for cell in cells)
        return infer_common_separator(cells) or ("." if has_numeric_cell else None)

    def get_text(self, row: TableRow, column: str) -> str:
        return get_cell(row.cells, self.mapping.get(column))

    def read_quotes(self) -> Iterator[Quote]:
        for row in self.table.rows:
            name = unescape_cell(self.get_text(row, "name"))[:MAX_CELL_LENGTH]
            supplier = unescape_cell(self.get_text(row, "supplier"))[:MAX_CELL_LENGTH] or self.default_supplier
            try:
                self.check_cells(row)
                yield Quote(row.number, name, supplier, *self.read_price(row))
            except RejectedRowError as error:
                yield Quote(row.number, name, supplier, error=str(error.user_message))

    def check_cells(self, row: TableRow) -> None:
        if not self.get_text(row, "name"):
            raise RejectedRowError(f"{row.number=} has no name", user_message=_("This row has no ingredient name."))
        if any(len(self.get_text(row, column)) > MAX_CELL_LENGTH for column in self.mapping):
            message = _("A cell in this row is too long. The limit is 200 characters.")
            raise RejectedRowError(f"a cell of {row.number=} exceeds {MAX_CELL_LENGTH=}", user_message=message)
        # An unquoted decimal comma in a comma-separated file splits a price over two cells.
        last_index = len(row.cells) - 1
        has_blank_heading = last_index < len(self.table.headings) and not self.table.headings[last_index]
        has_extra_cell = has_blank_heading and last_index not in self.mapping.values()
        if has_extra_cell and all(map(str.isdigit, row.cells[-2:])):
            raise build_number_error(",".join(row.cells[-2:])[:MAX_CELL_LENGTH])

    def read_price(self, row: TableRow) -> tuple[Decimal | None, Measure | None, bool]:
        column = next((column for column in PRICE_COLUMNS if self.get_text(row, column)), None)
        if column is None:
            return None, None, False
        price, measure = parse_price(self.get_text(row, column), self.price_separator)
        if price > MAX_AMOUNT:
            raise build_number_error(self.get_text(row, column))
        if measure is not None:
            return price, measure, False
        cells = [cell for cell in self.list_pack_cells(row, column) if cell]
        measure = parse_pack(cells, self.pack_separator)
        if cells and measure is None:
            raise build_pack_error(" ".join(cells))
        return price, measure, column == "pack_price" and any(map(str.isdigit, "".join(cells)))

    def list_pack_cells(self, row: TableRow, price_column: str) -> list[str]:
        if price_column == "unit_cost":
            return [self.heading_units.get("unit_cost") or self.get_text(row, "unit")]
        count, size, unit = (self.get_text(row, column) for column in PACK_COLUMNS)
        # A unit beside a missing size must not turn the price of a sack into the price of one kilogram.
        if "pack_size" in self.mapping and not re.search(r"\d", size or count + unit) and not find_unit(size):
            raise build_pack_error(size or self.get_text(row, "name"))
        return [count, size, unit, self.heading_units.get("pack_size", "")]
