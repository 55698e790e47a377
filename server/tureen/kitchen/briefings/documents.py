"""The banquet event order and the run sheet."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from types import SimpleNamespace
from typing import Any, NamedTuple

from django.template.loader import render_to_string
from django.utils.text import slugify
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from django_stubs_ext import StrPromise

from tureen.core.formats import format_date, format_date_time, format_number
from tureen.core.text import omit_empty_values
from tureen.documents.content_versions import EVENT_FIELDS, LETTERHEAD_FIELDS, copy_attributes
from tureen.documents.models import Document
from tureen.documents.types import DocumentType
from tureen.events.models import Event
from tureen.events.status import UNCONFIRMED_STATUSES
from tureen.guests.note_groups import group_alerts
from tureen.kitchen.briefings.selectors import EventBriefing, build_briefing
from tureen.mail.content import EmailContent
from tureen.media.logos import build_logo_uri
from tureen.staffing.selectors import list_event_crew, list_event_shifts


class TimelineStep(NamedTuple):
    start_at: datetime
    title: str
    is_service: bool = False


def build_timeline(briefing: EventBriefing) -> list[TimelineStep]:
    service = TimelineStep(briefing.event.service_at, "", is_service=True)
    steps = [TimelineStep(item.start_at, item.title) for item in briefing.run_sheet_items]
    return sorted([service, *steps], key=lambda step: step.start_at)


def copy_event_panel(event: Event) -> SimpleNamespace:
    """Return the values of `kitchen/parts/event_panel.html`."""
    is_unconfirmed, is_cancelled = event.status in UNCONFIRMED_STATUSES, event.status == Event.Status.CANCELLED
    return copy_attributes(event, *EVENT_FIELDS, is_unconfirmed=is_unconfirmed, is_cancelled=is_cancelled)


def build_common_content(briefing: EventBriefing) -> dict[str, Any]:
    event = briefing.event
    return {
        "business": copy_attributes(event.business, *LETTERHEAD_FIELDS),
        "event": copy_event_panel(event),
        "note_groups": group_alerts(briefing.alerts),
        "timeline": build_timeline(briefing),
        "shifts": [
            copy_attributes(shift, "duty", "start", "end", user_name=shift.user.name if shift.user else None)
            for shift in list_event_shifts(event)
        ],
    }


def build_beo_content(briefing: EventBriefing) -> dict[str, Any]:
    return {
        **build_common_content(briefing),
        "client_name": briefing.event.client.name,
        "location_name": briefing.event.location.name,
        "package_name": briefing.event.package_name,
        "dishes": [
            copy_attributes(
                dish,
                "course_name",
                "allergens",
                "allergens_verified",
                name=dish.recipe.name,
                portions=copy_attributes(dish.portions, "projected", "chosen_count", "undecided_count"),
            )
            for dish in briefing.dishes
        ],
    }


def build_run_sheet_content(briefing: EventBriefing) -> dict[str, Any]:
    unverified_dish_names = [dish.recipe.name for dish in briefing.dishes if not dish.allergens_verified]
    return {**build_common_content(briefing), "unverified_dish_names": unverified_dish_names}


@dataclass(frozen=True)
class CrewDocumentType(DocumentType):
    title: StrPromise
    template_name: str
    build_content: Callable[[EventBriefing], dict[str, Any]]

    def get_language(self, document: Document) -> str:
        return document.event.business.locale

    def get_default_recipients(self, document: Document) -> list[str]:
        return [user.email for user in list_event_crew(document.event)]

    def get_file_name(self, document: Document) -> str:
        return self.get_event_file_name(document.event)

    def get_event_file_name(self, event: Event) -> str:
        return slugify(f"{self.title} {event.title}", allow_unicode=True)[:60] + ".pdf"

    def load_content(self, document: Document) -> dict[str, Any]:
        return self.build_content(build_briefing(document.event))

    def render_html(self, document: Document) -> str:
        return self.render_event_html(document.event)

    def render_event_html(self, event: Event) -> str:
        context = {
            "title": self.title,
            "reference": format_date(event.service_at, event.business),
            "logo_uri": build_logo_uri(event.business),
            **self.build_content(build_briefing(event)),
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


BEO_TYPE = CrewDocumentType(gettext_lazy("Banquet event order"), "kitchen/beo.html", build_beo_content)
RUN_SHEET_TYPE = CrewDocumentType(gettext_lazy("Run sheet"), "kitchen/run_sheet.html", build_run_sheet_content)
