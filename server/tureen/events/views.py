from typing import Any

from django_filters import rest_framework as filters
from rest_framework import mixins
from rest_framework.serializers import BaseSerializer

from tureen.accounts.api import BusinessViewSet, PartialUpdateMixin
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.events.models import EventActivity, SupplyCost
from tureen.events.serializers import EventActivitySerializer, NewSupplyCostSerializer, SupplyCostSerializer
from tureen.events.services import add_supply_cost


class SupplyCostViewSet(
    mixins.CreateModelMixin, PartialUpdateMixin, mixins.DestroyModelMixin, BusinessViewSet[SupplyCost]
):
    queryset = SupplyCost.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    def get_serializer_class(self) -> type[SupplyCostSerializer]:
        return NewSupplyCostSerializer if self.action == "create" else SupplyCostSerializer

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = add_supply_cost(business=self.business, **serializer.validated_data)


class EventActivityFilter(filters.FilterSet):  # type: ignore[misc]
    event_id = filters.UUIDFilter(required=True)


class EventActivityViewSet(mixins.ListModelMixin, BusinessViewSet[EventActivity]):
    queryset = EventActivity.objects.select_related("user")
    serializer_class = EventActivitySerializer
    filterset_class = EventActivityFilter
    allowed_roles = MANAGEMENT_ROLES
