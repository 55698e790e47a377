import pytest

from tests.support.queries import count_queries
from tureen.accounts.selectors import get_default_location
from tureen.inventory.tests.factories import create_demand, create_purchase_order, create_stock
from tureen.library.tests.factories import IngredientFactory


@pytest.fixture(autouse=True)
def item(owner, flour):
    return create_stock(owner, flour, 10)


@pytest.fixture
def post_change(owner_api, location, flour):
    defaults = {"locationId": location.id, "ingredientId": flour.id, "unit": "kg"}
    return lambda kind, **body: owner_api.post(f"/api/v1/stock-items/{kind}", {**defaults, **body})


@pytest.fixture
def list_movements(owner_api, item):
    return lambda: owner_api.get("/api/v1/stock-movements", {"itemId": item.id}).json()["results"]


def test_count_records_the_difference(post_change, list_movements):
    assert post_change("count", qty="7.5").json()["qty"] == "7.5"
    assert [movement["qty"] for movement in list_movements()] == ["-2.5", "10"]


def test_waste_is_recorded_with_its_note_and_user(post_change, list_movements, owner):
    post_change("waste", qty="2", note="Damp")
    expected = {"kind": "waste", "qty": "-2", "note": "Damp", "userName": owner.name}
    assert expected.items() <= list_movements()[0].items()


def test_transfer_moves_stock_between_locations(post_change, get_stock, other_location):
    post_change("transfer", qty="4", targetLocationId=other_location.id)
    assert (get_stock(), get_stock(other_location.id)) == ({"Flour": "6"}, {"Flour": "4"})


@pytest.mark.parametrize("kind", ["waste", "transfer"])
def test_removing_more_than_the_stock_is_rejected(post_change, other_location, kind):
    assert "10 kg" in post_change(kind, qty="11", targetLocationId=other_location.id).json()["message"]


def test_transfer_to_the_same_location_is_rejected(post_change, location):
    assert post_change("transfer", qty="1", targetLocationId=location.id).status_code == 422


def test_transfer_to_another_business_is_rejected(post_change, other_business):
    target = get_default_location(business=other_business)
    assert post_change("transfer", qty="1", targetLocationId=target.id).status_code == 422


def test_ingredient_of_another_business_is_rejected(post_change, other_business):
    assert post_change("count", qty="1", ingredientId=IngredientFactory(business=other_business).id).status_code == 422


def test_count_in_a_stale_unit_is_rejected(post_change):
    assert post_change("count", qty="500", unit="g").json()["code"] == "unit_changed"


def test_search_matches_the_ingredient_name(owner, get_stock):
    create_stock(owner, IngredientFactory(business=owner.business, name="Butter"), 3)
    assert get_stock(search="butt") == {"Butter": "3"}


def test_summary_values_priced_items_and_counts_the_others(owner_api, owner, location):
    create_stock(owner, IngredientFactory(business=owner.business, unit_cost=None), 3)
    summary = owner_api.get(f"/api/v1/locations/{location.id}/stock-summary").json()
    assert summary == {"value": "20.00", "itemCount": 2, "unpricedCount": 1}


def test_completing_an_event_twice_deducts_once(owner_api, flour, get_stock):
    event = create_demand(flour, 4000, unit="g")
    for _ in range(2):
        owner_api.post(f"/api/v1/events/{event.id}/complete")
    assert get_stock() == {"Flour": "6"}


def test_completion_stops_at_zero(owner_api, flour, get_stock):
    owner_api.post(f"/api/v1/events/{create_demand(flour, 12).id}/complete")
    assert get_stock() == {"Flour": "0"}


def test_completion_deducts_from_the_event_location(owner_api, owner, flour, other_location, get_stock):
    create_stock(owner, flour, 5, other_location)
    owner_api.post(f"/api/v1/events/{create_demand(flour, 4, location=other_location).id}/complete")
    assert (get_stock(), get_stock(other_location.id)) == ({"Flour": "10"}, {"Flour": "1"})


def test_ingredient_with_stock_history_is_in_use(owner_api, flour, post_change):
    post_change("count", qty="0")
    assert owner_api.delete(f"/api/v1/ingredients/{flour.id}").json()["code"] == "in_use"


def test_unit_change_converts_stock_and_history(owner_api, flour, post_change, get_stock, list_movements):
    post_change("waste", qty="0.25")
    owner_api.patch(f"/api/v1/ingredients/{flour.id}", {"unit": "g"})
    assert get_stock() == {"Flour": "9750"}
    assert [movement["qty"] for movement in list_movements()] == ["-250", "10000"]


def test_unit_change_keeps_an_order_total(owner_api, flour, get_order):
    order = create_purchase_order(flour, 20, "sent")
    owner_api.patch(f"/api/v1/ingredients/{flour.id}", {"unit": "g"})
    [line] = get_order(order)["lines"]
    assert (line["qty"], line["unitPrice"], line["amount"]) == ("20000", "0.002", "40.00")


def test_unit_change_uses_a_weight_from_the_same_request(owner_api, flour, get_stock):
    owner_api.patch(f"/api/v1/ingredients/{flour.id}", {"unit": "each", "gramsPerEach": "500"})
    assert get_stock() == {"Flour": "20"}


def test_unit_change_without_a_conversion_is_rejected(owner_api, flour):
    response = owner_api.patch(f"/api/v1/ingredients/{flour.id}", {"unit": "each"})
    flour.refresh_from_db()
    assert (response.json()["fieldErrors"][0]["field"], flour.unit) == ("unit", "kg")


@pytest.mark.parametrize("path", ["stock-items", "stock-movements", "purchase-orders", "open-events"])
def test_list_query_count_is_constant(owner_api, owner, path):
    def add_rows_and_count_queries():
        ingredient = IngredientFactory(business=owner.business)
        create_stock(owner, ingredient, 1)
        create_purchase_order(ingredient, 1)
        create_demand(ingredient, 1)
        return count_queries(lambda: owner_api.get(f"/api/v1/{path}"))

    assert add_rows_and_count_queries() == add_rows_and_count_queries()
