"""JSON logs without secrets or personal data: URL patterns replace paths, and only listed fields are written."""

import json
import logging
import time
import traceback
from collections.abc import Callable
from datetime import UTC, datetime

from django.http import HttpRequest, HttpResponseBase

REQUEST_FIELDS = ["method", "route", "status_code", "duration_ms"]

request_logger = logging.getLogger("tureen.requests")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **{name: getattr(record, name) for name in REQUEST_FIELDS if hasattr(record, name)},
        }
        if isinstance(request := getattr(record, "request", None), HttpRequest):
            entry["message"] = f"{request.method} {get_route(request)} failed"  # Django's message has the path.
        if record.exc_info and record.exc_info[0]:
            # An exception's message is omitted, because a database error quotes the values of the row.
            entry["exception"] = record.exc_info[0].__name__
            entry["traceback"] = traceback.format_tb(record.exc_info[2])
        return json.dumps(entry)


def get_route(request: HttpRequest) -> str:
    """Return the URL pattern of `request`. The path of a client or guest link contains its token."""
    return f"/{request.resolver_match.route}" if request.resolver_match else "unmatched"


class RequestLogMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        start_time = time.perf_counter()
        response = self.get_response(request)
        fields = {
            "method": request.method,
            "route": get_route(request),
            "status_code": response.status_code,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
        }
        request_logger.info("request", extra=fields)
        return response
