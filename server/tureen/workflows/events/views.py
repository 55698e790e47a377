from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES
from tureen.core.api.filters import FilterBackend
from tureen.events.models import Event
from tureen.profit.selectors import get_revenue_by_event
from tureen.workflows.events import calendar, pricing, transitions
from tureen.workflows.events.details import EventDetails
from tureen.workflows.events.filters import EventFilter, EventSearchFilter
from tureen.workflows.events.menu_serializers import EventPricingSerializer
from tureen.workflows.events.serializers import (
    CalendarDaySerializer,
    CalendarRangeSerializer,
    CrewEventDetailSerializer,
    EventCancellationSerializer,
    EventChangesSerializer,
    EventDetailSerializer,
    EventOrderingSerializer,
    EventOutlineSerializer,
    EventSummarySerializer,
    UpcomingTotalsSerializer,
)
from tureen.workflows.events.updates import update_event


class EventViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.all()
    allowed_roles = MANAGEMENT_ROLES
    allowed_roles_by_action = {"list": STAFF_ROLES, "retrieve": STAFF_ROLES}
    filter_backends = [FilterBackend, EventSearchFilter]
    filterset_class = EventFilter
    search_fields = ["title", "venue", "contact_name", "package_name"]

    def get_queryset(self) -> QuerySet[Event]:
        events = super().get_queryset()
        if self.action == "list":
            return events.only("title", "status", "service_at", "headcount", "venue", "package_name", "price_per_head")
        return events.prefetch_related("charges__recipe") if self.action == "get_event_pricing" else events

    def get_ordering(self) -> tuple[str, ...]:
        is_newest_first = self.validate_query(EventOrderingSerializer)["is_newest_first"]
        return ("-service_at", "-id") if is_newest_first else ("service_at", "id")

    @extend_schema(parameters=[EventOrderingSerializer], responses=EventSummarySerializer(many=True))
    def list(self, request: Request) -> Response:
        """Crew get no `revenue`."""
        events: Any = self.paginate_queryset(self.filter_queryset(self.get_queryset()))
        serializer_class = EventOutlineSerializer
        if self.user.role in MANAGEMENT_ROLES:
            serializer_class = EventSummarySerializer
            revenues = get_revenue_by_event(events, self.business.currency)
            for event in events:
                event.revenue = revenues[event.id]
        serializer = serializer_class(events, many=True, context=self.get_serializer_context())
        return self.get_paginated_response(serializer.data)

    @extend_schema(responses=EventDetailSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        """Crew get only the fields from `id` to `dishes`: no money, internal notes or contact details."""
        serializer_class = EventDetailSerializer if self.user.role in MANAGEMENT_ROLES else CrewEventDetailSerializer
        return self.build_response(serializer_class, EventDetails(business=self.business, event_id=pk))

    @extend_schema(request=EventChangesSerializer, responses=EventOutlineSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = self.validate_body(EventChangesSerializer, partial=True)
        event = update_event(user=self.user, event_id=pk, changes=changes)
        return self.build_response(EventOutlineSerializer, event)

    @extend_schema(request=None, responses=EventOutlineSerializer)
    @action(detail=True, methods=["post"], url_path="confirm")
    def confirm_event(self, request: Request, pk: UUID) -> Response:
        return self.build_response(EventOutlineSerializer, transitions.confirm_event(user=self.user, event_id=pk))

    @extend_schema(request=None, responses=EventOutlineSerializer)
    @action(detail=True, methods=["post"], url_path="complete")
    def complete_event(self, request: Request, pk: UUID) -> Response:
        return self.build_response(EventOutlineSerializer, transitions.complete_event(user=self.user, event_id=pk))

    @extend_schema(request=EventCancellationSerializer, responses=EventOutlineSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_event(self, request: Request, pk: UUID) -> Response:
        event = transitions.cancel_event(
            user=self.user, event_id=self.get_object().id, **self.validate_body(EventCancellationSerializer)
        )
        return self.build_response(EventOutlineSerializer, event)

    @extend_schema(responses=EventPricingSerializer)
    @action(detail=True, url_path="pricing")
    def get_event_pricing(self, request: Request, pk: UUID) -> Response:
        return self.build_response(EventPricingSerializer, pricing.get_event_pricing(self.get_object()))

    @extend_schema(parameters=[CalendarRangeSerializer], responses=CalendarDaySerializer(many=True))
    @action(detail=False, url_path="calendar", pagination_class=None, filter_backends=[])
    def list_calendar_days(self, request: Request) -> Response:
        days = calendar.list_calendar_days(business=self.business, **self.validate_query(CalendarRangeSerializer))
        return self.build_response(CalendarDaySerializer, days, many=True)

    @extend_schema(responses=UpcomingTotalsSerializer)
    @action(detail=False, url_path="upcoming-totals")
    def get_upcoming_totals(self, request: Request) -> Response:
        return self.build_response(UpcomingTotalsSerializer, calendar.get_upcoming_totals(business=self.business))
