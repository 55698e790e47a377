from decimal import Decimal

import pytest
from django.core.exceptions import ValidationError

from tests.support.jobs import run_queued_jobs
from tests.support.responses import list_error_fields
from tests.support.rows import update_row
from tureen.billing.models import Payment
from tureen.billing.payments.requests import NothingToRequestError
from tureen.billing.tests.factories import (
    create_issued_credit_note,
    create_issued_invoice,
    pay_deposit,
    record_refund,
    record_transfer,
    request_deposit,
)
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory
from tureen.notifications.models import Notification


def get_billing(api, event):
    return api.get(f"/api/v1/events/{event.id}/billing").json()


def post_request(api, event, kind):
    return api.post(f"/api/v1/events/{event.id}/payment-requests", {"kind": kind})


def get_event_status(event):
    return Event.objects.get(id=event.id).status


@pytest.mark.parametrize("status", [Event.Status.QUOTED, Event.Status.CONFIRMED])
def test_deposit_is_refused_before_the_contract_is_signed(business, owner_api, status):
    response = post_request(owner_api, EventFactory(business=business, status=status), "deposit")
    assert (response.json()["code"], Payment.objects.count()) == ("contract_not_signed", 0)


def test_deposit_request_is_the_percentage_of_the_total_with_tax(event, owner_api):
    payment = post_request(owner_api, event, "deposit").json()
    assert (payment["status"], payment["amount"]) == ("pending", "948.30")


def test_request_emails_the_client_link(event, mailoutbox):
    request_deposit(event)
    run_queued_jobs()
    assert mailoutbox[0].to == [event.contact_email]
    assert event.client_token in mailoutbox[0].body


def test_new_request_replaces_the_open_one(event, owner_api):
    request_deposit(event)
    post_request(owner_api, event, "balance")
    assert event.payments.get(status=Payment.Status.PENDING).amount == 3161


def test_request_can_be_withdrawn(event, owner_api):
    request_deposit(event)
    owner_api.delete(f"/api/v1/events/{event.id}/payment-requests")
    assert get_billing(owner_api, event)["openRequest"] is None


def test_request_never_asks_for_more_than_the_balance(event, owner_api):
    post_request(owner_api, event, "balance")
    update_row(event, headcount=25)
    assert get_billing(owner_api, event)["requestedAmount"] == "1580.50"


def test_paid_deposit_cannot_be_requested_again(event):
    pay_deposit(event)
    with pytest.raises(NothingToRequestError):
        request_deposit(event)


def test_issuing_an_invoice_creates_no_payment(event):
    create_issued_invoice(event)
    assert not Payment.objects.exists()


def test_paid_deposit_confirms_the_event(event):
    payment = pay_deposit(event)
    assert (payment.status, get_event_status(event)) == (Payment.Status.PAID, Event.Status.CONFIRMED)


def test_paid_deposit_notifies_the_owner(event, owner):
    pay_deposit(event)
    assert owner.notifications.get().kind == Notification.Kind.PAYMENT_RECEIVED


def test_partial_deposit_leaves_the_rest_requested(event, owner_api):
    request_deposit(event)
    record_transfer(event, 900)
    assert (get_billing(owner_api, event)["requestedAmount"], get_event_status(event)) == ("48.30", "contracted")


def test_payment_before_a_contract_does_not_confirm_the_event(business):
    event = EventFactory(business=business)
    record_transfer(event, 1000)
    assert get_event_status(event) == Event.Status.DRAFT


@pytest.mark.parametrize(
    ("field", "value"),
    [("amount", "3161.01"), ("amount", "0"), ("amount", "1.005"), ("date", "2027-01-13"), ("method", "card")],
)
def test_invalid_payment_is_refused_at_its_field(event, owner_api, field, value):
    body = {"amount": "100", "method": "cash", "date": "2027-01-12", field: value}
    assert list_error_fields(owner_api.post(f"/api/v1/events/{event.id}/payments", body)) == [field]


def test_refund_increases_the_balance(event, owner_api):
    record_refund(pay_deposit(event), "48.30")
    assert get_billing(owner_api, event)["balance"] == "2261.00"


def test_refunds_are_capped_at_the_amount_paid(event):
    payment = pay_deposit(event)
    record_refund(payment, 900)
    with pytest.raises(ValidationError, match=r"€48\.30"):
        record_refund(payment, "48.31")


def test_pending_request_cannot_be_refunded(event):
    with pytest.raises(ValidationError):
        record_refund(request_deposit(event), 1)


def test_complete_refund_marks_the_payment_refunded(event):
    assert record_refund(pay_deposit(event), "948.30").payment.status == Payment.Status.REFUNDED


def test_credit_after_payment_shows_the_overpaid_amount(event, owner_api):
    invoice = create_issued_invoice(event)
    record_transfer(event, 3161)
    create_issued_credit_note(invoice, amount=Decimal(109))
    assert get_billing(owner_api, event)["overpaidAmount"] == "109.00"


def test_next_action_follows_the_booking(event, owner_api):
    steps = [
        lambda: None,
        lambda: request_deposit(event),
        lambda: record_transfer(event, "948.30"),
        lambda: create_issued_invoice(event, "deposit"),
        lambda: create_issued_invoice(event),
        lambda: record_transfer(event, "2212.70"),
    ]
    next_actions = []
    for run_step in steps:
        run_step()
        next_actions.append(get_billing(owner_api, event)["nextAction"])
    assert next_actions == [
        "request_deposit",
        "record_payment",
        "invoice_deposit",
        "invoice_event",
        "record_payment",
        None,
    ]
