import pytest

from tureen.crm.models import Client
from tureen.crm.tests.factories import ClientFactory
from tureen.events.tests.factories import EventChargeFactory, EventFactory


@pytest.fixture
def end_client(business):
    return ClientFactory(business=business, name="Halden Labs", email="maeve@halden.example", notes="Pays on time")


def post_merge(api, client, duplicate):
    return api.post(f"/api/v1/clients/{client.id}/merge", {"duplicateId": duplicate.id})


def test_list_counts_the_events_of_each_client(business, owner_api, end_client):
    EventFactory.create_batch(2, business=business, client=end_client)
    ClientFactory(business=business, name="Zest Studio")
    assert [row["eventCount"] for row in owner_api.get("/api/v1/clients").json()["results"]] == [2, 0]


def test_list_query_count_is_constant(business, owner_api, django_assert_num_queries):
    EventFactory.create_batch(3, business=business)
    with django_assert_num_queries(2):
        assert len(owner_api.get("/api/v1/clients").json()["results"]) == 3


def test_search_matches_the_email(business, owner_api, end_client):
    ClientFactory(business=business)
    assert [row["name"] for row in owner_api.get("/api/v1/clients?search=MAEVE").json()["results"]] == ["Halden Labs"]


def test_unknown_country_is_rejected(owner_api, end_client):
    assert owner_api.patch(f"/api/v1/clients/{end_client.id}", {"country": "ZZ"}).status_code == 422


def test_revenue_sums_confirmed_and_completed_events_with_their_charges(business, owner_api, end_client):
    for status in ["draft", "confirmed", "completed", "cancelled"]:
        event = EventFactory(business=business, client=end_client, status=status, price_per_head=10, headcount=50)
        EventChargeFactory(event=event, quantity=1, unit_price=25)
    assert owner_api.get(f"/api/v1/clients/{end_client.id}/totals").json()["revenue"] == "1050.00"


def test_merge_moves_the_events_and_deletes_the_duplicate(business, owner_api, end_client):
    event = EventFactory(business=business)
    post_merge(owner_api, end_client, event.client)
    assert list(Client.objects.values_list("id", "events")) == [(end_client.id, event.id)]


def test_merge_keeps_the_bookers_of_the_duplicate(business, owner_api, end_client, booker):
    duplicate = ClientFactory(business=business)
    duplicate.bookers.add(booker)
    post_merge(owner_api, end_client, duplicate)
    assert list(end_client.bookers.all()) == [booker]


def test_merge_fills_only_missing_details(business, owner_api, end_client):
    duplicate = ClientFactory(business=business, email="old@halden.example", phone="01 555 0100")
    merged = post_merge(owner_api, end_client, duplicate).json()
    assert (merged["email"], merged["phone"]) == ("maeve@halden.example", "01 555 0100")


def test_merge_does_not_combine_two_addresses(business, owner_api):
    client = ClientFactory(business=business, address_line1="12 Lockside Quay")
    duplicate = ClientFactory(business=business, address_line1="3 Mill Road", city="Cork")
    assert post_merge(owner_api, client, duplicate).json()["city"] == ""


def test_merge_keeps_both_notes(business, owner_api, end_client):
    duplicate = ClientFactory(business=business, notes="No parking")
    assert post_merge(owner_api, end_client, duplicate).json()["notes"] == "Pays on time\n\nNo parking"


def test_client_cannot_be_merged_with_itself(owner_api, end_client):
    assert post_merge(owner_api, end_client, end_client).json()["code"] == "invalid_merge"


def test_client_of_another_business_cannot_be_merged(other_business, owner_api, end_client):
    assert post_merge(owner_api, end_client, ClientFactory(business=other_business)).status_code == 404


def test_client_with_events_cannot_be_deleted(business, owner_api):
    event = EventFactory(business=business)
    assert owner_api.delete(f"/api/v1/clients/{event.client_id}").json()["code"] == "client_has_events"
