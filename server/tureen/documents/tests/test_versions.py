from tests.support.pdf_text import extract_pdf_text
from tureen.accounts.models import Business
from tureen.documents.models import Document
from tureen.documents.tests.factories import DocumentFactory, SentDocumentFactory
from tureen.documents.tests.sending import deliver_document, download_pdf, get_detail, post_send
from tureen.events.models import Event


def post_revise(api, document):
    return api.post(f"/api/v1/documents/{document.id}/revise")


def test_opening_a_kind_twice_creates_one_draft(owner_api, event):
    responses = [owner_api.post(f"/api/v1/events/{event.id}/documents", {"kind": "contract"}) for _ in range(2)]
    assert {response.json()["id"] for response in responses} == {str(Document.objects.get().id)}


def test_draft_follows_the_event(owner_api, proposal):
    download_pdf(owner_api, proposal)
    Event.objects.update(headcount=152)
    assert "152 guests" in extract_pdf_text(download_pdf(owner_api, proposal))


def test_sent_document_never_changes(owner_api, proposal):
    sent_pdf = download_pdf(owner_api, deliver_document(owner_api, proposal))
    Event.objects.update(headcount=152)
    Business.objects.update(name="Renamed Kitchen", reduced_tax_rate=13)
    assert download_pdf(owner_api, proposal) == sent_pdf
    assert get_detail(owner_api, proposal)["totals"]["gross"] == "3161.00"


def test_sent_document_is_outdated_only_after_the_event_changes(owner_api, proposal):
    deliver_document(owner_api, proposal, note="See you on Friday")
    assert not get_detail(owner_api, proposal)["isOutdated"]
    Event.objects.update(headcount=152)
    assert get_detail(owner_api, proposal)["isOutdated"]


def test_new_version_is_a_draft_with_the_previous_recipients(owner_api, event):
    detail = post_revise(owner_api, SentDocumentFactory(event=event, recipients=["sam@client.example"])).json()
    assert (detail["version"], detail["status"], detail["recipients"][0]["email"]) == (2, "draft", "sam@client.example")


def test_revising_twice_creates_one_version(owner_api, event):
    sent_proposal = SentDocumentFactory(event=event)
    assert [post_revise(owner_api, sent_proposal).json()["version"] for _ in range(2)] == [2, 2]


def test_document_cannot_be_revised_during_its_send(owner_api, proposal):
    post_send(owner_api, proposal)
    assert post_revise(owner_api, proposal).json()["code"] == "send_in_progress"


def test_sent_document_cannot_be_deleted(owner_api, event):
    response = owner_api.delete(f"/api/v1/documents/{SentDocumentFactory(event=event).id}")
    assert response.json()["code"] == "document_already_sent"


def test_invoice_has_no_versions(owner_api, event):
    assert post_revise(owner_api, DocumentFactory(event=event, kind="invoice")).status_code == 404


def test_saving_the_note_keeps_the_content_version(owner_api, proposal):
    expected_version = get_detail(owner_api, proposal)["contentVersion"]
    detail = owner_api.put(f"/api/v1/documents/{proposal.id}/note", {"note": "See you on Friday"}).json()
    assert (detail["note"], detail["contentVersion"]) == ("See you on Friday", expected_version)
