"""Derives the dates on which an event's tax falls due."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from tureen.billing.amounts import negate_totals, subtract_totals, sum_totals
from tureen.billing.ledger import Ledger
from tureen.billing.models import Invoice, Payment, TaxEntry
from tureen.core.tax import Totals

Kind = TaxEntry.Kind


@dataclass(frozen=True)
class TaxPoint:
    kind: TaxEntry.Kind
    date: date
    totals: Totals
    invoice: Invoice | None = None


def build_tax_entries(ledger: Ledger) -> list[TaxEntry]:
    event = ledger.event
    tax_points = [build_invoice_point(invoice) for invoice in ledger.issued_invoices]
    if ledger.is_tax_due_on_receipt:
        timeline = sorted([*build_advance_points(ledger), *tax_points], key=lambda tax_point: tax_point.date)
        tax_points = list(count_advances_once(timeline, ledger))
    return [
        TaxEntry(
            business_id=event.business_id,
            event=event,
            invoice=tax_point.invoice,
            kind=tax_point.kind,
            date=tax_point.date,
            tax_rate=rate_total.tax_rate,
            net=rate_total.net,
            tax=rate_total.tax,
        )
        for tax_point in tax_points
        for rate_total in tax_point.totals.by_rate
    ]


def build_invoice_point(invoice: Invoice) -> TaxPoint:
    if invoice.is_credit_note:
        return TaxPoint(Kind.CREDIT_NOTE, invoice.issue_date, negate_totals(invoice.totals), invoice)
    return TaxPoint(Kind.INVOICE, invoice.issue_date, invoice.totals, invoice)


def build_advance_points(ledger: Ledger) -> Iterator[TaxPoint]:
    """Yield each deposit, each other payment made while the event had no closing invoice, and their refunds."""
    for payment in ledger.received_payments:
        if payment.kind == Payment.Kind.DEPOSIT or not has_closing_invoice_on(payment.date, ledger):
            yield TaxPoint(Kind.ADVANCE, payment.date, payment.totals)
            for refund in payment.refunds.all():
                yield TaxPoint(Kind.ADVANCE_REFUND, refund.date, negate_totals(refund.totals))


def has_closing_invoice_on(payment_date: date, ledger: Ledger) -> bool:
    def get_last_active_date(invoice: Invoice) -> date:
        return ledger.get_credit_notes(invoice)[-1].issue_date if invoice.is_fully_credited else date.max

    return any(
        invoice.issue_date <= payment_date <= get_last_active_date(invoice)
        for invoice in ledger.issued_invoices
        if invoice.kind in Invoice.CLOSING_KINDS
    )


def count_advances_once(timeline: list[TaxPoint], ledger: Ledger) -> Iterator[TaxPoint]:
    """Tax the advances while the event has no closing invoice, and everything invoiced while it has one."""
    advances: list[Totals] = []
    invoiced: list[Totals] = []
    closing_invoice = None
    for tax_point in timeline:
        invoice = tax_point.invoice
        if invoice is None:
            advances.append(tax_point.totals)
            if closing_invoice is None:
                yield tax_point
            continue
        invoiced.append(tax_point.totals)
        if invoice.kind in Invoice.CLOSING_KINDS:
            closing_invoice = invoice
            yield tax_point
            yield build_adjustment(invoice, counted=advances, expected=invoiced[:-1])
        elif closing_invoice:
            yield tax_point
            if closing_invoice.is_fully_credited and invoice == ledger.get_credit_notes(closing_invoice)[-1]:
                closing_invoice = None
                yield build_adjustment(invoice, counted=invoiced, expected=advances)


def build_adjustment(invoice: Invoice, *, counted: list[Totals], expected: list[Totals]) -> TaxPoint:
    return TaxPoint(
        Kind.ADVANCE_ADJUSTMENT, invoice.issue_date, subtract_totals(sum_totals(expected), counted), invoice
    )
