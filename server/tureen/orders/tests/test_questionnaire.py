from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from tests.support.clients import create_api_client
from tests.support.responses import get_field_errors
from tureen.library.models import Package
from tureen.library.tests.factories import RecipeFactory
from tureen.orders.tests.menus import build_course, list_dish_names


@pytest.fixture
def courses(recipes):
    return [
        build_course("Starter", recipes.soup),
        build_course("Main", recipes.beef, recipes.tart, is_meal_choice=True),
        build_course("Side", recipes.bread),
    ]


@pytest.mark.parametrize(("headcount", "limit"), [(0, "1"), (39, "40"), (5001, "5000")])
def test_headcount_error_names_the_limit(post_request, owner_api, headcount, limit):
    assert limit in get_field_errors(post_request(owner_api, headcount=headcount))["headcount"]


@pytest.mark.parametrize("headcount", [40, 5000])
def test_headcount_at_a_limit_is_accepted(post_request, owner_api, headcount):
    assert post_request(owner_api, headcount=headcount).status_code == 201


def test_dietary_note_is_limited_to_500_characters(post_request, owner_api):
    assert "500" in get_field_errors(post_request(owner_api, dietary="x" * 501))["dietary"]


def test_today_is_accepted(post_request, owner_api, today):
    assert post_request(owner_api, date=today).status_code == 201


@pytest.mark.parametrize("day_offset", [-1, 5 * 365 + 1])
def test_date_out_of_range_is_rejected(post_request, owner_api, today, day_offset):
    assert list(get_field_errors(post_request(owner_api, date=today + timedelta(days=day_offset)))) == ["date"]


def test_today_is_in_the_business_time_zone(post_request, business, owner, clock):
    business.time_zone = "Pacific/Auckland"
    business.save()
    clock.move_to(datetime(2027, 1, 12, 20, tzinfo=UTC))
    response = post_request(create_api_client(owner), date="2027-01-12")
    assert get_field_errors(response) == {"date": "Choose today or a later date."}


def test_time_skipped_by_a_clock_change_is_rejected(post_request, owner_api):
    response = post_request(owner_api, date="2027-03-28", serviceTime="01:30")
    assert "clocks change" in get_field_errors(response)["serviceTime"]


def test_booker_choices_are_stored_in_course_order(create_request, booker_api, courses):
    quote_request = create_request(booker_api, courses=courses)
    assert list_dish_names(quote_request) == ["Celeriac soup", "Short rib", "Squash tart", "Soda bread"]


def test_booker_must_choose_the_selection_count(post_request, booker_api, courses, recipes):
    courses[1]["recipeIds"] = [recipes.beef.id, recipes.beef.id]
    assert get_field_errors(post_request(booker_api, courses=courses)) == {"courses[1]": "Choose 2 dishes."}


def test_booker_cannot_choose_a_dish_outside_the_course(post_request, booker_api, courses, recipes):
    courses[0]["recipeIds"] = [recipes.satay.id]
    assert list(get_field_errors(post_request(booker_api, courses=courses))) == ["courses[0]"]


def test_booker_cannot_omit_a_course(post_request, booker_api, courses):
    assert list(get_field_errors(post_request(booker_api, courses=courses[:2]))) == ["courses"]


def test_booker_cannot_set_the_price(post_request, booker_api):
    assert "€58.00" in get_field_errors(post_request(booker_api, pricePerHead="1.00"))["pricePerHead"]


def test_booker_cannot_order_an_unpublished_package(post_request, booker_api):
    Package.objects.update(published=False)
    assert "no longer offered" in get_field_errors(post_request(booker_api))["packageId"]


def test_owner_can_use_an_unpublished_package(post_request, owner_api):
    Package.objects.update(published=False)
    assert post_request(owner_api).status_code == 201


def test_owner_can_set_the_price(create_request, owner_api):
    assert create_request(owner_api, pricePerHead="49.50").price_per_head == Decimal("49.50")


def test_owner_can_choose_any_recipe(create_request, owner_api, business):
    courses = [build_course("Late snack", RecipeFactory(business=business, name="Toasties"))]
    assert list_dish_names(create_request(owner_api, courses=courses)) == ["Toasties"]


def test_recipe_in_two_courses_is_served_once(create_request, owner_api, recipes):
    courses = [build_course("Starter", recipes.bread), build_course("Side", recipes.bread)]
    assert list_dish_names(create_request(owner_api, courses=courses)) == ["Soda bread"]


def test_owner_cannot_choose_a_recipe_of_another_business(post_request, owner_api, other_business):
    courses = [build_course("Main", RecipeFactory(business=other_business))]
    assert list(get_field_errors(post_request(owner_api, courses=courses))) == ["courses"]


def test_menu_needs_a_dish(post_request, owner_api):
    assert get_field_errors(post_request(owner_api, courses=[])) == {"courses": "Choose between 1 and 200 dishes."}
