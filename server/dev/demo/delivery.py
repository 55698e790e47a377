"""Sends demo documents through the real services, with an email backend that discards the messages."""

from django.test import override_settings

from tureen.accounts.models import User
from tureen.documents.content import get_content_version
from tureen.documents.models import Document
from tureen.documents.selectors import get_recipient_emails
from tureen.documents.sending import send_document
from tureen.mail.delivery import deliver_email
from tureen.mail.models import OutgoingEmail


@override_settings(EMAIL_BACKEND="django.core.mail.backends.dummy.EmailBackend")
def deliver_queued_emails() -> None:
    """Finish every queued email as sent. Their jobs then have nothing left to do."""
    for email in OutgoingEmail.objects.filter(status=OutgoingEmail.Status.QUEUED):
        deliver_email(email_id=email.id)


def deliver_document(document: Document, *, user: User, note: str = "") -> Document:
    """Send `document` to its default recipients and return it reloaded."""
    current_document = Document.objects.get(id=document.id)
    send_document(
        user=user,
        document_id=document.id,
        recipients=get_recipient_emails(current_document),
        content_version=get_content_version(current_document),
        note=note,
    )
    deliver_queued_emails()
    document.refresh_from_db()
    return document
