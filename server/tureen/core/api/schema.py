"""OpenAPI generation: verb-and-noun operation IDs, the error response, and required response fields."""

from collections.abc import Iterator
from typing import Any

import inflection
from drf_spectacular import openapi
from drf_spectacular.extensions import OpenApiSerializerFieldExtension

from tureen.core.api.errors import ErrorBodySerializer

VERB_BY_ACTION = {
    "list": "list",
    "retrieve": "get",
    "create": "create",
    "update": "update",
    "partial_update": "update",
    "destroy": "delete",
}


class LocalTimeFieldExtension(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    """Times are local to the business. The standard `time` format requires seconds and a UTC offset."""

    target_class = "rest_framework.fields.TimeField"

    def map_serializer_field(self, auto_schema: Any, direction: Any) -> dict[str, Any]:
        return {"type": "string", "format": "time-local", "pattern": "^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$"}


class AutoSchema(openapi.AutoSchema):
    def get_operation_id(self) -> str:
        """Name a standard action after the view's model (`listRecipes`), and a custom action after its method."""
        view: Any = self.view
        if view.action not in VERB_BY_ACTION:
            return inflection.camelize(view.action, uppercase_first_letter=False)
        noun: str = view.queryset.model.__name__
        return VERB_BY_ACTION[view.action] + (inflection.pluralize(noun) if view.action == "list" else noun)

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorBodySerializer, "response").ref
            operation["responses"]["4XX"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation

    def get_description(self) -> str:  # type: ignore[override]
        """Use the action's docstring only. View docstrings describe the implementation."""
        view: Any = self.view
        return (getattr(view, view.action).__doc__ or "").strip()


def find_component_names(node: object) -> Iterator[str]:
    if isinstance(node, dict):
        if "$ref" in node:
            yield node["$ref"].rpartition("/")[2]
        yield from find_component_names(list(node.values()))
    elif isinstance(node, list):
        for child in node:
            yield from find_component_names(child)


def require_response_fields(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every field of every response component as required, because serializers always emit all their fields."""
    operations = [operation for path in result["paths"].values() for operation in path.values()]
    pending_names = set(find_component_names([operation["responses"] for operation in operations]))
    visited_names: set[str] = set()
    while pending_names:
        name = pending_names.pop()
        visited_names.add(name)
        component = result["components"]["schemas"][name]
        if properties := component.get("properties"):
            component["required"] = sorted(properties)
            for field_schema in properties.values():
                field_schema.pop("readOnly", None)
        pending_names |= set(find_component_names(component)) - visited_names
    return result
