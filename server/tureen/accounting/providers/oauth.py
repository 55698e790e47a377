from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from typing import Any

import requests
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from tureen.accounting.errors import ProviderUnavailableError, ReconnectRequiredError
from tureen.accounting.models import AccountingConnection
from tureen.accounting.providers.http import TIMEOUT_SECONDS, require_available
from tureen.core.links import build_public_url

EXPIRY_MARGIN = timedelta(minutes=1)
TOKEN_FIELDS = ["access_token", "refresh_token", "access_token_expires_at"]


@dataclass(frozen=True)
class ProviderConfig:
    client_id: str
    client_secret: str
    scope: str
    authorization_url: str
    token_url: str
    revocation_url: str
    api_url: str

    @property
    def has_credentials(self) -> bool:
        return bool(self.client_id and self.client_secret)


def get_provider_config(provider: str) -> ProviderConfig:
    return ProviderConfig(**settings.ACCOUNTING_PROVIDERS[provider])


def create_oauth_session(config: ProviderConfig) -> Any:
    from authlib.integrations.requests_client import OAuth2Session

    return OAuth2Session(config.client_id, config.client_secret)


def build_redirect_uri(provider: str) -> str:
    return build_public_url("accounting_callback", provider)


def build_authorization_url(provider: str, state: str) -> str:
    config = get_provider_config(provider)
    url, _state = create_oauth_session(config).create_authorization_url(
        config.authorization_url, state=state, scope=config.scope, redirect_uri=build_redirect_uri(provider)
    )
    return str(url)


def fetch_tokens(connection: AccountingConnection, **grant: str) -> None:
    """Exchange `grant` for tokens and set them on `connection`, without saving it."""
    from authlib.integrations.requests_client import OAuthError

    provider = connection.provider
    config = get_provider_config(provider)
    try:
        with create_oauth_session(config) as session:
            session.register_compliance_hook("access_token_response", partial(require_available, provider))
            tokens = session.fetch_token(config.token_url, timeout=TIMEOUT_SECONDS, **grant)
    except OAuthError as error:
        error_class = ReconnectRequiredError if error.error == "invalid_grant" else ProviderUnavailableError
        raise error_class(f"the token endpoint returned error={error.error}", provider=provider) from error
    except (requests.RequestException, ValueError) as error:  # Authlib raises ValueError for a body that is not JSON.
        raise ProviderUnavailableError(f"the token request raised {type(error).__name__}", provider=provider) from error
    connection.access_token = tokens["access_token"]
    connection.refresh_token = tokens["refresh_token"]
    connection.access_token_expires_at = timezone.now() + timedelta(seconds=tokens["expires_in"]) - EXPIRY_MARGIN


def refresh_tokens(connection: AccountingConnection) -> None:
    """Replace the tokens of `connection`, unless another process already has.

    The transaction is durable, because an outer rollback would lose the rotated refresh token.
    """
    with transaction.atomic(durable=True):
        stored_connection = AccountingConnection.objects.select_for_update().filter(id=connection.id).first()
        if stored_connection is None:
            raise ReconnectRequiredError(f"connection id={connection.id} is not stored", provider=connection.provider)
        if stored_connection.access_token == connection.access_token:
            fetch_tokens(stored_connection, grant_type="refresh_token", refresh_token=stored_connection.refresh_token)
            stored_connection.save(update_fields=TOKEN_FIELDS)
    connection.refresh_from_db(fields=TOKEN_FIELDS)
