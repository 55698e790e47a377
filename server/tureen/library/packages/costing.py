"""The food cost per head of a package, from the client's cheapest choices to the dearest."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from tureen.core.money import ZERO
from tureen.library.food_cost import FoodCost, calculate_food_cost
from tureen.library.models import Course
from tureen.library.recipes.selectors import CostedRecipe


class CostRange(NamedTuple):
    minimum: Decimal
    maximum: Decimal


class CostedCourse(NamedTuple):
    course: Course
    dishes: Sequence[CostedRecipe]


@dataclass(frozen=True)
class PackageCost:
    min_cost_per_head: Decimal
    max_cost_per_head: Decimal
    food_cost: FoodCost | None
    incomplete_dish_names: list[str]


def calculate_course_range(course: Course, dish_costs: Sequence[Decimal]) -> CostRange:
    costs = sorted(dish_costs)
    served_count = len(costs[: course.selection_count])
    if served_count == 0:
        return CostRange(ZERO, ZERO)
    # Guests split evenly between the dishes of the meal choice, as they do on an event without RSVPs.
    divisor = served_count if course.is_meal_choice else 1
    return CostRange(sum(costs[:served_count], ZERO) / divisor, sum(costs[-served_count:], ZERO) / divisor)


def calculate_package_cost(courses: Sequence[CostedCourse], price_per_head: Decimal) -> PackageCost:
    """A dish whose cost is incomplete adds nothing, and is named in the result."""
    ranges = [
        calculate_course_range(course, [dish.costing.cost_per_portion or ZERO for dish in dishes])
        for course, dishes in courses
    ]
    max_cost_per_head = sum((cost_range.maximum for cost_range in ranges), ZERO)
    return PackageCost(
        min_cost_per_head=sum((cost_range.minimum for cost_range in ranges), ZERO),
        max_cost_per_head=max_cost_per_head,
        food_cost=calculate_food_cost(max_cost_per_head, price_per_head),
        incomplete_dish_names=[
            dish.recipe.name for course in courses for dish in course.dishes if not dish.costing.is_cost_complete
        ],
    )
