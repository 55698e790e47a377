"""Event status transitions."""

from uuid import UUID

from django.db.models import Model
from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business, User
from tureen.core.errors import DomainError
from tureen.crm.models import Lead
from tureen.events.models import Event, EventActivity

Status = Event.Status

UNCONFIRMED_STATUSES = (Status.DRAFT, Status.QUOTED, Status.CONTRACTED)
SOURCE_STATUSES_BY_TARGET: dict[Event.Status, tuple[Event.Status, ...]] = {
    Status.QUOTED: (Status.DRAFT,),
    Status.CONTRACTED: (Status.DRAFT, Status.QUOTED),
    Status.CONFIRMED: UNCONFIRMED_STATUSES,
    Status.COMPLETED: (Status.CONFIRMED,),
    Status.CANCELLED: Event.OPEN_STATUSES,
}
LEAD_STAGE_BY_STATUS = {
    Status.QUOTED: Lead.Stage.QUOTED,
    Status.CONTRACTED: Lead.Stage.WON,
    Status.CONFIRMED: Lead.Stage.WON,
    Status.COMPLETED: Lead.Stage.WON,
    Status.CANCELLED: Lead.Stage.LOST,
}


class EventClosedError(DomainError):
    code = "event_closed"
    user_message = gettext_lazy("This event is completed or cancelled, so this can’t be changed.")


def lock_event(*, business: Business, event_id: UUID) -> Event:
    """Lock the event until the transaction ends. Lock it before its documents, invoices or payments."""
    event = Event.objects.select_for_update(no_key=True).get(business=business, id=event_id)
    event.business = business
    return event


def lock_open_event(*, business: Business, event_id: UUID) -> Event:
    event = lock_event(business=business, event_id=event_id)
    require_open_event(event)
    return event


def lock_parent_event(model: type[Model], *, business: Business, row_id: UUID) -> Event:
    """Lock the event of the `model` row `row_id`. The lock serializes writes to that row, so read it afterwards."""
    event_id = model._default_manager.values_list("event_id", flat=True).get(business=business, id=row_id)
    return lock_event(business=business, event_id=event_id)


def require_open_event(event: Event) -> None:
    if event.status not in Event.OPEN_STATUSES:
        raise EventClosedError(f"event id={event.id} has status={event.status}, expected an open status")


def advance_status(*, event: Event, status: Event.Status, user: User | None) -> bool:
    """Move the locked `event` to `status`, log it and move its lead. Return False if the transition is not allowed."""
    if event.status not in SOURCE_STATUSES_BY_TARGET[status]:
        return False
    record_activity(event=event, user=user, kind=EventActivity.Kind.STATUS, old_value=event.status, new_value=status)
    event.status = status
    event.save(update_fields=["status"])
    if event.lead_id:
        Lead.objects.filter(id=event.lead_id).update(stage=LEAD_STAGE_BY_STATUS[status], updated_at=timezone.now())
    return True


def record_activity(
    *, event: Event, user: User | None, kind: EventActivity.Kind, old_value: str, new_value: str
) -> None:
    EventActivity.objects.create(
        business_id=event.business_id, event=event, user=user, kind=kind, old_value=old_value, new_value=new_value
    )
