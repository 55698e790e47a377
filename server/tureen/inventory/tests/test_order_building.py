import pytest

from tests.support.concurrency import run_concurrently
from tureen.inventory.models import PurchaseOrderLine
from tureen.inventory.purchasing.building import build_draft_orders
from tureen.inventory.tests.factories import build_line, create_demand, create_purchase_order, create_stock
from tureen.library.tests.factories import IngredientFactory


def list_drafts(api):
    return api.get("/api/v1/purchase-orders", {"status": "draft"}).json()["results"][::-1]


@pytest.fixture
def build_orders(owner_api, location):
    def build_and_list_drafts():
        assert owner_api.post(f"/api/v1/locations/{location.id}/build-orders", {}).status_code == 204
        return [owner_api.get(f"/api/v1/purchase-orders/{draft['id']}").json() for draft in list_drafts(owner_api)]

    return build_and_list_drafts


@pytest.fixture
def put_lines(owner_api):
    return lambda order_id, lines, supplier="Liffey Provisions": owner_api.put(
        f"/api/v1/purchase-orders/{order_id}", {"supplier": supplier, "lines": lines}
    )


def list_quantities(orders):
    return [{line["ingredient"]["name"]: line["qty"] for line in order["lines"]} for order in orders]


def test_one_numbered_draft_is_built_per_supplier(business, build_orders):
    for supplier in ("Howth", "Liffey", "Liffey", ""):
        create_demand(IngredientFactory(business=business, supplier=supplier), 4)
    assert [(order["number"], order["supplier"], order["total"]) for order in build_orders()] == [
        ("PO-0001", "", "8.00"),
        ("PO-0002", "Howth", "8.00"),
        ("PO-0003", "Liffey", "16.00"),
    ]


@pytest.mark.parametrize(
    ("unit", "pack_size", "required_qty", "expected_qty"),
    [("kg", 5, "10.1", "15"), ("kg", 5, "10", "10"), ("kg", None, "1.25", "1.25"), ("each", None, "2.2", "3")],
)
def test_quantity_is_rounded_up_to_packs(business, build_orders, unit, pack_size, required_qty, expected_qty):
    create_demand(IngredientFactory(business=business, unit=unit, pack_size=pack_size), required_qty)
    assert build_orders()[0]["lines"][0]["qty"] == expected_qty


def test_list_distinguishes_built_drafts_from_manual_ones(business, owner_api, flour, build_orders):
    create_purchase_order(flour, 1)
    create_demand(IngredientFactory(business=business, supplier="Howth"), 4)
    build_orders()
    assert [draft["hasBuiltLines"] for draft in list_drafts(owner_api)] == [False, True]


def test_listed_total_is_the_sum_of_the_rounded_priced_lines(business, owner_api, build_orders):
    for unit_cost in ("0.335", "0.335", None):
        create_demand(IngredientFactory(business=business, unit_cost=unit_cost), 1)
    build_orders()
    assert list_drafts(owner_api)[0]["total"] == "0.68"


def test_rebuild_updates_the_same_draft(flour, build_orders):
    create_demand(flour, 8)
    [first_order] = build_orders()
    create_demand(flour, 3)
    [order] = build_orders()
    assert (order["id"], order["lines"][0]["qty"]) == (first_order["id"], "11")


def test_rebuild_deletes_a_draft_that_is_no_longer_needed(owner, flour, build_orders):
    create_demand(flour, 8)
    build_orders()
    create_stock(owner, flour, 8)
    assert build_orders() == []


def test_rebuild_keeps_manual_lines(business, flour, build_orders, put_lines):
    create_demand(flour, 8)
    salt = IngredientFactory(business=business, name="Salt")
    put_lines(build_orders()[0]["id"], [build_line(flour, "12"), build_line(salt, "1")])
    assert list_quantities(build_orders()) == [{"Flour": "12", "Salt": "1"}]


def test_rebuild_raises_a_manual_line_to_the_shortfall(flour, build_orders):
    create_demand(flour, 8)
    create_purchase_order(flour, 5)
    assert list_quantities(build_orders()) == [{"Flour": "8"}]


def test_rebuild_keeps_a_changed_supplier(flour, build_orders, put_lines):
    create_demand(flour, 8)
    put_lines(build_orders()[0]["id"], [build_line(flour, "8")], supplier="Market")
    assert [order["supplier"] for order in build_orders()] == ["Market"]


def test_rebuild_does_not_change_a_draft_that_is_being_sent(owner_api, flour, build_orders):
    create_demand(flour, 8)
    owner_api.post(f"/api/v1/purchase-orders/{build_orders()[0]['id']}/send", {"recipient": "orders@liffey.example"})
    create_demand(flour, 3)
    assert list_quantities(build_orders()) == [{"Flour": "8"}, {"Flour": "3"}]


def test_concurrent_builds_order_once(concurrent_db, location, flour):
    create_demand(flour, 8)
    assert run_concurrently([lambda: build_draft_orders(location=location)] * 2) == [None, None]
    assert PurchaseOrderLine.objects.get().qty == 8


def test_order_can_be_created_without_a_price(owner_api, location, flour):
    body = {"locationId": location.id, "supplier": "Market", "lines": [build_line(flour, "2", None)]}
    order = owner_api.post("/api/v1/purchase-orders", body).json()
    assert (order["number"], order["lines"][0]["amount"]) == ("PO-0001", None)


def test_sent_order_cannot_be_edited(flour, put_lines):
    order = create_purchase_order(flour, 5, "sent")
    assert put_lines(order.id, [build_line(flour, "6")]).json()["code"] == "order_changed"


@pytest.mark.parametrize("line_count", [0, 2, 1001])
def test_empty_repeated_or_excess_lines_are_rejected(flour, put_lines, line_count):
    assert put_lines(create_purchase_order(flour, 5).id, [build_line(flour, "6")] * line_count).status_code == 422
