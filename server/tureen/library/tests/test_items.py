import pytest

from tureen.events.tests.factories import EventDishFactory, EventFactory
from tureen.library.models import Recipe
from tureen.library.tests.factories import (
    CourseDishFactory,
    CourseFactory,
    IngredientFactory,
    PackageFactory,
    RecipeFactory,
    RecipeLineFactory,
)


@pytest.mark.parametrize(
    ("collection", "create_used_item"),
    [
        ("ingredients", lambda business: RecipeLineFactory(recipe=RecipeFactory(business=business)).ingredient),
        ("recipes", lambda business: EventDishFactory(business=business).recipe),
        (
            "recipes",
            lambda business: CourseDishFactory(course=CourseFactory(package=PackageFactory(business=business))).recipe,
        ),
        ("packages", lambda business: EventFactory(business=business).package),
    ],
)
def test_item_in_use_cannot_be_deleted(owner_api, business, collection, create_used_item):
    response = owner_api.delete(f"/api/v1/{collection}/{create_used_item(business).id}")
    assert (response.status_code, response.json()["code"]) == (409, "in_use")


def test_unused_recipe_is_deleted_with_its_lines(owner_api, business):
    line = RecipeLineFactory(recipe=RecipeFactory(business=business))
    owner_api.delete(f"/api/v1/recipes/{line.recipe_id}")
    assert not Recipe.objects.exists()


def test_archived_ingredient_still_costs_its_recipes(owner_api, business):
    line = RecipeLineFactory(recipe=RecipeFactory(business=business), ingredient__is_archived=True)
    assert owner_api.get(f"/api/v1/recipes/{line.recipe_id}").json()["costPerPortion"] == "0.10"


def test_duplicate_recipe_has_its_own_lines(owner_api, business):
    line = RecipeLineFactory(recipe=RecipeFactory(business=business, name="Tart"))
    owner_api.post(f"/api/v1/recipes/{line.recipe_id}/duplicate")
    assert {recipe.name: recipe.lines.count() for recipe in Recipe.objects.all()} == {"Tart": 1, "Tart (copy)": 1}


def test_item_with_the_longest_name_can_be_duplicated(owner_api, business):
    ingredient = IngredientFactory(business=business, name="a" * 200)
    assert owner_api.post(f"/api/v1/ingredients/{ingredient.id}/duplicate").status_code == 201
