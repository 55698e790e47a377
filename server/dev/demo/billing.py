from datetime import timedelta
from decimal import Decimal

import time_machine

from dev.demo.business import Demo
from dev.demo.delivery import deliver_document, deliver_queued_emails
from dev.payment_gateway import APPROVED_CARD_NUMBER, FakeCardGateway
from tureen.accounts.models import Role, User
from tureen.billing.invoices.drafts import create_credit_note, open_invoice
from tureen.billing.ledger import load_ledger
from tureen.billing.models import Invoice, Payment
from tureen.billing.payments.gateway import Card
from tureen.billing.payments.receipts import pay_by_card, record_payment
from tureen.billing.payments.requests import request_payment
from tureen.core.local_time import get_local_today
from tureen.events.models import Event


def seed_billing(demo: Demo) -> None:
    """Steps are in date order, so that invoice numbers ascend with their dates."""
    owner, events = demo.get_user(Role.OWNER), demo.events
    seed_paid_invoice(events["Brightwell Capital partners’ dinner"], owner)
    seed_paid_invoice(events["Larkfield Choir reception"], owner, credit_reason="Service started 20 minutes late")
    seed_card_deposit(events["Halden Labs awards dinner"])
    open_invoice(business=demo.business, event_id=events["Halden Labs awards dinner"].id, kind=Invoice.Kind.FINAL)

    with travel_to_day_after(events["Northquay Legal team lunch"]):
        send_invoice(events["Northquay Legal team lunch"], owner)
    wedding = events["Okafor–Byrne wedding"]
    with time_machine.travel(wedding.created_at + timedelta(days=7)):
        request_deposit(wedding)
        record_transfer(wedding, owner)
        send_invoice(wedding, owner, Invoice.Kind.DEPOSIT)
    with travel_to_day_after(events["Ashgrove Rowing Club supper"]):
        send_invoice(events["Ashgrove Rowing Club supper"], owner)

    request_deposit(events["Marlowe Gallery opening"])
    deliver_queued_emails()


def travel_to_day_after(event: Event) -> time_machine.travel:
    return time_machine.travel(event.service_at + timedelta(days=1))


def request_deposit(event: Event) -> Payment:
    return request_payment(business=event.business, event_id=event.id, kind=Payment.Kind.DEPOSIT)


def send_invoice(event: Event, owner: User, kind: str = Invoice.Kind.FINAL) -> Invoice:
    invoice = open_invoice(business=owner.business, event_id=event.id, kind=kind)
    deliver_document(invoice.document, user=owner)
    return invoice


def record_transfer(event: Event, owner: User) -> None:
    ledger = load_ledger(event)
    record_payment(
        user=owner,
        event_id=event.id,
        amount=ledger.requested_amount or ledger.balance,
        method=Payment.Method.TRANSFER,
        date=get_local_today(owner.business.time_zone),
    )


def seed_paid_invoice(event: Event, owner: User, credit_reason: str = "") -> None:
    with travel_to_day_after(event) as clock:
        invoice = send_invoice(event, owner)
        clock.shift(timedelta(days=6))
        if credit_reason:
            credit_note = create_credit_note(
                business=owner.business, invoice_id=invoice.id, reason=credit_reason, amount=Decimal(218)
            )
            deliver_document(credit_note.document, user=owner)
        record_transfer(event, owner)


def seed_card_deposit(event: Event) -> None:
    with time_machine.travel(event.created_at + timedelta(days=4, hours=1)) as clock:
        deposit = request_deposit(event)
        clock.shift(timedelta(days=3))
        pay_by_card(
            gateway=FakeCardGateway(),
            business=event.business,
            event_id=event.id,
            payment_id=deposit.id,
            shown_amount=deposit.amount,
            card=Card(number=APPROVED_CARD_NUMBER, expiry_month=12, expiry_year=2099, security_code="123"),
        )
