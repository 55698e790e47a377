"""The PDF of a document: rendered from current data for a draft, read from storage once it is frozen."""

import hashlib
from dataclasses import dataclass

from django.core.files.base import ContentFile
from django.utils.translation import gettext_lazy

from tureen.accounts.business.services import lock_currency
from tureen.core.errors import DomainError
from tureen.core.files import delete_file_on_commit, read_stored_file
from tureen.documents.content_versions import hash_content
from tureen.documents.models import Document, DraftPdf, Signature
from tureen.documents.types import DOCUMENT_TYPES, use_document_type
from tureen.pdf.rendering import count_pages


class StaleDocumentError(DomainError):
    code = "stale_document"
    user_message = gettext_lazy("This document has changed since you previewed it. Review it and try again.")


@dataclass(frozen=True)
class DocumentPdf:
    content: bytes
    page_count: int

    @property
    def sha256(self) -> str:
        return hashlib.sha256(self.content).hexdigest()


def calculate_content_version(document: Document) -> str:
    document_type = DOCUMENT_TYPES[document.kind]
    return hash_content({"language": document_type.get_language(document), **document_type.load_content(document)})


def get_content_version(document: Document) -> str:
    return document.content_version if document.is_frozen else calculate_content_version(document)


def require_content_version(document: Document, content_version: str) -> None:
    if content_version != get_content_version(document):
        raise StaleDocumentError(f"content_version={content_version} is not current for document id={document.id}")


def is_outdated(document: Document) -> bool:
    """Return True if the data has changed since `document` was frozen."""
    if not document.is_frozen or document.kind not in Document.VERSIONED_KINDS:
        return False
    return document.content_version != calculate_content_version(document)


def get_file_name(document: Document) -> str:
    with use_document_type(document) as document_type:
        return document_type.get_file_name(document)


def get_stored_copy(document: Document) -> Document | Signature:
    """Return the row whose `pdf` readers get: the signed copy replaces the original."""
    return document.signature if document.is_signed else document


def get_pdf(document: Document) -> DocumentPdf:
    if not document.is_frozen:
        return render_draft_pdf(document)
    stored_copy = get_stored_copy(document)
    return DocumentPdf(read_stored_file(stored_copy.pdf), stored_copy.page_count)


def render_draft_pdf(document: Document) -> DocumentPdf:
    """Render `document`, unless its HTML is the same as at the last rendering."""
    with use_document_type(document) as document_type:
        html = document_type.render_html(document)
    html_sha256 = hashlib.sha256(html.encode()).hexdigest()
    draft_pdf = DraftPdf.objects.filter(document=document, html_sha256=html_sha256).first()
    if draft_pdf is None:
        with use_document_type(document) as document_type:
            content = document_type.render_pdf(document, html)
        values = {"html_sha256": html_sha256, "content": content, "page_count": count_pages(content)}
        [draft_pdf] = DraftPdf.objects.bulk_create(
            [DraftPdf(document=document, **values)],
            update_conflicts=True,
            unique_fields=["document"],
            update_fields=list(values),
        )
    return DocumentPdf(bytes(draft_pdf.content), draft_pdf.page_count)


def freeze_document(document: Document) -> None:
    """Store the snapshot of `document`, whose event is locked, and lock the business's currency."""
    with use_document_type(document) as document_type:
        document_type.prepare_send(document)
        document.title = document_type.get_title(document)
    pdf = render_draft_pdf(document)
    document.content_version = calculate_content_version(document)
    document.pdf_sha256 = pdf.sha256
    document.page_count = pdf.page_count
    document.pdf.save(f"{document.id}.pdf", ContentFile(pdf.content))
    DraftPdf.objects.filter(document=document).delete()
    lock_currency(business=document.event.business)


def unfreeze_document(document: Document) -> None:
    delete_file_on_commit(str(document.pdf.name))
    document.pdf = ""
    document.save(update_fields=["pdf"])
