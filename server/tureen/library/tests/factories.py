from decimal import Decimal

import factory

from tureen.accounts.tests.factories import BusinessOwnedFactory, create_in_same_business
from tureen.library.models import Course, CourseDish, Ingredient, Package, Recipe, RecipeLine


class IngredientFactory(BusinessOwnedFactory):
    class Meta:
        model = Ingredient

    name = factory.Sequence(lambda index: f"Ingredient {index}")
    unit = "kg"
    unit_cost = Decimal(2)
    allergens_verified = True


class RecipeFactory(BusinessOwnedFactory):
    class Meta:
        model = Recipe

    name = factory.Sequence(lambda index: f"Recipe {index}")
    yield_portions = 10


class RecipeLineFactory(factory.django.DjangoModelFactory):
    """Requires `recipe`."""

    class Meta:
        model = RecipeLine

    business = factory.SelfAttribute("recipe.business")
    ingredient = create_in_same_business(IngredientFactory)
    qty = Decimal(500)
    unit = "g"
    position = factory.Sequence(int)


class PackageFactory(BusinessOwnedFactory):
    class Meta:
        model = Package

    name = "Winter Table"
    price_per_head = Decimal(58)
    published = True


class CourseFactory(factory.django.DjangoModelFactory):
    """Requires `package`."""

    class Meta:
        model = Course

    business = factory.SelfAttribute("package.business")
    name = "Main"
    position = factory.Sequence(int)


class CourseDishFactory(factory.django.DjangoModelFactory):
    """Requires `course`."""

    class Meta:
        model = CourseDish

    business = factory.SelfAttribute("course.business")
    recipe = create_in_same_business(RecipeFactory)
    position = factory.Sequence(int)


def create_costed_recipe(business, cost_per_portion=1, *, allergens=(), is_verified=True, **attributes):
    """Create a recipe of one ingredient. `cost_per_portion=None` makes its cost incomplete."""
    recipe = RecipeFactory(business=business, yield_portions=1, **attributes)
    RecipeLineFactory(
        recipe=recipe,
        qty=Decimal(1),
        unit="kg",
        ingredient__unit_cost=None if cost_per_portion is None else Decimal(cost_per_portion),
        ingredient__allergens=list(allergens),
        ingredient__allergens_verified=is_verified,
    )
    return recipe
