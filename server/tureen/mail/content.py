from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class EmailLink:
    label: str
    url: str


@dataclass(frozen=True)
class EmailAttachment:
    file_name: str
    content_type: str
    storage_name: str  # Name of the content in the default storage.


@dataclass(frozen=True)
class EmailContent:
    """Translated plain text, which the one email layout escapes and renders."""

    subject: str
    heading: str
    paragraphs: Sequence[str] = ()
    code: str = ""
    details: Sequence[tuple[str, str]] = ()  # Label and value rows.
    link: EmailLink | None = None
    footnote: str = ""
    attachments: Sequence[EmailAttachment] = ()


@dataclass(frozen=True)
class EmailSender:
    name: str
    reply_to: str = ""


TUREEN_SENDER = EmailSender(name="Tureen")
