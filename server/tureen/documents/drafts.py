from uuid import UUID

from django.db import transaction
from django.db.models import Max
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.core.errors import DomainError
from tureen.documents.models import DeliveryState, Document
from tureen.documents.selectors import find_latest_version
from tureen.events.models import Event
from tureen.events.status import lock_event, lock_parent_event, require_open_event


class DocumentAlreadySentError(DomainError):
    code = "document_already_sent"
    user_message = gettext_lazy("This document has already been sent.")


class SendInProgressError(DomainError):
    code = "send_in_progress"
    user_message = gettext_lazy("This document is still being sent. Try again in a moment.")


def lock_document(*, business: Business, document_id: UUID) -> Document:
    """Return the document with its event locked."""
    event = lock_parent_event(Document, business=business, row_id=document_id)
    document = event.documents.select_related("email").get(id=document_id)
    document.business = business
    return document


def lock_draft(*, business: Business, document_id: UUID) -> Document:
    document = lock_document(business=business, document_id=document_id)
    if document.is_frozen:
        raise DocumentAlreadySentError(f"document_id={document_id} is frozen, expected a draft")
    return document


def create_draft_document(*, event: Event, kind: str) -> Document:
    """Create the next version of `kind` for the locked `event`."""
    latest_version = event.documents.filter(kind=kind).aggregate(latest=Max("version", default=0))["latest"]
    return Document.objects.create(business=event.business, event=event, kind=kind, version=latest_version + 1)


@transaction.atomic
def open_document(*, business: Business, event_id: UUID, kind: str) -> Document:
    """Return the newest version of `kind`, creating the first if there is none."""
    event = lock_event(business=business, event_id=event_id)
    return find_latest_version(event, kind) or create_draft_document(event=event, kind=kind)


@transaction.atomic
def revise_document(*, business: Business, document_id: UUID) -> Document:
    """Return the draft that follows the sent versions, creating it with the last recipients if there is none."""
    document = lock_document(business=business, document_id=document_id)
    require_open_event(document.event)
    latest = find_latest_version(document.event, document.kind) or document
    if not latest.is_frozen:
        return latest
    if latest.delivery_state == DeliveryState.SENDING:  # A failure would make it a second draft.
        raise SendInProgressError(f"document id={latest.id} has delivery_state=sending")
    draft = create_draft_document(event=document.event, kind=document.kind)
    if draft.kind in Document.QUOTE_KINDS:  # The team's recipients follow the roster instead.
        draft.recipients = latest.recipients
        draft.save(update_fields=["recipients"])
    return draft


@transaction.atomic
def update_note(*, business: Business, document_id: UUID, note: str) -> Document:
    document = lock_draft(business=business, document_id=document_id)
    document.note = note
    document.save(update_fields=["note"])
    return document


@transaction.atomic
def discard_draft(*, business: Business, document_id: UUID) -> None:
    lock_draft(business=business, document_id=document_id).delete()
