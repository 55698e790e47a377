from tureen.billing.models import Payment
from tureen.events.models import Event


def withdraw_pending_payments(*, event: Event) -> None:
    """Cancel the open payment request of the locked `event`."""
    event.payments.filter(status__in=Payment.OPEN_STATUSES).update(status=Payment.Status.CANCELLED)
