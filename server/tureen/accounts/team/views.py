from datetime import timedelta
from uuid import UUID

from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, Role, User
from tureen.accounts.team import services
from tureen.accounts.team.serializers import InvitationSerializer, TeamMemberSerializer
from tureen.core.rate_limits import RateLimit, enforce_rate_limit

INVITATION_LIMIT = RateLimit("invitation_per_business", max_count=60, window=timedelta(minutes=15))


class ChoiceInFilter(filters.BaseInFilter, filters.ChoiceFilter):  # type: ignore[misc]
    """Accepts comma-separated choices."""


class TeamMemberFilter(filters.FilterSet):  # type: ignore[misc]
    role = ChoiceInFilter(choices=Role.choices)
    is_active = filters.BooleanFilter()


@extend_schema_view(list=extend_schema(operation_id="listTeamMembers"))
class TeamMemberViewSet(mixins.ListModelMixin, BusinessViewSet[User]):
    queryset = User.objects.all()
    serializer_class = TeamMemberSerializer
    allowed_roles = MANAGEMENT_ROLES
    ordering = ("name", "id")
    search_fields = ["name", "email", "company"]
    filterset_class = TeamMemberFilter

    @extend_schema(operation_id="inviteTeamMember", request=InvitationSerializer, responses={201: TeamMemberSerializer})
    def create(self, request: Request) -> Response:
        enforce_rate_limit(INVITATION_LIMIT, str(self.business.id))
        member = services.invite_member(actor=self.user, **self.validate_body(InvitationSerializer))
        return self.build_response(TeamMemberSerializer, member, status_code=status.HTTP_201_CREATED)

    @extend_schema(operation_id="updateTeamMember")
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = self.validate_body(TeamMemberSerializer, partial=True)
        member = services.update_member(actor=self.user, member=self.get_object(), changes=changes)
        return self.build_response(TeamMemberSerializer, member)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="invitation")
    def resend_invitation(self, request: Request, pk: UUID) -> Response:
        services.resend_invitation(actor=self.user, member=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @resend_invitation.mapping.delete
    def cancel_invitation(self, request: Request, pk: UUID) -> Response:
        services.cancel_invitation(actor=self.user, member=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="deactivate")
    def deactivate_team_member(self, request: Request, pk: UUID) -> Response:
        member = services.deactivate_member(actor=self.user, member=self.get_object())
        return self.build_response(TeamMemberSerializer, member)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="reactivate")
    def reactivate_team_member(self, request: Request, pk: UUID) -> Response:
        member = services.update_member(actor=self.user, member=self.get_object(), changes={"is_active": True})
        return self.build_response(TeamMemberSerializer, member)
