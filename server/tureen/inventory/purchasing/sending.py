from typing import Any

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import translation

from tureen.documents.models import DeliveryState
from tureen.inventory.models import PurchaseOrder, SupplierContact
from tureen.inventory.purchasing.content import build_order_email, render_order_pdf
from tureen.inventory.purchasing.drafts import discard_pdf, require_editable
from tureen.inventory.purchasing.selectors import lock_order
from tureen.mail.models import OutgoingEmail
from tureen.mail.services import enqueue_email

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
    """Receive `email_finished`. An accepted email marks its order as sent and stores the supplier's address."""
    if email.status != OutgoingEmail.Status.SENT:
        return
    order = PurchaseOrder.objects.select_for_update(no_key=True).filter(email=email).first()
    if order is None:
        return
    order.sent_at = email.finished_at
    if order.status == Status.DRAFT:
        order.status = Status.SENT
    order.save(update_fields=["sent_at", "status"])
    if order.supplier:
        SupplierContact.objects.update_or_create(
            business_id=order.business_id, supplier=order.supplier, defaults={"email": order.recipient}
        )
