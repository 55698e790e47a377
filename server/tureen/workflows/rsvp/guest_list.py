"""The owner's changes to a guest list. Each one can raise an allergy alert."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from tureen.accounts.models import Business
from tureen.events.models import MAX_DIETARY_LENGTH
from tureen.events.status import lock_open_event
from tureen.guests.models import Guest
from tureen.guests.rules import require_capacity
from tureen.guests.selectors import get_meal_names_by_id
from tureen.workflows.allergy_alerts import notify_new_allergy_matches, save_guest_and_notify

IMPORT_BATCH_SIZE = 500


def validate_meal(details: Mapping[str, Any], meal_ids: Collection[UUID]) -> None:
    if (meal_id := details.get("meal_recipe_id")) and meal_id not in meal_ids:
        raise ValidationError({"meal_recipe_id": _("This dish isn’t one of the event’s meal choices.")})


@transaction.atomic
def create_guest(*, business: Business, event_id: UUID, **details: Any) -> Guest:
    event = lock_open_event(business=business, event_id=event_id)
    validate_meal(details, get_meal_names_by_id(event))
    require_capacity(event, 1)
    guest = Guest(business=business, event=event)
    save_guest_and_notify(event=event, guest=guest, changes=details)
    return guest


@transaction.atomic
def update_guest(*, business: Business, guest: Guest, **changes: Any) -> None:
    event = lock_open_event(business=business, event_id=guest.event_id)
    validate_meal(changes, get_meal_names_by_id(event))
    guest.refresh_from_db()  # The guest may have answered before the lock was granted.
    if guest.invited_at and changes.get("email", guest.email) != guest.email:
        guest.revoke_invitation()  # The old address may belong to someone else.
    save_guest_and_notify(event=event, guest=guest, changes=changes)


@transaction.atomic
def import_guests(*, business: Business, event_id: UUID, guests: Sequence[Mapping[str, Any]]) -> None:
    """Create each of `guests`, or merge it into the guest that its `guest_id` names."""
    event = lock_open_event(business=business, event_id=event_id)
    meal_ids = get_meal_names_by_id(event).keys()
    existing_guests = event.guests.in_bulk([row["guest_id"] for row in guests if row.get("guest_id")])
    new_guests = []
    for index, row in enumerate(guests):
        details = dict(row)
        existing_guest = existing_guests.get(details.pop("guest_id", None))
        imported_guest = Guest(business=business, event=event, **details)
        try:
            validate_meal(details, meal_ids)
            if existing_guest:
                merge_guest(existing_guest, imported_guest)
            else:
                new_guests.append(imported_guest)
        except ValidationError as error:
            raise ValidationError({f"guests[{index}]": error.detail}) from error
    require_capacity(event, len(new_guests))
    with notify_new_allergy_matches(event):
        Guest.objects.bulk_create(new_guests, batch_size=IMPORT_BATCH_SIZE)
        merged_fields = ["email", "rsvp", "meal_recipe", "dietary"]
        Guest.objects.bulk_update(existing_guests.values(), merged_fields, batch_size=IMPORT_BATCH_SIZE)


def merge_guest(guest: Guest, imported_guest: Guest) -> None:
    """Fill what `guest` lacks and append a new note. A list can be older than the guest's own answer."""
    guest.email = guest.email or imported_guest.email
    guest.meal_recipe_id = guest.meal_recipe_id or imported_guest.meal_recipe_id
    if guest.rsvp == Guest.Rsvp.INVITED:
        guest.rsvp = imported_guest.rsvp
    # Whole notes are compared, because "nut" is a substring of "no coconut".
    if f"; {imported_guest.dietary}; ".casefold() not in f"; {guest.dietary}; ".casefold():
        guest.dietary = "; ".join(filter(None, [guest.dietary, imported_guest.dietary]))
    if len(guest.dietary) > MAX_DIETARY_LENGTH:
        raise ValidationError({"dietary": _("With this guest’s existing note, this is over 500 characters.")})
