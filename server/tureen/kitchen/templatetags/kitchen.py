from datetime import datetime

from django import template
from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from tureen.core.formats import Region, format_number, format_weekday_date, get_local_date
from tureen.events.models import Event
from tureen.events.status import UNCONFIRMED_STATUSES
from tureen.kitchen.prep_sheets.content import SheetRecipe
from tureen.library.units import Unit

register = template.Library()


@register.filter(name="unit_label")
def get_unit_label(unit: str) -> str:
    return str(Unit(unit).label)


@register.filter(name="task_badges")
def list_task_badges(recipe: SheetRecipe, region: Region) -> list[tuple[str, str]]:
    """Return the CSS class and the label of each badge."""
    task, missing_portions = recipe.planned.task, recipe.planned.missing_portions
    badges = []
    if task.overnight:
        badges.append(("overnight", _("Overnight")))
    if recipe.has_dietary_alert:
        badges.append(("risk", _("Dietary alert")))
    if task.event.status in UNCONFIRMED_STATUSES:
        badges.append(("", _("Not confirmed")))
    if missing_portions:
        badges.append(("", _("%(portions)s more needed") % {"portions": format_number(missing_portions, region)}))
    elif task.done:
        badges.append(("done", pgettext("prep task", "Done")))
    return badges


@register.simple_tag(name="date_unless_service_day")
def format_date_unless_service_day(instant: datetime, event: Event, region: Region) -> str:
    is_service_day = get_local_date(instant, region) == get_local_date(event.service_at, region)
    return "" if is_service_day else format_weekday_date(instant, region)
