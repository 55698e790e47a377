"""Proposals and contracts, the two documents that quote an event's menu and price."""

from typing import Any

from django.template.loader import render_to_string
from django.utils.text import slugify
from django.utils.translation import gettext as _

from tureen.accounts.contract_terms import get_default_contract_terms
from tureen.core.formats import format_date_time, format_money, format_number, format_percent
from tureen.core.tax import calculate_totals
from tureen.documents.client_links import build_client_page_url
from tureen.documents.content_versions import EVENT_FIELDS, LETTERHEAD_FIELDS, copy_attributes
from tureen.documents.models import Document
from tureen.documents.price_tables import PriceRow, PriceTable, TotalRow, format_line_figures, format_tax_row
from tureen.documents.quotes.menu import list_quoted_courses
from tureen.documents.quotes.pricing import calculate_deposit_amount, get_quoted_totals, serialize_totals
from tureen.documents.types import DocumentType
from tureen.events.pricing import calculate_event_totals, get_price_lines
from tureen.events.status import require_open_event
from tureen.mail.content import EmailContent, EmailLink
from tureen.media.logos import build_logo_uri

MAX_FILE_STEM_LENGTH = 60
ADDRESS_FIELDS = ("address_line1", "address_line2", "city", "region", "postal_code", "country")
LINE_FIELDS = ("label", "quantity", "unit_price", "tax_rate")
PRICING_FIELDS = ("currency", "tax_label", "tax_reg_no", "registration_label", "has_reduced_rate", "deposit_percent")


def build_letterhead_context(document: Document) -> dict[str, Any]:
    business = document.event.business
    return {
        "business": business,
        "event": document.event,
        "logo_uri": build_logo_uri(business),
        "title": document.get_kind_display(),
        "reference": _("Version %(version)s") % {"version": format_number(document.version, business)},
    }


def build_price_table(content: dict[str, Any]) -> PriceTable:
    business, totals = content["business"], content["totals"]
    rows = [PriceRow(line.label, "", format_line_figures(line, business)) for line in content["lines"]]
    total_rows = [
        TotalRow(_("Net total"), format_money(totals.net, business)),
        *(format_tax_row(business.tax_label, rate_total, business) for rate_total in totals.by_rate),
        TotalRow(_("Total"), format_money(totals.gross, business), "grand-total"),
    ]
    if (deposit := calculate_deposit_amount(totals.gross, business)) > 0:
        percent = format_percent(business.deposit_percent, business)
        label = _("%(percent)s deposit, after signing") % {"percent": percent}
        total_rows.append(TotalRow(label, format_money(deposit, business)))
    figure_headings = [_("Qty"), _("Unit price"), business.tax_label, _("Net amount")]
    return PriceTable(_("Description"), figure_headings, rows, total_rows)


class QuoteType(DocumentType):
    def get_file_name(self, document: Document) -> str:
        stem = slugify(f"{document.get_kind_display()} {document.event.title}", allow_unicode=True)
        return f"{stem[:MAX_FILE_STEM_LENGTH]}-v{document.version}.pdf"

    def load_content(self, document: Document) -> dict[str, Any]:
        event, business, client = document.event, document.event.business, document.event.client
        lines = get_price_lines(event)
        return {
            "business": copy_attributes(business, *LETTERHEAD_FIELDS, *ADDRESS_FIELDS, *PRICING_FIELDS),
            "client": copy_attributes(client, *ADDRESS_FIELDS, name=client.billing_name or client.name),
            "event": copy_attributes(event, *EVENT_FIELDS, "contact_name", "dietary_notes"),
            "courses": list_quoted_courses(event),
            "lines": [copy_attributes(line, *LINE_FIELDS, net=line.calculate_net(business.currency)) for line in lines],
            "totals": calculate_totals(lines, business.currency),
        }

    def build_context(self, document: Document) -> dict[str, Any]:
        content = self.load_content(document)
        return {**build_letterhead_context(document), **content, "price_table": build_price_table(content)}

    def prepare_send(self, document: Document) -> None:
        require_open_event(document.event)
        document.rate_totals = serialize_totals(calculate_event_totals(document.event))

    def build_quote_email(self, document: Document, *, heading: str, paragraph: str, link_label: str) -> EmailContent:
        event, business = document.event, document.event.business
        details = [(_("Event"), event.title), (_("Date"), format_date_time(event.service_at, business))]
        if totals := get_quoted_totals(document):
            total_label = _("Total with %(tax)s") % {"tax": business.tax_label}
            details.append((total_label, format_money(totals.gross, business)))
        return EmailContent(
            subject=f"{heading} · {event.title}",
            heading=heading,
            paragraphs=[paragraph],
            details=details,
            link=EmailLink(link_label, build_client_page_url(event)),
            footnote=_("Nothing is charged automatically."),
        )


class ProposalType(QuoteType):
    def render_html(self, document: Document) -> str:
        return render_to_string("documents/pdf/proposal.html", {**self.build_context(document), "note": document.note})

    def build_email(self, document: Document) -> EmailContent:
        return self.build_quote_email(
            document,
            heading=_("Your proposal"),
            paragraph=_("The menu and price are attached. Reply to this email to go ahead, or to ask for changes."),
            link_label=_("Open your event page"),
        )


class ContractType(QuoteType):
    def load_content(self, document: Document) -> dict[str, Any]:
        return {**super().load_content(document), "terms": document.event.business.contract_terms}

    def render_html(self, document: Document) -> str:
        context = {**self.build_context(document), "default_terms": get_default_contract_terms()}
        return render_to_string("documents/pdf/contract.html", context)

    def build_email(self, document: Document) -> EmailContent:
        if document.is_signed:
            return self.build_quote_email(
                document,
                heading=_("Contract signed"),
                paragraph=_("The signed contract is attached. Keep it for your records."),
                link_label=_("Open your event page"),
            )
        return self.build_quote_email(
            document,
            heading=_("Your contract is ready to sign"),
            paragraph=_("Read the attached contract, then sign it online. You don’t need an account."),
            link_label=_("Review and sign"),
        )
