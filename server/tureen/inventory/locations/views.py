from typing import Any
from uuid import UUID

from rest_framework import mixins
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from tureen.accounts.api import BusinessModelSerializer, BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, Location
from tureen.inventory.locations.services import delete_location, save_location


class LocationSerializer(BusinessModelSerializer[Location]):
    class Meta:
        model = Location
        fields = ["id", "name", "address", "is_default"]
        extra_kwargs = {"is_default": {"default": False}}


class LocationViewSet(
    mixins.ListModelMixin, mixins.CreateModelMixin, mixins.DestroyModelMixin, BusinessViewSet[Location]
):
    queryset = Location.objects.order_by("-is_default", "name")
    serializer_class = LocationSerializer
    allowed_roles = MANAGEMENT_ROLES
    pagination_class = None

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = save_location(business=self.business, **serializer.validated_data)

    def update(self, request: Request, pk: UUID) -> Response:
        location_id = self.get_object().id
        values = self.validate_body(LocationSerializer)
        location = save_location(business=self.business, location_id=location_id, **values)
        return self.build_response(LocationSerializer, location)

    def perform_destroy(self, instance: Location) -> None:
        delete_location(business=self.business, location_id=instance.id)
