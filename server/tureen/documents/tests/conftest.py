import pytest

from tureen.documents.models import Document
from tureen.documents.tests.factories import DocumentFactory


@pytest.fixture
def proposal(event):
    return DocumentFactory(event=event)


@pytest.fixture
def contract(event):
    return DocumentFactory(event=event, kind=Document.Kind.CONTRACT)
