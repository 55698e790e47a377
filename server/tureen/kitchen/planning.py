"""Builds an event's prep tasks, timed backwards from its service time."""

from datetime import UTC, datetime, timedelta

from tureen.core.local_time import convert_to_local
from tureen.events.models import Event
from tureen.guests.menus import get_served_dishes
from tureen.kitchen.models import PrepTask


def calculate_prep_start(*, service_at: datetime, lead_hours: int, duration_min: int) -> datetime:
    return service_at.astimezone(UTC) - timedelta(hours=lead_hours, minutes=duration_min)


def schedule_task(task: PrepTask) -> None:
    """Set the station, duration, start and overnight flag of `task` from its recipe and event, without saving."""
    recipe, event = task.recipe, task.event
    task.station = recipe.station
    if not task.is_duration_edited:
        task.duration_min = recipe.active_minutes
    task.start_at = calculate_prep_start(
        service_at=event.service_at, lead_hours=recipe.lead_hours, duration_min=task.duration_min
    )
    start_date = convert_to_local(task.start_at, event.business.time_zone).date()
    service_date = convert_to_local(event.service_at, event.business.time_zone).date()
    task.overnight = recipe.overnight or start_date < service_date


def sync_prep_tasks(*, event: Event) -> None:
    """Give the locked `event` one task per served dish. Existing tasks keep their IDs and ticks."""
    existing_tasks = {task.recipe_id: task for task in event.prep_tasks.all()}
    tasks = []
    for dish in get_served_dishes(event):
        task = existing_tasks.pop(dish.recipe.id, None) or PrepTask(business_id=event.business_id, event=event)
        task.recipe = dish.recipe
        schedule_task(task)
        tasks.append(task)
    PrepTask.objects.filter(id__in=[task.id for task in existing_tasks.values()]).delete()
    PrepTask.objects.bulk_create(
        tasks,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["station", "start_at", "duration_min", "overnight"],
    )
