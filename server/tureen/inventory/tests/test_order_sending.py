import smtplib

import pytest

from tests.support.jobs import run_queued_jobs
from tests.support.mail import fail_smtp
from tests.support.pdf_text import extract_pdf_text
from tureen.inventory.tests.factories import create_purchase_order

RECIPIENT = "orders@liffey.example"


@pytest.fixture
def order(flour):
    return create_purchase_order(flour, 20)


@pytest.fixture
def post_send(owner_api, order):
    return lambda **body: owner_api.post(f"/api/v1/purchase-orders/{order.id}/send", {"recipient": RECIPIENT, **body})


@pytest.fixture
def deliver_order(post_send, get_order, order):
    def send_and_run_jobs(**body):
        post_send(**body)
        run_queued_jobs()
        return get_order(order)

    return send_and_run_jobs


def test_order_is_a_draft_until_smtp_accepts_it(post_send, get_order, order):
    queued_order = post_send().json()
    run_queued_jobs()
    assert (queued_order["status"], queued_order["deliveryState"]) == ("draft", "sending")
    assert get_order(order)["status"] == "sent"


def test_email_attaches_the_order_as_a_pdf(deliver_order, mailoutbox):
    deliver_order(note="<b>Yard door</b>")
    text = extract_pdf_text(mailoutbox[0].attachments[0][1])
    for expected in ("PO-0001", "Liffey Provisions", "Flour", "20 kg €2.00 €40.00", "<b>Yard door</b>"):
        assert expected in text


@pytest.mark.parametrize(("error", "state"), [(None, "failed"), (smtplib.SMTPServerDisconnected(), "unknown")])
def test_unsuccessful_send_leaves_a_draft_with_the_error(deliver_order, monkeypatch, error, state):
    fail_smtp(monkeypatch, error)
    body = deliver_order()
    assert (body["status"], body["deliveryState"]) == ("draft", state)
    assert "mail server" in body["deliveryError"]


@pytest.mark.parametrize(
    ("error", "prefix"), [(None, "Not sent"), (smtplib.SMTPServerDisconnected(), "May have been sent")]
)
def test_unsuccessful_send_notifies_management(deliver_order, monkeypatch, owner, order, error, prefix):
    fail_smtp(monkeypatch, error)
    deliver_order()
    assert owner.notifications.get(target_id=order.id).title == f"{prefix}: PO-0001, Liffey Provisions"


def test_email_gives_the_delivery_address(deliver_order, owner_api, location, mailoutbox):
    owner_api.put(f"/api/v1/locations/{location.id}", {"name": "Bakery", "address": "4 Mill Lane\nDublin 8"})
    deliver_order()
    assert "Bakery, 4 Mill Lane, Dublin 8" in mailoutbox[0].body


def test_failed_send_can_be_retried(deliver_order, monkeypatch):
    with monkeypatch.context() as patch:
        fail_smtp(patch)
        deliver_order()
    body = deliver_order()
    assert (body["status"], body["deliveryError"]) == ("sent", "")


def test_repeated_send_emails_once(post_send, deliver_order, mailoutbox):
    post_send()
    deliver_order()
    deliver_order()
    assert len(mailoutbox) == 1


def test_resend_attaches_the_original_pdf(deliver_order, flour, mailoutbox):
    deliver_order()
    flour.name = "Rye flour"
    flour.save()
    deliver_order(isResend=True)
    assert mailoutbox[1].attachments == mailoutbox[0].attachments


def test_supplier_address_is_remembered(deliver_order, flour, get_order):
    deliver_order()
    assert get_order(create_purchase_order(flour, 1))["supplierEmail"] == RECIPIENT
