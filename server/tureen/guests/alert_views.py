from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import STAFF_ROLES
from tureen.core.api.downloads import PDF_RESPONSES, build_pdf_response
from tureen.events.models import Event
from tureen.guests.alert_serializers import (
    AllergenMatrixSerializer,
    DietaryNotePageSerializer,
    DietaryNoteQuerySerializer,
)
from tureen.guests.alerts import get_dietary_alerts
from tureen.guests.matrix import get_allergen_matrix, render_matrix_pdf


class EventAllergenViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.all()
    allowed_roles = STAFF_ROLES

    @extend_schema(responses=AllergenMatrixSerializer)
    @action(detail=True, url_path="allergen-matrix")
    def get_allergen_matrix(self, request: Request, pk: UUID) -> Response:
        return self.build_response(AllergenMatrixSerializer, get_allergen_matrix(self.get_object()))

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=True, url_path="allergen-matrix/pdf")
    def download_allergen_matrix(self, request: Request, pk: UUID) -> HttpResponse:
        pdf = render_matrix_pdf(self.get_object())
        return build_pdf_response(pdf, file_name="allergen-matrix.pdf")

    @extend_schema(parameters=[DietaryNoteQuerySerializer], responses=DietaryNotePageSerializer)
    @action(detail=True, url_path="dietary-notes")
    def list_dietary_notes(self, request: Request, pk: UUID) -> Response:
        """List every note, matched or not, most urgent first."""
        query = self.validate_query(DietaryNoteQuerySerializer)
        alerts = get_dietary_alerts(self.get_object())
        start = int(query["cursor"])
        end = start + query["page_size"]
        page = {"next_cursor": str(end) if end < len(alerts) else None, "results": alerts[start:end]}
        return self.build_response(DietaryNotePageSerializer, page)
