from typing import Any

from rest_framework import serializers

from tureen.accounts.api import BusinessRelatedField
from tureen.crm.models import Client
from tureen.events.models import Event
from tureen.orders.models import QuoteRequest


class RequestReceiptSerializer(serializers.ModelSerializer[QuoteRequest]):
    class Meta:
        model = QuoteRequest
        fields = ["id", "number", "status"]


class ApprovalSerializer(serializers.Serializer[Any]):
    client_id = BusinessRelatedField[Client](
        source="client",
        queryset=Client.objects.all(),
        required=False,
        allow_null=True,
        help_text="Null creates a client named after the request's end client.",
    )
    title = serializers.CharField(max_length=200, required=False, allow_blank=True)


class ApprovalResultSerializer(serializers.Serializer[Event]):
    event_id = serializers.UUIDField(source="id")


class DeclineSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=1000)
