"""The lines, taxes and totals that an invoice prints."""

from dataclasses import dataclass

from django.utils.translation import gettext as _

from tureen.billing.country_rules import CountryRules
from tureen.billing.models import Invoice, Payment
from tureen.billing.snapshots import Seller
from tureen.core.formats import format_date, format_money, get_country_name
from tureen.core.money import round_money
from tureen.core.tax import RateTotal
from tureen.documents.price_tables import PriceRow, PriceTable, TotalRow, format_line_figures, format_tax_row


@dataclass(frozen=True)
class TaxRow(RateTotal):
    name: str


def build_price_table(invoice: Invoice, rules: CountryRules, labels: dict[str, str]) -> PriceTable:
    seller, lines = invoice.seller, invoice.lines
    figure_headings = [labels["quantity"], labels["unit_price"], seller.tax_label, labels["line_net"]]
    rows = [PriceRow(line.label, line.description, format_line_figures(line, seller)) for line in lines]
    if rules.has_line_tax:
        figure_headings.insert(-1, labels["line_tax"])
        for row, line in zip(rows, lines, strict=True):
            row.figures.insert(-1, format_money(line.tax, seller))
    return PriceTable(labels["description"], figure_headings, rows, build_total_rows(invoice, rules, labels))


def build_total_rows(invoice: Invoice, rules: CountryRules, labels: dict[str, str]) -> list[TotalRow]:
    seller = invoice.seller
    payable_amount = format_money(invoice.payable_amount, seller)
    rows = [TotalRow(labels["net"], format_money(invoice.totals.net, seller))]
    rows += [format_tax_row(tax_row.name, tax_row, seller) for tax_row in build_tax_rows(invoice, rules)]
    if invoice.is_credit_note:
        return [*rows, TotalRow(labels["amount_credited"], payable_amount, "grand-total")]
    rows.append(TotalRow(labels["total"], format_money(invoice.totals.gross, seller), "subtotal"))
    for prepayment in invoice.prepayments:
        message = _("Deposit paid %(date)s") if prepayment.kind == Payment.Kind.DEPOSIT else _("Paid %(date)s")
        label = message % {"date": format_date(prepayment.paid_on, seller)}
        rows.append(TotalRow(label, format_money(-prepayment.amount, seller)))
    return [*rows, TotalRow(labels["amount_due"], payable_amount, "grand-total")]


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
            TaxRow(rate_total.tax_rate / len(names), rate_total.net, share, name)
            for name, share in zip(names, shares, strict=True)
        ]
    return rows
