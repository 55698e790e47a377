import os
import re
import shutil
import subprocess
import sys
from functools import cache

import pytest
from babel.messages.pofile import read_po
from django.conf import settings
from django.utils.translation import to_locale

from tureen.core.languages import LANGUAGE_NAMES

PLACEHOLDER = re.compile(r"%\((\w+)\)")

pytestmark = pytest.mark.parametrize("language", [language for language in LANGUAGE_NAMES if language != "en"])


@cache
def load_catalogue(language, base_directory=settings.BASE_DIR):
    with (base_directory / "locale" / to_locale(language) / "LC_MESSAGES" / "django.po").open("rb") as po_file:
        return read_po(po_file)


def list_messages(catalogue):
    return [message for message in catalogue if message.id]


def get_forms(text):
    return [text] if isinstance(text, str) else list(text)


def get_keys(catalogue):
    return {(message.context, *get_forms(message.id)) for message in list_messages(catalogue)}


@pytest.fixture(scope="module")
def source_keys(tmp_path_factory):
    directory = tmp_path_factory.mktemp("extraction")
    shutil.copytree(settings.BASE_DIR / "tureen", directory / "tureen", ignore=shutil.ignore_patterns("tests", "*.pyc"))
    (directory / "locale").mkdir()
    environment = {name: value for name, value in os.environ.items() if name != "DJANGO_SETTINGS_MODULE"}
    subprocess.run(
        [sys.executable, "-m", "django", "makemessages", "-l", "de"], cwd=directory, env=environment, check=True
    )
    return get_keys(load_catalogue("de", directory))


def test_catalogue_has_exactly_the_messages_of_the_source(language, source_keys):
    assert get_keys(load_catalogue(language)) == source_keys


def test_every_message_is_translated_in_every_plural_form(language):
    catalogue = load_catalogue(language)

    def is_complete(message):
        expected_count = catalogue.num_plurals if message.pluralizable else 1
        return not message.fuzzy and sum(map(bool, get_forms(message.string))) == expected_count

    assert [message.id for message in list_messages(catalogue) if not is_complete(message)] == []


def test_translations_have_the_placeholders_of_the_source(language):
    def has_same_placeholders(message):
        optional_names = {"count", "counter"} if message.pluralizable else set()  # Arabic writes one and two as words.
        expected_names = set(PLACEHOLDER.findall(get_forms(message.id)[-1]))
        return all(
            expected_names - optional_names <= set(PLACEHOLDER.findall(form)) <= expected_names
            for form in get_forms(message.string)
        )

    assert [
        message.id for message in list_messages(load_catalogue(language)) if not has_same_placeholders(message)
    ] == []
