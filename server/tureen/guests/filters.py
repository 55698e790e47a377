from django.db.models import Exists, OuterRef, QuerySet
from django_filters import rest_framework as filters

from tureen.events.models import EventDish
from tureen.guests.models import Guest


class GuestFilterSet(filters.FilterSet):  # type: ignore[misc]
    event_id = filters.UUIDFilter()
    rsvp = filters.ChoiceFilter(choices=Guest.Rsvp.choices)
    meal_recipe_id = filters.UUIDFilter()
    has_note = filters.BooleanFilter(method="filter_by_note")
    has_meal = filters.BooleanFilter(method="filter_by_meal")

    def filter_by_note(self, guests: QuerySet[Guest], name: str, value: bool) -> QuerySet[Guest]:
        return guests.exclude(dietary="") if value else guests.filter(dietary="")

    def filter_by_meal(self, guests: QuerySet[Guest], name: str, value: bool) -> QuerySet[Guest]:
        """A dish that has left the meal choice does not count as a meal."""
        meals = EventDish.objects.filter(event=OuterRef("event"), recipe=OuterRef("meal_recipe"), is_meal_choice=True)
        return guests.filter(Exists(meals) if value else ~Exists(meals))
