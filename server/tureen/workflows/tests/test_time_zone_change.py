from datetime import UTC, datetime

import pytest

from tureen.events.tests.factories import EventFactory
from tureen.kitchen.tests.factories import create_prep_task
from tureen.staffing.tests.factories import ShiftFactory

DUBLIN_EVENING = datetime(2037, 1, 14, 18, tzinfo=UTC)
NEW_YORK_EVENING = datetime(2037, 1, 14, 23, tzinfo=UTC)


def change_time_zone(api):
    api.patch("/api/v1/business", {"timeZone": "America/New_York"})


@pytest.mark.parametrize(("status", "expected"), [("confirmed", NEW_YORK_EVENING), ("completed", DUBLIN_EVENING)])
def test_only_open_events_keep_their_local_time(business, owner_api, status, expected):
    event = EventFactory(business=business, service_at=DUBLIN_EVENING, status=status)
    change_time_zone(owner_api)
    event.refresh_from_db()
    assert event.service_at == expected


def test_prep_tasks_and_shifts_move_with_their_event(business, owner_api):
    event = EventFactory(business=business, service_at=DUBLIN_EVENING)
    task, shift = create_prep_task(event), ShiftFactory(event=event)
    change_time_zone(owner_api)
    offsets = {event.prep_tasks.get().start_at - task.start_at, event.shifts.get().start - shift.start}
    assert offsets == {NEW_YORK_EVENING - DUBLIN_EVENING}
