import smtplib

from django.core import mail
from django.core.mail.backends.locmem import EmailBackend

from tests.support.jobs import run_queued_jobs


def fail_smtp(monkeypatch, error=None):
    def send_messages(self, messages):
        raise error or smtplib.SMTPDataError(554, b"Rejected")

    monkeypatch.setattr(EmailBackend, "send_messages", send_messages)


def read_newest_email():
    run_queued_jobs()
    return mail.outbox[-1]


def read_emails_to(recipient):
    run_queued_jobs()
    return [email for email in mail.outbox if email.to == [recipient]]
