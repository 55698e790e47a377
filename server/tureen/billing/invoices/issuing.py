from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.sequences import allocate_number
from tureen.billing.invoices.content import populate_draft
from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.ledger_updates import update_ledger
from tureen.billing.models import Invoice
from tureen.billing.payments.requests import withdraw_pending_payments
from tureen.billing.selectors import can_invoice_deposit
from tureen.billing.signals import invoice_issued
from tureen.core.errors import DomainError


class TaxNumberMissingError(DomainError):
    code = "tax_reg_no_missing"
    status_code = 422
    user_message = gettext_lazy("Add your tax registration number before you send an invoice.")


class InvoiceNotAllowedError(DomainError):
    code = "invoice_not_allowed"


def find_issue_conflict(ledger: Ledger, kind: str, credited_invoice: Invoice | None = None) -> str:
    """Return the message that explains why an invoice of `kind` cannot be issued now, or an empty string."""
    if kind == Invoice.Kind.FINAL and ledger.is_cancelled:
        return _("This event is cancelled. Settle the cancellation instead.")
    if kind == Invoice.Kind.FINAL and ledger.final_invoice_totals.gross < 0:
        return _("This invoice would be negative. Reduce the discount or credit the deposit invoice first.")
    if kind == Invoice.Kind.DEPOSIT and not can_invoice_deposit(ledger):
        return _("There is no deposit left to invoice.")
    if credited_invoice and credited_invoice not in ledger.active_invoices:
        return _("Only an issued invoice that isn’t fully credited can be credited.")
    if credited_invoice and credited_invoice.kind == Invoice.Kind.DEPOSIT and ledger.closing_invoice:
        return _("The final invoice deducts this deposit. Credit the final invoice first.")
    return ""


def require_issuable(ledger: Ledger, kind: str, credited_invoice: Invoice | None = None) -> None:
    if conflict := find_issue_conflict(ledger, kind, credited_invoice):
        raise InvoiceNotAllowedError(f"event id={ledger.event.id} allows no invoice of {kind=}", user_message=conflict)


def issue_invoice(invoice: Invoice) -> None:
    """Number and freeze the draft `invoice`, in the transaction that holds its event's lock."""
    business = invoice.event.business
    if not business.tax_reg_no.strip():
        raise TaxNumberMissingError(f"business id={business.id} has a blank tax_reg_no")
    ledger = load_ledger(invoice.event)
    require_issuable(ledger, invoice.kind, invoice.credited_invoice)
    populate_draft(invoice, ledger)
    series = f"{'CN' if invoice.is_credit_note else 'INV'}-{invoice.issue_date.year}"
    invoice.number = f"{series}-{allocate_number(business=business, series=series):04d}"
    invoice.issued_at = timezone.now()
    invoice.save()
    credited_invoice = invoice.credited_invoice
    if credited_invoice and invoice.totals.gross == ledger.get_uncredited_totals(credited_invoice).gross:
        credited_invoice.is_fully_credited = True
        credited_invoice.save(update_fields=["is_fully_credited"])
    if invoice.kind == Invoice.Kind.FINAL and ledger.requested_amount < ledger.balance:
        withdraw_pending_payments(event=invoice.event)  # The client's page would ask for less than the invoice.
    update_ledger(invoice.event)
    invoice_issued.send(sender=Invoice, invoice=invoice)
