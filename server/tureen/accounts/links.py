"""The emailed links that verify a sign-up, reset a password or accept an invitation."""

from datetime import timedelta
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.accounts.hashing import hash_secret
from tureen.accounts.models import AccountLink
from tureen.core.errors import DomainError
from tureen.core.links import build_public_url
from tureen.core.models import generate_link_token

LIFETIME_BY_PURPOSE = {
    AccountLink.Purpose.SIGN_UP: timedelta(hours=24),
    AccountLink.Purpose.PASSWORD_RESET: timedelta(hours=1),
    AccountLink.Purpose.INVITATION: timedelta(days=7),
}


class LinkExpiredError(DomainError):
    code = "link_expired"
    status_code = 410
    user_message = gettext_lazy("This link no longer works")


def create_link_url(*, purpose: AccountLink.Purpose, email: str, sign_up_details: dict[str, Any] | None = None) -> str:
    """Store an AccountLink and return its URL, the only copy of the token."""
    token = generate_link_token()
    AccountLink.objects.create(
        purpose=purpose,
        token_hash=hash_secret(token),
        email=email,
        sign_up_details=sign_up_details or {},
        expires_at=timezone.now() + LIFETIME_BY_PURPOSE[purpose],
    )
    return build_public_url(f"{purpose}_link", token)


def get_link(*, purpose: AccountLink.Purpose, token: str) -> AccountLink:
    links = AccountLink.objects.filter(purpose=purpose, token_hash=hash_secret(token), expires_at__gt=timezone.now())
    link = links.first()
    if link is None:
        raise LinkExpiredError(f"token matches no unexpired link with purpose={purpose}")
    return link


def list_links(*, email: str) -> QuerySet[AccountLink]:
    return AccountLink.objects.filter(email=email)


def consume_link(link: AccountLink) -> None:
    """Delete every link sent to `link.email`, inside a transaction. Of concurrent calls, only one succeeds."""
    if link not in list_links(email=link.email).select_for_update().order_by("id"):
        raise LinkExpiredError(f"link id={link.id} was already consumed")
    list_links(email=link.email).delete()
