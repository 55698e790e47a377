"""Posts each public form with one value at a time replaced by an extreme one."""

from datetime import date, time, timedelta
from decimal import Decimal
from urllib.parse import quote, urlencode, urlsplit

import pytest
from django.utils import timezone

from tests.bad_input.extreme_values import DATES, NUMBERS, TEXTS, TIMES
from tests.bad_input.sample_rows import discard_writes
from tureen.accounts.links import create_link_url
from tureen.accounts.models import AccountLink
from tureen.billing.tests.factories import request_deposit
from tureen.documents.tests.factories import DocumentFactory
from tureen.documents.tests.sending import deliver_document

FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"
EXTREME_VALUES_BY_TYPE = {int: NUMBERS, Decimal: NUMBERS, date: DATES, time: TIMES}
FORM_FIXTURES = ["order_form", "rsvp_form", "card_form", "sign_up_form", "reset_form", "password_form"]


@pytest.fixture
def order_form(sample_rows):
    return f"/order/{sample_rows.business.order_slug}", {
        "step": 4,
        "form_id": "form",
        "package_id": sample_rows.event.package_id,
        "price_per_head": sample_rows.event.package.price_per_head,
        "courses[0]": sample_rows.recipe.id,
        "date": timezone.localdate() + timedelta(days=30),
        "service_time": time(12),
        "headcount": 50,
        "dietary": "no nuts",
        "end_client": "Corrib Architects",
        "venue": "The Print Loft",
        "contact_name": "Ciara Vale",
        "contact_email": "ciara@corrib.example",
        "contact_phone": "020 555 0100",
        "language": "en",
    }


@pytest.fixture
def rsvp_form(sample_rows):
    identity = {"submission_key": "k" * 24, "name": "Bo Lind", "email": "bo@guest.example"}
    answer = {"rsvp": "yes", "meal": sample_rows.recipe.id, "dietary": "no dairy"}
    return f"/rsvp/{sample_rows.event.rsvp_token}", identity | answer


@pytest.fixture
def card_form(sample_rows):
    payment = request_deposit(sample_rows.event)
    card = {"card_number": "4242 4242 4242 4242", "expiry": "12/99", "security_code": "123"}
    values = {"payment_id": payment.id, "shown_amount": payment.amount, **card}
    return f"/client/{sample_rows.event.client_token}/pay", values


@pytest.fixture
def sign_up_form(db):
    return "/signup/IE", {
        "email": "new@caterer.example",
        "owner_name": "Nora Quill",
        "name": "Quill Kitchen",
        "time_zone": "Europe/Dublin",
        "currency": "EUR",
        "reduced_tax_rate": 9,
        "standard_tax_rate": 23,
        "tax_label": "VAT",
        "registration_label": "VAT No.",
        "tax_reg_no": "IE6388047V",
    }


@pytest.fixture
def reset_form(owner):
    return "/password-reset", {"email": owner.email}


@pytest.fixture
def password_form(owner):
    url = create_link_url(purpose=AccountLink.Purpose.PASSWORD_RESET, email=owner.email)
    return urlsplit(url).path, dict.fromkeys(["password", "repeated_password"], "plum kettle orbit")


def post_form(client, path, values):
    with discard_writes():
        return client.post(path, urlencode(values, errors="surrogatepass"), FORM_CONTENT_TYPE, follow=True)


def list_server_errors(client, path, values):
    client.raise_request_exception = False
    responses = {
        (name, ascii(value)[:30]): post_form(client, path, {**values, name: value})
        for name, valid_value in values.items()
        for value in EXTREME_VALUES_BY_TYPE.get(type(valid_value), TEXTS)
    }
    return [(*key, response.exc_info) for key, response in responses.items() if response.status_code >= 500]


@pytest.mark.parametrize("fixture_name", FORM_FIXTURES)
def test_unchanged_form_is_accepted(client, db, request, fixture_name):
    response = post_form(client, *request.getfixturevalue(fixture_name))
    assert response.status_code == 200
    assert response.redirect_chain or "csrfmiddlewaretoken" not in response.text


@pytest.mark.parametrize("fixture_name", FORM_FIXTURES)
def test_extreme_value_causes_no_server_error(client, db, request, fixture_name):
    assert list_server_errors(client, *request.getfixturevalue(fixture_name)) == []


def test_extreme_signature_causes_no_server_error(client, business, owner_api):
    contract = deliver_document(owner_api, DocumentFactory(business=business, kind="contract"))
    path = f"/client/{contract.event.client_token}/documents/{contract.id}/sign"
    assert list_server_errors(client, path, {"signer_name": "Maeve", "method": "drawn", "drawing": "data:"}) == []


@pytest.mark.parametrize(
    "path",
    [
        "/signup/",
        "/invitation/",
        "/password-reset?lang=",
        "/order/{business.order_slug}/total?package_id=",
        "/order/{business.order_slug}/total?package_id={event.package_id}&headcount=",
    ],
)
def test_extreme_url_causes_no_server_error(client, sample_rows, path):
    path = path.format(business=sample_rows.business, event=sample_rows.event)
    responses = [client.get(path + quote(str(value), errors="surrogatepass")) for value in [*TEXTS, *NUMBERS]]
    assert max(response.status_code for response in responses) < 500


@pytest.mark.parametrize("charset", ["utf-7", "hex"])
def test_form_in_another_charset_is_refused(client, rsvp_form, charset):
    path, values = rsvp_form
    parts = [
        f'--b\r\nContent-Disposition: form-data; name="{name}"\r\n\r\n{value}\r\n' for name, value in values.items()
    ]
    body = "".join(parts).replace("Bo Lind", "+2AA-") + "--b--"  # A lone surrogate in UTF-7.
    assert client.generic("POST", path, body, f"multipart/form-data; boundary=b; charset={charset}").status_code == 400
