"""Encodes rows as JSON in PostgreSQL, which is several times faster than Django's serializers."""

from collections.abc import Mapping
from typing import Any

from django.db import models
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast

from tureen.operations.export.tables import list_exported_fields


def build_json_object(values: Mapping[str, Combinable]) -> models.Func:
    """Unlike JSONObject, which builds jsonb, keep the order of the keys."""
    arguments = [argument for key, value in values.items() for argument in (models.Value(key), value)]
    return models.Func(*arguments, function="json_build_object", output_field=models.JSONField())


def build_field_expression(field: models.Field[Any, Any]) -> Combinable:
    """Encode a decimal as a string, as the API does, because JSON readers parse a number as a float."""
    value_field = field.output_field if isinstance(field, models.GeneratedField) else field
    is_decimal = isinstance(value_field, models.DecimalField)
    return Cast(field.name, models.TextField()) if is_decimal else models.F(field.name)


def build_record_expression(model: type[models.Model]) -> Cast:
    """Return an expression for the JSON text `{model, pk, fields}` of a row of `model`."""
    fields = [field for field in list_exported_fields(model) if not field.primary_key]
    record: dict[str, Combinable] = {
        "model": models.Value(model._meta.label_lower),
        "pk": models.F("pk"),
        "fields": build_json_object({field.name: build_field_expression(field) for field in fields}),
    }
    return Cast(build_json_object(record), models.TextField())
