import pytest

from tureen.accounts.selectors import get_default_location
from tureen.accounts.tests.factories import LocationFactory
from tureen.library.tests.factories import IngredientFactory


@pytest.fixture
def location(business):
    return get_default_location(business=business)


@pytest.fixture
def other_location(business):
    return LocationFactory(business=business, name="Store", is_default=False)


@pytest.fixture
def flour(business):
    return IngredientFactory(business=business, name="Flour", supplier="Liffey Provisions")


@pytest.fixture
def get_stock(owner_api, location):
    def get_quantities_by_name(location_id=location.id, **params):
        items = owner_api.get("/api/v1/stock-items", {"locationId": location_id, **params}).json()["results"]
        return {item["ingredient"]["name"]: item["qty"] for item in items}

    return get_quantities_by_name


@pytest.fixture
def get_report(owner_api, location):
    return lambda **params: owner_api.get(f"/api/v1/locations/{location.id}/shortfalls", params).json()


@pytest.fixture
def get_shortfalls(get_report):
    return lambda **params: {item["name"]: item["shortQty"] for item in get_report(**params)["items"]}


@pytest.fixture
def get_order(owner_api):
    return lambda order: owner_api.get(f"/api/v1/purchase-orders/{order.id}").json()
