from unittest.mock import Mock
from uuid import uuid4

import pytest

from tureen.core.jobs import run_once

pytestmark = pytest.mark.django_db


def test_repeated_job_does_not_run_its_task_again():
    task, job_key = Mock(), str(uuid4())
    run_once(task)(job_key=job_key, event_id="event")
    run_once(task)(job_key=job_key, event_id="event")
    task.assert_called_once_with(event_id="event")


def test_failed_job_runs_its_task_again():
    task, job_key = Mock(side_effect=[OSError("disk full"), None]), str(uuid4())
    with pytest.raises(OSError, match="disk full"):
        run_once(task)(job_key=job_key)
    run_once(task)(job_key=job_key)
    assert task.call_count == 2
