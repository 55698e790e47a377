from decimal import Decimal

import pytest

from tests.support.queries import count_queries
from tureen.events.models import Event
from tureen.kitchen.prep.scaling import scale_quantity
from tureen.kitchen.tests.factories import create_prep_task
from tureen.library.tests.factories import RecipeLineFactory


def get_recipe(api, task):
    return api.get(f"/api/v1/prep-tasks/{task.id}/recipe").json()


@pytest.mark.parametrize(
    ("qty", "unit", "portions", "expected_qty", "expected_unit"),
    [
        ("500", "g", 42, "7", "kg"),
        ("1", "kg", 1, "333", "g"),
        ("250", "ml", 15, "1.25", "l"),
        ("0.5", "g", 15, "2.5", "g"),
        ("15.75", "ml", 15, "79", "ml"),
        ("1.575", "each", 15, "7.9", "each"),
        ("2", "each", 3000, "2000", "each"),
    ],
)
def test_quantity_is_scaled_to_a_practical_unit(qty, unit, portions, expected_qty, expected_unit):
    scaled = scale_quantity(Decimal(qty), unit, portions=portions, yield_portions=3)
    assert scaled == (Decimal(expected_qty), expected_unit)


def test_recipe_is_scaled_to_the_headcount(event, crew_api):
    [line] = get_recipe(crew_api, create_prep_task(event))["lines"]
    assert (line["qty"], line["unit"]) == ("2.5", "kg")


def test_recipe_of_a_completed_event_has_the_frozen_portions(business, event, crew_api):
    task = create_prep_task(event)
    event.completed_dishes.create(business=business, recipe=task.recipe, portions=20, position=0)
    Event.objects.update(status=Event.Status.COMPLETED)
    assert get_recipe(crew_api, task)["dish"]["portions"] == 20


def test_week_list_holds_the_same_recipe_as_the_detail(event, crew_api):
    task = create_prep_task(event)
    assert crew_api.get("/api/v1/prep-tasks/recipes").json()["results"] == [get_recipe(crew_api, task)]


def test_planned_library_recipe_equals_its_library_detail(event, owner_api):
    recipe_id = create_prep_task(event).recipe_id
    expected_recipe = owner_api.get(f"/api/v1/recipes/{recipe_id}").json()
    assert owner_api.get("/api/v1/prep-tasks/library-recipes").json()["results"] == [expected_recipe]


def test_planned_library_recipe_query_count_does_not_grow(event, owner_api):
    query_counts = []
    for _ in range(2):
        RecipeLineFactory(recipe=create_prep_task(event).recipe)
        query_counts.append(count_queries(lambda: owner_api.get("/api/v1/prep-tasks/library-recipes")))
    assert query_counts[0] == query_counts[1]
