"""Finds the allergens that a dietary note mentions, in any of the supported languages or a mixture of them."""

import re
from collections.abc import Iterator
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

from tureen.guests.allergens.normalization import remove_diacritics, split_tokens
from tureen.guests.allergens.terms import Vocabulary, load_vocabulary

CACHE_SIZE = 16_384  # Holds the notes of three events of 5,000 guests.
MIN_LENGTH_FOR_ONE_EDIT = 5
MIN_LENGTH_FOR_TWO_EDITS = 9
WORD_PATTERN = re.compile(r"\S+")


class TermMatch(NamedTuple):
    start: int
    end: int
    allergens: frozenset[str]


@lru_cache(maxsize=CACHE_SIZE)
def detect_allergens(text: str) -> frozenset[str]:
    """Return the codes of the allergens that `text` mentions. Negation is ignored: "fish is fine" mentions fish."""
    vocabulary = load_vocabulary()
    normalized_text = remove_diacritics(" ".join(mask_false_friends(split_tokens(text), vocabulary)))
    allergens: set[str] = set()
    matched_indexes: set[int] = set()
    for match in find_longest_matches(normalized_text, vocabulary):
        # A term inside a longer one does not count: "butter" in "peanut butter", "Nuss" in "Muskatnuss".
        if match.end - 1 not in matched_indexes:
            allergens |= match.allergens
            matched_indexes.update(range(match.start, match.end))
    for word in WORD_PATTERN.finditer(normalized_text):
        if word.start() not in matched_indexes:
            allergens |= match_misspelling(word[0])
    return frozenset(allergens)


def mask_false_friends(tokens: list[str], vocabulary: Vocabulary) -> list[str]:
    """Replace each word that is ordinary in a language of the note, unless it is an allergen in another of them."""
    if vocabulary.false_friends_by_word.keys().isdisjoint(tokens):
        return tokens
    languages = {
        language for token in tokens for language in vocabulary.languages_by_marker.get(remove_diacritics(token), [])
    }

    def is_false_friend(previous_token: str, token: str) -> bool:
        return f"{previous_token} {token}" not in vocabulary.terms_by_spelling and any(
            entry.ordinary_language in languages and entry.allergen_language not in languages
            for entry in vocabulary.false_friends_by_word.get(token, [])
        )

    return ["_" if is_false_friend(previous, token) else token for previous, token in pairwise(["", *tokens])]


def find_longest_matches(text: str, vocabulary: Vocabulary) -> Iterator[TermMatch]:
    """Yield the longest term that starts at each index of the normalized `text`, in order."""
    for start in range(len(text)):
        longest_match = None
        end = start + 1
        while end <= len(text) and (spelling := text[start:end]) in vocabulary.spelling_prefixes:
            if terms := vocabulary.terms_by_spelling.get(spelling):
                prefix, suffix = text[:start].rpartition(" ")[2], text[end:].partition(" ")[0]
                if allergen_sets := [term.allergens for term in terms if term.accepts_affixes(prefix, suffix)]:
                    longest_match = TermMatch(start, end, frozenset().union(*allergen_sets))
            end += 1
        if longest_match:
            yield longest_match


@lru_cache(maxsize=CACHE_SIZE)
def match_misspelling(word: str) -> frozenset[str]:
    """Return the allergens of the `~` terms that `word` is a typing error away from."""
    from rapidfuzz.distance import OSA  # Loaded on first use to keep idle processes small.

    vocabulary = load_vocabulary()
    if len(word) < MIN_LENGTH_FOR_ONE_EDIT:
        return frozenset()
    max_distance = 1 if len(word) < MIN_LENGTH_FOR_TWO_EDITS else 2
    return frozenset(
        allergen
        for spelling in vocabulary.fuzzy_spellings_by_initial.get(word[0], [])
        if OSA.distance(word, spelling, score_cutoff=max_distance) <= max_distance
        for term in vocabulary.terms_by_spelling[spelling]
        for allergen in term.allergens
    )
