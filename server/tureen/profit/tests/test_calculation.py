from decimal import Decimal
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tureen.core.money import get_minor_unit
from tureen.library.models import Recipe
from tureen.profit.calculation import DishCost, calculate_dish_cost, calculate_profit

amounts = st.decimals(min_value=0, max_value=10**7, places=2)


def build_dish(cost, name="Short rib"):
    return DishCost(recipe_id=uuid4(), name=name, portions=10, cost=cost)


def test_profit_is_revenue_less_food_labour_and_supplies():
    result = calculate_profit(
        revenue=Decimal(6960), dishes=[build_dish(Decimal("1790.40"))], labour=Decimal(1882), supplies=Decimal(660)
    )
    assert (result.profit, result.margin_percent) == (Decimal("2627.60"), Decimal("37.8"))


def test_loss_has_a_negative_margin():
    assert calculate_profit(revenue=Decimal(100), dishes=[], labour=Decimal(125)).margin_percent == -25


def test_zero_revenue_has_no_percentages():
    result = calculate_profit(revenue=Decimal(0), dishes=[build_dish(Decimal(5))])
    assert (result.margin_percent, result.food_percent) == (None, None)


def test_incomplete_dish_is_named_and_excluded():
    result = calculate_profit(revenue=Decimal(100), dishes=[build_dish(Decimal(5)), build_dish(None, "Posset")])
    assert (result.food, result.incomplete_dish_names) == (5, ["Posset"])


@pytest.mark.parametrize(("currency", "expected"), [("EUR", "33.33"), ("JPY", "33"), ("BHD", "33.333")])
def test_dish_cost_is_rounded_after_multiplying(currency, expected):
    dish = calculate_dish_cost(recipe=Recipe(), portions=100, cost_per_portion=Decimal(1) / 3, currency=currency)
    assert dish.cost == Decimal(expected)


def test_dish_without_portions_has_no_cost_per_portion():
    dish = calculate_dish_cost(recipe=Recipe(), portions=0, cost_per_portion=Decimal(2), currency="EUR")
    assert dish.cost_per_portion is None


@given(
    currency=st.sampled_from(["JPY", "EUR", "BHD"]),
    portions=st.integers(0, 5000),
    cost_per_portion=st.decimals(min_value=0, max_value=1000, places=6),
)
def test_dish_cost_is_within_half_a_minor_unit(currency, portions, cost_per_portion):
    dish = calculate_dish_cost(recipe=Recipe(), portions=portions, cost_per_portion=cost_per_portion, currency=currency)
    assert abs(dish.cost - cost_per_portion * portions) <= get_minor_unit(currency) / 2


@given(revenue=amounts, costs=st.lists(st.none() | amounts, max_size=40), labour=amounts, supplies=amounts)
def test_costs_and_profit_sum_to_revenue(revenue, costs, labour, supplies):
    result = calculate_profit(revenue=revenue, dishes=list(map(build_dish, costs)), labour=labour, supplies=supplies)
    assert sum(filter(None, costs)) + labour + supplies + result.profit == revenue


@given(revenue=amounts.filter(bool), food=amounts, labour=amounts, supplies=amounts)
def test_shares_sum_to_one_hundred_within_rounding(revenue, food, labour, supplies):
    result = calculate_profit(revenue=revenue, dishes=[build_dish(food)], labour=labour, supplies=supplies)
    total_percent = result.food_percent + result.labour_percent + result.supplies_percent + result.margin_percent
    assert abs(total_percent - 100) <= Decimal("0.2")
