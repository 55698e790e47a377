from datetime import date
from decimal import Decimal

import pytest

from tests.support.jobs import run_queued_jobs
from tests.support.rows import update_row
from tureen.billing.tests.factories import (
    create_draft_invoice,
    create_issued_credit_note,
    create_issued_invoice,
    issue_draft,
    record_transfer,
)
from tureen.documents.tests.sending import deliver_document, download_pdf
from tureen.events.tests.factories import EventFactory
from tureen.media.tests.factories import MediaFileFactory


def get_detail(api, invoice):
    return api.get(f"/api/v1/invoices/{invoice.id}").json()


def patch_buyer(api, invoice, **body):
    return api.patch(f"/api/v1/invoices/{invoice.id}/buyer", {"name": "Halden Labs Ltd", **body})


def list_numbers(api, **query):
    return [invoice["number"] for invoice in api.get("/api/v1/invoices", query).json()["results"]]


@pytest.fixture
def receivables(business):
    """Invoices 1 to 4 of 3,161.00 each: overdue with 161.00 paid, unpaid, paid and credited. Also a draft."""
    overdue, _unpaid, paid, credited = (create_issued_invoice(EventFactory(business=business)) for _ in range(4))
    record_transfer(overdue.event, 161)
    update_row(overdue, due_date=date(2027, 1, 11))
    record_transfer(paid.event, 3161)
    create_issued_credit_note(credited)
    create_draft_invoice(EventFactory(business=business))


def test_draft_follows_the_event(event, owner_api):
    draft = create_draft_invoice(event)
    update_row(event, headcount=25, price_per_head=Decimal("12.50"))
    invoice = get_detail(owner_api, draft)["invoice"]
    assert (invoice["number"], invoice["totals"]["tax"], invoice["gross"]) == ("", "28.13", "340.63")


def test_opening_twice_returns_one_draft(event, owner_api):
    ids = {owner_api.post(f"/api/v1/events/{event.id}/invoices").json()["invoice"]["id"] for _ in range(2)}
    assert len(ids) == 1


def test_sent_invoice_is_frozen(business, event, owner_api):
    invoice = create_draft_invoice(event)
    pdf = download_pdf(owner_api, deliver_document(owner_api, invoice.document))
    expected_invoice = get_detail(owner_api, invoice)["invoice"]
    update_row(business, address_line1="9 New Street", reduced_tax_rate=13, logo=MediaFileFactory(business=business))
    update_row(event, price_per_head=99)
    assert download_pdf(owner_api, invoice.document) == pdf
    assert get_detail(owner_api, invoice)["invoice"] == expected_invoice


def test_price_change_marks_the_invoice_outdated(event, owner_api):
    invoice = create_issued_invoice(event)
    update_row(event, headcount=60)
    assert get_detail(owner_api, invoice)["corrections"]["isOutdated"]


def test_issued_invoice_cannot_be_deleted(event, owner_api):
    assert owner_api.delete(f"/api/v1/invoices/{create_issued_invoice(event).id}").json()["code"] == "invoice_issued"


def test_buyer_edit_keeps_an_earlier_edit_of_another_field(event, owner_api):
    draft = create_draft_invoice(event)
    patch_buyer(owner_api, draft, reference="PO 77")
    buyer = patch_buyer(owner_api, draft, city="Galway").json()["invoice"]["buyer"]
    assert (buyer["reference"], buyer["city"]) == ("PO 77", "Galway")


def test_issued_invoice_keeps_its_buyer(event, owner_api):
    assert patch_buyer(owner_api, create_issued_invoice(event)).json()["code"] == "invoice_issued"


def test_buyer_defaults_to_the_end_client(event, owner_api):
    update_row(event.client, billing_name="Halden Labs Ltd", city="Cork")
    buyer = get_detail(owner_api, create_draft_invoice(event))["invoice"]["buyer"]
    assert (buyer["name"], buyer["city"], buyer["country"]) == ("Halden Labs Ltd", "Cork", "IE")


def test_reissued_invoice_keeps_the_edited_buyer(event, owner_api):
    draft = create_draft_invoice(event)
    patch_buyer(owner_api, draft, reference="PO 77")
    draft.refresh_from_db()
    create_issued_credit_note(issue_draft(draft))
    assert create_issued_invoice(event).buyer.reference == "PO 77"


@pytest.mark.parametrize(("should_update_client", "expected_city"), [(True, "Cork"), (False, "")])
def test_buyer_is_saved_to_the_client_on_request(event, owner_api, should_update_client, expected_city):
    patch_buyer(owner_api, create_draft_invoice(event), city="Cork", shouldUpdateClient=should_update_client)
    event.client.refresh_from_db()
    assert event.client.city == expected_city


def test_email_has_the_number_and_the_pdf(event, owner_api, mailoutbox):
    deliver_document(owner_api, create_draft_invoice(event).document)
    assert mailoutbox[0].subject == "Invoice INV-2027-0001 from Harbour Kitchen"
    assert mailoutbox[0].attachments[0].filename == "INV-2027-0001.pdf"


def test_reminder_states_what_remains_due(event, owner_api, mailoutbox):
    invoice = create_draft_invoice(event)
    deliver_document(owner_api, invoice.document, recipients=["accounts@client.example"])
    record_transfer(event, 161)
    owner_api.post(f"/api/v1/invoices/{invoice.id}/reminders")
    run_queued_jobs()
    assert mailoutbox[-1].to == ["accounts@client.example"]
    assert "€3,000.00" in mailoutbox[-1].body


def test_reminder_is_refused_until_a_cancellation_is_settled(event, owner_api):
    invoice = create_issued_invoice(event)
    update_row(event, status="cancelled")
    assert owner_api.post(f"/api/v1/invoices/{invoice.id}/reminders").json()["code"] == "nothing_due"


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ({"status": "outstanding"}, ["INV-2027-0002", "INV-2027-0001"]),
        ({"status": "overdue"}, ["INV-2027-0001"]),
        ({"status": "paid"}, ["INV-2027-0003"]),
        ({"search": "cn-2027"}, ["CN-2027-0001"]),
    ],
)
def test_list_is_filtered(receivables, owner_api, query, expected_numbers):
    assert list_numbers(owner_api, **query) == expected_numbers


def test_list_is_searched_by_buyer(event, owner_api):
    update_row(event.client, billing_name="Müller GmbH")
    create_issued_invoice(event)
    assert list_numbers(owner_api, search="müller") == ["INV-2027-0001"]


def test_list_has_a_constant_query_count(receivables, owner_api, django_assert_max_num_queries):
    with django_assert_max_num_queries(2):
        assert len(list_numbers(owner_api)) == 5


def test_receivables_are_summed(receivables, owner_api):
    assert owner_api.get("/api/v1/invoices/receivables").json() == {
        "outstandingAmount": "6161.00",
        "outstandingCount": 2,
        "overdueAmount": "3000.00",
        "overdueCount": 1,
        "paidAmount": "3322.00",
    }
