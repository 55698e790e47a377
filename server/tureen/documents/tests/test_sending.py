import smtplib
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.mail import fail_smtp
from tureen.documents.content import get_content_version
from tureen.documents.sending import send_document
from tureen.documents.tests.sending import deliver_document, download_pdf, get_detail, post_send
from tureen.events.models import Event
from tureen.mail.models import OutgoingEmail
from tureen.notifications.models import Notification

LOST_CONNECTION = smtplib.SMTPServerDisconnected("timed out")


def test_document_stays_draft_until_smtp_accepts_it(owner_api, proposal):
    detail = post_send(owner_api, proposal).json()
    assert (detail["status"], detail["deliveryState"], Event.objects.get().status) == ("draft", "sending", "draft")


def test_delivery_marks_the_document_sent_and_the_event_quoted(owner_api, proposal):
    assert (deliver_document(owner_api, proposal).status, Event.objects.get().status) == ("sent", "quoted")


def test_delivery_of_the_proposal_drafts_the_contract(owner_api, event, proposal):
    deliver_document(owner_api, proposal)
    assert event.documents.get(kind="contract").status == "draft"


def test_delivery_does_not_move_a_confirmed_event_backwards(owner_api, proposal):
    Event.objects.update(status="confirmed")
    deliver_document(owner_api, proposal)
    assert Event.objects.get().status == "confirmed"


def test_email_attaches_the_previewed_pdf(owner_api, proposal, mailoutbox):
    previewed_pdf = download_pdf(owner_api, proposal)
    deliver_document(owner_api, proposal)
    assert mailoutbox[0].attachments == [("proposal-awards-dinner-v1.pdf", previewed_pdf, "application/pdf")]


def test_email_contains_the_note_and_the_client_link(owner_api, event, contract, mailoutbox):
    deliver_document(owner_api, contract, note="See you on Friday")
    assert "See you on Friday" in mailoutbox[0].body
    assert f"/client/{event.client_token}" in mailoutbox[0].body


def test_send_locks_the_currency(owner_api, business, proposal):
    post_send(owner_api, proposal)
    business.refresh_from_db()
    assert business.is_currency_locked


def test_default_recipient_is_the_event_contact(owner_api, proposal):
    assert get_detail(owner_api, proposal)["recipients"] == [{"email": "maeve@client.example", "name": "Maeve Doran"}]


def test_send_refuses_a_stale_content_version(owner_api, proposal):
    previewed_version = get_detail(owner_api, proposal)["contentVersion"]
    Event.objects.update(headcount=60)
    response = post_send(owner_api, proposal, contentVersion=previewed_version)
    assert (response.json()["code"], OutgoingEmail.objects.count()) == ("stale_document", 0)


def test_send_refuses_the_proposal_of_a_cancelled_event(owner_api, proposal):
    Event.objects.update(status="cancelled")
    assert post_send(owner_api, proposal).json()["code"] == "event_closed"


@pytest.mark.parametrize(
    ("recipients", "expected_message"),
    [
        ([], "Add at least one recipient."),
        ([f"guest{index}@client.example" for index in range(21)], "Too many recipients. The limit is 20."),
        (["maeve@client.example", "maeve@"], "“maeve@” isn’t a valid email address."),
    ],
)
def test_send_refuses_invalid_recipients(owner_api, proposal, recipients, expected_message):
    assert post_send(owner_api, proposal, recipients=recipients).json()["message"] == expected_message


def test_duplicate_recipients_are_merged(owner_api, proposal, mailoutbox):
    deliver_document(owner_api, proposal, recipients=["Maeve@client.example", "maeve@client.example"])
    assert mailoutbox[0].to == ["maeve@client.example"]


def test_repeated_send_delivers_one_email(owner_api, proposal, mailoutbox):
    deliver_document(owner_api, proposal)
    deliver_document(owner_api, proposal)
    assert len(mailoutbox) == 1


def test_concurrent_sends_queue_one_email(concurrent_db, owner, proposal):
    send = partial(
        send_document,
        user=owner,
        document_id=proposal.id,
        recipients=["maeve@client.example"],
        content_version=get_content_version(proposal),
    )
    assert run_concurrently([send] * 3) == [proposal] * 3
    assert OutgoingEmail.objects.count() == 1


def test_second_send_to_other_recipients_must_be_a_resend(owner_api, proposal):
    deliver_document(owner_api, proposal)
    assert post_send(owner_api, proposal, recipients=["sam@client.example"]).json()["code"] == "document_already_sent"


def test_replayed_resend_delivers_one_more_email(owner_api, proposal, mailoutbox):
    deliver_document(owner_api, proposal)
    for _ in range(2):
        deliver_document(owner_api, proposal, isResend=True, headers={"Idempotency-Key": "resend-1"})
    assert len(mailoutbox) == 2


def test_failed_send_keeps_an_editable_draft(owner_api, proposal, monkeypatch):
    fail_smtp(monkeypatch)
    detail = get_detail(owner_api, deliver_document(owner_api, proposal))
    assert (detail["status"], detail["deliveryState"], detail["isFrozen"]) == ("draft", "failed", False)


def test_refused_recipients_get_a_readable_error(owner_api, proposal, monkeypatch):
    fail_smtp(monkeypatch, smtplib.SMTPRecipientsRefused({"maeve@client.example": (550, b"No such user")}))
    assert (
        "refused maeve@client.example" in get_detail(owner_api, deliver_document(owner_api, proposal))["deliveryError"]
    )


def test_failed_send_notifies_the_sender(owner_api, owner, manager, proposal, monkeypatch):
    fail_smtp(monkeypatch)
    deliver_document(owner_api, proposal)
    assert Notification.objects.values_list("user", "title").get() == (owner.id, "Not sent: Proposal, Awards dinner")


def test_failed_send_can_be_retried(owner_api, proposal, monkeypatch):
    fail_smtp(monkeypatch)
    deliver_document(owner_api, proposal)
    monkeypatch.undo()
    assert deliver_document(owner_api, proposal).status == "sent"


def test_send_with_an_unknown_outcome_is_not_repeated_by_a_replay(owner_api, proposal, monkeypatch):
    fail_smtp(monkeypatch, LOST_CONNECTION)
    deliver_document(owner_api, proposal)
    assert (post_send(owner_api, proposal).json()["deliveryState"], OutgoingEmail.objects.count()) == ("unknown", 1)


def test_document_that_may_have_been_sent_stays_frozen_after_a_failed_resend(owner_api, proposal, monkeypatch):
    fail_smtp(monkeypatch, LOST_CONNECTION)
    deliver_document(owner_api, proposal)
    fail_smtp(monkeypatch)
    assert deliver_document(owner_api, proposal, isResend=True).is_frozen
