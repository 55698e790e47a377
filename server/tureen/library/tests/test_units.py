from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tureen.library.models import Ingredient
from tureen.library.units import Unit, convert_quantity

TOLERANCE = Decimal("1e-20")
DIMENSIONS = [{"g", "kg"}, {"ml", "l"}, {"each"}]

units = st.sampled_from(Unit.values)
quantities = st.decimals(min_value="0.001", max_value=100_000, places=3)
weights = st.fixed_dictionaries({"grams_per_ml": quantities, "grams_per_each": quantities})


def convert_between(quantity, source_unit, target_unit, **ingredient_weights):
    return convert_quantity(Decimal(quantity), source_unit, Ingredient(unit=target_unit, **ingredient_weights))


@pytest.mark.parametrize(
    ("quantity", "source_unit", "target_unit", "ingredient_weights", "expected"),
    [
        ("500", "g", "kg", {}, "0.5"),
        ("1.5", "l", "ml", {}, "1500"),
        ("120", "ml", "kg", {"grams_per_ml": Decimal("1.05")}, "0.126"),
        ("3", "kg", "each", {"grams_per_each": Decimal(60)}, "50"),
        ("2", "each", "ml", {"grams_per_each": Decimal(400), "grams_per_ml": Decimal("0.8")}, "1000"),
    ],
)
def test_known_conversions(quantity, source_unit, target_unit, ingredient_weights, expected):
    assert convert_between(quantity, source_unit, target_unit, **ingredient_weights) == Decimal(expected)


@given(quantities, units)
def test_conversion_to_the_same_unit_is_the_identity(quantity, unit):
    assert convert_between(quantity, unit, unit) == quantity


@given(quantities, units, units)
def test_without_weights_only_units_of_one_dimension_convert(quantity, source_unit, target_unit):
    is_same_dimension = any({source_unit, target_unit} <= dimension for dimension in DIMENSIONS)
    assert (convert_between(quantity, source_unit, target_unit) is not None) == is_same_dimension


@given(quantities, units, units, weights)
def test_round_trip_returns_the_quantity(quantity, source_unit, target_unit, ingredient_weights):
    converted = convert_between(quantity, source_unit, target_unit, **ingredient_weights)
    restored = convert_between(converted, target_unit, source_unit, **ingredient_weights)
    assert abs(restored / quantity - 1) < TOLERANCE


@given(quantities, st.tuples(units, units, units), weights)
def test_conversion_through_a_third_unit_equals_direct_conversion(quantity, unit_path, ingredient_weights):
    source_unit, middle_unit, target_unit = unit_path
    intermediate = convert_between(quantity, source_unit, middle_unit, **ingredient_weights)
    indirect = convert_between(intermediate, middle_unit, target_unit, **ingredient_weights)
    assert abs(indirect / convert_between(quantity, source_unit, target_unit, **ingredient_weights) - 1) < TOLERANCE


def test_volume_to_count_needs_both_weights():
    assert convert_between(250, "ml", "each", grams_per_ml=Decimal(1)) is None
