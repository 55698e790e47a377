from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tests.support.queries import count_queries
from tureen.events.tests.factories import EventChargeFactory, EventFactory, SupplyCostFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.library.models import Ingredient
from tureen.library.tests.factories import create_costed_recipe
from tureen.profit.tests.factories import create_costed_dish
from tureen.staffing.tests.factories import ShiftFactory


@pytest.fixture
def event(business):
    return EventFactory(business=business, headcount=50, price_per_head=Decimal(58))


@pytest.fixture
def get_profit(owner_api, event):
    return lambda: owner_api.get(f"/api/v1/events/{event.id}/profit").json()


def test_draft_event_has_revenue_of_price_times_headcount(get_profit):
    assert get_profit()["actual"]["revenue"] == "2900.00"


def test_revenue_includes_charges_and_discounts(event, get_profit):
    EventChargeFactory(event=event, quantity=10, unit_price=20)
    EventChargeFactory(event=event, quantity=1, unit_price=-50)
    assert get_profit()["actual"]["revenue"] == "3050.00"


def test_profit_subtracts_every_cost(event, get_profit):
    create_costed_dish(event, "10")
    ShiftFactory(event=event)
    SupplyCostFactory(event=event, amount=60)
    actual = get_profit()["actual"]
    assert [actual[part] for part in ("food", "labour", "supplies", "profit")] == [
        "500.00",
        "100.00",
        "60.00",
        "2240.00",
    ]


def test_food_uses_the_meals_chosen(event, get_profit):
    for cost, guest_count in [("10", 30), ("4", 20)]:
        dish = create_costed_dish(event, cost, is_meal_choice=True)
        GuestFactory.create_batch(guest_count, event=event, rsvp="yes", meal_recipe=dish.recipe)
    assert get_profit()["actual"]["food"] == "380.00"


def test_projected_food_includes_undecided_guests(event, get_profit):
    dish = create_costed_dish(event, "10", is_meal_choice=True)
    GuestFactory(event=event, rsvp="yes", meal_recipe=dish.recipe)
    body = get_profit()
    assert (body["actual"]["food"], body["projected"]["food"], body["undecidedCount"]) == ("10.00", "500.00", 49)


def test_charge_with_a_recipe_adds_its_food_cost(event, get_profit):
    EventChargeFactory(event=event, quantity=8, recipe=create_costed_recipe(event.business, "2.50"))
    assert get_profit()["actual"]["food"] == "20.00"


def test_open_event_follows_the_price_book(event, get_profit):
    create_costed_dish(event, "10")
    Ingredient.objects.update(unit_cost=12)
    assert get_profit()["actual"]["food"] == "600.00"


def test_incomplete_dish_is_named(event, get_profit):
    create_costed_dish(event, None, name="Posset")
    assert get_profit()["actual"]["incompleteDishNames"] == ["Posset"]


def test_labour_counts_the_repeated_hour_of_a_clock_change(event, get_profit):
    # From 18:00 to 04:00 in Berlin, on the night that summer time ends.
    ShiftFactory(event=event, start=datetime(2027, 10, 30, 16, tzinfo=UTC), end=datetime(2027, 10, 31, 3, tzinfo=UTC))
    body = get_profit()
    assert (body["shiftHours"], body["actual"]["labour"]) == ("11", "220.00")


def test_query_count_does_not_grow_with_rows(event, get_profit):
    query_counts = set()
    for _index in range(3):
        GuestFactory(event=event, rsvp="yes", meal_recipe=create_costed_dish(event, "1", is_meal_choice=True).recipe)
        EventChargeFactory(event=event, recipe=create_costed_recipe(event.business, "1"))
        ShiftFactory(event=event)
        SupplyCostFactory(event=event)
        query_counts.add(count_queries(get_profit))
    assert len(query_counts) == 1
