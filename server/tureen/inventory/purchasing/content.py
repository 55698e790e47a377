"""The PDF and the email of a purchase order, in the business's language."""

from decimal import Decimal

from babel.numbers import format_currency
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from tureen.accounts.models import Business
from tureen.core.files import PDF_CONTENT_TYPE, read_stored_file
from tureen.core.formats import get_locale
from tureen.inventory.models import PurchaseOrder, PurchaseOrderLine
from tureen.mail.content import EmailAttachment, EmailContent
from tureen.media.services import build_data_uri
from tureen.pdf.rendering import render_pdf


def format_unit_price(unit_price: Decimal, business: Business) -> str:
    """Keep the decimal places of a price per gram or millilitre."""
    return format_currency(unit_price, business.currency, locale=get_locale(business), decimal_quantization=False)


def count_whole_packs(line: PurchaseOrderLine) -> int | None:
    pack_size = line.ingredient.pack_size
    return int(line.qty / pack_size) if pack_size and line.qty % pack_size == 0 else None


def render_order_pdf(order: PurchaseOrder) -> bytes:
    business = order.business
    with translation.override(business.locale):
        rows = [
            {
                "line": line,
                "pack_count": count_whole_packs(line),
                "unit_price": "" if line.unit_price is None else format_unit_price(line.unit_price, business),
            }
            for line in order.lines.all()
        ]
        context = {
            "title": _("Purchase order"),
            "reference": order.number,
            "business": business,
            "logo_uri": build_data_uri(business.logo),
            "order": order,
            "order_date": order.received_at or timezone.now(),
            "rows": rows,
            "is_fully_priced": all(row["unit_price"] for row in rows),
        }
        return render_pdf(render_to_string("inventory/purchase_order.html", context))


def get_order_pdf(order: PurchaseOrder) -> bytes:
    """Return the PDF that the supplier was sent, or render one for an order that was never sent."""
    return read_stored_file(order.pdf) if order.sent_at else render_order_pdf(order)


def build_order_email(order: PurchaseOrder) -> EmailContent:
    heading = _("Purchase order %(number)s from %(business)s") % {
        "number": order.number,
        "business": order.business.name,
    }
    introduction = _("Our order is attached. Please confirm it, and tell us if anything is unavailable.")
    return EmailContent(
        subject=heading,
        heading=heading,
        paragraphs=[introduction, order.note] if order.note else [introduction],
        details=[
            (_("Deliver to"), ", ".join(filter(None, [order.location.name, *order.location.address.splitlines()])))
        ],
        attachments=[EmailAttachment(order.file_name, PDF_CONTENT_TYPE, str(order.pdf.name))],
    )
