"""Stores a formula, a tag and a line break in every text column, and reads each kind of output."""

import csv
import io
import re
from datetime import timedelta
from email import message_from_bytes
from xml.etree import ElementTree

import icalendar
import pytest
from bs4 import BeautifulSoup
from django.db import models
from django.db.models import Value
from django.db.models.functions import Concat, Left
from django.utils import timezone

from tests.support.jobs import run_queued_jobs
from tests.support.pdf_text import extract_pdf_text
from tureen.billing.tests.factories import create_draft_invoice, create_issued_invoice, request_deposit
from tureen.documents.tests.factories import DocumentFactory
from tureen.documents.tests.sending import deliver_document, download_pdf
from tureen.operations.export.tables import list_business_querysets, list_exported_fields
from tureen.orders.tests.factories import QuoteRequestFactory

FORMULA = "=7*7"
MARKUP = FORMULA + '"><u>&'
TEXT = MARKUP + "\r\nX-A:1"
CODE_FIELD_NAMES = {"country", "currency", "time_zone", "number", "series", "submission_key"}


def is_free_text(field):
    is_text = type(field) in (models.CharField, models.TextField)
    return is_text and not field.choices and field.name not in CODE_FIELD_NAMES


@pytest.fixture
def event(sample_rows):
    QuoteRequestFactory(business=sample_rows.business, package=sample_rows.event.package, submission_key="key")
    for queryset in list_business_querysets(sample_rows.business):
        for field in filter(is_free_text, list_exported_fields(queryset.model)):
            value = Concat(Value(TEXT), field.name, output_field=models.TextField())
            queryset.update(**{field.name: Left(value, field.max_length or 1000)})
    for row in (sample_rows.business, sample_rows.event):
        row.refresh_from_db()
    return sample_rows.event


def assert_shows_markup(visible_text):
    """Fail if the tag was interpreted, or escaped twice, anywhere."""
    text = re.sub(r"\s", "", visible_text)
    assert set(re.findall(re.escape(FORMULA) + ".{6}", text.lower())) == {MARKUP}


def assert_html_shows_markup(html):
    assert "<u>" not in html
    assert FORMULA + '"' not in html
    assert_shows_markup(BeautifulSoup(html, "html.parser").get_text())


@pytest.mark.parametrize(
    "path",
    [
        "/order/{event.business.order_slug}",
        "/order/{event.business.order_slug}/sent/key",
        "/rsvp/{event.rsvp_token}",
        "/rsvp/guest/{guest.token}",
        "/client/{event.client_token}",
    ],
)
def test_page_shows_markup_as_text(client, event, sample_rows, path):
    request_deposit(event)
    assert_html_shows_markup(client.get(path.format(event=event, guest=sample_rows.guest)).text)


@pytest.mark.parametrize("step", [1, 2, 3])
def test_order_page_shows_posted_markup_as_text(client, event, step):
    values = dict.fromkeys(["form_id", "dietary", "end_client", "venue", "contact_name", "language", "date"], TEXT)
    assert_html_shows_markup(client.post(f"/order/{event.business.order_slug}", {**values, "step": step}).text)


@pytest.mark.parametrize("kind", ["proposal", "contract", "beo", "runsheet"])
def test_document_shows_markup_as_text(owner_api, event, kind):
    document = DocumentFactory(event=event, kind=kind, version=2, note=TEXT)
    assert_shows_markup(extract_pdf_text(download_pdf(owner_api, document)))


@pytest.mark.parametrize(
    "path", ["events/{event.id}/allergen-matrix/pdf", "prep-sheet/pdf", "purchase-orders/{order.id}/pdf"]
)
def test_kitchen_pdf_shows_markup_as_text(owner_api, event, sample_rows, path):
    response = owner_api.get("/api/v1/" + path.format(event=event, order=sample_rows.purchase_order))
    assert_shows_markup(extract_pdf_text(response.content))


def test_invoice_shows_markup_as_text(owner_api, event):
    document = deliver_document(owner_api, create_draft_invoice(event).document)
    assert_shows_markup(extract_pdf_text(download_pdf(owner_api, document)))


def test_e_invoice_has_markup_as_text(owner_api, event):
    content = owner_api.get(f"/api/v1/invoices/{create_issued_invoice(event).id}/ubl").content
    assert_shows_markup("".join(ElementTree.fromstring(content).itertext()))


@pytest.mark.parametrize("path", ["tax-summary/csv", "price-list/export"])
def test_csv_has_no_formula_or_split_row(owner_api, event, path):
    create_issued_invoice(event)
    today = timezone.localdate()
    response = owner_api.get(f"/api/v1/{path}", {"dateFrom": today, "dateTo": today + timedelta(days=1)})
    cells = [cell for row in csv.reader(io.StringIO(response.text, newline="")) for cell in row]
    assert {cell[: len(TEXT) + 1] for cell in cells if FORMULA in cell or "X-A" in cell} == {f"'{TEXT}"}


@pytest.fixture
def messages(owner_api, event, sample_rows, mailoutbox):
    """The emails for a payment request, a document, a guest, the kitchen and a cancellation."""
    request_deposit(event)
    deliver_document(owner_api, DocumentFactory(event=event), note=TEXT)
    owner_api.post(f"/api/v1/events/{event.id}/guest-invitations")
    owner_api.post("/api/v1/prep-sheet/email", {"userIds": [sample_rows.crew.id]})
    run_queued_jobs()
    owner_api.post(f"/api/v1/events/{event.id}/cancel", {"reason": TEXT})
    run_queued_jobs()
    assert len(mailoutbox) == 5
    return mailoutbox


def test_email_shows_markup_as_text(messages):
    for message in messages:
        assert_shows_markup(message.body)
        assert_html_shows_markup(message.alternatives[0].content)


def test_line_break_adds_no_email_header(messages):
    assert not any("X-A" in message_from_bytes(message.message().as_bytes()) for message in messages)


def test_line_break_adds_no_calendar_property(messages):
    [content] = [part.content for message in messages for part in message.attachments if part.filename.endswith(".ics")]
    entries = icalendar.Calendar.from_ical(content).events
    assert [("X-A" in entry, entry["summary"].startswith(MARKUP)) for entry in entries] == [(False, True)] * 2
