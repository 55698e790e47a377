import factory

from tureen.events.tests.factories import EventDishFactory, EventPartFactory
from tureen.guests.models import Guest
from tureen.library.tests.factories import IngredientFactory, RecipeFactory, RecipeLineFactory


class GuestFactory(EventPartFactory):
    class Meta:
        model = Guest

    name = factory.Sequence(lambda index: f"Guest {index}")


def create_recipe_with_allergens(business, name, allergens=(), *, is_verified=True):
    recipe = RecipeFactory(business=business, name=name)
    ingredient = IngredientFactory(business=business, allergens=list(allergens), allergens_verified=is_verified)
    RecipeLineFactory(recipe=recipe, ingredient=ingredient)
    return recipe


def add_dish(event, name, allergens=(), *, is_meal_choice=False, is_verified=True):
    """Add a new recipe with `allergens` to the menu of `event`, and return the recipe."""
    recipe = create_recipe_with_allergens(event.business, name, allergens, is_verified=is_verified)
    EventDishFactory(event=event, recipe=recipe, is_meal_choice=is_meal_choice)
    return recipe
