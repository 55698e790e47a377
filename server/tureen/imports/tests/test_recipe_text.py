import pytest

from tureen.imports.drafts import NoRecipeError
from tureen.imports.parsing.yields import parse_yield
from tureen.imports.recipe_text import TooManyLinesError, parse_recipe_text
from tureen.imports.tests.drafts import list_original_texts


def list_ingredient_texts(*lines):
    return list_original_texts(parse_recipe_text("\n".join(lines), "en"))


def test_reads_title_yield_ingredients_and_steps():
    text = "Leek soup\nServes 6\nIngredients\n2 leeks\nFor the garnish:\nChives\nMethod\n1. Sweat the leeks.\n2. Blend."
    draft = parse_recipe_text(text, "en")
    assert (draft.name, draft.yield_portions, draft.steps) == ("Leek soup", 6, ["Sweat the leeks.", "Blend."])
    assert [line.name for line in draft.lines] == ["leeks", "Chives"]


def test_finds_the_list_without_headings():
    texts = list_ingredient_texts("Toast", "Prep time: 5 minutes", "2 eggs", "Salt", "Beat well.", "Serve hot.")
    assert texts == ["2 eggs", "Salt"]


def test_first_ingredient_can_lack_a_quantity():
    assert list_ingredient_texts("Tart", "By Ann Lee", "Puff pastry", "2 eggs") == ["Puff pastry", "2 eggs"]


def test_nutrition_figures_are_not_ingredients():
    assert list_ingredient_texts("Toast", "2 eggs", "Nutrition", "Fat 10 g") == ["2 eggs"]


def test_quantity_in_a_short_instruction_is_not_an_ingredient():
    texts = list_ingredient_texts(
        "Rice", "1 cup rice", "Rinse the rice until the water runs clear.", "Add 2 cups water."
    )
    assert texts == ["1 cup rice"]


@pytest.mark.parametrize(
    ("user_language", "text"), [("en", "1.000 g Mehl\n2 EL Öl"), ("de", "1,000 g flour\n2 tbsp oil")]
)
def test_recipe_is_read_in_its_own_language(user_language, text):
    lines = parse_recipe_text(text, user_language).lines
    assert [(line.quantity, line.unit) for line in lines] == [(1000, "g"), (2, "tbsp")]


def test_text_without_ingredients_is_refused():
    with pytest.raises(NoRecipeError):
        parse_recipe_text("Dear Ann,\nThank you for the lovely evening last week.", "en")


def test_more_than_200_ingredients_are_refused():
    with pytest.raises(TooManyLinesError):
        parse_recipe_text("2 eggs\n" * 201, "en")


@pytest.mark.parametrize(
    ("text", "expected"),
    [("Makes 4 dozen", 48), ("1.5 litres", None), ("", None), ("Serves 4-6", None), ("2 loaves (16 servings)", 16)],
)
def test_yield_is_never_guessed(text, expected):
    assert parse_yield(text, "en") == expected
