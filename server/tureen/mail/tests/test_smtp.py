import pytest

from config import settings as production_settings
from dev.smtp_server import SmtpFault, run_smtp_server
from tests.support.jobs import run_queued_jobs
from tureen.mail.content import EmailContent, EmailSender
from tureen.mail.services import enqueue_email

RECIPIENTS = ["maeve@client.example", "typo@client.example"]


@pytest.fixture
def smtp_server(db, settings):
    with run_smtp_server() as server:
        settings.EMAIL_BACKEND = production_settings.EMAIL_BACKEND
        settings.EMAIL_HOST, settings.EMAIL_PORT = server.server_address
        yield server


def send_test_email(**options):
    content = EmailContent(subject="Subject", heading="Heading")
    email = enqueue_email(recipients=RECIPIENTS, content=content, max_attempts=1, **options)
    run_queued_jobs()
    email.refresh_from_db()
    return email


def test_accepted_message_reaches_every_recipient(smtp_server):
    assert send_test_email().status == "sent"
    assert [message.recipients for message in smtp_server.messages] == [RECIPIENTS]


def test_one_refused_recipient_stops_the_message_for_all(smtp_server):
    smtp_server.refused_recipients.add("typo@client.example")
    email = send_test_email()
    assert (email.status, email.refused_recipient, smtp_server.messages) == ("failed", "typo@client.example", [])


@pytest.mark.parametrize("fault", [SmtpFault.REFUSE_CONNECTION, SmtpFault.REFUSE_DATA])
def test_refused_message_is_failed(smtp_server, fault):
    smtp_server.fault = fault
    assert send_test_email().status == "failed"


@pytest.mark.parametrize("name", ['"Fish", <Chips> (&) Co\\', "مطبخ الميناء " * 15])
def test_sender_name_needs_no_particular_form(smtp_server, name):
    assert send_test_email(sender=EmailSender(name)).status == "sent"
