from rest_framework import serializers

from tureen.accounting.errors import PROVIDER_NAMES
from tureen.accounting.models import AccountingSync
from tureen.accounts.api import BusinessModelSerializer
from tureen.core.api.rows import RowSerializer


class AccountingSyncSerializer(RowSerializer[AccountingSync], BusinessModelSerializer[AccountingSync]):
    provider = serializers.ChoiceField(list(PROVIDER_NAMES), source="organisation.provider")
    provider_name = serializers.CharField(source="organisation.provider_name")
    client_name = serializers.CharField()
    event_id = serializers.UUIDField(allow_null=True)
    invoice_id = serializers.UUIDField(allow_null=True)
    document_id = serializers.UUIDField(allow_null=True)
    number = serializers.CharField(allow_null=True)
    error = serializers.CharField(allow_null=True)

    class Meta:
        model = AccountingSync
        fields = [
            "id",
            "provider",
            "provider_name",
            "kind",
            "status",
            "error",
            "client_name",
            "event_id",
            "invoice_id",
            "document_id",
            "number",
            "date",
            "amount",
            "synced_at",
        ]
