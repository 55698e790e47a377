"""Money that arrives: recorded by the owner, or paid by the client with a card."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_lazy

from tureen.accounts.business.services import lock_currency
from tureen.accounts.models import Business, User
from tureen.billing.amounts import prorate_totals, subtract_totals
from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.ledger_updates import update_ledger
from tureen.billing.models import Payment
from tureen.billing.payments.emails import build_receipt_email, email_payer, notify_payment_received
from tureen.billing.payments.gateway import Card, CardDeclinedError, PaymentGateway
from tureen.billing.signals import payment_recorded
from tureen.billing.validation import validate_amount
from tureen.core.errors import DomainError
from tureen.core.local_time import get_local_today
from tureen.events.models import Event
from tureen.events.status import advance_status, lock_event


class PaymentRequestChangedError(DomainError):
    code = "payment_request_changed"
    user_message = gettext_lazy("This payment request has changed, so nothing was charged. Check the amount.")


@transaction.atomic
def record_payment(
    *, user: User, event_id: UUID, amount: Decimal, method: str, date: date, provider_ref: str = ""
) -> Payment:
    """Record money received outside Tureen. A part of the requested amount leaves the rest of the request open."""
    ledger = load_ledger(lock_event(business=user.business, event_id=event_id))
    validate_amount(amount, max_amount=ledger.balance, business=user.business)
    return save_receipt(ledger, amount=amount, method=method, date=date, provider_ref=provider_ref, user=user)


def pay_by_card(
    *, gateway: PaymentGateway, business: Business, event_id: UUID, payment_id: UUID, shown_amount: Decimal, card: Card
) -> None:
    """Charge the open request. `shown_amount` is only compared, so that no client pays a figure they did not see."""
    with transaction.atomic():
        # The lock is held during the charge, so the second of two submissions finds the payment paid.
        ledger = load_ledger(lock_event(business=business, event_id=event_id))
        if any(payment.id == payment_id for payment in ledger.received_payments):
            return
        request, amount = ledger.open_request, ledger.requested_amount
        if request is None or request.id != payment_id or amount != shown_amount:
            raise PaymentRequestChangedError(f"payment_id={payment_id} is not an open request for {shown_amount=}")
        try:
            provider_ref = gateway.charge_card(
                business=business, card=card, amount=amount, idempotency_key=f"{request.id}:{request.decline_count}"
            )
        except CardDeclinedError:
            request.status = Payment.Status.FAILED
            request.decline_count += 1
            request.save(update_fields=["status", "decline_count"])
        else:
            today = get_local_today(business.time_zone)
            payment = save_receipt(
                ledger, amount=amount, method=Payment.Method.CARD, date=today, provider_ref=provider_ref, user=None
            )
            email_payer(payment, build_receipt_email)
            return
    # Raised after the commit, so that the decline is stored.
    raise CardDeclinedError(f"the gateway declined payment_id={payment_id}")


def save_receipt(
    ledger: Ledger, *, amount: Decimal, method: str, date: date, provider_ref: str, user: User | None
) -> Payment:
    event = ledger.event
    should_confirm = event.status == Event.Status.CONTRACTED and is_deposit_covered(ledger, amount)
    payment = apply_to_request(ledger, amount)
    payment.is_tax_due_on_receipt = ledger.is_tax_due_on_receipt  # Read before `payment` counts as received.
    payment.status = Payment.Status.PAID
    payment.method = method
    payment.date = date
    payment.provider_ref = provider_ref
    payment.save()
    lock_currency(business=event.business)
    update_ledger(event)
    if should_confirm:
        advance_status(event=event, status=Event.Status.CONFIRMED, user=user)
    notify_payment_received(payment, is_event_confirmed=should_confirm)
    payment_recorded.send(sender=Payment, payment=payment)
    return payment


def is_deposit_covered(ledger: Ledger, amount: Decimal) -> bool:
    if ledger.open_deposit_request:
        return amount >= ledger.requested_amount
    return ledger.paid + amount >= ledger.deposit_amount


def apply_to_request(ledger: Ledger, amount: Decimal) -> Payment:
    """Return the unsaved Payment for `amount`: the open request if it is paid in full, otherwise a new row."""
    event, request = ledger.event, ledger.open_request
    basis = request.totals if request and amount <= request.amount else ledger.unpaid_totals
    totals = prorate_totals(basis, amount, event.business.currency)
    if request and amount >= ledger.requested_amount:
        payment = request
    elif request:
        payment = Payment(business=event.business, event=event, kind=request.kind, requested_at=request.requested_at)
        request.amount -= amount
        request.totals = subtract_totals(request.totals, [totals])
        request.save(update_fields=["amount", "totals_data"])
    else:
        is_deposit = event.status in Event.OPEN_STATUSES and not ledger.closing_invoice and amount < ledger.balance
        kind = Payment.Kind.DEPOSIT if is_deposit else Payment.Kind.BALANCE
        payment = Payment(business=event.business, event=event, kind=kind)
    payment.amount = amount
    payment.totals = totals
    return payment
