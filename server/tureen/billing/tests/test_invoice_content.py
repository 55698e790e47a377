from datetime import date
from decimal import Decimal

import pytest

from tests.support.rows import update_row
from tureen.accounts.tests.factories import BusinessFactory
from tureen.billing.invoices.issuing import InvoiceNotAllowedError
from tureen.billing.models import Invoice
from tureen.billing.tests.factories import (
    create_contracted_event,
    create_draft_invoice,
    create_issued_credit_note,
    create_issued_invoice,
    create_two_rate_event,
    get_billing_summary,
    issue_draft,
    list_taxes,
    pay_deposit,
    request_deposit,
)
from tureen.events.models import Event, TaxCategory
from tureen.events.tests.factories import EventChargeFactory

pytestmark = pytest.mark.django_db
DEPOSIT = Invoice.Kind.DEPOSIT


def test_tax_is_rounded_once_per_rate():
    price = Decimal("10.05")
    event = create_contracted_event(BusinessFactory(reduced_tax_rate=Decimal(10)), headcount=1, price_per_head=price)
    EventChargeFactory.create_batch(2, event=event, quantity=1, unit_price=price, tax_category=TaxCategory.REDUCED)
    totals = create_issued_invoice(event).totals
    assert (totals.tax, totals.gross) == (Decimal("3.02"), Decimal("33.17"))


def test_yen_invoice_and_deposit_have_no_decimals():
    business = BusinessFactory(country="JP", currency="JPY", reduced_tax_rate=Decimal(10))
    event = create_contracted_event(business, headcount=33, price_per_head=Decimal(3333))
    assert request_deposit(event).amount == 36_296
    totals = create_issued_invoice(event).totals
    assert (totals.tax, totals.gross) == (10_999, 120_988)


def test_deposit_invoice_splits_the_tax_by_rate():
    event = create_two_rate_event()
    pay_deposit(event)
    invoice = create_issued_invoice(event, DEPOSIT)
    assert (invoice.totals.gross, list_taxes(invoice)) == (Decimal("392.40"), [21, Decimal("11.40")])


def test_final_invoice_deducts_the_deposit_invoice_by_rate():
    event = create_two_rate_event()
    pay_deposit(event)
    create_issued_invoice(event, DEPOSIT)
    invoice = create_issued_invoice(event)
    assert (invoice.totals.gross, list_taxes(invoice)) == (Decimal("915.60"), [49, Decimal("26.60")])
    assert (invoice.prepayments, invoice.amount_due) == ([], Decimal("915.60"))


def test_final_tax_is_the_event_tax_less_the_deposit_tax(business):
    event = create_contracted_event(business, headcount=10, price_per_head=Decimal("18.50"))
    pay_deposit(event)
    deposit, final = create_issued_invoice(event, DEPOSIT).totals, create_issued_invoice(event).totals
    assert (deposit.gross, deposit.tax) == (Decimal("60.50"), 5)
    assert (final.gross, final.tax) == (Decimal("141.15"), Decimal("11.65"))


def test_uninvoiced_deposit_is_a_payment_below_the_total(event):
    pay_deposit(event, date(2026, 12, 7))
    invoice = create_issued_invoice(event)
    assert [(item.paid_on, item.amount) for item in invoice.prepayments] == [(date(2026, 12, 7), Decimal("948.30"))]
    assert (invoice.totals.gross, invoice.payable_amount) == (3161, Decimal("2212.70"))


def test_requested_deposit_can_be_invoiced_before_it_is_paid(event):
    request_deposit(event)
    assert create_issued_invoice(event, DEPOSIT).amount_due == Decimal("948.30")


def test_final_invoice_deducts_only_the_uncredited_deposit(event):
    pay_deposit(event)
    create_issued_credit_note(create_issued_invoice(event, DEPOSIT), amount=Decimal(109))
    invoice = create_issued_invoice(event)
    assert (invoice.totals.gross, invoice.amount_due) == (Decimal("2321.70"), Decimal("2212.70"))


def test_deposit_is_invoiced_only_once(event):
    pay_deposit(event)
    create_issued_invoice(event, DEPOSIT)
    with pytest.raises(InvoiceNotAllowedError):
        create_draft_invoice(event, DEPOSIT)


def test_deposit_draft_cannot_be_issued_after_the_final_invoice(event):
    pay_deposit(event)
    draft = create_draft_invoice(event, DEPOSIT)
    create_issued_invoice(event)
    with pytest.raises(InvoiceNotAllowedError):
        issue_draft(draft)


def test_final_invoice_cannot_be_negative(event):
    pay_deposit(event)
    create_issued_invoice(event, DEPOSIT)
    update_row(event, headcount=5)
    with pytest.raises(InvoiceNotAllowedError):
        create_draft_invoice(event)


def test_cancelled_event_gets_no_final_invoice(event):
    update_row(event, status=Event.Status.CANCELLED)
    with pytest.raises(InvoiceNotAllowedError):
        create_draft_invoice(event)


def test_due_date_follows_the_payment_term(event):
    assert create_issued_invoice(event).due_date == date(2027, 1, 26)


@pytest.mark.parametrize(("country", "expected"), [("DE", True), ("GB", True), ("IN", True), ("JP", False)])
def test_paid_deposit_needs_an_invoice_where_tax_is_due_on_receipt(country, expected):
    event = create_two_rate_event(country=country)
    pay_deposit(event)
    assert get_billing_summary(event).is_deposit_invoice_due is expected
