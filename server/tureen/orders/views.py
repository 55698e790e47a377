from uuid import UUID

from django.db.models import F
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.core.api.pagination import CursorPagination
from tureen.orders import approval, selectors, submission
from tureen.orders.models import QuoteRequest
from tureen.orders.reviews import review_requests
from tureen.orders.serializers.answers import (
    AnswerChangesSerializer,
    QuestionnaireSubmissionSerializer,
)
from tureen.orders.serializers.decisions import (
    ApprovalResultSerializer,
    ApprovalSerializer,
    DeclineSerializer,
    RequestReceiptSerializer,
)
from tureen.orders.serializers.requests import (
    QuoteRequestDetailSerializer,
    QuoteRequestSummarySerializer,
    RequestOverviewSerializer,
    SetupProgressSerializer,
)
from tureen.orders.submission import REQUEST_AUTHOR_ROLES

SUMMARY_FIELDS = [
    "created_at",
    "number",
    "status",
    "channel",
    "event",
    "source_event",
    "package",
    "price_per_head",
    "end_client",
    "date",
    "service_time",
    "headcount",
    "dietary",
    "booker__name",
    "booker__company",
]


class QuoteRequestPagination(CursorPagination):
    page_size = 10  # Each pending request is costed, and its card fills a quarter of a phone's screen.


class QuoteRequestViewSet(BusinessViewSet[QuoteRequest]):
    queryset = QuoteRequest.objects.select_related("booker").annotate(package_name=F("package__name"))
    allowed_roles = MANAGEMENT_ROLES
    allowed_roles_by_action = {"create": REQUEST_AUTHOR_ROLES}
    pagination_class = QuoteRequestPagination
    filterset_fields = ["status"]
    search_fields = ["number", "end_client", "contact_name", "venue", "package__name", "booker__company"]

    @extend_schema(responses=QuoteRequestSummarySerializer(many=True))
    def list(self, request: Request) -> Response:
        page = self.paginate_queryset(self.filter_queryset(self.get_queryset().only(*SUMMARY_FIELDS))) or []
        self.attach_business(page)
        pending_requests = [row for row in page if row.status == QuoteRequest.Status.PENDING]
        context = {**self.get_serializer_context(), "reviews": review_requests(self.business, pending_requests)}
        return self.get_paginated_response(QuoteRequestSummarySerializer(page, many=True, context=context).data)

    @extend_schema(responses=QuoteRequestDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        quote_request = self.get_object()
        context = {
            **self.get_serializer_context(),
            "reviews": review_requests(self.business, [quote_request]),
            "suggested_client": selectors.suggest_client(quote_request),
        }
        return Response(QuoteRequestDetailSerializer(quote_request, context=context).data)

    @extend_schema(request=QuestionnaireSubmissionSerializer, responses={201: RequestReceiptSerializer})
    def create(self, request: Request) -> Response:
        answers = self.validate_body(QuestionnaireSubmissionSerializer)
        lead, source_event = answers.pop("lead", None), answers.pop("source_event", None)
        quote_request = submission.submit_request(
            business=self.business, answers=answers, author=self.user, lead=lead, source_event=source_event
        )
        return self.build_response(RequestReceiptSerializer, quote_request, status_code=status.HTTP_201_CREATED)

    @extend_schema(request=AnswerChangesSerializer, responses=RequestReceiptSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        quote_request = submission.update_request(
            business=self.business, request_id=self.get_object().id, changes=self.validate_body(AnswerChangesSerializer)
        )
        return self.build_response(RequestReceiptSerializer, quote_request)

    @extend_schema(request=ApprovalSerializer, responses=ApprovalResultSerializer)
    @action(detail=True, methods=["post"], url_path="approve")
    def approve_request(self, request: Request, pk: UUID) -> Response:
        event = approval.approve_request(user=self.user, request_id=pk, **self.validate_body(ApprovalSerializer))
        return self.build_response(ApprovalResultSerializer, event)

    @extend_schema(request=DeclineSerializer, responses=RequestReceiptSerializer)
    @action(detail=True, methods=["post"], url_path="decline")
    def decline_request(self, request: Request, pk: UUID) -> Response:
        quote_request = approval.decline_request(
            business=self.business, request_id=self.get_object().id, **self.validate_body(DeclineSerializer)
        )
        return self.build_response(RequestReceiptSerializer, quote_request)

    @extend_schema(responses=RequestOverviewSerializer)
    @action(detail=False, url_path="overview")
    def get_request_overview(self, request: Request) -> Response:
        return self.build_response(RequestOverviewSerializer, selectors.get_request_overview(business=self.business))

    @extend_schema(responses=SetupProgressSerializer)
    @action(detail=False, url_path="setup-progress")
    def get_setup_progress(self, request: Request) -> Response:
        return self.build_response(SetupProgressSerializer, selectors.get_setup_progress(business=self.business))
