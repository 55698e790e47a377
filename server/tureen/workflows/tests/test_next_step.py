from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from tureen.billing.selectors import BillingSummary, DepositStatus
from tureen.events.tests.factories import EventFactory
from tureen.workflows.events.next_step import select_next_step

UNBILLED = BillingSummary(
    total=Decimal(1000),
    paid=Decimal(0),
    balance=Decimal(1000),
    deposit_amount=Decimal(300),
    deposit_status=DepositStatus.NONE,
    is_deposit_invoice_due=False,
    has_final_invoice=False,
    is_settlement_due=False,
)


@pytest.mark.parametrize(
    ("status", "billing_changes", "expected_step"),
    [
        ("draft", {}, "send_proposal"),
        ("quoted", {}, "send_contract"),
        ("contracted", {}, "request_deposit"),
        ("contracted", {"deposit_status": DepositStatus.REQUESTED}, "await_deposit"),
        ("contracted", {"deposit_amount": 0}, "confirm"),
        ("confirmed", {"is_deposit_invoice_due": True}, "send_deposit_invoice"),
        ("confirmed", {}, "send_invoice"),
        ("confirmed", {"has_final_invoice": True}, "complete"),
        ("confirmed", {"total": 0}, "complete"),
        ("completed", {}, "send_invoice"),
        ("completed", {"has_final_invoice": True}, "collect_balance"),
        ("completed", {"has_final_invoice": True, "balance": 0}, None),
        ("cancelled", {"is_settlement_due": True}, "settle_cancellation"),
        ("cancelled", {}, None),
    ],
)
def test_step_follows_status_and_billing(status, billing_changes, expected_step):
    billing = replace(UNBILLED, **billing_changes)
    assert select_next_step(status=status, billing=billing, is_contract_sent=False) == expected_step


def test_sent_contract_awaits_a_signature():
    assert select_next_step(status="quoted", billing=UNBILLED, is_contract_sent=True) == "await_signature"


@pytest.mark.parametrize(("days_until_service", "expected_step"), [(13, "send_invoice"), (200, None)])
def test_invoice_is_suggested_only_within_the_payment_term(business, owner_api, days_until_service, expected_step):
    service_at = timezone.now() + timedelta(days=days_until_service)
    event = EventFactory(business=business, status="confirmed", service_at=service_at)
    assert owner_api.get(f"/api/v1/events/{event.id}").json()["nextStep"] == expected_step
