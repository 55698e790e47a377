from tests.support.responses import list_error_fields
from tureen.accounts.tests.factories import LocationFactory
from tureen.inventory.tests.factories import create_stock


def list_default_names(api):
    return [row["name"] for row in api.get("/api/v1/locations").json() if row["isDefault"]]


def test_new_default_replaces_the_old_one(owner_api):
    owner_api.post("/api/v1/locations", {"name": "Store", "isDefault": True})
    assert list_default_names(owner_api) == ["Store"]


def test_default_location_stays_the_default_when_renamed(owner_api, location):
    owner_api.put(f"/api/v1/locations/{location.id}", {"name": "Bakery", "isDefault": False})
    assert list_default_names(owner_api) == ["Bakery"]


def test_duplicate_name_is_rejected(owner_api, other_location):
    assert list_error_fields(owner_api.post("/api/v1/locations", {"name": "STORE"})) == ["name"]


def test_location_count_is_limited(owner_api, business):
    LocationFactory.create_batch(49, business=business, is_default=False)
    assert "50" in owner_api.post("/api/v1/locations", {"name": "Van"}).json()["message"]


def test_default_location_cannot_be_deleted(owner_api, location):
    assert owner_api.delete(f"/api/v1/locations/{location.id}").json()["code"] == "in_use"


def test_location_with_stock_cannot_be_deleted(owner_api, owner, flour, other_location):
    create_stock(owner, flour, 1, other_location)
    assert owner_api.delete(f"/api/v1/locations/{other_location.id}").json()["code"] == "in_use"
