"""A faster serializer base for responses.

DRF tests every attribute of every row for being a mapping key or a method. A RowSerializer skips those tests, so its
rows must be objects, and each `source` must name attributes or properties.
"""

from collections.abc import Callable
from copy import copy, deepcopy
from datetime import UTC, datetime
from functools import cached_property
from operator import attrgetter
from typing import Any, ClassVar, TypeAlias, TypeVar

from rest_framework import serializers

RowT = TypeVar("RowT")
Converter = Callable[[Any], Any]
AnyField: TypeAlias = "serializers.Field[Any, Any, Any, Any]"

CONTAINER_FIELD_TYPES = (
    serializers.BaseSerializer,
    serializers.DictField,
    serializers.ListField,
    serializers.ManyRelatedField,
)


def copy_field(field: AnyField) -> AnyField:
    """A deep copy runs the constructor again, which is only needed for child fields that may read the context."""
    return deepcopy(field) if isinstance(field, CONTAINER_FIELD_TYPES) and not is_text_list(field) else copy(field)


def is_text_list(field: AnyField) -> bool:
    return isinstance(field, serializers.ListField) and select_formatter(field.child) is str


def build_reader(field: AnyField) -> Converter:
    has_custom_reader = type(field).get_attribute is not serializers.Field.get_attribute or field.source == "*"
    may_cross_null = len(field.source_attrs) > 1 and (field.allow_null or not field.required)
    return field.get_attribute if has_custom_reader or may_cross_null else attrgetter(".".join(field.source_attrs))


def format_instant(instant: datetime) -> str:
    """Return the same text as DRF's DateTimeField, which looks up the current time zone for every value."""
    return instant.astimezone(UTC).isoformat().replace("+00:00", "Z")


FORMATTERS_BY_FIELD_TYPE: dict[type, Converter] = {
    serializers.BooleanField: bool,
    serializers.CharField: str,
    serializers.DateTimeField: format_instant,
    serializers.IntegerField: int,
    serializers.UUIDField: str,
}


def select_formatter(field: AnyField) -> Converter:
    """Return `field.to_representation`, or a faster function with the same result."""
    if type(field) is serializers.ChoiceField and all(isinstance(choice, str) for choice in field.choices):
        return str
    if is_text_list(field):
        return lambda items: list(map(str, items))
    return FORMATTERS_BY_FIELD_TYPE.get(type(field), field.to_representation)


class RowSerializer(serializers.Serializer[RowT]):
    unbound_fields_by_class: ClassVar[dict[type, dict[str, AnyField]]] = {}

    def get_fields(self) -> dict[str, AnyField]:
        if type(self) not in self.unbound_fields_by_class:
            self.unbound_fields_by_class[type(self)] = super().get_fields()
        return {name: copy_field(field) for name, field in self.unbound_fields_by_class[type(self)].items()}

    @cached_property
    def converters(self) -> list[tuple[str, Converter, Converter]]:
        return [
            (name, build_reader(field), select_formatter(field))
            for name, field in self.fields.items()
            if not field.write_only
        ]

    def to_representation(self, instance: RowT) -> dict[str, Any]:
        return {
            name: None if (value := read_value(instance)) is None else format_value(value)
            for name, read_value, format_value in self.converters
        }
