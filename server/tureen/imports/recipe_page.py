from dataclasses import replace

from tureen.core.languages import LANGUAGE_NAMES
from tureen.imports.drafts import RecipeDraft
from tureen.imports.parsing.language_detection import detect_language
from tureen.imports.parsing.line_kinds import count_quantified
from tureen.imports.recipe_text import build_draft
from tureen.imports.web.errors import PageTooComplexError
from tureen.imports.web.structured_data import clean_markup, iterate_texts, read_yield

MAX_ELEMENT_COUNT = 30_000  # Bounds the memory of the parsed tree.


def parse_recipe_page(html: str, url: str) -> RecipeDraft:
    """Read each field from the site's own scraper, else from schema.org data, else from the visible text."""
    # Loaded on first use to keep idle processes small.
    from tureen.imports.web.page_text import find_page_recipe, find_page_title
    from tureen.imports.web.scrapers import call_scraper, create_scraper

    if (element_count := html.count("<") - html.count("</")) > MAX_ELEMENT_COUNT:
        raise PageTooComplexError(f"{element_count=} exceeds {MAX_ELEMENT_COUNT=}")
    scraper = create_scraper(html, url)
    schema = scraper.schema.data
    scraped_texts = call_scraper(scraper.ingredients) or call_scraper(scraper.schema.ingredients) or []
    ingredient_texts = [text for text in map(clean_markup, scraped_texts) if text and not text.endswith(":")]
    language = resolve_page_language(call_scraper(scraper.language) or "")
    language = detect_language(ingredient_texts or list(scraper.soup.stripped_strings), language)
    steps = list(iterate_texts(schema.get("recipeInstructions") or call_scraper(scraper.instructions)))
    yield_portions = read_yield(schema.get("recipeYield"), language)
    # Some sites publish the whole list as one string, or only the ingredients' names.
    is_list_usable = len(ingredient_texts) > 1 and count_quantified(ingredient_texts, language) > 0
    if not is_list_usable or not steps:
        page_recipe = find_page_recipe(scraper.soup, language)
        if not is_list_usable:
            split_texts = list(iterate_texts(schema.get("recipeIngredient")))
            candidates = [ingredient_texts, split_texts, page_recipe.ingredient_texts]
            ingredient_texts = max(candidates, key=lambda texts: count_quantified(texts, language))
        steps = steps or page_recipe.steps
        yield_portions = yield_portions if "recipeYield" in schema else page_recipe.yield_portions
    draft = build_draft(
        name=clean_markup(call_scraper(scraper.title) or "") or find_page_title(scraper.soup),
        ingredient_texts=ingredient_texts,
        steps=steps,
        yield_portions=yield_portions,
        language=language,
    )
    return replace(draft, source_url=url)


def resolve_page_language(language_tag: str) -> str:
    return next((language for language in LANGUAGE_NAMES if language[:2] == language_tag[:2].lower()), "en")
