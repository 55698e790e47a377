"""The one thing to do next for an event."""

from django.db import models

from tureen.billing.selectors import BillingSummary, DepositStatus
from tureen.events.models import Event


class NextStep(models.TextChoices):
    SEND_PROPOSAL = "send_proposal"
    SEND_CONTRACT = "send_contract"
    AWAIT_SIGNATURE = "await_signature"
    REQUEST_DEPOSIT = "request_deposit"
    AWAIT_DEPOSIT = "await_deposit"
    CONFIRM = "confirm"
    SEND_DEPOSIT_INVOICE = "send_deposit_invoice"
    SEND_INVOICE = "send_invoice"
    COMPLETE = "complete"
    COLLECT_BALANCE = "collect_balance"
    SETTLE_CANCELLATION = "settle_cancellation"


def select_next_step(
    *, status: str, billing: BillingSummary, is_contract_sent: bool, is_service_near: bool = True
) -> NextStep | None:
    if status == Event.Status.CANCELLED:
        return NextStep.SETTLE_CANCELLATION if billing.is_settlement_due else None
    if billing.is_deposit_invoice_due:
        return NextStep.SEND_DEPOSIT_INVOICE
    if status == Event.Status.DRAFT:
        return NextStep.SEND_PROPOSAL
    if status == Event.Status.QUOTED:
        return NextStep.AWAIT_SIGNATURE if is_contract_sent else NextStep.SEND_CONTRACT
    if status == Event.Status.CONTRACTED:
        return select_deposit_step(billing)
    return select_closing_step(status, billing, is_service_near=is_service_near)


def select_deposit_step(billing: BillingSummary) -> NextStep:
    if billing.deposit_status == DepositStatus.REQUESTED:
        return NextStep.AWAIT_DEPOSIT
    is_deposit_needed = billing.deposit_amount > 0 and not billing.paid and not billing.has_final_invoice
    return NextStep.REQUEST_DEPOSIT if is_deposit_needed else NextStep.CONFIRM


def select_closing_step(status: str, billing: BillingSummary, *, is_service_near: bool) -> NextStep | None:
    if status == Event.Status.CONFIRMED and not is_service_near:  # An invoice would be overdue before the event.
        return None
    if not billing.has_final_invoice and billing.total > 0:
        return NextStep.SEND_INVOICE
    if status == Event.Status.CONFIRMED:
        return NextStep.COMPLETE
    return NextStep.COLLECT_BALANCE if billing.balance > 0 else None
