from datetime import timedelta
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.views.decorators.http import require_safe

from tureen.client_portal.access import require_client_token
from tureen.client_portal.forms import SignatureForm
from tureen.client_portal.page import render_client_page
from tureen.core.api.downloads import build_pdf_response
from tureen.core.errors import DomainError
from tureen.core.rate_limits import RateLimit, enforce_rate_limit, get_client_address
from tureen.documents.content import get_file_name, get_pdf
from tureen.documents.models import Document
from tureen.documents.selectors import filter_client_documents
from tureen.documents.sending import mark_viewed
from tureen.documents.signing.services import ContractAlreadySignedError, sign_contract
from tureen.events.models import Event

SIGNING_RATE_LIMIT = RateLimit(scope="contract_signature", max_count=30, window=timedelta(minutes=10))


def get_client_document(event: Event, document_id: UUID) -> Document:
    return get_object_or_404(filter_client_documents(event.documents.all()), id=document_id)


@require_safe
@require_client_token
def show_client_page(request: HttpRequest, event: Event) -> HttpResponse:
    return render_client_page(request, event)


@require_safe
@require_client_token
def open_client_document(request: HttpRequest, event: Event, document_id: UUID) -> HttpResponse:
    document = get_client_document(event, document_id)
    mark_viewed(document)
    return build_pdf_response(get_pdf(document).content, file_name=get_file_name(document), is_inline=True)


@require_client_token
def submit_signature(request: HttpRequest, event: Event, document_id: UUID) -> HttpResponse:
    page_redirect = redirect("client_page", event.client_token)
    if request.method != "POST":  # The language switcher links to this URL after a refused submission.
        return page_redirect
    contract = get_client_document(event, document_id)
    form = SignatureForm(request.POST)
    if not form.is_valid():
        return render_client_page(request, event, {"signature_form": form}, status=422)
    try:
        enforce_rate_limit(SIGNING_RATE_LIMIT, str(event.id))
        sign_contract(
            business=event.business,
            document_id=contract.id,
            content_version=contract.content_version,
            signer_name=form.cleaned_data["signer_name"],
            drawing=form.cleaned_data["drawing"],
            ip_address=get_client_address(request),
        )
    except ContractAlreadySignedError:  # A double submit. The page shows who signed.
        return page_redirect
    except DomainError as error:
        context = {"signature_form": form, "signature_error": error.user_message}
        return render_client_page(request, event, context, status=error.status_code)
    return page_redirect
