from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts import regions
from tureen.accounts.api import BusinessViewSet
from tureen.accounts.business import services
from tureen.accounts.business.serializers import (
    BankDetailsSerializer,
    BusinessSerializer,
    RegionOptionSerializer,
    TaxProposalSerializer,
)
from tureen.accounts.models import ALL_ROLES, MANAGEMENT_ROLES, OWNER_ROLES, Business
from tureen.accounts.onboarding.proposals import propose_regional_settings


class BusinessSettingsViewSet(BusinessViewSet[Business]):
    allowed_roles = MANAGEMENT_ROLES
    serializer_class = BusinessSerializer

    def get_business(self, request: Request) -> Response:
        return self.build_response(BusinessSerializer, self.business)

    def update_business(self, request: Request) -> Response:
        changes = self.validate_body(BusinessSerializer, partial=True)
        business = services.update_business(business=self.business, changes=changes)
        return self.build_response(BusinessSerializer, business)

    @extend_schema(responses=TaxProposalSerializer)
    def get_tax_proposal(self, request: Request) -> Response:
        """The settings that sign-up proposes for the business's country."""
        return self.build_response(TaxProposalSerializer, propose_regional_settings(self.business.country))


class BankDetailsViewSet(BusinessViewSet[Business]):
    allowed_roles = OWNER_ROLES
    serializer_class = BankDetailsSerializer

    def get_bank_details(self, request: Request) -> Response:
        return self.build_response(BankDetailsSerializer, self.business)

    def update_bank_details(self, request: Request) -> Response:
        changes = self.validate_body(BankDetailsSerializer, partial=True)
        business = services.update_business(business=self.business, changes=changes)
        return self.build_response(BankDetailsSerializer, business)


class RegionOptionViewSet(BusinessViewSet[Business]):
    """Serves translated names, because the app's JavaScript engine has no `Intl.DisplayNames`."""

    allowed_roles = ALL_ROLES
    pagination_class = None
    filter_backends = []

    def build_options_response(self, choices: regions.Choices) -> Response:
        return Response([{"value": value, "label": label} for value, label in choices])

    @extend_schema(responses=RegionOptionSerializer(many=True))
    def list_countries(self, request: Request) -> Response:
        return self.build_options_response(regions.list_country_choices())

    @extend_schema(responses=RegionOptionSerializer(many=True))
    def list_currencies(self, request: Request) -> Response:
        return self.build_options_response(regions.list_currency_choices())

    @extend_schema(responses=RegionOptionSerializer(many=True))
    def list_time_zones(self, request: Request) -> Response:
        return self.build_options_response(regions.list_time_zone_choices(regions.load_time_zones_by_country()))
