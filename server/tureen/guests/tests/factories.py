import factory

from tureen.events.tests.factories import EventDishFactory, EventPartFactory
from tureen.guests.models import Guest
from tureen.library.tests.factories import create_costed_recipe


class GuestFactory(EventPartFactory):
    class Meta:
        model = Guest

    name = factory.Sequence(lambda index: f"Guest {index}")


def create_guests(event, count, **attributes):
    """Insert `count` guests with the same name in one query."""
    Guest.objects.bulk_create(
        Guest(business=event.business, event=event, name="TBC", **attributes) for _ in range(count)
    )


def add_dish(event, name, allergens=(), *, is_meal_choice=False, is_verified=True):
    """Add a new recipe with `allergens` to the menu of `event`, and return the recipe."""
    recipe = create_costed_recipe(event.business, name=name, allergens=allergens, is_verified=is_verified)
    EventDishFactory(event=event, recipe=recipe, is_meal_choice=is_meal_choice)
    return recipe
