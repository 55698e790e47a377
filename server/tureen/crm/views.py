from django.db.models import OuterRef, Subquery
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet, PartialUpdateMixin
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.crm import selectors
from tureen.crm.models import Lead
from tureen.crm.serializers import LeadSerializer, PipelineSummarySerializer

REQUEST_IDS = Lead.objects.filter(id=OuterRef("id")).order_by("-quote_requests__created_at").values("quote_requests")


class LeadViewSet(
    mixins.ListModelMixin, mixins.CreateModelMixin, PartialUpdateMixin, mixins.DestroyModelMixin, BusinessViewSet[Lead]
):
    queryset = Lead.objects.annotate(request_id=Subquery(REQUEST_IDS[:1]))
    serializer_class = LeadSerializer
    allowed_roles = MANAGEMENT_ROLES
    ordering = ("-updated_at",)
    filterset_fields = ["stage"]
    search_fields = ["name", "contact_name", "email"]

    @extend_schema(responses=PipelineSummarySerializer)
    @action(detail=False, url_path="summary")
    def get_pipeline_summary(self, request: Request) -> Response:
        return self.build_response(PipelineSummarySerializer, selectors.get_pipeline_summary(business=self.business))
