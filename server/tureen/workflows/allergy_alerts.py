"""Notifies owners, managers and crew when a write creates an allergy match on a confirmed event."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from tureen.accounts.models import User
from tureen.accounts.selectors import list_management_users
from tureen.core.formats import format_date_time, format_list, format_number
from tureen.core.local_time import get_today_start
from tureen.core.row_updates import assign_fields
from tureen.events.models import Event
from tureen.guests.alerts import (
    DietaryAlert,
    GuestNote,
    Severity,
    get_dietary_alerts_by_event,
    load_event_dishes,
    match_event_notes,
)
from tureen.guests.models import Guest
from tureen.library.allergens import format_allergens
from tureen.mail.content import EmailContent
from tureen.notifications.models import Notification
from tureen.notifications.services import notify_users
from tureen.staffing.selectors import list_event_crew

MAX_ALERTS_PER_EMAIL = 20
URGENT_PERIOD = timedelta(hours=48)


class MatchKey(NamedTuple):
    guest_id: UUID | None
    recipe_id: UUID
    allergen: str
    severity: Severity


@contextmanager
def notify_new_allergy_matches(*events: Event) -> Iterator[None]:
    """Compare the matches of the confirmed `events` before and after the block, inside the write's transaction."""
    confirmed_ids = [event.id for event in events if event.status == Event.Status.CONFIRMED]
    if not confirmed_ids:
        yield
        return
    # The rows are read again, because the caller's instances can hold unsaved or stale notes.
    stored_events = Event.objects.filter(id__in=confirmed_ids).select_related("business")
    previous_alerts = get_dietary_alerts_by_event(list(stored_events.all()))
    yield
    updated_events = list(stored_events.all())
    current_alerts = get_dietary_alerts_by_event(updated_events)
    for event in updated_events:
        notify_alert_changes(event, previous_alerts[event.id], current_alerts[event.id])


def save_guest_and_notify(*, event: Event, guest: Guest, changes: Mapping[str, object]) -> None:
    """Apply `changes` to one guest of the locked `event`. The other guests are not read, so the lock is brief."""
    previous_notes = list_active_notes(guest)
    assign_fields(guest, changes)
    guest.save()
    notes = list_active_notes(guest)
    if event.status == Event.Status.CONFIRMED and notes != previous_notes:
        dishes = load_event_dishes([event])[event.id]
        notify_alert_changes(event, match_event_notes("", previous_notes, dishes), match_event_notes("", notes, dishes))


def list_active_notes(guest: Guest) -> list[GuestNote]:
    if not guest.dietary or guest.rsvp == Guest.Rsvp.NO:
        return []
    return [GuestNote(guest.id, guest.name, guest.dietary, guest.meal_recipe_id)]


def notify_alert_changes(event: Event, previous_alerts: list[DietaryAlert], current_alerts: list[DietaryAlert]) -> None:
    previous_keys = {key for alert in previous_alerts for key in list_match_keys(alert)}
    new_alerts = [alert for alert in current_alerts if not previous_keys.issuperset(list_match_keys(alert))]
    if new_alerts:
        notify_event_staff(event, new_alerts)


def notify_event_staff(event: Event, alerts: list[DietaryAlert]) -> None:
    """Notify every user. Until the service is near, email only those who have had no alert for `event` today."""
    is_urgent = event.service_at - timezone.now() <= URGENT_PERIOD
    users = {*list_management_users(business=event.business), *list_event_crew(event)}
    alerted_users = set() if is_urgent else users.intersection(list_users_alerted_today(event))
    notify = partial(
        notify_users,
        business=event.business,
        kind=Notification.Kind.ALLERGY_ALERT,
        target_id=event.id,
        build_content=partial(build_alert_email, event, alerts, is_urgent=is_urgent),
    )
    notify(users=users - alerted_users)
    notify(users=alerted_users, should_email=False)


def list_users_alerted_today(event: Event) -> QuerySet[User]:
    alerts = Notification.objects.filter(
        user=OuterRef("id"),
        kind=Notification.Kind.ALLERGY_ALERT,
        target_id=event.id,
        created_at__gte=get_today_start(event.business.time_zone),
    )
    return User.objects.filter(Exists(alerts), business=event.business)


def list_match_keys(alert: DietaryAlert) -> Iterator[MatchKey]:
    """Yield a second key for the guest's own meal, so that choosing an already matched dish is a new match."""
    for dish in alert.dishes:
        for allergen in set(alert.allergens).intersection(dish.allergens):
            yield MatchKey(alert.guest_id, dish.recipe_id, allergen, Severity.MENU)
            if dish.name == alert.meal_name:
                yield MatchKey(alert.guest_id, dish.recipe_id, allergen, Severity.OWN_MEAL)


def describe_alert(alert: DietaryAlert) -> str:
    template = (
        _("%(name)s: “%(note)s”. Their own meal, %(meal)s, is affected. %(allergens)s in: %(dishes)s.")
        if alert.severity == Severity.OWN_MEAL
        else _("%(name)s: “%(note)s”. %(allergens)s in: %(dishes)s.")
    )
    return template % {
        "name": alert.guest_name or _("Client’s note"),
        "note": alert.note,
        "meal": alert.meal_name,
        "allergens": format_allergens(alert.allergens),
        "dishes": format_list(alert.dish_names),
    }


def build_alert_email(event: Event, alerts: list[DietaryAlert], *, is_urgent: bool) -> EmailContent:
    heading = _("Allergy alert: %(event)s") % {"event": event.title}
    paragraphs = [describe_alert(alert) for alert in alerts[:MAX_ALERTS_PER_EMAIL]]
    if not is_urgent:
        paragraphs.append(_("Any more alerts for this event today will appear only in the app."))
    return EmailContent(
        subject=heading,
        heading=heading,
        paragraphs=paragraphs,
        details=[
            (_("Date"), format_date_time(event.service_at, event.business)),
            (_("New alerts"), format_number(len(alerts), event.business)),
        ],
        footnote=_("The event’s Allergens tab lists every dietary note."),
    )
