from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.events.models import Event
from tureen.guests import serializers
from tureen.guests.invitations import send_invitations
from tureen.guests.list_import.review import review_guest_file, review_guest_text
from tureen.guests.list_import.serializers import (
    GuestFileSerializer,
    GuestListReviewSerializer,
    GuestTextSerializer,
)
from tureen.guests.rsvp_links import replace_event_link
from tureen.guests.selectors import get_guest_summary
from tureen.media.uploads import UploadParser


class EventGuestViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.all()
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(responses=serializers.GuestSummarySerializer)
    @action(detail=True, url_path="guest-summary")
    def get_guest_summary(self, request: Request, pk: UUID) -> Response:
        return self.build_response(serializers.GuestSummarySerializer, get_guest_summary(self.get_object()))

    @extend_schema(responses=serializers.RsvpLinkSerializer)
    @action(detail=True, url_path="rsvp-link")
    def get_rsvp_link(self, request: Request, pk: UUID) -> Response:
        return self.build_response(serializers.RsvpLinkSerializer, self.get_object())

    @extend_schema(request=None, responses=serializers.RsvpLinkSerializer)
    @action(detail=True, methods=["post"], url_path="rsvp-link/replace")
    def replace_rsvp_link(self, request: Request, pk: UUID) -> Response:
        """Revoke the shared link. Personal links keep working."""
        event = self.get_object()
        replace_event_link(event=event)
        return self.build_response(serializers.RsvpLinkSerializer, event)

    @extend_schema(request=None, responses=serializers.GuestCountSerializer)
    @action(detail=True, methods=["post"], url_path="guest-invitations")
    def send_guest_invitations(self, request: Request, pk: UUID) -> Response:
        guest_count = send_invitations(business=self.business, event_id=pk)
        return self.build_response(serializers.GuestCountSerializer, {"guest_count": guest_count})

    @extend_schema(request=None, responses=serializers.GuestCountSerializer)
    @action(detail=True, methods=["post"], url_path="guest-reminders")
    def send_guest_reminders(self, request: Request, pk: UUID) -> Response:
        guest_count = send_invitations(business=self.business, event_id=pk, is_reminder=True)
        return self.build_response(serializers.GuestCountSerializer, {"guest_count": guest_count})

    @extend_schema(request=GuestFileSerializer, responses=GuestListReviewSerializer)
    @action(detail=True, methods=["post"], url_path="guest-import/file", parser_classes=[UploadParser])
    def parse_guest_file(self, request: Request, pk: UUID) -> Response:
        """Read a CSV or XLSX file for review. Nothing is saved."""
        event = self.get_object()
        content = self.validate_body(GuestFileSerializer)["file"].read()
        review = review_guest_file(event=event, content=content)
        return self.build_response(GuestListReviewSerializer, review)

    @extend_schema(request=GuestTextSerializer, responses=GuestListReviewSerializer)
    @action(detail=True, methods=["post"], url_path="guest-import/text")
    def parse_guest_text(self, request: Request, pk: UUID) -> Response:
        """Read a pasted list for review. Nothing is saved."""
        event = self.get_object()
        review = review_guest_text(event=event, **self.validate_body(GuestTextSerializer))
        return self.build_response(GuestListReviewSerializer, review)
