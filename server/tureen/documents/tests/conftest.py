import pytest

from tureen.documents.models import Document
from tureen.documents.tests.factories import DocumentFactory
from tureen.events.tests.factories import EventFactory


@pytest.fixture
def event(business):
    return EventFactory(business=business)


@pytest.fixture
def proposal(event):
    return DocumentFactory(event=event)


@pytest.fixture
def contract(event):
    return DocumentFactory(event=event, kind=Document.Kind.CONTRACT)
