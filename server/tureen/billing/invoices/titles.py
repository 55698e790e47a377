from django.utils.translation import gettext as _

from tureen.billing.country_rules import INVOICE_TITLE, get_country_rules
from tureen.billing.models import Invoice


def get_invoice_title(invoice: Invoice) -> str:
    """Return the heading that the seller's country requires, in the active language."""
    rules = get_country_rules(invoice.seller.country)
    if invoice.is_credit_note:
        return str(rules.credit_note_title)
    if rules.consumer_title and not invoice.buyer.tax_reg_no:
        return str(rules.consumer_title)
    return str(
        rules.required_title or (_("Deposit invoice") if invoice.kind == Invoice.Kind.DEPOSIT else INVOICE_TITLE)
    )


def get_numbered_title(invoice: Invoice) -> str:
    return f"{get_invoice_title(invoice)} {invoice.number}".strip()


def get_pdf_file_name(invoice: Invoice) -> str:
    return f"{invoice.number or 'draft'}.pdf"
