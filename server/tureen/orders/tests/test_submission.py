from decimal import Decimal

from tests.support.mail import read_emails_to
from tests.support.responses import get_field_errors
from tureen.crm.models import Lead
from tureen.crm.tests.factories import LeadFactory
from tureen.library.tests.factories import PackageFactory
from tureen.notifications.models import Notification
from tureen.orders.approval import approve_request
from tureen.orders.models import QuoteRequest
from tureen.orders.tests.menus import build_course, list_dish_names


def test_requests_are_numbered_in_sequence(create_request, owner_api):
    assert [create_request(owner_api).number for _ in range(2)] == ["R-1001", "R-1002"]


def test_repeated_idempotency_key_creates_one_request(booker_api, request_body):
    for _ in range(2):
        booker_api.post("/api/v1/requests", request_body, headers={"Idempotency-Key": "key-1"})
    assert QuoteRequest.objects.count() == 1


def test_booker_is_the_contact_of_their_request(create_request, booker_api, booker):
    quote_request = create_request(booker_api, contactEmail="someone@else.example")
    assert (quote_request.booker, quote_request.contact_email) == (booker, booker.email)


def test_contact_is_emailed_the_total_with_tax(pending_request):
    [email] = read_emails_to("ciara@corrib.example")
    assert email.subject == "Your request R-1001 is pending approval"
    assert "€3,161.00" in email.body


def test_contact_is_emailed_in_their_language(create_request, owner_api):
    create_request(owner_api, language="ar")
    [email] = read_emails_to("ciara@corrib.example")
    assert "بانتظار الموافقة" in email.subject


def test_only_owners_and_managers_are_notified(create_request, booker_api, owner, manager, crew):
    quote_request = create_request(booker_api)
    notifications = Notification.objects.filter(kind="request_received", target_id=quote_request.id)
    assert {notification.user for notification in notifications} == {owner, manager}


def test_manager_is_emailed(manager, pending_request):
    assert [email.subject for email in read_emails_to(manager.email)] == ["New request for Corrib Architects"]


def test_author_is_not_notified(owner, pending_request):
    assert not owner.notifications.exists()


def test_request_creates_a_lead_with_its_net_value(pending_request):
    lead = pending_request.lead
    assert (lead.name, lead.stage, lead.value) == ("Corrib Architects", Lead.Stage.NEW, Decimal(2900))


def test_request_links_the_named_lead(create_request, owner_api, business):
    lead = LeadFactory(business=business)
    assert create_request(owner_api, leadId=lead.id).lead == lead


def test_request_links_an_open_lead_of_the_same_name(create_request, owner_api, business):
    lead = LeadFactory(business=business, name="corrib architects")
    assert create_request(owner_api).lead == lead


def test_linked_lead_keeps_its_contact_details(create_request, owner_api, business):
    LeadFactory(business=business, name="Corrib Architects", email="office@corrib.example")
    assert create_request(owner_api).lead.email == "office@corrib.example"


def test_second_request_of_a_client_has_its_own_lead(create_request, owner_api, pending_request):
    assert create_request(owner_api).lead != pending_request.lead


def patch_request(api, quote_request, **changes):
    response = api.patch(f"/api/v1/requests/{quote_request.id}", changes)
    quote_request.refresh_from_db()
    return response


def test_edit_replaces_the_dishes(owner_api, pending_request, recipes):
    patch_request(owner_api, pending_request, courses=[build_course("Main", recipes.tart)])
    assert list_dish_names(pending_request) == ["Squash tart"]


def test_edit_keeps_an_earlier_edit_of_other_fields(owner_api, pending_request, recipes):
    patch_request(owner_api, pending_request, pricePerHead="60.00", courses=[build_course("Main", recipes.tart)])
    patch_request(owner_api, pending_request, venue="The Boathouse")
    saved_answers = (pending_request.venue, pending_request.price_per_head, list_dish_names(pending_request))
    assert saved_answers == ("The Boathouse", 60, ["Squash tart"])


def test_edit_checks_the_saved_headcount_against_another_package(business, owner_api, pending_request):
    response = patch_request(owner_api, pending_request, packageId=PackageFactory(business=business, min_guests=51).id)
    assert "headcount" in get_field_errors(response)


def test_edit_refuses_a_course_without_its_dishes(owner_api, pending_request):
    response = patch_request(owner_api, pending_request, courses=[{"name": "Main"}])
    assert list(get_field_errors(response)) == ["courses[0].recipeIds"]


def test_edit_updates_the_lead_value(owner_api, pending_request):
    patch_request(owner_api, pending_request, pricePerHead="60.00")
    assert Lead.objects.get().value == Decimal(3000)


def test_approved_request_cannot_be_edited(owner, owner_api, pending_request):
    approve_request(user=owner, request_id=pending_request.id)
    response = patch_request(owner_api, pending_request, headcount=60)
    assert response.json()["code"] == "request_not_pending"
