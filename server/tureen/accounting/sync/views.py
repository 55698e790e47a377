from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounting.models import AccountingSync
from tureen.accounting.selectors import add_display_fields, filter_invoice_syncs
from tureen.accounting.sync.serializers import AccountingSyncSerializer
from tureen.accounting.sync.services import retry_syncs
from tureen.accounts.api import BusinessViewSet
from tureen.accounts.models import MANAGEMENT_ROLES, OWNER_ROLES
from tureen.billing.models import Invoice


class SyncViewSet(mixins.ListModelMixin, BusinessViewSet[AccountingSync]):
    queryset = add_display_fields(AccountingSync.objects.filter(organisation__connection__isnull=False))
    serializer_class = AccountingSyncSerializer
    allowed_roles = OWNER_ROLES
    allowed_roles_by_action = {"retry_accounting_sync": MANAGEMENT_ROLES}
    filterset_fields = ["status"]

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="retry")
    def retry_accounting_sync(self, request: Request, pk: UUID) -> Response:
        retry_syncs(business=self.business, syncs=self.get_queryset().filter(id=self.get_object().id))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="retry")
    def retry_failed_accounting_syncs(self, request: Request) -> Response:
        retry_syncs(business=self.business, syncs=self.get_queryset())
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvoiceSyncViewSet(BusinessViewSet[Invoice]):
    queryset = Invoice.objects.select_related("event", "business")
    allowed_roles = MANAGEMENT_ROLES

    @extend_schema(responses=AccountingSyncSerializer(many=True))
    @action(detail=True, url_path="accounting-syncs", pagination_class=None, filter_backends=[])
    def list_invoice_syncs(self, request: Request, pk: UUID) -> Response:
        """Return the invoice's row, and the failed rows of its event and client."""
        return self.build_response(AccountingSyncSerializer, filter_invoice_syncs(self.get_object()), many=True)
