import io
import zipfile

import pytest

from tests.support.files import build_workbook
from tureen.core import spreadsheets
from tureen.core.spreadsheets import SpreadsheetTooLargeError, TableSchema, UnreadableSpreadsheetError, read_tables

SCHEMA = TableSchema(lambda heading: {"name": "name", "note": "note"}.get(heading.lower()), key_columns={"name"})
EXPECTED_VALUES = [("Zoë", "nuts, eggs"), ("Ben", "")]


def read_values(content):
    tables = read_tables(content, SCHEMA)
    return [(table.get_value(row, "name"), table.get_value(row, "note")) for table in tables for row in table.rows]


@pytest.mark.parametrize(
    "text",
    [
        'Name,Note\nZoë,"nuts, eggs"\nBen,',
        "\ufeffNAME;NOTE\r\nZoë;nuts, eggs\r\nBen;\r\n",
        "note\tname\rnuts, eggs\tZoë\r\tBen",
        "sep=;\nDinner, final list;;\n;;\n;Name;Note\n;Zoë;nuts, eggs\n;;\n;Name;Note\n;Ben\n\n",
        ' Name , Note \n Zoë\u00a0, "nuts,  eggs"\nBen',
        '```csv\nName,Note\nZoë,"nuts, eggs"\nBen\n```',
        'Name,Note\nZoë,"nuts,\teggs"\nBen',
        "| Name | Note |\n| --- | :-- |\n| Zoë | nuts, eggs |\n| Ben | |",
    ],
)
def test_csv_variants_give_the_same_values(text):
    assert read_values(text.encode()) == EXPECTED_VALUES


@pytest.mark.parametrize("total_row", ["Total,2", "TOTAL: 2", ",Итого,2"])
def test_total_in_the_last_row_is_dropped(total_row):
    assert read_values(f'Name,Note\nZoë,"nuts, eggs"\nBen\n{total_row}'.encode()) == EXPECTED_VALUES


@pytest.mark.parametrize("row", [("Total 0% yoghurt", ""), ("Summa", "no nuts"), ("Summa", "")])
def test_name_that_resembles_a_total_is_kept(row):
    assert read_values(f"Name,Note\n{','.join(row)}".encode()) == [row]


def test_every_sheet_with_a_header_is_read():
    content = build_workbook(
        [["Instructions"]], [["Title"], [], ["Name", "Note"], ["Zoë", "nuts, eggs"]], [["Name"], ["Ben"]]
    )
    assert read_values(content) == EXPECTED_VALUES


def test_rows_keep_their_spreadsheet_numbers():
    assert [row.number for row in read_tables(b"Title\nName,Note\n\nBen", SCHEMA)[0].rows] == [4]


def test_value_that_equals_a_heading_does_not_drop_the_rows_above():
    assert len(read_tables(b"Ann\nName\nBen", SCHEMA)[0].rows) == 3


@pytest.mark.parametrize(
    "content", ["Name\nZoë".encode("cp1252"), "Name".encode("utf-16-le"), b"PK\x03\x04broken", b'Name\n"Ann\nBen']
)
def test_unreadable_content_is_refused(content):
    with pytest.raises(UnreadableSpreadsheetError):
        read_tables(content, SCHEMA)


def test_row_limit_is_inclusive():
    assert len(read_values(b"Name\n" + b"Ann\n" * spreadsheets.MAX_ROWS)) == spreadsheets.MAX_ROWS


@pytest.mark.parametrize("content", [b"Name\n" + b"Ann\n" * 20_001, b"Name" + b",x" * 100], ids=["rows", "columns"])
def test_table_past_a_limit_is_refused(content):
    with pytest.raises(SpreadsheetTooLargeError):
        read_tables(content, SCHEMA)


def test_archive_past_the_uncompressed_limit_is_refused():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("sheet.xml", bytes(spreadsheets.MAX_UNCOMPRESSED_BYTES + 1))
    with pytest.raises(SpreadsheetTooLargeError):
        read_tables(output.getvalue(), SCHEMA)
