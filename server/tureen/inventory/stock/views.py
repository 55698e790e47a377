from uuid import UUID

from django.db.models import F, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, Location
from tureen.inventory.models import StockItem, StockMovement
from tureen.inventory.stock import selectors, services
from tureen.inventory.stock.serializers import (
    StockCountSerializer,
    StockItemSerializer,
    StockMovementSerializer,
    StockRemovalSerializer,
    StockSummarySerializer,
    StockTransferSerializer,
)


class StockItemFilterSet(filters.FilterSet):  # type: ignore[misc]
    location_id = filters.UUIDFilter()


class StockItemViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, BusinessViewSet[StockItem]):
    queryset = StockItem.objects.select_related("ingredient", "location").annotate(name=F("ingredient__name"))
    serializer_class = StockItemSerializer
    allowed_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")
    search_fields = ["ingredient__name", "ingredient__supplier"]
    filterset_class = StockItemFilterSet

    def get_queryset(self) -> QuerySet[StockItem]:
        # The redundant filter lets PostgreSQL order by the ingredients' (business, name) index.
        return super().get_queryset().filter(ingredient__business=self.business)

    @extend_schema(request=StockCountSerializer, responses=StockItemSerializer)
    @action(detail=False, methods=["post"], url_path="count")
    def record_stock_count(self, request: Request) -> Response:
        item = services.record_count(user=self.user, **self.validate_body(StockCountSerializer))
        return self.build_response(StockItemSerializer, item)

    @extend_schema(request=StockRemovalSerializer, responses=StockItemSerializer)
    @action(detail=False, methods=["post"], url_path="waste")
    def record_stock_waste(self, request: Request) -> Response:
        item = services.record_waste(user=self.user, **self.validate_body(StockRemovalSerializer))
        return self.build_response(StockItemSerializer, item)

    @extend_schema(request=StockTransferSerializer, responses=StockItemSerializer)
    @action(detail=False, methods=["post"], url_path="transfer")
    def record_stock_transfer(self, request: Request) -> Response:
        item = services.record_transfer(user=self.user, **self.validate_body(StockTransferSerializer))
        return self.build_response(StockItemSerializer, item)


class StockMovementFilterSet(filters.FilterSet):  # type: ignore[misc]
    item_id = filters.UUIDFilter()


class StockMovementViewSet(mixins.ListModelMixin, BusinessViewSet[StockMovement]):
    queryset = StockMovement.objects.annotate(
        user_name=F("user__name"),
        event_title=F("event__title"),
        order_number=F("order__number"),
        other_location_name=F("other_location__name"),
    )
    serializer_class = StockMovementSerializer
    allowed_roles = MANAGEMENT_ROLES
    filterset_class = StockMovementFilterSet


class StockSummaryViewSet(BusinessViewSet[Location]):
    queryset = Location.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(responses=StockSummarySerializer)
    @action(detail=True, url_path="stock-summary")
    def get_stock_summary(self, request: Request, pk: UUID) -> Response:
        summary = selectors.get_stock_summary(self.get_object(), self.business.currency)
        return self.build_response(StockSummarySerializer, summary)
