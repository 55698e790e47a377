from collections.abc import Iterator
from datetime import date

from django.db.models import QuerySet, Sum
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.billing.country_rules import CREDIT_NOTE_TITLE, INVOICE_TITLE
from tureen.billing.models import TaxEntry
from tureen.billing.snapshots import Buyer
from tureen.core.money import round_money
from tureen.core.tax import RateTotal, Totals

LABELS_BY_KIND = {
    TaxEntry.Kind.INVOICE: INVOICE_TITLE,
    TaxEntry.Kind.CREDIT_NOTE: CREDIT_NOTE_TITLE,
    TaxEntry.Kind.ADVANCE: gettext_lazy("Advance payment"),
    TaxEntry.Kind.ADVANCE_REFUND: gettext_lazy("Refund of advance payment"),
    TaxEntry.Kind.ADVANCE_ADJUSTMENT: gettext_lazy("Adjustment for advance payments"),
}


def list_tax_entries(*, business: Business, date_from: date, date_to: date) -> QuerySet[TaxEntry]:
    return TaxEntry.objects.filter(business=business, date__range=(date_from, date_to))


def sum_tax_entries(entries: QuerySet[TaxEntry]) -> Totals:
    rows = entries.values_list("tax_rate").annotate(Sum("net"), Sum("tax")).order_by("tax_rate")
    return Totals(tuple(RateTotal(*row) for row in rows))


def build_export_rows(entries: QuerySet[TaxEntry], currency: str) -> Iterator[list[object]]:
    """Yield the header, one row per entry, then one total per rate."""

    def build_amount_cells(rate_total: RateTotal) -> list[object]:
        amounts = [round_money(amount, currency) for amount in (rate_total.net, rate_total.tax, rate_total.gross)]
        return [f"{rate_total.tax_rate.normalize():f}", *amounts, currency]

    source_columns = [_("Date"), _("Type"), _("Invoice number"), _("Event"), _("Client"), _("Client’s tax number")]
    yield [*source_columns, _("Tax rate"), _("Net amount"), _("Tax"), _("Total"), _("Currency")]
    for entry in entries.order_by("date", "created_at").values(
        "date",
        "kind",
        "tax_rate",
        "net",
        "tax",
        "invoice__number",
        "invoice__buyer_data",
        "event__title",
        "event__client__name",
    ):
        buyer = Buyer(**entry["invoice__buyer_data"] or {"name": entry["event__client__name"]})
        yield [
            entry["date"],
            LABELS_BY_KIND[TaxEntry.Kind(entry["kind"])],
            entry["invoice__number"],
            entry["event__title"],
            buyer.name,
            buyer.tax_reg_no,
            *build_amount_cells(RateTotal(entry["tax_rate"], entry["net"], entry["tax"])),
        ]
    for rate_total in sum_tax_entries(entries).by_rate:
        yield ["", _("Total"), "", "", "", "", *build_amount_cells(rate_total)]
