"""A faster serializer base for the rows of long lists.

DRF tests every attribute of every row for being a mapping key or a method. A RowSerializer skips those tests, so its
rows must be objects, and each `source` must name attributes or properties.
"""

from collections.abc import Callable
from functools import cached_property
from operator import attrgetter
from typing import Any, TypeVar

from rest_framework import serializers

RowT = TypeVar("RowT")
Converter = Callable[[Any], Any]


def build_reader(field: "serializers.Field[Any, Any, Any, Any]") -> Converter:
    has_custom_reader = type(field).get_attribute is not serializers.Field.get_attribute or field.source == "*"
    may_cross_null = len(field.source_attrs) > 1 and (field.allow_null or not field.required)
    return field.get_attribute if has_custom_reader or may_cross_null else attrgetter(".".join(field.source_attrs))


class RowSerializer(serializers.Serializer[RowT]):
    @cached_property
    def converters(self) -> list[tuple[str, Converter, Converter]]:
        return [
            (name, build_reader(field), field.to_representation)
            for name, field in self.fields.items()
            if not field.write_only
        ]

    def to_representation(self, instance: RowT) -> dict[str, Any]:
        return {
            name: None if (value := read_value(instance)) is None else format_value(value)
            for name, read_value, format_value in self.converters
        }
