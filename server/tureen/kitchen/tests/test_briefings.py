from datetime import timedelta

import pytest

from tests.support.pdf_text import extract_pdf_text
from tests.support.queries import count_queries
from tests.support.rows import update_row
from tureen.documents.content import calculate_content_version, get_pdf
from tureen.documents.tests.factories import DocumentFactory
from tureen.documents.types import DOCUMENT_TYPES
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.kitchen.tests.factories import RunSheetItemFactory, create_prep_task
from tureen.library.models import Ingredient
from tureen.staffing.tests.factories import ShiftFactory


def get_briefing(api, event):
    return api.get(f"/api/v1/events/{event.id}/briefing").json()


def get_pdf_text(api, path, event):
    return extract_pdf_text(api.get(f"/api/v1/{path.format(id=event.id)}").content)


@pytest.fixture
def satay_lunch(business):
    event = EventFactory(business=business, dietary_notes="one peanut allergy")
    create_prep_task(event, name="Chicken satay", allergens=["peanut"])
    return event


def test_client_note_is_flagged_for_crew_without_any_guest(satay_lunch, crew_api):
    [alert] = get_briefing(crew_api, satay_lunch)["alerts"]
    assert (alert["allergens"], alert["dishNames"]) == (["peanut"], ["Chicken satay"])


def test_client_note_is_listed_before_many_urgent_notes(business, crew_api):
    event = EventFactory(business=business, dietary_notes="no kiwi")
    create_prep_task(event, allergens=["milk"])
    GuestFactory.create_batch(31, event=event, dietary="no dairy")
    briefing = get_briefing(crew_api, event)
    assert (briefing["alerts"][0]["note"], len(briefing["alerts"]), briefing["noteCount"]) == ("no kiwi", 30, 32)


def test_each_dish_counts_its_notes_beyond_the_listed_ones(event, crew_api):
    for allergen in ("milk", "peanut", "celery"):
        create_prep_task(event, name=allergen, allergens=[allergen])
    GuestFactory.create_batch(31, event=event, dietary="no dairy")
    GuestFactory(event=event, dietary="no dairy, peanut allergy")
    match_counts = {dish["name"]: dish["matchCount"] for dish in get_briefing(crew_api, event)["dishes"]}
    assert match_counts == {"milk": 32, "peanut": 1, "celery": 0}


def test_prep_sheet_flags_only_the_task_that_a_note_concerns(satay_lunch, crew_api):
    create_prep_task(satay_lunch, allergens=["milk"])
    assert get_pdf_text(crew_api, "prep-sheet/pdf", satay_lunch).count("Dietary alert ") == 1


@pytest.mark.parametrize("path", ["events/{id}/beo/pdf", "events/{id}/run-sheet/pdf", "prep-sheet/pdf"])
class TestCrewPdf:
    def test_shows_the_matched_note(self, satay_lunch, crew_api, path):
        assert "Peanuts · Chicken satay Client’s note · one peanut allergy" in get_pdf_text(crew_api, path, satay_lunch)

    def test_marks_unverified_allergens(self, satay_lunch, crew_api, path):
        Ingredient.objects.update(allergens_verified=False)
        assert "not verified" in get_pdf_text(crew_api, path, satay_lunch).lower()


@pytest.mark.parametrize("path", ["events/{id}/beo/pdf", "prep-sheet/pdf"])
def test_pdf_mains_total_the_headcount_after_one_rsvp(business, crew_api, path):
    event = EventFactory(business=business, headcount=140)
    tasks = [create_prep_task(event, is_meal_choice=True) for _ in range(2)]
    GuestFactory(event=event, rsvp="yes", meal_recipe=tasks[0].recipe)
    text = get_pdf_text(crew_api, path, event)
    assert "71 1 chosen + 70 undecided" in text
    assert "69 0 chosen + 69 undecided" in text


@pytest.mark.parametrize("kind", ["beo", "runsheet"])
class TestCrewDocumentType:
    def test_defaults_to_the_rostered_crew(self, event, crew, kind):
        ShiftFactory.create_batch(2, event=event, user=crew)
        assert DOCUMENT_TYPES[kind].get_default_recipients(DocumentFactory(event=event, kind=kind)) == [crew.email]

    def test_content_version_changes_with_a_dietary_note(self, event, kind):
        document = DocumentFactory(event=event, kind=kind)
        version = calculate_content_version(document)
        GuestFactory(event=event, dietary="no kiwi")
        assert calculate_content_version(document) != version

    def test_content_version_ignores_the_price(self, event, kind):
        document = DocumentFactory(event=event, kind=kind)
        version = calculate_content_version(document)
        update_row(event, price_per_head=99)
        assert calculate_content_version(document) == version

    def test_prints_the_timeline_and_the_staff(self, event, crew, kind):
        RunSheetItemFactory(event=event, title="Light the grill")
        ShiftFactory(event=event, user=crew, duty="Pastry")
        text = extract_pdf_text(get_pdf(DocumentFactory(event=event, kind=kind)).content)
        assert [part for part in ["Light the grill", "Service", f"{crew.name} Pastry"] if part not in text] == []

    def test_uses_the_language_of_the_business(self, db, kind):
        event = EventFactory(business__locale="ar", client__language="de")
        assert DOCUMENT_TYPES[kind].get_language(DocumentFactory(event=event, kind=kind)) == "ar"


@pytest.mark.parametrize(("lead_hours", "expected_count"), [(0, 0), (240, 1)])
def test_later_event_is_listed_once_its_prep_is_in_the_week(business, event, crew_api, lead_hours, expected_count):
    event.service_at += timedelta(days=10)
    event.save()
    create_prep_task(event, lead_hours=lead_hours)
    assert len(crew_api.get("/api/v1/events/briefings").json()["results"]) == expected_count


def test_past_event_is_listed_for_a_user_who_still_has_a_shift_there(business, event, crew, crew_api):
    ShiftFactory(event=event, user=crew)
    Event.objects.update(service_at=event.service_at - timedelta(days=5))
    assert len(crew_api.get("/api/v1/events/briefings").json()["results"]) == 1


@pytest.mark.parametrize("url", ["/api/v1/events/briefings", "/api/v1/prep-tasks/recipes"])
def test_week_query_count_does_not_grow(business, satay_lunch, crew_api, url):
    query_count = count_queries(lambda: crew_api.get(url))
    for item in RunSheetItemFactory.create_batch(3, business=business):
        create_prep_task(item.event)
    assert count_queries(lambda: crew_api.get(url)) == query_count


def test_run_sheet_moves_with_the_service_time(event, owner_api):
    owner_api.post("/api/v1/run-sheet-items", {"eventId": event.id, "title": "Set up", "offsetMin": -30})
    Event.objects.update(service_at=event.service_at + timedelta(hours=1))
    assert get_briefing(owner_api, event)["runSheetItems"][0]["startAt"] == "2027-01-14T12:30:00Z"


def test_starter_items_are_added_once(event, owner_api):
    for _ in range(2):
        owner_api.post(f"/api/v1/events/{event.id}/run-sheet/starter-items")
    assert event.run_sheet_items.count() == 6


def test_run_sheet_refuses_items_past_its_limit(event, owner_api):
    RunSheetItemFactory.create_batch(100, event=event)
    response = owner_api.post("/api/v1/run-sheet-items", {"eventId": event.id, "title": "Set up", "offsetMin": 0})
    assert response.json()["message"] == "A run sheet can have at most 100 steps."
