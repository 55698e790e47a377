from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounting.connections import serializers
from tureen.accounting.connections.mapping import Mapping, load_mapping_form, save_mapping
from tureen.accounting.connections.services import disconnect_provider, select_organisation, start_authorization
from tureen.accounting.errors import PROVIDER_NAMES
from tureen.accounting.models import AccountingConnection
from tureen.accounting.providers.oauth import get_provider_config
from tureen.accounting.selectors import count_syncs, find_connection
from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import OWNER_ROLES


class ConnectionViewSet(BusinessViewSet[AccountingConnection]):
    """No POST action calls a provider, because an idempotent POST runs inside a transaction."""

    queryset = AccountingConnection.objects.all()
    allowed_roles = OWNER_ROLES

    @extend_schema(responses=serializers.AccountingOverviewSerializer)
    @action(detail=False, url_path="connection")
    def get_accounting_overview(self, request: Request) -> Response:
        overview = {
            "providers": [
                {"id": provider, "name": name, "is_configured": get_provider_config(provider).has_credentials}
                for provider, name in PROVIDER_NAMES.items()
            ],
            "connection": find_connection(self.business),
            "counts": count_syncs(self.business),
        }
        return self.build_response(serializers.AccountingOverviewSerializer, overview)

    @extend_schema(request=None, responses={204: None})
    @get_accounting_overview.mapping.delete
    def disconnect_accounting(self, request: Request) -> Response:
        disconnect_provider(business=self.business)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @action(
        detail=False,
        methods=["post"],
        url_path="authorizations",
        serializer_class=serializers.AccountingAuthorizationSerializer,
    )
    def start_accounting_authorization(self, request: Request) -> Response:
        url = start_authorization(user=self.user, **self.validate_body(serializers.AccountingAuthorizationSerializer))
        return self.build_response(serializers.AccountingAuthorizationSerializer, {"url": url})

    @extend_schema(request=serializers.AccountingOrganisationSerializer, responses={204: None})
    @action(detail=False, methods=["put"], url_path="organisation")
    def select_accounting_organisation(self, request: Request) -> Response:
        values = self.validate_body(serializers.AccountingOrganisationSerializer)
        select_organisation(business=self.business, remote_id=values["organisation_id"])
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=serializers.AccountingMappingFormSerializer)
    @action(detail=False, url_path="mapping")
    def get_accounting_mapping(self, request: Request) -> Response:
        """Return the provider's current accounts and tax codes, with the saved or suggested mapping."""
        form = load_mapping_form(business=self.business)
        return self.build_response(serializers.AccountingMappingFormSerializer, form)

    @extend_schema(request=serializers.AccountingMappingSerializer, responses={204: None})
    @get_accounting_mapping.mapping.put
    def save_accounting_mapping(self, request: Request) -> Response:
        """Save the mapping, and queue every record from the start date that has not synced."""
        mapping = Mapping(**self.validate_body(serializers.AccountingMappingSerializer))
        save_mapping(business=self.business, mapping=mapping)
        return Response(status=status.HTTP_204_NO_CONTENT)
