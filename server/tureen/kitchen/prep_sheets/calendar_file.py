"""The iCalendar file. A calendar replaces an entry when the same UID arrives with a higher SEQUENCE."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.conf import settings
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from tureen.accounts.models import Business
from tureen.core.formats import format_date_time, format_number
from tureen.events.models import Event
from tureen.events.status import UNCONFIRMED_STATUSES
from tureen.kitchen.prep.selectors import PlannedTask
from tureen.kitchen.prep_sheets.content import PrepSheet
from tureen.library.allergens import format_allergens

SERVICE_DURATION = timedelta(hours=2)


class CalendarEntry(NamedTuple):
    uid: UUID
    status: str
    summary: str
    description_lines: list[str]
    start_at: datetime
    duration: timedelta
    location: str = ""


def get_entry_status(event: Event) -> str:
    return "TENTATIVE" if event.status in UNCONFIRMED_STATUSES else "CONFIRMED"


def build_task_entry(planned: PlannedTask, business: Business) -> CalendarEntry:
    task, dish = planned.task, planned.dish
    portions = ngettext("%(count)s portion", "%(count)s portions", dish.portions.projected) % {
        "count": format_number(dish.portions.projected, business)
    }
    description_lines = [f"{task.event.title} · {format_date_time(task.event.service_at, business)}"]
    if task.overnight:
        description_lines.append(_("Overnight"))
    if dish.allergens:
        description_lines.append(_("Contains: %(allergens)s") % {"allergens": format_allergens(dish.allergens)})
    if not dish.allergens_verified:
        description_lines.append(_("Allergens not verified"))
    summary = f"{dish.recipe.name} · {portions} · {task.get_station_display()}"
    duration = timedelta(minutes=max(task.duration_min, 1))  # RFC 5545 requires the end to follow the start.
    return CalendarEntry(task.id, get_entry_status(task.event), summary, description_lines, task.start_at, duration)


def build_service_entry(event: Event, business: Business) -> CalendarEntry:
    guests = ngettext("%(count)s guest", "%(count)s guests", event.headcount) % {
        "count": format_number(event.headcount, business)
    }
    summary = f"{event.title} · {guests}"
    return CalendarEntry(
        event.id,
        get_entry_status(event),
        summary,
        [event.dietary_notes],
        event.service_at,
        SERVICE_DURATION,
        event.venue,
    )


def build_calendar_entries(sheet: PrepSheet) -> list[CalendarEntry]:
    return [
        *(build_task_entry(recipe.planned, sheet.business) for recipe in sheet.recipes),
        *(build_service_entry(briefing.event, sheet.business) for briefing in sheet.briefings),
    ]


def render_calendar_file(entries: list[CalendarEntry], *, sequence: int) -> bytes:
    """`sequence` must be higher than that of every earlier file."""
    import icalendar

    calendar = icalendar.Calendar({"VERSION": "2.0", "PRODID": "-//Tureen//Prep plan//EN", "METHOD": "PUBLISH"})
    for entry in entries:
        component = icalendar.Event()
        component.add("uid", str(entry.uid))
        component.add("sequence", sequence)
        component.add("dtstamp", timezone.now())
        component.add("organizer", f"mailto:{settings.DEFAULT_FROM_EMAIL}")
        component.add("dtstart", entry.start_at.astimezone(UTC))
        component.add("dtend", entry.start_at.astimezone(UTC) + entry.duration)
        component.add("summary", entry.summary)
        component.add("description", "\n".join(entry.description_lines))
        component.add("location", entry.location)
        component.add("status", entry.status)
        calendar.add_component(component)
    return bytes(calendar.to_ical())
