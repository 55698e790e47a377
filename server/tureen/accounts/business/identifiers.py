"""Format checks for tax registration numbers and bank account numbers."""

import re
from importlib import import_module

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from stdnum import iban

from tureen.core.tax_profiles import load_tax_profiles

IBAN_PREFIX_PATTERN = re.compile(r"[A-Z]{2}[0-9]{2}")
# A Japanese invoice registration number is "T" followed by the corporate number that stdnum checks.
TAX_NUMBER_PREFIXES = {"JP": "T"}


def is_unusual_tax_number(tax_number: str, *, country: str) -> bool:
    """Return True if `country` has a known format or checksum and a non-empty `tax_number` fails it."""
    profile = load_tax_profiles().get(country)
    if not (tax_number and profile and profile.stdnum_module):
        return False
    unprefixed_number = tax_number.removeprefix(TAX_NUMBER_PREFIXES.get(country, ""))
    return not import_module(profile.stdnum_module).is_valid(unprefixed_number)


def normalize_bank_account_number(account_number: str) -> str:
    """Validate and compact an IBAN. A domestic `account_number` is returned unchanged."""
    compact_number = str(iban.compact(account_number))
    if not IBAN_PREFIX_PATTERN.match(compact_number):
        return account_number
    if not iban.is_valid(compact_number, check_country=False):
        raise ValidationError(_("This IBAN isn’t valid. Check it against your bank statement."))
    return compact_number
