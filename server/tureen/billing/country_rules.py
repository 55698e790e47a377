"""What the seller's country adds to the common invoice. docs/invoices.md lists the rules."""

from dataclasses import dataclass

from django.utils.translation import gettext_lazy
from django_stubs_ext import StrOrPromise

from tureen.core.tax_profiles import EU_COUNTRIES

TAX_ON_RECEIPT_COUNTRIES = EU_COUNTRIES | {"AE", "GB", "IN", "SA"}

INVOICE_TITLE = gettext_lazy("Invoice")
CREDIT_NOTE_TITLE = gettext_lazy("Credit note")
TAX_INVOICE_TITLE = gettext_lazy("Tax invoice")


@dataclass(frozen=True)
class CountryRules:
    required_title: StrOrPromise = ""
    consumer_title: StrOrPromise = ""  # Replaces `required_title` for a buyer without a tax number.
    credit_note_title: StrOrPromise = CREDIT_NOTE_TITLE
    required_language: str = ""
    tax_components: tuple[str, ...] = ()  # Taxes that share each rate equally.
    interstate_tax: str = ""  # Replaces `tax_components` for a place of supply outside the seller's state.
    service_code: str = ""
    legal_note: StrOrPromise = ""
    has_line_tax: bool = False
    has_place_of_supply: bool = False
    has_signature_line: bool = False
    has_zatca_qr_code: bool = False


RULES_BY_COUNTRY = {
    "AE": CountryRules(
        required_title=TAX_INVOICE_TITLE, credit_note_title=gettext_lazy("Tax credit note"), has_line_tax=True
    ),
    "AU": CountryRules(required_title=TAX_INVOICE_TITLE, credit_note_title=gettext_lazy("Adjustment note")),
    "FR": CountryRules(
        legal_note=gettext_lazy("A business that pays late owes statutory interest and a fixed recovery fee of €40.")
    ),
    "IN": CountryRules(
        required_title=TAX_INVOICE_TITLE,
        tax_components=("CGST", "SGST"),
        interstate_tax="IGST",
        service_code="SAC 996334",
        legal_note=gettext_lazy("Tax is not payable on reverse charge."),
        has_place_of_supply=True,
        has_signature_line=True,
    ),
    "SA": CountryRules(
        required_title=TAX_INVOICE_TITLE,
        consumer_title=gettext_lazy("Simplified tax invoice"),
        required_language="ar",
        has_line_tax=True,
        has_zatca_qr_code=True,
    ),
    **dict.fromkeys(["BH", "NZ", "OM", "SG", "TH", "ZA"], CountryRules(required_title=TAX_INVOICE_TITLE)),
}


def get_country_rules(country: str) -> CountryRules:
    return RULES_BY_COUNTRY.get(country, CountryRules())
