"""Each amount has a maximum, and figures multiply several of them. No product may break a later request."""

from datetime import timedelta

import pytest
from django.utils import timezone

from tests.support.operations import OPERATIONS
from tureen.library.ingredients.pricing import MAX_UNIT_COST
from tureen.library.models import MAX_HEADCOUNT
from tureen.library.recipes.serializers import MAX_LINE_QUANTITY
from tureen.orders.tests.factories import QuoteRequestFactory, RequestDishFactory


def list_failing_reads(api, rows_by_path_prefix):
    today = timezone.localdate()
    query = {"startDate": today, "dateFrom": today, "dateTo": today + timedelta(days=7)}
    paths = [
        path.format(id=rows_by_path_prefix[path.split("/")[1]].id) if "{id}" in path else path
        for method, path in OPERATIONS.values()
        if method == "get" and not path.endswith("/pdf")
        if "{id}" not in path or path.split("/")[1] in rows_by_path_prefix
    ]
    responses = {path: api.get(f"/api/v1{path}", query) for path in paths}
    return [(path, response.exc_info) for path, response in responses.items() if response.status_code >= 500]


@pytest.mark.parametrize(
    ("unit", "unit_cost", "qty"),
    [
        ("ml", MAX_UNIT_COST, MAX_LINE_QUANTITY),
        ("ml", 0, MAX_LINE_QUANTITY),
        ("each", MAX_UNIT_COST, MAX_LINE_QUANTITY),
        ("each", MAX_UNIT_COST, 1),
    ],
)
def test_largest_amounts_break_no_later_request(owner_api, sample_rows, unit, unit_cost, qty):
    event, recipe, ingredient = sample_rows.event, sample_rows.recipe, sample_rows.ingredient
    quote_request = QuoteRequestFactory(business=event.business, package=event.package, headcount=MAX_HEADCOUNT)
    RequestDishFactory(quote_request=quote_request, recipe=recipe)
    changes_by_path = {
        f"ingredients/{ingredient.id}": {
            "unit": unit,
            "unitCost": unit_cost,
            "gramsPerMl": "0.01",
            "gramsPerEach": 100_000,
        },
        f"recipes/{recipe.id}": {
            "yieldPortions": 1,
            "sellPrice": "0.01",
            "lines": [{"ingredientId": ingredient.id, "qty": qty, "unit": "each"}],
        },
        f"events/{event.id}": {"headcount": MAX_HEADCOUNT, "pricePerHead": "0.01"},
    }
    for path, changes in changes_by_path.items():
        assert owner_api.patch(f"/api/v1/{path}", changes).status_code == 200
    owner_api.raise_request_exception = False
    rows = {
        "events": event,
        "recipes": recipe,
        "packages": event.package,
        "requests": quote_request,
        "locations": event.location,
    }
    assert list_failing_reads(owner_api, rows) == []
    for path in (
        f"locations/{event.location_id}/build-orders",
        f"events/{event.id}/confirm",
        f"events/{event.id}/complete",
    ):
        assert owner_api.post(f"/api/v1/{path}").status_code in (200, 204, 422)
    assert list_failing_reads(owner_api, rows) == []
