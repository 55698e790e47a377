import logging
from dataclasses import asdict
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework.exceptions import ValidationError

from tureen.accounting.errors import ProviderUnavailableError
from tureen.accounting.models import AccountingAuthorization, AccountingConnection, AccountingOrganisation
from tureen.accounting.providers import oauth
from tureen.accounting.providers.factory import create_provider_client
from tureen.accounting.selectors import find_connection, get_connection
from tureen.accounting.sync.services import restart_sync
from tureen.accounts.models import Business, Role, User
from tureen.core.errors import DomainError

logger = logging.getLogger(__name__)

AUTHORIZATION_LIFETIME = timedelta(minutes=15)


class ProviderNotConfiguredError(DomainError):
    code = "provider_not_configured"
    user_message = gettext_lazy("This accounting package isn’t set up on this server.")


class AuthorizationFailedError(DomainError):
    code = "authorization_failed"
    user_message = gettext_lazy("Access wasn’t allowed, or this link has expired. Start again from the app.")


@transaction.atomic
def start_authorization(*, user: User, provider: str) -> str:
    """Return the URL of the provider's consent page. It replaces any earlier URL of `user`."""
    if not oauth.get_provider_config(provider).has_credentials:
        raise ProviderNotConfiguredError(f"{provider=} has no client_id or client_secret")
    AccountingAuthorization.objects.filter(user=user).delete()
    authorization = AccountingAuthorization.objects.create(business=user.business, user=user, provider=provider)
    return oauth.build_authorization_url(provider, authorization.state_token)


@transaction.atomic
def consume_state(*, provider: str, state: str) -> Business:
    authorizations = AccountingAuthorization.objects.select_for_update(of=["self"]).filter(
        provider=provider,
        state_token=state,
        created_at__gt=timezone.now() - AUTHORIZATION_LIFETIME,
        user__role=Role.OWNER,
        user__is_active=True,
    )
    if not (authorization := authorizations.first()):
        raise AuthorizationFailedError(f"state matches no current authorization for {provider=}")
    authorization.delete()
    return authorization.business


def complete_authorization(*, provider: str, state: str, code: str, realm_id: str) -> AccountingConnection:
    """Replace the business's connection. The organisation stays selected if the new grant includes it."""
    business = consume_state(provider=provider, state=state)
    connection = AccountingConnection(business=business, provider=provider)
    redirect_uri = oauth.build_redirect_uri(provider)
    oauth.fetch_tokens(connection, grant_type="authorization_code", code=code, redirect_uri=redirect_uri)
    options = create_provider_client(connection).list_organisations(realm_id)
    if not options:
        raise AuthorizationFailedError(f"the grant for business id={business.id} includes no organisation")
    connection.organisation_options = [asdict(option) for option in options]
    with transaction.atomic():
        previous_connections = AccountingConnection.objects.filter(business=business)
        previous_ids = set(previous_connections.values_list("organisation__remote_id", flat=True))
        previous_connections.delete()
        connection.save()
        candidates = [option for option in options if option.id in previous_ids] or options
        if len(candidates) == 1:
            select_organisation(business=business, remote_id=candidates[0].id)
    return connection


@transaction.atomic
def select_organisation(*, business: Business, remote_id: str) -> None:
    connection = get_connection(business)
    names = {option["id"]: option["name"] for option in connection.organisation_options}
    if remote_id not in names:
        raise ValidationError({"organisation_id": _("Choose one from the list.")})
    connection.organisation, _is_new = AccountingOrganisation.objects.update_or_create(
        business=business, provider=connection.provider, remote_id=remote_id, defaults={"name": names[remote_id]}
    )
    connection.save(update_fields=["organisation"])
    restart_sync(organisation=connection.organisation)


def disconnect_provider(*, business: Business) -> None:
    """Delete the tokens, and revoke them if the provider answers."""
    if not (connection := find_connection(business)):
        return
    connection.delete()
    try:
        create_provider_client(connection).revoke_grant()
    except ProviderUnavailableError as error:
        logger.warning("the grant of business id=%s was not revoked: %s", business.id, error)
