"""Discovers the models and fields that hold a business's data, so that a new model is exported without registration."""

import re
from typing import Any

from django.apps import apps
from django.db import models
from encrypted_fields.fields import EncryptedFieldMixin

from tureen.accounts.models import Business, DeviceSession, LoginChallenge
from tureen.documents.models import DraftPdf

OMITTED_MODELS = (DeviceSession, LoginChallenge, DraftPdf)  # Credentials and a cache.
SECRET_FIELD_NAME_PATTERN = re.compile("password|token|secret")


def find_business_lookup(model: type[models.Model]) -> str | None:
    """Return the shortest lookup from `model` to its Business's ID through required foreign keys, if there is one."""
    if model is Business:
        return "id"
    lookups = [
        f"{field.name}__{parent_lookup}"
        for field in model._meta.fields
        if isinstance(field, models.ForeignKey) and not field.null
        if (parent_lookup := find_business_lookup(field.target_field.model))
    ]
    return min(lookups, key=lambda lookup: lookup.count("__"), default=None)


def list_business_querysets(business: Business) -> list[models.QuerySet[Any]]:
    return [
        model._base_manager.filter(**{lookup: business.id}).order_by()
        for model in apps.get_models(include_auto_created=True)
        if model not in OMITTED_MODELS and (lookup := find_business_lookup(model))
    ]


def list_exported_fields(model: type[models.Model]) -> list[models.Field[Any, Any]]:
    return [
        field
        for field in model._meta.fields
        if not isinstance(field, EncryptedFieldMixin) and not SECRET_FIELD_NAME_PATTERN.search(field.name)
    ]
