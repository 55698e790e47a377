import pytest

from tests.support.responses import list_error_fields
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory
from tureen.guests.models import MAX_GUESTS_PER_EVENT
from tureen.guests.tests.factories import GuestFactory, add_dish, create_guests


@pytest.fixture
def event(business):
    return EventFactory(business=business, headcount=2)


@pytest.fixture
def post_guest(owner_api, event):
    return lambda **body: owner_api.post("/api/v1/guests", {"eventId": event.id, "name": "Ann", **body})


def test_summary_shows_acceptances_beyond_the_headcount(event, owner_api):
    beef = add_dish(event, "Beef", is_meal_choice=True)
    for rsvp, meal in [("yes", beef), ("yes", beef), ("yes", None), ("no", beef), ("invited", None)]:
        GuestFactory(event=event, rsvp=rsvp, meal_recipe=meal)
    summary = owner_api.get(f"/api/v1/events/{event.id}/guest-summary").json()
    expected = {
        "headcount": 2,
        "yesCount": 3,
        "noCount": 1,
        "unansweredCount": 1,
        "undecidedCount": 1,
        "excessCount": 1,
    }
    assert {name: summary[name] for name in expected} == expected


def test_meal_must_be_a_meal_choice(event, post_guest):
    assert list_error_fields(post_guest(mealRecipeId=add_dish(event, "Bread").id)) == ["mealRecipeId"]


def test_note_is_limited_to_500_characters(post_guest):
    assert [post_guest(dietary="x" * length).status_code for length in (500, 501)] == [201, 422]


def test_event_of_another_business_is_not_found(post_guest, other_business):
    assert post_guest(eventId=EventFactory(business=other_business).id).status_code == 404


def test_completed_event_refuses_new_guests(post_guest):
    Event.objects.update(status=Event.Status.COMPLETED)
    assert post_guest().json()["code"] == "event_closed"


def test_guest_limit_is_enforced(event, post_guest):
    create_guests(event, MAX_GUESTS_PER_EVENT - 1)
    assert [post_guest().status_code for _ in range(2)] == [201, 422]


def test_shared_email_is_marked(post_guest):
    emails = ["", "", "ann@guest.example", "ANN@guest.example"]
    assert [post_guest(email=email).json()["hasSharedEmail"] for email in emails] == [False, False, False, True]


def test_update_keeps_the_fields_that_it_does_not_name(event, owner_api):
    guest = GuestFactory(event=event, dietary="no nuts")
    assert owner_api.patch(f"/api/v1/guests/{guest.id}", {"name": "Ann"}).json()["dietary"] == "no nuts"


def test_correcting_an_invited_address_revokes_the_link(event, owner_api, client):
    guest = GuestFactory(event=event, email="typo@guest.example")
    owner_api.post(f"/api/v1/guests/{guest.id}/invitation")
    owner_api.patch(f"/api/v1/guests/{guest.id}", {"email": "ann@guest.example"})
    assert client.get(guest.rsvp_url).status_code == 404


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["ann", "Ben", "Cal"]),
        ({"rsvp": "no"}, ["Cal"]),
        ({"hasNote": "true"}, ["Ben"]),
        ({"rsvp": "yes", "hasMeal": "false"}, ["Ben"]),
        ({"search": "NUTS"}, ["Ben"]),
    ],
)
def test_list_filters(event, owner_api, query, expected_names):
    GuestFactory(event=event, name="Cal", rsvp="no")
    GuestFactory(event=event, name="Ben", rsvp="yes", dietary="no nuts", meal_recipe=add_dish(event, "Bread"))
    GuestFactory(event=event, name="ann", rsvp="yes", meal_recipe=add_dish(event, "Beef", is_meal_choice=True))
    GuestFactory(business=event.business)
    page = owner_api.get("/api/v1/guests", {"eventId": event.id, **query}).json()
    assert [guest["name"] for guest in page["results"]] == expected_names


def test_pages_cover_guests_with_identical_names_in_constant_queries(event, owner_api, django_assert_max_num_queries):
    create_guests(event, 1400)
    guest_ids, cursor = set(), ""
    for _ in range(7):
        with django_assert_max_num_queries(2):
            page = owner_api.get("/api/v1/guests", {"eventId": event.id, "pageSize": 200, "cursor": cursor}).json()
        guest_ids |= {guest["id"] for guest in page["results"]}
        cursor = page["nextCursor"]
    assert (len(guest_ids), cursor) == (1400, None)
