"""Fixed-window rate limits, counted in PostgreSQL so that every process shares them."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError
from tureen.core.models import RateLimitCounter


class RateLimitExceededError(DomainError):
    code = "rate_limited"
    status_code = 429
    user_message = gettext_lazy("Too many attempts. Wait a few minutes and try again.")


@dataclass(frozen=True)
class RateLimit:
    scope: str
    max_count: int
    window: timedelta


def enforce_rate_limit(rate_limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, an address or an account. Call it outside a transaction that may roll back."""
    now = timezone.now()
    window_index = int(now.timestamp() // rate_limit.window.total_seconds())
    key = hashlib.sha256(f"{rate_limit.scope}:{subject}:{window_index}".encode()).hexdigest()
    counter = RateLimitCounter(key=key, expires_at=now + rate_limit.window)
    RateLimitCounter.objects.bulk_create([counter], ignore_conflicts=True)
    if not RateLimitCounter.objects.filter(key=key, count__lt=rate_limit.max_count).update(count=F("count") + 1):
        raise RateLimitExceededError(f"scope={rate_limit.scope} exceeded max_count={rate_limit.max_count}")


def get_client_address(request: HttpRequest) -> str:
    """Return the caller's IP address, trusting only the X-Forwarded-For entries that NUM_PROXIES proxies appended."""
    forwarded_addresses = request.headers.get("X-Forwarded-For", "").replace(",", " ").split()
    if 0 < settings.NUM_PROXIES <= len(forwarded_addresses):
        return forwarded_addresses[-settings.NUM_PROXIES]
    return str(request.META["REMOTE_ADDR"])
