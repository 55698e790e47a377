from dataclasses import dataclass
from datetime import date
from functools import partial
from itertools import groupby

from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.translation import gettext as _

from tureen.accounts.models import Business
from tureen.core.formats import format_date_time, get_local_date
from tureen.kitchen.briefings.selectors import EventBriefing, build_briefings
from tureen.kitchen.prep.recipes import ScaledRecipe, build_scaled_recipes
from tureen.kitchen.prep.selectors import list_planned_tasks
from tureen.library.models import Station
from tureen.media.services import build_data_uri
from tureen.pdf.rendering import render_pdf_parts

MAX_TASKS_PER_PART = 30
MAX_EVENTS_PER_PART = 5


@dataclass(frozen=True)
class PrepSheet:
    business: Business
    recipes: list[ScaledRecipe]
    briefings: list[EventBriefing]


def build_prep_sheet(business: Business) -> PrepSheet:
    planned_tasks = list_planned_tasks(business=business)
    events = sorted({planned.task.event for planned in planned_tasks}, key=lambda event: event.service_at)
    return PrepSheet(business, build_scaled_recipes(planned_tasks), build_briefings(events))


def render_prep_sheet(sheet: PrepSheet) -> bytes:
    """Render the PDF in the active language: the tasks by day and station, then each event's dietary notes."""
    business = sheet.business

    def get_start_date(recipe: ScaledRecipe) -> date:
        return get_local_date(recipe.planned.task.start_at, business)

    recipes = sorted(
        sheet.recipes, key=lambda recipe: (get_start_date(recipe), Station.values.index(recipe.planned.task.station))
    )
    context = {
        "title": _("Prep sheet"),
        "reference": format_date_time(timezone.now(), business),
        "business": business,
        "logo_uri": build_data_uri(business.logo),
    }
    parts = split_sheet(recipes, sheet.briefings)

    def render_html(recipes: list[ScaledRecipe], briefings: list[EventBriefing], first_page_number: int) -> str:
        part_context = {
            "days": [(start_date, list(day_recipes)) for start_date, day_recipes in groupby(recipes, get_start_date)],
            "briefings": briefings,
            "is_split": len(parts) > 1,
            "first_page_number": first_page_number,
        }
        return render_to_string("kitchen/prep_sheet.html", context | part_context)

    return render_pdf_parts([partial(render_html, *part) for part in parts])


def split_sheet(
    recipes: list[ScaledRecipe], briefings: list[EventBriefing]
) -> list[tuple[list[ScaledRecipe], list[EventBriefing]]]:
    if len(recipes) > MAX_TASKS_PER_PART:
        return [(recipes[:MAX_TASKS_PER_PART], []), *split_sheet(recipes[MAX_TASKS_PER_PART:], briefings)]
    if len(briefings) > MAX_EVENTS_PER_PART:
        return [(recipes, briefings[:MAX_EVENTS_PER_PART]), *split_sheet([], briefings[MAX_EVENTS_PER_PART:])]
    return [(recipes, briefings)]
