from collections.abc import Sequence
from dataclasses import dataclass

from django.conf import settings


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
    note: str = ""  # The sender's own words, in any language.
    code: str = ""
    details: Sequence[tuple[str, str]] = ()  # Label and value rows.
    link: EmailLink | None = None
    footnote: str = ""
    attachments: Sequence[EmailAttachment] = ()


@dataclass(frozen=True)
class EmailSender:
    name: str
    reply_to: str = ""
    phone: str = ""
    logo_url: str = ""  # Without one, the layout shows the initials of `name`.


# The file name has no content hash, so that the URL in a sent email outlives the release.
TUREEN_SENDER = EmailSender(name="Tureen", logo_url=f"{settings.PUBLIC_URL}{settings.STATIC_URL}web/logo.png")
