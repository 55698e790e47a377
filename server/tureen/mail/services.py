from collections.abc import Sequence
from dataclasses import asdict
from typing import Any

from django.db import transaction
from django.template.loader import render_to_string

from tureen.core.text import collapse_whitespace
from tureen.mail.content import TUREEN_SENDER, EmailContent, EmailSender
from tureen.mail.models import OutgoingEmail
from tureen.mail.tasks import send_email

DEFAULT_MAX_ATTEMPTS = 6
PRIORITY_BULK = -10
PRIORITY_NORMAL = 0
PRIORITY_URGENT = 10


def enqueue_email(
    *,
    recipients: Sequence[str],
    content: EmailContent,
    sender: EmailSender = TUREEN_SENDER,
    max_attempts: int = DEFAULT_MAX_ATTEMPTS,
    priority: int = PRIORITY_NORMAL,
) -> OutgoingEmail:
    [email] = enqueue_email_copies(
        recipient_lists=[recipients], content=content, sender=sender, max_attempts=max_attempts, priority=priority
    )
    return email


@transaction.atomic(savepoint=False)
def enqueue_email_copies(
    *,
    recipient_lists: Sequence[Sequence[str]],
    content: EmailContent,
    sender: EmailSender,
    max_attempts: int = DEFAULT_MAX_ATTEMPTS,
    priority: int = PRIORITY_NORMAL,
) -> list[OutgoingEmail]:
    """Render `content` in the active language and queue one message per item of `recipient_lists`.

    The jobs commit with the caller's transaction.
    """
    context = {"content": content, "sender": sender}
    fields = {
        "sender_name": collapse_whitespace(sender.name),
        "reply_to": sender.reply_to,
        "subject": collapse_whitespace(content.subject),
        "text_body": render_to_string("mail/message.txt", context),
        "html_body": render_to_string("mail/message.html", context),
        "attachments": [asdict(attachment) for attachment in content.attachments],
        "remaining_attempts": max_attempts,
    }
    emails = OutgoingEmail.objects.bulk_create(
        OutgoingEmail(recipients=list(recipients), **fields) for recipients in recipient_lists
    )
    job_arguments: list[dict[str, Any]] = [{"email_id": str(email.id)} for email in emails]
    send_email.configure(priority=priority).batch_defer(*job_arguments)
    return emails
