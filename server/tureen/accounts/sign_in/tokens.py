"""The access token and rotating refresh token of a device."""

import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.accounts.authentication import create_access_token
from tureen.accounts.hashing import hash_secret
from tureen.accounts.models import DeviceSession, User
from tureen.core.errors import DomainError

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


class InvalidRefreshTokenError(DomainError):
    code = "unauthenticated"
    status_code = 401
    user_message = gettext_lazy("Please sign in again.")


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def issue_tokens(device_session: DeviceSession) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    device_session.refresh_token_hash = hash_secret(refresh_token)
    device_session.refreshed_at = timezone.now()
    device_session.save()
    return TokenPair(access_token=create_access_token(device_session), refresh_token=refresh_token)


@transaction.atomic
def refresh_tokens(*, refresh_token: str) -> TokenPair:
    """Rotate `refresh_token`. It stays valid until its successor is used, so a lost response can be retried."""
    token_hash = hash_secret(refresh_token)
    device_session = (
        DeviceSession.objects.select_for_update(of=["self"])
        .filter(Q(refresh_token_hash=token_hash) | Q(previous_refresh_token_hash=token_hash))
        .filter(user__is_active=True, refreshed_at__gt=timezone.now() - REFRESH_TOKEN_LIFETIME)
        .first()
    )
    if device_session is None:
        raise InvalidRefreshTokenError("refresh_token matches no active device session")
    device_session.previous_refresh_token_hash = token_hash
    return issue_tokens(device_session)


def revoke_tokens(*, user: User) -> None:
    """Sign `user` out on every device and cancel their sign-ins in progress."""
    user.device_sessions.all().delete()
    user.login_challenges.all().delete()
