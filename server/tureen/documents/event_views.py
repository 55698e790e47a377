from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import ALL_ROLES, MANAGEMENT_ROLES, Role
from tureen.documents import drafts
from tureen.documents.client_links import replace_client_link
from tureen.documents.selectors import filter_readable_documents
from tureen.documents.serializers import ClientLinkSerializer, DocumentKindSerializer, DocumentSummarySerializer
from tureen.events.models import Event


class EventDocumentViewSet(BusinessViewSet[Event]):
    queryset = Event.objects.all()
    allowed_roles = MANAGEMENT_ROLES
    allowed_roles_by_action = {"list_event_documents": ALL_ROLES}
    pagination_class = None

    def get_object(self) -> Event:
        events = self.get_queryset()
        if self.user.role == Role.BOOKER:
            events = events.filter(booker=self.user)
        return events.get(id=self.kwargs["pk"])

    @extend_schema(responses=DocumentSummarySerializer(many=True))
    @action(detail=True, url_path="documents")
    def list_event_documents(self, request: Request, pk: UUID) -> Response:
        """Returns the newest version of each kind first."""
        documents = self.get_object().documents.select_related("email", "signature").defer("signature__drawing")
        documents = filter_readable_documents(documents, self.user).order_by("-created_at", "-version")
        return self.build_response(DocumentSummarySerializer, documents, many=True)

    @extend_schema(request=DocumentKindSerializer, responses=DocumentSummarySerializer)
    @list_event_documents.mapping.post
    def open_document(self, request: Request, pk: UUID) -> Response:
        """Returns the newest version of the kind, or a new draft if there is none."""
        event_id = self.get_object().id
        data = self.validate_body(DocumentKindSerializer)
        document = drafts.open_document(business=self.business, event_id=event_id, **data)
        return self.build_response(DocumentSummarySerializer, document)

    @extend_schema(responses=ClientLinkSerializer)
    @action(detail=True, url_path="client-link")
    def get_client_link(self, request: Request, pk: UUID) -> Response:
        return self.build_response(ClientLinkSerializer, self.get_object())

    @extend_schema(request=None, responses=ClientLinkSerializer)
    @get_client_link.mapping.post
    def replace_client_link(self, request: Request, pk: UUID) -> Response:
        event = self.get_object()
        replace_client_link(event=event)
        return self.build_response(ClientLinkSerializer, event)
