from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count

from tureen.library.models import Course, CourseDish, Package, Recipe
from tureen.library.packages.costing import CostedCourse, PackageCost, calculate_package_cost
from tureen.library.recipes.selectors import CostedRecipe
from tureen.library.selectors import get_recipe_costings


class CourseRecipes(NamedTuple):
    """A course, stored or not, with its recipes in menu order."""

    course: Course
    recipes: Sequence[Recipe]


@dataclass(frozen=True)
class PackageSummary:
    package: Package
    dish_count: int


@dataclass(frozen=True)
class PackageDetail(PackageSummary):
    courses: list[CostedCourse]
    cost: PackageCost

    @property
    def dishes(self) -> list[CostedRecipe]:
        return [dish for course in self.courses for dish in course.dishes]


def get_package_summaries(packages: Sequence[Package]) -> list[PackageSummary]:
    dishes = CourseDish.objects.filter(course__package__in=packages).order_by()
    dish_counts = dict(dishes.values_list("course__package_id").annotate(count=Count("*")))
    return [PackageSummary(package, dish_counts.get(package.id, 0)) for package in packages]


def get_package_courses(package: Package) -> list[CourseRecipes]:
    recipes_by_course_id: defaultdict[UUID, list[Recipe]] = defaultdict(list)
    for dish in CourseDish.objects.filter(course__package_id=package.id).select_related("recipe"):
        recipes_by_course_id[dish.course_id].append(dish.recipe)
    return [CourseRecipes(course, recipes_by_course_id[course.id]) for course in package.courses.all()]


def get_package_detail(package: Package, courses: Sequence[CourseRecipes]) -> PackageDetail:
    costings = get_recipe_costings(recipe for course in courses for recipe in course.recipes)
    costed_courses = [
        CostedCourse(course, [CostedRecipe(recipe, costings[recipe.id]) for recipe in recipes])
        for course, recipes in courses
    ]
    cost = calculate_package_cost(costed_courses, package.price_per_head)
    return PackageDetail(package, dish_count=len(costings), courses=costed_courses, cost=cost)
