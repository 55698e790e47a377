from django.dispatch import receiver

from tureen.accounting.sync.outbox import move_contacts
from tureen.accounting.sync.services import queue_event_records
from tureen.billing.models import Invoice, Payment, Refund
from tureen.billing.signals import invoice_issued, payment_recorded, refund_recorded
from tureen.crm.models import Client
from tureen.crm.signals import clients_merging


@receiver(invoice_issued)
def queue_invoice(invoice: Invoice, **kwargs: object) -> None:
    queue_event_records(event=invoice.event)


@receiver(payment_recorded)
def queue_payment(payment: Payment, **kwargs: object) -> None:
    queue_event_records(event=payment.event)


@receiver(refund_recorded)
def queue_refund(refund: Refund, **kwargs: object) -> None:
    queue_event_records(event=refund.payment.event)


@receiver(clients_merging)
def merge_contacts(client: Client, duplicate: Client, **kwargs: object) -> None:
    move_contacts(source=duplicate, target=client)
