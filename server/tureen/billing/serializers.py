from typing import Any

from rest_framework import serializers

from tureen.billing.invoices.serializers import BillingTotalsSerializer, InvoiceSummarySerializer
from tureen.billing.overview import BillingAction
from tureen.billing.payments.serializers import PaymentSerializer
from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.money import ZERO
from tureen.mail.models import MAX_EMAIL_LENGTH


class BillingMilestonesSerializer(serializers.Serializer[Any]):
    contract_signed_at = serializers.DateTimeField(allow_null=True)
    deposit_requested_at = serializers.DateTimeField(allow_null=True)
    deposit_paid_on = serializers.DateField(allow_null=True)
    invoiced_on = serializers.DateField(allow_null=True)


class EventBillingSerializer(serializers.Serializer[Any]):
    total = MoneyField(source="summary.total")
    paid = MoneyField(source="summary.paid")
    balance = MoneyField(source="summary.balance", help_text="Negative when more was paid than is owed.")
    overpaid_amount = MoneyField()
    paid_percent = QuantityField(allow_null=True)
    unpaid_deposit_amount = MoneyField()
    requested_amount = MoneyField(help_text="What `openRequest` now asks for.")
    payer_email = serializers.CharField()
    open_request = PaymentSerializer(allow_null=True)
    payments = PaymentSerializer(many=True)
    invoices = InvoiceSummarySerializer(many=True, help_text="The drafts, then the issued ones from the newest.")
    milestones = BillingMilestonesSerializer()
    available_actions = serializers.ListField(child=serializers.ChoiceField(BillingAction.values))
    next_action = serializers.ChoiceField(BillingAction.values, allow_null=True)


class SettlementTermsSerializer(serializers.Serializer[Any]):
    kept_amount = MoneyField(min_value=ZERO, help_text="What the caterer keeps or charges, with tax.")


class SettlementOrderSerializer(SettlementTermsSerializer):
    recipient = serializers.EmailField(
        max_length=MAX_EMAIL_LENGTH, help_text="Receives the credit notes and the invoice."
    )


class SettlementSerializer(serializers.Serializer[Any]):
    credited_invoices = InvoiceSummarySerializer(many=True)
    kept_totals = BillingTotalsSerializer()
    refund_amount = MoneyField()
    manual_refund_amount = MoneyField()
    amount_due = MoneyField()
