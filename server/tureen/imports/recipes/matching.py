"""Suggests the price-book ingredient that an imported name refers to."""

import re
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from tureen.imports.allergens import suggest_allergens
from tureen.imports.parsing.normalization import fold_text
from tureen.library.allergens import normalize_allergens

MIN_SHARED_WORDS_SCORE = 88
MIN_SIMILARITY_SCORE = 50


class PriceBookEntry(NamedTuple):
    id: UUID
    name: str
    allergens: list[str]


class Match(NamedTuple):
    entry: PriceBookEntry
    is_exact: bool


def build_match_key(name: str) -> str:
    """Ignore case, accents, punctuation, word order and English plurals."""
    words = re.split(r"[\s,;:()/'’.-]+", fold_text(name))
    return " ".join(sorted(re.sub(r"(?<=..o)es$|(?<=..[^s])s$", "", word) for word in words if word))


def match_names(names: Sequence[str], entries: Sequence[PriceBookEntry]) -> list[Match | None]:
    from rapidfuzz import fuzz, process  # Loaded on first use to keep idle processes small.

    entry_keys = [build_match_key(entry.name) for entry in entries]

    def find_match(name: str) -> Match | None:
        key = build_match_key(name)
        allergens = set(suggest_allergens(name))
        candidates = process.extract(key, entry_keys, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY_SCORE, limit=20)
        for entry_key, _, index in candidates:
            entry = entries[index]
            if entry_key == key:
                return Match(entry, is_exact=True)
            # A similar name must not lose an allergen: "peanut butter" is not "Butter".
            keeps_allergens = allergens.issubset(normalize_allergens(entry.allergens) + suggest_allergens(entry.name))
            if keeps_allergens and fuzz.token_set_ratio(key, entry_key) >= MIN_SHARED_WORDS_SCORE:
                return Match(entry, is_exact=False)
        return None

    return [find_match(name) if name else None for name in names]
