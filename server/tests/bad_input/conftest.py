import socket

import pytest

from dev.mock_accounting.transport import call_mock_view, route_in_process
from tests.bad_input.sample_rows import SampleRows
from tureen.imports.web import fetch

RECIPE_HTML = "<h1>Soup</h1><h2>Ingredients</h2><ul><li>2 kg leeks</li><li>1 l stock</li></ul>"


@pytest.fixture(autouse=True)
def disable_network(db, monkeypatch):
    """Keep generated URLs and calls to the accounting providers inside the process."""

    def fail_lookup(*args, **kwargs):
        raise socket.gaierror("name resolution is disabled in this test")

    monkeypatch.setattr(fetch, "download_page", lambda url, deadline: RECIPE_HTML)
    monkeypatch.setattr(socket, "getaddrinfo", fail_lookup)
    with route_in_process(call_mock_view):
        yield


@pytest.fixture
def sample_rows(owner):
    return SampleRows(owner)
