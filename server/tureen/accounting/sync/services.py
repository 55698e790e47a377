from django.db import transaction
from django.db.models import QuerySet

from tureen.accounting.errors import ReconnectRequiredError
from tureen.accounting.models import AccountingOrganisation, AccountingSync
from tureen.accounting.selectors import get_connection
from tureen.accounting.sync.outbox import queue_records, requeue_failed
from tureen.accounting.tasks import enqueue_sync
from tureen.accounts.models import Business
from tureen.events.models import Event


def queue_event_records(*, event: Event) -> None:
    if organisation := AccountingOrganisation.objects.filter(connection__business_id=event.business_id).first():
        queue_records(organisation, event.id)
        enqueue_sync(event.business_id)


@transaction.atomic
def restart_sync(*, organisation: AccountingOrganisation) -> None:
    """Queue every record that `organisation` lacks, including those that failed."""
    queue_records(organisation)
    requeue_failed(organisation.syncs.all())
    enqueue_sync(organisation.business_id)


@transaction.atomic
def retry_syncs(*, business: Business, syncs: QuerySet[AccountingSync]) -> None:
    connection = get_connection(business)
    if connection.is_revoked:
        raise ReconnectRequiredError(f"connection id={connection.id} is revoked", provider=connection.provider)
    requeue_failed(syncs)
    enqueue_sync(business.id)
