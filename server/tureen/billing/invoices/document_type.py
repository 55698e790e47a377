from typing import Any

from tureen.billing.invoices.content import populate_draft
from tureen.billing.invoices.emails import build_invoice_email
from tureen.billing.invoices.factur_x import render_factur_x_pdf
from tureen.billing.invoices.issuing import issue_invoice
from tureen.billing.invoices.rendering import render_invoice_html
from tureen.billing.invoices.titles import get_numbered_title, get_pdf_file_name
from tureen.billing.ledger import load_ledger
from tureen.billing.models import Invoice
from tureen.core.tax_profiles import EU_COUNTRIES
from tureen.documents.content_versions import EVENT_FIELDS, copy_attributes
from tureen.documents.models import Document
from tureen.documents.types import DocumentType
from tureen.mail.content import EmailContent
from tureen.pdf.rendering import render_pdf

SNAPSHOT_FIELDS = ("seller_data", "buyer_data", "lines_data", "prepayments_data")
DATE_FIELDS = ("issue_date", "supply_date", "due_date")


def load_invoice(document: Document) -> Invoice:
    """Return the invoice of `document`, with current content if it is a draft."""
    invoice = document.invoice
    invoice.event = document.event
    if not invoice.is_issued:
        populate_draft(invoice, load_ledger(document.event))
    return invoice


class InvoiceDocumentType(DocumentType):
    def get_title(self, document: Document) -> str:
        return get_numbered_title(load_invoice(document))

    def get_file_name(self, document: Document) -> str:
        return get_pdf_file_name(document.invoice)

    def load_content(self, document: Document) -> dict[str, Any]:
        """Its line labels are translated, as issuing stores them. Only a draft's version is ever compared."""
        return {
            "invoice": copy_attributes(load_invoice(document), *SNAPSHOT_FIELDS, *DATE_FIELDS, "credit_reason"),
            "event": copy_attributes(document.event, *EVENT_FIELDS),
            "logo_id": document.event.business.logo_id,
        }

    def render_html(self, document: Document) -> str:
        return render_invoice_html(load_invoice(document))

    def render_pdf(self, document: Document, html: str) -> bytes:
        invoice = document.invoice
        if invoice.is_issued and invoice.seller.country in EU_COUNTRIES:
            return render_factur_x_pdf(html, invoice)
        return render_pdf(html)

    def prepare_send(self, document: Document) -> None:
        document.invoice.event = document.event
        issue_invoice(document.invoice)

    def is_frozen_after_failed_send(self) -> bool:
        return True

    def build_email(self, document: Document) -> EmailContent:
        return build_invoice_email(load_invoice(document))
