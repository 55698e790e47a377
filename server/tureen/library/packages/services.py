from collections.abc import Sequence
from typing import Any
from uuid import uuid4

from django.db import transaction
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from tureen.core.row_updates import assign_fields
from tureen.library.items import build_duplicate
from tureen.library.models import Course, CourseDish, Package
from tureen.library.packages.selectors import CourseRecipes, get_package_courses


@transaction.atomic
def save_package(*, package: Package, courses: Sequence[CourseRecipes] | None = None, **fields: Any) -> Package:
    """Create or update `package`. `courses` replaces its courses unless it is None. Archiving also unpublishes."""
    if fields.get("is_archived"):
        fields.setdefault("published", False)
    assign_fields(package, fields)
    if package.published:
        require_publishable(package, get_package_courses(package) if courses is None else courses)
    package.save()
    if courses is not None:
        replace_courses(package, courses)
    return package


def duplicate_package(*, package: Package) -> Package:
    return save_package(package=build_duplicate(package), courses=get_package_courses(package), published=False)


def require_publishable(package: Package, courses: Sequence[CourseRecipes]) -> None:
    errors = {}
    if package.price_per_head <= 0:
        errors["price_per_head"] = _("Set a price before publishing.")
    if package.is_archived:
        errors["published"] = _("Restore this package before publishing.")
    elif not any(course.recipes for course in courses):
        errors["published"] = _("Add a dish before publishing.")
    elif empty_course := next((course for course, recipes in courses if not recipes), None):
        errors["published"] = _("Add a dish to “%(course)s”, or remove that course.") % {"course": empty_course.name}
    if errors:
        raise ValidationError(errors)


def replace_courses(package: Package, courses: Sequence[CourseRecipes]) -> None:
    # A course keeps its ID, so that an order form that a client has open still matches the package.
    stored_ids_by_name = dict(package.courses.values_list("name", "id"))
    package.courses.all().delete()
    new_courses = Course.objects.bulk_create(
        Course(
            id=stored_ids_by_name.get(course.name) or uuid4(),
            business_id=package.business_id,
            package=package,
            name=course.name,
            selection_count=course.selection_count,
            is_meal_choice=course.is_meal_choice,
            position=position,
        )
        for position, (course, _recipes) in enumerate(courses)
    )
    CourseDish.objects.bulk_create(
        CourseDish(business_id=package.business_id, course=new_course, recipe=recipe, position=position)
        for new_course, course in zip(new_courses, courses, strict=True)
        for position, recipe in enumerate(course.recipes)
    )
