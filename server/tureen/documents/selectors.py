from dataclasses import dataclass

from django.db.models import QuerySet

from tureen.accounts.models import Role, User
from tureen.documents.models import Document
from tureen.documents.types import DOCUMENT_TYPES
from tureen.events.models import Event


@dataclass(frozen=True)
class Recipient:
    email: str
    name: str


def filter_client_documents(documents: QuerySet[Document]) -> QuerySet[Document]:
    """Keep the documents that a client or booker may read: those whose email has, or may have, arrived."""
    return documents.filter(kind__in=Document.CLIENT_KINDS).exclude(
        status=Document.Status.DRAFT, may_have_been_sent=False
    )


def filter_readable_documents(documents: QuerySet[Document], user: User) -> QuerySet[Document]:
    if user.role == Role.CREW:
        return documents.filter(kind__in=Document.TEAM_KINDS)
    if user.role == Role.BOOKER:
        return filter_client_documents(documents).filter(event__booker=user)
    return documents


def find_latest_version(event: Event, kind: str) -> Document | None:
    return event.documents.filter(kind=kind).order_by("version").last()


def is_latest_version(document: Document) -> bool:
    if document.kind not in Document.VERSIONED_KINDS:
        return True
    return not document.event.documents.filter(kind=document.kind, version__gt=document.version).exists()


def has_signed_contract(event: Event) -> bool:
    return event.documents.filter(kind=Document.Kind.CONTRACT, status=Document.Status.SIGNED).exists()


def get_recipient_emails(document: Document) -> list[str]:
    """Return the addresses of the latest send, or else the defaults of the document's type."""
    return document.recipients or DOCUMENT_TYPES[document.kind].get_default_recipients(document)


def list_recipients(document: Document) -> list[Recipient]:
    emails = get_recipient_emails(document)
    event = document.event
    users = User.objects.filter(business_id=document.business_id, email__in=emails)
    names_by_email = {
        event.client.email.lower(): event.client.contact_name,
        event.contact_email.lower(): event.contact_name,
        **dict(users.values_list("email", "name")),
    }
    return [Recipient(email=email, name=names_by_email.get(email.lower(), "")) for email in emails]
