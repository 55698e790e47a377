from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer
from tureen.core.api.fields import MoneyField
from tureen.crm.models import Lead
from tureen.crm.selectors import PipelineSummary, StageTotal


class LeadSerializer(BusinessModelSerializer[Lead]):
    request_id = serializers.UUIDField(read_only=True, allow_null=True, help_text="The lead's newest request.")

    class Meta:
        model = Lead
        fields = ["id", "name", "contact_name", "email", "phone", "stage", "value", "notes", "request_id"]


class StageTotalSerializer(serializers.Serializer[StageTotal]):
    stage = serializers.ChoiceField(Lead.Stage.choices)
    count = serializers.IntegerField()
    value = MoneyField()


class PipelineSummarySerializer(serializers.Serializer[PipelineSummary]):
    stages = StageTotalSerializer(many=True)
    open_count = serializers.IntegerField()
    open_value = MoneyField()
