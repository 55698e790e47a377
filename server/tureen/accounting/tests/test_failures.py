from decimal import Decimal

import pytest
from django.http import HttpResponse, JsonResponse

from dev.mock_accounting.onboarding import save_suggested_mapping
from tests.support.jobs import run_queued_jobs
from tests.support.queries import count_queries
from tests.support.rows import update_row
from tureen.accounting.sync.worker import MAX_ATTEMPTS, sync_next_record
from tureen.accounting.tests.factories import get_statuses, get_sync
from tureen.billing.tests.factories import create_contracted_event, create_issued_invoice, record_transfer

REFUSALS_IN_HTTP_200 = {
    "xero": {"Invoices": [{"HasErrors": True, "ValidationErrors": [{"Message": "The period is 100% closed."}]}]},
    "quickbooks": {"Fault": {"Error": [{"Message": "Closed", "Detail": "The period is 100% closed.", "code": "6210"}]}},
}


@pytest.fixture
def invoice(books, event):
    """A queued invoice whose contact has synced."""
    invoice = create_issued_invoice(event)
    sync_next_record(business_id=event.business_id)
    return invoice


@pytest.fixture
def refused_invoice(invoice, network, provider):
    network.answer_writes(JsonResponse(REFUSALS_IN_HTTP_200[provider]))
    run_queued_jobs()
    return invoice


def list_invoice_write_keys(network):
    writes = [request for request in network.requests if request.method != "GET" and "/invoice" in request.url.lower()]
    return [request.headers.get("Idempotency-Key", request.url) for request in writes]


def add_manual_invoice(books, invoice, *, contact_id, total):
    number = invoice.number
    row = books.choose_value(
        xero={"InvoiceID": "9", "Type": "ACCREC", "InvoiceNumber": number, "Contact": {"ContactID": contact_id}},
        quickbooks={"Id": "9", "DocNumber": number, "CustomerRef": {"value": contact_id}},
    )
    books.replace_rows("Invoice", [row | books.choose_value(xero={"Total": total}, quickbooks={"TotalAmt": total})])


def test_issuing_an_invoice_calls_no_provider(books, event, network):
    network.requests.clear()
    assert (get_sync(create_issued_invoice(event)).status, network.requests) == ("queued", [])


def test_saved_invoice_is_not_created_again_after_a_timeout(books, invoice, network, run_worker_after):
    network.lose_write_responses(1)
    run_queued_jobs()
    assert get_sync(invoice).status == "queued"
    run_worker_after(minutes=10)
    run_worker_after(minutes=10)
    assert (books.invoice_totals, get_sync(invoice).status) == ([1090], "synced")
    assert len(list_invoice_write_keys(network)) == 1


@pytest.mark.parametrize("response", [HttpResponse(status=503), HttpResponse("<html>Error</html>")])
def test_unknown_outcome_is_retried_with_the_same_key(invoice, network, run_worker_after, response):
    network.answer_writes(response)
    run_queued_jobs()
    run_worker_after(minutes=1)
    first_key, second_key = list_invoice_write_keys(network)
    assert (first_key, get_statuses()) == (second_key, {"synced"})


def test_long_outage_fails_the_row(invoice, network, run_worker_after):
    network.answer_writes(HttpResponse(status=503), count=MAX_ATTEMPTS)
    for _attempt in range(MAX_ATTEMPTS):
        run_worker_after(hours=5)
    assert "isn’t answering" in get_sync(invoice).error


def test_crashed_job_is_resumed(invoice, network, run_worker_after):
    network.answer_writes(JsonResponse({}))
    with pytest.raises(KeyError):
        run_queued_jobs()
    run_worker_after(minutes=1)
    assert get_statuses() == {"synced"}


@pytest.mark.parametrize(("headers", "delay_seconds"), [({"Retry-After": "300"}, 300), ({}, 60)])
def test_rate_limit_pauses_the_connection(invoice, network, run_worker_after, headers, delay_seconds):
    network.answer_writes(HttpResponse(status=429, headers=headers))
    run_queued_jobs()
    network.requests.clear()
    run_worker_after(seconds=delay_seconds - 20)
    assert (network.requests, get_sync(invoice).attempt_count) == ([], 0)
    run_worker_after(seconds=21)
    assert get_statuses() == {"synced"}


def test_refusal_inside_http_200_shows_on_the_invoice(refused_invoice, manager_api):
    [row] = manager_api.get(f"/api/v1/invoices/{refused_invoice.id}/accounting-syncs").json()
    assert (row["status"], row["documentId"]) == ("failed", str(refused_invoice.document_id))
    assert row["error"] == f"{row['providerName']} refused this: The period is 100% closed."


def test_retry_uses_a_new_idempotency_key(refused_invoice, manager_api, network):
    manager_api.post(f"/api/v1/accounting/syncs/{get_sync(refused_invoice).id}/retry")
    run_queued_jobs()
    assert (len(set(list_invoice_write_keys(network))), get_statuses()) == (2, {"synced"})


def test_failed_invoice_blocks_only_its_own_event(refused_invoice, event):
    payment = record_transfer(event, 100)
    other_invoice = create_issued_invoice(create_contracted_event(event.business))
    run_queued_jobs()
    assert (get_sync(payment).status, get_sync(other_invoice).status) == ("queued", "synced")


def test_invoice_lists_the_failed_contact_that_blocks_it(books, event, network, provider, owner_api):
    network.answer_writes(JsonResponse(REFUSALS_IN_HTTP_200[provider]))
    invoice = create_issued_invoice(event)
    run_queued_jobs()
    rows = owner_api.get(f"/api/v1/invoices/{invoice.id}/accounting-syncs").json()
    assert [(row["kind"], row["status"]) for row in rows] == [("contact", "failed"), ("invoice", "queued")]


def test_different_total_fails_until_it_is_corrected(books, invoice, event, owner_api):
    contact_id = get_sync(event.client).remote_id
    add_manual_invoice(books, invoice, contact_id=contact_id, total=1089.99)
    run_queued_jobs()
    assert "€1,089.99" in get_sync(invoice).error

    add_manual_invoice(books, invoice, contact_id=contact_id, total=1090)
    owner_api.post("/api/v1/accounting/syncs/retry")
    run_queued_jobs()
    assert (books.invoice_totals, get_statuses()) == ([1090], {"synced"})


def test_number_of_another_clients_invoice_fails(books, invoice):
    add_manual_invoice(books, invoice, contact_id="other", total=1090)
    run_queued_jobs()
    assert get_sync(invoice).error_code == "number_in_use"


def test_new_tax_rate_fails_until_it_is_mapped(books, event, business):
    update_row(business, reduced_tax_rate=Decimal("13.5"))
    invoice = create_issued_invoice(event)
    run_queued_jobs()
    assert get_sync(invoice).error_code == "tax_rate_unmapped"

    save_suggested_mapping(business)
    run_queued_jobs()
    assert books.invoice_totals == [1135]


def test_list_filters_by_status(refused_invoice, owner_api):
    rows = owner_api.get("/api/v1/accounting/syncs?status=failed").json()["results"]
    assert [(row["number"], row["clientName"]) for row in rows] == [(refused_invoice.number, "Corrib Architects")]


def test_list_query_count_is_constant(invoice, owner_api, business):
    expected_count = count_queries(lambda: owner_api.get("/api/v1/accounting/syncs"))
    record_transfer(create_issued_invoice(create_contracted_event(business)).event, 100)
    assert count_queries(lambda: owner_api.get("/api/v1/accounting/syncs")) == expected_count
