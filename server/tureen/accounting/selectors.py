from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.utils import timezone
from django.utils.translation import gettext_lazy

from tureen.accounting.models import AccountingConnection, AccountingOrganisation, AccountingSync
from tureen.accounts.models import Business
from tureen.billing.models import Invoice
from tureen.core.errors import DomainError
from tureen.crm.models import Client
from tureen.events.models import Event


class NotConnectedError(DomainError):
    code = "accounting_not_connected"
    user_message = gettext_lazy("No accounting package is connected.")


def find_connection(business: Business) -> AccountingConnection | None:
    return AccountingConnection.objects.select_related("organisation").filter(business=business).first()


def get_connection(business: Business) -> AccountingConnection:
    if connection := find_connection(business):
        return connection
    raise NotConnectedError(f"business id={business.id} has no AccountingConnection")


def filter_ready_organisations() -> QuerySet[AccountingOrganisation]:
    """Return the organisations that are connected, mapped and not paused."""
    organisations = AccountingOrganisation.objects.filter(connection__is_revoked=False, start_date__isnull=False)
    return organisations.exclude(connection__paused_until__gt=timezone.now())


def filter_current_syncs(business: Business) -> QuerySet[AccountingSync]:
    """Return the rows of the connected organisation."""
    return AccountingSync.objects.filter(organisation__connection__business=business)


def add_display_fields(syncs: QuerySet[AccountingSync]) -> QuerySet[AccountingSync]:
    # With joins instead of these subqueries, PostgreSQL takes several times longer to plan a page than to read it.
    client_name = Coalesce(
        Subquery(Client.objects.filter(id=OuterRef("client_id")).values("name")),
        Subquery(Event.objects.filter(id=OuterRef("event_id")).values("client__name")),
    )
    return syncs.select_related("organisation").annotate(
        client_name=client_name, document_id=F("invoice__document_id"), number=F("invoice__number")
    )


def count_syncs(business: Business) -> dict[str, int]:
    counts = {status: Count("id", filter=Q(status=status)) for status in AccountingSync.Status.values}
    return filter_current_syncs(business).aggregate(**counts)


def filter_invoice_syncs(invoice: Invoice) -> QuerySet[AccountingSync]:
    """Return the row of `invoice`, and the failed rows of its event and client, which can block it."""
    is_related = Q(event=invoice.event) | Q(client_id=invoice.event.client_id)
    condition = Q(invoice=invoice) | (is_related & Q(status=AccountingSync.Status.FAILED))
    return add_display_fields(filter_current_syncs(invoice.business).filter(condition)).order_by("created_at")
