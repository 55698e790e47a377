from decimal import Decimal

from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer
from tureen.accounts.models import User
from tureen.accounts.team.services import can_manage_role
from tureen.core.api.fields import MoneyField
from tureen.mail.models import MAX_EMAIL_LENGTH


class InvitationSerializer(BusinessModelSerializer[User]):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)
    hourly_rate = MoneyField(min_value=Decimal(0), allow_null=True, required=False)

    class Meta:
        model = User
        fields = ["role", "name", "email", "phone", "company", "locale", "hourly_rate"]


class TeamMemberSerializer(InvitationSerializer):
    email = serializers.EmailField(read_only=True)
    status = serializers.ChoiceField(User.Status.choices, read_only=True)
    can_manage = serializers.SerializerMethodField(help_text="Whether the caller may edit or deactivate this member.")

    class Meta(InvitationSerializer.Meta):
        fields = ["id", *InvitationSerializer.Meta.fields, "status", "can_manage"]

    def get_can_manage(self, member: User) -> bool:
        return can_manage_role(self.context["user"], member.role)
