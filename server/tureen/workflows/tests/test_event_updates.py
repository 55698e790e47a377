from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import list_error_fields
from tureen.accounts.tests.factories import LocationFactory, UserFactory
from tureen.events.models import Event
from tureen.events.tests.factories import EventChargeFactory, EventDishFactory, EventFactory
from tureen.kitchen.planning import sync_prep_tasks
from tureen.kitchen.prep.services import set_task_done
from tureen.kitchen.tests.factories import create_prep_task
from tureen.library.tests.factories import create_costed_recipe
from tureen.staffing.tests.factories import ShiftFactory
from tureen.workflows.events.updates import update_event


@pytest.fixture
def event(business):
    return EventFactory(business=business, service_at=datetime(2037, 1, 14, 19, tzinfo=UTC), package__min_guests=20)


@pytest.fixture
def patch_event(owner_api, event):
    def send_patch(**body):
        response = owner_api.patch(f"/api/v1/events/{event.id}", body)
        event.refresh_from_db()
        return response

    return send_patch


def test_text_change_is_saved_without_activity(event, patch_event):
    patch_event(title="Gala", venue="Town Hall")
    assert (event.title, event.venue, event.activities.count()) == ("Gala", "Town Hall", 0)


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"headcount": 152}, ("headcount", "50", "152")),
        ({"pricePerHead": "61.50"}, ("price_per_head", "58.000", "61.500")),
        ({"serviceTime": "00:00"}, ("service_at", "2037-01-14T19:00:00+00:00", "2037-01-14T00:00:00+00:00")),
    ],
)
def test_change_is_logged_with_its_user(owner, event, patch_event, body, expected):
    patch_event(**body)
    assert event.activities.filter(user=owner).values_list("kind", "old_value", "new_value").get() == expected


def test_unchanged_value_is_not_logged(event, patch_event):
    patch_event(headcount=50, pricePerHead="58.00", serviceDate="2037-01-14", serviceTime="19:00")
    assert not event.activities.exists()


def test_status_cannot_be_patched(event, patch_event):
    patch_event(status="confirmed")
    assert event.status == "draft"


def test_new_date_keeps_the_local_time_across_a_clock_change(event, patch_event):
    patch_event(serviceDate="2037-07-14")
    assert event.service_at == datetime(2037, 7, 14, 18, tzinfo=UTC)


def test_nonexistent_local_time_is_rejected(patch_event):
    assert patch_event(serviceDate="2037-03-29", serviceTime="01:30").json()["code"] == "nonexistent_local_time"


def test_time_of_a_past_event_can_be_corrected(event, patch_event):
    Event.objects.update(service_at=datetime(2020, 1, 14, 19, tzinfo=UTC))
    patch_event(serviceDate="2020-01-14", serviceTime="20:00")
    assert event.service_at.hour == 20


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", ""),
        ("headcount", 19),
        ("headcount", 5001),
        ("pricePerHead", "-1"),
        ("serviceDate", "2020-01-01"),
        ("serviceDate", "9999-12-31"),
        ("dietaryNotes", "x" * 501),
    ],
)
def test_invalid_value_is_reported_at_its_field(patch_event, field, value):
    assert list_error_fields(patch_event(**{field: value})) == [field]


def test_location_of_another_business_is_rejected(other_business, patch_event):
    assert patch_event(locationId=LocationFactory(business=other_business).id).status_code == 422


def test_new_time_moves_a_prep_task_and_keeps_its_tick(event, patch_event):
    EventDishFactory(event=event)
    sync_prep_tasks(event=event)
    event.prep_tasks.update(done=True)
    task = event.prep_tasks.get()
    patch_event(serviceTime="21:00")
    expected = (task.id, task.start_at + timedelta(hours=2), True)
    assert event.prep_tasks.values_list("id", "start_at", "done").get() == expected


def test_new_time_moves_shifts(event, patch_event):
    shift = ShiftFactory(event=event)
    patch_event(serviceDate="2037-01-15")
    assert event.shifts.get().start == shift.start + timedelta(days=1)


def test_matching_dietary_note_notifies_the_owner(owner, event, patch_event):
    Event.objects.update(status="confirmed")
    EventDishFactory(event=event, recipe=create_costed_recipe(event.business, "1", allergens=["milk"]))
    patch_event(dietaryNotes="no dairy")
    assert owner.notifications.get().kind == "allergy_alert"


def test_headcount_below_a_discount_is_rolled_back(event, patch_event):
    EventChargeFactory(event=event, quantity=1, unit_price=-2000, tax_category="reduced")
    response = patch_event(headcount=20)
    assert (response.json()["code"], event.headcount, event.activities.count()) == ("discount_too_large", 50, 0)


@pytest.mark.parametrize(
    ("status", "body", "expected_status_code"),
    [
        ("completed", {"headcount": 60}, 200),
        ("completed", {"pricePerHead": "60"}, 409),
        ("completed", {"serviceTime": "20:00"}, 409),
        ("cancelled", {"notes": "May rebook in spring"}, 200),
        ("cancelled", {"headcount": 60}, 409),
    ],
)
def test_closed_event_allows_only_some_changes(patch_event, status, body, expected_status_code):
    Event.objects.update(status=status)
    assert patch_event(**body).status_code == expected_status_code


def test_concurrent_headcount_changes_are_logged_in_sequence(concurrent_db):
    owner = UserFactory()
    event = EventFactory(business=owner.business)
    run_concurrently(
        [partial(update_event, user=owner, event_id=event.id, changes={"headcount": count}) for count in (60, 70)]
    )
    first, second = event.activities.order_by("created_at")
    assert (first.old_value, second.old_value) == ("50", first.new_value)


def test_raising_the_package_minimum_does_not_bind_an_existing_event(event, patch_event):
    event.package.min_guests = 100
    event.package.save()
    assert patch_event(headcount=45).status_code == 200


def test_new_venue_notifies_the_rostered_crew(event, crew, patch_event):
    ShiftFactory(event=event, user=crew)
    patch_event(venue="The Boathouse")
    assert crew.notifications.get().kind == "shift_changed"


@pytest.mark.parametrize(("service_date", "is_done"), [("2037-01-15", True), ("2037-03-14", False)])
def test_long_postponement_clears_prep_ticks(event, patch_event, service_date, is_done):
    set_task_done(business=event.business, task_id=create_prep_task(event).id, done=True)
    patch_event(serviceDate=service_date)
    assert event.prep_tasks.get().done is is_done
