"""Fills a draft invoice from current data. Issuing it saves exactly these values."""

from collections import defaultdict
from dataclasses import asdict
from datetime import date, timedelta
from decimal import Decimal

from django.utils import translation
from django.utils.translation import gettext as _

from tureen.accounts.models import Business
from tureen.billing.amounts import sum_totals
from tureen.billing.ledger import Ledger
from tureen.billing.models import Invoice
from tureen.billing.snapshots import Buyer, InvoiceLine, Prepayment, Seller
from tureen.core.formats import format_date, get_local_date
from tureen.core.local_time import get_local_today
from tureen.core.money import ZERO
from tureen.core.tax import RateTotal, TaxableLine, Totals, calculate_totals
from tureen.crm.models import Client
from tureen.events.models import Event
from tureen.events.pricing import get_price_lines, is_reduced_rate


def populate_draft(invoice: Invoice, ledger: Ledger) -> None:
    """Set the content of the draft `invoice` in memory. An issued invoice is left unchanged."""
    if invoice.is_issued:
        return
    business, client = ledger.event.business, ledger.event.client
    invoice.language = client.language
    invoice.issue_date = get_local_today(business.time_zone)
    invoice.supply_date = get_supply_date(invoice, ledger)
    invoice.due_date = get_due_date(invoice, ledger)
    invoice.seller_data = asdict(Seller.copy_from(business))
    invoice.buyer_data = invoice.buyer_data or asdict(build_default_buyer(client, business))
    with translation.override(invoice.language):
        lines = build_lines(invoice, ledger)
    invoice.lines_data = [asdict(line) for line in lines]
    invoice.totals = sum_totals(Totals((RateTotal(line.tax_rate, line.net, line.tax),)) for line in lines)
    if not invoice.is_credit_note:
        invoice.prepayments_data = [asdict(prepayment) for prepayment in list_prepayments(invoice, ledger)]
        invoice.amount_due = invoice.payable_amount
        invoice.amount_paid = invoice.totals.gross - invoice.amount_due


def build_default_buyer(client: Client, business: Business) -> Buyer:
    return Buyer.copy_from(
        client,
        name=client.billing_name or client.name,
        country=client.country or business.country,
        contact_name="" if client.contact_name == client.name else client.contact_name,
        reference="",
        place_of_supply="",
    )


def get_supply_date(invoice: Invoice, ledger: Ledger) -> date:
    if invoice.credited_invoice:
        return invoice.credited_invoice.supply_date
    if invoice.kind == Invoice.Kind.CANCELLATION:
        return invoice.issue_date
    return get_local_date(ledger.event.service_at, ledger.event.business)


def get_due_date(invoice: Invoice, ledger: Ledger) -> date:
    if invoice.kind == Invoice.Kind.DEPOSIT and ledger.open_deposit_request:
        return max(ledger.open_deposit_request.date, invoice.issue_date)
    return invoice.issue_date + timedelta(days=ledger.event.business.payment_term_days)


def build_lines(invoice: Invoice, ledger: Ledger) -> list[InvoiceLine]:
    event, business = ledger.event, ledger.event.business
    if credited_invoice := invoice.credited_invoice:
        if invoice.totals.gross == credited_invoice.totals.gross:
            return credited_invoice.lines
        return build_rate_lines(invoice.totals, business, label=invoice.credit_reason)
    if invoice.kind == Invoice.Kind.DEPOSIT:
        return build_rate_lines(ledger.uninvoiced_deposit_totals, business, label=_("Deposit"), description=event.title)
    if invoice.kind == Invoice.Kind.CANCELLATION:
        return build_rate_lines(invoice.totals, business, label=_("Cancellation charge"), description=event.title)
    lines = build_event_lines(event)
    for deposit_invoice in ledger.deposit_invoices:
        lines += build_rate_lines(
            ledger.get_uncredited_totals(deposit_invoice),
            business,
            label=_("Less deposit"),
            description=describe_invoice(deposit_invoice),
            quantity=Decimal(-1),
        )
    return lines


def describe_invoice(invoice: Invoice) -> str:
    values = {"number": invoice.number, "date": format_date(invoice.issue_date, invoice.seller)}
    return _("Invoice %(number)s of %(date)s") % values


def build_rate_lines(
    totals: Totals, business: Business, *, label: str, description: str = "", quantity: Decimal = Decimal(1)
) -> list[InvoiceLine]:
    return [
        InvoiceLine(
            label=label,
            description=description,
            quantity=quantity,
            unit_price=rate_total.net,
            tax_rate=rate_total.tax_rate,
            net=quantity * rate_total.net,
            tax=quantity * rate_total.tax,
            is_reduced_rate=is_reduced_rate(rate_total.tax_rate, business),
        )
        for rate_total in totals.by_rate
    ]


def build_event_lines(event: Event) -> list[InvoiceLine]:
    currency = event.business.currency
    menu = " · ".join(event.dishes.values_list("recipe__name", flat=True))
    earlier_lines_by_rate: defaultdict[Decimal, list[TaxableLine]] = defaultdict(list)
    lines: list[InvoiceLine] = []
    for price_line in get_price_lines(event):
        # A line's tax is what it adds to the rounded tax of its rate, so the lines sum to that total.
        earlier_lines = earlier_lines_by_rate[price_line.tax_rate]
        earlier_tax = calculate_totals(earlier_lines, currency).tax
        earlier_lines.append(price_line)
        lines.append(
            InvoiceLine(
                label=price_line.label,
                description="" if lines else menu,
                quantity=price_line.quantity,
                unit_price=price_line.unit_price,
                tax_rate=price_line.tax_rate,
                net=price_line.calculate_net(currency),
                tax=calculate_totals(earlier_lines, currency).tax - earlier_tax,
                is_reduced_rate=is_reduced_rate(price_line.tax_rate, event.business),
            )
        )
    return lines


def list_prepayments(invoice: Invoice, ledger: Ledger) -> list[Prepayment]:
    """Return the payments that remain after the earlier deposit invoices are paid, up to this invoice's total."""
    prepayments = []
    available_amount = -ledger.invoiced_deposit_totals.gross
    applied_amount = ZERO
    for payment in ledger.received_payments:
        available_amount += payment.refundable_amount
        amount = min(available_amount, invoice.totals.gross) - applied_amount
        if amount > 0:
            prepayments.append(Prepayment(payment.kind, payment.date, amount))
            applied_amount += amount
    return prepayments
