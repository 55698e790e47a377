from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer, BusinessRelatedField
from tureen.events.models import Event, EventActivity, SupplyCost


class SupplyCostSerializer(BusinessModelSerializer[SupplyCost]):
    class Meta:
        model = SupplyCost
        fields = ["id", "label", "amount"]


class NewSupplyCostSerializer(SupplyCostSerializer):
    event_id = BusinessRelatedField[Event](source="event", queryset=Event.objects.all())

    class Meta(SupplyCostSerializer.Meta):
        fields = [*SupplyCostSerializer.Meta.fields, "event_id"]


class EventActivitySerializer(BusinessModelSerializer[EventActivity]):
    user_name = serializers.CharField(source="user.name", allow_null=True, help_text="Null for a client's action.")

    class Meta:
        model = EventActivity
        fields = ["id", "kind", "old_value", "new_value", "user_name", "created_at"]
