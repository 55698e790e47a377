"""A transaction locks an event before any client or ingredient. The opposite order would deadlock with it."""

import time
from threading import Event as ThreadEvent

import pytest
from django.db import connection, transaction

from tests.support.concurrency import run_concurrently
from tureen.crm.tests.factories import ClientFactory
from tureen.events.status import lock_event
from tureen.events.tests.factories import EventFactory
from tureen.guests.tests.factories import add_dish

pytestmark = pytest.mark.usefixtures("concurrent_db")

TIMEOUT_SECONDS = 60


def wait_until_blocking():
    """Return when another connection waits for a lock that this one holds."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with connection.cursor() as cursor:
        while time.monotonic() < deadline:
            cursor.execute("SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
            if cursor.fetchone():
                return
            time.sleep(0.02)
    raise TimeoutError(f"no connection was blocked within {TIMEOUT_SECONDS=}")


def race_with_event_lock(event, row, send_request):
    """Lock `event`, wait until `send_request` blocks on it, then lock `row`. Return both outcomes."""
    event_locked = ThreadEvent()

    @transaction.atomic
    def lock_event_then_row():
        lock_event(business=event.business, event_id=event.id)
        event_locked.set()
        wait_until_blocking()
        return type(row).objects.select_for_update(no_key=True).get(id=row.id)

    def send_blocked_request():
        event_locked.wait(TIMEOUT_SECONDS)
        return send_request().status_code

    return run_concurrently([lock_event_then_row, send_blocked_request])


def test_client_merge_locks_events_first(business, owner_api):
    event, path = EventFactory(business=business), f"/api/v1/clients/{ClientFactory(business=business).id}/merge"
    outcomes = race_with_event_lock(event, event.client, lambda: owner_api.post(path, {"duplicateId": event.client_id}))
    assert outcomes == [event.client, 200]


def test_allergen_change_locks_events_first(business, owner_api):
    event = EventFactory(business=business)
    ingredient = add_dish(event, "Satay", ["peanut"]).lines.get().ingredient
    path = f"/api/v1/ingredients/{ingredient.id}"
    outcomes = race_with_event_lock(event, ingredient, lambda: owner_api.patch(path, {"allergens": ["soy"]}))
    assert outcomes == [ingredient, 200]
