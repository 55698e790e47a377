from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.core.errors import DomainError
from tureen.events.status import lock_parent_event, require_open_event
from tureen.kitchen.models import PrepTask
from tureen.kitchen.planning import schedule_task
from tureen.kitchen.prep.selectors import PlannedTask, build_planned_tasks


class PrepTaskNotFoundError(DomainError):
    code = "not_found"
    status_code = 404
    user_message = gettext_lazy("This task is no longer on the prep plan.")


@transaction.atomic
def set_task_done(*, business: Business, task_id: UUID, done: bool, portions: int | None = None) -> PlannedTask:
    """Store `done`; the last call wins. `portions` is what the cook saw, which a queued tick may no longer match."""
    planned = get_planned_task(lock_task(business=business, task_id=task_id), business)
    task = planned.task
    task.done = done
    task.done_at = task.done_portions = None
    if done:
        task.done_at = timezone.now()
        task.done_portions = planned.dish.portions.projected if portions is None else portions
    task.save(update_fields=["done", "done_at", "done_portions"])
    return planned


@transaction.atomic
def set_task_duration(*, business: Business, task_id: UUID, duration_min: int) -> PlannedTask:
    """Move the start to fit `duration_min`. A duration equal to the recipe's follows the recipe again."""
    task = lock_task(business=business, task_id=task_id)
    require_open_event(task.event)
    task.duration_min = duration_min
    task.is_duration_edited = duration_min != task.recipe.active_minutes
    schedule_task(task)
    task.save()
    return get_planned_task(task, business)


def get_planned_task(task: PrepTask, business: Business) -> PlannedTask:
    planned_tasks = build_planned_tasks([task], business)
    if not planned_tasks:
        raise PrepTaskNotFoundError(f"recipe_id={task.recipe_id} is not served at event_id={task.event_id}")
    return planned_tasks[0]


def lock_task(*, business: Business, task_id: UUID) -> PrepTask:
    event = lock_parent_event(PrepTask, business=business, row_id=task_id)
    return event.prep_tasks.get(id=task_id)
