from uuid import UUID

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.billing.invoices.drafts import lock_invoice
from tureen.billing.invoices.titles import get_numbered_title, get_pdf_file_name
from tureen.billing.ledger import load_ledger
from tureen.billing.models import Invoice
from tureen.billing.selectors import can_settle_cancellation
from tureen.core.errors import DomainError
from tureen.core.files import PDF_CONTENT_TYPE
from tureen.core.formats import format_date, format_money
from tureen.documents.client_links import build_client_page_url
from tureen.mail.content import EmailAttachment, EmailContent, EmailLink
from tureen.mail.services import enqueue_email


class NothingDueError(DomainError):
    code = "nothing_due"
    user_message = gettext_lazy("There is nothing to pay on this invoice.")


def build_invoice_details(invoice: Invoice) -> list[tuple[str, str]]:
    seller = invoice.seller
    details = [(_("Total"), format_money(invoice.totals.gross, seller))]
    if not invoice.is_credit_note:
        details.append((_("Amount due"), format_money(invoice.amount_due, seller)))
    if invoice.amount_due:
        details.append((_("Due date"), format_date(invoice.due_date, seller)))
    return details


def build_invoice_link(invoice: Invoice) -> EmailLink:
    label = _("View and pay") if invoice.amount_due else _("View your event")
    return EmailLink(label=label, url=build_client_page_url(invoice.event))


def build_invoice_email(invoice: Invoice) -> EmailContent:
    values = {"title": get_numbered_title(invoice), "business": invoice.seller.name, "event": invoice.event.title}
    if invoice.is_credit_note:
        paragraph = _("Your credit note for %(event)s is attached.") % values
    else:
        paragraph = _("Your invoice for %(event)s is attached.") % values
    return EmailContent(
        subject=_("%(title)s from %(business)s") % values,
        heading=values["title"],
        paragraphs=[paragraph],
        details=build_invoice_details(invoice),
        link=build_invoice_link(invoice),
    )


def build_reminder_email(invoice: Invoice) -> EmailContent:
    values = {"number": invoice.number, "event": invoice.event.title}
    return EmailContent(
        subject=_("Payment reminder for invoice %(number)s") % values,
        heading=_("Payment reminder"),
        paragraphs=[_("Invoice %(number)s for %(event)s hasn’t been paid in full yet. A copy is attached.") % values],
        details=build_invoice_details(invoice),
        link=build_invoice_link(invoice),
        footnote=_("If you’ve already paid, thank you. Please ignore this reminder."),
        attachments=[EmailAttachment(get_pdf_file_name(invoice), PDF_CONTENT_TYPE, str(invoice.document.pdf.name))],
    )


@transaction.atomic
def send_reminder(*, business: Business, invoice_id: UUID) -> Invoice:
    """Email the unpaid invoice again to its last recipients, with what remains due."""
    invoice = lock_invoice(business=business, invoice_id=invoice_id)
    if not invoice.amount_due:
        raise NothingDueError(f"invoice_id={invoice_id} is a draft or has amount_due=0")
    if can_settle_cancellation(load_ledger(invoice.event)):
        raise NothingDueError(
            f"invoice_id={invoice_id} belongs to an unsettled cancellation",
            user_message=_("This event is cancelled. Settle the cancellation instead."),
        )
    with translation.override(invoice.language):
        content = build_reminder_email(invoice)
        enqueue_email(recipients=invoice.document.recipients, content=content, sender=business.email_sender)
    invoice.reminded_at = timezone.now()
    invoice.save(update_fields=["reminded_at"])
    return invoice
