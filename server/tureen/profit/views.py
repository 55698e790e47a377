from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.events.models import Event
from tureen.profit import reports, selectors
from tureen.profit.serializers import EventProfitSerializer, ProfitReportQuerySerializer, ProfitReportSerializer


class EventProfitViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(responses=EventProfitSerializer)
    @action(detail=True, url_path="profit")
    def get_event_profit(self, request: Request, pk: UUID) -> Response:
        event_profit = selectors.get_event_profit(business=self.business, event_id=pk)
        return self.build_response(EventProfitSerializer, event_profit)


class ReportViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(parameters=[ProfitReportQuerySerializer], responses=ProfitReportSerializer)
    @action(detail=False, url_path="profit")
    def get_profit_report(self, request: Request) -> Response:
        report = reports.get_profit_report(business=self.business, **self.validate_query(ProfitReportQuerySerializer))
        return self.build_response(ProfitReportSerializer, report)
