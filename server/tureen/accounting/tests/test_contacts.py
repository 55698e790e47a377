import pytest

from tests.support.jobs import run_queued_jobs
from tests.support.rows import update_row
from tureen.accounting.tests.factories import get_statuses
from tureen.accounts.tests.factories import UserFactory
from tureen.billing.tests.factories import create_contracted_event, create_issued_invoice, pay_deposit
from tureen.crm.tests.factories import ClientFactory
from tureen.workflows.clients.services import merge_clients


def test_two_bookers_for_one_end_client_share_a_contact(books, business):
    client = ClientFactory(business=business)
    for booker in UserFactory.create_batch(2, business=business, role="booker"):
        create_issued_invoice(create_contracted_event(business, client=client, booker=booker))
    run_queued_jobs()
    assert (books.contact_names, len(books.invoice_totals)) == ([client.name], 2)


def test_existing_contact_with_the_same_name_is_used(books, event):
    name = event.client.name
    row = books.choose_value(xero={"ContactID": "7", "Name": name}, quickbooks={"Id": "7", "DisplayName": name})
    books.replace_rows(books.choose_value(xero="Contact", quickbooks="Customer"), [row])
    create_issued_invoice(event)
    run_queued_jobs()
    assert (books.contact_names, get_statuses()) == ([name], {"synced"})


def test_two_clients_with_one_name_get_separate_contacts(books, event):
    create_issued_invoice(event)
    other_event = create_contracted_event(event.business, client__name=event.client.name)
    create_issued_invoice(other_event)
    run_queued_jobs()
    assert books.contact_names == ["Corrib Architects", f"Corrib Architects ({other_event.client_id.hex[:6]})"]


@pytest.mark.parametrize("provider", ["quickbooks"])
def test_name_of_a_supplier_gets_a_suffix(books, event):
    books.replace_rows("Vendor", [{"Id": "1", "DisplayName": event.client.name}])
    create_issued_invoice(event)
    run_queued_jobs()
    assert books.contact_names == [f"Corrib Architects ({event.client_id.hex[:6]})"]


@pytest.mark.parametrize("name", ["O'Brien's \"Big\" Day \\ & Co", "Acme: Events\tLtd", "مطعم " * 39])
def test_name_with_special_characters_is_found_after_a_timeout(books, event, network, run_worker_after, name):
    update_row(event.client, name=name)
    network.lose_write_responses(1)
    create_issued_invoice(event)
    run_queued_jobs()
    run_worker_after(minutes=1)
    assert (len(books.contact_names), get_statuses()) == (1, {"synced"})


def test_merged_client_inherits_the_duplicates_contact(books, event, business):
    create_issued_invoice(event)
    run_queued_jobs()
    client = ClientFactory(business=business)
    merge_clients(business=business, client_id=client.id, duplicate_id=event.client_id)
    create_issued_invoice(create_contracted_event(business, client=client))
    run_queued_jobs()
    assert (books.contact_names, len(books.invoice_totals)) == (["Corrib Architects"], 2)


def test_deposit_paid_before_a_merge_pays_the_later_invoice(books, event, business):
    other_event = create_contracted_event(business)
    pay_deposit(event)
    pay_deposit(other_event)
    run_queued_jobs()
    merge_clients(business=business, client_id=other_event.client_id, duplicate_id=event.client_id)
    create_issued_invoice(event)
    run_queued_jobs()
    assert books.amounts_due == [763]
