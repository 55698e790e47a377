"""Loads the words of each language from terms/<language>.toml. Every language also understands the English units."""

import re
import tomllib
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any

from tureen.core.languages import LANGUAGE_NAMES
from tureen.imports.parsing.normalization import fold_text, normalize_text

TERMS_DIRECTORY = Path(__file__).parent / "terms"
# The letters of the scripts that separate words: Latin, Cyrillic, Arabic and Devanagari.
LETTER = r"[a-zß-ɏЀ-ӿء-ي\u0900-\u0963]"
NOT_INSIDE_WORD = f"(?!(?<={LETTER}){LETTER})"
TERM_SEPARATOR = r"[\s.()/-]"
# Short English function words mean something else in other languages.
UNSHARED_WORD_GROUPS = ("qualifiers", "connectors", "range_words")


@dataclass(frozen=True)
class Vocabulary:
    cup_ml: int
    units: dict[str, list[str]]
    numbers: dict[str, list[str]]
    contractions: dict[str, str]
    words: dict[str, list[str]]
    columns: dict[str, list[str]]


@cache
def read_terms(language: str) -> dict[str, Any]:
    return tomllib.loads((TERMS_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def merge_groups(local: dict[str, list[str]], english: dict[str, list[str]]) -> dict[str, list[str]]:
    """Append the English terms, except those that `local` defines."""
    local_terms = {fold_text(term) for terms in local.values() for term in terms}
    return {
        group: local.get(group, []) + [term for term in english.get(group, []) if fold_text(term) not in local_terms]
        for group in english | local
    }


@cache
def load_vocabulary(language: str) -> Vocabulary:
    english = read_terms("en")
    local = read_terms(language) if language in LANGUAGE_NAMES else english
    shared_words = english["words"] | {group: [] for group in UNSHARED_WORD_GROUPS}
    return Vocabulary(
        cup_ml=local["cup_ml"],
        units=merge_groups(local["units"], english["units"]),
        numbers=local["numbers"],
        contractions=local.get("contractions", {}),
        words=merge_groups(local["words"], shared_words),
        columns=merge_groups(local["columns"], english["columns"]),
    )


def build_term_key(term: str) -> str:
    return re.sub(TERM_SEPARATOR, "", fold_text(normalize_text(term)))


def build_terms_pattern(terms: Iterable[str]) -> str:
    """Return a pattern for folded text that matches the longest of `terms`, however its words are punctuated."""
    alternatives = [
        f"{TERM_SEPARATOR}{{0,3}}".join(map(re.escape, term.split()))
        for term in sorted((fold_text(normalize_text(term)) for term in terms), key=len, reverse=True)
    ]
    return f"(?:(?<!{LETTER})(?:{'|'.join(alternatives)}){NOT_INSIDE_WORD})" if alternatives else "(?:(?!))"


@cache
def get_words_pattern(group: str, language: str) -> str:
    return build_terms_pattern(load_vocabulary(language).words[group])


@cache
def get_unit_pattern(language: str) -> str:
    return build_terms_pattern(term for terms in load_vocabulary(language).units.values() for term in terms)


@cache
def get_number_word_pattern(language: str) -> str:
    return build_terms_pattern(term for terms in load_vocabulary(language).numbers.values() for term in terms)


@cache
def get_units_by_key(language: str) -> dict[str, str]:
    return {build_term_key(term): unit for unit, terms in load_vocabulary(language).units.items() for term in terms}


@cache
def get_numbers_by_key(language: str) -> dict[str, Decimal]:
    numbers = load_vocabulary(language).numbers
    return {build_term_key(term): Decimal(value) for value, terms in numbers.items() for term in terms}
