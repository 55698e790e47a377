"""Packages as a client sees them: price, courses, dishes and allergens, without any cost."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from tureen.accounts.models import Business
from tureen.library.allergens import format_allergens
from tureen.library.models import Course, CourseDish, Package
from tureen.library.selectors import get_recipe_allergens


@dataclass(frozen=True)
class DishOffer:
    id: UUID  # The recipe's ID.
    name: str
    allergens: list[str]
    allergens_verified: bool

    @property
    def allergen_summary(self) -> str:
        return format_allergens(self.allergens)


@dataclass(frozen=True)
class CourseOffer:
    name: str
    is_meal_choice: bool
    selection_count: int | None  # None when every dish is served.
    dishes: list[DishOffer]

    @property
    def dish_ids(self) -> list[UUID]:
        return [dish.id for dish in self.dishes]


@dataclass(frozen=True)
class PackageOffer:
    package: Package
    courses: list[CourseOffer]


def select_offered_packages(*, business: Business, include_unpublished: bool = False) -> QuerySet[Package]:
    packages = Package.objects.filter(business=business, is_archived=False).select_related("photo")
    return packages if include_unpublished else packages.filter(published=True)


def list_package_offers(*, business: Business) -> list[PackageOffer]:
    return build_package_offers(list(select_offered_packages(business=business).order_by("created_at")))


def build_package_offer(package: Package) -> PackageOffer:
    return build_package_offers([package])[0]


def build_package_offers(packages: list[Package]) -> list[PackageOffer]:
    rows = CourseDish.objects.filter(course__package__in=packages).values_list("course_id", "recipe_id", "recipe__name")
    dish_offers = build_dish_offers({recipe_id: name for _, recipe_id, name in rows})
    dishes_by_course_id: defaultdict[UUID, list[DishOffer]] = defaultdict(list)
    for course_id, recipe_id, _ in rows:
        dishes_by_course_id[course_id].append(dish_offers[recipe_id])

    offers = {package.id: PackageOffer(package, courses=[]) for package in packages}
    for course in Course.objects.filter(package__in=packages):
        if not (dishes := dishes_by_course_id[course.id]):
            continue
        has_choice = course.selection_count is not None and course.selection_count < len(dishes)
        offers[course.package_id].courses.append(
            CourseOffer(course.name, course.is_meal_choice, course.selection_count if has_choice else None, dishes)
        )
    return list(offers.values())


def build_dish_offers(names_by_recipe_id: dict[UUID, str]) -> dict[UUID, DishOffer]:
    declarations = get_recipe_allergens(names_by_recipe_id)
    return {
        recipe_id: DishOffer(recipe_id, name, *declarations[recipe_id])
        for recipe_id, name in names_by_recipe_id.items()
    }
