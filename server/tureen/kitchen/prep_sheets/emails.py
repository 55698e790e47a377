from collections.abc import Iterable
from typing import Any
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _

from tureen.accounts.models import Business, User
from tureen.accounts.sequences import allocate_number
from tureen.core.files import PDF_CONTENT_TYPE, delete_file_on_commit
from tureen.core.formats import format_date_time, format_weekday_date
from tureen.core.local_time import get_local_today
from tureen.kitchen.prep_sheets.calendar_file import build_calendar_entries, render_calendar_file
from tureen.kitchen.prep_sheets.content import PrepSheet, build_prep_sheet, render_prep_sheet
from tureen.kitchen.prep_sheets.sent_entries import list_cancelled_entries, record_sent_entries
from tureen.mail.content import EmailAttachment, EmailContent
from tureen.mail.models import OutgoingEmail
from tureen.mail.services import enqueue_email

STORAGE_PREFIX = "prep-sheets/"
PDF_FILE_NAME = "prep-sheet.pdf"
CALENDAR_FILE_NAME = "prep-plan.ics"


@transaction.atomic
def email_prep_sheet(*, business: Business, users: Iterable[User]) -> None:
    """Queue one email for each of `users`, with the PDF and the calendar file in that user's language."""
    # The counter stays locked until the commit, so a higher sequence never carries older data.
    sequence = allocate_number(business=business, series="calendar")
    sheet = build_prep_sheet(business)
    pdfs_by_language: dict[str, bytes] = {}
    for user in users:
        with translation.override(user.locale):
            if user.locale not in pdfs_by_language:
                pdfs_by_language[user.locale] = render_prep_sheet(sheet)
            entries = build_calendar_entries(sheet)
            record_sent_entries(user=user, entries=entries)
            entries += list_cancelled_entries(user=user, current_entries=entries)
            calendar_file = render_calendar_file(entries, sequence=sequence)
            attachments = [
                store_attachment(PDF_FILE_NAME, PDF_CONTENT_TYPE, pdfs_by_language[user.locale]),
                store_attachment(CALENDAR_FILE_NAME, "text/calendar", calendar_file),
            ]
            content = build_email(sheet, attachments)
            enqueue_email(recipients=[user.email], content=content, sender=business.email_sender)


def build_email(sheet: PrepSheet, attachments: list[EmailAttachment]) -> EmailContent:
    business = sheet.business
    heading = _("Prep plan for the week from %(date)s") % {
        "date": format_weekday_date(get_local_today(business.time_zone), business)
    }
    return EmailContent(
        subject=heading,
        heading=heading,
        paragraphs=[
            _("The attached prep sheet lists every task by day and station, with quantities and dietary notes."),
            _("Open the calendar file to add the tasks to your calendar, or to update the ones you added before."),
        ],
        details=[
            (briefing.event.title, format_date_time(briefing.event.service_at, business))
            for briefing in sheet.briefings
        ],
        attachments=attachments,
    )


def store_attachment(file_name: str, content_type: str, content: bytes) -> EmailAttachment:
    storage_name = default_storage.save(f"{STORAGE_PREFIX}{uuid4()}-{file_name}", ContentFile(content))
    return EmailAttachment(file_name=file_name, content_type=content_type, storage_name=storage_name)


def delete_stored_attachments(*, email: OutgoingEmail, **kwargs: Any) -> None:
    """Receive `email_finished`. Each prep sheet email has its own copy of the files, which nothing else reads."""
    for attachment in email.attachments:
        if attachment["storage_name"].startswith(STORAGE_PREFIX):
            delete_file_on_commit(attachment["storage_name"])
