from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import Role
from tureen.core.api.pagination import CursorPagination
from tureen.orders.bookings import selectors
from tureen.orders.bookings.serializers import BookingDetailSerializer, BookingSummarySerializer
from tureen.orders.models import QuoteRequest

SUMMARY_FIELDS = [
    "created_at",
    "number",
    "status",
    "decline_reason",
    "end_client",
    "date",
    "service_time",
    "headcount",
    "price_per_head",
    "package__name",
    "event__title",
    "event__status",
    "event__service_at",
    "event__headcount",
    "event__package_name",
    "event__price_per_head",
]


class BookingPagination(CursorPagination):
    page_size = 25


class BookingViewSet(BusinessViewSet[QuoteRequest]):
    queryset = QuoteRequest.objects.select_related("event", "package")
    allowed_roles = frozenset({Role.BOOKER})
    pagination_class = BookingPagination
    search_fields = ["number", "end_client", "event__title", "venue"]

    def filter_queryset(self, queryset: QuerySet[QuoteRequest, Any]) -> QuerySet[QuoteRequest, Any]:
        return super().filter_queryset(queryset.filter(booker=self.user))

    @extend_schema(operation_id="listBookings", responses=BookingSummarySerializer(many=True))
    def list(self, request: Request) -> Response:
        page = self.paginate_queryset(self.filter_queryset(self.get_queryset().only(*SUMMARY_FIELDS))) or []
        self.attach_business([*page, *(quote_request.event for quote_request in page)])
        bookings = selectors.load_bookings(page)
        return self.get_paginated_response(self.build_response(BookingSummarySerializer, bookings, many=True).data)

    @extend_schema(operation_id="getBooking", responses=BookingDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        quote_request = self.get_object()
        self.attach_business([quote_request.event])
        [booking] = selectors.load_bookings([quote_request])
        return self.build_response(BookingDetailSerializer, booking)

    @extend_schema(responses={200: {"type": "array", "items": {"type": "string"}}})
    @action(detail=False, url_path="client-names", pagination_class=None, filter_backends=[])
    def list_past_client_names(self, request: Request) -> Response:
        return Response(selectors.list_past_client_names(self.user))
