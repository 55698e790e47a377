from collections import Counter
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import list_error_fields
from tests.support.rows import update_row
from tureen.billing.tests.factories import BANK_DETAILS, create_contracted_event, request_deposit
from tureen.documents.tests.factories import DocumentFactory
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.kitchen.planning import sync_prep_tasks
from tureen.library.models import Ingredient
from tureen.profit.tests.factories import create_costed_dish
from tureen.staffing.tests.factories import ShiftFactory
from tureen.workflows.events.transitions import InvalidTransitionError, cancel_event, complete_event


@pytest.fixture
def event(business):
    return EventFactory(business=business, status="confirmed")


@pytest.fixture
def post_action(owner_api):
    def send_post(event, action, reason="Venue flooded"):
        response = owner_api.post(f"/api/v1/events/{event.id}/{action}", {"reason": reason})
        event.refresh_from_db()
        return response

    return send_post


def test_confirmation_creates_no_payment(business, post_action):
    event = EventFactory(business=business)
    post_action(event, "confirm")
    assert (event.status, event.payments.count()) == ("confirmed", 0)


@pytest.mark.parametrize(
    ("status", "action"), [("draft", "complete"), ("completed", "cancel"), ("cancelled", "confirm")]
)
def test_disallowed_transition_is_refused(business, post_action, status, action):
    event = EventFactory(business=business, status=status)
    assert (post_action(event, action).json()["code"], event.status) == ("invalid_transition", status)


def test_completion_freezes_projected_portions(event, post_action):
    GuestFactory(event=event, rsvp="yes", meal_recipe=create_costed_dish(event, "10", is_meal_choice=True).recipe)
    post_action(event, "complete")
    assert event.completed_dishes.values_list("portions", "cost").get() == (50, 500)


def test_completed_food_cost_ignores_later_prices_and_headcount(owner_api, event, post_action):
    create_costed_dish(event, "10")
    post_action(event, "complete")
    Ingredient.objects.update(unit_cost=99)
    owner_api.patch(f"/api/v1/events/{event.id}", {"headcount": 60})
    actual = owner_api.get(f"/api/v1/events/{event.id}/profit").json()["actual"]
    assert (actual["revenue"], actual["food"]) == ("3480.00", "500.00")


def test_cancellation_requires_a_reason(event, post_action):
    assert list_error_fields(post_action(event, "cancel", reason=" ")) == ["reason"]


def test_cancellation_keeps_the_reason_and_documents(event, post_action):
    DocumentFactory(event=event)
    post_action(event, "cancel")
    assert (event.status, event.cancel_reason, event.documents.count()) == ("cancelled", "Venue flooded", 1)


def test_cancellation_withdraws_prep_tasks_and_future_shifts(event, post_action):
    create_costed_dish(event, "1")
    sync_prep_tasks(event=event)
    ShiftFactory(event=event)
    post_action(event, "cancel")
    assert (event.prep_tasks.count(), event.shifts.count()) == (0, 0)


def test_cancellation_withdraws_a_pending_payment(business, post_action):
    update_row(business, **BANK_DETAILS)
    event = create_contracted_event(business)
    request_deposit(event)
    post_action(event, "cancel")
    assert event.payments.get().status == "cancelled"


def test_cancellation_notifies_each_crew_member_once(crew, event, post_action):
    ShiftFactory.create_batch(2, event=event, user=crew)
    post_action(event, "cancel")
    assert crew.notifications.get().kind == "event_cancelled"


def test_cancellation_notifies_the_booker(booker, event, post_action):
    update_row(event, booker=booker)
    post_action(event, "cancel")
    assert booker.notifications.get().kind == "event_cancelled"


def test_concurrent_completions_freeze_once(concurrent_db, owner, event):
    create_costed_dish(event, "10")
    results = run_concurrently([partial(complete_event, user=owner, event_id=event.id)] * 3)
    assert Counter(map(type, results)) == {Event: 1, InvalidTransitionError: 2}
    assert event.completed_dishes.count() == 1


def test_only_one_of_a_concurrent_completion_and_cancellation_succeeds(concurrent_db, owner, event):
    arguments = {"user": owner, "event_id": event.id}
    run_concurrently([partial(complete_event, **arguments), partial(cancel_event, reason="Storm", **arguments)])
    event.refresh_from_db()
    assert event.activities.get().new_value == event.status
