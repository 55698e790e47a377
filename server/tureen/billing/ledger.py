"""One event's invoices and payments, and every figure that follows from them."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property

from tureen.billing.amounts import prorate_totals, subtract_totals, sum_totals
from tureen.billing.country_rules import TAX_ON_RECEIPT_COUNTRIES
from tureen.billing.models import Invoice, Payment
from tureen.core.money import ZERO
from tureen.core.tax import Totals
from tureen.documents.quotes.pricing import calculate_deposit_amount
from tureen.events.models import Event
from tureen.events.pricing import calculate_event_totals


def get_unrefunded_totals(payment: Payment) -> Totals:
    return subtract_totals(payment.totals, (refund.totals for refund in payment.refunds.all()))


@dataclass(frozen=True)
class Ledger:
    """A read model. Load it again after a write."""

    event: Event
    invoices: list[Invoice]  # In order of issue, then the drafts.
    payments: list[Payment]

    @property
    def issued_invoices(self) -> list[Invoice]:
        return [invoice for invoice in self.invoices if invoice.is_issued]

    @property
    def drafts(self) -> list[Invoice]:
        return [invoice for invoice in self.invoices if not invoice.is_issued]

    @property
    def active_invoices(self) -> list[Invoice]:
        """Issued invoices that are not fully credited, without credit notes."""
        return [
            invoice for invoice in self.issued_invoices if not (invoice.is_credit_note or invoice.is_fully_credited)
        ]

    @property
    def deposit_invoices(self) -> list[Invoice]:
        return [invoice for invoice in self.active_invoices if invoice.kind == Invoice.Kind.DEPOSIT]

    @property
    def closing_invoice(self) -> Invoice | None:
        return next((invoice for invoice in self.active_invoices if invoice.kind in Invoice.CLOSING_KINDS), None)

    @property
    def received_payments(self) -> list[Payment]:
        return [payment for payment in self.payments if payment.status in Payment.RECEIVED_STATUSES]

    @property
    def paid_deposits(self) -> list[Payment]:
        return [
            payment for payment in self.payments if payment.kind == Payment.Kind.DEPOSIT and payment.refundable_amount
        ]

    @property
    def open_request(self) -> Payment | None:
        if self.balance <= 0:
            return None
        return next((payment for payment in self.payments if payment.status in Payment.OPEN_STATUSES), None)

    @property
    def open_deposit_request(self) -> Payment | None:
        return self.open_request if self.open_request and self.open_request.kind == Payment.Kind.DEPOSIT else None

    @property
    def is_cancelled(self) -> bool:
        return self.event.status == Event.Status.CANCELLED

    @property
    def is_tax_due_on_receipt(self) -> bool:
        """The rule at the event's first payment or invoice, so that a later change of country re-dates no tax."""
        if self.received_payments:
            return self.received_payments[0].is_tax_due_on_receipt
        seller = self.issued_invoices[0].seller if self.issued_invoices else self.event.business
        return seller.country in TAX_ON_RECEIPT_COUNTRIES

    def get_credit_notes(self, invoice: Invoice) -> list[Invoice]:
        return [other for other in self.issued_invoices if other.credited_invoice_id == invoice.id]

    def get_uncredited_totals(self, invoice: Invoice) -> Totals:
        return subtract_totals(invoice.totals, (credit_note.totals for credit_note in self.get_credit_notes(invoice)))

    @cached_property
    def event_totals(self) -> Totals:
        return calculate_event_totals(self.event)

    @cached_property
    def owed_totals(self) -> Totals:
        """What the client owes in all: the event's current price, until it is invoiced or cancelled."""
        if self.closing_invoice or self.is_cancelled:
            return sum_totals(map(self.get_uncredited_totals, self.active_invoices))
        return self.event_totals

    @property
    def invoiced_deposit_totals(self) -> Totals:
        return sum_totals(map(self.get_uncredited_totals, self.deposit_invoices))

    @property
    def uninvoiced_deposit_totals(self) -> Totals:
        """The paid and requested deposits that no deposit invoice covers."""
        deposit_totals = list(map(get_unrefunded_totals, self.paid_deposits))
        if request := self.open_deposit_request:
            deposit_totals.append(prorate_totals(request.totals, self.requested_amount, self.event.business.currency))
        return subtract_totals(sum_totals(deposit_totals), [self.invoiced_deposit_totals])

    @property
    def final_invoice_totals(self) -> Totals:
        """What a final invoice issued now would bill: per rate, the whole event less its deposit invoices."""
        return subtract_totals(self.event_totals, [self.invoiced_deposit_totals])

    @cached_property
    def paid(self) -> Decimal:
        return sum((payment.refundable_amount for payment in self.payments), ZERO)

    @property
    def balance(self) -> Decimal:
        return self.owed_totals.gross - self.paid

    @property
    def unpaid_totals(self) -> Totals:
        """The balance by tax rate."""
        return subtract_totals(self.owed_totals, map(get_unrefunded_totals, self.received_payments))

    @property
    def requested_amount(self) -> Decimal:
        """The open request's amount, capped at the balance because the price can fall after the request."""
        return min(self.open_request.amount, self.balance) if self.open_request else ZERO

    @property
    def deposit_amount(self) -> Decimal:
        return calculate_deposit_amount(self.owed_totals.gross, self.event.business)

    @property
    def unpaid_deposit_amount(self) -> Decimal:
        return ZERO if self.is_cancelled else max(self.deposit_amount - self.paid, ZERO)


def load_ledger(event: Event) -> Ledger:
    return Ledger(
        event=event,
        invoices=list(event.invoices.order_by("issued_at", "created_at")),
        payments=list(event.payments.order_by("date", "created_at").prefetch_related("refunds")),
    )
