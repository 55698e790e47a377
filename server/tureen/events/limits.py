"""Bounds on the rows of one event, which the app loads without paging."""

from typing import Any

from django.db.models import Manager
from django.utils.translation import gettext as _

from tureen.core.errors import DomainError

MAX_ROWS_PER_EVENT = 200


class EventRowLimitError(DomainError):
    code = "event_row_limit"
    status_code = 422


def require_row_capacity(rows: Manager[Any]) -> None:
    """Raise unless `rows`, the dishes, charges or supply costs of a locked event, can take one more."""
    if rows.count() >= MAX_ROWS_PER_EVENT:
        raise EventRowLimitError(
            f"event already has {MAX_ROWS_PER_EVENT} rows of model={rows.model.__name__}",
            user_message=_("This list is full. Its limit is %(limit)d per event.") % {"limit": MAX_ROWS_PER_EVENT},
        )
