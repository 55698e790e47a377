"""Seeds distinctive amounts and contact details, and searches for them in everything that crew can get."""

import re
from decimal import Decimal

import pytest

from tests.support.clients import create_api_client
from tests.support.jobs import run_queued_jobs
from tests.support.operations import OPERATIONS, PRIVATE_OPERATION_IDS, ROUTES
from tests.support.pdf_text import extract_pdf_text
from tureen.accounts.models import Role, User
from tureen.billing.tests.factories import create_draft_invoice, record_transfer
from tureen.documents.models import Document
from tureen.documents.tests.factories import DocumentFactory
from tureen.documents.tests.sending import deliver_document
from tureen.events.models import Event
from tureen.events.tests.factories import EventChargeFactory, EventFactory, SupplyCostFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.kitchen.models import PrepTask
from tureen.kitchen.tests.factories import RunSheetItemFactory, create_prep_task
from tureen.library.models import Ingredient

CONTACT_DETAILS = {
    "contact_name": "Wilhelmina Okonkwo",
    "contact_email": "organiser@private.example",
    "contact_phone": "+353 20 555 0191",
    "client__email": "accounts@private.example",
    "client__phone": "+353 20 555 0192",
    "client__address_line1": "77 Secluded Terrace",
}
GUEST_EMAIL = "guest@private.example"
AMOUNTS = {
    "price_per_head": "173.19",
    "sell_price": "246.71",
    "unit_cost": "137.53",
    "charge": "673.29",
    "supplies": "351.97",
    "user_rate": "159.83",
    "shift_rate": "161.37",
    "payment": "913.47",
    "private_note": "487.61",
}
MONEY_PATTERN = re.compile(
    r'€|"\w*(?:price|cost|rate|amount|revenue|profit|margin|balance|deposit|payment|paid|gross|bank)\w*":',
    re.IGNORECASE,
)
CREW_OPERATION_IDS = [operation_id for operation_id in PRIVATE_OPERATION_IDS if Role.CREW in ROUTES[operation_id].roles]
MODELS_BY_PATH_PREFIX = {"events": Event, "prep-tasks": PrepTask, "documents": Document}
BODIES_BY_OPERATION_ID = {"updatePrepTask": {"done": True}}


def send_request(api_method, path, body=None):
    response = api_method(f"/api/v1/{path}", body)
    assert response.status_code < 300, response.content
    return response


@pytest.fixture
def event(business, owner_api, crew):
    """A confirmed event with every kind of amount and with sent documents, at which `crew` has a shift."""
    event = EventFactory(
        business=business,
        price_per_head=Decimal(AMOUNTS["price_per_head"]),
        notes=AMOUNTS["private_note"],
        **CONTACT_DETAILS,
    )
    task = create_prep_task(event, sell_price=Decimal(AMOUNTS["sell_price"]), allergens=["milk", "peanut"])
    Ingredient.objects.update(unit_cost=AMOUNTS["unit_cost"])
    User.objects.update(hourly_rate=AMOUNTS["user_rate"])
    EventChargeFactory(event=event, unit_price=Decimal(AMOUNTS["charge"]), recipe=task.recipe)
    SupplyCostFactory(event=event, amount=Decimal(AMOUNTS["supplies"]))
    GuestFactory(event=event, email=GUEST_EMAIL, rsvp="yes", dietary="no dairy")
    RunSheetItemFactory(event=event)
    shift = {"date": event.service_at.date(), "startTime": "09:00", "endTime": "17:00", "userId": crew.id}
    send_request(owner_api.post, "shifts", {**shift, "eventId": event.id, "hourlyRate": AMOUNTS["shift_rate"]})
    deliver_document(owner_api, DocumentFactory(event=event, kind="proposal"))
    send_request(owner_api.post, f"events/{event.id}/confirm")
    record_transfer(event, AMOUNTS["payment"])
    deliver_document(owner_api, create_draft_invoice(event).document)
    for kind in ("beo", "runsheet"):
        deliver_document(owner_api, DocumentFactory(event=event, kind=kind), recipients=[crew.email])
    return event


@pytest.fixture
def find_leaks(event, owner_api):
    profit_body = send_request(owner_api.get, f"events/{event.id}/profit").content.decode()
    derived_amounts = re.findall(r"\d{3,}\.\d\d", profit_body)
    secrets = {*AMOUNTS.values(), *derived_amounts, *CONTACT_DETAILS.values(), GUEST_EMAIL, event.client_token}

    def find_leaks(text):
        ungrouped_text = re.sub(r"(?<=\d),(?=\d{3})", "", text)
        return {secret for secret in secrets if secret in ungrouped_text} | set(MONEY_PATTERN.findall(text))

    return find_leaks


def read_text(content, content_type):
    if content_type == "application/pdf":
        return extract_pdf_text(content)
    if content_type.startswith("image/"):
        return ""
    text = content if isinstance(content, str) else content.decode()
    return text.replace("\r\n ", "")  # Unfolds the lines of a calendar file.


def fetch_operation_texts(operation_id, user):
    """Call the operation for each seeded row that its path can name."""
    method, path = OPERATIONS[operation_id]
    row_ids = [None]
    if create_object := ROUTES[operation_id].create_object:
        model = MODELS_BY_PATH_PREFIX.get(path.split("/")[1])
        row_ids = model.objects.values_list("id", flat=True) if model else [create_object(user).id]
    for row_id in row_ids:
        url = "/api/v1" + path.format(id=row_id, index=0)
        response = getattr(create_api_client(user), method)(url, BODIES_BY_OPERATION_ID.get(operation_id))
        yield read_text(response.getvalue(), response.get("Content-Type", ""))


def read_email_text(message):
    parts = [*message.alternatives, *message.attachments]
    return "\n".join(
        [*message.to, message.subject, message.body, *(read_text(part.content, part.mimetype) for part in parts)]
    )


def test_no_response_to_crew_has_money_or_contact_details(crew, find_leaks):
    leaks = {
        (operation_id, leak)
        for operation_id in CREW_OPERATION_IDS
        for text in fetch_operation_texts(operation_id, crew)
        for leak in find_leaks(text)
    }
    assert leaks == set()


def test_no_email_to_crew_has_money_or_contact_details(event, owner_api, crew, find_leaks, mailoutbox):
    send_request(owner_api.post, "prep-sheet/email", {"userIds": [crew.id]})
    run_queued_jobs()
    send_request(owner_api.patch, f"events/{event.id}", {"dietaryNotes": "one peanut allergy"})
    send_request(owner_api.post, f"events/{event.id}/cancel", {"reason": f"Owes {AMOUNTS['private_note']}"})
    run_queued_jobs()
    leaks = [find_leaks(read_email_text(message)) for message in mailoutbox if crew.email in message.to]
    # The assignment, BEO, run sheet, prep sheet with its calendar file, allergy alert and cancellation.
    assert leaks == [set()] * 6


@pytest.mark.parametrize(
    ("operation_id", "expected_leaks"),
    [
        ("getEvent", {AMOUNTS["price_per_head"], '"pricePerHead":', CONTACT_DETAILS["contact_email"]}),
        ("downloadDocument", {AMOUNTS["charge"], "€"}),
    ],
)
def test_search_finds_money_in_responses_to_an_owner(owner, find_leaks, operation_id, expected_leaks):
    assert find_leaks(" ".join(fetch_operation_texts(operation_id, owner))) >= expected_leaks
