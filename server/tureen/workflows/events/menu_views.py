from typing import Any

from rest_framework import mixins
from rest_framework.serializers import BaseSerializer

from tureen.accounts.api import BusinessViewSet, PartialUpdateMixin
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.events.models import EventCharge, EventDish
from tureen.workflows.events import menu_changes
from tureen.workflows.events.menu_serializers import (
    EventChargeSerializer,
    EventDishSerializer,
    NewEventChargeSerializer,
    NewEventDishSerializer,
)


class EventDishViewSet(
    mixins.CreateModelMixin, PartialUpdateMixin, mixins.DestroyModelMixin, BusinessViewSet[EventDish]
):
    queryset = EventDish.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    def get_serializer_class(self) -> type[EventDishSerializer]:
        return NewEventDishSerializer if self.action == "create" else EventDishSerializer

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = menu_changes.add_dish(business=self.business, **serializer.validated_data)

    def perform_update(self, serializer: Any) -> None:
        menu_changes.update_dish(business=self.business, dish=serializer.instance, changes=serializer.validated_data)

    def perform_destroy(self, instance: EventDish) -> None:
        menu_changes.remove_dish(business=self.business, dish=instance)


class EventChargeViewSet(
    mixins.CreateModelMixin, PartialUpdateMixin, mixins.DestroyModelMixin, BusinessViewSet[EventCharge]
):
    queryset = EventCharge.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    def get_serializer_class(self) -> type[EventChargeSerializer]:
        return NewEventChargeSerializer if self.action == "create" else EventChargeSerializer

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = menu_changes.add_charge(business=self.business, **serializer.validated_data)

    def perform_update(self, serializer: Any) -> None:
        menu_changes.update_charge(
            business=self.business, charge=serializer.instance, changes=serializer.validated_data
        )

    def perform_destroy(self, instance: EventCharge) -> None:
        menu_changes.remove_charge(business=self.business, charge=instance)
