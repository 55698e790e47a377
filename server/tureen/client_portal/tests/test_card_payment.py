from functools import partial

import pytest
from django.db import connection
from django.test import Client
from django.test.utils import CaptureQueriesContext

from config import settings as production_settings
from dev.payment_gateway import APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER, FakeCardGateway
from tests.support.concurrency import run_concurrently
from tests.support.jobs import run_queued_jobs
from tests.support.rows import update_row
from tureen.accounts.tests.factories import BusinessFactory
from tureen.billing.models import Payment
from tureen.billing.payments.gateway import GatewayUnavailableError
from tureen.billing.payments.requests import withdraw_pending_payments
from tureen.billing.tests.factories import (
    BANK_DETAILS,
    create_contracted_event,
    create_issued_invoice,
    record_refund,
    request_deposit,
)
from tureen.client_portal.payments.views import CARD_RATE_LIMIT


@pytest.fixture
def deposit(business):
    return request_deposit(create_contracted_event(business))


@pytest.fixture
def charges(monkeypatch):
    """The arguments of each call to the gateway."""
    calls, charge_card = [], FakeCardGateway.charge_card

    def record_charge(self, **arguments):
        calls.append(arguments)
        return charge_card(self, **arguments)

    monkeypatch.setattr(FakeCardGateway, "charge_card", record_charge)
    return calls


def submit_card(payment, event=None, **overrides):
    fields = {"card_number": APPROVED_CARD_NUMBER, "expiry": "12/99", "security_code": "123"}
    body = {"payment_id": payment.id, "shown_amount": payment.amount, **fields, **overrides}
    return Client().post(f"/client/{(event or payment.event).client_token}/pay", body)


def get_page_text(event):
    return Client().get(f"/client/{event.client_token}").text


def get_statuses(payment):
    return Payment.objects.values_list("status", "event__status").get(id=payment.id)


def test_card_pays_the_deposit_and_confirms_the_event(deposit):
    submit_card(deposit)
    assert get_statuses(deposit) == ("paid", "confirmed")


def test_card_payment_emails_the_owner_and_a_receipt(deposit, owner, mailoutbox):
    submit_card(deposit)
    run_queued_jobs()
    expected_subjects = ["Deposit paid, event confirmed · Awards dinner", "Your payment to Harbour Kitchen"]
    assert [email.subject for email in mailoutbox[1:]] == expected_subjects


def test_double_submit_charges_once(concurrent_db, charges):
    deposit = request_deposit(create_contracted_event(BusinessFactory()))
    responses = run_concurrently([partial(submit_card, deposit)] * 2)
    assert ([response.status_code for response in responses], len(charges)) == ([302, 302], 1)


def test_declined_card_marks_the_payment_failed(deposit):
    assert "declined" in submit_card(deposit, card_number=DECLINED_CARD_NUMBER).text
    assert get_statuses(deposit) == ("failed", "contracted")


def test_attempt_after_a_decline_has_a_new_idempotency_key(deposit, charges):
    submit_card(deposit, card_number=DECLINED_CARD_NUMBER)
    submit_card(deposit)
    assert len({charge["idempotency_key"] for charge in charges}) == 2
    assert get_statuses(deposit) == ("paid", "confirmed")


def test_attempt_after_an_unknown_outcome_has_the_same_idempotency_key(deposit, monkeypatch):
    keys = []

    def raise_timeout(self, idempotency_key, **arguments):
        keys.append(idempotency_key)
        raise GatewayUnavailableError("timeout")

    monkeypatch.setattr(FakeCardGateway, "charge_card", raise_timeout)
    submit_card(deposit)
    submit_card(deposit)
    assert keys[0] == keys[1]


def test_submitted_amount_is_never_charged(deposit, charges):
    assert (submit_card(deposit, shown_amount="1.00").status_code, charges) == (409, [])


def test_withdrawn_request_is_not_charged(deposit, charges):
    withdraw_pending_payments(event=deposit.event)
    assert (submit_card(deposit).status_code, charges) == (409, [])


def test_link_cannot_pay_the_request_of_another_event(business, deposit, charges):
    other_event = request_deposit(create_contracted_event(business)).event
    assert (submit_card(deposit, other_event).status_code, charges) == (409, [])


def test_get_request_pays_nothing(deposit, client, charges):
    client.get(f"/client/{deposit.event.client_token}/pay", {"payment_id": deposit.id})
    assert charges == []


def test_production_settings_accept_no_test_card(deposit, settings):
    settings.PAYMENT_GATEWAY = production_settings.PAYMENT_GATEWAY
    submit_card(deposit)
    assert get_statuses(deposit) == ("pending", "contracted")


@pytest.mark.parametrize(
    ("field", "value"),
    [("card_number", "4242424242424241"), ("expiry", "13/99"), ("expiry", "01/20"), ("security_code", "1")],
)
def test_invalid_card_has_its_error_at_the_field(deposit, field, value):
    assert list(submit_card(deposit, **{field: value}).context["card_form"].errors) == [field]


@pytest.mark.parametrize("expiry", ["1299", "1 / 99", "12/2099", "١٢/٩٩"])
def test_expiry_is_accepted_in_common_formats(deposit, expiry):
    assert submit_card(deposit, expiry=expiry).status_code == 302


def test_card_number_is_not_sent_back(deposit):
    assert APPROVED_CARD_NUMBER not in submit_card(deposit, security_code="").text


@pytest.mark.parametrize("card_number", [APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER])
def test_card_number_never_reaches_the_database(deposit, card_number):
    with CaptureQueriesContext(connection) as queries:
        submit_card(deposit, card_number=card_number)
    statements = " ".join(query["sql"] for query in queries)
    assert 'UPDATE "billing_payment"' in statements
    assert card_number not in statements


def test_card_attempts_are_rate_limited(deposit):
    for _ in range(CARD_RATE_LIMIT.max_count):
        submit_card(deposit, card_number=DECLINED_CARD_NUMBER)
    assert submit_card(deposit).status_code == 429


def test_card_payment_is_refunded_through_the_gateway(deposit):
    submit_card(deposit)
    refund = record_refund(deposit, 10)
    assert refund.provider_ref.startswith("test-refund-")


def test_page_without_a_gateway_offers_transfer_and_payment_link(business, deposit, settings):
    settings.PAYMENT_GATEWAY = ""
    update_row(business, payment_link_url="https://pay.harbourkitchen.example/", **BANK_DETAILS)
    text = get_page_text(deposit.event)
    assert [item in text for item in ("Card number", "IE29 AIBK", business.payment_link_url)] == [False, True, True]


def test_page_has_no_card_form_before_the_owner_requests_payment(business):
    assert "Card number" not in get_page_text(create_contracted_event(business))


def test_unpaid_invoice_is_the_transfer_reference(business):
    update_row(business, **BANK_DETAILS)
    invoice = create_issued_invoice(create_contracted_event(business))
    assert invoice.number in get_page_text(invoice.event)
