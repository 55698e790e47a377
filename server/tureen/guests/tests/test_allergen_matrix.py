import pytest
from django.utils import translation

from tests.support.pdf_text import extract_pdf_text, find_horizontal_position
from tests.support.rows import update_row
from tureen.events.tests.factories import EventChargeFactory, EventFactory
from tureen.guests.alerts import get_dietary_alerts
from tureen.guests.matrix import render_matrix_pdf
from tureen.guests.tests.factories import GuestFactory, add_dish
from tureen.library.tests.factories import create_costed_recipe


def fetch_matrix(api, event):
    return api.get(f"/api/v1/events/{event.id}/allergen-matrix").json()


def fetch_notes(api, event, **query):
    return api.get(f"/api/v1/events/{event.id}/dietary-notes", query).json()


@pytest.mark.parametrize(
    ("note", "dish_allergen", "expected_severity"),
    [
        ("no dairy", "milk", "menu"),
        ("coeliac", "gluten", "menu"),
        ("no barley", "wheat", "menu"),
        ("Erdnussallergie", "peanut", "menu"),
        ("shellfish", "mollusc", "menu"),
        ("no kiwi", "milk", "review"),
        ("no eggs", "milk", "review"),
    ],
)
def test_note_is_matched_against_the_menu(event, note, dish_allergen, expected_severity):
    add_dish(event, "Dish", [dish_allergen])
    GuestFactory(event=event, dietary=note)
    assert [alert.severity for alert in get_dietary_alerts(event)] == [expected_severity]


def test_own_meal_is_listed_first(event):
    hake = add_dish(event, "Hake", ["sesame"], is_meal_choice=True)
    GuestFactory(event=event, name="Ann", dietary="no kiwi")
    GuestFactory(event=event, name="Ben", dietary="sesame")
    GuestFactory(event=event, name="Zoe", dietary="sesame", rsvp="yes", meal_recipe=hake)
    alerts = [(alert.guest_name, alert.severity) for alert in get_dietary_alerts(event)]
    assert alerts == [("Zoe", "own_meal"), ("Ben", "menu"), ("Ann", "review")]


def test_guest_who_declined_is_not_listed(event):
    GuestFactory(event=event, dietary="no dairy", rsvp="no")
    assert get_dietary_alerts(event) == []


def test_recipe_of_an_extra_charge_is_matched(event):
    EventChargeFactory(
        event=event, recipe=create_costed_recipe(event.business, name="Fish fingers", allergens=["fish"])
    )
    GuestFactory(event=event, dietary="no fish")
    assert get_dietary_alerts(event)[0].dish_names == ["Fish fingers"]


def test_client_note_is_flagged_for_crew_without_any_guest(business, crew_api):
    event = EventFactory(business=business, dietary_notes="one peanut allergy")
    add_dish(event, "Satay", ["peanut"])
    flagged_columns = [column for column in fetch_matrix(crew_api, event)["columns"] if column["guestCount"]]
    assert flagged_columns == [{"allergen": "peanut", "dishNames": ["Satay"], "guestCount": 1, "isInClientNote": True}]
    assert fetch_notes(crew_api, event)["results"][0]["dishNames"] == ["Satay"]


def test_columns_count_the_guests_at_risk(event, owner_api):
    add_dish(event, "Tart", ["milk", "egg"])
    for note in ("vegan", "no dairy", "no fish"):
        GuestFactory(event=event, dietary=note)
    assert [column["guestCount"] for column in fetch_matrix(owner_api, event)["columns"]] == [2, 1, 0, 0, 0, 0, 0, 0, 0]


def test_other_allergens_are_listed_when_a_dish_has_them(event, owner_api):
    add_dish(event, "Barley salad", ["gluten", "celery"])
    assert [column["allergen"] for column in fetch_matrix(owner_api, event)["otherColumns"]] == ["gluten", "celery"]


def test_dish_with_an_unverified_ingredient_is_not_verified(event, owner_api):
    add_dish(event, "Soup", is_verified=False)
    assert fetch_matrix(owner_api, event)["rows"][0]["allergensVerified"] is False


def test_pages_list_every_note_once(event, owner_api):
    guests = GuestFactory.create_batch(3, event=event, dietary="no kiwi")
    first_page = fetch_notes(owner_api, event, pageSize=2)
    last_page = fetch_notes(owner_api, event, pageSize=2, cursor=first_page["nextCursor"])
    note_ids = [note["id"] for note in first_page["results"] + last_page["results"]]
    assert (sorted(note_ids), last_page["nextCursor"]) == (sorted(str(guest.id) for guest in guests), None)


def test_crew_never_gets_a_guest_email(event, crew_api):
    GuestFactory(event=event, email="ann@guest.example", dietary="no kiwi")
    pdf_text = extract_pdf_text(crew_api.get(f"/api/v1/events/{event.id}/allergen-matrix/pdf").content)
    assert "guest.example" not in pdf_text + str(fetch_notes(crew_api, event))


def test_pdf_prints_matches_and_other_notes_as_text(event, owner_api):
    hake = add_dish(event, "Hake", ["fish"], is_meal_choice=True)
    GuestFactory(event=event, name="Ann", dietary="no salmon", rsvp="yes", meal_recipe=hake)
    GuestFactory(event=event, name="Ben", dietary="<b>no kiwi</b>")
    text = extract_pdf_text(owner_api.get(f"/api/v1/events/{event.id}/allergen-matrix/pdf").content)
    assert "Ann · no salmon · In their own meal: Hake Other notes to read Ben · <b>no kiwi</b>" in text


def test_pdf_merges_guests_only_if_their_note_and_meal_are_equal(event):
    beef = add_dish(event, "Beef", [], is_meal_choice=True)
    for name, meal in [("Ann", None), ("Ben", beef), ("Cara", None)]:
        GuestFactory(event=event, name=name, dietary="no kiwi", rsvp="yes", meal_recipe=meal)
    assert "Ann, Cara · no kiwi Ben · no kiwi · Meal: Beef" in extract_pdf_text(render_matrix_pdf(event))


@pytest.mark.parametrize("language", ["en", "ar"])
def test_pdf_prints_a_mark_above_the_guest_count_of_its_allergen(event, language):
    add_dish(event, "Hake", ["fish"])
    update_row(event, dietary_notes="no salmon")
    with translation.override(language):
        pdf = render_matrix_pdf(event)
    assert find_horizontal_position(pdf, "!") == pytest.approx(find_horizontal_position(pdf, "+"), abs=8)


@pytest.mark.parametrize("path", ["allergen-matrix", "dietary-notes", "guest-summary"])
def test_query_count_does_not_grow_with_guests_or_dishes(event, owner_api, path, django_assert_max_num_queries):
    for index in range(10):
        meal = add_dish(event, f"Dish {index}", ["milk"], is_meal_choice=True)
        GuestFactory(event=event, dietary="no dairy", rsvp="yes", meal_recipe=meal)
    with django_assert_max_num_queries(8):
        assert owner_api.get(f"/api/v1/events/{event.id}/{path}").status_code == 200
