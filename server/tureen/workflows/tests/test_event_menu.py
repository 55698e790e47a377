from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tureen.events.models import Event
from tureen.events.tests.factories import EventChargeFactory, EventDishFactory, EventFactory
from tureen.guests.menus import get_served_dishes
from tureen.guests.tests.factories import GuestFactory
from tureen.library.tests.factories import RecipeFactory, create_costed_recipe
from tureen.workflows.events.menu_changes import add_charge


@pytest.fixture
def recipe(business):
    return create_costed_recipe(business, "1", allergens=["peanut"], name="Satay")


@pytest.fixture
def post_dish(owner_api, event, recipe):
    return lambda **body: owner_api.post("/api/v1/event-dishes", {"eventId": event.id, "recipeId": recipe.id, **body})


@pytest.fixture
def post_charge(owner_api, event):
    defaults = {"eventId": event.id, "label": "Wine", "quantity": "1", "unitPrice": "20", "taxCategory": "standard"}
    return lambda **body: owner_api.post("/api/v1/event-charges", defaults | body)


def list_projected_portions(event):
    return [dish.portions.projected for dish in get_served_dishes(event)]


def test_added_dish_gets_a_prep_task(event, recipe, post_dish):
    post_dish()
    assert event.prep_tasks.get().recipe == recipe


@pytest.mark.parametrize(("course_name", "expected_index"), [("Starter", 1), ("Cheese", 2)])
def test_added_dish_follows_its_course(event, post_dish, course_name, expected_index):
    EventDishFactory(event=event, course_name="Starter", position=0)
    EventDishFactory(event=event, course_name="Main", position=1)
    post_dish(courseName=course_name)
    assert [dish.recipe.name for dish in event.dishes.all()].index("Satay") == expected_index


def test_repeated_dish_is_rejected(post_dish):
    post_dish()
    assert post_dish().json()["fieldErrors"] == [{"field": "recipeId", "message": "This dish is already on the menu."}]


def test_recipe_of_another_business_is_rejected(other_business, post_dish):
    assert post_dish(recipeId=RecipeFactory(business=other_business).id).status_code == 422


def test_typed_portions_replace_the_headcount(event, post_dish):
    post_dish(portionsOverride=80)
    assert list_projected_portions(event) == [80]


def test_swap_replaces_the_prep_task(owner_api, event, post_dish):
    replacement = RecipeFactory(business=event.business)
    owner_api.patch(f"/api/v1/event-dishes/{post_dish().json()['id']}", {"recipeId": replacement.id})
    assert event.prep_tasks.get().recipe == replacement


def test_swap_to_a_dish_on_the_menu_is_rejected(owner_api, event):
    dish, other_dish = EventDishFactory.create_batch(2, event=event)
    assert owner_api.patch(f"/api/v1/event-dishes/{dish.id}", {"recipeId": other_dish.recipe_id}).status_code == 422


def test_removal_deletes_the_prep_task(owner_api, event, post_dish):
    owner_api.delete(f"/api/v1/event-dishes/{post_dish().json()['id']}")
    assert not event.prep_tasks.exists()


def test_guests_of_a_removed_meal_still_get_portions(owner_api, event):
    removed_dish, _kept_dish = EventDishFactory.create_batch(2, event=event, is_meal_choice=True)
    GuestFactory.create_batch(3, event=event, rsvp="yes", meal_recipe=removed_dish.recipe)
    owner_api.delete(f"/api/v1/event-dishes/{removed_dish.id}")
    assert list_projected_portions(event) == [50]


def test_matching_dish_notifies_the_owner(owner, post_dish):
    Event.objects.update(status="confirmed", dietary_notes="one peanut allergy")
    post_dish()
    assert owner.notifications.get().kind == "allergy_alert"


@pytest.mark.parametrize("status", ["completed", "cancelled"])
def test_closed_event_rejects_a_dish(post_dish, status):
    Event.objects.update(status=status)
    assert post_dish().json()["code"] == "event_closed"


@pytest.mark.parametrize(("status", "expected_status_code"), [("completed", 201), ("cancelled", 409)])
def test_charge_is_allowed_until_cancellation(post_charge, status, expected_status_code):
    Event.objects.update(status=status)
    assert post_charge().status_code == expected_status_code


def test_charge_with_a_recipe_gets_a_prep_task(event, recipe, post_charge):
    post_charge(recipeId=recipe.id)
    assert event.prep_tasks.get().recipe == recipe


@pytest.mark.parametrize(
    ("unit_price", "tax_category", "expected_count"),
    [("-2900", "reduced", 1), ("-2900.01", "reduced", 0), ("-1", "standard", 0)],
)
def test_discount_is_limited_to_the_net_at_its_rate(event, post_charge, unit_price, tax_category, expected_count):
    post_charge(unitPrice=unit_price, taxCategory=tax_category)
    assert event.charges.count() == expected_count


def test_charge_that_a_discount_depends_on_cannot_be_removed(owner_api, event):
    charge = EventChargeFactory(event=event)
    EventChargeFactory(event=event, quantity=1, unit_price=-50)
    assert owner_api.delete(f"/api/v1/event-charges/{charge.id}").json()["code"] == "discount_too_large"


def test_total_limit_is_named(post_charge):
    response = post_charge(quantity="99999", unitPrice="100000000000")
    assert response.json()["message"] == "An event’s total can’t be more than €100,000,000,000.00."


def test_concurrent_discounts_cannot_exceed_the_net(concurrent_db, business):
    event = EventFactory(business=business)
    values = {"label": "Discount", "quantity": 1, "unit_price": -2000, "tax_category": "reduced"}
    run_concurrently([partial(add_charge, business=business, event=event, **values)] * 2)
    assert event.charges.count() == 1
