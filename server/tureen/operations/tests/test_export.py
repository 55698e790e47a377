import io
import json
from decimal import Decimal
from zipfile import ZipFile

from django.apps import apps
from django.db import models
from django.test.utils import isolate_apps
from encrypted_fields.fields import EncryptedTextField

from tureen.accounts.tests.factories import UserFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.library.tests.factories import IngredientFactory
from tureen.media.tests.factories import MediaFileFactory
from tureen.operations.export.tables import list_business_querysets, list_exported_fields


def download_entries(api):
    with ZipFile(io.BytesIO(api.get("/api/v1/business/export").getvalue())) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def test_export_has_the_rows_of_the_callers_business_only(business, other_business, owner_api):
    GuestFactory(business=business, name="ليلى")
    GuestFactory(business=other_business)
    entries = download_entries(owner_api)
    assert [row["fields"]["name"] for row in json.loads(entries["data/guests.guest.json"])] == ["ليلى"]
    assert str(other_business.id).encode() not in b"".join(entries.values())


def test_export_encodes_decimals_as_strings_and_arrays_as_lists(business, owner_api):
    ingredient = IngredientFactory(business=business, unit_cost=Decimal("0.1"), allergens=["egg", "milk"])
    [row] = json.loads(download_entries(owner_api)["data/library.ingredient.json"])
    assert (row["model"], row["pk"]) == ("library.ingredient", str(ingredient.id))
    assert (row["fields"]["unit_cost"], row["fields"]["allergens"]) == ("0.100000", ["egg", "milk"])


def test_export_has_the_stored_files_of_the_callers_business_only(business, owner_api):
    photo = MediaFileFactory(business=business)
    MediaFileFactory()
    files = {name: content for name, content in download_entries(owner_api).items() if name.startswith("files/")}
    assert files == {f"files/{photo.file.name}": photo.read_content()}


def test_export_has_no_password_hash_or_token(business, owner, owner_api):
    guest = GuestFactory(business=business)
    link_tokens = [value for row in (guest, guest.event) for name, value in vars(row).items() if "token" in name]
    password_hash = UserFactory(business=business, password="a password").password
    secrets = [*link_tokens, password_hash, owner.device_sessions.get().refresh_token_hash]
    content = b"".join(download_entries(owner_api).values()).decode()
    assert link_tokens
    assert [secret for secret in secrets if secret in content] == []


@isolate_apps("tureen.operations")
def test_encrypted_field_is_not_exported():
    class Connection(models.Model):
        credentials = EncryptedTextField()

        class Meta:
            app_label = "operations"

    assert [field.name for field in list_exported_fields(Connection)] == ["id"]


def test_only_credential_cache_and_infrastructure_models_are_omitted(business):
    exported_models = {queryset.model for queryset in list_business_querysets(business)}
    project_models = {model for model in apps.get_models() if model.__module__.startswith("tureen.")}
    assert {model.__name__ for model in project_models - exported_models} == {
        "AccountLink",
        "CompletedJob",
        "DeviceSession",
        "DraftPdf",
        "EventFigures",
        "IdempotencyRecord",
        "LoginChallenge",
        "OutgoingEmail",
        "PendingChange",
        "RateLimitCounter",
        "StoredCosting",
    }
