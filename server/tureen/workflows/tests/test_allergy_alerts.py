from datetime import timedelta

import pytest
from django.utils import timezone

from tureen.accounts.models import Role
from tureen.accounts.tests.factories import UserFactory
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory
from tureen.guests.tests.factories import GuestFactory, add_dish
from tureen.mail.models import OutgoingEmail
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


@pytest.mark.parametrize(("days_until_service", "expected_email_count"), [(10, 1), (1, 3)])
def test_alerts_are_emailed_once_a_day_until_the_event_is_near(event, days_until_service, expected_email_count):
    Event.objects.update(service_at=timezone.now() + timedelta(days=days_until_service))
    for name in ("Ann", "Ben", "Cy"):
        create_guest(business=event.business, event_id=event.id, name=name, dietary="peanuts")
    assert (OutgoingEmail.objects.count(), Notification.objects.count()) == (expected_email_count, 3)


def test_first_alert_of_the_next_day_is_emailed(event):
    create_guest(business=event.business, event_id=event.id, name="Ann", dietary="peanuts")
    Notification.objects.update(created_at=timezone.now() - timedelta(days=1))
    create_guest(business=event.business, event_id=event.id, name="Ben", dietary="peanuts")
    assert OutgoingEmail.objects.count() == 2
