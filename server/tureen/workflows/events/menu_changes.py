"""Changes to an event's dishes and extra charges."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import F, Max
from django.utils.translation import gettext as _

from tureen.accounts.models import Business
from tureen.core.row_updates import save_fields
from tureen.events.limits import require_row_capacity
from tureen.events.models import Event, EventCharge, EventDish
from tureen.events.status import lock_event, lock_open_event
from tureen.kitchen.planning import sync_prep_tasks
from tureen.library.models import Recipe
from tureen.workflows.allergy_alerts import notify_new_allergy_matches
from tureen.workflows.events.leads import sync_lead_value
from tureen.workflows.events.rules import require_billable_totals, require_open_or_completed_event


@contextmanager
def propagate_menu_change(event: Event) -> Iterator[None]:
    with notify_new_allergy_matches(event):
        yield
    if event.status in Event.OPEN_STATUSES:
        sync_prep_tasks(event=event)


@contextmanager
def edit_dishes(business: Business, event_id: UUID) -> Iterator[Event]:
    with transaction.atomic():
        event = lock_open_event(business=business, event_id=event_id)
        with propagate_menu_change(event):
            yield event


@contextmanager
def edit_charges(business: Business, event_id: UUID) -> Iterator[Event]:
    with transaction.atomic():
        event = lock_event(business=business, event_id=event_id)
        require_open_or_completed_event(event)
        with propagate_menu_change(event):
            yield event
        require_billable_totals(event)
        sync_lead_value(event)


def require_new_recipe(event: Event, recipe: Recipe) -> None:
    if event.dishes.filter(recipe=recipe).exists():
        raise ValidationError({"recipe_id": _("This dish is already on the menu.")})


def add_dish(*, business: Business, event: Event, recipe: Recipe, course_name: str = "", **values: Any) -> EventDish:
    """Insert the dish after the last one of its course, or at the end of the menu for a new course."""
    with edit_dishes(business, event.id) as locked_event:
        dishes = locked_event.dishes
        require_row_capacity(dishes)
        require_new_recipe(locked_event, recipe)
        preceding_dishes = dishes.filter(course_name=course_name) or dishes.all()
        position = preceding_dishes.aggregate(last=Max("position", default=-1))["last"] + 1
        dishes.filter(position__gte=position).update(position=F("position") + 1)
        return dishes.create(business=business, recipe=recipe, course_name=course_name, position=position, **values)


def update_dish(*, business: Business, dish: EventDish, changes: Mapping[str, Any]) -> EventDish:
    with edit_dishes(business, dish.event_id) as event:
        dish.refresh_from_db()
        if "recipe" in changes and changes["recipe"].id != dish.recipe_id:
            require_new_recipe(event, changes["recipe"])
        save_fields(dish, changes)
    return dish


def remove_dish(*, business: Business, dish: EventDish) -> None:
    with edit_dishes(business, dish.event_id):
        dish.delete()


def add_charge(*, business: Business, event: Event, **values: Any) -> EventCharge:
    with edit_charges(business, event.id) as locked_event:
        require_row_capacity(locked_event.charges)
        return locked_event.charges.create(business=business, **values)


def update_charge(*, business: Business, charge: EventCharge, changes: Mapping[str, Any]) -> EventCharge:
    with edit_charges(business, charge.event_id):
        charge.refresh_from_db()
        save_fields(charge, changes)
    return charge


def remove_charge(*, business: Business, charge: EventCharge) -> None:
    with edit_charges(business, charge.event_id):
        charge.delete()
