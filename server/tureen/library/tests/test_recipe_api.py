from decimal import Decimal

import pytest

from tests.support.responses import list_error_fields
from tureen.library.models import Recipe
from tureen.library.tests.factories import IngredientFactory, RecipeFactory, RecipeLineFactory
from tureen.media.tests.factories import MediaFileFactory
from tureen.profit.figures.storage import store_figures

URL = "/api/v1/recipes"


@pytest.fixture
def flour(business):
    return IngredientFactory(business=business, name="Flour")


def build_line(ingredient, qty="500", unit="g"):
    return {"ingredientId": str(ingredient.id), "qty": qty, "unit": unit}


def build_body(*lines, **overrides):
    return {"name": "Soda bread", "yieldPortions": 10, "sellPrice": "1.00", "lines": list(lines), **overrides}


def preview_line(api, line):
    return api.post(f"{URL}/cost-preview", build_body(line)).json()["lines"][0]


def test_created_recipe_has_its_cost_and_food_cost(owner_api, flour):
    recipe = owner_api.post(URL, build_body(build_line(flour))).json()
    assert (recipe["costPerPortion"], recipe["foodCost"]) == ("0.10", {"percent": "10", "level": "on_target"})


@pytest.mark.parametrize(
    ("unit", "unit_cost", "expected"),
    [("each", "3.20", (None, "unconvertible_unit")), ("l", "3.20", ("0.80", None)), ("l", None, (None, "no_price"))],
)
def test_cost_of_250_ml_of_cream(owner_api, business, unit, unit_cost, expected):
    cream = IngredientFactory(business=business, unit=unit, unit_cost=unit_cost)
    line = preview_line(owner_api, build_line(cream, "250", "ml"))
    assert (line["cost"], line["incompleteReason"]) == expected


def test_420_eggs_from_packs_of_30_cost_14_packs(owner_api):
    eggs = owner_api.post("/api/v1/ingredients", {"name": "Eggs", "unit": "each", "packSize": 30, "packPrice": "7.99"})
    assert preview_line(owner_api, {"ingredientId": eggs.json()["id"], "qty": 420, "unit": "each"})["cost"] == "111.86"


def test_preview_accepts_a_quantity_that_is_not_entered_yet(owner_api, flour):
    assert preview_line(owner_api, build_line(flour, "0"))["cost"] == "0.00"


def test_preview_stores_nothing(owner_api, flour):
    preview_line(owner_api, build_line(flour))
    assert not Recipe.objects.exists()


def test_largest_allowed_values_can_be_costed(owner_api, business):
    ingredient = IngredientFactory(
        business=business, unit="ml", unit_cost=10**8, grams_per_ml=Decimal("0.01"), grams_per_each=100_000
    )
    body = build_body(*[build_line(ingredient, "100000", "each")] * 200, yieldPortions=1, sellPrice="0.01")
    assert owner_api.post(URL, body).json()["foodCost"]["level"] == "high"


def test_more_than_200_lines_are_refused(owner_api, flour):
    response = owner_api.post(URL, build_body(*[build_line(flour)] * 201))
    assert response.json()["message"] == "A recipe can have at most 200 ingredients."


@pytest.mark.parametrize("qty", ["0", "-1", "", "100001"])
def test_invalid_quantity_is_refused_at_its_line(owner_api, flour, qty):
    response = owner_api.post(URL, build_body(build_line(flour), build_line(flour, qty)))
    assert list_error_fields(response) == ["lines[1].qty"]


@pytest.mark.parametrize("yield_portions", [None, 0])
def test_missing_yield_is_refused(owner_api, yield_portions):
    response = owner_api.post(URL, build_body(yieldPortions=yield_portions))
    assert response.json()["message"] == "Enter how many portions this makes."


def test_ingredient_of_another_business_is_refused(owner_api, other_business):
    assert owner_api.post(URL, build_body(build_line(IngredientFactory(business=other_business)))).status_code == 422


def test_photo_of_another_business_is_refused(owner_api, other_business):
    assert owner_api.post(URL, build_body(photoId=MediaFileFactory(business=other_business).id)).status_code == 422


def test_update_replaces_the_lines_in_order(owner_api, business, flour):
    recipe = RecipeLineFactory(recipe=RecipeFactory(business=business)).recipe
    response = owner_api.patch(f"{URL}/{recipe.id}", {"lines": [build_line(flour, "2"), build_line(flour, "1")]})
    assert [line["qty"] for line in response.json()["lines"]] == ["2", "1"]


def test_update_without_lines_keeps_them(owner_api, business):
    recipe = RecipeLineFactory(recipe=RecipeFactory(business=business)).recipe
    assert owner_api.patch(f"{URL}/{recipe.id}", {"yieldPortions": 5}).json()["costPerPortion"] == "0.20"


def test_update_requires_every_field_of_a_line(owner_api, business, flour):
    lines = [{"ingredientId": flour.id, "unit": "g"}]
    response = owner_api.patch(f"{URL}/{RecipeFactory(business=business).id}", {"lines": lines})
    assert list_error_fields(response) == ["lines[0].qty"]


def test_saving_ten_lines_takes_a_constant_query_count(owner_api, business, django_assert_max_num_queries):
    recipe = RecipeFactory(business=business)
    body = build_body(*map(build_line, IngredientFactory.create_batch(10, business=business)))
    with django_assert_max_num_queries(9):
        assert owner_api.patch(f"{URL}/{recipe.id}", body).json()["costPerPortion"] == "1.00"


def test_listing_fifty_recipes_takes_a_constant_query_count(owner_api, business, flour, django_assert_max_num_queries):
    for recipe in RecipeFactory.create_batch(50, business=business):
        RecipeLineFactory(recipe=recipe, ingredient=flour)
    store_figures(business)
    with django_assert_max_num_queries(3):
        assert [row["costPerPortion"] for row in owner_api.get(URL).json()["results"]] == ["0.10"] * 50


def test_preview_of_a_recipe_without_lines_costs_nothing(owner_api):
    assert owner_api.post(f"{URL}/cost-preview", build_body(sellPrice="0")).json()["costPerPortion"] == "0.00"
