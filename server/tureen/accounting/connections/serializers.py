from decimal import Decimal

from rest_framework import serializers

from tureen.accounting.errors import PROVIDER_NAMES
from tureen.accounting.models import AccountingConnection
from tureen.core.api.fields import DATE_VALIDATORS, QuantityField

MAX_ID_LENGTH = 100
MAX_TAX_MAPPINGS = 100


class AccountingOptionSerializer(serializers.Serializer[object]):
    id = serializers.CharField()
    name = serializers.CharField()


class AccountingTaxCodeSerializer(AccountingOptionSerializer):
    rate = QuantityField()


class AccountingAuthorizationSerializer(serializers.Serializer[object]):
    provider = serializers.ChoiceField(list(PROVIDER_NAMES), write_only=True)
    url = serializers.URLField(read_only=True)


class AccountingProviderSerializer(serializers.Serializer[object]):
    id = serializers.ChoiceField(list(PROVIDER_NAMES))
    name = serializers.CharField()
    is_configured = serializers.BooleanField()


class AccountingConnectionSerializer(serializers.Serializer[AccountingConnection]):
    id = serializers.UUIDField()
    provider = serializers.ChoiceField(list(PROVIDER_NAMES))
    provider_name = serializers.CharField()
    status = serializers.ChoiceField(AccountingConnection.Status.choices)
    organisation_id = serializers.CharField(source="organisation.remote_id", allow_null=True)
    organisation_name = serializers.CharField(source="organisation.name", allow_null=True)
    organisation_options = AccountingOptionSerializer(many=True)
    start_date = serializers.DateField(source="organisation.start_date", allow_null=True)
    next_attempt_at = serializers.DateTimeField(allow_null=True)


class AccountingSyncCountsSerializer(serializers.Serializer[object]):
    queued = serializers.IntegerField()
    synced = serializers.IntegerField()
    failed = serializers.IntegerField()


class AccountingOverviewSerializer(serializers.Serializer[object]):
    providers = AccountingProviderSerializer(many=True)
    connection = AccountingConnectionSerializer(allow_null=True)
    counts = AccountingSyncCountsSerializer()


class AccountingOrganisationSerializer(serializers.Serializer[object]):
    organisation_id = serializers.CharField(max_length=MAX_ID_LENGTH)


class AccountingTaxMappingSerializer(serializers.Serializer[object]):
    tax_rate = QuantityField(max_digits=6, min_value=Decimal(0), max_value=Decimal(100))
    tax_code_id = serializers.CharField(max_length=MAX_ID_LENGTH, allow_blank=True)


class AccountingMappingSerializer(serializers.Serializer[object]):
    start_date = serializers.DateField(validators=DATE_VALIDATORS)
    revenue_account_id = serializers.CharField(max_length=MAX_ID_LENGTH, allow_blank=True)
    payment_account_id = serializers.CharField(max_length=MAX_ID_LENGTH, allow_blank=True)
    tax_mappings = serializers.ListSerializer[object](
        child=AccountingTaxMappingSerializer(), max_length=MAX_TAX_MAPPINGS
    )


class AccountingMappingFormSerializer(serializers.Serializer[object]):
    provider = serializers.ChoiceField(list(PROVIDER_NAMES), source="organisation.provider")
    provider_name = serializers.CharField(source="organisation.provider_name")
    organisation_name = serializers.CharField(source="organisation.name")
    revenue_accounts = AccountingOptionSerializer(source="settings.revenue_accounts", many=True)
    payment_accounts = AccountingOptionSerializer(source="settings.payment_accounts", many=True)
    tax_codes = AccountingTaxCodeSerializer(source="settings.tax_codes", many=True)
    mapping = AccountingMappingSerializer()
