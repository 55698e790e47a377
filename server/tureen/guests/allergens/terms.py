"""Loads the files in `vocabulary/`, one per language. docs/allergens.md describes their format."""

import itertools
import re
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path
from typing import Any, NamedTuple

from tureen.guests.allergens.normalization import normalize_text
from tureen.library.allergens import Allergen

VOCABULARY_DIRECTORY = Path(__file__).parent / "vocabulary"
ALTERNATIVES_PATTERN = re.compile(r"\((.*?)\)")


class Term(NamedTuple):
    allergens: frozenset[str]  # Empty for a look-alike, such as "coconut milk".
    prefixes: frozenset[str] | None  # What may precede the term in the same word. None allows anything.
    suffixes: frozenset[str] | None

    def accepts_affixes(self, prefix: str, suffix: str) -> bool:
        return (self.prefixes is None or prefix in self.prefixes) and (self.suffixes is None or suffix in self.suffixes)


class FalseFriend(NamedTuple):
    """For "soy", `ordinary_language` is Spanish ("I am") and `allergen_language` is English."""

    ordinary_language: str
    allergen_language: str


@dataclass
class Vocabulary:
    terms_by_spelling: dict[str, list[Term]] = field(default_factory=dict)
    spelling_prefixes: set[str] = field(default_factory=set)
    fuzzy_spellings_by_initial: dict[str, list[str]] = field(default_factory=dict)
    languages_by_marker: dict[str, list[str]] = field(default_factory=dict)
    false_friends_by_word: dict[str, list[FalseFriend]] = field(default_factory=dict)

    def add_term(self, spelling: str, term: Term, *, is_fuzzy: bool) -> None:
        self.terms_by_spelling.setdefault(spelling, []).append(term)
        self.spelling_prefixes.update(itertools.accumulate(spelling))
        if is_fuzzy:
            self.fuzzy_spellings_by_initial.setdefault(spelling[0], []).append(spelling)

    def add_language(self, language: str, content: dict[str, Any]) -> None:
        for marker in content.get("markers", []):
            self.languages_by_marker.setdefault(normalize_text(marker), []).append(language)
        for allergen_language, words in content.get("false_friends", {}).items():
            for word in words:
                self.false_friends_by_word.setdefault(word, []).append(FalseFriend(language, allergen_language))
        transliterations = str.maketrans(content.get("transliterations", {}))
        for pattern, term in parse_terms(content):
            for spelling in expand_pattern(pattern) | expand_pattern(pattern.translate(transliterations)):
                self.add_term(spelling, term, is_fuzzy=pattern.endswith("~"))


def expand_pattern(pattern: str) -> set[str]:
    """Return the normalized spellings of `pattern`: `lasagn(a|e)` gives `lasagna` and `lasagne`."""
    parts = [part.split("|") for part in ALTERNATIVES_PATTERN.split(pattern.strip("*~"))]
    return {normalize_text("".join(combination)) for combination in itertools.product(*parts)}


def parse_allergens(key: str) -> frozenset[str]:
    return frozenset() if key == "none" else frozenset(Allergen(code).value for code in key.split("+"))


def parse_terms(content: dict[str, Any]) -> Iterator[tuple[str, Term]]:
    prefixes = frozenset(["", *map(normalize_text, content.get("prefixes", []))])
    suffixes = frozenset(["", *map(normalize_text, content.get("suffixes", []))])
    for section in ("words", "fragments"):
        for key, patterns in content.get(section, {}).items():
            allergens = parse_allergens(key)
            for pattern in patterns:
                has_open_start = section == "fragments" or pattern.startswith("*")
                has_open_end = section == "fragments" or pattern.endswith("*")
                yield pattern, Term(allergens, None if has_open_start else prefixes, None if has_open_end else suffixes)


@cache
def load_vocabulary() -> Vocabulary:
    vocabulary = Vocabulary()
    for path in sorted(VOCABULARY_DIRECTORY.glob("*.toml")):
        vocabulary.add_language(path.stem, tomllib.loads(path.read_text(encoding="utf-8")))
    return vocabulary
