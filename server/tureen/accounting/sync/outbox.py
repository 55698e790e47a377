"""Creates and selects AccountingSync rows. Nothing here calls a provider."""

from typing import Any
from uuid import UUID, uuid4

from django.db.models import Case, F, Q, QuerySet, When

from tureen.accounting.models import AccountingOrganisation, AccountingSync
from tureen.billing.models import Invoice, Payment, Refund
from tureen.crm.models import Client
from tureen.events.models import Event

Kind = AccountingSync.Kind
Status = AccountingSync.Status
BATCH_SIZE = 500


def queue_records(organisation: AccountingOrganisation, event_id: UUID | None = None) -> None:
    """Create the missing rows for the records from `start_date` on, of one event or of the whole business."""
    start_date = organisation.start_date
    if start_date is None:
        return
    events = Event.objects.filter(Q(id=event_id) if event_id else Q(), business_id=organisation.business_id)
    is_new = ~Q(id__in=organisation.syncs.filter(event__in=events).values("source_id"))
    invoices = Invoice.objects.filter(is_new, event__in=events, issued_at__isnull=False, issue_date__gte=start_date)
    payments = Payment.objects.filter(event__in=events, status__in=Payment.RECEIVED_STATUSES, date__gte=start_date)
    refunds = Refund.objects.filter(is_new, payment__in=payments).annotate(event_id=F("payment__event_id"))
    rows: list[dict[str, Any]] = [
        {
            "kind": Kind.CREDIT_NOTE if invoice.is_credit_note else Kind.INVOICE,
            "source_id": invoice.id,
            "invoice_id": invoice.id,
            "event_id": invoice.event_id,
            "date": invoice.issue_date,
            "amount": invoice.totals.gross,
        }
        for invoice in invoices.order_by("issued_at").iterator()
    ]
    for kind, transfers in ((Kind.PAYMENT, payments.filter(is_new)), (Kind.REFUND, refunds)):
        rows += [{"kind": kind, **row} for row in transfers.values("event_id", "date", "amount", source_id=F("id"))]
    queue_contacts(organisation, Event.objects.filter(id__in={row["event_id"] for row in rows}))
    insert_rows(organisation, sorted(rows, key=lambda row: row["date"]))


def queue_contacts(organisation: AccountingOrganisation, events: QuerySet[Event]) -> None:
    client_ids = events.order_by("client_id").values_list("client_id", flat=True).distinct()
    insert_rows(organisation, [{"kind": Kind.CONTACT, "source_id": pk, "client_id": pk} for pk in client_ids])


def insert_rows(organisation: AccountingOrganisation, rows: list[dict[str, Any]]) -> None:
    syncs = [AccountingSync(business_id=organisation.business_id, organisation=organisation, **row) for row in rows]
    AccountingSync.objects.bulk_create(syncs, batch_size=BATCH_SIZE, ignore_conflicts=True)


def requeue_failed(syncs: QuerySet[AccountingSync]) -> None:
    # The providers replay an error for a repeated idempotency key, so a retry needs a new seed.
    syncs.filter(status=Status.FAILED).update(
        status=Status.QUEUED, error_code="", error_values={}, attempt_count=0, idempotency_seed=uuid4()
    )


def find_next_sync(organisation: AccountingOrganisation) -> AccountingSync | None:
    """Return the first queued row in dependency order. A failed row blocks its event, or its client's events."""
    failures = organisation.syncs.filter(status=Status.FAILED).exclude(kind=Kind.REFUND)
    kind_index = Case(*(When(kind=kind, then=index) for index, kind in enumerate(Kind)))
    return (
        organisation.syncs.filter(status=Status.QUEUED)
        .exclude(event__in=failures.filter(event__isnull=False).values("event"))
        .exclude(event__client__in=failures.filter(client__isnull=False).values("client"))
        .order_by(kind_index, "date", "created_at")
        .first()
    )


def move_contacts(*, source: Client, target: Client) -> None:
    """Give `target` the contact of `source` in each organisation where it has no synced contact of its own."""
    source_syncs = AccountingSync.objects.filter(client=source)
    target_syncs = AccountingSync.objects.filter(client=target)
    target_syncs.filter(organisation__in=source_syncs.values("organisation")).exclude(status=Status.SYNCED).delete()
    source_syncs.exclude(organisation__in=target_syncs.values("organisation")).update(
        client=target, source_id=target.id
    )
