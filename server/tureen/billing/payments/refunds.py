from decimal import Decimal
from uuid import UUID

from django.db import transaction

from tureen.accounts.models import Business
from tureen.billing.amounts import prorate_totals
from tureen.billing.ledger import get_unrefunded_totals
from tureen.billing.ledger_updates import update_ledger
from tureen.billing.models import Payment, Refund
from tureen.billing.payments.gateway import GatewayUnavailableError, load_gateway
from tureen.billing.signals import refund_recorded
from tureen.billing.validation import validate_amount
from tureen.core.local_time import get_local_today
from tureen.events.status import lock_parent_event


@transaction.atomic
def refund_payment(*, business: Business, payment_id: UUID, amount: Decimal) -> Refund:
    """Record a refund dated today. A card payment is also refunded through the gateway."""
    event = lock_parent_event(Payment, business=business, row_id=payment_id)
    payment = event.payments.get(id=payment_id)
    unrefunded_totals = get_unrefunded_totals(payment)
    validate_amount(amount, max_amount=payment.refundable_amount, business=business)
    refund = Refund(business=business, payment=payment, amount=amount, date=get_local_today(business.time_zone))
    refund.totals = prorate_totals(unrefunded_totals, amount, business.currency)
    if payment.method == Payment.Method.CARD:
        refund.provider_ref = refund_card(payment, amount)
    refund.save()
    if amount == unrefunded_totals.gross:
        payment.status = Payment.Status.REFUNDED
        payment.save(update_fields=["status"])
    update_ledger(event)
    refund_recorded.send(sender=Refund, refund=refund)
    return refund


def refund_card(payment: Payment, amount: Decimal) -> str:
    gateway = load_gateway()
    if gateway is None:
        raise GatewayUnavailableError(f"payment id={payment.id} was charged to a card, but PAYMENT_GATEWAY is empty")
    return gateway.refund_charge(
        business=payment.event.business,
        provider_ref=payment.provider_ref,
        amount=amount,
        idempotency_key=f"{payment.id}:refund:{payment.refunds.count()}",
    )
