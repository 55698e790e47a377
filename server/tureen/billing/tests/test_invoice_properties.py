from decimal import Decimal

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from tureen.accounts.tests.factories import BusinessFactory
from tureen.billing.amounts import subtract_totals
from tureen.billing.models import Invoice
from tureen.billing.tax_summary.selectors import sum_tax_entries
from tureen.billing.tests.factories import (
    create_contracted_event,
    create_issued_credit_note,
    create_issued_invoice,
    pay_deposit,
)
from tureen.core.money import get_minor_unit
from tureen.events.models import TaxCategory
from tureen.events.pricing import calculate_event_totals
from tureen.events.tests.factories import EventChargeFactory

pytestmark = [pytest.mark.django_db, pytest.mark.parametrize("currency", ["JPY", "EUR", "BHD"])]

charges = st.tuples(st.decimals("0.5", 40, places=2), st.integers(-300, 9999), st.sampled_from(TaxCategory.values))
prices = st.tuples(st.integers(1, 5000), st.integers(500, 99_999), st.lists(charges, max_size=4))


def create_priced_event(currency, price):
    """Unit prices in `price` are counts of the currency's minor unit."""
    headcount, price_per_head, charge_rows = price
    minor_unit = get_minor_unit(currency)
    business = BusinessFactory(currency=currency, reduced_tax_rate=Decimal("13.5"))
    event = create_contracted_event(business, headcount=headcount, price_per_head=price_per_head * minor_unit)
    for quantity, unit_price, tax_category in charge_rows:
        EventChargeFactory(
            event=event, quantity=quantity, unit_price=unit_price * minor_unit, tax_category=tax_category
        )
    assume(calculate_event_totals(event).gross >= 10 * minor_unit)
    return event


@settings(max_examples=12)
@given(price=prices)
def test_line_nets_and_taxes_sum_to_the_event_total(currency, price):
    event = create_priced_event(currency, price)
    lines = create_issued_invoice(event).lines
    assert sum(line.net + line.tax for line in lines) == calculate_event_totals(event).gross


@settings(max_examples=12)
@given(price=prices)
def test_full_credit_note_cancels_its_invoice_exactly(currency, price):
    invoice = create_issued_invoice(create_priced_event(currency, price))
    assert create_issued_credit_note(invoice).totals == invoice.totals


@settings(max_examples=8)
@given(price=prices)
def test_tax_is_counted_once_after_deposit_credit_and_reissue(currency, price):
    event = create_priced_event(currency, price)
    pay_deposit(event)
    create_issued_invoice(event, Invoice.Kind.DEPOSIT)
    create_issued_credit_note(create_issued_invoice(event))
    create_issued_invoice(event)
    assert subtract_totals(calculate_event_totals(event), [sum_tax_entries(event.tax_entries.all())]).by_rate == ()
