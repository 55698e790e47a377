from datetime import UTC, datetime

import pytest

from tests.support.queries import count_queries
from tests.support.responses import list_all_rows
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.kitchen.models import PrepTask
from tureen.kitchen.tests.factories import create_prep_task

URL = "/api/v1/prep-tasks"


def create_january_event(business, day):
    return EventFactory(business=business, service_at=datetime(2027, 1, day, 12, tzinfo=UTC))


@pytest.mark.parametrize(
    ("service_day", "overnight", "expected_count"),
    [(11, False, 0), (12, False, 1), (18, False, 1), (19, False, 0), (19, True, 1), (20, True, 0)],
)
def test_list_covers_seven_days_and_overnight_notice(business, crew_api, service_day, overnight, expected_count):
    create_prep_task(create_january_event(business, service_day), overnight=overnight)
    assert len(list_all_rows(crew_api, URL)) == expected_count


def test_list_excludes_another_business(other_business, crew_api):
    create_prep_task(create_january_event(other_business, 14))
    assert list_all_rows(crew_api, URL) == []


def test_overnight_task_is_listed_from_the_day_before_its_start(event, crew_api):
    create_prep_task(event, lead_hours=16)
    assert list_all_rows(crew_api, URL)[0]["firstListedDate"] == "2027-01-12"


def test_completed_event_leaves_no_task_to_do(event, crew_api):
    create_prep_task(event)
    Event.objects.update(status=Event.Status.COMPLETED)
    event.completed_dishes.create(business=event.business, recipe=event.dishes.get().recipe, portions=20, position=0)
    assert list_all_rows(crew_api, URL) == []


def test_task_with_the_longest_lead_time_is_listed_on_the_service_day(business, crew_api):
    event = EventFactory(business=business, service_at=datetime(2027, 1, 12, tzinfo=UTC))
    create_prep_task(event, lead_hours=30 * 24, active_minutes=24 * 60)
    assert len(list_all_rows(crew_api, URL)) == 1


def test_overdue_task_stays_listed(event, crew_api):
    task = create_prep_task(event, lead_hours=72)
    assert list_all_rows(crew_api, URL)[0]["id"] == str(task.id)


@pytest.mark.parametrize(("done_day", "expected_count"), [(11, 0), (12, 1)])
def test_earlier_task_is_listed_only_on_the_day_it_was_done(event, crew_api, done_day, expected_count):
    create_prep_task(event, lead_hours=72)
    PrepTask.objects.update(done=True, done_at=datetime(2027, 1, done_day, 7, tzinfo=UTC))
    assert len(list_all_rows(crew_api, URL)) == expected_count


def test_one_rsvp_does_not_shrink_the_mains(business, crew_api):
    event = EventFactory(business=business, headcount=140)
    tasks = [create_prep_task(event, is_meal_choice=True) for _ in range(2)]
    GuestFactory(event=event, rsvp="yes", meal_recipe=tasks[0].recipe)
    assert sum(task["dish"]["portions"] for task in list_all_rows(crew_api, URL)) == 140


@pytest.mark.parametrize(("path", "id_field"), [("", "id"), ("/recipes", "taskId")])
def test_pages_hold_each_of_several_simultaneous_tasks_once(event, crew_api, path, id_field):
    task_ids = [str(create_prep_task(event).id) for _ in range(5)]
    assert [row[id_field] for row in list_all_rows(crew_api, URL + path, pageSize=2)] == sorted(task_ids)


def test_meal_choice_on_separate_pages_shares_the_headcount(event, crew_api):
    for _ in range(2):
        create_prep_task(event, is_meal_choice=True)
    assert [task["dish"]["portions"] for task in list_all_rows(crew_api, URL, pageSize=1)] == [25, 25]


def test_list_query_count_does_not_grow(business, event, crew_api):
    create_prep_task(event)
    query_count = count_queries(lambda: crew_api.get(URL))
    for day in (13, 15, 16):
        create_prep_task(create_january_event(business, day))
    assert count_queries(lambda: crew_api.get(URL)) == query_count


def test_last_tick_wins(event, crew_api, owner_api):
    task = create_prep_task(event)
    crew_api.put(f"{URL}/{task.id}", {"done": True})
    owner_api.put(f"{URL}/{task.id}", {"done": False})
    assert list_all_rows(crew_api, URL)[0]["done"] is False


@pytest.mark.parametrize(("headcount", "expected_missing"), [(62, 12), (40, 0)])
def test_done_task_reports_portions_added_later(event, crew_api, headcount, expected_missing):
    crew_api.put(f"{URL}/{create_prep_task(event).id}", {"done": True})
    Event.objects.update(headcount=headcount)
    assert list_all_rows(crew_api, URL)[0]["missingPortions"] == expected_missing


def test_replayed_tick_counts_only_the_portions_that_the_cook_saw(event, crew_api):
    response = crew_api.put(f"{URL}/{create_prep_task(event).id}", {"done": True, "portions": 30})
    assert response.json()["missingPortions"] == 20


def test_tick_of_a_withdrawn_task_explains_the_refusal(event, crew_api):
    task = create_prep_task(event)
    event.prep_tasks.all().delete()
    response = crew_api.put(f"{URL}/{task.id}", {"done": True})
    assert (response.status_code, response.json()["message"]) == (404, "This task is no longer on the prep plan.")


def test_longer_duration_moves_the_start_earlier(event, owner_api):
    response = owner_api.put(f"{URL}/{create_prep_task(event).id}/duration", {"durationMin": 90})
    assert response.json()["startAt"] == "2027-01-14T10:30:00Z"


def test_duration_over_a_day_is_refused(event, owner_api):
    response = owner_api.put(f"{URL}/{create_prep_task(event).id}/duration", {"durationMin": 1441})
    assert "1440" in response.json()["message"]
