"""Finds the stored figures that pending changes outdate.

Dependencies are resolved here and not in the triggers, because a trigger cannot see a dish or recipe line that
another transaction is adding.
"""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from tureen.accounts.models import Business
from tureen.core.models import PendingChange
from tureen.events.models import Event, EventCharge, EventDish
from tureen.library.models import Recipe, RecipeLine
from tureen.profit.figures.derivation import BOOKED_STATUSES

Subject = PendingChange.Subject


class OutdatedIds(NamedTuple):
    recipe_ids: set[UUID]
    event_ids: set[UUID]


def find_outdated_ids(business: Business) -> OutdatedIds:
    changed_ids: defaultdict[str, set[UUID]] = defaultdict(set)
    changes = PendingChange.objects.filter(business_id=business.id).distinct()
    for subject, subject_id in changes.values_list("subject", "subject_id"):
        changed_ids[subject].add(subject_id)
    recipe_ids, event_ids = changed_ids[Subject.RECIPE], changed_ids[Subject.EVENT]
    if ingredient_ids := changed_ids[Subject.INGREDIENT]:
        recipe_ids.update(RecipeLine.objects.filter(ingredient__in=ingredient_ids).values_list("recipe_id", flat=True))
    if recipe_ids:
        for model in (EventDish, EventCharge):
            rows = model.objects.filter(recipe__in=recipe_ids, event__status__in=BOOKED_STATUSES).order_by()
            event_ids.update(rows.values_list("event_id", flat=True))
    if changed_ids[Subject.BUSINESS]:
        recipe_ids.update(Recipe.objects.filter(business=business).values_list("id", flat=True))
        event_ids.update(Event.objects.filter(business=business).values_list("id", flat=True))
    return OutdatedIds(recipe_ids, event_ids)
