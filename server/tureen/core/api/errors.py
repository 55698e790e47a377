"""Converts every expected exception to the `{code, message, fieldErrors}` response."""

from collections.abc import Iterator
from typing import Any

from django.core import exceptions as django_exceptions
from django.http import Http404
from django.utils.translation import gettext as _
from djangorestframework_camel_case.util import camelize
from rest_framework import exceptions, serializers, status
from rest_framework.response import Response

from tureen.core.errors import BODY_TOO_LARGE_MESSAGE, DomainError

EMPTY_VALUE_MESSAGES = (
    serializers.CharField.default_error_messages["blank"],
    serializers.Field.default_error_messages["null"],
)


class FieldErrorSerializer(serializers.Serializer[Any]):
    field = serializers.CharField(help_text="Path of the input, such as `lines[0].qty`. Empty for the whole body.")
    message = serializers.CharField()


class ErrorBodySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = FieldErrorSerializer(many=True)


def reword_empty_value_message(message: str) -> str:
    """Replace DRF's "may not be blank" and "may not be null"."""
    return _("Fill in this field.") if message in EMPTY_VALUE_MESSAGES else message


def flatten_field_errors(detail: Any, path: str = "") -> Iterator[dict[str, str]]:
    if isinstance(detail, dict):
        for key, value in detail.items():
            suffix = f"[{key}]" if isinstance(key, int) else f".{key}"
            yield from flatten_field_errors(value, path if key == "nonFieldErrors" else path + suffix)
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            yield from flatten_field_errors(value, path if isinstance(value, str) else f"{path}[{index}]")
    else:
        yield {"field": path.removeprefix("."), "message": reword_empty_value_message(str(detail))}


def build_error_response(
    status_code: int, code: str, message: object, field_errors: list[dict[str, str]] | None = None
) -> Response:
    return Response({"code": code, "message": str(message), "field_errors": field_errors or []}, status=status_code)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    match error:
        case DomainError():
            return build_error_response(error.status_code, error.code, error.user_message)
        case exceptions.ValidationError() | django_exceptions.ValidationError():
            field_errors = list(flatten_field_errors(camelize(serializers.as_serializer_error(error))))
            message = field_errors[0]["message"]
            return build_error_response(status.HTTP_422_UNPROCESSABLE_ENTITY, "invalid_input", message, field_errors)
        case django_exceptions.RequestDataTooBig():
            return build_error_response(
                status.HTTP_413_REQUEST_ENTITY_TOO_LARGE, "body_too_large", BODY_TOO_LARGE_MESSAGE
            )
        case Http404() | django_exceptions.ObjectDoesNotExist():
            return build_error_response(status.HTTP_404_NOT_FOUND, "not_found", _("We couldn’t find that"))
        case exceptions.PermissionDenied():
            return build_error_response(status.HTTP_403_FORBIDDEN, "forbidden", _("Not available"))
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            response = build_error_response(status.HTTP_401_UNAUTHORIZED, "unauthenticated", _("Please sign in again."))
            response["WWW-Authenticate"] = "Bearer"
            return response
        case exceptions.APIException():
            return build_error_response(error.status_code, error.default_code, error.detail)
    return None
