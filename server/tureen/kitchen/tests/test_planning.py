from datetime import UTC, date, datetime, time, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tureen.core.local_time import convert_to_local, convert_to_utc
from tureen.events.tests.factories import EventChargeFactory, EventFactory
from tureen.kitchen.planning import calculate_prep_start, sync_prep_tasks
from tureen.kitchen.prep.services import set_task_done, set_task_duration
from tureen.kitchen.tests.factories import create_prep_task
from tureen.library.models import Recipe
from tureen.library.tests.factories import RecipeFactory

BERLIN = "Europe/Berlin"


@pytest.mark.parametrize(
    ("service_date", "expected_start"),
    [(date(2027, 3, 28), "2027-03-27 18:00"), (date(2027, 10, 31), "2027-10-30 20:00")],
)
def test_start_counts_elapsed_time_across_a_clock_change(db, service_date, expected_start):
    event = EventFactory(business__time_zone=BERLIN, service_at=convert_to_utc(service_date, time(12), BERLIN))
    task = create_prep_task(event, lead_hours=16, active_minutes=60)
    assert f"{convert_to_local(task.start_at, BERLIN):%F %R}" == expected_start


@given(st.integers(1_700_000_000, 2_000_000_000), st.timezones(), st.integers(0, 720), st.integers(0, 1440))
def test_start_precedes_service_by_lead_and_duration_in_any_zone(timestamp, zone, lead_hours, duration_min):
    service_at = datetime.fromtimestamp(timestamp, zone)
    start_at = calculate_prep_start(service_at=service_at, lead_hours=lead_hours, duration_min=duration_min)
    assert timestamp - start_at.timestamp() == lead_hours * 3600 + duration_min * 60


@pytest.mark.parametrize(
    ("recipe_attributes", "expected_flag"),
    [({"overnight": True}, True), ({"lead_hours": 12}, True), ({"lead_hours": 11}, False)],
)
def test_overnight_flag_follows_the_recipe_or_an_earlier_start_day(event, recipe_attributes, expected_flag):
    assert create_prep_task(event, active_minutes=60, **recipe_attributes).overnight is expected_flag


def test_menu_change_keeps_id_and_tick(business, event):
    task = create_prep_task(event)
    set_task_done(business=business, task_id=task.id, done=True)
    create_prep_task(event)
    assert event.prep_tasks.get(id=task.id).done


def test_removed_dish_loses_its_task(event):
    create_prep_task(event)
    event.dishes.all().delete()
    sync_prep_tasks(event=event)
    assert not event.prep_tasks.exists()


def test_recipe_of_an_extra_charge_gets_a_task(business, event):
    charge = EventChargeFactory(event=event, recipe=RecipeFactory(business=business))
    sync_prep_tasks(event=event)
    assert event.prep_tasks.get().recipe == charge.recipe


def test_start_moves_with_the_service_time(event):
    create_prep_task(event, active_minutes=30)
    event.service_at += timedelta(hours=2)
    sync_prep_tasks(event=event)
    assert event.prep_tasks.get().start_at == datetime(2027, 1, 14, 13, 30, tzinfo=UTC)


@pytest.mark.parametrize(("entered_duration", "expected_duration"), [(90, 90), (30, 45)])
def test_only_an_edited_duration_survives_a_recipe_change(business, event, entered_duration, expected_duration):
    task = create_prep_task(event, active_minutes=30)
    set_task_duration(business=business, task_id=task.id, duration_min=entered_duration)
    Recipe.objects.update(active_minutes=45)
    sync_prep_tasks(event=event)
    assert event.prep_tasks.get().duration_min == expected_duration
