from tureen.events.tests.factories import EventDishFactory
from tureen.library.tests.factories import create_costed_recipe


def create_costed_dish(event, cost_per_portion, *, name="Short rib", **attributes):
    recipe = create_costed_recipe(event.business, cost_per_portion, name=name)
    return EventDishFactory(event=event, recipe=recipe, **attributes)
