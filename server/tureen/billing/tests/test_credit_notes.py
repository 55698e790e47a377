from decimal import Decimal

import pytest
from django.core.exceptions import ValidationError

from tests.support.rows import update_row
from tureen.billing.amounts import sum_totals
from tureen.billing.invoices.drafts import create_credit_note
from tureen.billing.invoices.issuing import InvoiceNotAllowedError
from tureen.billing.invoices.selectors import get_invoice_detail
from tureen.billing.models import Invoice
from tureen.billing.revenue import get_credited_net_by_event
from tureen.billing.tests.factories import (
    create_draft_invoice,
    create_issued_credit_note,
    create_issued_invoice,
    create_two_rate_event,
    list_taxes,
    pay_deposit,
    record_transfer,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def invoice():
    return create_issued_invoice(create_two_rate_event())


def test_full_credit_note_repeats_the_lines(invoice):
    assert create_issued_credit_note(invoice).lines == invoice.lines


def test_partial_credit_note_is_split_across_the_rates(invoice):
    assert list_taxes(create_issued_credit_note(invoice, amount=Decimal("130.80"))) == [7, Decimal("3.80")]


def test_partial_credit_note_can_use_one_rate(invoice):
    assert list_taxes(create_issued_credit_note(invoice, amount=Decimal(119), tax_rate=Decimal(19))) == [19]


def test_partial_credit_note_reduces_the_amount_due(invoice):
    create_issued_credit_note(invoice, amount=Decimal(308))
    invoice.refresh_from_db()
    assert (invoice.amount_due, invoice.is_fully_credited) == (1000, False)


def test_partial_credit_note_reduces_revenue(invoice):
    create_issued_credit_note(invoice, amount=Decimal(107), tax_rate=Decimal(7))
    assert get_credited_net_by_event([invoice.event]) == {invoice.event_id: 100}


def test_fully_credited_invoice_does_not_reduce_revenue(invoice):
    create_issued_credit_note(invoice, amount=Decimal(107))
    assert create_issued_credit_note(invoice).totals.gross == 1201
    assert get_credited_net_by_event([invoice.event]) == {}


@pytest.mark.parametrize(
    "arguments",
    [{"amount": Decimal("1308.01")}, {"amount": Decimal(0)}, {"amount": Decimal(239), "tax_rate": Decimal(19)}],
)
def test_credit_is_limited_to_what_was_invoiced(invoice, arguments):
    with pytest.raises(ValidationError, match="up to"):
        create_issued_credit_note(invoice, **arguments)


def test_invoice_cannot_be_credited_twice(invoice):
    create_issued_credit_note(invoice)
    with pytest.raises(InvoiceNotAllowedError):
        create_issued_credit_note(invoice)


def test_draft_cannot_be_credited(event):
    with pytest.raises(InvoiceNotAllowedError):
        create_issued_credit_note(create_draft_invoice(event))


def test_new_draft_replaces_the_previous_draft(invoice):
    for reason in ("First", "Second"):
        create_credit_note(business=invoice.business, invoice_id=invoice.id, reason=reason)
    assert invoice.credit_notes.get().credit_reason == "Second"


def test_deducted_deposit_invoice_cannot_be_credited(event):
    pay_deposit(event)
    deposit_invoice = create_issued_invoice(event, Invoice.Kind.DEPOSIT)
    create_issued_invoice(event)
    with pytest.raises(InvoiceNotAllowedError):
        create_issued_credit_note(deposit_invoice)


def test_payments_carry_over_to_the_reissued_invoice(invoice):
    event = invoice.event
    record_transfer(event, 1000)
    create_issued_credit_note(invoice)
    update_row(event, headcount=22)
    reissued_invoice = create_issued_invoice(event)
    assert (reissued_invoice.totals.gross, reissued_invoice.amount_due) == (1415, 415)


@pytest.mark.parametrize(("headcount", "expected_net"), [(18, 0), (19, 50), (17, 0), (22, 100)])
def test_credit_for_a_lowered_headcount_does_not_reduce_revenue_twice(invoice, headcount, expected_net):
    update_row(invoice.event, headcount=headcount)
    create_issued_credit_note(invoice, amount=Decimal(107), tax_rate=Decimal(7))
    assert get_credited_net_by_event([invoice.event])[invoice.event_id] == expected_net


@pytest.mark.parametrize(("headcount", "is_outdated"), [(17, True), (18, False), (20, False), (21, True)])
def test_invoice_is_outdated_until_a_lower_price_is_credited(invoice, headcount, is_outdated):
    update_row(invoice.event, headcount=headcount)
    create_issued_credit_note(invoice, amount=Decimal(107), tax_rate=Decimal(7))
    assert get_invoice_detail(invoice).corrections.is_outdated is is_outdated


@pytest.fixture
def invoice_after_rate_change(event):
    """Bills 2,900.00 at 13.5% and deducts a deposit invoice of 870.00 at 9%: 2,343.20 with tax."""
    pay_deposit(event)
    create_issued_invoice(event, Invoice.Kind.DEPOSIT)
    update_row(event.business, reduced_tax_rate=Decimal("13.5"))
    return create_issued_invoice(event)


def test_partial_credit_skips_a_rate_that_the_invoice_only_deducts(invoice_after_rate_change):
    credit_note = create_issued_credit_note(invoice_after_rate_change, amount=Decimal("113.50"))
    assert list_taxes(credit_note) == [Decimal("13.50")]


def test_last_credit_at_one_rate_cancels_every_rate(invoice_after_rate_change):
    credit_notes = [
        create_issued_credit_note(invoice_after_rate_change, amount=Decimal(amount), tax_rate=Decimal("13.5"))
        for amount in ("343.20", "2000")
    ]
    assert sum_totals(credit_note.totals for credit_note in credit_notes) == invoice_after_rate_change.totals
