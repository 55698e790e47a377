from decimal import Decimal

import pytest

from tests.support.files import build_workbook
from tureen.imports.price_lists.reading import PriceListOptions, read_price_list


def read_quotes(content, mapping=None, **options):
    content = content.encode() if isinstance(content, str) else content
    return read_price_list(content, PriceListOptions(mapping or {}, **options)).quotes


@pytest.mark.parametrize(
    "text",
    [
        "Item,Pack size,Price\nRice,2.5 kg,1234.50",
        "Item;Pack size;Price\nRice;2,5 kg;1.234,50",
        'Valley Foods price list\n\nITEM,PACK_SIZE,PRICE (EUR)\n,,\nRice,2.5KG,"€1,234.50"\n\n',
        "Artikel\tBezeichnung\tInhalt\tEinheit\tPreis\n17\tRice\t2,500\tkg\t1 234,50 €",
        "Product,Pack,Size,Unit,Unit price,Case price\nRice,5,0.5,kg,246.90,1234.50",
        "Name,Weight (kg),Cost\nRice,2.5,1.2345E+03",
    ],
)
def test_layouts_give_the_same_quote(text):
    (quote,) = read_quotes(text)
    assert (quote.name, quote.measure, quote.price) == ("Rice", (Decimal("2.5"), "kg"), Decimal("1234.5"))


@pytest.mark.parametrize(
    ("pack", "quantity", "unit"),
    [
        ("6 x 400g", "2400", "g"),
        ("75cl×12", "9000", "ml"),
        ("25 kg sack", "25", "kg"),
        ("15 dozen", "180", "each"),
        ("box 30 pcs", "30", "each"),
        ("10 lb", "4535.9237", "g"),
        ("5 кг", "5", "kg"),
    ],
)
def test_reads_pack_sizes(pack, quantity, unit):
    assert read_quotes(f"Item,Pack size,Price\nRice,{pack},9")[0].measure == (Decimal(quantity), unit)


@pytest.mark.parametrize("text", ["Item,Size,Price per kg\nRice,5 kg,2", "Item,Size,Price\nRice,5 kg,€2/kg"])
def test_price_per_unit_is_not_divided_by_the_pack(text):
    assert read_quotes(text)[0].measure == (1, "kg")


@pytest.mark.parametrize(
    ("pack", "price", "quoted_value"),
    [
        ("1 kg", "1.234", "1.234"),
        ("1 kg", "ask", "ask"),
        ("1 kg", "-4", "-4"),
        ("1 kg", "(4)", "(4)"),
        ("1 kg", "1.2.3", "1.2.3"),
        ("1 kg", "85p", "85p"),
        ("crate", "4", "crate"),
        ("2-3 kg", "4", "2-3 kg"),
        ("0 kg", "4", "0 kg"),
    ],
)
def test_unreadable_cell_is_reported_with_its_row(pack, price, quoted_value):
    (quote,) = read_quotes(f"Item,Pack size,Price\n\nRice,{pack},{price}")
    assert quote.row_number == 3
    assert f"“{quoted_value}”" in quote.error


@pytest.mark.parametrize(("separator", "expected"), [(".", "1.234"), (",", "1234")])
def test_separator_option_resolves_an_ambiguous_number(separator, expected):
    assert read_quotes("Item,Unit,Price\nRice,kg,1.234", decimal_separator=separator)[0].price == Decimal(expected)


@pytest.mark.parametrize("size", ["", "n/a"])
def test_missing_pack_size_is_not_one_unit(size):
    assert "how much" in read_quotes(f"Item,Pack size,Unit,Price\nRice,{size},kg,40")[0].error


def test_other_rows_resolve_an_ambiguous_number():
    assert read_quotes("Item;Unit;Price\nSaffron;kg;1.234\nRice;kg;2,50")[0].price == 1234


def test_unquoted_decimal_comma_is_rejected():
    assert "“2,50”" in read_quotes("Item,Unit,Price\nRice,kg,2,50")[0].error


def test_numeric_workbook_cell_is_not_ambiguous():
    content = build_workbook([["Item", "Pack size", "Price"], ["Rice", "2,5 kg", 1.234]])
    assert read_quotes(content)[0].price == Decimal("1.234")


def test_mapping_reads_a_file_without_a_header():
    (quote,) = read_quotes("4.50,Rice,2 kg", {"pack_price": 0, "name": 1, "pack_size": 2})
    assert (quote.name, quote.price) == ("Rice", Decimal("4.5"))
