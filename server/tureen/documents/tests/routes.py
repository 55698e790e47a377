from tests.support.files import build_blank_pdf
from tests.support.routes import Route, use_factory
from tureen.accounts.models import ALL_ROLES, MANAGEMENT_ROLES, Role
from tureen.documents.models import Document
from tureen.documents.tests.factories import DocumentFactory, SentDocumentFactory
from tureen.events.tests.factories import EventFactory


def create_event(user):
    return EventFactory(business=user.business, booker=user if user.role == Role.BOOKER else None)


def create_readable_document(user):
    kind = Document.Kind.BEO if user.role == Role.CREW else Document.Kind.PROPOSAL
    return SentDocumentFactory(event=create_event(user), kind=kind, pdf__data=build_blank_pdf())


ROUTES = {
    "listEventDocuments": Route(ALL_ROLES, 200, create_event),
    "openDocument": Route(MANAGEMENT_ROLES, 422, create_event),
    "getClientLink": Route(MANAGEMENT_ROLES, 200, create_event),
    "replaceClientLink": Route(MANAGEMENT_ROLES, 200, create_event),
    "getDocument": Route(MANAGEMENT_ROLES, 200, use_factory(DocumentFactory)),
    "deleteDocument": Route(MANAGEMENT_ROLES, 204, use_factory(DocumentFactory)),
    "updateDocumentNote": Route(MANAGEMENT_ROLES, 200, use_factory(DocumentFactory)),
    "reviseDocument": Route(MANAGEMENT_ROLES, 200, use_factory(DocumentFactory)),
    "sendDocument": Route(MANAGEMENT_ROLES, 422, use_factory(DocumentFactory)),
    "signContract": Route(MANAGEMENT_ROLES, 422, use_factory(DocumentFactory)),
    "getDocumentPages": Route(ALL_ROLES, 200, create_readable_document),
    "getPageImage": Route(ALL_ROLES, 200, lambda user: {"id": create_readable_document(user).id, "index": 0}),
    "downloadDocument": Route(ALL_ROLES, 200, create_readable_document),
}
