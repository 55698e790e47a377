from datetime import UTC, datetime
from functools import partial

import pytest
from django.db import IntegrityError

from tests.support.concurrency import run_concurrently
from tests.support.mail import fail_smtp
from tests.support.rows import update_row
from tureen.accounts.tests.factories import BusinessFactory, UserFactory
from tureen.billing.invoices.drafts import create_draft
from tureen.billing.ledger import load_ledger
from tureen.billing.models import Invoice
from tureen.billing.settlement import send_invoice
from tureen.billing.signals import invoice_issued
from tureen.billing.tests.factories import create_draft_invoice, create_issued_credit_note, create_issued_invoice
from tureen.documents.tests.sending import deliver_document, post_send
from tureen.events.tests.factories import EventFactory


def get_number(invoice):
    return Invoice.objects.get(id=invoice.id).number


def test_concurrent_sends_get_each_number_once(concurrent_db):
    owner = UserFactory()
    drafts = [create_draft_invoice(EventFactory(business=owner.business)) for _ in range(10)]
    run_concurrently([partial(send_invoice, draft, owner, "maeve@client.example") for draft in drafts])
    assert sorted(map(get_number, drafts)) == [f"INV-2027-{number:04d}" for number in range(1, 11)]


def test_another_business_starts_at_one(event, other_business):
    create_issued_invoice(event)
    assert create_issued_invoice(EventFactory(business=other_business)).number == "INV-2027-0001"


def test_credit_notes_have_their_own_series(event):
    assert create_issued_credit_note(create_issued_invoice(event)).number == "CN-2027-0001"


def test_series_restarts_with_the_local_year(db, clock):
    business = BusinessFactory(time_zone="Pacific/Auckland")
    create_issued_invoice(EventFactory(business=business))
    clock.move_to(datetime(2027, 12, 31, 12, tzinfo=UTC))
    assert create_issued_invoice(EventFactory(business=business)).number == "INV-2028-0001"


def test_deleted_blocked_and_failed_sends_leave_no_gap(business, event, owner_api, monkeypatch):
    create_issued_invoice(EventFactory(business=business))
    owner_api.delete(f"/api/v1/invoices/{create_draft_invoice(event).id}")
    invoice = create_draft_invoice(event)
    update_row(business, tax_reg_no="")
    post_send(owner_api, invoice.document)
    update_row(business, tax_reg_no="IE6388047V")
    fail_smtp(monkeypatch)
    assert (deliver_document(owner_api, invoice.document).status, get_number(invoice)) == ("draft", "INV-2027-0002")
    monkeypatch.undo()
    assert (deliver_document(owner_api, invoice.document).status, get_number(invoice)) == ("sent", "INV-2027-0002")


def test_blank_tax_number_blocks_the_send(business, event, owner_api):
    update_row(business, tax_reg_no="")
    invoice = create_draft_invoice(event)
    assert post_send(owner_api, invoice.document).json()["code"] == "tax_reg_no_missing"
    assert get_number(invoice) == ""


def test_issuing_sends_the_signal_with_the_number(event):
    numbers = []

    def record_number(invoice, **kwargs):
        numbers.append(invoice.number)

    invoice_issued.connect(record_number)
    create_issued_invoice(event)
    invoice_issued.disconnect(record_number)
    assert numbers == ["INV-2027-0001"]


def test_database_refuses_a_second_final_invoice(event):
    create_issued_invoice(event)
    with pytest.raises(IntegrityError, match="one_uncredited_closing_invoice"):
        create_draft(load_ledger(event), Invoice.Kind.FINAL)
