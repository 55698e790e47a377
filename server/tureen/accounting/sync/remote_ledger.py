"""Matches one event's money to its invoices. Each step reads the provider's balances, so it is safe to repeat."""

from dataclasses import dataclass
from functools import cached_property

from django.db.models import QuerySet

from tureen.accounting.errors import RefundWithoutCreditError
from tureen.accounting.models import AccountingSync
from tureen.accounting.providers.base import ProviderClient
from tureen.accounting.providers.types import RecordType, RemoteRecord, Transfer
from tureen.billing.models import Payment, Refund
from tureen.events.models import Event

MAX_REFERENCE_LENGTH = 21  # QuickBooks' limit for PaymentRefNum and DocNumber.


@dataclass(frozen=True)
class RemoteLedger:
    api: ProviderClient
    event: Event

    @property
    def syncs(self) -> QuerySet[AccountingSync]:
        return self.api.organisation.syncs.filter(event=self.event).order_by("date", "created_at")

    @property
    def refund_syncs(self) -> QuerySet[AccountingSync]:
        return self.syncs.filter(kind=AccountingSync.Kind.REFUND)

    @cached_property
    def contact_id(self) -> str:
        """An event keeps its first contact after a client merge, because credit cannot move between contacts."""
        if earlier_sync := self.syncs.exclude(remote_contact_id="").first():
            return earlier_sync.remote_contact_id
        return self.api.organisation.syncs.get(client=self.event.client, status=AccountingSync.Status.SYNCED).remote_id

    def list_credits(self) -> list[AccountingSync]:
        return list(self.syncs.filter(remote_type__in=[RecordType.CREDIT_NOTE, RecordType.ADVANCE]))

    def build_transfer(self, source: Payment | Refund) -> Transfer:
        return Transfer(
            reference=f"TUR-{source.id.hex.upper()}"[:MAX_REFERENCE_LENGTH],
            contact_id=self.contact_id,
            account_id=self.api.organisation.payment_account_id,
            date=source.date,
            amount=source.amount,
            description=self.event.title,
        )

    def find_or_create_payment(self, payment: Payment) -> RemoteRecord:
        transfer = self.build_transfer(payment)
        return self.api.find_payment(transfer) or self.api.create_payment(transfer, self.find_paid_invoice(payment))

    def find_paid_invoice(self, payment: Payment) -> RemoteRecord | None:
        """Return the oldest open invoice if all of `payment` fits it. A payment stays one record, as at the bank."""
        if payment.refunds.exists():
            return None  # Its refunds need it as credit.
        for invoice in self.syncs.filter(remote_type=RecordType.INVOICE, date__lte=payment.date):
            if amount_due := self.api.fetch_balance(invoice.remote_record):
                return invoice.remote_record if payment.amount <= amount_due else None
        return None

    def allocate_credits(self) -> None:
        """Apply each credit note to the invoice that it credits, and any other credit to the oldest open invoice."""
        invoices = list(self.syncs.filter(remote_type=RecordType.INVOICE))
        for credit in self.list_credits() if invoices else []:
            credited_invoice_id = credit.invoice.credited_invoice_id if credit.invoice else None
            remaining_amount = self.api.fetch_balance(credit.remote_record)
            for invoice in sorted(invoices, key=lambda sync: sync.invoice_id != credited_invoice_id):
                if not remaining_amount:
                    break
                if amount := min(remaining_amount, self.api.fetch_balance(invoice.remote_record)):
                    allocation_date = max(filter(None, [credit.date, invoice.date]))
                    self.api.allocate_credit(credit.remote_record, invoice.remote_record, amount, allocation_date)
                    remaining_amount -= amount

    def record_refund(self, refund: Refund) -> None:
        transfer = self.build_transfer(refund)
        remaining_amount = refund.amount - self.api.fetch_refunded_amount(transfer)
        balances = {sync.remote_record: self.api.fetch_balance(sync.remote_record) for sync in self.list_credits()}
        if sum(balances.values()) < remaining_amount:
            self.allocate_credits()  # The credit was reserved while this refund was queued.
            raise RefundWithoutCreditError(f"refund id={refund.id} exceeds the credit", provider=self.api.provider)
        for credit, balance in balances.items():
            if (amount := min(remaining_amount, balance)) > 0:
                self.api.refund_credit(credit, transfer, amount)
                remaining_amount -= amount
