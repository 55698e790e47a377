from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


@lru_cache(maxsize=4096)
def camelize_key(key: str) -> str:
    [camel_key] = camelize({key: None})
    return str(camel_key)


def camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            camelize_key(key): camelize_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            for key, value in data.items()
        }
    return list(map(camelize_keys, data)) if isinstance(data, CONTAINER_TYPES) else data


class CamelCaseJSONRenderer(JSONRenderer):
    """Converts each distinct key once. The library's renderer runs a regular expression on every key of every row."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return bytes(super().render(camelize_keys(data), *args, **kwargs))
