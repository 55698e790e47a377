from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tureen.core.money import get_minor_unit, round_money
from tureen.core.tax import TaxableLine, calculate_totals

CURRENCIES = st.sampled_from(["JPY", "EUR", "BHD"])
LINES = st.lists(
    st.builds(
        TaxableLine,
        quantity=st.decimals(min_value=0, max_value=5000, places=3),
        unit_price=st.decimals(min_value=-1000, max_value=100_000, places=3),
        tax_rate=st.sampled_from([Decimal(0), Decimal(7), Decimal("13.5"), Decimal(23)]),
    ),
    max_size=10,
)


def build_line(quantity, unit_price, tax_rate):
    return TaxableLine(Decimal(quantity), Decimal(unit_price), Decimal(tax_rate))


@pytest.mark.parametrize(
    ("lines", "currency", "expected_tax", "expected_gross"),
    [
        ([build_line(1, "10.05", 10)] * 3, "EUR", "3.02", "33.17"),
        ([build_line(25, "12.50", 9)], "EUR", "28.13", "340.63"),
        ([build_line(33, 3333, 10)], "JPY", "10999", "120988"),
        ([build_line(3, "1.115", 10)], "BHD", "0.335", "3.680"),
    ],
)
def test_tax_is_rounded_half_up_once_per_rate(lines, currency, expected_tax, expected_gross):
    totals = calculate_totals(lines, currency)
    assert (totals.tax, totals.gross) == (Decimal(expected_tax), Decimal(expected_gross))


def test_totals_are_split_by_rate():
    totals = calculate_totals([build_line(1, 200, 19), build_line(1, 1000, 7)], "EUR")
    assert [(total.tax_rate, total.net, total.tax) for total in totals.by_rate] == [(7, 1000, 70), (19, 200, 38)]


@given(LINES, CURRENCIES)
def test_gross_is_a_whole_number_of_minor_units(lines, currency):
    assert calculate_totals(lines, currency).gross % get_minor_unit(currency) == 0


@given(LINES, CURRENCIES)
def test_line_nets_plus_tax_equal_gross(lines, currency):
    totals = calculate_totals(lines, currency)
    assert sum(round_money(line.quantity * line.unit_price, currency) for line in lines) + totals.tax == totals.gross


@given(LINES, CURRENCIES)
def test_tax_is_within_half_a_minor_unit_of_the_exact_value(lines, currency):
    for total in calculate_totals(lines, currency).by_rate:
        assert abs(total.tax - total.net * total.tax_rate / 100) <= get_minor_unit(currency) / 2
