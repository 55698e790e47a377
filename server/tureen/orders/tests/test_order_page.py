from dataclasses import replace
from datetime import timedelta

import pytest
from django.test import Client as WebClient
from pytest_django.asserts import assertContains, assertNotContains

from tests.support.concurrency import run_concurrently
from tests.support.queries import count_queries
from tureen.crm.models import Client
from tureen.crm.tests.factories import ClientFactory
from tureen.events.models import Event
from tureen.events.tests.factories import EventFactory
from tureen.library.models import Ingredient, Package
from tureen.library.tests.factories import CourseDishFactory, CourseFactory, PackageFactory
from tureen.orders.models import QuoteRequest
from tureen.orders.order_page import views
from tureen.orders.tests.menus import list_dish_names


@pytest.fixture
def page_path(business):
    return f"/order/{business.order_slug}"


@pytest.fixture
def post_form(page_path, package, recipes, today):
    data = {
        "form_id": "form-1",
        "step": 4,
        "package_id": package.id,
        "price_per_head": "58.00",
        "date": today + timedelta(days=20),
        "service_time": "19:00",
        "headcount": 80,
        "courses[0]": [recipes.soup.id],
        "courses[1]": [recipes.beef.id, recipes.tart.id],
        "courses[2]": [recipes.bread.id],
        "end_client": "Corrib Architects",
        "contact_name": "Ciara Vale",
        "contact_email": "ciara@corrib.example",
    }
    return lambda **overrides: WebClient().post(page_path, data | overrides, follow=True)


def test_unknown_slug_is_not_found(client, db):
    assert client.get("/order/unknown").status_code == 404


def test_page_without_packages_offers_the_contact_email(client, page_path, business):
    assertContains(client.get(page_path), f"mailto:{business.contact_email}")


def test_page_omits_unpublished_packages(client, page_path, business, recipes):
    PackageFactory(business=business, name="Spring Buffet", published=False)
    assertNotContains(client.get(page_path), "Spring Buffet")


def test_page_lists_the_allergens_of_a_dish(client, page_path, recipes):
    assertContains(client.get(page_path), "Wheat and Gluten")


def test_page_marks_unverified_allergens(client, page_path, recipes):
    Ingredient.objects.filter(recipe_lines__recipe=recipes.beef).update(allergens_verified=False)
    assertContains(client.get(page_path), "Allergens not verified", count=1)


def test_page_query_count_does_not_grow_with_packages(client, page_path, business, recipes):
    query_count = count_queries(lambda: client.get(page_path))
    CourseDishFactory(course=CourseFactory(package=PackageFactory(business=business)))
    assert count_queries(lambda: client.get(page_path)) == query_count


def test_details_step_starts_without_errors(client, page_path, package, recipes):
    assertNotContains(client.post(page_path, {"step": 2, "package_id": package.id}), "errorlist")


def test_contact_step_shows_the_total_with_tax(post_form):
    assertContains(post_form(step=3), "€5,057.60")


def test_going_back_keeps_the_later_answers(post_form):
    assertContains(post_form(step=2), '<input type="hidden" name="contact_name" value="Ciara Vale">', html=True)


def test_running_total_includes_tax(client, page_path, package):
    assertContains(client.get(f"{page_path}/total", {"package_id": package.id, "headcount": 80}), "€5,057.60")


def test_running_total_shows_the_price_for_an_invalid_headcount(client, page_path, package):
    assertContains(client.get(f"{page_path}/total", {"package_id": package.id, "headcount": "many"}), "€58.00")


def test_submission_shows_the_confirmation(post_form):
    assertContains(post_form(), "Sent and pending approval")


def test_confirmation_of_a_declined_request_offers_another_request(client, post_form):
    confirmation_path = post_form().request["PATH_INFO"]
    QuoteRequest.objects.update(status="declined", decline_reason="Fully booked.")
    assertContains(client.get(confirmation_path), "Send another request")


@pytest.mark.parametrize(("event_status", "expected"), [("draft", "will follow"), ("quoted", "first asked for")])
def test_confirmation_promises_a_proposal_only_for_a_draft_event(client, business, post_form, event_status, expected):
    confirmation_path = post_form().request["PATH_INFO"]
    QuoteRequest.objects.update(status="approved", event=EventFactory(business=business, status=event_status))
    assertContains(client.get(confirmation_path), expected)


