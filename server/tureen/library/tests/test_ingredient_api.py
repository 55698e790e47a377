import pytest

from tests.support.responses import list_error_fields
from tureen.library.tests.factories import IngredientFactory

URL = "/api/v1/ingredients"
EGGS = {"name": "Eggs", "unit": "each", "packSize": "30", "packPrice": "7.99"}


@pytest.fixture
def eggs_url(owner_api):
    return f"{URL}/{owner_api.post(URL, {**EGGS, 'allergens': ['egg'], 'allergensVerified': True}).json()['id']}"


def test_unit_cost_is_derived_from_the_pack_price(owner_api):
    assert owner_api.post(URL, EGGS).json()["unitCost"] == "0.266333"


def test_new_pack_size_derives_a_new_unit_cost(owner_api, eggs_url):
    assert owner_api.patch(eggs_url, {"packSize": "10"}).json()["unitCost"] == "0.799"


def test_typed_unit_cost_replaces_the_pack_price(owner_api, eggs_url):
    ingredient = owner_api.patch(eggs_url, {"unitCost": "0.30"}).json()
    assert (ingredient["unitCost"], ingredient["packPrice"]) == ("0.3", None)


def test_saving_a_response_again_changes_nothing(owner_api, eggs_url):
    ingredient = owner_api.get(eggs_url).json()
    assert owner_api.patch(eggs_url, ingredient).json() == ingredient


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"packSize": None}, "packSize"),
        ({"packSize": "0"}, "packSize"),
        ({"packPrice": "-1"}, "packPrice"),
        ({"packPrice": "99999999999", "packSize": "0.001"}, "packPrice"),
        ({"unitCost": "NaN"}, "unitCost"),
        ({"gramsPerMl": "0"}, "gramsPerMl"),
        ({"allergens": ["kiwi"]}, "allergens[0]"),
    ],
)
def test_invalid_input_is_refused_at_its_field(owner_api, overrides, expected_field):
    assert list_error_fields(owner_api.post(URL, {**EGGS, **overrides})) == [expected_field]


def test_new_ingredient_is_not_verified(owner_api):
    assert owner_api.post(URL, EGGS).json()["allergensVerified"] is False


def test_changed_allergens_need_a_new_verification(owner_api, eggs_url):
    assert owner_api.patch(eggs_url, {"allergens": []}).json()["allergensVerified"] is False


def test_price_change_keeps_the_verification(owner_api, eggs_url):
    assert owner_api.patch(eggs_url, {"packPrice": "9"}).json()["allergensVerified"] is True


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["Flour", "Saffron"]),
        ("search=mill", ["Flour"]),
        ("supplier=Mill+Lane", ["Flour"]),
        ("allergen=gluten", ["Flour"]),
        ("hasPrice=false", ["Saffron"]),
        ("allergensVerified=false", ["Saffron"]),
        ("isArchived=true", ["Lard"]),
    ],
)
def test_list_filters(owner_api, business, query, expected_names):
    IngredientFactory(business=business, name="Saffron", unit_cost=None, allergens_verified=False)
    IngredientFactory(business=business, name="Flour", supplier="Mill Lane", allergens=["wheat"])
    IngredientFactory(business=business, name="Lard", is_archived=True)
    assert [row["name"] for row in owner_api.get(f"{URL}?{query}").json()["results"]] == expected_names


def test_list_query_count_is_constant(owner_api, business, django_assert_max_num_queries):
    IngredientFactory.create_batch(50, business=business)
    with django_assert_max_num_queries(2):
        assert len(owner_api.get(URL).json()["results"]) == 50
