from collections.abc import Mapping
from dataclasses import asdict, replace
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.billing.amounts import prorate_totals
from tureen.billing.invoices.content import build_default_buyer
from tureen.billing.invoices.issuing import require_issuable
from tureen.billing.ledger import Ledger, load_ledger
from tureen.billing.models import Invoice
from tureen.billing.snapshots import Party
from tureen.billing.validation import validate_amount
from tureen.core.errors import DomainError
from tureen.core.local_time import get_local_today
from tureen.core.tax import Totals
from tureen.crm.models import Client
from tureen.documents.drafts import create_draft_document
from tureen.documents.models import Document
from tureen.events.status import lock_event, lock_parent_event


class InvoiceIssuedError(DomainError):
    code = "invoice_issued"
    user_message = gettext_lazy("An issued invoice can’t be changed. Correct it with a credit note.")


def lock_invoice(*, business: Business, invoice_id: UUID) -> Invoice:
    """Lock the invoice's event, then read the invoice."""
    event = lock_parent_event(Invoice, business=business, row_id=invoice_id)
    return event.invoices.get(id=invoice_id)


def lock_draft(*, business: Business, invoice_id: UUID) -> Invoice:
    invoice = lock_invoice(business=business, invoice_id=invoice_id)
    if invoice.is_issued:
        raise InvoiceIssuedError(f"invoice_id={invoice_id} is issued as number={invoice.number}")
    return invoice


def create_draft(ledger: Ledger, kind: str, **attributes: Any) -> Invoice:
    """Create a draft and its Document. By default it has the buyer of the event's latest issued invoice."""
    event = ledger.event
    today = get_local_today(event.business.time_zone)
    if ledger.issued_invoices:
        attributes.setdefault("buyer_data", ledger.issued_invoices[-1].buyer_data)
    return Invoice.objects.create(
        business=event.business,
        event=event,
        document=create_draft_document(event=event, kind=Document.Kind.INVOICE),
        kind=kind,
        issue_date=today,
        supply_date=today,
        due_date=today,
        **attributes,
    )


@transaction.atomic
def open_invoice(*, business: Business, event_id: UUID, kind: str) -> Invoice:
    """Return the event's current final or deposit invoice, or create its draft if there is something to invoice."""
    ledger = load_ledger(lock_event(business=business, event_id=event_id))
    if kind == Invoice.Kind.FINAL and ledger.closing_invoice:
        return ledger.closing_invoice
    require_issuable(ledger, kind)
    return next((draft for draft in ledger.drafts if draft.kind == kind), None) or create_draft(ledger, kind)


@transaction.atomic
def create_credit_note(
    *, business: Business, invoice_id: UUID, reason: str, amount: Decimal | None = None, tax_rate: Decimal | None = None
) -> Invoice:
    """Draft a credit note for `amount` with tax, at `tax_rate` or across all rates. `amount=None` credits the rest.

    It replaces the invoice's earlier draft, so what remains to credit cannot change before this one is issued.
    """
    invoice = lock_invoice(business=business, invoice_id=invoice_id)
    ledger = load_ledger(invoice.event)
    require_issuable(ledger, Invoice.Kind.CREDIT_NOTE, invoice)
    totals = ledger.get_uncredited_totals(invoice)
    if amount is not None:
        creditable_totals = Totals(tuple(total for total in totals.by_rate if tax_rate in (None, total.tax_rate)))
        validate_amount(amount, max_amount=min(totals.gross, creditable_totals.gross), business=business)
        if amount < totals.gross:
            totals = prorate_totals(creditable_totals, amount, business.currency)
    delete_drafts([draft for draft in ledger.drafts if draft.credited_invoice_id == invoice.id])
    return create_draft(
        ledger,
        Invoice.Kind.CREDIT_NOTE,
        credited_invoice=invoice,
        credit_reason=reason,
        buyer_data=invoice.buyer_data,
        totals=totals,
    )


@transaction.atomic
def update_buyer(
    *, business: Business, invoice_id: UUID, changes: Mapping[str, str], should_update_client: bool = False
) -> Invoice:
    invoice = lock_draft(business=business, invoice_id=invoice_id)
    if invoice.is_credit_note:
        raise InvoiceIssuedError(f"invoice_id={invoice_id} is a credit note, which keeps the buyer of its invoice")
    current_buyer = invoice.buyer if invoice.buyer_data else build_default_buyer(invoice.event.client, business)
    buyer = replace(current_buyer, **changes)
    invoice.buyer_data = asdict(buyer)
    invoice.save(update_fields=["buyer_data"])
    if should_update_client:
        billing_details = asdict(Party.copy_from(buyer))
        name = billing_details.pop("name")
        billing_name = "" if name == invoice.event.client.name else name
        Client.objects.filter(id=invoice.event.client_id).update(billing_name=billing_name, **billing_details)
    return invoice


@transaction.atomic
def delete_invoice(*, business: Business, invoice_id: UUID) -> None:
    delete_drafts([lock_draft(business=business, invoice_id=invoice_id)])


def delete_drafts(drafts: list[Invoice]) -> None:
    for draft in drafts:
        draft.delete()
        draft.document.delete()
