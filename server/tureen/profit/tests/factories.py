from decimal import Decimal

from tureen.events.tests.factories import EventDishFactory
from tureen.library.tests.factories import RecipeFactory, RecipeLineFactory


def create_costed_recipe(business, cost_per_portion, *, allergens=(), **attributes):
    """`cost_per_portion=None` makes the recipe's cost incomplete."""
    recipe = RecipeFactory(business=business, yield_portions=1, **attributes)
    RecipeLineFactory(
        recipe=recipe,
        qty=Decimal(1),
        unit="kg",
        ingredient__unit_cost=cost_per_portion and Decimal(cost_per_portion),
        ingredient__allergens=list(allergens),
    )
    return recipe


def create_costed_dish(event, cost_per_portion, *, name="Short rib", **attributes):
    recipe = create_costed_recipe(event.business, cost_per_portion, name=name)
    return EventDishFactory(event=event, recipe=recipe, **attributes)
