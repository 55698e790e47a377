import json
from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from tureen.core.errors import DomainError

MAX_JSON_DEPTH = 32


class BodyTooDeepError(DomainError):
    code = "body_too_deep"
    status_code = 400
    user_message = gettext_lazy("The data is nested too deeply. The limit is 32 levels.")


def exceeds_depth(value: object, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(exceeds_depth(child, max_depth - 1) for child in children)


class LimitedJSONParser(JSONParser):
    """Parses a camelCase body of at most MAX_JSON_DEPTH levels into snake_case data."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        try:
            data = json.load(stream)
            json.dumps(data, ensure_ascii=False).encode()  # Fails for an escaped lone surrogate.
        except RecursionError as error:
            raise BodyTooDeepError("JSON body exceeds the interpreter's recursion limit") from error
        except ValueError as error:
            raise ParseError(_("The data sent isn’t valid JSON.")) from error
        if exceeds_depth(data, MAX_JSON_DEPTH):
            raise BodyTooDeepError(f"JSON body exceeds MAX_JSON_DEPTH={MAX_JSON_DEPTH}")
        return underscoreize(data, **settings.JSON_CAMEL_CASE["JSON_UNDERSCOREIZE"])
