from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES, Role
from tureen.core.api.pagination import CursorPagination
from tureen.core.local_time import get_local_today, get_today_start
from tureen.events.models import Event
from tureen.staffing import selectors, serializers, services
from tureen.staffing.models import Shift


class ShiftFilterSet(filters.FilterSet):  # type: ignore[misc]
    user_id = filters.UUIDFilter()
    event_id = filters.UUIDFilter()


class RosterPagination(CursorPagination):
    page_size = 30


class ShiftViewSet(mixins.ListModelMixin, mixins.DestroyModelMixin, BusinessViewSet[Shift]):
    queryset = Shift.objects.select_related("event", "user")
    serializer_class = serializers.ShiftSerializer
    allowed_roles = MANAGEMENT_ROLES
    allowed_roles_by_action = {"list": STAFF_ROLES}
    filterset_class = ShiftFilterSet
    ordering = ("start", "id")

    def filter_queryset(self, queryset: QuerySet[Shift, Any]) -> QuerySet[Shift, Any]:
        if self.user.role == Role.CREW:
            queryset = queryset.filter(user=self.user)
        if self.action == "list":
            queryset = queryset.only(*selectors.LISTED_SHIFT_FIELDS)
            queryset = queryset.filter(end__gt=get_today_start(self.business.time_zone))
        return super().filter_queryset(queryset)

    @extend_schema(request=serializers.ShiftCreationSerializer, responses={201: serializers.RosterSerializer})
    def create(self, request: Request) -> Response:
        """Create `count` equal shifts and return them."""
        values = self.validate_body(serializers.ShiftCreationSerializer)
        event, count = values.pop("event"), values.pop("count")
        details = services.ShiftDetails(**values)
        shifts = services.create_shifts(business=self.business, event_id=event.id, details=details, count=count)
        roster = selectors.Roster(shifts, self.business.currency)
        return self.build_response(serializers.RosterSerializer, roster, status_code=status.HTTP_201_CREATED)

    @extend_schema(request=serializers.ShiftDetailsSerializer, responses=serializers.CostedShiftSerializer)
    def update(self, request: Request, pk: UUID) -> Response:
        shift_id = self.get_object().id
        details = services.ShiftDetails(**self.validate_body(serializers.ShiftDetailsSerializer))
        shift = services.update_shift(business=self.business, shift_id=shift_id, details=details)
        return self.build_response(serializers.CostedShiftSerializer, shift)

    def perform_destroy(self, instance: Shift) -> None:
        services.delete_shift(business=self.business, shift_id=instance.id)

    @extend_schema(
        parameters=[serializers.RosterQuerySerializer], responses=serializers.RosterShiftSerializer(many=True)
    )
    @action(detail=False, url_path="roster", pagination_class=RosterPagination, filter_backends=[])
    def list_roster_shifts(self, request: Request) -> Response:
        shifts = self.select_week_shifts().select_related("event", "user").only(*selectors.LISTED_SHIFT_FIELDS)
        page = self.load_page(shifts.annotate(has_overlap=selectors.HAS_OVERLAP))
        return self.build_page_response(serializers.RosterShiftSerializer, page)

    @extend_schema(parameters=[serializers.RosterQuerySerializer], responses=serializers.RosterTotalsSerializer)
    @action(detail=False, url_path="roster-totals")
    def get_roster_totals(self, request: Request) -> Response:
        shifts = list(self.select_week_shifts().only("user", "start", "end", "hourly_rate"))
        return self.build_response(serializers.RosterTotalsSerializer, selectors.Roster(shifts, self.business.currency))

    def select_week_shifts(self) -> QuerySet[Shift]:
        query = self.validate_query(serializers.RosterQuerySerializer)
        start_date = query.get("start_date", get_local_today(self.business.time_zone))
        return selectors.select_week_shifts(business=self.business, start_date=start_date)


class EventRosterViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(responses=serializers.EventRosterSerializer)
    @action(detail=True, url_path="roster")
    def get_event_roster(self, request: Request, pk: UUID) -> Response:
        event = self.get_object()
        roster = selectors.EventRoster(selectors.list_event_shifts(event), self.business.currency, event)
        return self.build_response(serializers.EventRosterSerializer, roster)
