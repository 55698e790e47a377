from uuid import UUID

from procrastinate.contrib.django import app

from tureen.accounting.models import AccountingSync
from tureen.accounting.selectors import filter_ready_organisations
from tureen.accounting.sync.outbox import find_next_sync, queue_records
from tureen.accounting.sync.worker import sync_next_record

SYNC_PRIORITY = -20  # Below every email.


def enqueue_sync(business_id: UUID) -> None:
    """Queue a job that commits with the caller's transaction. The lock runs a business's jobs one at a time."""
    job = sync_accounting.configure(lock=f"accounting:{business_id}", priority=SYNC_PRIORITY)
    job.defer(business_id=str(business_id))


@app.task(name="sync_accounting")
def sync_accounting(business_id: str) -> None:
    """Send one record per job, so that other jobs run between the records of a backlog."""
    if sync_next_record(business_id=UUID(business_id)):
        enqueue_sync(UUID(business_id))


@app.periodic(cron="* * * * *")
@app.task(name="resume_accounting_syncs")
def resume_accounting_syncs(timestamp: int) -> None:
    """Continue after a pause has ended or a job has crashed."""
    for organisation in filter_ready_organisations().filter(syncs__status=AccountingSync.Status.QUEUED).distinct():
        if find_next_sync(organisation):
            enqueue_sync(organisation.business_id)


@app.periodic(cron="23 2 * * *")
@app.task(name="queue_missed_accounting_records")
def queue_missed_accounting_records(timestamp: int) -> None:
    """Queue any record that was committed while its organisation's mapping was being saved."""
    for organisation in filter_ready_organisations():
        queue_records(organisation)
