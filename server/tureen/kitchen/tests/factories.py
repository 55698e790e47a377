from tureen.events.tests.factories import EventDishFactory, EventFactory, EventPartFactory
from tureen.kitchen.models import RunSheetItem
from tureen.kitchen.planning import sync_prep_tasks
from tureen.library.tests.factories import RecipeFactory, RecipeLineFactory


class RunSheetItemFactory(EventPartFactory):
    class Meta:
        model = RunSheetItem

    title = "Load the van"
    offset_min = -120


def create_prep_task(event, *, is_meal_choice=False, allergens=(), **recipe_attributes):
    """Add a dish to `event` and return its task. The recipe uses 500 g of one ingredient for 10 portions."""
    recipe = RecipeFactory(business=event.business, **recipe_attributes)
    RecipeLineFactory(recipe=recipe, ingredient__allergens=list(allergens))
    EventDishFactory(event=event, recipe=recipe, is_meal_choice=is_meal_choice)
    sync_prep_tasks(event=event)
    return event.prep_tasks.get(recipe=recipe)


def create_user_prep_task(user):
    return create_prep_task(EventFactory(business=user.business))
