from dataclasses import asdict
from uuid import UUID

from django.db import transaction

from tureen.accounts.models import Business
from tureen.core.models import PendingChange
from tureen.events.models import Event
from tureen.library.models import Recipe, StoredCosting
from tureen.library.selectors import derive_recipe_costings
from tureen.profit.figures.changes import find_outdated_event_ids, find_outdated_recipe_ids
from tureen.profit.figures.derivation import derive_event_figures
from tureen.profit.models import EventFigures

BATCH_SIZE = 1000


@transaction.atomic
def store_figures(business: Business) -> None:
    """Replace the outdated recipe costings and event figures of `business`.

    A change that commits meanwhile stays pending. The row locks make a concurrent call wait.
    """
    changes = PendingChange.objects.filter(business_id=business.id)
    locked_ids = list(changes.select_for_update().order_by("id").values_list("id", flat=True))
    if not locked_ids:
        return
    business.refresh_from_db()  # A locked change may be to its currency or time zone.
    recipe_ids, event_ids = find_outdated_recipe_ids(business), find_outdated_event_ids(business)
    changes.filter(id__in=locked_ids).delete()
    replace_recipe_costings(business, recipe_ids)
    replace_event_figures(business, event_ids)


def replace_recipe_costings(business: Business, recipe_ids: set[UUID]) -> None:
    costings = derive_recipe_costings(Recipe.objects.filter(id__in=recipe_ids).only("business_id", "yield_portions"))
    rows = [
        StoredCosting(recipe_id=recipe_id, business_id=business.id, **asdict(costing))
        for recipe_id, costing in costings.items()
    ]
    StoredCosting.objects.filter(recipe_id__in=recipe_ids).delete()
    StoredCosting.objects.bulk_create(rows, batch_size=BATCH_SIZE)


def replace_event_figures(business: Business, event_ids: set[UUID]) -> None:
    rows = derive_event_figures(business, Event.objects.filter(id__in=event_ids))
    EventFigures.objects.filter(event_id__in=event_ids).delete()
    EventFigures.objects.bulk_create(rows, batch_size=BATCH_SIZE)
