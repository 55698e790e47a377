from uuid import UUID

from django_filters import rest_framework as filters
from drf_spectacular.utils import OpenApiParameter, extend_schema, extend_schema_view
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, Location
from tureen.events.models import Event
from tureen.inventory.purchasing.building import build_draft_orders
from tureen.inventory.shortfalls.selectors import get_shortfall_report
from tureen.inventory.shortfalls.serializers import (
    EventSelectionQuerySerializer,
    EventSelectionSerializer,
    OpenEventSerializer,
    ShortfallReportSerializer,
)

EVENT_IDS_PARAMETER = OpenApiParameter("eventIds", UUID, many=True, style="form", explode=False)


class ShortfallViewSet(BusinessViewSet[Location]):
    queryset = Location.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(parameters=[EVENT_IDS_PARAMETER], responses=ShortfallReportSerializer)
    @action(detail=True, url_path="shortfalls")
    def get_shortfalls(self, request: Request, pk: UUID) -> Response:
        """Without `eventIds`, covers the contracted and confirmed events whose prep starts before today + 7 days."""
        report = get_shortfall_report(location=self.get_object(), **self.validate_query(EventSelectionQuerySerializer))
        return self.build_response(ShortfallReportSerializer, report)

    @extend_schema(request=EventSelectionSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="build-orders")
    def build_purchase_orders(self, request: Request, pk: UUID) -> Response:
        build_draft_orders(location=self.get_object(), **self.validate_body(EventSelectionSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class OpenEventFilterSet(filters.FilterSet):  # type: ignore[misc]
    location_id = filters.UUIDFilter()


@extend_schema_view(list=extend_schema(operation_id="listOpenEvents"))
class OpenEventViewSet(mixins.ListModelMixin, BusinessViewSet[Event]):
    queryset = Event.objects.filter(status__in=Event.OPEN_STATUSES)
    serializer_class = OpenEventSerializer
    allowed_roles = MANAGEMENT_ROLES
    ordering = ("service_at", "id")
    filterset_class = OpenEventFilterSet
