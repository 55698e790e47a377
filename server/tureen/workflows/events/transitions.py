"""The status changes that an owner or manager makes."""

from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_lazy

from tureen.accounts.models import User
from tureen.billing.payments.requests import withdraw_pending_payments
from tureen.core.errors import DomainError
from tureen.events.models import CompletedDish, Event
from tureen.events.status import advance_status, lock_event
from tureen.guests.menus import get_served_dishes
from tureen.inventory.stock.services import deduct_event_stock
from tureen.profit.calculation import sum_dish_costs
from tureen.profit.selectors import MenuCosts
from tureen.staffing.cascades import cancel_event_shifts
from tureen.workflows.events.booker_notifications import notify_booker_of_cancellation
from tureen.workflows.events.rules import require_total_within_limit


class InvalidTransitionError(DomainError):
    code = "invalid_transition"
    user_message = gettext_lazy("The event’s status doesn’t allow this. Refresh to see where it stands.")


def apply_transition(*, event: Event, status: Event.Status, user: User) -> None:
    if not advance_status(event=event, status=status, user=user):
        raise InvalidTransitionError(f"event id={event.id} cannot move from status={event.status} to {status}")


@transaction.atomic
def confirm_event(*, user: User, event_id: UUID) -> Event:
    """Confirm the event without a deposit."""
    event = lock_event(business=user.business, event_id=event_id)
    apply_transition(event=event, status=Event.Status.CONFIRMED, user=user)
    return event


@transaction.atomic
def complete_event(*, user: User, event_id: UUID) -> Event:
    """Complete the event, freeze its projected portions at the current ingredient costs, and deduct its stock."""
    event = lock_event(business=user.business, event_id=event_id)
    dish_costs = MenuCosts(event, get_served_dishes(event)).projected
    require_total_within_limit(event, sum_dish_costs(dish_costs))
    apply_transition(event=event, status=Event.Status.COMPLETED, user=user)
    CompletedDish.objects.bulk_create(
        CompletedDish(
            business=event.business,
            event=event,
            recipe_id=dish.recipe_id,
            portions=dish.portions,
            cost=dish.cost,
            position=position,
        )
        for position, dish in enumerate(dish_costs)
    )
    deduct_event_stock(user=user, event=event)
    return event


@transaction.atomic
def cancel_event(*, user: User, event_id: UUID, reason: str) -> Event:
    """Cancel the event and withdraw its prep tasks, future shifts and pending payments. Its documents remain."""
    event = lock_event(business=user.business, event_id=event_id)
    apply_transition(event=event, status=Event.Status.CANCELLED, user=user)
    event.cancel_reason = reason
    event.save(update_fields=["cancel_reason"])
    event.prep_tasks.all().delete()
    cancel_event_shifts(event=event)
    withdraw_pending_payments(event=event)
    notify_booker_of_cancellation(event)
    return event
