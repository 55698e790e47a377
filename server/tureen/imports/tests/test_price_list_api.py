from decimal import Decimal
from urllib.parse import urlencode

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.support.queries import count_queries
from tureen.core.languages import LANGUAGE_NAMES
from tureen.imports.price_lists.export import export_price_list
from tureen.library.models import Ingredient
from tureen.library.tests.factories import IngredientFactory, RecipeFactory, RecipeLineFactory

HEADER = "Item,Pack size,Price,Supplier\n"


def send_file(api, action, text, **query):
    body = {"file": SimpleUploadedFile("prices.csv", text.encode())}
    return api.post(f"/api/v1/price-list/{action}?{urlencode(query)}", body, format="multipart").json()


def list_costs():
    return list(Ingredient.objects.order_by("name", "supplier").values_list("name", "unit", "unit_cost"))


@pytest.fixture
def butter(business):
    return IngredientFactory(business=business, name="Butter", unit_cost=Decimal(8), allergens=["milk"])


def test_review_classifies_rows(owner_api, business, butter):
    IngredientFactory(business=business, name="Rice")
    review = send_file(owner_api, "review", f"{HEADER}BUTTER,250 g,2.40\nEggs,30 pcs,7.99\nRice,kg,2\nFigs,1 kg,")
    assert review["counts"] == {"new": 1, "changed": 1, "unchanged": 1, "rejected": 1}
    assert [(row["rowNumber"], row["status"]) for row in review["rows"]] == [
        (2, "changed"),
        (3, "new"),
        (5, "rejected"),
    ]


def test_review_saves_nothing(owner_api, butter):
    send_file(owner_api, "review", f"{HEADER}Butter,250 g,2.40\nEggs,30 pcs,7.99")
    assert list_costs() == [("Butter", "kg", 8)]


def test_review_names_only_the_dishes_that_cross_the_target(owner_api, business, butter):
    for name, sell_price in [("Already over", 1), ("Shortbread", Decimal("1.5")), ("Still under", 5)]:
        RecipeLineFactory(recipe=RecipeFactory(business=business, name=name, sell_price=sell_price), ingredient=butter)
    (dish,) = send_file(owner_api, "review", f"{HEADER}Butter,1 kg,9.60")["dishesOverTarget"]
    assert (dish["name"], dish["previousPercent"], dish["percent"]) == ("Shortbread", "26.7", "32")


def test_unknown_headings_are_mapped_by_the_user(owner_api):
    assert send_file(owner_api, "review", "Rice,2 kg,4")["isMappingComplete"] is False
    send_file(owner_api, "apply", "Rice,2 kg,4", nameColumn=0, packSizeColumn=1, packPriceColumn=2)
    assert list_costs() == [("Rice", "kg", 2)]


def test_apply_updates_and_creates_ingredients(owner_api, butter):
    send_file(owner_api, "apply", f"{HEADER}Butter,250 g,2.40\nEggs,30 pcs,7.99")
    assert list_costs() == [("Butter", "kg", Decimal("9.6")), ("Eggs", "each", Decimal("0.266333"))]


def test_apply_suggests_allergens_only_for_a_new_ingredient(owner_api, butter):
    send_file(owner_api, "apply", f"{HEADER}Butter,250 g,2.40\nEggs,30 pcs,7.99")
    allergen_rows = Ingredient.objects.order_by("name").values_list("allergens", "allergens_verified")
    assert list(allergen_rows) == [(["milk"], True), (["egg"], False)]


def test_rejected_row_refuses_the_whole_file(owner_api, butter):
    error = send_file(owner_api, "apply", f"{HEADER}Butter,1 kg,9\nSaffron,1 kg,1.234")
    assert error["message"].startswith("Nothing was imported. Row 3: “1.234” can be read in two ways. Choose")
    assert list_costs() == [("Butter", "kg", 8)]


def test_rejected_rows_can_be_left_out(owner_api, butter):
    send_file(owner_api, "apply", f"{HEADER}Butter,1 kg,9\nSaffron,1 kg,ask", skipRejected="true")
    assert list_costs() == [("Butter", "kg", 9)]


def test_new_ingredients_can_be_left_out(owner_api, butter):
    send_file(owner_api, "apply", f"{HEADER}Butter,1 kg,9\nRice,1 kg,2", skipNew="true")
    assert list_costs() == [("Butter", "kg", 9)]


@pytest.mark.parametrize(
    ("rows", "message"),
    [
        ("Butter,1 l,9", "Can’t convert “l” to “kg”"),
        ("Butter,1 kg,0", "no price"),
        ("Butter,1 kg,9\nbutter,5 kg,40", "already on row 2"),
        (",1 kg,9", "no ingredient name"),
        ("Rice,,9", "how much"),
        ("Rice,0.001 g,99999999999", "isn’t a number we can use"),
    ],
)
def test_row_is_rejected_with_its_reason(owner_api, butter, rows, message):
    assert message in send_file(owner_api, "review", HEADER + rows)["rows"][-1]["error"]


def test_supplier_selects_among_ingredients_of_one_name(owner_api, business):
    for supplier in ["Hill", "Vale"]:
        IngredientFactory(business=business, name="Rice", supplier=supplier)
    send_file(owner_api, "apply", f"{HEADER}Rice,1 kg,3", defaultSupplier="vale")
    assert list_costs() == [("Rice", "kg", 2), ("Rice", "kg", 3)]


def test_other_business_is_unchanged(owner_api, other_business):
    rice = IngredientFactory(business=other_business, name="Rice")
    send_file(owner_api, "apply", f"{HEADER}Rice,1 kg,3")
    rice.refresh_from_db()
    assert rice.unit_cost == 2


def test_query_count_does_not_grow_with_rows(owner_api):
    def count_apply_queries(row_count):
        rows = "\n".join(f"Spice {index},1 kg,{row_count}" for index in range(row_count))
        return count_queries(lambda: send_file(owner_api, "apply", HEADER + rows))

    assert count_apply_queries(2) == count_apply_queries(5000)
    assert Ingredient.objects.filter(unit_cost=5000).count() == 5000


@pytest.mark.parametrize("language", LANGUAGE_NAMES)
def test_export_imports_back_unchanged(owner_api, business, language):
    for fields in [
        {"name": "=1+1", "supplier": "@Hill, Ltd", "unit_cost": Decimal("1.125")},
        {"name": "Eggs", "unit": "each", "unit_cost": Decimal("0.266333"), "pack_size": 30, "pack_price": "7.99"},
        {"name": "Saffron", "unit": "g", "unit_cost": None},
        {"name": "Water", "unit": "l", "unit_cost": 0},
        {"name": "Rice", "pack_size": 25},
        {"name": "Rice", "unit_cost": 3},
        {"name": "rice", "unit_cost": 4},
    ]:
        IngredientFactory(business=business, **fields)
    text = export_price_list(business=business, language=language).decode()
    assert send_file(owner_api, "review", text)["counts"] == {"new": 0, "changed": 0, "unchanged": 7, "rejected": 0}


def test_export_keeps_a_formula_as_text(owner_api, business):
    IngredientFactory(business=business, name="=1+1")
    assert owner_api.get("/api/v1/price-list/export").content.decode().splitlines()[1] == "'=1+1,,kg,2,,"
