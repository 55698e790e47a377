import pytest

from tests.support.responses import list_error_fields
from tureen.events.limits import MAX_ROWS_PER_EVENT
from tureen.events.tests.factories import EventFactory, SupplyCostFactory


def post_supply_cost(api, event, amount="120.50"):
    return api.post("/api/v1/supply-costs", {"eventId": event.id, "label": "Linen", "amount": amount})


@pytest.mark.parametrize("status", ["draft", "completed"])
def test_supply_cost_is_added(owner_api, business, status):
    event = EventFactory(business=business, status=status)
    post_supply_cost(owner_api, event)
    assert event.supply_costs.get().amount == 120.5


@pytest.mark.parametrize("amount", ["-1", "1.005", "", "100000000001"])
def test_invalid_amount_is_rejected(owner_api, business, amount):
    response = post_supply_cost(owner_api, EventFactory(business=business), amount)
    assert list_error_fields(response) == ["amount"]


def test_event_of_another_business_is_rejected(owner_api, other_business):
    response = post_supply_cost(owner_api, EventFactory(business=other_business))
    assert list_error_fields(response) == ["eventId"]


def test_row_limit_is_named(owner_api, business):
    event = EventFactory(business=business)
    SupplyCostFactory.create_batch(MAX_ROWS_PER_EVENT, event=event)
    assert post_supply_cost(owner_api, event).json()["message"] == "This list is full. Its limit is 200 per event."


def test_update_cannot_move_the_cost_to_another_event(owner_api, business):
    supply_cost, other_event = SupplyCostFactory(business=business), EventFactory(business=business)
    owner_api.patch(f"/api/v1/supply-costs/{supply_cost.id}", {"eventId": other_event.id})
    assert not other_event.supply_costs.exists()
