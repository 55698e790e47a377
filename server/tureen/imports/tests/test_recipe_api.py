import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.support.queries import count_queries
from tests.support.responses import list_error_fields
from tureen.imports.web import fetch
from tureen.library.models import Ingredient, Recipe
from tureen.library.tests.factories import IngredientFactory


def review_line(api, text):
    return api.post("/api/v1/recipes/import-text", {"text": text}).json()["lines"][0]


def build_line(**overrides):
    return {"ingredientId": None, "name": "Parmesan", "qty": "200", "unit": "g", **overrides}


def save_recipe(api, lines, **overrides):
    return api.post("/api/v1/recipes/import", {"name": "Pesto", "yieldPortions": 8, "lines": lines, **overrides})


@pytest.mark.parametrize(
    ("text", "qty", "unit"),
    [
        ("1 lb beef", "453.6", "g"),
        ("2 cups flour", "480", "ml"),
        ("¼ tsp salt", "1.25", "ml"),
        ("1 pint ale", "1", None),
    ],
)
def test_draft_uses_the_price_book_units(owner_api, text, qty, unit):
    line = review_line(owner_api, text)
    assert (line["qty"], line["unit"]) == (qty, unit)


@pytest.mark.parametrize(("text", "is_exact"), [("500 g plain flour", True), ("500 g flour", False)])
def test_draft_suggests_a_price_book_match(owner_api, business, text, is_exact):
    flour = IngredientFactory(business=business, name="Flour, plain")
    assert review_line(owner_api, text)["match"] == {"id": str(flour.id), "name": "Flour, plain", "isExact": is_exact}


def test_match_never_loses_an_allergen(owner_api, business):
    IngredientFactory(business=business, name="Butter", allergens=["milk"])
    line = review_line(owner_api, "100 g peanut butter")
    assert (line["match"], line["suggestedAllergens"]) == (None, ["peanut"])


def test_draft_ignores_other_businesses(owner_api, other_business):
    IngredientFactory(business=other_business, name="Butter")
    assert review_line(owner_api, "100 g butter")["match"] is None


def test_url_gives_a_draft_and_saves_nothing(owner_api, monkeypatch):
    monkeypatch.setattr(fetch, "fetch_page", lambda url: "<h1>Toast</h1><h2>Ingredients</h2><p>2 eggs</p>")
    draft = owner_api.post("/api/v1/recipes/import-url", {"url": "https://recipes.example/toast"}).json()
    assert (draft["name"], draft["sourceUrl"]) == ("Toast", "https://recipes.example/toast")
    assert (Recipe.objects.count(), Ingredient.objects.count()) == (0, 0)


@pytest.mark.parametrize(
    ("url", "code"), [("https://recipes.example", "no_recipe"), ("ftp://a.example", "invalid_input")]
)
def test_unusable_url_is_refused(owner_api, monkeypatch, url, code):
    monkeypatch.setattr(fetch, "fetch_page", lambda url: "<h1>Welcome</h1>")
    assert owner_api.post("/api/v1/recipes/import-url", {"url": url}).json()["code"] == code


def test_file_that_is_not_an_image_is_refused(owner_api):
    body = {"file": SimpleUploadedFile("page.jpg", b"text")}
    assert owner_api.post("/api/v1/recipes/import-photo", body, format="multipart").json()["code"] == "unsupported_file"


def test_new_ingredient_is_created_once_unpriced_and_unverified(owner_api):
    assert save_recipe(owner_api, [build_line(), build_line(name="parmesan")]).status_code == 201
    rows = Ingredient.objects.values_list("name", "unit", "unit_cost", "allergens", "allergens_verified")
    assert list(rows) == [("Parmesan", "kg", None, ["milk"], False)]


@pytest.mark.parametrize(
    ("line_overrides", "overrides", "field"),
    [
        ({}, {"yieldPortions": None}, "yieldPortions"),
        ({"unit": None}, {}, "lines[1].unit"),
        ({"name": ""}, {}, "lines[1].name"),
    ],
)
def test_incomplete_review_saves_nothing(owner_api, line_overrides, overrides, field):
    response = save_recipe(owner_api, [build_line(), build_line(**line_overrides)], **overrides)
    assert list_error_fields(response) == [field]
    assert (Recipe.objects.count(), Ingredient.objects.count()) == (0, 0)


def test_ingredient_of_another_business_is_refused(owner_api, other_business):
    line = build_line(ingredientId=IngredientFactory(business=other_business).id)
    assert save_recipe(owner_api, [line]).status_code == 422


def test_query_count_does_not_grow_with_lines(owner_api):
    lines = [build_line(name=f"Herb {index}") for index in range(30)]
    assert count_queries(lambda: save_recipe(owner_api, lines)) == count_queries(
        lambda: save_recipe(owner_api, lines[:1])
    )
