import smtplib

import pytest

from tests.support.jobs import run_queued_jobs
from tests.support.mail import fail_smtp
from tureen.mail.content import EmailContent
from tureen.mail.delivery import EmailNotAcceptedError, deliver_email
from tureen.mail.models import OutgoingEmail
from tureen.mail.services import enqueue_email

pytestmark = pytest.mark.django_db


def enqueue_test_email(subject="Subject", paragraph="Body", note="", **options):
    content = EmailContent(subject=subject, heading="Heading", paragraphs=[paragraph], note=note)
    return enqueue_email(recipients=["client@client.example"], content=content, **options)


def test_repeated_job_sends_one_message(mailoutbox):
    email = enqueue_test_email()
    deliver_email(email_id=email.id)
    deliver_email(email_id=email.id)
    assert len(mailoutbox) == 1


def test_body_is_erased_after_delivery():
    enqueue_test_email()
    run_queued_jobs()
    assert OutgoingEmail.objects.values_list("text_body", "html_body").get() == ("", "")


@pytest.mark.parametrize("field", ["paragraph", "note"])
def test_markup_is_escaped_in_the_html_part(mailoutbox, field):
    enqueue_test_email(**{field: "<b>Fish & chips</b>"})
    run_queued_jobs()
    assert "&lt;b&gt;Fish &amp; chips&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


def test_line_break_in_the_subject_becomes_a_space(mailoutbox):
    enqueue_test_email(subject="Dinner\nfor two")
    run_queued_jobs()
    assert mailoutbox[0].subject == "Dinner for two"


def test_refused_message_is_queued_again_while_attempts_remain(monkeypatch):
    fail_smtp(monkeypatch, smtplib.SMTPDataError(451, b"Try later"))
    with pytest.raises(EmailNotAcceptedError):
        deliver_email(email_id=enqueue_test_email(max_attempts=2).id)
    assert OutgoingEmail.objects.get().status == "queued"


def test_refused_message_fails_on_its_last_attempt(monkeypatch):
    fail_smtp(monkeypatch, smtplib.SMTPDataError(554, b"Rejected"))
    deliver_email(email_id=enqueue_test_email(max_attempts=1).id)
    assert OutgoingEmail.objects.get().status == "failed"


def test_disconnection_during_transmission_has_an_unknown_outcome(monkeypatch):
    fail_smtp(monkeypatch, smtplib.SMTPServerDisconnected("timed out"))
    deliver_email(email_id=enqueue_test_email().id)
    assert OutgoingEmail.objects.get().status == "unknown"


def test_message_of_a_stopped_worker_is_not_sent_again(mailoutbox):
    email = enqueue_test_email()
    OutgoingEmail.objects.update(status="sending")
    deliver_email(email_id=email.id)
    assert (OutgoingEmail.objects.get().status, mailoutbox) == ("unknown", [])
