"""Finds the stored figures that pending changes outdate.

Dependencies are resolved here and not in the triggers, because a trigger cannot see a dish or recipe line that
another transaction is adding.
"""

from uuid import UUID

from django.db.models import Q, QuerySet

from tureen.accounts.models import Business
from tureen.core.models import PendingChange
from tureen.events.models import Event, EventCharge, EventDish
from tureen.library.models import Recipe, RecipeLine
from tureen.profit.figures.derivation import BOOKED_STATUSES

Subject = PendingChange.Subject


def select_changed_ids(business: Business, *subjects: Subject) -> QuerySet[PendingChange, UUID]:
    changes = PendingChange.objects.filter(business_id=business.id, subject__in=subjects)
    return changes.values_list("subject_id", flat=True).distinct()


def find_changed_ids(business: Business, subject: Subject, model: type[Event | Recipe]) -> set[UUID]:
    """A change to the business counts as a change to all its rows of `model`."""
    changed_ids = set(select_changed_ids(business, subject, Subject.BUSINESS))
    if business.id in changed_ids:
        changed_ids.remove(business.id)
        changed_ids.update(model.objects.filter(business=business).values_list("id", flat=True))
    return changed_ids


def find_changed_event_ids(business: Business) -> set[UUID]:
    return find_changed_ids(business, Subject.EVENT, Event)


def find_outdated_recipe_ids(business: Business) -> set[UUID]:
    lines = RecipeLine.objects.filter(ingredient__in=select_changed_ids(business, Subject.INGREDIENT))
    recipe_ids = lines.order_by().values_list("recipe_id", flat=True).distinct()
    return find_changed_ids(business, Subject.RECIPE, Recipe).union(recipe_ids)


def find_booked_event_ids(recipe_ids: set[UUID]) -> set[UUID]:
    """Return the events whose food cost follows that of `recipe_ids`."""
    if not recipe_ids:
        return set()
    condition = Q(recipe__in=recipe_ids, event__status__in=BOOKED_STATUSES)
    return {
        event_id
        for model in (EventDish, EventCharge)
        for event_id in model.objects.filter(condition).order_by().values_list("event_id", flat=True).distinct()
    }


def find_outdated_event_ids(business: Business) -> set[UUID]:
    if not PendingChange.objects.filter(business_id=business.id).exists():
        return set()
    return find_changed_event_ids(business) | find_booked_event_ids(find_outdated_recipe_ids(business))
