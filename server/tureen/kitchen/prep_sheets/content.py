from dataclasses import dataclass
from datetime import date
from itertools import groupby

from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.translation import gettext as _

from tureen.accounts.models import Business
from tureen.core.formats import format_date_time, get_local_date
from tureen.guests.note_groups import group_alerts
from tureen.kitchen.briefings.documents import copy_event_panel
from tureen.kitchen.briefings.selectors import EventBriefing, build_briefings
from tureen.kitchen.prep.recipes import ScaledRecipe, build_scaled_recipes
from tureen.kitchen.prep.selectors import list_plan_tasks
from tureen.library.models import Station
from tureen.media.logos import build_logo_uri
from tureen.pdf.rendering import render_pdf


@dataclass(frozen=True)
class SheetRecipe(ScaledRecipe):
    has_dietary_alert: bool


@dataclass(frozen=True)
class PrepSheet:
    business: Business
    recipes: list[SheetRecipe]
    briefings: list[EventBriefing]


def build_prep_sheet(business: Business) -> PrepSheet:
    tasks = list_plan_tasks(business=business)
    events = sorted({task.event for task in tasks}, key=lambda event: event.service_at)
    briefings = build_briefings(events)
    matched_codes = {briefing.event.id: set(briefing.matched_allergens) for briefing in briefings}
    recipes = []
    for recipe in build_scaled_recipes(tasks, business):
        has_dietary_alert = not matched_codes[recipe.planned.task.event_id].isdisjoint(recipe.planned.dish.allergens)
        recipes.append(SheetRecipe(recipe.planned, recipe.lines, has_dietary_alert))
    return PrepSheet(business, recipes, briefings)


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
        "logo_uri": build_logo_uri(business),
        "days": [(start_date, list(day_recipes)) for start_date, day_recipes in groupby(recipes, get_start_date)],
        "event_notes": [
            (copy_event_panel(briefing.event), group_alerts(briefing.alerts)) for briefing in sheet.briefings
        ],
    }
    return render_pdf(render_to_string("kitchen/prep_sheet.html", context))
