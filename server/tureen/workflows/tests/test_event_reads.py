from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from tests.support.queries import count_queries
from tureen.events.tests.factories import EventChargeFactory, EventDishFactory, EventFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.library.tests.factories import create_costed_recipe
from tureen.profit.tests.factories import create_costed_dish

OUTLINE_FIELDS = {"id", "title", "status", "serviceAt", "headcount", "venue", "packageName"}


@pytest.fixture
def july_events(business):
    # Dublin is one hour ahead of UTC in July, so the supper is served on 2 July.
    for title, day, hour, status in [
        ("Lunch", 1, 12, "draft"),
        ("Supper", 1, 23, "confirmed"),
        ("Gala", 3, 18, "cancelled"),
    ]:
        service_at = datetime(2027, 7, day, hour, tzinfo=UTC)
        EventFactory(business=business, title=title, status=status, service_at=service_at, client__name=f"Club{day}")


@pytest.mark.usefixtures("july_events")
@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({}, ["Lunch", "Supper", "Gala"]),
        ({"isNewestFirst": "true"}, ["Gala", "Supper", "Lunch"]),
        ({"status": "confirmed"}, ["Supper"]),
        ({"isCancelled": "false"}, ["Lunch", "Supper"]),
        ({"dateFrom": "2027-07-02", "dateTo": "2027-07-02"}, ["Supper"]),
        ({"search": "sup"}, ["Supper"]),
        ({"search": "club3"}, ["Gala"]),
    ],
)
def test_list_is_filtered_and_ordered(owner_api, query, expected_titles):
    assert [row["title"] for row in owner_api.get("/api/v1/events", query).json()["results"]] == expected_titles


@pytest.mark.parametrize("query", [{"dateTo": "9999-12-31"}, {"dateFrom": "0001-01-01"}, {"status": "unknown"}])
def test_list_rejects_an_invalid_filter(owner_api, query):
    assert owner_api.get("/api/v1/events", query).status_code == 422


@pytest.mark.usefixtures("july_events")
def test_calendar_counts_local_days_without_cancelled_events(owner_api):
    days = owner_api.get("/api/v1/events/calendar", {"dateFrom": "2027-07-01", "dateTo": "2027-07-31"}).json()
    rows = [(day["date"], day["guestCount"], day["confirmedCount"]) for day in days]
    assert rows == [("2027-07-01", 50, 0), ("2027-07-02", 50, 1)]


def test_upcoming_totals_exclude_past_and_cancelled_events(owner_api, business):
    EventChargeFactory.create_batch(2, event=EventFactory(business=business))
    EventFactory(business=business, status="cancelled")
    EventFactory(business=business, service_at=timezone.now() - timedelta(days=2))
    totals = owner_api.get("/api/v1/events/upcoming-totals").json()
    assert totals == {"eventCount": 1, "revenue": "3300.00", "hasAnyEvent": True}


def test_crew_list_has_no_money(crew_api, business):
    EventFactory(business=business)
    assert set(crew_api.get("/api/v1/events").json()["results"][0]) == OUTLINE_FIELDS


def test_crew_detail_has_no_money_notes_or_contact_details(crew_api, business):
    body = crew_api.get(f"/api/v1/events/{EventFactory(business=business).id}").json()
    assert set(body) == OUTLINE_FIELDS | {"clientName", "locationName", "dietaryNotes", "hasAllergyAlert", "dishes"}


def test_detail_has_revenue_margin_and_next_step(owner_api, business):
    event = EventFactory(business=business)
    create_costed_dish(event, "14.50")
    body = owner_api.get(f"/api/v1/events/{event.id}").json()
    assert (body["revenue"], body["marginPercent"], body["nextStep"]) == ("2900.00", "75", "send_proposal")


@pytest.mark.parametrize(("note", "expected"), [("one peanut allergy", True), ("no dairy", False)])
def test_detail_flags_a_note_that_matches_the_menu(owner_api, business, note, expected):
    event = EventFactory(business=business, dietary_notes=note)
    EventDishFactory(event=event, recipe=create_costed_recipe(business, "1", allergens=["peanut"]))
    assert owner_api.get(f"/api/v1/events/{event.id}").json()["hasAllergyAlert"] is expected


def test_recipe_of_a_charge_is_listed_without_a_dish_id(owner_api, business):
    charge = EventChargeFactory(business=business, quantity=8, recipe=create_costed_recipe(business, "1"))
    [dish] = owner_api.get(f"/api/v1/events/{charge.event_id}").json()["dishes"]
    assert (dish["dishId"], dish["courseName"], dish["portions"]) == (None, "", 8)


def test_pricing_splits_tax_by_rate(owner_api, business):
    body = owner_api.get(f"/api/v1/events/{EventChargeFactory(business=business).event_id}/pricing").json()
    assert body["taxes"] == [{"taxRate": "9", "tax": "261.00"}, {"taxRate": "23", "tax": "46.00"}]
    assert body["gross"] == "3407.00"


@pytest.mark.parametrize("path", ["", "/upcoming-totals", "/{id}", "/{id}/pricing"])
def test_query_count_does_not_grow_with_rows(owner_api, business, path):
    event = EventFactory(business=business)
    query_counts = set()
    for _index in range(3):
        EventChargeFactory(business=business)
        EventChargeFactory(event=event, recipe=create_costed_recipe(business, "1"))
        GuestFactory(event=event, dietary="no dairy", meal_recipe=create_costed_dish(event, "1").recipe)
        query_counts.add(count_queries(lambda: owner_api.get("/api/v1/events" + path.format(id=event.id))))
    assert len(query_counts) == 1
