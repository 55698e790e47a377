"""Matches Tureen's tax rates, sales and payments to the organisation's tax codes and accounts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, TypedDict

from django.db import transaction
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from tureen.accounting.connections.revocation import detect_revocation
from tureen.accounting.models import AccountingOrganisation, AccountingSync
from tureen.accounting.providers.factory import create_provider_client
from tureen.accounting.providers.types import Option, OrganisationSettings
from tureen.accounting.selectors import get_connection
from tureen.accounting.sync.services import restart_sync
from tureen.accounts.models import Business
from tureen.billing.models import TaxEntry
from tureen.core.errors import DomainError
from tureen.core.local_time import get_local_today
from tureen.core.money import ZERO


class CurrencyMismatchError(DomainError):
    code = "accounting_currency_mismatch"


class TaxMapping(TypedDict):
    tax_rate: Decimal
    tax_code_id: str


@dataclass(frozen=True)
class Mapping:
    start_date: date
    revenue_account_id: str
    payment_account_id: str
    tax_mappings: list[TaxMapping]


@dataclass(frozen=True)
class MappingForm:
    organisation: AccountingOrganisation
    settings: OrganisationSettings
    mapping: Mapping


def fetch_settings(business: Business) -> tuple[AccountingOrganisation, OrganisationSettings]:
    connection = get_connection(business)
    api = create_provider_client(connection)
    with detect_revocation(connection):
        settings = api.fetch_settings()
    if settings.currency != business.currency:
        message = _("These books are kept in %(remote_currency)s. Connect an organisation that uses %(currency)s.")
        raise CurrencyMismatchError(
            f"organisation currency={settings.currency} differs from business currency={business.currency}",
            user_message=message % {"remote_currency": settings.currency, "currency": business.currency},
        )
    return api.organisation, settings


def list_tax_rates(business: Business) -> list[Decimal]:
    """Return the current rates and those on earlier invoices."""
    invoiced_rates = TaxEntry.objects.filter(business=business).values_list("tax_rate", flat=True).distinct()
    return sorted({ZERO, business.reduced_tax_rate, business.standard_tax_rate, *invoiced_rates}, reverse=True)


def suggest_option_id(options: Sequence[Option]) -> str:
    """Suggest nothing among several options: zero-rated and exempt sales have one rate but different returns."""
    return options[0].id if len(options) == 1 else ""


def load_mapping_form(*, business: Business) -> MappingForm:
    organisation, settings = fetch_settings(business)

    def get_tax_code_id(tax_rate: Decimal) -> str:
        if tax_code := organisation.find_tax_code(tax_rate):
            return tax_code.id
        return suggest_option_id([tax_code for tax_code in settings.tax_codes if tax_code.rate == tax_rate])

    mapping = Mapping(
        start_date=organisation.start_date or get_local_today(business.time_zone),
        revenue_account_id=organisation.revenue_account_id or suggest_option_id(settings.revenue_accounts),
        payment_account_id=organisation.payment_account_id or suggest_option_id(settings.payment_accounts),
        tax_mappings=[{"tax_rate": rate, "tax_code_id": get_tax_code_id(rate)} for rate in list_tax_rates(business)],
    )
    return MappingForm(organisation, settings, mapping)


def validate_mapping(mapping: Mapping, settings: OrganisationSettings) -> None:
    def find_errors(field_name: str, option_id: str, options: Sequence[Option]) -> dict[str, Any]:
        is_valid = any(option.id == option_id for option in options)
        return {} if is_valid else {field_name: [_("Choose one from the list.")]}

    errors = find_errors("revenue_account_id", mapping.revenue_account_id, settings.revenue_accounts)
    errors |= find_errors("payment_account_id", mapping.payment_account_id, settings.payment_accounts)
    tax_errors = [find_errors("tax_code_id", row["tax_code_id"], settings.tax_codes) for row in mapping.tax_mappings]
    if any(tax_errors):
        errors["tax_mappings"] = tax_errors
    if errors:
        raise ValidationError(errors)


def save_mapping(*, business: Business, mapping: Mapping) -> None:
    organisation, settings = fetch_settings(business)
    validate_mapping(mapping, settings)
    tax_codes = {tax_code.id: tax_code for tax_code in settings.tax_codes}
    for row in mapping.tax_mappings:
        organisation.set_tax_code(row["tax_rate"], tax_codes[row["tax_code_id"]])
    organisation.country = settings.country
    organisation.start_date = mapping.start_date
    organisation.revenue_account_id = mapping.revenue_account_id
    organisation.payment_account_id = mapping.payment_account_id
    with transaction.atomic():
        organisation.save()
        organisation.syncs.filter(date__lt=mapping.start_date).exclude(status=AccountingSync.Status.SYNCED).delete()
        restart_sync(organisation=organisation)
