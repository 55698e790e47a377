import csv
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from tests.support.responses import list_error_fields
from tests.support.rows import update_row
from tureen.billing.models import Invoice
from tureen.billing.tax_summary.selectors import sum_tax_entries
from tureen.billing.tests.factories import (
    create_draft_invoice,
    create_issued_credit_note,
    create_issued_invoice,
    create_two_rate_event,
    pay_deposit,
    record_refund,
    record_transfer,
    request_deposit,
)

pytestmark = pytest.mark.django_db

DECEMBER_DATE = date(2026, 12, 7)
JANUARY_QUERY = {"dateFrom": "2027-01-01", "dateTo": "2027-01-31"}
DEPOSIT_TAX, FINAL_TAX, EVENT_TAX = Decimal("32.40"), Decimal("75.60"), Decimal(108)


def list_monthly_tax(event, months=(12, 1)):
    return [sum_tax_entries(event.tax_entries.filter(date__month=month)).tax for month in months]


@pytest.mark.parametrize("kinds", [[Invoice.Kind.FINAL], [Invoice.Kind.DEPOSIT, Invoice.Kind.FINAL]])
def test_deposit_tax_counts_once_on_the_payment_date(kinds):
    event = create_two_rate_event()
    pay_deposit(event, DECEMBER_DATE)
    for kind in kinds:
        create_issued_invoice(event, kind)
    assert list_monthly_tax(event) == [DEPOSIT_TAX, FINAL_TAX]


def test_elsewhere_only_invoices_count():
    event = create_two_rate_event(country="US")
    pay_deposit(event, DECEMBER_DATE)
    create_issued_invoice(event)
    assert list_monthly_tax(event) == [0, EVENT_TAX]


@pytest.mark.parametrize(
    ("old_country", "new_country", "expected_taxes"),
    [("DE", "US", [DEPOSIT_TAX, FINAL_TAX]), ("US", "DE", [0, EVENT_TAX])],
)
def test_change_of_country_keeps_the_tax_date_of_a_paid_deposit(old_country, new_country, expected_taxes):
    event = create_two_rate_event(country=old_country)
    pay_deposit(event, DECEMBER_DATE)
    update_row(event.business, country=new_country)
    create_issued_invoice(event)
    assert list_monthly_tax(event) == expected_taxes


def test_change_of_country_keeps_the_tax_date_of_a_deposit_invoice(clock):
    event = create_two_rate_event(country="US")
    deposit = request_deposit(event)
    create_issued_invoice(event, Invoice.Kind.DEPOSIT)
    update_row(event.business, country="DE")
    clock.move_to(datetime(2027, 2, 2, tzinfo=UTC))
    record_transfer(event, deposit.amount)
    assert list_monthly_tax(event, (1, 2)) == [DEPOSIT_TAX, 0]


def test_advance_recorded_after_the_invoice_counts_on_its_own_date():
    event = create_two_rate_event()
    create_issued_invoice(event)
    record_transfer(event, "392.40", DECEMBER_DATE)
    assert list_monthly_tax(event) == [DEPOSIT_TAX, FINAL_TAX]


def test_paying_an_invoice_adds_no_tax(clock):
    event = create_two_rate_event()
    create_issued_invoice(event)
    clock.move_to(datetime(2027, 2, 2, tzinfo=UTC))
    record_transfer(event, 1308)
    assert list_monthly_tax(event, (1, 2)) == [EVENT_TAX, 0]


def test_credit_note_counts_on_its_date_and_leaves_the_deposit_tax(clock):
    event = create_two_rate_event()
    pay_deposit(event, DECEMBER_DATE)
    invoice = create_issued_invoice(event)
    clock.move_to(datetime(2027, 2, 2, tzinfo=UTC))
    create_issued_credit_note(invoice)
    assert list_monthly_tax(event, (12, 1, 2)) == [DEPOSIT_TAX, FINAL_TAX, -FINAL_TAX]


def test_payment_after_a_full_credit_is_an_advance(clock):
    event = create_two_rate_event()
    create_issued_credit_note(create_issued_invoice(event))
    clock.move_to(datetime(2027, 2, 2, tzinfo=UTC))
    record_transfer(event, 1308)
    clock.move_to(datetime(2027, 3, 2, tzinfo=UTC))
    create_issued_invoice(event)
    assert list_monthly_tax(event, (1, 2, 3)) == [0, EVENT_TAX, 0]


def test_refunded_deposit_reverses_its_tax():
    event = create_two_rate_event()
    payment = pay_deposit(event, DECEMBER_DATE)
    record_refund(payment, payment.amount)
    assert list_monthly_tax(event) == [DEPOSIT_TAX, -DEPOSIT_TAX]


def test_summary_sums_issued_invoices_by_rate(event, owner_api):
    create_issued_invoice(event)
    create_issued_invoice(create_two_rate_event())  # Of another business.
    summary = owner_api.get("/api/v1/tax-summary", JANUARY_QUERY).json()
    assert summary["totals"]["byRate"] == [{"taxRate": "9", "net": "2900.00", "tax": "261.00", "gross": "3161.00"}]


def test_summary_omits_drafts(event, owner_api):
    create_draft_invoice(event)
    assert owner_api.get("/api/v1/tax-summary", JANUARY_QUERY).json()["totals"]["byRate"] == []


def test_reversed_period_is_refused(owner_api):
    response = owner_api.get("/api/v1/tax-summary", {"dateFrom": "2027-02-01", "dateTo": "2027-01-01"})
    assert list_error_fields(response) == ["dateTo"]


def test_csv_keeps_text_as_text_and_negative_amounts_as_numbers(event, owner_api):
    update_row(event.client, name='=SUM(1,2) "Ltd"')
    create_issued_credit_note(create_issued_invoice(event))
    content = owner_api.get("/api/v1/tax-summary/csv", JANUARY_QUERY).content
    credit_row = list(csv.DictReader(content.decode("utf-8-sig").splitlines()))[1]
    assert (credit_row["Client"], credit_row["Tax"]) == ('\'=SUM(1,2) "Ltd"', "-261.00")
