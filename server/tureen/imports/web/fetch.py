"""Downloads a page from a public address, within limits on size, time and redirects."""

import time
from concurrent.futures import ThreadPoolExecutor
from email.message import Message
from typing import Any

import requests
from bs4 import UnicodeDammit
from requests_hardened import Config, HTTPSession
from requests_hardened.ip_filter import InvalidIPAddress
from urllib3.exceptions import HTTPError

from tureen.imports.web.errors import (
    PageTimeoutError,
    PageTooLargeError,
    PageUnavailableError,
    PrivateAddressError,
    TooManyRedirectsError,
)

MAX_PAGE_BYTES = 5 * 1024 * 1024
MAX_REDIRECTS = 5
TIMEOUT_SECONDS = 10
CHUNK_BYTES = 64 * 1024
SESSION_CONFIG = Config(
    ip_filter_enable=True,
    ip_filter_allow_loopback_ips=False,
    never_redirect=False,
    default_timeout=(TIMEOUT_SECONDS, TIMEOUT_SECONDS),
    user_agent_override="Mozilla/5.0 (compatible; Tureen recipe import)",
)


def fetch_page(url: str) -> str:
    # Socket timeouts apply to each read. Waiting on a thread also bounds name resolution and slowly sent headers.
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        return executor.submit(download_page, url, time.monotonic() + TIMEOUT_SECONDS).result(TIMEOUT_SECONDS)
    except (TimeoutError, requests.Timeout) as error:
        raise PageTimeoutError(f"{url=} did not load within {TIMEOUT_SECONDS=}") from error
    except InvalidIPAddress as error:
        raise PrivateAddressError(f"{url=} leads to the non-public address {error}") from error
    except requests.TooManyRedirects as error:
        raise TooManyRedirectsError(f"{url=} exceeds {MAX_REDIRECTS=}") from error
    except (requests.RequestException, HTTPError, ValueError) as error:
        raise PageUnavailableError(f"request to {url=} failed: {error!r}") from error
    finally:
        executor.shutdown(wait=False)


def download_page(url: str, deadline: float) -> str:
    def check_deadline() -> None:
        if time.monotonic() > deadline:
            raise TimeoutError(f"download of {url=} passed {deadline=}")

    def discard_redirect_body(response: requests.Response, **kwargs: Any) -> None:
        if response.is_redirect:
            response.close()  # requests would read the whole body, whatever its size.
            check_deadline()

    with HTTPSession(SESSION_CONFIG) as session:
        session.trust_env = False  # A proxy would resolve the host itself, and .netrc would add credentials.
        session.max_redirects = MAX_REDIRECTS
        with session.get(url, stream=True, hooks={"response": discard_redirect_body}) as response:
            response.raise_for_status()
            content = bytearray()
            while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
                check_deadline()
                content += chunk
                if len(content) > MAX_PAGE_BYTES:
                    raise PageTooLargeError(f"decoded body of {url=} exceeds {MAX_PAGE_BYTES=}")
            return decode_page(bytes(content), response.headers.get("Content-Type", ""))


def decode_page(content: bytes, content_type: str) -> str:
    headers = Message()
    headers["Content-Type"] = content_type
    charsets = [charset for charset in headers.get_charsets() if charset]
    return UnicodeDammit(content, charsets, is_html=True, user_encodings=["utf-8"]).unicode_markup or ""
