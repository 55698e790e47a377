from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.models import Invoice, TaxEntry
from tureen.billing.tax_summary.entries import build_tax_entries
from tureen.events.models import Event


def update_ledger(event: Event) -> None:
    """Store the figures that lists and reports read. Call it after each invoice, payment or refund of `event`."""
    ledger = load_ledger(event)
    allocate_payments(ledger)
    event.tax_entries.all().delete()
    TaxEntry.objects.bulk_create(build_tax_entries(ledger))


def allocate_payments(ledger: Ledger) -> None:
    """Apply the event's payments to its invoices, oldest first."""
    invoices = [invoice for invoice in ledger.issued_invoices if not invoice.is_credit_note]
    unallocated_amount = ledger.paid
    for invoice in invoices:
        uncredited_amount = ledger.get_uncredited_totals(invoice).gross
        invoice.amount_paid = min(uncredited_amount, unallocated_amount)
        invoice.amount_due = uncredited_amount - invoice.amount_paid
        unallocated_amount -= invoice.amount_paid
    Invoice.objects.bulk_update(invoices, ["amount_paid", "amount_due"])
