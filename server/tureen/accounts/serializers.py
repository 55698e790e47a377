from rest_framework import serializers

from tureen.accounts.models import Business, DeviceSession, User


class BusinessSummarySerializer(serializers.ModelSerializer[Business]):
    """What every role needs to format dates and amounts. It holds no rate or price."""

    class Meta:
        model = Business
        fields = ["id", "name", "country", "currency", "time_zone", "tax_label", "registration_label"]


class AccountSerializer(serializers.ModelSerializer[User]):
    business = BusinessSummarySerializer(read_only=True)

    class Meta:
        model = User
        fields = ["id", "role", "name", "email", "phone", "company", "locale", "business"]
        read_only_fields = ["role", "email"]


class DeviceSessionSerializer(serializers.ModelSerializer[DeviceSession]):
    is_current = serializers.BooleanField(read_only=True)

    class Meta:
        model = DeviceSession
        fields = ["id", "device_name", "operating_system", "app_version", "refreshed_at", "is_current"]
