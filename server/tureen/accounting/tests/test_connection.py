from datetime import timedelta

import pytest
from django.db import connection as database
from django.db import transaction

from dev.mock_accounting.models import MockGrant
from dev.mock_accounting.onboarding import connect_mock_provider, save_suggested_mapping
from tests.support.jobs import run_queued_jobs
from tests.support.rows import update_row
from tureen.accounting.models import AccountingConnection
from tureen.accounting.providers.oauth import refresh_tokens
from tureen.accounting.tests.factories import get_statuses
from tureen.billing.tests.factories import create_issued_invoice, record_transfer

API_PATH = "/api/v1/accounting"
CONSENT = {"name": "Demo Books", "country": "IE", "currency": "EUR"}


@pytest.fixture
def consent_url(owner_api, provider):
    return owner_api.post(f"{API_PATH}/authorizations", {"provider": provider}).json()["url"]


@pytest.fixture
def callback_url(client, consent_url):
    return client.post(consent_url, CONSENT).url


def fetch_connection(api):
    return api.get(f"{API_PATH}/connection").json()["connection"]


def remove_xero_credentials(settings):
    providers = settings.ACCOUNTING_PROVIDERS
    settings.ACCOUNTING_PROVIDERS = providers | {"xero": providers["xero"] | {"client_secret": ""}}


def test_provider_without_credentials_is_listed_as_not_configured(owner_api, settings):
    remove_xero_credentials(settings)
    rows = owner_api.get(f"{API_PATH}/connection").json()["providers"]
    assert {row["id"]: row["isConfigured"] for row in rows} == {"quickbooks": True, "xero": False}


def test_provider_without_credentials_cannot_be_authorized(owner_api, settings):
    remove_xero_credentials(settings)
    response = owner_api.post(f"{API_PATH}/authorizations", {"provider": "xero"})
    assert response.json()["code"] == "provider_not_configured"


@pytest.mark.parametrize("provider", ["quickbooks"])
def test_only_organisation_is_selected(client, callback_url, owner_api):
    assert "QuickBooks Online is connected" in client.get(callback_url).text
    connection = fetch_connection(owner_api)
    assert (connection["status"], connection["organisationName"]) == ("needs_mapping", "Demo Books")


@pytest.mark.parametrize("provider", ["xero"])
def test_owner_chooses_among_several_organisations(client, callback_url, owner_api):
    client.get(callback_url)
    connection = fetch_connection(owner_api)
    assert connection["status"] == "needs_organisation"
    owner_api.put(f"{API_PATH}/organisation", {"organisationId": connection["organisationOptions"][1]["id"]})
    assert fetch_connection(owner_api)["organisationName"] == "Demo Books (trial)"


def test_organisation_outside_the_grant_is_refused(books, owner_api):
    assert owner_api.put(f"{API_PATH}/organisation", {"organisationId": "other"}).status_code == 422


def test_denied_consent_connects_nothing(client, consent_url, owner_api):
    response = client.get(client.post(consent_url, {"deny": ""}).url)
    assert (response.status_code, fetch_connection(owner_api)) == (400, None)


def test_unknown_state_is_refused(client, callback_url):
    assert client.get(callback_url.replace("state=", "state=x")).status_code == 400


def test_state_works_once(client, consent_url, callback_url):
    assert client.get(callback_url).status_code == 200
    assert client.get(client.post(consent_url, CONSENT).url).status_code == 400


def test_state_expires(client, callback_url, clock):
    clock.shift(timedelta(minutes=16))
    assert client.get(callback_url).status_code == 400


def test_deactivated_owner_cannot_finish_connecting(client, callback_url, owner):
    update_row(owner, is_active=False)
    assert client.get(callback_url).status_code == 400


def test_tokens_are_encrypted_at_rest(books):
    with database.cursor() as cursor:
        cursor.execute("SELECT access_token || refresh_token FROM accounting_accountingconnection")
        [(stored_text,)] = cursor.fetchall()
    grant = MockGrant.objects.get()
    assert grant.access_token not in stored_text
    assert grant.refresh_token not in stored_text


