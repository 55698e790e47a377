from typing import Any
from uuid import UUID, uuid4

from django.http import HttpResponse
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES, User
from tureen.core.api.downloads import PDF_RESPONSES, build_pdf_response
from tureen.kitchen.models import PrepTask
from tureen.kitchen.prep_sheets.content import build_prep_sheet, render_prep_sheet
from tureen.kitchen.prep_sheets.emails import PDF_FILE_NAME
from tureen.kitchen.tasks import send_prep_sheet

MAX_RECIPIENTS = 20


class PrepSheetEmailSerializer(serializers.Serializer[Any]):
    user_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_RECIPIENTS)

    def validate_user_ids(self, user_ids: list[UUID]) -> list[str]:
        staff = User.objects.filter(business=self.context["business"], role__in=STAFF_ROLES, is_active=True)
        if not user_ids or staff.filter(id__in=user_ids).count() < len(set(user_ids)):
            raise serializers.ValidationError(_("Choose one or more people who are on your team."))
        return [str(user_id) for user_id in user_ids]


class PrepSheetViewSet(BusinessViewSet[PrepTask]):
    allowed_roles = STAFF_ROLES
    allowed_roles_by_action = {"email_prep_sheet": MANAGEMENT_ROLES}

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=False, url_path="pdf")
    def download_prep_sheet(self, request: Request) -> HttpResponse:
        pdf = render_prep_sheet(build_prep_sheet(self.business))
        return build_pdf_response(pdf, file_name=PDF_FILE_NAME)

    @extend_schema(request=PrepSheetEmailSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="email")
    def email_prep_sheet(self, request: Request) -> Response:
        """Queue an email to each user with the prep sheet of the next seven days and its calendar file."""
        user_ids = self.validate_body(PrepSheetEmailSerializer)["user_ids"]
        send_prep_sheet.defer(job_key=str(uuid4()), business_id=str(self.business.id), user_ids=user_ids)
        return Response(status=status.HTTP_204_NO_CONTENT)
