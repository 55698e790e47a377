from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404, HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import ALL_ROLES, MANAGEMENT_ROLES, Role
from tureen.core.api.downloads import PDF_RESPONSES, build_download_response, build_pdf_response
from tureen.core.links import build_public_url
from tureen.core.rate_limits import get_client_address
from tureen.documents import drafts
from tureen.documents.content import get_file_name, get_pdf
from tureen.documents.models import Document
from tureen.documents.selectors import filter_readable_documents
from tureen.documents.sending import mark_viewed, send_document
from tureen.documents.serializers import (
    DocumentDetailSerializer,
    DocumentNoteSerializer,
    DocumentPagesSerializer,
    DocumentSendSerializer,
    InPersonSignatureSerializer,
)
from tureen.documents.signing.services import sign_contract
from tureen.documents.types import DOCUMENT_TYPES
from tureen.pdf.rendering import render_page_image


class DocumentViewSet(mixins.RetrieveModelMixin, mixins.DestroyModelMixin, BusinessViewSet[Document]):
    queryset = Document.objects.select_related("event__client", "email", "signature").defer("signature__drawing")
    serializer_class = DocumentDetailSerializer
    allowed_roles = MANAGEMENT_ROLES
    allowed_roles_by_action = dict.fromkeys(["get_document_pages", "get_page_image", "download_document"], ALL_ROLES)

    def get_queryset(self) -> QuerySet[Document]:
        documents = super().get_queryset()
        if self.action in ("destroy", "revise_document"):
            return documents.filter(kind__in=Document.VERSIONED_KINDS)
        return documents.prefetch_related("event__charges") if self.action == "retrieve" else documents

    def get_object(self) -> Document:
        document = filter_readable_documents(self.get_queryset(), self.user).get(id=self.kwargs["pk"])
        document.business = document.event.business = self.business
        return document

    def perform_destroy(self, instance: Document) -> None:
        drafts.discard_draft(business=self.business, document_id=instance.id)

    def read_document(self) -> Document:
        """Return the requested document. A booker reads it on the client's behalf, which marks it viewed."""
        document = self.get_object()
        if self.user.role == Role.BOOKER:
            mark_viewed(document)
        return document

    @extend_schema(responses=DocumentPagesSerializer)
    @action(detail=True, url_path="pages")
    def get_document_pages(self, request: Request, pk: UUID) -> Response:
        document = self.read_document()
        pdf = get_pdf(document)
        query_string = f"?version={pdf.sha256[:16]}"  # Keeps an image cache from showing an earlier rendering.
        pages = {
            "title": DOCUMENT_TYPES[document.kind].get_title(document),
            "file_name": get_file_name(document),
            "page_urls": [
                build_public_url("document-get-page-image", pk, index) + query_string for index in range(pdf.page_count)
            ],
        }
        return self.build_response(DocumentPagesSerializer, pages)

    @extend_schema(responses={(200, "image/png"): OpenApiTypes.BINARY})
    @action(detail=True, url_path="pages/<int:index>")
    def get_page_image(self, request: Request, pk: UUID, index: int) -> HttpResponse:
        pdf = get_pdf(self.get_object())
        if index >= pdf.page_count:
            raise Http404
        image = render_page_image(pdf.content, index)
        return build_download_response(image, file_name=f"page-{index + 1}.png", content_type="image/png")

    @extend_schema(responses=PDF_RESPONSES)
    @action(detail=True, url_path="pdf")
    def download_document(self, request: Request, pk: UUID) -> HttpResponse:
        document = self.read_document()
        return build_pdf_response(get_pdf(document).content, file_name=get_file_name(document))

    @extend_schema(request=DocumentNoteSerializer)
    @action(detail=True, methods=["put"], url_path="note")
    def update_document_note(self, request: Request, pk: UUID) -> Response:
        document_id = self.get_object().id
        data = self.validate_body(DocumentNoteSerializer)
        document = drafts.update_note(business=self.business, document_id=document_id, **data)
        return self.build_response(DocumentDetailSerializer, document)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="revise")
    def revise_document(self, request: Request, pk: UUID) -> Response:
        draft = drafts.revise_document(business=self.business, document_id=self.get_object().id)
        return self.build_response(DocumentDetailSerializer, draft)

    @extend_schema(request=DocumentSendSerializer)
    @action(detail=True, methods=["post"], url_path="send")
    def send_document(self, request: Request, pk: UUID) -> Response:
        document_id = self.get_object().id
        document = send_document(user=self.user, document_id=document_id, **self.validate_body(DocumentSendSerializer))
        return self.build_response(DocumentDetailSerializer, document)

    @extend_schema(request=InPersonSignatureSerializer)
    @action(detail=True, methods=["post"], url_path="sign")
    def sign_contract(self, request: Request, pk: UUID) -> Response:
        document = sign_contract(
            business=self.business,
            document_id=self.get_object().id,
            ip_address=get_client_address(request),
            witness=self.user,
            **self.validate_body(InPersonSignatureSerializer),
        )
        return self.build_response(DocumentDetailSerializer, document)
