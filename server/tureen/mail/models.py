from django.contrib.postgres.fields import ArrayField
from django.db import models

from tureen.core.models import UuidModel

MAX_EMAIL_LENGTH = 254  # The column length of every EmailField.


class OutgoingEmail(UuidModel):
    """One message and its delivery state. The bodies are erased after delivery, because they can hold codes."""

    class Status(models.TextChoices):
        QUEUED = "queued"
        SENDING = "sending"
        SENT = "sent"
        FAILED = "failed"
        UNKNOWN = "unknown"  # The SMTP server may have accepted the message.

    status = models.CharField(max_length=10, choices=Status, default=Status.QUEUED)
    recipients = ArrayField(models.EmailField())
    sender_name = models.CharField(max_length=200)
    reply_to = models.EmailField(blank=True)
    subject = models.TextField()
    text_body = models.TextField()
    html_body = models.TextField()
    attachments = models.JSONField(default=list)
    remaining_attempts = models.PositiveSmallIntegerField()
    error = models.TextField(blank=True)
    refused_recipient = models.TextField(blank=True, db_default="")
    finished_at = models.DateTimeField(null=True)
