from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer, BusinessRelatedField
from tureen.core.api.rows import RowSerializer
from tureen.events.models import Event
from tureen.kitchen.models import RunSheetItem


class RunSheetItemSerializer(RowSerializer[RunSheetItem], BusinessModelSerializer[RunSheetItem]):
    start_at = serializers.DateTimeField(read_only=True)

    class Meta:
        model = RunSheetItem
        fields = ["id", "title", "offset_min", "start_at"]


class NewRunSheetItemSerializer(RunSheetItemSerializer):
    event_id = BusinessRelatedField[Event](source="event", queryset=Event.objects.all())

    class Meta(RunSheetItemSerializer.Meta):
        fields = [*RunSheetItemSerializer.Meta.fields, "event_id"]
