from decimal import Decimal
from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tureen.inventory.tests.factories import build_line, create_demand, create_purchase_order, create_stock
from tureen.library.tests.factories import IngredientFactory


def post_receipt(api, order, line, **body):
    return api.post(f"/api/v1/purchase-orders/{order.id}/receive", {"lines": [line], **body})


def test_concurrent_receipts_add_once(concurrent_db, owner_api, manager_api, owner, flour, get_stock):
    create_stock(owner, flour, 5)
    order = create_purchase_order(flour, 20, "sent")
    responses = run_concurrently(
        [partial(post_receipt, api, order, build_line(flour, "20")) for api in (owner_api, manager_api)]
    )
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_stock() == {"Flour": "25"}


def test_draft_is_received_with_the_actual_quantity_and_price(owner_api, flour):
    order = post_receipt(owner_api, create_purchase_order(flour, 20), build_line(flour, "15", "2.2")).json()
    [line] = order["lines"]
    assert (order["status"], line["orderedQty"], line["qty"], order["total"]) == ("received", "20", "15", "33.00")


@pytest.mark.parametrize(("delivered_qty", "expected"), [("20", {}), ("15", {"Flour": "5"}), ("0", {"Flour": "20"})])
def test_undelivered_quantity_returns_to_the_shortfall(owner_api, flour, get_shortfalls, delivered_qty, expected):
    create_demand(flour, 20)
    post_receipt(owner_api, create_purchase_order(flour, 20, "sent"), build_line(flour, delivered_qty))
    assert get_shortfalls() == expected


def test_receipt_with_other_ingredients_is_rejected(owner_api, business, flour):
    line = build_line(IngredientFactory(business=business), "1")
    assert post_receipt(owner_api, create_purchase_order(flour, 20), line).json()["code"] == "order_changed"


@pytest.mark.parametrize(("should_update", "qty", "expected_cost"), [(True, "20", 3), (False, "20", 2), (True, "0", 2)])
def test_price_book_takes_delivered_prices_on_request(owner_api, flour, should_update, qty, expected_cost):
    order = create_purchase_order(flour, 20)
    post_receipt(owner_api, order, build_line(flour, qty, "3"), shouldUpdatePrices=should_update)
    flour.refresh_from_db()
    assert flour.unit_cost == expected_cost


def test_price_update_keeps_pack_price_and_unit_cost_consistent(owner_api, business):
    wine = IngredientFactory(business=business, pack_size=Decimal("0.75"), pack_price=Decimal("1.50"))
    post_receipt(owner_api, create_purchase_order(wine, 3), build_line(wine, "3", "8.33"), shouldUpdatePrices=True)
    wine.refresh_from_db()
    assert (wine.pack_price, wine.unit_cost) == (Decimal("6.25"), Decimal("8.333333"))
