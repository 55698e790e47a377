"""Checks that every change to an event's bill shares."""

from decimal import Decimal

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.core.api.fields import MAX_AMOUNT
from tureen.core.errors import DomainError
from tureen.core.formats import format_money
from tureen.events.models import Event
from tureen.events.pricing import calculate_event_totals
from tureen.events.status import require_open_event


class DiscountTooLargeError(DomainError):
    code = "discount_too_large"
    status_code = 422
    user_message = gettext_lazy("Discounts can’t be more than what is charged at the same tax rate.")


class EventTotalTooLargeError(DomainError):
    code = "event_total_too_large"
    status_code = 422


def require_open_or_completed_event(event: Event) -> None:
    if event.status != Event.Status.COMPLETED:
        require_open_event(event)


def require_billable_totals(event: Event) -> None:
    """Call after the change and inside its transaction, so that an error rolls it back."""
    totals = calculate_event_totals(event)
    for rate_total in totals.by_rate:
        if rate_total.net < 0:
            raise DiscountTooLargeError(f"tax_rate={rate_total.tax_rate} has net={rate_total.net}, expected >= 0")
    require_total_within_limit(event, totals.gross)


def require_total_within_limit(event: Event, total: Decimal) -> None:
    if total > MAX_AMOUNT:
        limit = format_money(MAX_AMOUNT, event.business)
        raise EventTotalTooLargeError(
            f"{total=} exceeds {MAX_AMOUNT=}",
            user_message=_("An event’s total can’t be more than %(limit)s.") % {"limit": limit},
        )
