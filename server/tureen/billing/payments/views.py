from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.billing.models import Payment
from tureen.billing.payments import receipts, refunds, requests, serializers
from tureen.events.models import Event


class EventPaymentViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.only("id")
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(request=serializers.PaymentKindSerializer, responses={201: serializers.PaymentSerializer})
    @action(detail=True, methods=["post"], url_path="payment-requests")
    def request_payment(self, request: Request, pk: UUID) -> Response:
        """Email the client a request for the deposit or the balance. A deposit needs a signed contract."""
        payment = requests.request_payment(
            business=self.business,
            event_id=self.get_object().id,
            **self.validate_body(serializers.PaymentKindSerializer),
        )
        return self.build_response(serializers.PaymentSerializer, payment, status_code=status.HTTP_201_CREATED)

    @extend_schema(request=None, responses={204: None})
    @request_payment.mapping.delete
    def withdraw_payment_request(self, request: Request, pk: UUID) -> Response:
        requests.withdraw_request(business=self.business, event_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=serializers.PaymentReceiptSerializer, responses={201: serializers.PaymentSerializer})
    @action(detail=True, methods=["post"], url_path="payments")
    def record_payment(self, request: Request, pk: UUID) -> Response:
        payment = receipts.record_payment(
            user=self.user, event_id=self.get_object().id, **self.validate_body(serializers.PaymentReceiptSerializer)
        )
        return self.build_response(serializers.PaymentSerializer, payment, status_code=status.HTTP_201_CREATED)


class PaymentViewSet(BusinessViewSet[Payment]):
    queryset = Payment.objects.only("id")
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(request=serializers.RefundSerializer, responses={201: serializers.RefundSerializer})
    @action(detail=True, methods=["post"], url_path="refunds")
    def refund_payment(self, request: Request, pk: UUID) -> Response:
        refund = refunds.refund_payment(
            business=self.business, payment_id=self.get_object().id, **self.validate_body(serializers.RefundSerializer)
        )
        return self.build_response(serializers.RefundSerializer, refund, status_code=status.HTTP_201_CREATED)
