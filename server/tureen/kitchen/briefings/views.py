from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES
from tureen.core.api.downloads import PDF_RESPONSES, build_pdf_response
from tureen.core.api.pagination import CursorPagination
from tureen.events.models import Event
from tureen.kitchen.briefings.documents import BEO_TYPE, RUN_SHEET_TYPE, CrewDocumentType
from tureen.kitchen.briefings.selectors import build_briefing, build_briefings, select_week_events
from tureen.kitchen.briefings.serializers import EventBriefingSerializer
from tureen.kitchen.run_sheets.services import add_starter_items
from tureen.pdf.rendering import render_pdf


class BriefingPagination(CursorPagination):
    page_size = 3


class EventBriefingViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.select_related("location")
    allowed_roles = STAFF_ROLES
    allowed_roles_by_action = {"add_run_sheet_starter_items": MANAGEMENT_ROLES}
    pagination_class = BriefingPagination
    ordering = ("service_at", "id")
    filter_backends = []

    @extend_schema(responses=EventBriefingSerializer(many=True))
    @action(detail=False, url_path="briefings")
    def list_event_briefings(self, request: Request) -> Response:
        """The events that are served, prepared for or worked by the caller in the next seven days."""
        events = self.load_page(select_week_events(self.user))
        return self.build_page_response(EventBriefingSerializer, build_briefings(events))

    @extend_schema(responses=EventBriefingSerializer)
    @action(detail=True, url_path="briefing")
    def get_event_briefing(self, request: Request, pk: UUID) -> Response:
        return self.build_response(EventBriefingSerializer, build_briefing(self.get_object()))

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="run-sheet/starter-items")
    def add_run_sheet_starter_items(self, request: Request, pk: UUID) -> Response:
        add_starter_items(business=self.business, event_id=self.get_object().id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=True, url_path="beo/pdf")
    def download_beo(self, request: Request, pk: UUID) -> HttpResponse:
        """The banquet event order from current data, in the caller's language."""
        return self.build_document_response(BEO_TYPE)

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=True, url_path="run-sheet/pdf")
    def download_run_sheet(self, request: Request, pk: UUID) -> HttpResponse:
        """The run sheet from current data, in the caller's language."""
        return self.build_document_response(RUN_SHEET_TYPE)

    def build_document_response(self, document_type: CrewDocumentType) -> HttpResponse:
        event = self.get_object()
        pdf = render_pdf(document_type.render_event_html(event))
        file_name = document_type.get_event_file_name(event)
        return build_pdf_response(pdf, file_name=file_name)
