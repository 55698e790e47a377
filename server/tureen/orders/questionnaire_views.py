from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.core.api.pagination import CursorPagination
from tureen.orders import offers, prefill
from tureen.orders.models import QuoteRequest
from tureen.orders.pricing import calculate_package_totals
from tureen.orders.serializers.answers import PriceQuerySerializer, PriceTotalsSerializer
from tureen.orders.serializers.offers import PackageOfferSerializer, PrefillSerializer, PrefillSourceSerializer
from tureen.orders.submission import REQUEST_AUTHOR_ROLES


class PackageOfferPagination(CursorPagination):
    page_size = 10


class QuestionnaireViewSet(BusinessViewSet[QuoteRequest]):
    queryset = QuoteRequest.objects.all()
    allowed_roles = REQUEST_AUTHOR_ROLES
    ordering = ("created_at", "id")

    @property
    def is_management(self) -> bool:
        return self.user.role in MANAGEMENT_ROLES

    @extend_schema(responses=PackageOfferSerializer(many=True))
    @action(detail=False, url_path="packages", pagination_class=PackageOfferPagination, filter_backends=[])
    def list_package_offers(self, request: Request) -> Response:
        packages = offers.select_offered_packages(business=self.business, include_unpublished=self.is_management)
        package_offers = offers.build_package_offers(self.load_page(packages))
        return self.build_page_response(PackageOfferSerializer, package_offers)

    @extend_schema(request=PrefillSourceSerializer, responses=PrefillSerializer)
    @action(detail=False, methods=["post"], url_path="answers-preview")
    def preview_answers(self, request: Request) -> Response:
        source = self.validate_body(PrefillSourceSerializer)
        if "event" in source:
            answers = prefill.prefill_from_event(source["event"], is_bespoke=self.is_management)
        elif "lead" in source:
            answers = prefill.prefill_from_lead(source["lead"])
        else:
            answers = prefill.prefill_from_request(source["quote_request"])
        return self.build_response(PrefillSerializer, answers)

    @extend_schema(request=PriceQuerySerializer, responses=PriceTotalsSerializer)
    @action(detail=False, methods=["post"], url_path="total-preview")
    def preview_request_total(self, request: Request) -> Response:
        totals = calculate_package_totals(self.business, **self.validate_body(PriceQuerySerializer))
        return self.build_response(PriceTotalsSerializer, totals)
