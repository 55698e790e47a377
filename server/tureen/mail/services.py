from collections.abc import Sequence
from dataclasses import asdict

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


@transaction.atomic(savepoint=False)
def enqueue_email(
    *,
    recipients: Sequence[str],
    content: EmailContent,
    sender: EmailSender = TUREEN_SENDER,
    max_attempts: int = DEFAULT_MAX_ATTEMPTS,
    priority: int = PRIORITY_NORMAL,
) -> OutgoingEmail:
    """Render `content` in the active language and queue it. The job commits with the caller's transaction."""
    context = {"content": content, "sender": sender}
    email = OutgoingEmail.objects.create(
        recipients=list(recipients),
        sender_name=collapse_whitespace(sender.name),
        reply_to=sender.reply_to,
        subject=collapse_whitespace(content.subject),
        text_body=render_to_string("mail/message.txt", context),
        html_body=render_to_string("mail/message.html", context),
        attachments=[asdict(attachment) for attachment in content.attachments],
        remaining_attempts=max_attempts,
    )
    send_email.configure(priority=priority).defer(email_id=str(email.id))
    return email
