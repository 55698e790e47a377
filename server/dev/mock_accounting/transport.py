"""Routes `requests` calls to the mock providers' views without a socket, for tests and seeding."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from io import BytesIO
from unittest.mock import patch

from django.http import HttpResponse
from django.test import RequestFactory
from django.urls import resolve
from requests import PreparedRequest, Response
from requests.adapters import HTTPAdapter
from urllib3 import HTTPResponse


def call_mock_view(prepared: PreparedRequest) -> HttpResponse:
    headers = {name: str(value) for name, value in prepared.headers.items()}
    request = RequestFactory().generic(str(prepared.method), str(prepared.url), prepared.body or "", headers=headers)
    match = resolve(request.path)
    response: HttpResponse = match.func(request, **match.kwargs)
    return response


@contextmanager
def route_in_process(handler: Callable[[PreparedRequest], HttpResponse] = call_mock_view) -> Iterator[None]:
    def send_request(adapter: HTTPAdapter, prepared: PreparedRequest, **options: object) -> Response:
        response = handler(prepared)
        raw = HTTPResponse(
            BytesIO(response.content), dict(response.headers), response.status_code, preload_content=False
        )
        return adapter.build_response(prepared, raw)

    with patch.object(HTTPAdapter, "send", send_request):
        yield
