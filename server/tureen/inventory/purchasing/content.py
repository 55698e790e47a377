"""The PDF and the email of a purchase order, in the business's language."""

from decimal import Decimal

from babel.numbers import format_currency
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from tureen.accounts.models import Business
from tureen.core.files import PDF_CONTENT_TYPE, read_stored_file
from tureen.core.formats import format_money, format_number, get_locale
from tureen.documents.price_tables import PriceRow, PriceTable, TotalRow
from tureen.inventory.models import PurchaseOrder, PurchaseOrderLine
from tureen.mail.content import EmailAttachment, EmailContent
from tureen.media.logos import build_logo_uri
from tureen.pdf.rendering import render_pdf

MISSING_PRICE = "\N{EN DASH}"


def format_unit_price(unit_price: Decimal, business: Business) -> str:
    """Keep the decimal places of a price per gram or millilitre."""
    return format_currency(unit_price, business.currency, locale=get_locale(business), decimal_quantization=False)


def format_order_line(line: PurchaseOrderLine, business: Business) -> PriceRow:
    unit, pack_size = line.ingredient.get_unit_display(), line.ingredient.pack_size
    description = ""
    if pack_size and line.qty % pack_size == 0:
        description = f"{format_number(line.qty // pack_size, business)} × {format_number(pack_size, business)} {unit}"
    prices = [MISSING_PRICE, MISSING_PRICE]
    if line.unit_price is not None and line.amount is not None:
        prices = [format_unit_price(line.unit_price, business), format_money(line.amount, business)]
    return PriceRow(line.ingredient.name, description, [f"{format_number(line.qty, business)} {unit}", *prices])


def build_price_table(order: PurchaseOrder) -> PriceTable:
    lines = order.lines.all()
    total_row = TotalRow(_("Order total"), format_money(order.total, order.business), "grand-total")
    return PriceTable(
        description_heading=_("Description"),
        figure_headings=[_("Qty"), _("Unit price"), _("Net amount")],
        rows=[format_order_line(line, order.business) for line in lines],
        total_rows=[total_row] if all(line.unit_price is not None for line in lines) else [],
    )


def render_order_pdf(order: PurchaseOrder) -> bytes:
    business = order.business
    with translation.override(business.locale):
        context = {
            "title": _("Purchase order"),
            "reference": order.number,
            "business": business,
            "logo_uri": build_logo_uri(business),
            "order": order,
            "order_date": order.received_at or timezone.now(),
            "price_table": build_price_table(order),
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
        paragraphs=[introduction],
        note=order.note,
        details=[
            (_("Deliver to"), ", ".join(filter(None, [order.location.name, *order.location.address.splitlines()])))
        ],
        attachments=[EmailAttachment(order.file_name, PDF_CONTENT_TYPE, str(order.pdf.name))],
    )
