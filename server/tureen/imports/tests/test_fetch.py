"""Every request here goes to a server that the test starts on the loopback interface."""

import gzip
import threading
from contextlib import suppress
from dataclasses import replace
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
from requests_hardened import ip_filter, ip_filter_adapter

from tureen.imports.web import errors, fetch


class PageHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        with suppress(ConnectionError):
            self.send_page()

    def send_page(self):
        match self.path.split("/")[1:]:
            case ["redirect", count] if count != "0":
                self.send_body(302, b"", {"Location": f"/redirect/{int(count) - 1}"})
            case ["compressed"]:
                self.send_body(200, gzip.compress(b"a" * (fetch.MAX_PAGE_BYTES + 1)), {"Content-Encoding": "gzip"})
            case ["endless"]:
                self.send_body(200, b"", {})
                while not self.server.has_stopped.wait(0.02):
                    self.wfile.write(b"a")
            case ["endless-redirect"]:
                self.send_body(302, b"a", {"Location": "/page"})
                self.server.has_stopped.wait()
            case ["missing"]:
                self.send_body(404, b"", {})
            case _:
                self.send_body(200, "Борщ".encode("cp1251"), {"Content-Type": "text/html; charset=windows-1251"})

    def send_body(self, status_code, body, headers):
        self.send_response(status_code)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture
def server():
    with ThreadingHTTPServer(("127.0.0.1", 0), PageHandler) as server:
        server.requested_paths = []
        server.has_stopped = threading.Event()
        server.url = f"http://127.0.0.1:{server.server_port}"
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.has_stopped.set()
        server.shutdown()


@pytest.fixture
def allowed_server(server, monkeypatch):
    monkeypatch.setattr(fetch, "SESSION_CONFIG", replace(fetch.SESSION_CONFIG, ip_filter_allow_loopback_ips=True))
    return server


def test_private_address_gets_no_request(server):
    with pytest.raises(errors.PrivateAddressError):
        fetch.fetch_page(f"{server.url}/page")
    assert server.requested_paths == []


def test_redirect_target_is_checked_too(server, monkeypatch):
    def allow_first_request(hostname, port, allow_loopback):
        return ip_filter.filter_host(hostname, port, allow_loopback=allow_loopback or not server.requested_paths)

    monkeypatch.setattr(ip_filter_adapter, "filter_host", allow_first_request)
    with pytest.raises(errors.PrivateAddressError):
        fetch.fetch_page(f"{server.url}/redirect/1")
    assert server.requested_paths == ["/redirect/1"]


@pytest.mark.parametrize("path", ["page", "redirect/5", "endless-redirect"])
def test_returns_the_decoded_page(allowed_server, path):
    assert fetch.fetch_page(f"{allowed_server.url}/{path}") == "Борщ"


@pytest.mark.parametrize(
    ("path", "error_class"),
    [
        ("redirect/6", errors.TooManyRedirectsError),
        ("compressed", errors.PageTooLargeError),
        ("missing", errors.PageUnavailableError),
    ],
)
def test_refuses_an_unusable_response(allowed_server, path, error_class):
    with pytest.raises(error_class):
        fetch.fetch_page(f"{allowed_server.url}/{path}")


def test_timeout_covers_the_whole_download(allowed_server, monkeypatch):
    monkeypatch.setattr(fetch, "TIMEOUT_SECONDS", 0.2)
    with pytest.raises(errors.PageTimeoutError):
        fetch.fetch_page(f"{allowed_server.url}/endless")
