from functools import partial
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business, User
from tureen.accounts.selectors import list_management_users
from tureen.core.errors import DomainError
from tureen.documents.content import freeze_document, require_content_version
from tureen.documents.drafts import lock_document
from tureen.documents.models import Document, Signature
from tureen.documents.selectors import get_recipient_emails, is_latest_version
from tureen.documents.sending import build_attachment, enqueue_document_email
from tureen.documents.signing.drawings import normalize_drawing
from tureen.documents.signing.signed_copy import build_signed_copy
from tureen.events.models import Event
from tureen.events.status import advance_status, require_open_event
from tureen.mail.content import EmailContent
from tureen.notifications.models import Notification
from tureen.notifications.services import notify_users


class ContractAlreadySignedError(DomainError):
    code = "contract_already_signed"
    user_message = gettext_lazy("This contract has already been signed.")


class ContractSupersededError(DomainError):
    code = "contract_superseded"
    user_message = gettext_lazy("That contract has been replaced by a newer version, so it wasn’t signed.")


def require_signable(document: Document) -> None:
    if document.kind != Document.Kind.CONTRACT:
        raise DomainError(f"document id={document.id} has kind={document.kind}, expected contract")
    if document.is_signed:
        raise ContractAlreadySignedError(f"document id={document.id} has status=signed")
    if not is_latest_version(document):
        raise ContractSupersededError(f"document id={document.id} has version={document.version}, expected the newest")
    require_open_event(document.event)


@transaction.atomic
def sign_contract(
    *,
    business: Business,
    document_id: UUID,
    content_version: str,
    signer_name: str,
    ip_address: str,
    drawing: str = "",
    witness: User | None = None,
) -> Document:
    """Sign the contract and email the signed copy to both parties.

    An empty `drawing` is a typed signature. `witness` is the user whose phone is used to sign in person.
    """
    document = lock_document(business=business, document_id=document_id)
    require_signable(document)
    require_content_version(document, content_version)
    drawing = normalize_drawing(drawing) if drawing else ""
    if not document.is_frozen:
        freeze_document(document)
    signature = Signature(
        business=business,
        document=document,
        signer_name=signer_name,
        drawing=drawing,
        signed_at=timezone.now(),
        ip_address=ip_address,
        document_sha256=document.pdf_sha256,
        witness=witness,
    )
    signed_copy = build_signed_copy(signature)
    signature.page_count = signed_copy.page_count
    signature.pdf.save(f"{document.id}-signed.pdf", ContentFile(signed_copy.content))
    document.status = Document.Status.SIGNED
    document.save(update_fields=["status"])
    advance_status(event=document.event, status=Event.Status.CONTRACTED, user=witness)
    distribute_signed_copy(document, sent_by=witness)
    return document


def distribute_signed_copy(document: Document, *, sent_by: User | None) -> None:
    if recipients := get_recipient_emails(document):
        enqueue_document_email(document, recipients=recipients, sent_by=sent_by)
    notify_users(
        business=document.business,
        users=list_management_users(business=document.business),
        kind=Notification.Kind.CONTRACT_SIGNED,
        target_id=document.event_id,
        build_content=partial(build_signed_notification, document),
    )


def build_signed_notification(document: Document) -> EmailContent:
    heading = _("Contract signed")
    values = {"name": document.signature.signer_name, "event": document.event.title}
    return EmailContent(
        subject=f"{heading} · {document.event.title}",
        heading=heading,
        paragraphs=[_("%(name)s signed the contract for %(event)s.") % values],
        attachments=[build_attachment(document)],
    )
