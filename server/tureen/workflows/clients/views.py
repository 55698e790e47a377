from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from tureen.accounts.api import BusinessViewSet, PartialUpdateMixin
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.crm.models import Client
from tureen.events.models import Event
from tureen.profit.selectors import get_revenue_by_event
from tureen.workflows.clients import serializers, services

EVENT_COUNT = Event.objects.filter(client=OuterRef("id")).values("client").annotate(count=Count("*")).values("count")


class ClientViewSet(
    mixins.ListModelMixin,
    mixins.CreateModelMixin,
    mixins.RetrieveModelMixin,
    PartialUpdateMixin,
    mixins.DestroyModelMixin,
    BusinessViewSet[Client],
):
    queryset = Client.objects.all()
    allowed_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")
    search_fields = ["name", "contact_name", "email"]

    def get_queryset(self) -> QuerySet[Client]:
        clients = super().get_queryset()
        return clients.annotate(event_count=Coalesce(Subquery(EVENT_COUNT), 0)) if self.action == "list" else clients

    def get_serializer_class(self) -> type[BaseSerializer[Client]]:
        return serializers.ClientSummarySerializer if self.action == "list" else serializers.ClientSerializer

    def perform_destroy(self, instance: Client) -> None:
        services.delete_client(business=self.business, client_id=instance.id)

    @extend_schema(responses=serializers.ClientTotalsSerializer)
    @action(detail=True, url_path="totals")
    def get_client_totals(self, request: Request, pk: UUID) -> Response:
        client = self.get_object()
        events = client.events.exclude(status=Event.Status.CANCELLED).only(
            "client", "status", "price_per_head", "headcount"
        )
        booked_events = [event for event in events if event.status in (Event.Status.CONFIRMED, Event.Status.COMPLETED)]
        totals = {
            "event_count": len(events),
            "revenue": sum(get_revenue_by_event(booked_events, self.business.currency).values()),
            "booker_names": client.bookers.order_by("name").values_list("name", flat=True),
        }
        return self.build_response(serializers.ClientTotalsSerializer, totals)

    @extend_schema(request=serializers.ClientMergeSerializer)
    @action(detail=True, methods=["post"], url_path="merge")
    def merge_clients(self, request: Request, pk: UUID) -> Response:
        client_id = self.get_object().id
        data = self.validate_body(serializers.ClientMergeSerializer)
        client = services.merge_clients(business=self.business, client_id=client_id, **data)
        return self.build_response(serializers.ClientSerializer, client)
