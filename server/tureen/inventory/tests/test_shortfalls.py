import pytest

from tests.support.queries import count_queries
from tureen.events.tests.factories import EventDishFactory
from tureen.guests.tests.factories import create_guests
from tureen.inventory.tests.factories import create_demand, create_purchase_order, create_stock
from tureen.library.tests.factories import IngredientFactory, RecipeLineFactory


def test_shortfall_is_demand_less_stock_and_sent_orders(owner, flour, get_shortfalls):
    create_demand(flour, 8)
    create_demand(flour, 8)
    create_stock(owner, flour, 10)
    create_purchase_order(flour, 2, "sent")
    assert get_shortfalls() == {"Flour": "4"}


def test_past_event_counts_until_it_is_completed(owner, flour, get_shortfalls):
    create_demand(flour, 8, day_offset=-3)
    create_demand(flour, 8, day_offset=3)
    create_stock(owner, flour, 10)
    assert get_shortfalls() == {"Flour": "6"}


def test_draft_order_does_not_reduce_the_shortfall(flour, get_report):
    create_demand(flour, 8)
    create_purchase_order(flour, 8)
    report = get_report()
    assert (report["items"][0]["shortQty"], report["isCoveredByDrafts"]) == ("8", True)


def test_item_lists_the_quantity_of_each_event(flour, get_report):
    expected = {str(create_demand(flour, qty).id): qty for qty in ("3", "5")}
    assert {row["eventId"]: row["qty"] for row in get_report()["items"][0]["events"]} == expected


@pytest.mark.parametrize("status", ["draft", "quoted", "completed", "cancelled"])
def test_default_selection_excludes_status(flour, get_shortfalls, status):
    create_demand(flour, 1, status="contracted")
    create_demand(flour, 8, status=status)
    assert get_shortfalls() == {"Flour": "1"}


@pytest.mark.parametrize(("lead_hours", "expected"), [(0, {}), (24, {"Flour": "8"})])
def test_default_selection_uses_the_prep_start(flour, get_shortfalls, lead_hours, expected):
    create_demand(flour, 8, day_offset=7, lead_hours=lead_hours)
    assert get_shortfalls() == expected


def test_selected_events_replace_the_default_selection(flour, get_shortfalls):
    create_demand(flour, 8)
    events = [create_demand(flour, 1, status="draft"), create_demand(flour, 2, day_offset=30)]
    assert get_shortfalls(eventIds=",".join(str(event.id) for event in events)) == {"Flour": "3"}


def test_malformed_event_id_is_rejected(get_report):
    assert get_report(eventIds="1,x")["code"] == "invalid_input"


def test_other_location_has_no_effect(owner, flour, other_location, get_shortfalls):
    create_demand(flour, 8)
    create_demand(flour, 3, location=other_location)
    create_stock(owner, flour, 5, other_location)
    assert get_shortfalls() == {"Flour": "8"}


def test_line_that_cannot_be_converted_is_listed(flour, get_report):
    create_demand(flour, 3, unit="each", headcount=20)
    [line] = get_report()["unconvertedLines"]
    assert (line["ingredientName"], line["qty"], line["unit"]) == ("Flour", "6", "each")


def test_demand_includes_undecided_guests(flour, get_shortfalls):
    event = create_demand(flour, 8)
    event.dishes.update(is_meal_choice=True)
    create_guests(event, 1, rsvp="yes", meal_recipe=event.dishes.get().recipe)
    assert get_shortfalls() == {"Flour": "8"}


def test_query_count_is_constant_at_40_dishes_and_5000_guests(flour, get_shortfalls):
    event = create_demand(flour, 8, headcount=5000)
    initial_query_count = count_queries(get_shortfalls)
    for dish in EventDishFactory.create_batch(39, event=event, is_meal_choice=True):
        RecipeLineFactory.create_batch(3, recipe=dish.recipe)
    create_guests(event, 5000, rsvp="yes")
    create_demand(flour, 1)
    assert (count_queries(get_shortfalls), len(get_shortfalls())) == (initial_query_count, 118)


def test_shortfall_of_pieces_is_a_whole_number(business, get_shortfalls):
    create_demand(IngredientFactory(business=business, name="Onions", unit="each"), "7.125")
    assert get_shortfalls() == {"Onions": "8"}
