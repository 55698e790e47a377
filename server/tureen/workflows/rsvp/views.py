from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.events.models import Event
from tureen.guests import serializers
from tureen.guests.filters import GuestFilterSet
from tureen.guests.invitations import send_invitation
from tureen.guests.models import Guest
from tureen.guests.rsvp_links import replace_guest_link
from tureen.guests.selectors import annotate_shared_email
from tureen.workflows.rsvp.guest_list import create_guest, import_guests, update_guest


class GuestViewSet(mixins.ListModelMixin, mixins.DestroyModelMixin, BusinessViewSet[Guest]):
    queryset = annotate_shared_email(Guest.objects.all())
    serializer_class = serializers.GuestSerializer
    allowed_roles = MANAGEMENT_ROLES
    ordering = ("sort_key",)
    search_fields = ["name", "email", "dietary"]
    filterset_class = GuestFilterSet

    @extend_schema(request=serializers.NewGuestSerializer, responses={201: serializers.GuestSerializer})
    def create(self, request: Request) -> Response:
        guest = create_guest(business=self.business, **self.validate_body(serializers.NewGuestSerializer))
        annotated_guest = self.get_queryset().get(id=guest.id)
        return self.build_response(serializers.GuestSerializer, annotated_guest, status_code=status.HTTP_201_CREATED)

    @extend_schema(request=serializers.GuestDetailsSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        guest = self.get_object()
        changes = self.validate_body(serializers.GuestDetailsSerializer, partial=True)
        update_guest(business=self.business, guest=guest, **changes)
        return self.build_response(serializers.GuestSerializer, self.get_object())

    @extend_schema(request=None, responses=serializers.GuestCountSerializer)
    @action(detail=True, methods=["post"], url_path="invitation")
    def invite_guest(self, request: Request, pk: UUID) -> Response:
        guest_count = send_invitation(business=self.business, guest=self.get_object())
        return self.build_response(serializers.GuestCountSerializer, {"guest_count": guest_count})

    @extend_schema(responses=serializers.GuestLinkSerializer)
    @action(detail=True, url_path="link")
    def get_guest_link(self, request: Request, pk: UUID) -> Response:
        return self.build_response(serializers.GuestLinkSerializer, self.get_object())

    @extend_schema(request=None, responses=serializers.GuestLinkSerializer)
    @action(detail=True, methods=["post"], url_path="link/replace")
    def replace_guest_link(self, request: Request, pk: UUID) -> Response:
        guest = self.get_object()
        replace_guest_link(guest=guest)
        return self.build_response(serializers.GuestLinkSerializer, guest)


class GuestImportViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(request=serializers.GuestImportSerializer, responses=serializers.GuestCountSerializer)
    @action(detail=True, methods=["post"], url_path="guest-import")
    def import_guests(self, request: Request, pk: UUID) -> Response:
        """Save the reviewed rows, all or none."""
        event = self.get_object()
        guests = self.validate_body(serializers.GuestImportSerializer)["guests"]
        import_guests(business=self.business, event_id=event.id, guests=guests)
        return self.build_response(serializers.GuestCountSerializer, {"guest_count": len(guests)})
