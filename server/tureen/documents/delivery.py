"""Applies the outcome of a document's email."""

from functools import partial
from typing import Any

from django.utils.translation import gettext as _

from tureen.accounts.selectors import list_management_users
from tureen.documents.content import unfreeze_document
from tureen.documents.drafts import lock_document, open_document
from tureen.documents.models import DeliveryState, Document
from tureen.documents.types import DOCUMENT_TYPES
from tureen.events.models import Event
from tureen.events.status import advance_status
from tureen.mail.content import EmailContent
from tureen.mail.models import OutgoingEmail
from tureen.notifications.models import Notification
from tureen.notifications.services import notify_users


def record_delivery(*, email: OutgoingEmail, **kwargs: Any) -> None:
    """Receive `email_finished`."""
    document = Document.objects.select_related("business").filter(email=email).first()
    if document is None:
        return
    document = lock_document(business=document.business, document_id=document.id)
    if email.status == OutgoingEmail.Status.SENT:
        mark_sent(document, email)
        return
    if email.status == OutgoingEmail.Status.UNKNOWN:
        document.may_have_been_sent = True
        document.save(update_fields=["may_have_been_sent"])
    elif not document.is_released and not DOCUMENT_TYPES[document.kind].is_frozen_after_failed_send():
        unfreeze_document(document)
    notify_users(
        business=document.business,
        users=[document.sent_by] if document.sent_by else list_management_users(business=document.business),
        kind=Notification.Kind.SEND_FAILED,
        target_id=document.event_id,
        build_content=partial(build_failure_notification, document),
        should_email=False,
    )


def mark_sent(document: Document, email: OutgoingEmail) -> None:
    document.sent_at = email.finished_at
    if document.status == Document.Status.DRAFT:
        document.status = Document.Status.SENT
    document.save(update_fields=["sent_at", "status"])
    if document.kind in Document.QUOTE_KINDS:
        advance_status(event=document.event, status=Event.Status.QUOTED, user=document.sent_by)
    if document.kind == Document.Kind.PROPOSAL:  # The app can queue an offline send only of an existing draft.
        open_document(business=document.business, event_id=document.event_id, kind=Document.Kind.CONTRACT)


def describe_delivery_error(email: OutgoingEmail | None) -> str:
    """Return the user-facing reason why `email` was not sent, or an empty string."""
    if email and email.status == OutgoingEmail.Status.UNKNOWN:
        return _("The connection to the mail server was lost. Ask a recipient whether it arrived before you resend.")
    if email is None or email.status != OutgoingEmail.Status.FAILED:
        return ""
    if email.refused_recipient:
        message = _("The mail server refused %(address)s. Check the address and try again.")
        return message % {"address": email.refused_recipient}
    return _("The mail server couldn’t be reached or refused the email. Try again.")


def build_failure_notification(document: Document) -> EmailContent:
    values = {"document": document.get_kind_display(), "event": document.event.title}
    if document.delivery_state == DeliveryState.UNKNOWN:
        heading = _("May have been sent: %(document)s, %(event)s") % values
    else:
        heading = _("Not sent: %(document)s, %(event)s") % values
    return EmailContent(subject=heading, heading=heading, paragraphs=[describe_delivery_error(document.email)])
