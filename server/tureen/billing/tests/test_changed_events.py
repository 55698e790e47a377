"""A wedding of 140 guests at 85.00 with 10% tax, whose 30% deposit of 3,927.00 is paid."""

from decimal import Decimal

import pytest

from tests.support.pdf_text import extract_pdf_text
from tests.support.rows import update_row
from tureen.billing.ledger import load_ledger
from tureen.billing.models import Invoice, Refund
from tureen.billing.tax_summary.selectors import sum_tax_entries
from tureen.billing.tests.factories import (
    create_contracted_event,
    create_draft_invoice,
    create_issued_credit_note,
    create_issued_invoice,
    get_billing_summary,
    pay_deposit,
    record_refund,
    request_deposit,
)
from tureen.client_portal.payments.context import find_due_payment
from tureen.documents.signing.services import sign_contract
from tureen.documents.tests.factories import DocumentFactory
from tureen.documents.tests.sending import deliver_document, download_pdf
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory

WEDDING_PRICE = {"headcount": 140, "price_per_head": Decimal(85)}


@pytest.fixture(autouse=True)
def set_tax_rate(business):
    update_row(business, reduced_tax_rate=10)


@pytest.fixture
def wedding(business):
    event = create_contracted_event(business, **WEDDING_PRICE)
    pay_deposit(event)
    return event


def cancel_and_settle(api, event, kept_amount, path="settlement"):
    update_row(event, status=Event.Status.CANCELLED)
    return api.post(f"/api/v1/events/{event.id}/{path}", {"keptAmount": kept_amount, "recipient": event.contact_email})


def test_more_guests_raise_the_balance_but_not_the_signed_contract(business, owner_api):
    event = EventFactory(business=business, **WEDDING_PRICE)
    contract = deliver_document(owner_api, DocumentFactory(event=event, kind="contract"))
    sign_contract(
        business=business,
        document_id=contract.id,
        content_version=contract.content_version,
        signer_name="Amara Okafor",
        ip_address="127.0.0.1",
    )
    pay_deposit(event)
    update_row(event, headcount=152)
    summary = get_billing_summary(event)
    assert (summary.total, summary.balance) == (14_212, 10_285)
    assert "140 guests" in extract_pdf_text(download_pdf(owner_api, contract))


def test_settlement_invoices_what_is_kept_and_refunds_the_rest(wedding, owner_api):
    cancel_and_settle(owner_api, wedding, "2200.00")
    invoice = wedding.invoices.get()
    assert (invoice.number, invoice.totals.net, invoice.totals.tax) == ("INV-2027-0001", 2000, 200)
    assert (Refund.objects.get().amount, get_billing_summary(wedding).balance) == (1727, 0)


def test_settlement_credits_the_earlier_invoices_first(wedding, owner_api):
    create_issued_invoice(wedding, Invoice.Kind.DEPOSIT)
    create_issued_invoice(wedding)
    cancel_and_settle(owner_api, wedding, "2200.00")
    invoices = wedding.invoices.order_by("issued_at")[2:]
    expected_invoices = [("credit_note", 9163), ("credit_note", 3927), ("cancellation", 2200)]
    assert [(invoice.kind, invoice.totals.gross) for invoice in invoices] == expected_invoices


def test_settlement_leaves_only_the_tax_on_what_is_kept(wedding, owner_api):
    create_issued_invoice(wedding, Invoice.Kind.DEPOSIT)
    cancel_and_settle(owner_api, wedding, "2200.00")
    assert sum_tax_entries(wedding.tax_entries.all()).tax == 200


def test_keeping_nothing_refunds_everything_without_an_invoice(wedding, owner_api):
    create_draft_invoice(wedding)
    cancel_and_settle(owner_api, wedding, "0")
    assert (Refund.objects.get().amount, wedding.invoices.count()) == (3927, 0)


def test_charge_above_the_deposit_remains_due(wedding, owner_api):
    cancel_and_settle(owner_api, wedding, "5000")
    assert wedding.invoices.get().amount_due == 1073


def test_charge_is_limited_to_the_event_total(wedding, owner_api):
    assert "€13,090.00" in cancel_and_settle(owner_api, wedding, "13090.01").json()["message"]


def test_preview_changes_nothing(wedding, owner_api):
    preview = cancel_and_settle(owner_api, wedding, "2200.00", "settlement-preview").json()
    assert (preview["refundAmount"], Refund.objects.count(), Invoice.objects.count()) == ("1727.00", 0, 0)


def test_cancellation_is_settled_once(wedding, owner_api):
    cancel_and_settle(owner_api, wedding, "2200.00")
    assert cancel_and_settle(owner_api, wedding, "100").json()["code"] == "settlement_not_allowed"


def test_blank_tax_number_rolls_back_the_settlement(business, wedding, owner_api):
    update_row(business, tax_reg_no="")
    assert cancel_and_settle(owner_api, wedding, "2200.00").json()["code"] == "tax_reg_no_missing"
    assert (Invoice.objects.count(), Refund.objects.count()) == (0, 0)


def test_recorded_payment_locks_the_currency(wedding, owner_api):
    assert owner_api.patch("/api/v1/business", {"currency": "JPY"}).status_code == 422


def test_deposit_invoice_is_due_with_its_request(event):
    request = request_deposit(event)
    assert create_issued_invoice(event, Invoice.Kind.DEPOSIT).due_date == request.date


def test_deposit_invoice_is_limited_to_a_price_that_fell_after_the_request(business):
    event = create_contracted_event(business, **WEDDING_PRICE)
    request_deposit(event)
    update_row(event, headcount=20)
    assert create_issued_invoice(event, Invoice.Kind.DEPOSIT).totals.gross == 1870


def test_client_is_not_asked_to_pay_the_invoice_of_an_unsettled_cancellation(wedding, client):
    create_issued_invoice(wedding)
    update_row(wedding, status=Event.Status.CANCELLED)
    assert client.get(f"/client/{wedding.client_token}").context["due_payment"] is None


def test_client_is_asked_to_pay_the_rest_of_a_cancellation_charge(wedding, owner_api, client):
    cancel_and_settle(owner_api, wedding, "5000")
    assert client.get(f"/client/{wedding.client_token}").context["due_payment"].amount == 1073


def test_report_counts_the_cancellation_charge_as_revenue(wedding, owner_api):
    cancel_and_settle(owner_api, wedding, "2200.00")
    create_issued_credit_note(wedding.invoices.get(), amount=Decimal(550))
    total = owner_api.get("/api/v1/reports/profit", {"startDate": "2027-01-01"}).json()["total"]
    assert (total["revenue"], total["eventCount"]) == ("1500.00", 1)


def test_final_invoice_replaces_an_unpaid_deposit_request(event, client):
    request_deposit(event)
    invoice = create_issued_invoice(event)
    assert client.get(f"/client/{event.client_token}").context["due_payment"].amount == invoice.amount_due


def test_client_is_not_asked_to_pay_back_a_refunded_overpayment(event):
    deposit = pay_deposit(event)
    create_issued_invoice(event, Invoice.Kind.DEPOSIT)
    update_row(event, headcount=10)
    record_refund(deposit, -load_ledger(event).balance)
    assert find_due_payment(load_ledger(event)) is None
