from decimal import Decimal
from unittest.mock import patch

import pytest

from tests.support.pdf_text import extract_pdf_text
from tureen.accounts.models import Business
from tureen.crm.models import Client
from tureen.documents.tests.sending import deliver_document, download_pdf, get_detail
from tureen.events.models import Event
from tureen.events.tests.factories import EventChargeFactory, EventDishFactory
from tureen.library.tests.factories import RecipeFactory, RecipeLineFactory
from tureen.pdf.rendering import render_pdf


@pytest.fixture
def read_text(owner_api):
    return lambda document: extract_pdf_text(download_pdf(owner_api, document))


def test_proposal_lists_dishes_by_course_with_allergens(read_text, event, proposal):
    dish = EventDishFactory(event=event, course_name="Dessert", recipe__name="Panna cotta")
    RecipeLineFactory(recipe=dish.recipe, ingredient__allergens=["milk"])
    text = read_text(proposal)
    assert "Dessert Panna cotta Contains: Milk" in text
    assert "not verified" not in text


def test_proposal_flags_unverified_allergens(read_text, event, proposal):
    RecipeLineFactory(recipe=EventDishFactory(event=event).recipe, ingredient__allergens_verified=False)
    assert "Allergens not verified" in read_text(proposal)


def test_proposal_lists_the_allergens_of_an_extra_charge(read_text, event, proposal):
    line = RecipeLineFactory(recipe=RecipeFactory(business=event.business), ingredient__allergens=["fish"])
    EventChargeFactory(event=event, label="Children’s meals", recipe=line.recipe)
    assert "Contains: Fish" in read_text(proposal)


def test_tax_is_rounded_half_up_in_the_pdf_and_the_api(read_text, owner_api, proposal):
    Event.objects.update(headcount=25, price_per_head=Decimal("12.50"))
    assert "VAT 9% on €312.50 €28.13 Total €340.63" in read_text(proposal)
    assert get_detail(owner_api, proposal)["totals"]["byRate"] == [{"taxRate": "9", "tax": "28.13", "isReduced": True}]


def test_deposit_uses_the_minor_unit_of_the_currency(read_text, contract):
    Business.objects.update(currency="JPY", reduced_tax_rate=10)
    Event.objects.update(headcount=33, price_per_head=3333)
    assert "¥36,296 " in read_text(contract)


def test_standard_rate_is_not_called_reduced(read_text, proposal):
    Business.objects.update(reduced_tax_rate=20, standard_tax_rate=20)
    assert "reduced" not in read_text(proposal)


def test_proposal_prints_markup_in_the_note_as_text(read_text, owner_api, proposal):
    assert "<b>Fish & chips</b>" in read_text(deliver_document(owner_api, proposal, note="<b>Fish & chips</b>"))


def test_contract_has_default_terms(read_text, contract):
    assert "Either party may cancel in writing." in read_text(contract)


def test_contract_prints_the_terms_of_the_business_instead(read_text, contract):
    Business.objects.update(contract_terms="Corkage is extra.")
    text = read_text(contract)
    assert "Corkage is extra." in text
    assert "Either party" not in text


def test_email_uses_the_language_of_the_client(owner_api, proposal, mailoutbox):
    Client.objects.update(language="ar")
    deliver_document(owner_api, proposal)
    assert "عرض السعر" in mailoutbox[0].subject


def test_draft_is_rendered_once_for_its_pages_download_and_send(owner_api, contract):
    Business.objects.update(contract_terms="A clause.\n" * 40)
    with patch("tureen.documents.types.render_pdf", wraps=render_pdf) as render_spy:
        page_urls = owner_api.get(f"/api/v1/documents/{contract.id}/pages").json()["pageUrls"]
        content_types = [owner_api.get(url)["Content-Type"] for url in page_urls]
        download_pdf(owner_api, contract)
        deliver_document(owner_api, contract)
    assert (content_types, render_spy.call_count) == (["image/png", "image/png"], 1)


def test_page_past_the_end_is_not_found(owner_api, proposal):
    assert owner_api.get(f"/api/v1/documents/{proposal.id}/pages/1").status_code == 404
