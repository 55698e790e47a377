"""The menu as a client reads it. It has no portions, so an RSVP does not outdate a sent document."""

from dataclasses import dataclass, field

from django.db.models import prefetch_related_objects

from tureen.events.models import Event
from tureen.library.selectors import get_recipe_allergens


@dataclass(frozen=True)
class QuotedDish:
    name: str
    allergens: list[str]
    allergens_verified: bool


@dataclass(frozen=True)
class QuotedCourse:
    name: str
    is_meal_choice: bool
    dishes: list[QuotedDish] = field(default_factory=list)


def list_quoted_courses(event: Event) -> list[QuotedCourse]:
    """Return the menu's courses, then one for each extra charge that names a recipe."""
    charges = [charge for charge in event.charges.all() if charge.recipe_id]
    prefetch_related_objects(charges, "recipe")
    entries = [
        *event.dishes.values_list("course_name", "is_meal_choice", "recipe_id", "recipe__name"),
        *((charge.label, False, charge.recipe.id, charge.recipe.name) for charge in charges if charge.recipe),
    ]
    declarations = get_recipe_allergens(recipe_id for _, _, recipe_id, _ in entries)
    courses: dict[tuple[str, bool], QuotedCourse] = {}
    for course_name, is_meal_choice, recipe_id, recipe_name in entries:
        allergens, is_verified = declarations[recipe_id]
        course = courses.setdefault((course_name, is_meal_choice), QuotedCourse(course_name, is_meal_choice))
        course.dishes.append(QuotedDish(recipe_name, allergens, is_verified))
    return list(courses.values())
