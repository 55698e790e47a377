from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.billing import serializers
from tureen.billing.invoices.drafts import open_invoice
from tureen.billing.invoices.selectors import get_invoice_detail
from tureen.billing.invoices.serializers import InvoiceDetailSerializer, InvoiceOpeningSerializer
from tureen.billing.ledger import load_ledger
from tureen.billing.overview import get_billing_overview
from tureen.billing.settlement import plan_settlement, settle_cancellation
from tureen.events.models import Event


class EventBillingViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.select_related("client")
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(responses=serializers.EventBillingSerializer)
    @action(detail=True, url_path="billing")
    def get_event_billing(self, request: Request, pk: UUID) -> Response:
        return self.build_response(serializers.EventBillingSerializer, get_billing_overview(self.get_object()))

    @extend_schema(request=InvoiceOpeningSerializer, responses=InvoiceDetailSerializer)
    @action(detail=True, methods=["post"], url_path="invoices")
    def open_invoice(self, request: Request, pk: UUID) -> Response:
        """Return the event's current invoice of this kind, or a new draft. Sending its document issues it."""
        invoice = open_invoice(
            business=self.business, event_id=self.get_object().id, **self.validate_body(InvoiceOpeningSerializer)
        )
        return self.build_response(InvoiceDetailSerializer, get_invoice_detail(invoice))

    @extend_schema(request=serializers.SettlementTermsSerializer, responses=serializers.SettlementSerializer)
    @action(detail=True, methods=["post"], url_path="settlement-preview")
    def preview_settlement(self, request: Request, pk: UUID) -> Response:
        ledger = load_ledger(self.get_object())
        settlement = plan_settlement(ledger, **self.validate_body(serializers.SettlementTermsSerializer))
        return self.build_response(serializers.SettlementSerializer, settlement)

    @extend_schema(request=serializers.SettlementOrderSerializer, responses=serializers.SettlementSerializer)
    @action(detail=True, methods=["post"], url_path="settlement")
    def settle_cancellation(self, request: Request, pk: UUID) -> Response:
        settlement = settle_cancellation(
            user=self.user, event_id=self.get_object().id, **self.validate_body(serializers.SettlementOrderSerializer)
        )
        return self.build_response(serializers.SettlementSerializer, settlement)
