from collections.abc import Callable
from functools import partial

from django.utils import translation
from django.utils.translation import gettext as _

from tureen.accounts.selectors import list_management_users
from tureen.billing.models import Payment
from tureen.core.formats import format_date, format_money
from tureen.documents.client_links import build_client_page_url
from tureen.events.selectors import get_contact_email
from tureen.mail.content import EmailContent, EmailLink
from tureen.mail.services import enqueue_email
from tureen.notifications.models import Notification
from tureen.notifications.services import notify_users


def email_payer(payment: Payment, build_content: Callable[[Payment], EmailContent]) -> None:
    event = payment.event
    if recipient := get_contact_email(event):
        with translation.override(event.client.language):
            enqueue_email(recipients=[recipient], content=build_content(payment), sender=event.business.email_sender)


def get_placeholders(payment: Payment) -> dict[str, str]:
    event, business = payment.event, payment.event.business
    return {"amount": format_money(payment.amount, business), "business": business.name, "event": event.title}


def build_request_email(payment: Payment) -> EmailContent:
    values = get_placeholders(payment)
    if payment.kind == Payment.Kind.DEPOSIT:
        subject = _("Deposit for %(event)s") % values
    else:
        subject = _("Balance for %(event)s") % values
    return EmailContent(
        subject=subject,
        heading=subject,
        paragraphs=[_("%(business)s has requested a payment of %(amount)s.") % values],
        details=[
            (_("Amount due"), values["amount"]),
            (_("Due date"), format_date(payment.date, payment.event.business)),
        ],
        link=EmailLink(label=_("View and pay"), url=build_client_page_url(payment.event)),
        footnote=_("You are never charged automatically."),
    )


def build_receipt_email(payment: Payment) -> EmailContent:
    values = get_placeholders(payment)
    return EmailContent(
        subject=_("Your payment to %(business)s") % values,
        heading=_("Payment received"),
        paragraphs=[_("Thank you. We’ve received %(amount)s for %(event)s.") % values],
        details=[
            (_("Date"), format_date(payment.date, payment.event.business)),
            (_("Reference"), payment.provider_ref),
        ],
        link=EmailLink(label=_("View your event"), url=build_client_page_url(payment.event)),
    )


def build_notification(payment: Payment, *, is_event_confirmed: bool) -> EmailContent:
    heading = _("Deposit paid, event confirmed") if is_event_confirmed else _("Payment received")
    paragraph = _("%(amount)s was paid for %(event)s.") % get_placeholders(payment)
    return EmailContent(subject=f"{heading} · {payment.event.title}", heading=heading, paragraphs=[paragraph])


def notify_payment_received(payment: Payment, *, is_event_confirmed: bool) -> None:
    business = payment.event.business
    notify_users(
        business=business,
        users=list_management_users(business=business),
        kind=Notification.Kind.PAYMENT_RECEIVED,
        target_id=payment.event_id,
        build_content=partial(build_notification, payment, is_event_confirmed=is_event_confirmed),
        should_email=payment.method == Payment.Method.CARD,
    )
