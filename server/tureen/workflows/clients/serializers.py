from typing import Any

from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer
from tureen.accounts.regions import validate_country
from tureen.core.api.fields import MoneyField
from tureen.crm.models import Client
from tureen.workflows.clients.services import ADDRESS_FIELDS, DETAIL_FIELDS


class ClientSummarySerializer(BusinessModelSerializer[Client]):
    event_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = Client
        fields = ["id", "name", "contact_name", "email", "event_count"]


class ClientSerializer(BusinessModelSerializer[Client]):
    class Meta:
        model = Client
        fields = ["id", "name", *DETAIL_FIELDS, *ADDRESS_FIELDS, "language", "notes"]
        extra_kwargs = {"country": {"validators": [validate_country]}}


class ClientTotalsSerializer(serializers.Serializer[Any]):
    event_count = serializers.IntegerField(help_text="Without cancelled events.")
    revenue = MoneyField(help_text="Of the confirmed and completed events.")
    booker_names = serializers.ListField(child=serializers.CharField())


class ClientMergeSerializer(serializers.Serializer[Any]):
    duplicate_id = serializers.UUIDField()
