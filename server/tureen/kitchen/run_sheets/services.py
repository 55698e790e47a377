from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.events.status import lock_event
from tureen.kitchen.models import RunSheetItem

MAX_ITEMS_PER_EVENT = 100
STARTER_TITLES_BY_OFFSET_MIN = {
    -150: gettext_lazy("Check temperatures and load the van"),
    -90: gettext_lazy("Arrive and set up"),
    -30: gettext_lazy("Brief the team on the menu and allergies"),
    -10: gettext_lazy("Final taste and temperature check"),
    120: gettext_lazy("Clear down"),
    180: gettext_lazy("Return and unload"),
}


@transaction.atomic
def create_run_sheet_item(*, business: Business, event_id: UUID, title: str, offset_min: int) -> RunSheetItem:
    event = lock_event(business=business, event_id=event_id)
    if event.run_sheet_items.count() >= MAX_ITEMS_PER_EVENT:
        raise ValidationError(_("A run sheet can have at most %(limit)d steps.") % {"limit": MAX_ITEMS_PER_EVENT})
    return event.run_sheet_items.create(business=business, title=title, offset_min=offset_min)


@transaction.atomic
def add_starter_items(*, business: Business, event_id: UUID) -> None:
    """Fill an empty run sheet with the usual steps, in the business's language. Leave any other unchanged."""
    event = lock_event(business=business, event_id=event_id)
    if event.run_sheet_items.exists():
        return
    with translation.override(business.locale):
        RunSheetItem.objects.bulk_create(
            RunSheetItem(business=business, event=event, title=str(title), offset_min=offset_min)
            for offset_min, title in STARTER_TITLES_BY_OFFSET_MIN.items()
        )
