from decimal import Decimal

from hypothesis import assume, given
from hypothesis import strategies as st

from tureen.billing.amounts import prorate_totals, subtract_totals
from tureen.core.money import get_minor_unit, round_money
from tureen.core.tax import TaxableLine, calculate_totals

currencies = st.sampled_from(["JPY", "EUR", "BHD"])
taxable_lines = st.builds(
    TaxableLine,
    quantity=st.decimals("0.001", 5000, places=3),
    unit_price=st.decimals(0, 10_000, places=3),
    tax_rate=st.sampled_from([Decimal(0), Decimal(7), Decimal("8.875"), Decimal(23)]),
)


@st.composite
def draw_partial_amounts(draw):
    currency = draw(currencies)
    totals = calculate_totals(draw(st.lists(taxable_lines, min_size=1, max_size=6)), currency)
    assume(totals.gross > 0)
    return totals, round_money(totals.gross * draw(st.decimals(0, 1, places=4)), currency), currency


@given(draw_partial_amounts())
def test_prorated_net_and_tax_sum_to_the_amount(arguments):
    totals, amount, currency = arguments
    part = prorate_totals(totals, amount, currency)
    assert part.net + part.tax == amount


@given(draw_partial_amounts())
def test_prorated_amounts_are_whole_minor_units(arguments):
    minor_unit = get_minor_unit(arguments[2])
    assert all(part.net % minor_unit == part.tax % minor_unit == 0 for part in prorate_totals(*arguments).by_rate)


@given(draw_partial_amounts())
def test_a_part_and_its_remainder_cancel_the_totals(arguments):
    totals, amount, currency = arguments
    part = prorate_totals(totals, amount, currency)
    remainder = prorate_totals(subtract_totals(totals, [part]), totals.gross - amount, currency)
    assert subtract_totals(totals, [part, remainder]).by_rate == ()
