from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from django.db import models
from django.db.models import Count, Q, Sum

from tureen.accounts.models import Business
from tureen.billing.invoices.content import populate_draft
from tureen.billing.invoices.issuing import find_issue_conflict
from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.models import Invoice
from tureen.core.local_time import get_local_today
from tureen.core.money import ZERO


class InvoiceStatus(models.TextChoices):
    DRAFT = "draft"
    OUTSTANDING = "outstanding"
    OVERDUE = "overdue"
    PAID = "paid"
    CREDITED = "credited"
    ISSUED = "issued"  # Of a credit note.


def get_invoice_status(invoice: Invoice, today: date) -> InvoiceStatus:
    if not invoice.is_issued:
        return InvoiceStatus.DRAFT
    if invoice.is_credit_note:
        return InvoiceStatus.ISSUED
    if invoice.is_fully_credited:
        return InvoiceStatus.CREDITED
    if not invoice.amount_due:
        return InvoiceStatus.PAID
    return InvoiceStatus.OVERDUE if invoice.due_date < today else InvoiceStatus.OUTSTANDING


def build_status_filters(business: Business) -> dict[str, Q]:
    """Return the conditions on issued invoices by status. The outstanding invoices include the overdue ones."""
    return {
        InvoiceStatus.OUTSTANDING: Q(amount_due__gt=0),
        InvoiceStatus.OVERDUE: Q(amount_due__gt=0, due_date__lt=get_local_today(business.time_zone)),
        InvoiceStatus.PAID: Q(amount_due=0, is_fully_credited=False, credited_invoice=None),
    }


def sum_receivables(business: Business) -> dict[str, Any]:
    filters = build_status_filters(business)
    return Invoice.objects.filter(business=business).aggregate(
        outstanding_amount=Sum("amount_due", default=ZERO),
        outstanding_count=Count("due_date", filter=filters[InvoiceStatus.OUTSTANDING]),
        overdue_amount=Sum("amount_due", filter=filters[InvoiceStatus.OVERDUE], default=ZERO),
        overdue_count=Count("due_date", filter=filters[InvoiceStatus.OVERDUE]),
        paid_amount=Sum("amount_paid", default=ZERO),
    )


@dataclass(frozen=True)
class InvoiceCorrections:
    credited_amount: Decimal
    creditable_amount: Decimal
    can_credit: bool
    reissue_kind: str | None
    is_outdated: bool
    related_invoices: list[Invoice]


@dataclass(frozen=True)
class InvoiceDetail:
    invoice: Invoice
    corrections: InvoiceCorrections


def get_invoice_detail(invoice: Invoice) -> InvoiceDetail:
    ledger = load_ledger(invoice.event)
    populate_draft(invoice, ledger)
    creditable_amount = ledger.get_uncredited_totals(invoice).gross
    corrections = InvoiceCorrections(
        credited_amount=invoice.totals.gross - creditable_amount,
        creditable_amount=creditable_amount,
        can_credit=not find_issue_conflict(ledger, Invoice.Kind.CREDIT_NOTE, invoice),
        reissue_kind=get_reissue_kind(invoice.credited_invoice or invoice, ledger),
        is_outdated=is_outdated(invoice, ledger),
        related_invoices=[invoice.credited_invoice] if invoice.credited_invoice else ledger.get_credit_notes(invoice),
    )
    return InvoiceDetail(invoice, corrections)


def get_reissue_kind(invoice: Invoice, ledger: Ledger) -> str | None:
    """Return the kind of invoice that can now replace the fully credited `invoice`."""
    if not invoice.is_fully_credited or ledger.closing_invoice or ledger.is_cancelled:
        return None
    return None if find_issue_conflict(ledger, invoice.kind) else invoice.kind


def is_outdated(invoice: Invoice, ledger: Ledger) -> bool:
    """Return whether the event's price has changed since its final invoice, by more than a credit note corrects."""
    if invoice != ledger.closing_invoice or ledger.is_cancelled:
        return False
    return not ledger.get_uncredited_totals(invoice).net <= ledger.final_invoice_totals.net <= invoice.totals.net
