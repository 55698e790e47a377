from typing import Any

from django.db.models import F

from tureen.accounts.models import Business
from tureen.core.local_time import combine_local_time, convert_to_local
from tureen.events.models import Event
from tureen.kitchen.planning import sync_prep_tasks


def preserve_local_times(*, business: Business, previous_time_zone: str, **kwargs: Any) -> None:
    """Receive `time_zone_changed`. Each open event keeps the wall-clock time that its client asked for."""
    events = Event.objects.filter(business=business, status__in=Event.OPEN_STATUSES)
    for event in events.select_for_update(no_key=True).order_by("id"):
        local_service = convert_to_local(event.service_at, previous_time_zone)
        offset = combine_local_time(local_service.date(), local_service.time(), business.time_zone) - event.service_at
        event.business = business
        event.service_at += offset
        event.save(update_fields=["service_at"])
        event.shifts.update(start=F("start") + offset, end=F("end") + offset)
        sync_prep_tasks(event=event)
