from functools import partial
from typing import Any

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _

from tureen.accounts.selectors import list_management_users
from tureen.documents.delivery import describe_delivery_error
from tureen.documents.models import DeliveryState
from tureen.inventory.models import PurchaseOrder, SupplierContact
from tureen.inventory.purchasing.content import build_order_email, render_order_pdf
from tureen.inventory.purchasing.drafts import discard_pdf, require_editable
from tureen.inventory.purchasing.selectors import lock_order
from tureen.mail.content import EmailContent
from tureen.mail.models import OutgoingEmail
from tureen.mail.services import enqueue_email
from tureen.notifications.models import Notification
from tureen.notifications.services import notify_users

Status = PurchaseOrder.Status


@transaction.atomic
def send_order(*, order: PurchaseOrder, recipient: str, note: str = "", is_resend: bool = False) -> None:
    """Queue one attempt to email `order`. It becomes sent in `record_order_delivery`.

    A sent order requires `is_resend`, and keeps its PDF and note.
    """
    order = lock_order(order)
    can_resend = order.status == Status.SENT and order.delivery_state != DeliveryState.SENDING
    if not (is_resend and can_resend):
        require_editable(order)
        discard_pdf(order)
        order.note = note
        order.pdf.save(f"{order.id}.pdf", ContentFile(render_order_pdf(order)), save=False)
    with translation.override(order.business.locale):
        order.email = enqueue_email(
            recipients=[recipient], content=build_order_email(order), sender=order.business.email_sender, max_attempts=1
        )
    order.recipient = recipient
    order.save()


def record_order_delivery(*, email: OutgoingEmail, **kwargs: Any) -> None:
    """Receive `email_finished`."""
    order = PurchaseOrder.objects.select_for_update(no_key=True).filter(email=email).first()
    if order is None:
        return
    if email.status == OutgoingEmail.Status.SENT:
        mark_sent(order, email)
        return
    notify_users(
        business=order.business,
        users=list_management_users(business=order.business),
        kind=Notification.Kind.ORDER_SEND_FAILED,
        target_id=order.id,
        build_content=partial(build_failure_notification, order, email),
        should_email=False,
    )


def build_failure_notification(order: PurchaseOrder, email: OutgoingEmail) -> EmailContent:
    values = {"number": order.number, "supplier": order.supplier or order.recipient}
    if email.status == OutgoingEmail.Status.UNKNOWN:
        heading = _("May have been sent: %(number)s, %(supplier)s") % values
    else:
        heading = _("Not sent: %(number)s, %(supplier)s") % values
    return EmailContent(subject=heading, heading=heading, paragraphs=[describe_delivery_error(email)])


def mark_sent(order: PurchaseOrder, email: OutgoingEmail) -> None:
    order.sent_at = email.finished_at
    if order.status == Status.DRAFT:
        order.status = Status.SENT
    order.save(update_fields=["sent_at", "status"])
    if order.supplier:
        SupplierContact.objects.update_or_create(
            business_id=order.business_id, supplier=order.supplier, defaults={"email": order.recipient}
        )
