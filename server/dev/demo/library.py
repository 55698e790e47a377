import tomllib
from decimal import Decimal
from pathlib import Path
from typing import Any

from dev.demo.business import Demo
from tureen.library.models import Course, CourseDish, Ingredient, Package, Recipe, RecipeLine

LIBRARY_PATH = Path(__file__).with_name("library.toml")


def seed_library(demo: Demo) -> None:
    library = tomllib.loads(LIBRARY_PATH.read_text(encoding="utf-8"), parse_float=Decimal)
    for supplier, ingredients in library["ingredients"].items():
        for name, attributes in ingredients.items():
            pack_price = attributes["unit_cost"] * attributes["pack_size"] if "pack_size" in attributes else None
            demo.ingredients[name] = Ingredient.objects.create(
                business=demo.business,
                name=name,
                supplier=supplier,
                allergens_verified=True,
                pack_price=pack_price,
                **attributes,
            )
    for name, attributes in library["recipes"].items():
        demo.recipes[name] = create_recipe(demo, name=name, **attributes)
    for name, attributes in library["packages"].items():
        demo.packages[name] = create_package(demo, name=name, **attributes)


def create_recipe(demo: Demo, *, lines: list[str], **attributes: Any) -> Recipe:
    recipe = Recipe.objects.create(business=demo.business, **{"yield_portions": 10, **attributes})
    for position, line in enumerate(lines):
        qty, unit, ingredient_name = line.split(" ", 2)
        ingredient = demo.ingredients[ingredient_name]
        RecipeLine.objects.create(
            business=demo.business, recipe=recipe, ingredient=ingredient, qty=Decimal(qty), unit=unit, position=position
        )
    return recipe


def create_package(demo: Demo, *, courses: list[dict[str, Any]], **attributes: Any) -> Package:
    package = Package.objects.create(business=demo.business, **attributes)
    for course_position, course_attributes in enumerate(courses):
        recipe_names = course_attributes.pop("dishes")
        course = Course.objects.create(
            business=demo.business, package=package, position=course_position, **course_attributes
        )
        CourseDish.objects.bulk_create(
            CourseDish(business=demo.business, course=course, recipe=demo.recipes[name], position=position)
            for position, name in enumerate(recipe_names)
        )
    return package
