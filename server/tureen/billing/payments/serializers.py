import datetime
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from tureen.billing.models import Payment
from tureen.core.api.fields import MoneyField
from tureen.core.local_time import get_local_today

MAX_PAYMENT_AGE = datetime.timedelta(days=5 * 366)
RECORDABLE_METHODS = [method for method in Payment.Method.values if method != Payment.Method.CARD]


class RefundSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    date = serializers.DateField(read_only=True)
    amount = MoneyField()


class PaymentSerializer(serializers.Serializer[Payment]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(Payment.Kind.values)
    status = serializers.ChoiceField(Payment.Status.values)
    amount = MoneyField()
    date = serializers.DateField(help_text="The due date of a request, then the date on which it was paid.")
    method = serializers.ChoiceField(Payment.Method.values, allow_blank=True)
    provider_ref = serializers.CharField()
    refundable_amount = MoneyField()
    refunds = RefundSerializer(many=True)


class PaymentKindSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(Payment.Kind.values)


class PaymentReceiptSerializer(serializers.Serializer[Any]):
    amount = MoneyField()
    method = serializers.ChoiceField(RECORDABLE_METHODS)
    date = serializers.DateField()
    provider_ref = serializers.CharField(max_length=200, allow_blank=True, default="")

    def validate_date(self, value: datetime.date) -> datetime.date:
        today = get_local_today(self.context["business"].time_zone)
        if not today - MAX_PAYMENT_AGE <= value <= today:
            raise serializers.ValidationError(_("Choose today or a date in the last five years."))
        return value
