from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import ALL_ROLES, Role
from tureen.notifications.models import Notification
from tureen.notifications.serializers import NotificationSerializer, UnreadNotificationsSerializer

MAX_NEWEST_COUNT = 20


class NotificationViewSet(mixins.ListModelMixin, BusinessViewSet[Notification]):
    queryset = Notification.objects.all()
    serializer_class = NotificationSerializer
    allowed_roles = ALL_ROLES
    filter_backends = []

    def get_queryset(self) -> QuerySet[Notification]:
        if self.user.role == Role.CREW:  # A former manager still has that role's notifications.
            return self.user.notifications.filter(kind__in=Notification.CREW_KINDS)
        return self.user.notifications.all()

    def list_unread(self) -> QuerySet[Notification]:
        return self.get_queryset().filter(read_at=None)

    @extend_schema(responses=UnreadNotificationsSerializer)
    @action(detail=False, url_path="unread")
    def get_unread_notifications(self, request: Request) -> Response:
        unread_notifications = self.list_unread().order_by("-created_at")
        summary = {"count": unread_notifications.count(), "newest": unread_notifications[:MAX_NEWEST_COUNT]}
        return self.build_response(UnreadNotificationsSerializer, summary)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_notification_read(self, request: Request, pk: UUID) -> Response:
        self.list_unread().filter(id=self.get_object().id).update(read_at=timezone.now())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read")
    def mark_all_notifications_read(self, request: Request) -> Response:
        self.list_unread().update(read_at=timezone.now())
        return Response(status=status.HTTP_204_NO_CONTENT)
