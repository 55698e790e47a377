"""Everything that an event's Payments tab and invoice cards show."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from django.db import models

from tureen.billing.invoices.content import populate_draft
from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.models import Invoice, Payment
from tureen.billing.payments.requests import is_price_agreed
from tureen.billing.selectors import BillingSummary, can_invoice_deposit, can_settle_cancellation, summarize_ledger
from tureen.core.money import ZERO, calculate_percent
from tureen.documents.models import Document
from tureen.events.models import Event
from tureen.events.selectors import get_contact_email


class BillingAction(models.TextChoices):
    REQUEST_DEPOSIT = "request_deposit"
    REQUEST_BALANCE = "request_balance"
    RECORD_PAYMENT = "record_payment"
    INVOICE_DEPOSIT = "invoice_deposit"
    INVOICE_EVENT = "invoice_event"
    SETTLE_CANCELLATION = "settle_cancellation"
    WITHDRAW_REQUEST = "withdraw_request"


@dataclass(frozen=True)
class Milestones:
    contract_signed_at: datetime | None
    deposit_requested_at: datetime | None
    deposit_paid_on: date | None
    invoiced_on: date | None


@dataclass(frozen=True)
class BillingOverview:
    summary: BillingSummary
    overpaid_amount: Decimal
    paid_percent: Decimal | None
    unpaid_deposit_amount: Decimal
    requested_amount: Decimal
    payer_email: str
    open_request: Payment | None
    payments: list[Payment]
    invoices: list[Invoice]
    milestones: Milestones
    available_actions: list[BillingAction]
    next_action: BillingAction | None


def get_billing_overview(event: Event) -> BillingOverview:
    ledger = load_ledger(event)
    summary = summarize_ledger(ledger)
    milestones = get_milestones(ledger)
    for draft in ledger.drafts:
        populate_draft(draft, ledger)
    return BillingOverview(
        summary=summary,
        overpaid_amount=max(-ledger.balance, ZERO),
        paid_percent=calculate_percent(summary.paid, summary.total),
        unpaid_deposit_amount=ledger.unpaid_deposit_amount,
        requested_amount=ledger.requested_amount,
        payer_email=get_contact_email(event),
        open_request=ledger.open_request,
        payments=ledger.received_payments,
        invoices=ledger.invoices[::-1],
        milestones=milestones,
        available_actions=list_available_actions(ledger, is_signed=milestones.contract_signed_at is not None),
        next_action=get_next_action(ledger, summary),
    )


def get_milestones(ledger: Ledger) -> Milestones:
    signed_contracts = ledger.event.documents.filter(status=Document.Status.SIGNED).order_by("version")
    deposits = [payment for payment in ledger.payments if payment.kind == Payment.Kind.DEPOSIT]
    request_times = [deposit.requested_at for deposit in deposits if deposit.status != Payment.Status.CANCELLED]
    is_deposit_paid = ledger.paid_deposits and ledger.open_request not in deposits
    return Milestones(
        contract_signed_at=signed_contracts.values_list("signature__signed_at", flat=True).last(),
        deposit_requested_at=min(filter(None, request_times), default=None),
        deposit_paid_on=ledger.paid_deposits[-1].date if is_deposit_paid else None,
        invoiced_on=ledger.closing_invoice.issue_date if ledger.closing_invoice else None,
    )


def list_available_actions(ledger: Ledger, *, is_signed: bool) -> list[BillingAction]:
    is_unsettled = can_settle_cancellation(ledger)
    availability = {
        BillingAction.REQUEST_DEPOSIT: is_signed and ledger.unpaid_deposit_amount > 0,
        BillingAction.REQUEST_BALANCE: is_price_agreed(ledger) and ledger.balance > 0 and not is_unsettled,
        BillingAction.RECORD_PAYMENT: ledger.balance > 0,
        BillingAction.INVOICE_DEPOSIT: can_invoice_deposit(ledger),
        BillingAction.INVOICE_EVENT: not (ledger.closing_invoice or ledger.is_cancelled),
        BillingAction.SETTLE_CANCELLATION: is_unsettled,
        BillingAction.WITHDRAW_REQUEST: ledger.open_request is not None,
    }
    return [action for action, is_available in availability.items() if is_available]


def get_next_action(ledger: Ledger, summary: BillingSummary) -> BillingAction | None:
    """Return the step that comes next. Requesting the deposit can be next before it is available."""
    is_confirmed = ledger.event.status in (Event.Status.CONFIRMED, Event.Status.COMPLETED)
    if summary.is_settlement_due:
        return BillingAction.SETTLE_CANCELLATION
    if ledger.closing_invoice or ledger.is_cancelled or (ledger.open_request and not is_confirmed):
        return BillingAction.RECORD_PAYMENT if ledger.balance > 0 else None
    if not is_confirmed and ledger.unpaid_deposit_amount > 0:
        return BillingAction.REQUEST_DEPOSIT
    if summary.is_deposit_invoice_due and ledger.event.status != Event.Status.COMPLETED:
        return BillingAction.INVOICE_DEPOSIT
    return BillingAction.INVOICE_EVENT
