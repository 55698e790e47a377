from collections.abc import Callable
from functools import wraps
from typing import Any

from django.db import transaction

from tureen.core.models import CompletedJob


def run_once(task: Callable[..., None]) -> Callable[..., None]:
    """Run `task` atomically, once per `job_key` UUID. A job is repeated if its worker dies after the task commits."""

    @wraps(task)
    @transaction.atomic
    def run_task(*, job_key: str, **arguments: Any) -> None:
        _, is_first_run = CompletedJob.objects.get_or_create(id=job_key)
        if is_first_run:
            task(**arguments)

    return run_task
