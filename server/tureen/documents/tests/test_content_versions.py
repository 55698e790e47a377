from datetime import UTC, datetime
from decimal import Decimal
from importlib import import_module
from zoneinfo import ZoneInfo

import pytest
from django.apps import apps
from django.core.management import call_command

from tureen.accounts.models import Business
from tureen.crm.models import Client
from tureen.documents.content_versions import hash_content
from tureen.documents.models import Document
from tureen.documents.tests.sending import deliver_document, get_detail
from tureen.events.models import Event
from tureen.events.tests.factories import EventDishFactory
from tureen.library.models import Recipe

version_migration = import_module("tureen.documents.migrations.0002_content_versions_from_data")


@pytest.fixture
def is_outdated(owner_api, event, contract):
    """Send the contract, and return a function that reads its flag."""
    EventDishFactory(event=event)
    deliver_document(owner_api, contract)
    return lambda: get_detail(owner_api, contract)["isOutdated"]


def upgrade_from_html_hashes():
    Document.objects.update(content_version="0" * 64)
    version_migration.mark_versions_pending(apps, None)
    call_command("migrate", verbosity=0)


@pytest.mark.parametrize(
    ("model", "values"),
    [
        (Event, {"venue": "The Boathouse"}),
        (Event, {"price_per_head": 99}),
        (Recipe, {"name": "Miso hake"}),
        (Client, {"city": "Galway"}),
        (Client, {"language": "de"}),
        (Business, {"contract_terms": "Corkage is extra."}),
    ],
)
def test_printed_value_outdates_a_document(is_outdated, model, values):
    model.objects.update(**values)
    assert is_outdated()


def test_new_template_outdates_nothing(is_outdated, settings, tmp_path):
    (tmp_path / "pdf").mkdir()
    (tmp_path / "pdf" / "base.html").write_text("A new layout")
    settings.TEMPLATES = [{**settings.TEMPLATES[0], "DIRS": [tmp_path]}]
    assert not is_outdated()


def test_new_wording_of_the_default_terms_outdates_nothing(is_outdated, monkeypatch):
    monkeypatch.setattr("tureen.documents.quotes.types.get_default_contract_terms", lambda: "New wording")
    assert not is_outdated()


def test_upgrade_outdates_nothing(is_outdated):
    upgrade_from_html_hashes()
    assert not is_outdated()


def test_change_after_the_upgrade_outdates_a_document(is_outdated):
    upgrade_from_html_hashes()
    Event.objects.update(venue="The Boathouse")
    assert is_outdated()


def test_document_with_an_old_price_stays_outdated_after_the_upgrade(is_outdated):
    Event.objects.update(price_per_head=99)
    upgrade_from_html_hashes()
    assert is_outdated()


@pytest.mark.parametrize(
    ("value", "equal_value"),
    [
        (Decimal("12.5"), Decimal("12.500")),
        (datetime(2027, 7, 1, 12, tzinfo=UTC), datetime(2027, 7, 1, 13, tzinfo=ZoneInfo("Europe/Dublin"))),
    ],
)
def test_equal_values_have_the_same_hash(value, equal_value):
    assert hash_content({"value": value}) == hash_content({"value": equal_value})
