import tomllib
from decimal import Decimal
from pathlib import Path
from typing import Any

from dev.demo.business import Demo
from tureen.library.models import Course, Ingredient, Package, Recipe
from tureen.library.packages.selectors import CourseRecipes
from tureen.library.packages.services import save_package
from tureen.library.recipes.selectors import IngredientLine
from tureen.library.recipes.services import save_recipe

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


def parse_line(demo: Demo, text: str) -> IngredientLine:
    qty, unit, ingredient_name = text.split(" ", 2)
    return IngredientLine(Decimal(qty), unit, demo.ingredients[ingredient_name])


def create_recipe(demo: Demo, *, lines: list[str], **attributes: Any) -> Recipe:
    recipe = Recipe(business=demo.business, yield_portions=10)
    return save_recipe(recipe=recipe, lines=[parse_line(demo, text) for text in lines], **attributes)


def build_course(demo: Demo, *, dishes: list[str], **attributes: Any) -> CourseRecipes:
    return CourseRecipes(Course(**attributes), [demo.recipes[name] for name in dishes])


def create_package(demo: Demo, *, courses: list[dict[str, Any]], **attributes: Any) -> Package:
    course_recipes = [build_course(demo, **course) for course in courses]
    return save_package(package=Package(business=demo.business), courses=course_recipes, **attributes)
