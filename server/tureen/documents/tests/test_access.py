import pytest

from tureen.accounts.tests.factories import UserFactory
from tureen.documents.models import Document
from tureen.documents.tests.factories import DocumentFactory, SentDocumentFactory, SignedContractFactory
from tureen.events.tests.factories import EventFactory


def list_documents(api, event):
    return api.get(f"/api/v1/events/{event.id}/documents")


def create_sent_documents(event):
    for kind in Document.Kind:
        SentDocumentFactory(event=event, kind=kind, recipients=[event.contact_email])


def test_crew_list_has_only_team_documents(crew_api, event):
    create_sent_documents(event)
    assert {document["kind"] for document in list_documents(crew_api, event).json()} == {"beo", "runsheet"}


def test_crew_list_has_no_email_address(crew_api, event):
    create_sent_documents(event)
    assert b"@" not in list_documents(crew_api, event).content


@pytest.mark.parametrize("path", ["pdf", "pages", "pages/0"])
@pytest.mark.parametrize("kind", Document.CLIENT_KINDS)
def test_crew_cannot_read_a_client_document(crew_api, event, kind, path):
    document = SentDocumentFactory(event=event, kind=kind)
    assert crew_api.get(f"/api/v1/documents/{document.id}/{path}").status_code == 404


def test_booker_list_has_only_sent_client_documents(booker_api, booker):
    event = EventFactory(business=booker.business, booker=booker)
    create_sent_documents(event)
    DocumentFactory(event=event, version=2)
    kinds = [document["kind"] for document in list_documents(booker_api, event).json()]
    assert kinds == ["invoice", "contract", "proposal"]


def test_booker_cannot_read_the_documents_of_another_booker(booker_api, business):
    event = EventFactory(business=business, booker=UserFactory(business=business, role="booker"))
    assert booker_api.get(f"/api/v1/documents/{SentDocumentFactory(event=event).id}/pdf").status_code == 404
    assert list_documents(booker_api, event).status_code == 404


@pytest.mark.parametrize(("api_fixture", "expected_status"), [("booker_api", "viewed"), ("owner_api", "sent")])
def test_only_a_download_by_the_booker_marks_a_document_viewed(request, booker, api_fixture, expected_status):
    document = SentDocumentFactory(event=EventFactory(business=booker.business, booker=booker))
    request.getfixturevalue(api_fixture).get(f"/api/v1/documents/{document.id}/pdf")
    assert Document.objects.get().status == expected_status


def test_list_query_count_does_not_grow_with_versions(owner_api, event, django_assert_max_num_queries):
    for version in range(1, 9):
        SignedContractFactory(event=event, version=version)
    with django_assert_max_num_queries(3):
        assert len(list_documents(owner_api, event).json()) == 8
