from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from tureen.accounts.regions import validate_country
from tureen.billing.invoices.selectors import InvoiceStatus, get_invoice_status
from tureen.billing.models import Invoice
from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.local_time import get_local_today

OPENABLE_KINDS = [Invoice.Kind.FINAL.value, Invoice.Kind.DEPOSIT.value]


class BillingAmountsSerializer(serializers.Serializer[Any]):
    net = MoneyField()
    tax = MoneyField()
    gross = MoneyField()


class BillingRateTotalSerializer(BillingAmountsSerializer):
    tax_rate = QuantityField()


class BillingTotalsSerializer(BillingAmountsSerializer):
    by_rate = BillingRateTotalSerializer(many=True)


class InvoiceBuyerSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=200)
    contact_name = serializers.CharField(max_length=200, allow_blank=True, default="")
    address_line1 = serializers.CharField(max_length=200, allow_blank=True, default="")
    address_line2 = serializers.CharField(max_length=200, allow_blank=True, default="")
    city = serializers.CharField(max_length=100, allow_blank=True, default="")
    region = serializers.CharField(max_length=100, allow_blank=True, default="")
    postal_code = serializers.CharField(max_length=20, allow_blank=True, default="")
    country = serializers.CharField(allow_blank=True, default="", validators=[validate_country])
    tax_reg_no = serializers.CharField(max_length=40, allow_blank=True, default="")
    reference = serializers.CharField(max_length=100, allow_blank=True, default="")
    place_of_supply = serializers.CharField(
        max_length=100, allow_blank=True, default="", help_text="India: the venue's state, if it is not the seller's."
    )


class InvoiceBuyerUpdateSerializer(InvoiceBuyerSerializer):
    should_update_client = serializers.BooleanField(default=False)


class InvoiceSummarySerializer(serializers.Serializer[Invoice]):
    id = serializers.UUIDField()
    event_id = serializers.UUIDField()
    event_title = serializers.CharField(source="event.title")
    document_id = serializers.UUIDField()
    kind = serializers.ChoiceField(Invoice.Kind.values)
    status = serializers.SerializerMethodField()
    number = serializers.CharField(help_text="Empty until the invoice is issued.")
    buyer_name = serializers.CharField(source="buyer_data.name")
    issue_date = serializers.DateField()
    due_date = serializers.DateField()
    gross = MoneyField(source="totals.gross")
    amount_due = MoneyField()

    @extend_schema_field(serializers.ChoiceField(InvoiceStatus.values))
    def get_status(self, invoice: Invoice) -> str:
        return get_invoice_status(invoice, get_local_today(self.context["business"].time_zone))


class InvoiceSerializer(InvoiceSummarySerializer):
    buyer = InvoiceBuyerSerializer()
    seller_tax_reg_no = serializers.CharField(source="seller.tax_reg_no")
    totals = BillingTotalsSerializer()
    reduced_tax_rate = QuantityField(allow_null=True)
    amount_paid = MoneyField()
    credit_reason = serializers.CharField()
    reminded_at = serializers.DateTimeField(allow_null=True)


class InvoiceCorrectionsSerializer(serializers.Serializer[Any]):
    credited_amount = MoneyField()
    creditable_amount = MoneyField()
    can_credit = serializers.BooleanField()
    reissue_kind = serializers.ChoiceField(OPENABLE_KINDS, allow_null=True)
    is_outdated = serializers.BooleanField(help_text="The event's price has changed since this invoice was issued.")
    related_invoices = InvoiceSummarySerializer(many=True, help_text="Its credit notes, or the invoice it credits.")


class InvoiceDetailSerializer(serializers.Serializer[Any]):
    invoice = InvoiceSerializer()
    corrections = InvoiceCorrectionsSerializer()


class InvoiceOpeningSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(OPENABLE_KINDS, default=Invoice.Kind.FINAL.value)


class CreditNoteSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=300)
    amount = MoneyField(required=False, help_text="With tax. Omit it to credit all that remains.")
    tax_rate = QuantityField(max_digits=6, required=False, help_text="Omit it to split `amount` across all rates.")


class ReceivablesSerializer(serializers.Serializer[Any]):
    outstanding_amount = MoneyField()
    outstanding_count = serializers.IntegerField()
    overdue_amount = MoneyField()
    overdue_count = serializers.IntegerField()
    paid_amount = MoneyField()
