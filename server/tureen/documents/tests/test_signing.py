import hashlib
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.files import build_drawing
from tests.support.jobs import run_queued_jobs
from tests.support.pdf_text import extract_pdf_text
from tureen.documents.content import get_content_version
from tureen.documents.models import Signature
from tureen.documents.signing.services import ContractAlreadySignedError, sign_contract
from tureen.documents.tests.factories import DocumentFactory, SentDocumentFactory
from tureen.documents.tests.sending import deliver_document, download_pdf, get_detail
from tureen.events.models import Event
from tureen.notifications.models import Notification
from tureen.pdf.rendering import count_pages, render_page_image


def post_signature(api, document, **body):
    content_version = get_detail(api, document)["contentVersion"]
    defaults = {"signerName": "Ciara Vale", "drawing": build_drawing(), "contentVersion": content_version}
    return api.post(f"/api/v1/documents/{document.id}/sign", {**defaults, **body})


def test_signing_a_draft_in_person_contracts_the_event(owner_api, contract):
    detail = post_signature(owner_api, contract).json()
    assert (detail["status"], detail["signerName"], Event.objects.get().status) == (
        "signed",
        "Ciara Vale",
        "contracted",
    )


def test_evidence_names_the_signer_address_and_signed_pdf(owner_api, owner, contract):
    sent_sha256 = hashlib.sha256(download_pdf(owner_api, deliver_document(owner_api, contract))).hexdigest()
    post_signature(owner_api, contract)
    text = extract_pdf_text(download_pdf(owner_api, contract))
    assert [value for value in ("Ciara Vale", "127.0.0.1", owner.name, sent_sha256) if value not in text] == []


def test_signed_copy_is_the_sent_pages_and_one_more(owner_api, contract):
    sent_pdf = download_pdf(owner_api, deliver_document(owner_api, contract))
    Event.objects.update(headcount=152)
    post_signature(owner_api, contract)
    signed_pdf = download_pdf(owner_api, contract)
    assert count_pages(signed_pdf) == count_pages(sent_pdf) + 1
    assert render_page_image(signed_pdf, 0) == render_page_image(sent_pdf, 0)


def test_signed_pdf_keeps_its_headcount(owner_api, contract):
    Event.objects.update(headcount=140)
    post_signature(owner_api, contract)
    Event.objects.update(headcount=152)
    assert "140 guests" in extract_pdf_text(download_pdf(owner_api, contract))


def test_both_parties_get_the_signed_copy(owner_api, owner, crew, contract, mailoutbox):
    post_signature(owner_api, contract)
    run_queued_jobs()
    attachments = {message.to[0]: message.attachments[0].content for message in mailoutbox}
    assert attachments == dict.fromkeys(["maeve@client.example", owner.email], download_pdf(owner_api, contract))


def test_signing_notifies_owners_and_managers(owner_api, owner, manager, crew, contract):
    post_signature(owner_api, contract)
    assert {notification.user for notification in Notification.objects.filter(kind="contract_signed")} == {
        owner,
        manager,
    }


def test_concurrent_signatures_sign_once(concurrent_db, business, contract):
    sign = partial(
        sign_contract,
        business=business,
        document_id=contract.id,
        content_version=get_content_version(contract),
        signer_name="Ciara Vale",
        ip_address="127.0.0.1",
    )
    errors = [result for result in run_concurrently([sign] * 3) if isinstance(result, ContractAlreadySignedError)]
    assert (len(errors), Signature.objects.count()) == (2, 1)


def test_only_the_newest_version_can_be_signed(owner_api, event):
    first_version = SentDocumentFactory(event=event, kind="contract", content_version="first")
    DocumentFactory(event=event, kind="contract", version=2)
    assert post_signature(owner_api, first_version).json()["code"] == "contract_superseded"


def test_draft_that_changed_after_its_preview_cannot_be_signed(owner_api, contract):
    previewed_version = get_detail(owner_api, contract)["contentVersion"]
    Event.objects.update(price_per_head=99)
    assert post_signature(owner_api, contract, contentVersion=previewed_version).json()["code"] == "stale_document"


def test_proposal_cannot_be_signed(owner_api, proposal):
    assert post_signature(owner_api, proposal).status_code == 409


@pytest.mark.parametrize(
    "drawing", [build_drawing(is_blank=True), "data:image/png;base64,AAAA", "é"], ids=["blank", "not_png", "not_base64"]
)
def test_unreadable_drawing_is_refused(owner_api, contract, drawing):
    assert post_signature(owner_api, contract, drawing=drawing).json()["code"] == "invalid_drawing"
