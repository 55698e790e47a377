import pytest

from tureen.crm.tests.factories import LeadFactory
from tureen.events.tests.factories import EventDishFactory
from tureen.library.models import Package
from tureen.orders.approval import approve_request
from tureen.orders.tests.menus import build_course, list_dish_names

PREVIEW_PATH = "/api/v1/questionnaire/answers-preview"


@pytest.fixture
def event(owner, booker_api, create_request):
    quote_request = create_request(booker_api, venue="The Print Loft", dietary="No kiwi")
    return approve_request(user=owner, request_id=quote_request.id)


def get_prefill(api, **source):
    return api.post(PREVIEW_PATH, source).json()


def list_chosen_names(prefill):
    return [
        dish["name"] for course in prefill["courses"] for dish in course["dishes"] if dish["id"] in course["recipeIds"]
    ]


def test_book_again_copies_everything_but_the_date(booker_api, event):
    expected = {
        "date": None,
        "serviceTime": "19:00",
        "headcount": 50,
        "endClient": "Corrib Architects",
        "venue": "The Print Loft",
        "dietary": "No kiwi",
    }
    prefill = get_prefill(booker_api, eventId=event.id)
    assert {name: prefill[name] for name in expected} == expected


def test_book_again_courses_can_be_submitted(booker_api, event, create_request):
    courses = get_prefill(booker_api, eventId=event.id)["courses"]
    assert list_dish_names(create_request(booker_api, courses=courses)) == list_dish_names(event)


def test_book_again_uses_the_current_price(booker_api, event):
    Package.objects.update(price_per_head=61)
    prefill = get_prefill(booker_api, eventId=event.id)
    assert (prefill["pricePerHead"], prefill["previousPricePerHead"]) == ("61.00", "58.00")


def test_book_again_names_an_unpublished_package(booker_api, event):
    Package.objects.update(published=False)
    prefill = get_prefill(booker_api, eventId=event.id)
    assert (prefill["package"], prefill["unavailablePackageName"]) == (None, "Winter Table")


def test_book_again_names_a_removed_dish(booker_api, event, recipes):
    recipes.satay.course_dishes.all().delete()
    assert get_prefill(booker_api, eventId=event.id)["unavailableDishNames"] == ["Chicken satay"]


def test_book_again_keeps_a_bespoke_dish_for_the_owner(owner_api, event):
    EventDishFactory(event=event, course_name="Late snack", recipe__name="Toasties")
    assert "Toasties" in list_chosen_names(get_prefill(owner_api, eventId=event.id))


def test_book_again_by_the_owner_keeps_the_booker(owner_api, booker, event, create_request):
    assert create_request(owner_api, sourceEventId=event.id, contactEmail=booker.email).booker == booker


def test_book_again_for_another_contact_has_no_booker(owner_api, event, create_request):
    assert create_request(owner_api, sourceEventId=event.id, contactEmail="ciara@corrib.example").booker is None


def test_edit_starts_from_the_bespoke_price_and_dishes(owner_api, create_request, recipes):
    quote_request = create_request(owner_api, pricePerHead="40.00", courses=[build_course("Side", recipes.tart)])
    prefill = get_prefill(owner_api, requestId=quote_request.id)
    assert (prefill["pricePerHead"], list_chosen_names(prefill)) == ("40.00", ["Squash tart"])


def test_lead_prefills_the_end_client_and_contact(owner_api, business):
    lead = LeadFactory(business=business, name="Halden Labs", email="maeve@halden.example")
    prefill = get_prefill(owner_api, leadId=lead.id)
    assert (prefill["endClient"], prefill["contactEmail"]) == ("Halden Labs", "maeve@halden.example")


def test_total_preview_rounds_tax_half_up(booker_api):
    response = booker_api.post("/api/v1/questionnaire/total-preview", {"pricePerHead": "12.50", "headcount": 25})
    assert response.json() == {"net": "312.50", "tax": "28.13", "gross": "340.63"}
