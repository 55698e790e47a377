from typing import Any

from django.core.validators import URLValidator
from django.utils.translation import gettext_lazy
from rest_framework import serializers

from tureen.accounts import regions
from tureen.accounts.api import BusinessModelSerializer
from tureen.accounts.business.identifiers import is_unusual_tax_number, normalize_bank_account_number
from tureen.accounts.contract_terms import get_default_contract_terms
from tureen.accounts.models import Business
from tureen.core.api.fields import QuantityField


class BusinessLogoSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    url = serializers.URLField()


class BusinessSerializer(BusinessModelSerializer[Business]):
    logo = BusinessLogoSerializer(read_only=True, allow_null=True)
    is_tax_reg_no_unusual = serializers.SerializerMethodField()
    default_contract_terms = serializers.SerializerMethodField()

    class Meta:
        model = Business
        fields = [
            "id",
            "name",
            "logo",
            "logo_id",
            "contact_email",
            "contact_phone",
            "address_line1",
            "address_line2",
            "city",
            "region",
            "postal_code",
            "country",
            "time_zone",
            "locale",
            "currency",
            "is_currency_locked",
            "tax_label",
            "registration_label",
            "tax_reg_no",
            "is_tax_reg_no_unusual",
            "reduced_tax_rate",
            "standard_tax_rate",
            "order_slug",
            "deposit_percent",
            "payment_term_days",
            "has_payment_method",
            "contract_terms",
            "default_contract_terms",
        ]
        read_only_fields = ["is_currency_locked"]
        extra_kwargs = {
            "logo_id": {"source": "logo", "write_only": True},
            "country": {"allow_blank": False, "validators": [regions.validate_country]},
            "currency": {"validators": [regions.validate_currency]},
            "order_slug": {"validators": []},  # `update_business` checks uniqueness.
        }

    def get_is_tax_reg_no_unusual(self, business: Business) -> bool:
        return is_unusual_tax_number(business.tax_reg_no, country=business.country)

    def get_default_contract_terms(self, business: Business) -> str:
        return get_default_contract_terms()

    def validate_time_zone(self, time_zone: str) -> str:
        return regions.normalize_time_zone(time_zone)

    def validate_order_slug(self, order_slug: str) -> str:
        return order_slug.lower()


class TaxProposalSerializer(serializers.Serializer[Any]):
    currency = serializers.CharField()
    tax_label = serializers.CharField()
    registration_label = serializers.CharField()
    reduced_tax_rate = QuantityField(allow_null=True, help_text="Null where the owner must enter the rate.")
    standard_tax_rate = QuantityField(allow_null=True)


class BankDetailsSerializer(serializers.ModelSerializer[Business]):
    payment_link_url = serializers.CharField(
        max_length=500,
        allow_blank=True,
        validators=[URLValidator(["https"], message=gettext_lazy("Enter a full link that starts with https://"))],
    )

    class Meta:
        model = Business
        fields = ["bank_account_name", "bank_account_number", "bank_code", "payment_link_url"]

    def validate_bank_account_number(self, account_number: str) -> str:
        return normalize_bank_account_number(account_number)


class RegionOptionSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `label` would conflict with `Field.label`.
        return {"value": serializers.CharField(), "label": serializers.CharField()}
