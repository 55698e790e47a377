from decimal import Decimal
from http import HTTPStatus
from typing import Any

import requests

from tureen.accounting.errors import ProviderUnavailableError, RateLimitedError

TIMEOUT_SECONDS = (5, 20)  # Connect, read.
DEFAULT_RETRY_AFTER_SECONDS = 60


def send_http_request(provider: str, method: str, url: str, **options: Any) -> requests.Response:
    try:
        response = requests.request(method, url, timeout=TIMEOUT_SECONDS, allow_redirects=False, **options)
    except requests.RequestException as error:
        raise ProviderUnavailableError(f"{method} raised {type(error).__name__}", provider=provider) from error
    return require_available(provider, response)


def require_available(provider: str, response: requests.Response) -> requests.Response:
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        retry_after = response.headers.get("Retry-After", "")
        seconds = int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
        raise RateLimitedError(provider=provider, retry_after_seconds=seconds)
    if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise ProviderUnavailableError(f"HTTP {response.status_code}", provider=provider)
    return response


def parse_json(provider: str, response: requests.Response) -> Any:
    """Return the body with exact decimals, or an empty object for a refusal that is not JSON."""
    try:
        return response.json(parse_float=Decimal)
    except requests.JSONDecodeError as error:
        if not response.ok:
            return {}
        raise ProviderUnavailableError(f"HTTP {response.status_code} body is not JSON", provider=provider) from error
