from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet, PartialUpdateMixin
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.kitchen.models import RunSheetItem
from tureen.kitchen.run_sheets.serializers import NewRunSheetItemSerializer, RunSheetItemSerializer
from tureen.kitchen.run_sheets.services import create_run_sheet_item


class RunSheetItemViewSet(PartialUpdateMixin, mixins.DestroyModelMixin, BusinessViewSet[RunSheetItem]):
    queryset = RunSheetItem.objects.select_related("event")
    serializer_class = RunSheetItemSerializer
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(request=NewRunSheetItemSerializer)
    def create(self, request: Request) -> Response:
        values = self.validate_body(NewRunSheetItemSerializer)
        item = create_run_sheet_item(business=self.business, event_id=values.pop("event").id, **values)
        return self.build_response(RunSheetItemSerializer, item, status_code=status.HTTP_201_CREATED)