def test_expired_token_is_refreshed_before_the_call(books, event, network, run_worker_after):
    create_issued_invoice(event)
    network.requests.clear()
    run_worker_after(hours=2)
    assert network.requests[0].url.endswith("/token")
    assert get_statuses() == {"synced"}


def test_refused_token_is_refreshed_and_its_successor_is_stored(books, event):
    MockGrant.objects.update(access_token="replaced")
    create_issued_invoice(event)
    run_queued_jobs()
    assert get_statuses() == {"synced"}
    assert AccountingConnection.objects.get().refresh_token == MockGrant.objects.get().refresh_token


def test_second_process_uses_the_tokens_that_the_first_refreshed(books):
    first_copy, second_copy = AccountingConnection.objects.get(), AccountingConnection.objects.get()
    refresh_tokens(first_copy)
    refresh_tokens(second_copy)
    assert first_copy.refresh_token == second_copy.refresh_token == MockGrant.objects.get().refresh_token


def test_tokens_are_never_refreshed_inside_a_transaction(books):
    with pytest.raises(RuntimeError, match="durable"), transaction.atomic():
        refresh_tokens(AccountingConnection.objects.get())


def sync_with_revoked_grant(event):
    MockGrant.objects.all().delete()
    create_issued_invoice(event)
    run_queued_jobs()


def test_revoked_grant_needs_a_reconnection(books, event, owner_api):
    sync_with_revoked_grant(event)
    assert fetch_connection(owner_api)["status"] == "needs_reconnect"


def test_revoked_grant_is_emailed_to_owners_only(books, event, owner, manager, mailoutbox):
    sync_with_revoked_grant(event)
    assert [email.to for email in mailoutbox if email.subject.startswith("Reconnect")] == [[owner.email]]


def test_revoked_grant_refuses_a_retry(books, event, owner_api):
    sync_with_revoked_grant(event)
    assert owner_api.post(f"{API_PATH}/syncs/retry").json()["code"] == "reconnect_required"


def test_reconnecting_sends_the_waiting_records(books, event, owner, provider):
    sync_with_revoked_grant(event)
    connect_mock_provider(owner, provider)
    run_queued_jobs()
    assert (books.invoice_totals, get_statuses()) == ([1090], {"synced"})


def test_disconnecting_revokes_the_grant(books, owner_api):
    owner_api.delete(f"{API_PATH}/connection")
    assert (fetch_connection(owner_api), MockGrant.objects.count()) == (None, 0)


def test_connecting_again_sends_only_what_is_missing(books, event, owner, owner_api, provider):
    create_issued_invoice(event)
    run_queued_jobs()
    owner_api.delete(f"{API_PATH}/connection")
    record_transfer(event, 90)
    connect_mock_provider(owner, provider)
    run_queued_jobs()
    assert books.amounts_due == [1000]


def test_another_organisation_gets_its_own_records(books, event, owner, provider):
    create_issued_invoice(event)
    run_queued_jobs()
    books.company = connect_mock_provider(owner, provider, "New Books")
    save_suggested_mapping(owner.business)
    run_queued_jobs()
    assert books.invoice_totals == [1090]


def test_mapping_names_each_invalid_choice(books, owner_api):
    mapping = owner_api.get(f"{API_PATH}/mapping").json()["mapping"]
    mapping["taxMappings"][1]["taxCodeId"] = ""
    errors = owner_api.put(f"{API_PATH}/mapping", mapping | {"revenueAccountId": "deleted"}).json()["fieldErrors"]
    assert [error["field"] for error in errors] == ["revenueAccountId", "taxMappings[1].taxCodeId"]


def test_books_in_another_currency_are_refused(books, owner_api):
    update_row(books.company, currency="GBP")
    assert "kept in GBP" in owner_api.get(f"{API_PATH}/mapping").json()["message"]
