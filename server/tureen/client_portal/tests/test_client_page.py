import pytest

from tests.support.files import build_blank_pdf, build_drawing
from tureen.documents.models import Document, Signature
from tureen.documents.tests.factories import DocumentFactory, SentDocumentFactory
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory

RATE_TOTALS = [{"tax_rate": "9", "net": "2900.00", "tax": "261.00"}]
TYPED_SIGNATURE = {"signer_name": "Ciara Vale", "method": "typed"}


@pytest.fixture
def event(business):
    return EventFactory(business=business, status="quoted")


@pytest.fixture
def contract(event):
    return SentDocumentFactory(event=event, kind="contract", pdf__data=build_blank_pdf(), rate_totals=RATE_TOTALS)


def get_page(client, event):
    return client.get(f"/client/{event.client_token}")


def build_document_url(event, document):
    return f"/client/{event.client_token}/documents/{document.id}"


def post_signature(client, event, contract, **fields):
    return client.post(f"{build_document_url(event, contract)}/sign", {**TYPED_SIGNATURE, **fields}, follow=True)


def test_page_shows_the_total_of_the_sent_contract(client, event, contract):
    Event.objects.update(headcount=152)
    assert "Total €3,161.00 with" in get_page(client, event).text


def test_page_with_only_a_proposal_says_how_to_accept_it(client, event):
    SentDocumentFactory(event=event, kind="proposal", rate_totals=RATE_TOTALS)
    assert "Tell us, and we’ll send the contract to sign." in get_page(client, event).text


def test_page_alone_does_not_mark_a_document_viewed(client, event, contract):
    get_page(client, event)
    assert Document.objects.get().status == "sent"


def test_opening_a_document_marks_it_viewed(client, event, contract):
    response = client.get(build_document_url(event, contract))
    assert (response["Content-Type"], Document.objects.get().status) == ("application/pdf", "viewed")


@pytest.mark.parametrize(("factory", "kind"), [(DocumentFactory, "contract"), (SentDocumentFactory, "beo")])
def test_drafts_and_team_documents_are_hidden(client, event, factory, kind):
    document = factory(event=event, kind=kind)
    assert str(document.id) not in get_page(client, event).text
    assert client.get(build_document_url(event, document)).status_code == 404


def test_contract_that_may_have_been_sent_is_offered_for_signing(client, event, contract):
    Document.objects.update(status="draft", sent_at=None, may_have_been_sent=True)
    assert "Agree and sign" in get_page(client, event).text


def test_link_opens_nothing_of_another_event(client, business, contract):
    other_event = EventFactory(business=business, client=contract.event.client)
    assert str(contract.id) not in get_page(client, other_event).text
    assert client.get(build_document_url(other_event, contract)).status_code == 404
    assert post_signature(client, other_event, contract).status_code == 404


def test_get_never_signs(client, event, contract):
    client.get(f"{build_document_url(event, contract)}/sign", TYPED_SIGNATURE, follow=True)
    assert not Signature.objects.exists()


def test_typed_signature_contracts_the_event(client, event, contract):
    assert "Download the signed copy" in post_signature(client, event, contract).text
    assert Event.objects.get().status == "contracted"


def test_drawn_signature_is_stored(client, event, contract):
    post_signature(client, event, contract, method="drawn", drawing=build_drawing())
    assert Signature.objects.get().drawing.startswith("data:image/png;base64,")


def test_missing_drawing_shows_an_error_and_keeps_the_name(client, event, contract):
    page = post_signature(client, event, contract, method="drawn").text
    assert "<li>Draw your signature in the box.</li>" in page
    assert 'value="Ciara Vale"' in page


def test_second_submission_keeps_the_first_signature(client, event, contract):
    post_signature(client, event, contract)
    response = post_signature(client, event, contract, signer_name="Sam Adeyemi")
    assert (response.status_code, Signature.objects.get().signer_name) == (200, "Ciara Vale")


def test_page_withholds_the_form_while_a_new_version_is_a_draft(client, event, contract):
    DocumentFactory(event=event, kind="contract", version=2)
    page = get_page(client, event).text
    assert "The contract is being updated." in page
    assert "Agree and sign" not in page


def test_signing_a_superseded_version_offers_the_new_one(client, event, contract):
    new_version = SentDocumentFactory(event=event, kind="contract", version=2)
    page = post_signature(client, event, contract).text
    assert "replaced by a newer version" in page
    assert f'action="{build_document_url(event, new_version)}/sign"' in page


def test_contract_of_a_cancelled_event_cannot_be_signed(client, event, contract):
    Event.objects.update(status="cancelled")
    assert "This event has been cancelled." in post_signature(client, event, contract).text
    assert not Signature.objects.exists()


def test_replacing_the_link_revokes_the_old_one(client, owner_api, event, contract):
    new_url = owner_api.post(f"/api/v1/events/{event.id}/client-link").json()["url"]
    assert "This link no longer works" in get_page(client, event).text
    assert client.get(build_document_url(event, contract)).status_code == 404
    assert client.get(new_url).status_code == 200
