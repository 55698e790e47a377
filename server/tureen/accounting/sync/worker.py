import logging
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from tureen.accounting.connections.revocation import detect_revocation
from tureen.accounting.errors import AccountingError, ProviderUnavailableError, RateLimitedError
from tureen.accounting.models import AccountingConnection, AccountingSync
from tureen.accounting.providers.base import ProviderClient
from tureen.accounting.providers.factory import create_provider_client
from tureen.accounting.selectors import filter_ready_organisations
from tureen.accounting.sync.contacts import find_or_create_contact
from tureen.accounting.sync.documents import find_or_create_document
from tureen.accounting.sync.outbox import find_next_sync, requeue_failed
from tureen.accounting.sync.remote_ledger import RemoteLedger
from tureen.billing.models import Payment, Refund
from tureen.core.row_updates import assign_fields
from tureen.crm.models import Client

logger = logging.getLogger(__name__)

MAX_ATTEMPTS = 10
INITIAL_RETRY_DELAY = timedelta(seconds=30)


def sync_next_record(*, business_id: UUID) -> bool:
    """Attempt the business's next queued row. Return False if none is ready."""
    organisation = filter_ready_organisations().filter(business_id=business_id).first()
    if not (organisation and (sync := find_next_sync(organisation))):
        return False
    connection = organisation.connection
    if sync.attempt_count >= MAX_ATTEMPTS:
        update_sync(sync, status=AccountingSync.Status.FAILED, error_code=ProviderUnavailableError.code)
        return True
    # The attempt is counted first, so that a row that crashes the job also reaches MAX_ATTEMPTS.
    update_sync(sync, attempt_count=sync.attempt_count + 1)
    try:
        with detect_revocation(connection):
            send_record(create_provider_client(connection, sync.idempotency_seed), sync)
    except AccountingError as error:
        logger.warning("sync id=%s raised %s: %s", sync.id, type(error).__name__, error)
        handle_error(connection, sync, error)
    else:
        update_sync(sync, status=AccountingSync.Status.SYNCED, synced_at=timezone.now())
    return True


def send_record(api: ProviderClient, sync: AccountingSync) -> None:
    if sync.event is None:
        update_sync(sync, remote_id=find_or_create_contact(api, Client.objects.get(id=sync.source_id)))
        return
    ledger = RemoteLedger(api, sync.event)
    update_sync(sync, remote_contact_id=ledger.contact_id)
    if sync.kind == AccountingSync.Kind.REFUND:
        ledger.record_refund(Refund.objects.get(id=sync.source_id))
    else:
        record = (
            find_or_create_document(api, sync.invoice, ledger.contact_id)
            if sync.invoice
            else ledger.find_or_create_payment(Payment.objects.get(id=sync.source_id))
        )
        update_sync(sync, remote_type=record.type, remote_id=record.id)
        requeue_failed(ledger.refund_syncs)  # The new record may provide the credit that a refund lacked.
    # Refunds take their credit first. The last one allocates the remainder.
    if not ledger.refund_syncs.filter(status=AccountingSync.Status.QUEUED).exclude(id=sync.id).exists():
        ledger.allocate_credits()


def handle_error(connection: AccountingConnection, sync: AccountingSync, error: AccountingError) -> None:
    if isinstance(error, RateLimitedError):
        update_sync(sync, attempt_count=sync.attempt_count - 1)
        pause_connection(connection, timedelta(seconds=error.retry_after_seconds))
    elif isinstance(error, ProviderUnavailableError) and sync.attempt_count < MAX_ATTEMPTS:
        pause_connection(connection, INITIAL_RETRY_DELAY * 2 ** (sync.attempt_count - 1))
    else:
        update_sync(sync, status=AccountingSync.Status.FAILED, error_code=error.code, error_values=error.values)


def pause_connection(connection: AccountingConnection, delay: timedelta) -> None:
    AccountingConnection.objects.filter(id=connection.id).update(paused_until=timezone.now() + delay)


def update_sync(sync: AccountingSync, **values: object) -> None:
    assign_fields(sync, values)
    AccountingSync.objects.filter(id=sync.id).update(**values)
