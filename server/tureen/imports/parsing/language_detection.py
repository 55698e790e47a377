import re
from collections.abc import Sequence
from functools import cache

from tureen.core.languages import LANGUAGE_NAMES
from tureen.imports.parsing.normalization import fold_text, is_wide_character, normalize_text
from tureen.imports.parsing.vocabulary import build_terms_pattern, load_vocabulary

SAMPLE_LENGTH = 5000


@cache
def compile_evidence_pattern(language: str) -> re.Pattern[str]:
    vocabulary = load_vocabulary(language)
    terms = [term for terms in vocabulary.units.values() for term in terms] + vocabulary.words["servings"]
    leading_units = build_terms_pattern(term for term in terms if len(term) > 1 and is_wide_character(term[0]))
    headings = build_terms_pattern(vocabulary.words["ingredient_headings"] + vocabulary.words["method_headings"])
    return re.compile(rf"\d ?{build_terms_pattern(terms)}|{leading_units}\d|^{headings}", re.MULTILINE)


def detect_language(lines: Sequence[str], expected_language: str) -> str:
    """Return the language whose units and headings match most of `lines`, preferring `expected_language` in a tie."""
    sample = "\n".join(fold_text(normalize_text(line)) for line in "\n".join(lines)[:SAMPLE_LENGTH].splitlines())

    def count_matches(language: str) -> int:
        return len(compile_evidence_pattern(language).findall(sample))

    language = max([expected_language, *LANGUAGE_NAMES], key=count_matches)
    # Every vocabulary includes the English terms, so English never has the most matches.
    has_english_terms = re.search(r"\b(?:cups?|tbsp|tsp|(?:table|tea)spoons?|ounces?|pounds?|serves)\b", sample)
    return "en" if has_english_terms and count_matches("en") == count_matches(language) else language
