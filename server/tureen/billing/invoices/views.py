from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django_filters import rest_framework as filters
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.billing.invoices import drafts, serializers
from tureen.billing.invoices.e_invoice import generate_invoice_xml
from tureen.billing.invoices.emails import send_reminder
from tureen.billing.invoices.selectors import InvoiceStatus, build_status_filters, get_invoice_detail, sum_receivables
from tureen.billing.models import Invoice
from tureen.core.api.downloads import build_download_response

XML_CONTENT_TYPE = "application/xml"
SUMMARY_FIELDS = [
    "event__title",
    "document_id",
    "kind",
    "number",
    "issued_at",
    "issue_date",
    "due_date",
    "buyer_data",
    "totals_data",
    "amount_due",
    "is_fully_credited",
]
FILTER_STATUSES = [InvoiceStatus.OUTSTANDING, InvoiceStatus.OVERDUE, InvoiceStatus.PAID]


class InvoiceFilter(filters.FilterSet):  # type: ignore[misc]
    status = filters.ChoiceFilter(
        choices=[(item.value, item.label) for item in FILTER_STATUSES], method="filter_status"
    )

    def filter_status(self, queryset: QuerySet[Invoice], name: str, value: str) -> QuerySet[Invoice]:
        return queryset.filter(build_status_filters(self.request.user.business)[value])


class InvoiceViewSet(mixins.ListModelMixin, BusinessViewSet[Invoice]):
    queryset = Invoice.objects.select_related("event")
    serializer_class = serializers.InvoiceSummarySerializer
    allowed_roles = MANAGEMENT_ROLES
    ordering = ("-issued_at",)
    filterset_class = InvoiceFilter
    search_fields = ["number", "buyer_data__name", "event__title"]

    def get_queryset(self) -> QuerySet[Invoice]:
        invoices = super().get_queryset()
        return invoices.filter(issued_at__isnull=False).only(*SUMMARY_FIELDS) if self.action == "list" else invoices

    def build_detail_response(self, invoice: Invoice, status_code: int = status.HTTP_200_OK) -> Response:
        invoice.event.business = self.business
        detail = get_invoice_detail(invoice)
        return self.build_response(serializers.InvoiceDetailSerializer, detail, status_code=status_code)

    @extend_schema(responses=serializers.InvoiceDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_detail_response(self.get_object())

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Delete a draft. An issued invoice is never deleted."""
        drafts.delete_invoice(business=self.business, invoice_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=serializers.ReceivablesSerializer)
    @action(detail=False, url_path="receivables")
    def get_receivables(self, request: Request) -> Response:
        return self.build_response(serializers.ReceivablesSerializer, sum_receivables(self.business))

    @extend_schema(request=serializers.InvoiceBuyerUpdateSerializer, responses=serializers.InvoiceDetailSerializer)
    @action(detail=True, methods=["patch"], url_path="buyer")
    def update_invoice_buyer(self, request: Request, pk: UUID) -> Response:
        invoice_id = self.get_object().id
        values = self.validate_body(serializers.InvoiceBuyerUpdateSerializer, partial=True)
        invoice = drafts.update_buyer(
            business=self.business,
            invoice_id=invoice_id,
            should_update_client=values.pop("should_update_client", False),
            changes=values,
        )
        return self.build_detail_response(invoice)

    @extend_schema(request=serializers.CreditNoteSerializer, responses={201: serializers.InvoiceDetailSerializer})
    @action(detail=True, methods=["post"], url_path="credit-notes")
    def create_credit_note(self, request: Request, pk: UUID) -> Response:
        """Draft a credit note. Sending its document issues it."""
        credit_note = drafts.create_credit_note(
            business=self.business,
            invoice_id=self.get_object().id,
            **self.validate_body(serializers.CreditNoteSerializer),
        )
        return self.build_detail_response(credit_note, status.HTTP_201_CREATED)

    @extend_schema(request=None, responses=serializers.InvoiceDetailSerializer)
    @action(detail=True, methods=["post"], url_path="reminders")
    def send_invoice_reminder(self, request: Request, pk: UUID) -> Response:
        return self.build_detail_response(send_reminder(business=self.business, invoice_id=pk))

    @extend_schema(responses={(200, XML_CONTENT_TYPE): OpenApiTypes.BINARY})
    @action(detail=True, url_path="ubl")
    def download_invoice_ubl(self, request: Request, pk: UUID) -> HttpResponse:
        invoice = self.get_queryset().get(id=pk, issued_at__isnull=False)
        content = generate_invoice_xml(invoice, "ubl-2.1")
        return build_download_response(content, file_name=f"{invoice.number}.xml", content_type=XML_CONTENT_TYPE)
