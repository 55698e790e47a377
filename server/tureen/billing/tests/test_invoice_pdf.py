import base64
from dataclasses import asdict
from decimal import Decimal

import pytest

from tests.support.pdf_text import extract_pdf_text
from tests.support.rows import update_row
from tureen.billing.bank_transfer import BankTransfer
from tureen.billing.invoices.rendering import encode_zatca_fields
from tureen.billing.snapshots import Buyer, Seller
from tureen.billing.tests.factories import (
    BANK_DETAILS,
    create_draft_invoice,
    create_issued_credit_note,
    create_issued_invoice,
    create_two_rate_event,
    record_transfer,
)
from tureen.documents.content import get_pdf
from tureen.events.tests.factories import EventChargeFactory

pytestmark = pytest.mark.django_db


def get_text(invoice):
    return extract_pdf_text(get_pdf(invoice.document).content)


def find_missing_texts(invoice, expected_texts):
    text = get_text(invoice)
    return [expected for expected in expected_texts if expected not in text]


def test_invoice_prints_the_mandatory_content(business, event):
    update_row(business, **BANK_DETAILS)
    update_row(event, headcount=25, price_per_head=Decimal("12.50"))
    buyer = Buyer(name="Halden Labs Ltd", address_line1="12 Lockside Quay", tax_reg_no="IE1234567T", reference="PO 77")
    update_row(create_draft_invoice(event), buyer_data=asdict(buyer))
    expected_texts = [
        "INV-2027-0001",
        "1 Harbour Road",
        "VAT No. IE6388047V",
        "12 Lockside Quay",
        "IE1234567T",
        "PO 77",
        "12 Jan 2027",
        "15 Jan 2027",
        "26 Jan 2027",
        "VAT 9% on €312.50 €28.13",
        "€340.63",
        "reduced",
        "IE29 AIBK 9311 5212 3456 78",
    ]
    assert find_missing_texts(create_issued_invoice(event), expected_texts) == []


def test_credit_note_names_its_invoice_and_reason(event):
    credit_note = create_issued_credit_note(create_issued_invoice(event))
    expected_texts = ["Credit note", "Invoice INV-2027-0001 of 12 Jan 2027", "Reason: Error", "IE6388047V"]
    assert find_missing_texts(credit_note, expected_texts) == []


def test_rate_is_not_called_reduced_where_it_equals_the_standard_rate():
    event = create_two_rate_event(country="GB", reduced_tax_rate=Decimal(20), standard_tax_rate=Decimal(20))
    assert "reduced" not in get_text(create_issued_invoice(event))


@pytest.mark.parametrize(
    ("country", "expected_texts"),
    [
        ("AU", ["Tax invoice"]),
        ("AE", ["Tax invoice", "7% €70.00 €1,000.00"]),
        ("IN", ["CGST 3.5% on €1,000.00 €35.00", "SGST 3.5% on €1,000.00 €35.00", "SAC 996334", "Place of supply"]),
        ("FR", ["€40"]),
    ],
)
def test_invoice_follows_the_rules_of_the_country(country, expected_texts):
    assert find_missing_texts(create_issued_invoice(create_two_rate_event(country=country)), expected_texts) == []


@pytest.mark.parametrize(
    ("place_of_supply", "expected_texts"),
    [
        ("Rajasthan", ["IGST 7% on €1,000.00 €70.00", "Place of supply: Rajasthan"]),
        ("delhi", ["CGST 3.5%"]),
        ("", ["CGST 3.5%", "Place of supply: Delhi"]),
    ],
)
def test_indian_tax_follows_the_state_of_the_venue(place_of_supply, expected_texts):
    event = create_two_rate_event(country="IN", region="Delhi")
    buyer = Buyer(name="Mehta family", region="Haryana", place_of_supply=place_of_supply)
    update_row(create_draft_invoice(event), buyer_data=asdict(buyer))
    assert find_missing_texts(create_issued_invoice(event), expected_texts) == []


def test_saudi_qr_code_ends_with_the_total_and_tax():
    invoice = create_issued_invoice(create_two_rate_event(country="SA", currency="SAR"))
    assert base64.b64decode(encode_zatca_fields(invoice)).endswith(b"\x04\x071308.00\x05\x06108.00")


@pytest.mark.parametrize("name", ["桜商事", "한빛식품", "مطبخ الياسمين"])
def test_english_invoice_prints_every_character_of_the_buyer(event, name):
    update_row(event.client, name=name)
    assert set(name) <= set(get_text(create_issued_invoice(event)))


def test_arabic_invoice_keeps_latin_values_in_order(business, event):
    update_row(business, tax_reg_no="100-234-567 AB")
    update_row(event.client, name="Acme Ltd.", language="ar")
    assert find_missing_texts(create_issued_invoice(event), ["100-234-567 AB", "Acme Ltd."]) == []


def test_markup_in_a_label_stays_text(event):
    EventChargeFactory(event=event, label="<b>Wine</b>")
    assert "<b>Wine</b>" in get_text(create_issued_invoice(event))


def test_invoice_prints_more_payments_than_fit_on_a_page(event):
    for _ in range(40):
        record_transfer(event, 11)
    assert get_text(create_draft_invoice(event)).count("€11.00") == 40


def test_long_invoice_repeats_the_table_header(event):
    EventChargeFactory.create_batch(40, event=event)
    text = get_text(create_draft_invoice(event))
    assert (text.count("Wine"), text.count("Unit price")) == (40, 3)


@pytest.mark.parametrize(
    ("overrides", "has_qr_code"), [({}, True), ({"currency": "GBP"}, False), ({"bank_account_number": "1234"}, False)]
)
def test_only_a_sepa_transfer_has_a_qr_code(business, overrides, has_qr_code):
    seller = Seller.copy_from(business, **BANK_DETAILS | overrides)
    assert bool(BankTransfer(seller, Decimal("915.600"), "INV-2027-0001").render_qr_code()) is has_qr_code


def test_payment_qr_code_has_one_field_per_line(business):
    seller = Seller.copy_from(business, **BANK_DETAILS | {"bank_account_name": "Café\nRye"})
    payload = BankTransfer(seller, Decimal("915.600"), "INV-2027-0001").encode_epc_fields().decode()
    assert payload == "BCD\n002\n1\nSCT\nAIBKIE2D\nCafé Rye\nIE29AIBK93115212345678\nEUR915.60\n\n\nINV-2027-0001"
