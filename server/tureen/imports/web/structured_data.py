"""Reads raw schema.org values, because recipe-scrapers turns any yield into servings and section names into steps."""

import re
from collections.abc import Iterator

from tureen.imports.ingredient_line import MAX_LINE_LENGTH
from tureen.imports.parsing.normalization import clean_text
from tureen.imports.parsing.yields import mentions_servings, parse_yield

LINE_BREAK = re.compile(r"\n|<br\s*/?>|</(?:p|li)>", re.IGNORECASE)
HTML_TAG = re.compile(r"</?[a-zA-Z][^<>]*>")


def clean_markup(text: str) -> str:
    return clean_text(HTML_TAG.sub("", clean_text(text)))


def iterate_texts(value: object) -> Iterator[str]:
    """Yield the lines of a string, or of nested lists, HowToSections and HowToSteps, in order."""
    if isinstance(value, str | int | float):
        yield from filter(None, map(clean_markup, LINE_BREAK.split(str(value))))
    elif isinstance(value, list):
        for child in value:
            yield from iterate_texts(child)
    elif isinstance(value, dict):
        yield from iterate_texts(value.get("itemListElement") or value.get("text") or value.get("name"))


def read_yield(recipe_yield: object, language: str) -> int | None:
    """Sites list a bare number beside its description, as in ["2", "2 loaves"]. The description decides."""
    texts = [text[:MAX_LINE_LENGTH] for text in iterate_texts(recipe_yield)]
    text = max(texts, key=lambda text: (mentions_servings(text, language), not text.isdigit()), default="")
    return parse_yield(text, language)