def test_submission_stores_the_chosen_and_included_dishes(post_form):
    post_form()
    assert list_dish_names(QuoteRequest.objects.get()) == ["Celeriac soup", "Short rib", "Squash tart", "Soda bread"]


def test_submission_creates_no_event(post_form):
    post_form()
    assert (QuoteRequest.objects.get().status, Event.objects.count()) == ("pending", 0)


def test_submission_does_not_change_an_existing_client(post_form, business):
    ClientFactory(business=business, name="Corrib Architects", email="office@corrib.example")
    post_form()
    assert Client.objects.get().email == "office@corrib.example"


def test_submitting_twice_creates_one_request(post_form):
    post_form()
    assertContains(post_form(), "R-1001")
    assert QuoteRequest.objects.count() == 1


def test_concurrent_duplicates_create_one_request(concurrent_db, post_form):
    responses = run_concurrently([post_form] * 3)
    assert [response.status_code for response in responses] == [200] * 3
    assert QuoteRequest.objects.count() == 1


def test_changed_answers_create_a_second_request(post_form):
    post_form()
    assertContains(post_form(headcount=90), "R-1002")


@pytest.mark.parametrize(
    ("field_name", "value", "step_number"),
    [
        ("headcount", 39, 2),
        ("headcount", 5001, 2),
        ("date", "2001-01-01", 2),
        ("service_time", "soon", 2),
        ("dietary", "x" * 501, 2),
        ("end_client", "nul\x00", 2),
        ("courses[0]", [], 2),
        ("contact_email", "ciara", 3),
    ],
    ids=lambda value: repr(value)[:20],
)
def test_invalid_answer_returns_to_its_field(post_form, field_name, value, step_number):
    context = post_form(**{field_name: value}).context
    assert (context["step_number"], list(context["form"].errors)) == (step_number, [field_name])


def test_error_keeps_the_other_answers(post_form, recipes):
    response = post_form(headcount=5)
    assertContains(response, 'value="Corrib Architects"')
    assertContains(response, f'value="{recipes.tart.id}" checked')


def test_line_break_counts_as_one_character(post_form):
    post_form(dietary="x" * 250 + "\r\n" + "x" * 249)
    assert len(QuoteRequest.objects.get().dietary) == 500


def test_repriced_package_shows_the_new_price_instead_of_submitting(post_form):
    Package.objects.update(price_per_head=60)
    assertContains(post_form(), "The price has just changed to €60.00 per head.")
    assert not QuoteRequest.objects.exists()


@pytest.mark.parametrize("has_other_package", [True, False])
def test_unpublished_package_is_explained(post_form, business, has_other_package):
    Package.objects.update(published=False)
    PackageFactory(business=business, published=has_other_package)
    assertContains(post_form(), "no longer offered")


def test_removed_dish_is_explained(post_form, recipes):
    CourseDishFactory(course=recipes.tart.course_dishes.get().course)
    recipes.tart.course_dishes.all().delete()
    assertContains(post_form(), "The menu has just changed.")


def test_removed_dish_is_not_replaced_by_the_only_remaining_one(post_form, recipes):
    recipes.soup.course_dishes.all().delete()
    assertContains(post_form(), "The menu has just changed.")


@pytest.mark.parametrize("limit_name", ["ORDERS_PER_ADDRESS", "ORDERS_PER_EMAIL"])
def test_rate_limit_refuses_and_keeps_the_answers(post_form, monkeypatch, limit_name):
    monkeypatch.setattr(views, limit_name, replace(getattr(views, limit_name), max_count=1))
    post_form()
    assertContains(post_form(form_id="form-2"), 'value="Ciara Vale"', status_code=429)


@pytest.mark.parametrize("step", [1, 2, 3, 4])
def test_markup_in_names_is_escaped(post_form, business, step):
    Package.objects.update(name="<i>Package</i>")
    business.tax_label = "<i>VAT</i>"
    business.save()
    assertNotContains(post_form(step=step, end_client="<i>Client</i>"), "<i>")
