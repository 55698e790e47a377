"""Proposals and contracts, the two documents that quote an event's menu and price."""

from dataclasses import asdict
from typing import Any

from django.template.loader import render_to_string
from django.utils.text import slugify
from django.utils.translation import gettext as _

from tureen.accounts.contract_terms import get_default_contract_terms
from tureen.core.formats import format_date_time, format_money, format_number
from tureen.core.tax import calculate_totals
from tureen.documents.client_links import build_client_page_url
from tureen.documents.models import Document
from tureen.documents.quotes.menu import list_quoted_courses
from tureen.documents.quotes.pricing import calculate_deposit_amount, get_quoted_totals, serialize_totals
from tureen.documents.types import DocumentType
from tureen.events.pricing import calculate_event_totals, get_price_lines
from tureen.events.status import require_open_event
from tureen.mail.content import EmailContent, EmailLink
from tureen.media.services import build_data_uri

MAX_FILE_STEM_LENGTH = 60


def build_letterhead_context(document: Document) -> dict[str, Any]:
    business = document.event.business
    return {
        "business": business,
        "event": document.event,
        "logo_uri": build_data_uri(business.logo),
        "title": document.get_kind_display(),
        "reference": _("Version %(version)s") % {"version": format_number(document.version, business)},
    }


class QuoteType(DocumentType):
    def get_file_name(self, document: Document) -> str:
        stem = slugify(f"{document.get_kind_display()} {document.event.title}", allow_unicode=True)
        return f"{stem[:MAX_FILE_STEM_LENGTH]}-v{document.version}.pdf"

    def build_context(self, document: Document) -> dict[str, Any]:
        business = document.event.business
        price_lines = get_price_lines(document.event)
        totals = calculate_totals(price_lines, business.currency)
        return {
            **build_letterhead_context(document),
            "courses": list_quoted_courses(document.event),
            "lines": [{**asdict(line), "net": line.calculate_net(business.currency)} for line in price_lines],
            "totals": totals,
            "deposit": calculate_deposit_amount(totals.gross, business),
        }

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
            paragraph=_("The menu and price are attached. Reply to this email if you’d like any changes."),
            link_label=_("Open your event page"),
        )


class ContractType(QuoteType):
    def render_html(self, document: Document) -> str:
        terms = document.event.business.contract_terms or get_default_contract_terms()
        return render_to_string("documents/pdf/contract.html", {**self.build_context(document), "terms": terms})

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
