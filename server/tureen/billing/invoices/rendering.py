"""The HTML of an invoice's PDF."""

import base64
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from functools import partial

from django.template.loader import render_to_string
from django.utils import translation
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, pgettext_lazy

from tureen.billing.bank_transfer import get_bank_transfer
from tureen.billing.country_rules import CountryRules, get_country_rules
from tureen.billing.invoices.content import describe_invoice
from tureen.billing.invoices.titles import get_invoice_title
from tureen.billing.models import Invoice
from tureen.billing.snapshots import Seller
from tureen.core.formats import get_country_name
from tureen.core.money import round_money
from tureen.core.qr_codes import render_qr_code
from tureen.media.services import build_data_uri

LABELS = {
    "seller": pgettext_lazy("the seller on an invoice", "From"),
    "buyer": gettext_lazy("Bill to"),
    "dates": gettext_lazy("Dates"),
    "issue_date": gettext_lazy("Issue date"),
    "supply_date": gettext_lazy("Supply date"),
    "due_date": gettext_lazy("Due date"),
    "description": gettext_lazy("Description"),
    "quantity": gettext_lazy("Qty"),
    "unit_price": gettext_lazy("Unit price"),
    "line_tax": gettext_lazy("Tax"),
    "line_net": gettext_lazy("Net amount"),
    "net": gettext_lazy("Net total"),
    "total": gettext_lazy("Total"),
    "amount_due": gettext_lazy("Amount due"),
    "amount_credited": gettext_lazy("Total credited"),
}


@dataclass(frozen=True)
class TaxRow:
    name: str
    tax_rate: Decimal
    net: Decimal
    tax: Decimal


def render_invoice_html(invoice: Invoice) -> str:
    seller = invoice.seller
    rules = get_country_rules(seller.country)
    reference = invoice.number or _("Draft")
    bank_transfer = get_bank_transfer(seller, amount=invoice.payable_amount, reference=reference)
    context = {
        "title": translate_label(partial(get_invoice_title, invoice), rules),
        "reference": reference,
        "business": seller,
        "logo_uri": build_data_uri(invoice.event.business.logo),
        "invoice": invoice,
        "event": invoice.event,
        "buyer": invoice.buyer,
        "rules": rules,
        "labels": {name: translate_label(partial(str, label), rules) for name, label in LABELS.items()},
        "tax_rows": build_tax_rows(invoice, rules),
        "place_of_supply": invoice.buyer.place_of_supply or get_seller_state(seller),
        "credited_invoice_text": describe_invoice(invoice.credited_invoice) if invoice.credited_invoice else "",
        "bank_transfer": None if invoice.is_credit_note else bank_transfer,
        "zatca_qr_code": render_qr_code(encode_zatca_fields(invoice))
        if rules.has_zatca_qr_code and invoice.is_issued
        else "",
    }
    return render_to_string("billing/invoice.html", context)


def translate_label(get_text: Callable[[], str], rules: CountryRules) -> str:
    """Return the text in the active language, followed by its translation where the law requires a language."""
    text = get_text()
    with translation.override(rules.required_language or translation.get_language()):
        required_text = get_text()
    if required_text == text:
        return text
    # A line may break only between the two languages.
    return " / ".join(part.replace(" ", "\N{NO-BREAK SPACE}") for part in (text, required_text))


def get_seller_state(seller: Seller) -> str:
    return seller.region or seller.city or get_country_name(seller.country)


def list_tax_names(invoice: Invoice, rules: CountryRules) -> tuple[str, ...]:
    is_interstate = invoice.buyer.place_of_supply.casefold() not in ("", get_seller_state(invoice.seller).casefold())
    if rules.interstate_tax and is_interstate:
        return (rules.interstate_tax,)
    return rules.tax_components or (invoice.seller.tax_label or _("Tax"),)


def build_tax_rows(invoice: Invoice, rules: CountryRules) -> list[TaxRow]:
    seller = invoice.seller
    names = list_tax_names(invoice, rules)
    rows = []
    for rate_total in invoice.totals.by_rate:
        shares = [round_money(rate_total.tax / len(names), seller.currency)] * (len(names) - 1)
        shares.append(rate_total.tax - sum(shares))
        rows += [
            TaxRow(name, rate_total.tax_rate / len(names), rate_total.net, share)
            for name, share in zip(names, shares, strict=True)
        ]
    return rows


def encode_zatca_fields(invoice: Invoice) -> str:
    """Return the five fields of a Saudi invoice's QR code, in Base64 tag-length-value encoding."""
    seller = invoice.seller
    max_name_length = 63  # The length is one byte, and a character takes up to four.
    values = [
        seller.name[:max_name_length],
        seller.tax_reg_no,
        f"{invoice.issued_at:%Y-%m-%dT%H:%M:%SZ}",
        str(round_money(invoice.totals.gross, seller.currency)),
        str(round_money(invoice.totals.tax, seller.currency)),
    ]
    fields = (bytes([tag, len(value.encode())]) + value.encode() for tag, value in enumerate(values, start=1))
    return base64.b64encode(b"".join(fields)).decode()
