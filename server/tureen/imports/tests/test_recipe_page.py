import json

import pytest

from tureen.imports.drafts import NoRecipeError
from tureen.imports.recipe_page import parse_recipe_page
from tureen.imports.tests.drafts import list_original_texts
from tureen.imports.web.errors import PageTooComplexError

URL = "https://recipes.example/scones"


def parse_structured_page(body="", **fields):
    recipe = {"@context": "https://schema.org", "@type": ["Recipe", "NewsArticle"], "name": "Tea &amp; scones"}
    data = json.dumps({**recipe, "recipeIngredient": ["500 g flour", "2 eggs"], **fields})
    return parse_recipe_page(f'<html><script type="application/ld+json">{data}</script>{body}</html>', URL)


def build_section(*steps):
    elements = [{"@type": "HowToStep", "text": step} for step in steps]
    return {"@type": "HowToSection", "name": "Section", "itemListElement": elements}


def test_reads_structured_data():
    draft = parse_structured_page()
    assert (draft.name, draft.source_url, list_original_texts(draft)) == (
        "Tea & scones",
        URL,
        ["500 g flour", "2 eggs"],
    )


def test_sections_become_ordered_steps():
    sections = [build_section("Sift.", "Rub."), build_section("Roll.", "Cut.", "Bake.")]
    assert parse_structured_page(recipeInstructions=sections).steps == ["Sift.", "Rub.", "Roll.", "Cut.", "Bake."]


@pytest.mark.parametrize(
    ("recipe_yield", "expected"),
    [("Makes 4 dozen", 48), ("1.5 litres", None), (None, None), (6, 6), (["2", "2 loaves"], None)],
)
def test_yield_is_read_from_the_raw_value(recipe_yield, expected):
    assert parse_structured_page(recipeYield=recipe_yield).yield_portions == expected


@pytest.mark.parametrize(
    "markup",
    [
        "<h2>Ingredients</h2><ul><li><b>500 g</b> flour</li><li>2 eggs</li><li>Salt</li></ul>",
        "<p><strong>Ingredients:</strong><br>500 g flour<br>2 eggs<br>Salt</p>",
        "<h3>Ingredients</h3><table><tr><td>500 g</td><td>flour</td></tr><tr><td>2</td><td>eggs</td></tr>"
        "<tr><td></td><td>Salt</td></tr></table>",
        '<div class="ingredients"><div><div>500 g</div><div>flour</div></div><div>2 eggs</div><div>Salt</div></div>',
        '<p itemprop="ingredients">500 g flour</p><p itemprop="ingredients">2 eggs</p>'
        '<p itemprop="ingredients">Salt</p>',
    ],
)
def test_reads_a_page_without_structured_data(markup):
    step = "Mix everything together, then bake for 12 minutes."
    html = f"<title>Scones | A blog</title><h1>Scones</h1>{markup}<h2>Method</h2><ol><li>{step}</li></ol><p>3 likes</p>"
    draft = parse_recipe_page(html, URL)
    assert (draft.name, list_original_texts(draft), draft.steps) == (
        "Scones",
        ["500 g flour", "2 eggs", "Salt"],
        [step],
    )


def test_visible_list_replaces_structured_names_without_quantities():
    body = "<h2>Ingredients</h2><ul><li>250 g oats</li><li>1 l milk</li></ul>"
    assert list_original_texts(parse_structured_page(body, recipeIngredient=["oats", "milk"])) == [
        "250 g oats",
        "1 l milk",
    ]


@pytest.mark.parametrize("html", ["", "<h1>News</h1><p>5 things happened today.</p>"])
def test_page_without_a_recipe_is_refused(html):
    with pytest.raises(NoRecipeError):
        parse_recipe_page(html, URL)


def test_page_with_too_many_elements_is_refused():
    with pytest.raises(PageTooComplexError):
        parse_recipe_page("<br>" * 30_001, URL)
