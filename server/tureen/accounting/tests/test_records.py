"""What each kind of record becomes in the books, for both providers."""

from datetime import timedelta
from decimal import Decimal

import pytest

from dev.mock_accounting.onboarding import connect_mock_provider, save_suggested_mapping
from tests.support.jobs import run_queued_jobs
from tests.support.rows import update_row
from tureen.accounting.models import AccountingSync
from tureen.accounting.tasks import queue_missed_accounting_records
from tureen.accounting.tests.factories import get_statuses, get_sync
from tureen.billing.amounts import prorate_totals
from tureen.billing.invoices.drafts import create_draft
from tureen.billing.ledger import load_ledger
from tureen.billing.tests.factories import (
    create_contracted_event,
    create_draft_invoice,
    create_issued_credit_note,
    create_issued_invoice,
    issue_draft,
    pay_deposit,
    record_refund,
    record_transfer,
    request_deposit,
)
from tureen.events.tests.factories import EventChargeFactory


@pytest.fixture(params=["immediate", "backlog", "lost_responses"])
def run_steps(request, books, network, run_worker_after):
    """Sync at each `yield` of a generator, only at its end, or with the response to every write lost."""

    def drain_queue():
        while AccountingSync.objects.filter(status="queued").exists():
            request_count = len(network.requests)
            run_worker_after(hours=5)
            assert len(network.requests) > request_count, [sync.error for sync in AccountingSync.objects.all()]

    def run_generator(steps):
        if request.param == "lost_responses":
            network.lose_write_responses(100)
        for _step in steps:
            if request.param != "backlog":
                drain_queue()
        drain_queue()
        assert get_statuses() == {"synced"}

    return run_generator


def test_invoice_carries_tureens_rounded_tax(books, business):
    create_issued_invoice(create_contracted_event(business, headcount=25, price_per_head=Decimal("12.50")))
    run_queued_jobs()
    [row] = books.list_rows("Invoice")
    assert (row.get("TxnTaxDetail", row)["TotalTax"], books.invoice_totals) == (28.13, [340.63])


def test_drafts_and_payment_requests_are_not_queued(books, event):
    create_draft_invoice(event)
    request_deposit(event)
    queue_missed_accounting_records(timestamp=0)
    assert not AccountingSync.objects.exists()


def test_nightly_job_queues_a_missed_record(books, event):
    invoice = create_issued_invoice(event)
    AccountingSync.objects.all().delete()
    queue_missed_accounting_records(timestamp=0)
    assert get_sync(invoice).status == "queued"


def test_final_invoice_deducts_its_deposit_invoice_and_discount(books, event, run_steps):
    def generate_steps():
        yield pay_deposit(event)
        yield create_issued_invoice(event, "deposit")
        EventChargeFactory(event=event, quantity=Decimal("1.5"), unit_price=Decimal("33.33"))
        EventChargeFactory(event=event, quantity=1, unit_price=-100, tax_category="reduced")
        yield create_issued_invoice(event)
        yield record_transfer(event, "700")

    run_steps(generate_steps())
    assert (books.invoice_totals, books.amounts_due) == ([327, 715.5], [0, 15.5])
    assert (books.bank_balance, books.unallocated_credit) == (1027, 0)


def test_payment_without_an_invoice_is_the_clients_credit(books, event):
    pay_deposit(event)
    run_queued_jobs()
    assert (books.bank_balance, books.unallocated_credit) == (327, 327)


def test_one_payment_settles_two_invoices(books, event, run_steps):
    def generate_steps():
        request_deposit(event)
        yield create_issued_invoice(event, "deposit")
        yield create_issued_invoice(event)
        yield record_transfer(event, 1000)

    run_steps(generate_steps())
    assert (books.amounts_due, books.bank_balance) == ([0, 90], 1000)


def test_credit_note_is_allocated_to_the_invoice_that_it_credits(books, event, run_steps):
    def generate_steps():
        request_deposit(event)
        yield create_issued_invoice(event, "deposit")
        yield (invoice := create_issued_invoice(event))
        yield create_issued_credit_note(invoice, amount=Decimal(109))

    run_steps(generate_steps())
    assert (books.amounts_due, books.unallocated_credit) == ([327, 654], 0)


