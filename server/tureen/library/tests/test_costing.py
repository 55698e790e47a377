from decimal import Decimal

import pytest

from tureen.library.costing import CostLine, calculate_recipe_costing
from tureen.library.food_cost import calculate_food_cost
from tureen.library.models import Course, Ingredient
from tureen.library.packages.costing import calculate_course_range


def build_line(**ingredient_attributes):
    return CostLine(Decimal(500), "g", Ingredient(**{"unit": "kg", "unit_cost": Decimal(2), **ingredient_attributes}))


def test_incomplete_recipe_keeps_its_known_cost_out_of_totals():
    costing = calculate_recipe_costing([build_line(), build_line(unit_cost=None)], 10)
    assert (costing.known_cost_per_portion, costing.cost_per_portion) == (Decimal("0.1"), None)


def test_free_ingredient_has_a_complete_cost():
    assert calculate_recipe_costing([build_line(unit_cost=Decimal(0))], 1).cost_per_portion == 0


def test_allergens_are_the_union_of_the_ingredients_with_gluten_for_wheat():
    lines = [build_line(allergens=["wheat", "milk"]), build_line(allergens=["milk", "egg"])]
    assert calculate_recipe_costing(lines, 1).allergens == ["milk", "egg", "wheat", "gluten"]


@pytest.mark.parametrize(("verified_flags", "expected"), [([True, True], True), ([True, False], False), ([], False)])
def test_recipe_is_verified_only_when_every_ingredient_is(verified_flags, expected):
    lines = [build_line(allergens_verified=is_verified) for is_verified in verified_flags]
    assert calculate_recipe_costing(lines, 1).allergens_verified is expected


@pytest.mark.parametrize(
    ("cost", "expected_level"), [("30", "on_target"), ("30.1", "warning"), ("35", "warning"), ("35.1", "high")]
)
def test_food_cost_level_boundaries(cost, expected_level):
    assert calculate_food_cost(Decimal(cost), Decimal(100)) == (Decimal(cost), expected_level)


def test_zero_price_gives_no_food_cost():
    assert calculate_food_cost(Decimal(1), Decimal(0)) is None


@pytest.mark.parametrize(
    ("selection_count", "is_meal_choice", "expected_range"),
    [(None, False, (18, 18)), (1, False, (3, 8)), (2, False, (10, 15)), (None, True, (6, 6)), (2, True, (5, 7.5))],
)
def test_course_cost_runs_from_the_cheapest_choices_to_the_dearest(selection_count, is_meal_choice, expected_range):
    course = Course(selection_count=selection_count, is_meal_choice=is_meal_choice)
    assert calculate_course_range(course, [Decimal(8), Decimal(3), Decimal(7)]) == expected_range


def test_empty_meal_choice_course_costs_nothing():
    assert calculate_course_range(Course(is_meal_choice=True), []) == (0, 0)


def test_recipe_without_lines_has_no_cost():
    assert calculate_recipe_costing([], yield_portions=10).cost_per_portion is None
