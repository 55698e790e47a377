from tureen.documents.models import Document
from tureen.events.tests.factories import EventPartFactory


class DocumentFactory(EventPartFactory):
    class Meta:
        model = Document

    kind = Document.Kind.PROPOSAL
