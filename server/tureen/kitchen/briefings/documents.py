"""The banquet event order and the run sheet."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from django.template.loader import render_to_string
from django.utils.text import slugify
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, pgettext
from django_stubs_ext import StrPromise

from tureen.core.formats import format_date, format_date_time, format_number
from tureen.core.text import omit_empty_values
from tureen.documents.models import Document
from tureen.documents.types import DocumentType
from tureen.events.models import Event
from tureen.kitchen.briefings.selectors import EventBriefing, build_briefing
from tureen.mail.content import EmailContent
from tureen.media.services import build_data_uri
from tureen.staffing.selectors import list_event_crew, list_event_shifts


class TimelineStep(NamedTuple):
    start_at: datetime
    title: str
    is_service: bool = False


def build_timeline(briefing: EventBriefing) -> list[TimelineStep]:
    service = TimelineStep(briefing.event.service_at, pgettext("food is served", "Service"), is_service=True)
    steps = [TimelineStep(item.start_at, item.title) for item in briefing.run_sheet_items]
    return sorted([service, *steps], key=lambda step: step.start_at)


@dataclass(frozen=True)
class CrewDocumentType(DocumentType):
    title: StrPromise
    template_name: str

    def get_language(self, document: Document) -> str:
        return document.event.business.locale

    def get_default_recipients(self, document: Document) -> list[str]:
        return [user.email for user in list_event_crew(document.event)]

    def get_file_name(self, document: Document) -> str:
        return self.get_event_file_name(document.event)

    def get_event_file_name(self, event: Event) -> str:
        return slugify(f"{self.title} {event.title}", allow_unicode=True)[:60] + ".pdf"

    def render_html(self, document: Document) -> str:
        return self.render_event_html(document.event)

    def render_event_html(self, event: Event) -> str:
        briefing = build_briefing(event)
        context = {
            "title": self.title,
            "reference": format_date(event.service_at, event.business),
            "business": event.business,
            "logo_uri": build_data_uri(event.business.logo),
            "event": event,
            "briefing": briefing,
            "timeline": build_timeline(briefing),
            "shifts": list_event_shifts(event),
        }
        return render_to_string(self.template_name, context)

    def build_email(self, document: Document) -> EmailContent:
        event = document.event
        details = [
            (_("Service time"), format_date_time(event.service_at, event.business)),
            (_("Venue"), event.venue),
            (_("Guests"), format_number(event.headcount, event.business)),
        ]
        heading = f"{self.title} · {event.title}"
        return EmailContent(
            subject=heading,
            heading=heading,
            paragraphs=[_("Please read the attached document before the event. It replaces any earlier version.")],
            details=omit_empty_values(details),
        )


BEO_TYPE = CrewDocumentType(gettext_lazy("Banquet event order"), "kitchen/beo.html")
RUN_SHEET_TYPE = CrewDocumentType(gettext_lazy("Run sheet"), "kitchen/run_sheet.html")
