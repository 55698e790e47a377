"""The HTML of an invoice's PDF."""

import base64
from collections.abc import Callable
from functools import partial

import segno
from django.template.loader import render_to_string
from django.utils import translation
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, pgettext_lazy

from tureen.billing.bank_transfer import get_bank_transfer
from tureen.billing.country_rules import CountryRules, get_country_rules
from tureen.billing.invoices.content import describe_invoice
from tureen.billing.invoices.price_table import build_price_table, get_seller_state
from tureen.billing.invoices.titles import get_invoice_title
from tureen.billing.models import Invoice
from tureen.core.money import ZERO, round_money
from tureen.media.logos import build_logo_uri
from tureen.pdf.qr_codes import encode_printed_qr_code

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


def render_invoice_html(invoice: Invoice) -> str:
    seller = invoice.seller
    rules = get_country_rules(seller.country)
    reference = invoice.number or _("Draft")
    amount_to_pay = ZERO if invoice.is_credit_note else invoice.payable_amount
    bank_transfer = get_bank_transfer(seller, amount=amount_to_pay, reference=reference)
    payment_qr_code = bank_transfer.build_qr_code() if bank_transfer else None
    labels = {name: translate_label(partial(str, label), rules) for name, label in LABELS.items()}
    date_names = ["issue_date", "supply_date"] if invoice.is_credit_note else ["issue_date", "supply_date", "due_date"]
    context = {
        "title": translate_label(partial(get_invoice_title, invoice), rules),
        "reference": reference,
        "business": seller,
        "logo_uri": build_logo_uri(invoice.event.business),
        "invoice": invoice,
        "event": invoice.event,
        "buyer": invoice.buyer,
        "rules": rules,
        "labels": labels,
        "dates": [(labels[name], getattr(invoice, name)) for name in date_names],
        "price_table": build_price_table(invoice, rules, labels),
        "place_of_supply": invoice.buyer.place_of_supply or get_seller_state(seller),
        "credited_invoice_text": describe_invoice(invoice.credited_invoice) if invoice.credited_invoice else "",
        "bank_transfer": bank_transfer,
        "payment_qr_code": encode_printed_qr_code(payment_qr_code) if payment_qr_code else "",
        "zatca_qr_code": render_zatca_qr_code(invoice) if rules.has_zatca_qr_code and invoice.is_issued else "",
    }
    return render_to_string("billing/invoice.html", context)


def translate_label(get_text: Callable[[], str], rules: CountryRules) -> str:
    """Return the text in the active language, followed by its translation where the law requires a language."""
    text = get_text()
    if not rules.required_language:
        return text
    with translation.override(rules.required_language):
        required_text = get_text()
    if required_text == text:
        return text
    # A line may break only between the two languages.
    return " / ".join(part.replace(" ", "\N{NO-BREAK SPACE}") for part in (text, required_text))


def render_zatca_qr_code(invoice: Invoice) -> str:
    return encode_printed_qr_code(segno.make_qr(encode_zatca_fields(invoice), error="m"))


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
