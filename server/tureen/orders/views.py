from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, Role
from tureen.orders import approval, submission
from tureen.orders.models import QuoteRequest
from tureen.orders.serializers.answers import QuestionnaireSubmissionSerializer
from tureen.orders.serializers.decisions import ApprovalResultSerializer, ApprovalSerializer, RequestReceiptSerializer


class QuoteRequestViewSet(BusinessViewSet[QuoteRequest]):
    queryset = QuoteRequest.objects.all()
    allowed_roles = MANAGEMENT_ROLES
    allowed_roles_by_action = {"create": MANAGEMENT_ROLES | {Role.BOOKER}}

    @extend_schema(request=QuestionnaireSubmissionSerializer, responses={201: RequestReceiptSerializer})
    def create(self, request: Request) -> Response:
        answers = self.validate_body(QuestionnaireSubmissionSerializer)
        lead, source_event = answers.pop("lead", None), answers.pop("source_event", None)
        quote_request = submission.submit_request(
            business=self.business, answers=answers, author=self.user, lead=lead, source_event=source_event
        )
        return self.build_response(RequestReceiptSerializer, quote_request, status_code=status.HTTP_201_CREATED)

    @extend_schema(request=ApprovalSerializer, responses=ApprovalResultSerializer)
    @action(detail=True, methods=["post"], url_path="approve")
    def approve_request(self, request: Request, pk: UUID) -> Response:
        event = approval.approve_request(user=self.user, request_id=pk, **self.validate_body(ApprovalSerializer))
        return self.build_response(ApprovalResultSerializer, event)
