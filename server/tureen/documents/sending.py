from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from tureen.accounts.models import User
from tureen.core.files import PDF_CONTENT_TYPE
from tureen.documents.content import freeze_document, get_file_name, get_stored_copy, require_content_version
from tureen.documents.drafts import DocumentAlreadySentError, SendInProgressError, lock_document
from tureen.documents.models import DeliveryState, Document
from tureen.documents.types import use_document_type
from tureen.mail.content import EmailAttachment
from tureen.mail.services import enqueue_email


@transaction.atomic
def send_document(
    *,
    user: User,
    document_id: UUID,
    recipients: Sequence[str],
    content_version: str,
    note: str = "",
    is_resend: bool = False,
) -> Document:
    """Freeze the document and queue its email. It becomes sent in `record_delivery`.

    Repeating a send to the same `recipients` does nothing, unless the first one failed or `is_resend` is set.
    """
    document = lock_document(business=user.business, document_id=document_id)
    is_sending = document.delivery_state == DeliveryState.SENDING
    if is_sending or (document.is_released and not is_resend):
        if set(recipients) == set(document.recipients):
            return document
        error_class = SendInProgressError if is_sending else DocumentAlreadySentError
        raise error_class(f"document_id={document_id} already has a send to other recipients")
    require_content_version(document, content_version)
    if not document.is_frozen:
        document.note = note
        freeze_document(document)
    enqueue_document_email(document, recipients=recipients, sent_by=user, note=note)
    return document


def build_attachment(document: Document) -> EmailAttachment:
    return EmailAttachment(get_file_name(document), PDF_CONTENT_TYPE, str(get_stored_copy(document).pdf.name))


def enqueue_document_email(
    document: Document, *, recipients: Sequence[str], sent_by: User | None, note: str = ""
) -> None:
    """Queue one attempt to email the frozen `document`. A person decides whether to try again."""
    with use_document_type(document) as document_type:
        content = document_type.build_email(document)
        content = replace(content, note=note, attachments=[build_attachment(document), *content.attachments])
        document.email = enqueue_email(
            recipients=recipients, content=content, sender=document.business.email_sender, max_attempts=1
        )
    document.recipients = list(recipients)
    document.sent_by = sent_by
    document.save(update_fields=["email", "recipients", "sent_by"])


def mark_viewed(document: Document) -> None:
    Document.objects.filter(id=document.id, status=Document.Status.SENT).update(
        status=Document.Status.VIEWED, viewed_at=timezone.now()
    )
