"""SMTP delivery. A message that the server may have accepted is never sent again automatically."""

import smtplib
from contextlib import suppress
from email.utils import formataddr
from uuid import UUID

from django.conf import settings
from django.core.files.storage import default_storage
from django.core.mail import EmailMultiAlternatives, get_connection
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from tureen.mail.models import OutgoingEmail
from tureen.mail.signals import email_finished

Status = OutgoingEmail.Status


class EmailNotAcceptedError(Exception):
    """The SMTP server has certainly not accepted the message."""

    def __init__(self, message: str, *, refused_recipient: str = "") -> None:
        super().__init__(message)
        self.refused_recipient = refused_recipient


class EmailOutcomeUnknownError(Exception):
    """The SMTP connection failed after transmission had started."""


def deliver_email(*, email_id: UUID) -> None:
    """Send the OutgoingEmail `email_id`. Raises EmailNotAcceptedError when the job should be retried."""
    emails = OutgoingEmail.objects.filter(id=email_id)
    is_claimed = emails.filter(status=Status.QUEUED).update(
        status=Status.SENDING, remaining_attempts=F("remaining_attempts") - 1
    )
    email = emails.get()
    if not is_claimed:
        if email.status == Status.SENDING:
            finish_email(email, Status.UNKNOWN, "The worker stopped during the SMTP transaction")
        return
    try:
        transmit_email(email)
    except EmailOutcomeUnknownError as error:
        finish_email(email, Status.UNKNOWN, str(error))
    except EmailNotAcceptedError as error:
        if email.remaining_attempts > 0:
            emails.update(status=Status.QUEUED)
            raise
        email.refused_recipient = error.refused_recipient
        finish_email(email, Status.FAILED, str(error))
    else:
        finish_email(email, Status.SENT)


def build_message(email: OutgoingEmail) -> EmailMultiAlternatives:
    sender_domain = settings.DEFAULT_FROM_EMAIL.rpartition("@")[2]
    message = EmailMultiAlternatives(
        subject=email.subject,
        body=email.text_body,
        from_email=formataddr((email.sender_name, settings.DEFAULT_FROM_EMAIL)),
        to=email.recipients,
        reply_to=[email.reply_to] if email.reply_to else None,
        headers={"Message-ID": f"<{email.id}@{sender_domain}>"},
    )
    message.attach_alternative(email.html_body, "text/html")
    for attachment in email.attachments:
        with default_storage.open(attachment["storage_name"]) as stored_file:
            message.attach(attachment["file_name"], stored_file.read(), attachment["content_type"])
    return message


def transmit_email(email: OutgoingEmail) -> None:
    connection = get_connection()
    try:
        message = build_message(email)
        connection.open()
    except OSError as error:
        raise EmailNotAcceptedError(repr(error)) from error
    try:
        connection.send_messages([message])
    except smtplib.SMTPRecipientsRefused as error:
        raise EmailNotAcceptedError(repr(error), refused_recipient=next(iter(error.recipients))) from error
    except (smtplib.SMTPResponseException, ValueError) as error:
        raise EmailNotAcceptedError(repr(error)) from error
    except OSError as error:
        raise EmailOutcomeUnknownError(repr(error)) from error
    finally:
        with suppress(OSError):  # A failed QUIT does not change the outcome.
            connection.close()


@transaction.atomic
def finish_email(email: OutgoingEmail, status: OutgoingEmail.Status, error: str = "") -> None:
    email.status = status
    email.error = error
    email.finished_at = timezone.now()
    email.text_body = email.html_body = ""
    email.save()
    email_finished.send(sender=OutgoingEmail, email=email)
