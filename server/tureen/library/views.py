from typing import Any, ClassVar

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.core.links import build_public_url
from tureen.core.qr_codes import render_qr_code
from tureen.library.items import ItemT, delete_unused_item
from tureen.library.models import Package
from tureen.library.serializers import LibrarySummarySerializer, OrderLinkSerializer
from tureen.library.summary import get_library_summary


class LibraryItemViewSet(mixins.ListModelMixin, mixins.DestroyModelMixin, BusinessViewSet[ItemT]):
    """Lists hide archived items by default. `partial_update` locks its row, so it must run in a transaction."""

    allowed_roles = MANAGEMENT_ROLES
    ordering: ClassVar[tuple[str, ...]] = ("name", "id")

    def get_queryset(self) -> QuerySet[ItemT]:
        queryset = super().get_queryset()
        if self.action == "partial_update":
            return queryset.select_for_update(of=["self"], no_key=True)
        return queryset

    def filter_queryset(self, queryset: QuerySet[Any, Any]) -> QuerySet[Any, Any]:
        if self.action == "list" and "is_archived" not in self.request.query_params:
            queryset = queryset.filter(is_archived=False)
        return super().filter_queryset(queryset)

    def perform_destroy(self, instance: Any) -> None:
        delete_unused_item(item=instance)


class LibraryViewSet(BusinessViewSet[Package]):
    queryset = Package.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(responses=LibrarySummarySerializer)
    @action(detail=False, url_path="library-summary")
    def get_library_summary(self, request: Request) -> Response:
        return self.build_response(LibrarySummarySerializer, get_library_summary(self.business))

    @extend_schema(responses=OrderLinkSerializer)
    @action(detail=False, url_path="order-link")
    def get_order_link(self, request: Request) -> Response:
        url = build_public_url("order_page", self.business.order_slug)
        return self.build_response(OrderLinkSerializer, {"url": url, "qr_code": render_qr_code(url)})
