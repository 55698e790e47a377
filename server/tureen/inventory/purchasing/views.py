from uuid import UUID

from django.http import HttpResponse
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.core.api.downloads import PDF_RESPONSES, build_pdf_response
from tureen.inventory.models import PurchaseOrder
from tureen.inventory.purchasing.content import get_order_pdf
from tureen.inventory.purchasing.drafts import create_order, delete_order, update_order
from tureen.inventory.purchasing.receiving import receive_order
from tureen.inventory.purchasing.selectors import build_order_summaries, select_orders
from tureen.inventory.purchasing.sending import send_order
from tureen.inventory.purchasing.serializers import (
    PurchaseOrderChangesSerializer,
    PurchaseOrderCreationSerializer,
    PurchaseOrderReceiptSerializer,
    PurchaseOrderSendSerializer,
    PurchaseOrderSerializer,
    PurchaseOrderSummarySerializer,
)
from tureen.inventory.serializers import StockIngredientSerializer

INGREDIENT_FIELDS = [f"ingredient__{name}" for name in StockIngredientSerializer.Meta.fields]
SUMMARY_FIELDS = ["number", "status", "supplier", "created_at", "sent_at", "received_at", "email__status"]


class PurchaseOrderFilterSet(filters.FilterSet):  # type: ignore[misc]
    location_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=PurchaseOrder.Status.choices)


class PurchaseOrderViewSet(mixins.RetrieveModelMixin, mixins.DestroyModelMixin, BusinessViewSet[PurchaseOrder]):
    queryset = select_orders(line_fields=["qty", "ordered_qty", "unit_price", *INGREDIENT_FIELDS])
    serializer_class = PurchaseOrderSerializer
    allowed_roles = MANAGEMENT_ROLES
    filterset_class = PurchaseOrderFilterSet

    @extend_schema(responses=PurchaseOrderSummarySerializer)
    def list(self, request: Request) -> Response:
        orders = PurchaseOrder.objects.filter(business=self.business).select_related("email").only(*SUMMARY_FIELDS)
        page = self.load_page(self.filter_queryset(orders))
        summaries = build_order_summaries(page, self.business.currency)
        return self.build_page_response(PurchaseOrderSummarySerializer, summaries)

    @extend_schema(request=PurchaseOrderCreationSerializer, responses={201: PurchaseOrderSerializer})
    def create(self, request: Request) -> Response:
        order_id = create_order(**self.validate_body(PurchaseOrderCreationSerializer)).id
        order = self.get_queryset().get(id=order_id)
        return self.build_response(PurchaseOrderSerializer, order, status_code=status.HTTP_201_CREATED)

    @extend_schema(request=PurchaseOrderChangesSerializer, responses=PurchaseOrderSerializer)
    def update(self, request: Request, pk: UUID) -> Response:
        update_order(order=self.get_object(), **self.validate_body(PurchaseOrderChangesSerializer))
        return self.retrieve(request)

    def perform_destroy(self, instance: PurchaseOrder) -> None:
        delete_order(order=instance)

    @extend_schema(request=PurchaseOrderSendSerializer, responses=PurchaseOrderSerializer)
    @action(detail=True, methods=["post"], url_path="send")
    def send_purchase_order(self, request: Request, pk: UUID) -> Response:
        """Queues the email. The order stays a draft until the SMTP server accepts it."""
        send_order(order=self.get_object(), **self.validate_body(PurchaseOrderSendSerializer))
        return self.retrieve(request)

    @extend_schema(request=PurchaseOrderReceiptSerializer, responses=PurchaseOrderSerializer)
    @action(detail=True, methods=["post"], url_path="receive")
    def receive_purchase_order(self, request: Request, pk: UUID) -> Response:
        receive_order(user=self.user, order=self.get_object(), **self.validate_body(PurchaseOrderReceiptSerializer))
        return self.retrieve(request)

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=True, url_path="pdf")
    def download_purchase_order(self, request: Request, pk: UUID) -> HttpResponse:
        order = self.get_object()
        return build_pdf_response(get_order_pdf(order), file_name=order.file_name)
