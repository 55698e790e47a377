import re

import pytest

from tests.support.clients import create_api_client
from tests.support.queries import count_queries
from tests.support.responses import get_field_errors
from tests.support.rows import update_row
from tureen.accounts.models import Role
from tureen.accounts.tests.factories import UserFactory
from tureen.billing.tests.factories import create_issued_invoice
from tureen.events.models import Event
from tureen.events.tests.factories import EventChargeFactory, EventFactory
from tureen.library.tests.factories import PackageFactory
from tureen.orders.approval import approve_request
from tureen.orders.tests.factories import QuoteRequestFactory

PREVIEW_PATH = "/api/v1/questionnaire/answers-preview"


@pytest.fixture
def booking(create_request, booker_api):
    return create_request(booker_api)


@pytest.fixture
def event(owner, booking):
    return approve_request(user=owner, request_id=booking.id)


@pytest.fixture
def other_booker_api(business):
    return create_api_client(UserFactory(business=business, role=Role.BOOKER))


def get_booking(api, booking):
    return api.get(f"/api/v1/bookings/{booking.id}").json()


def test_booking_shows_the_total_with_tax(booker_api, booking):
    assert get_booking(booker_api, booking)["totals"]["gross"] == "3161.00"


def test_booking_follows_the_headcount_and_charges_of_its_event(booker_api, booking, event):
    Event.objects.update(headcount=60)
    EventChargeFactory(event=event)
    assert get_booking(booker_api, booking)["totals"]["net"] == "3680.00"


def test_booking_shows_the_decline_reason(booker_api, booker, business):
    booking = QuoteRequestFactory(business=business, booker=booker, status="declined", decline_reason="Too far.")
    assert get_booking(booker_api, booking)["declineReason"] == "Too far."


def test_draft_event_has_no_client_page_link(booker_api, booking, event):
    assert get_booking(booker_api, booking)["clientPageUrl"] is None


def test_quoted_event_has_the_client_and_rsvp_links(booker_api, booking, event):
    Event.objects.update(status="quoted")
    detail = get_booking(booker_api, booking)
    assert detail["clientPageUrl"].endswith(f"/client/{event.client_token}")
    assert detail["rsvpUrl"].endswith(f"/rsvp/{event.rsvp_token}")


def test_list_query_count_does_not_grow_with_rows(owner, booker_api, event, create_request):
    query_count = count_queries(lambda: booker_api.get("/api/v1/bookings"))
    create_request(booker_api)
    approve_request(user=owner, request_id=create_request(booker_api).id)
    assert count_queries(lambda: booker_api.get("/api/v1/bookings")) == query_count


def test_past_clients_are_listed_once(booker_api, event, create_request):
    create_request(booker_api)
    create_request(booker_api, endClient="Skellig Marine")
    assert booker_api.get("/api/v1/bookings/client-names").json() == ["Corrib Architects", "Skellig Marine"]


def test_booker_is_offered_published_packages_only(booker_api, business, recipes):
    PackageFactory(business=business, name="Spring Buffet", published=False)
    offers = booker_api.get("/api/v1/questionnaire/packages").json()["results"]
    assert [offer["package"]["name"] for offer in offers] == ["Winter Table"]


def test_responses_have_no_cost_or_margin_field(booker_api, booking, event, post_request):
    responses = [
        post_request(booker_api),
        booker_api.get("/api/v1/bookings"),
        booker_api.get(f"/api/v1/bookings/{booking.id}"),
        booker_api.get("/api/v1/questionnaire/packages"),
        booker_api.post(PREVIEW_PATH, {"eventId": event.id}),
    ]
    field_names = {name for response in responses for name in re.findall(r'"(\w+)":', response.text)}
    assert "pricePerHead" in field_names
    assert not [name for name in field_names if re.search("cost|margin|profit|food|labour|supplies", name, re.I)]


def test_other_booker_lists_no_booking(other_booker_api, event):
    assert other_booker_api.get("/api/v1/bookings").json()["results"] == []


def test_other_booker_cannot_open_the_booking(other_booker_api, booking):
    assert other_booker_api.get(f"/api/v1/bookings/{booking.id}").status_code == 404


def test_other_booker_lists_no_past_client(other_booker_api, event):
    assert other_booker_api.get("/api/v1/bookings/client-names").json() == []


def test_other_booker_cannot_prefill_from_the_event_request_or_lead(other_booker_api, booking, event):
    sources = {"eventId": event.id, "requestId": booking.id, "leadId": booking.lead_id}
    assert set(get_field_errors(other_booker_api.post(PREVIEW_PATH, sources))) == set(sources)


def test_other_booker_cannot_link_the_event_or_lead(other_booker_api, booking, event, post_request):
    response = post_request(other_booker_api, sourceEventId=event.id, leadId=booking.lead_id)
    assert set(get_field_errors(response)) == {"sourceEventId", "leadId"}


def test_invoiced_booking_keeps_its_total_after_a_tax_rate_change(business, booker, booker_api):
    event = EventFactory(business=business, booker=booker)
    QuoteRequestFactory(business=business, booker=booker, event=event, status="approved")
    create_issued_invoice(event)
    update_row(business, reduced_tax_rate=20)
    assert booker_api.get("/api/v1/bookings").json()["results"][0]["totals"]["gross"] == "3161.00"
