from typing import cast

from django.db.models import Q, QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet, save_to_current_row
from tureen.accounts.models import ALL_ROLES, DeviceSession, User
from tureen.accounts.serializers import AccountSerializer, DeviceSessionSerializer
from tureen.accounts.sign_in.tokens import REFRESH_TOKEN_LIFETIME


class AccountViewSet(BusinessViewSet[User]):
    allowed_roles = ALL_ROLES
    serializer_class = AccountSerializer

    def get_account(self, request: Request) -> Response:
        return self.build_response(AccountSerializer, self.user)

    def update_account(self, request: Request) -> Response:
        serializer = self.get_serializer(self.user, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        save_to_current_row(serializer)
        return Response(serializer.data)

    @extend_schema(request=None, responses={204: None})
    def sign_out(self, request: Request) -> Response:
        cast(DeviceSession, request.auth).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeviceSessionViewSet(mixins.ListModelMixin, mixins.DestroyModelMixin, BusinessViewSet[DeviceSession]):
    queryset = DeviceSession.objects.all()
    serializer_class = DeviceSessionSerializer
    allowed_roles = ALL_ROLES
    ordering = ("-refreshed_at",)
    filter_backends = []

    def get_queryset(self) -> QuerySet[DeviceSession]:
        sessions = self.user.device_sessions.filter(refreshed_at__gt=timezone.now() - REFRESH_TOKEN_LIFETIME)
        return sessions.annotate(is_current=Q(id=cast(DeviceSession, self.request.auth).id))
