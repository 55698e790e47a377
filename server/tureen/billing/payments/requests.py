from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.billing.amounts import prorate_totals
from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.models import Payment
from tureen.billing.payments.emails import build_request_email, email_payer
from tureen.billing.selectors import can_settle_cancellation
from tureen.core.errors import DomainError
from tureen.core.formats import get_local_date
from tureen.core.local_time import get_local_today
from tureen.documents.selectors import has_signed_contract
from tureen.events.models import Event
from tureen.events.status import lock_event


class ContractNotSignedError(DomainError):
    code = "contract_not_signed"
    user_message = gettext_lazy("You can request this payment once the contract is signed.")


class NothingToRequestError(DomainError):
    code = "nothing_to_request"
    user_message = gettext_lazy("There is nothing left to request.")


def is_price_agreed(ledger: Ledger) -> bool:
    return bool(ledger.closing_invoice) or ledger.event.status not in (Event.Status.DRAFT, Event.Status.QUOTED)


def get_due_date(ledger: Ledger, kind: str) -> date:
    business = ledger.event.business
    today = get_local_today(business.time_zone)
    term_end = today + timedelta(days=business.payment_term_days)
    if kind == Payment.Kind.DEPOSIT:
        return max(today, min(term_end, get_local_date(ledger.event.service_at, business)))
    return ledger.closing_invoice.due_date if ledger.closing_invoice else term_end


@transaction.atomic
def request_payment(*, business: Business, event_id: UUID, kind: str) -> Payment:
    """Ask the client by email for the deposit or the balance. It replaces any open request and charges nothing."""
    event = lock_event(business=business, event_id=event_id)
    ledger = load_ledger(event)
    is_deposit = kind == Payment.Kind.DEPOSIT
    if not (has_signed_contract(event) if is_deposit else is_price_agreed(ledger)):
        raise ContractNotSignedError(f"event_id={event_id} has no signed contract, required for {kind=}")
    amount = ledger.unpaid_deposit_amount if is_deposit else ledger.balance
    if amount <= 0 or can_settle_cancellation(ledger):
        raise NothingToRequestError(f"event_id={event_id} has status={event.status} and {amount=} for {kind=}")
    withdraw_pending_payments(event=event)
    payment = Payment(
        business=business,
        event=event,
        kind=kind,
        amount=amount,
        date=get_due_date(ledger, kind),
        requested_at=timezone.now(),
    )
    payment.totals = prorate_totals(ledger.unpaid_totals, amount, business.currency)
    payment.save()
    email_payer(payment, build_request_email)
    return payment


@transaction.atomic
def withdraw_request(*, business: Business, event_id: UUID) -> None:
    withdraw_pending_payments(event=lock_event(business=business, event_id=event_id))


def withdraw_pending_payments(*, event: Event) -> None:
    """Cancel the open payment request of the locked `event`."""
    event.payments.filter(status__in=Payment.OPEN_STATUSES).update(status=Payment.Status.CANCELLED)