def test_payment_of_a_credited_invoice_pays_its_replacement(books, event, run_steps):
    def generate_steps():
        yield (invoice := create_issued_invoice(event))
        yield record_transfer(event, 400)
        yield create_issued_credit_note(invoice)
        yield create_issued_invoice(event)

    run_steps(generate_steps())
    assert (books.amounts_due, books.bank_balance, books.unallocated_credit) == ([0, 690], 400, 0)


def test_cancellation_keeps_a_charge_and_refunds_the_rest(books, event, run_steps):
    def generate_steps():
        yield (payment := pay_deposit(event))
        yield (invoice := create_issued_invoice(event, "deposit"))
        update_row(event, status="cancelled")
        create_issued_credit_note(invoice)
        kept_totals = prorate_totals(invoice.totals, Decimal(109), "EUR")
        issue_draft(create_draft(load_ledger(event), "cancellation", totals=kept_totals))
        yield record_refund(payment, 218)

    run_steps(generate_steps())
    assert (books.invoice_totals, books.amounts_due) == ([327, 109], [0, 0])
    assert (books.bank_balance, books.unallocated_credit) == (109, 0)


def test_refunded_part_of_a_deposit_does_not_pay_the_invoice(books, event, run_steps):
    def generate_steps():
        yield (payment := pay_deposit(event))
        yield record_refund(payment, 27)
        yield create_issued_invoice(event)

    run_steps(generate_steps())
    assert (books.amounts_due, books.bank_balance, books.unallocated_credit) == ([790], 300, 0)


def test_one_refund_pays_out_two_credit_notes(books, event, run_steps):
    def generate_steps():
        yield (invoice := create_issued_invoice(event))
        yield (payment := record_transfer(event, 1090))
        yield create_issued_credit_note(invoice, amount=Decimal(109))
        yield create_issued_credit_note(invoice, amount=Decimal(109))
        yield record_refund(payment, 218)

    run_steps(generate_steps())
    assert (books.amounts_due, books.bank_balance, books.unallocated_credit) == ([0], 872, 0)


def test_refund_of_a_paid_invoice_waits_for_its_credit_note(books, event):
    invoice = create_issued_invoice(event)
    payment = record_transfer(event, 1090)
    run_queued_jobs()
    refund = record_refund(payment, 109)
    run_queued_jobs()
    assert "Issue a credit note" in get_sync(refund).error

    create_issued_credit_note(invoice, amount=Decimal(109))
    run_queued_jobs()
    assert (get_statuses(), books.amounts_due, books.bank_balance) == ({"synced"}, [0], 981)


def test_only_records_from_the_start_date_are_sent(owner, provider, event, clock):
    create_issued_invoice(create_contracted_event(owner.business))
    clock.shift(timedelta(days=2))
    invoice = create_issued_invoice(event)
    connect_mock_provider(owner, provider)
    save_suggested_mapping(owner.business, invoice.issue_date)
    assert set(AccountingSync.objects.values_list("source_id", flat=True)) == {invoice.id, event.client_id}


def test_later_start_date_removes_unsent_records(books, event):
    invoice = create_issued_invoice(event)
    save_suggested_mapping(event.business, invoice.issue_date + timedelta(days=1))
    run_queued_jobs()
    assert books.invoice_totals == []


@pytest.mark.parametrize("provider", ["quickbooks"])
def test_us_company_gets_one_tax_code_per_invoice(books, event):
    update_row(books.company, country="US")
    save_suggested_mapping(event.business)
    create_issued_invoice(event)
    run_queued_jobs()
    assert books.list_rows("Invoice")[0]["TxnTaxDetail"] == {"TotalTax": 90, "TxnTaxCodeRef": {"value": "3"}}


@pytest.mark.parametrize("provider", ["quickbooks"])
def test_component_rates_share_the_tax_without_a_rounding_difference(books, business):
    books.replace_rows("TaxRate", [*books.list_rows("TaxRate"), *({"Id": key, "RateValue": 4.5} for key in "AB")])
    tax_codes = books.list_rows("TaxCode")
    tax_codes[2]["SalesTaxRateList"]["TaxRateDetail"] = [{"TaxRateRef": {"value": key}} for key in "AB"]
    books.replace_rows("TaxCode", tax_codes)
    save_suggested_mapping(business)
    create_issued_invoice(create_contracted_event(business, headcount=25, price_per_head=Decimal("12.50")))
    run_queued_jobs()
    assert [line["Amount"] for line in books.list_rows("Invoice")[0]["TxnTaxDetail"]["TaxLine"]] == [14.07, 14.06]
