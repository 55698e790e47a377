"""Changes to an event's own fields, and their effect on prep, shifts and allergy alerts."""

from collections.abc import Mapping
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils.translation import gettext as _

from tureen.accounts.models import User
from tureen.core.local_time import convert_to_local, convert_to_utc, get_local_today
from tureen.events.models import Event, EventActivity
from tureen.events.status import lock_event, record_activity, require_open_event
from tureen.kitchen.planning import sync_prep_tasks
from tureen.staffing.cascades import move_event_shifts, notify_venue_change
from tureen.workflows.allergy_alerts import notify_new_allergy_matches
from tureen.workflows.events.leads import sync_lead_value
from tureen.workflows.events.rules import require_billable_totals, require_open_or_completed_event

OPEN_EVENT_FIELDS = {"service_at", "venue", "price_per_head", "dietary_notes", "location"}
BILLED_FIELDS = {"headcount", "price_per_head"}
MAX_DELAY_OF_PREPARED_FOOD = timedelta(hours=48)


@transaction.atomic
def update_event(*, user: User, event_id: UUID, changes: Mapping[str, Any]) -> Event:
    """Apply `changes`, which are Event fields or the local `service_date` and `service_time`."""
    event = lock_event(business=user.business, event_id=event_id)
    values = dict(changes)
    values["service_at"] = resolve_service_at(event, values.pop("service_date", None), values.pop("service_time", None))
    new_values = {name: value for name, value in values.items() if getattr(event, name) != value}
    validate_new_values(event, new_values)
    service_offset = values["service_at"] - event.service_at

    if "dietary_notes" in new_values:
        with notify_new_allergy_matches(event):
            save_new_values(event, new_values, user=user)
    else:
        save_new_values(event, new_values, user=user)
    if BILLED_FIELDS & new_values.keys():
        require_billable_totals(event)
        sync_lead_value(event)
    if service_offset > MAX_DELAY_OF_PREPARED_FOOD:
        event.prep_tasks.update(done=False, done_at=None, done_portions=None)
    if service_offset:
        sync_prep_tasks(event=event)
        move_event_shifts(event=event, offset=service_offset)
    elif "venue" in new_values:
        notify_venue_change(event=event)
    return event


def resolve_service_at(event: Event, service_date: date | None, service_time: time | None) -> datetime:
    """Return the instant of the new local date and time. None keeps that part of `event.service_at`."""
    if service_date is None and service_time is None:
        return event.service_at
    time_zone = event.business.time_zone
    current = convert_to_local(event.service_at, time_zone)
    if service_date and service_date != current.date() and service_date < get_local_today(time_zone):
        raise ValidationError({"service_date": _("Choose today or a later date.")})
    return convert_to_utc(service_date or current.date(), service_time or current.time(), time_zone)


def validate_new_values(event: Event, new_values: Mapping[str, Any]) -> None:
    if OPEN_EVENT_FIELDS & new_values.keys():
        require_open_event(event)
    if "headcount" in new_values:
        require_open_or_completed_event(event)
        if new_values["headcount"] < event.min_guests:
            message = _("The minimum number of guests for this package is %(limit)d.")
            raise ValidationError({"headcount": message % {"limit": event.min_guests}})


def save_new_values(event: Event, new_values: Mapping[str, Any], *, user: User) -> None:
    for name, value in new_values.items():
        if name in EventActivity.Kind.values:
            record_activity(
                event=event,
                user=user,
                kind=EventActivity.Kind(name),
                old_value=format_activity_value(getattr(event, name)),
                new_value=format_activity_value(value),
            )
        setattr(event, name, value)
    event.save(update_fields=list(new_values))


def format_activity_value(value: object) -> str:
    return value.isoformat() if isinstance(value, datetime) else str(value)
