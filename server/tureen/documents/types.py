"""The extension point for document kinds. An app registers its type in `AppConfig.ready`."""

from abc import ABC, abstractmethod
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from django.utils import translation

from tureen.documents.models import Document
from tureen.events.selectors import get_contact_email
from tureen.mail.content import EmailContent
from tureen.pdf.rendering import render_pdf


class DocumentType(ABC):
    """Rendering and sending rules of one Document.Kind. Methods run with `get_language(document)` active."""

    def get_language(self, document: Document) -> str:
        return document.event.client.language

    def get_default_recipients(self, document: Document) -> list[str]:
        email = get_contact_email(document.event)
        return [email] if email else []

    def get_title(self, document: Document) -> str:
        return document.get_kind_display()

    @abstractmethod
    def get_file_name(self, document: Document) -> str: ...

    @abstractmethod
    def load_content(self, document: Document) -> dict[str, Any]:
        """Return the current values that the document prints, untranslated. Their hash is its content version.

        The personal note is left out, because a queued send carries its own.
        """

    @abstractmethod
    def render_html(self, document: Document) -> str:
        """Render from current data. Equal data must give equal HTML, because its hash identifies a draft's PDF."""

    def render_pdf(self, document: Document, html: str) -> bytes:
        """Convert `html`, the result of `render_html(document)`."""
        return render_pdf(html)

    def prepare_send(self, document: Document) -> None:  # noqa: B027
        """Raise a DomainError to block the send. Runs in its transaction, before the PDF is stored."""

    def is_frozen_after_failed_send(self) -> bool:
        """If False, a document that was never delivered renders from current data again."""
        return False

    @abstractmethod
    def build_email(self, document: Document) -> EmailContent:
        """Return the covering email. The caller adds the personal note and attaches the PDF."""


DOCUMENT_TYPES: dict[str, DocumentType] = {}


@contextmanager
def use_document_type(document: Document) -> Iterator[DocumentType]:
    """Yield the type of `document` with the document's language active."""
    document_type = DOCUMENT_TYPES[document.kind]
    with translation.override(document_type.get_language(document)):
        yield document_type
