from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tureen.core.rate_limits import RateLimit, enforce_rate_limit, get_client_address


def test_parallel_attempts_do_not_exceed_the_limit(concurrent_db):
    rate_limit = RateLimit("test", max_count=5, window=timedelta(days=1))
    results = run_concurrently([lambda: enforce_rate_limit(rate_limit, "subject")] * 12)
    assert results.count(None) == 5


@pytest.mark.parametrize(("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "127.0.0.3"), (2, "127.0.0.2")])
def test_client_address_trusts_only_the_configured_proxies(rf, settings, proxy_count, expected_address):
    settings.NUM_PROXIES = proxy_count
    assert get_client_address(rf.get("/", HTTP_X_FORWARDED_FOR="127.0.0.2, 127.0.0.3")) == expected_address
