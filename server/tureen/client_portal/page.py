from collections.abc import Mapping
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from tureen.client_portal.forms import SignatureForm
from tureen.client_portal.payments.context import get_payment_context
from tureen.documents.models import Document
from tureen.documents.quotes.pricing import get_quoted_totals
from tureen.documents.selectors import filter_client_documents, is_latest_version
from tureen.events.models import Event


def build_document_context(event: Event) -> dict[str, Any]:
    documents = filter_client_documents(event.documents.select_related("signature")).order_by("-created_at", "-version")
    newest_by_kind = {document.kind: document for document in reversed(documents)}
    contract = newest_by_kind.get(Document.Kind.CONTRACT)
    quote = contract or newest_by_kind.get(Document.Kind.PROPOSAL)
    return {
        "documents": documents,
        "superseded_documents": [
            document
            for document in documents
            if document.kind in Document.VERSIONED_KINDS and document != newest_by_kind[document.kind]
        ],
        "contract": contract,
        "is_contract_current": contract is not None and is_latest_version(contract),
        "quote": quote,
        "quoted_totals": get_quoted_totals(quote) if quote else None,
    }


def render_client_page(
    request: HttpRequest, event: Event, extra_context: Mapping[str, Any] | None = None, status: int = 200
) -> HttpResponse:
    context = {
        "business": event.business,
        "event": event,
        "is_event_open": event.status in Event.OPEN_STATUSES,
        "signature_form": SignatureForm(),
        **build_document_context(event),
        **get_payment_context(event),
        **(extra_context or {}),
    }
    return render(request, "client_portal/page.html", context, status=status)
