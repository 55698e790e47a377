import pytest

from tureen.accounts.models import Role
from tureen.accounts.tests.factories import UserFactory
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory
from tureen.guests.tests.factories import GuestFactory, add_dish
from tureen.notifications.models import Notification
from tureen.staffing.tests.factories import ShiftFactory
from tureen.workflows.allergy_alerts import notify_new_allergy_matches
from tureen.workflows.rsvp.guest_list import create_guest, import_guests, update_guest


@pytest.fixture
def event(business, owner):
    return EventFactory(business=business, status=Event.Status.CONFIRMED)


@pytest.fixture(autouse=True)
def satay(event):
    return add_dish(event, "Satay", ["peanut"], is_meal_choice=True)


def test_rsvp_with_a_match_notifies_management_and_rostered_crew(event, owner, crew, client):
    ShiftFactory.create_batch(2, event=event, user=crew)
    UserFactory(business=event.business, role=Role.CREW)
    client.post(GuestFactory(event=event, name="Ann").rsvp_url, {"rsvp": "yes", "meal": "undecided", "dietary": "nuts"})
    expected_body = "Ann: “nuts”. Peanuts in: Satay."
    assert sorted(Notification.objects.values_list("user_id", "body")) == sorted(
        (user.id, expected_body) for user in (owner, crew)
    )


def test_new_dish_that_matches_an_existing_note_notifies(event):
    GuestFactory(event=event, dietary="no dairy")
    with notify_new_allergy_matches(event):
        add_dish(event, "Tart", ["milk"])
    assert Notification.objects.count() == 1


def test_choosing_an_already_matched_dish_notifies(event, satay):
    update_guest(business=event.business, guest=GuestFactory(event=event, dietary="peanuts"), meal_recipe_id=satay.id)
    assert "own meal" in Notification.objects.get().body


def test_guest_added_with_a_matching_note_notifies(event):
    create_guest(business=event.business, event_id=event.id, name="Ann", dietary="peanuts")
    assert Notification.objects.count() == 1


def test_accepting_after_declining_notifies(event):
    update_guest(business=event.business, guest=GuestFactory(event=event, dietary="peanuts", rsvp="no"), rsvp="yes")
    assert Notification.objects.count() == 1


def test_rewording_a_note_does_not_notify(event):
    update_guest(business=event.business, guest=GuestFactory(event=event, dietary="peanuts"), dietary="No peanuts!")
    assert not Notification.objects.exists()


def test_unconfirmed_event_does_not_notify(event):
    Event.objects.update(status=Event.Status.QUOTED)
    create_guest(business=event.business, event_id=event.id, name="Ann", dietary="peanuts")
    assert not Notification.objects.exists()


def test_import_notifies_once(event):
    guests = [{"name": name, "dietary": "peanuts"} for name in ("Ann", "Ben")]
    import_guests(business=event.business, event_id=event.id, guests=guests)
    assert Notification.objects.count() == 1
