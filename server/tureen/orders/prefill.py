"""Starting answers for the app's questionnaire: from an event to book again, a request to edit, or a lead."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from tureen.core.local_time import convert_to_local
from tureen.crm.models import Lead
from tureen.events.models import Event, MenuDish
from tureen.library.models import Package
from tureen.orders.models import QuoteRequest
from tureen.orders.offers import CourseOffer, PackageOffer, build_dish_offers, build_package_offer


@dataclass(frozen=True)
class PrefilledCourse(CourseOffer):
    recipe_ids: list[UUID] = field(default_factory=list)  # The chosen `dishes`.


@dataclass
class Prefill:
    end_client: str
    contact_name: str
    contact_email: str
    contact_phone: str
    language: str
    package: Package | None = None
    price_per_head: Decimal | None = None
    courses: list[PrefilledCourse] = field(default_factory=list)
    date: datetime.date | None = None
    service_time: datetime.time | None = None
    headcount: int | None = None
    venue: str = ""
    dietary: str = ""
    previous_price_per_head: Decimal | None = None
    unavailable_package_name: str = ""
    unavailable_dish_names: list[str] = field(default_factory=list)


def prefill_from_lead(lead: Lead) -> Prefill:
    return Prefill(
        end_client=lead.name,
        contact_name=lead.contact_name,
        contact_email=lead.email,
        contact_phone=lead.phone,
        language=lead.business.locale,
    )


def prefill_from_request(quote_request: QuoteRequest) -> Prefill:
    dishes = list(quote_request.dishes.select_related("recipe"))
    return Prefill(
        end_client=quote_request.end_client,
        contact_name=quote_request.contact_name,
        contact_email=quote_request.contact_email,
        contact_phone=quote_request.contact_phone,
        language=quote_request.language,
        package=quote_request.package,
        price_per_head=quote_request.price_per_head,
        courses=choose_bespoke_dishes(build_package_offer(quote_request.package), dishes),
        date=quote_request.date,
        service_time=quote_request.service_time,
        headcount=quote_request.headcount,
        venue=quote_request.venue,
        dietary=quote_request.dietary,
    )


def prefill_from_event(event: Event, *, is_bespoke: bool) -> Prefill:
    """Copy everything but the date, at the package's current price, and name what is no longer offered."""
    prefill = Prefill(
        end_client=event.client.name,
        contact_name=event.contact_name,
        contact_email=event.contact_email,
        contact_phone=event.contact_phone,
        language=event.client.language,
        service_time=convert_to_local(event.service_at, event.business.time_zone).time(),
        headcount=event.headcount,
        venue=event.venue,
        dietary=event.dietary_notes,
    )
    package = event.package
    if package.is_archived or not (package.published or is_bespoke):
        prefill.unavailable_package_name = event.package_name
        return prefill

    prefill.package, prefill.price_per_head = package, package.price_per_head
    if event.price_per_head != package.price_per_head:
        prefill.previous_price_per_head = event.price_per_head
    offer, dishes = build_package_offer(package), list(event.dishes.select_related("recipe"))
    offered_ids = {dish_id for course in offer.courses for dish_id in course.dish_ids}
    available_dishes = [
        dish for dish in dishes if dish.recipe_id in offered_ids or (is_bespoke and not dish.recipe.is_archived)
    ]
    choose_dishes = choose_bespoke_dishes if is_bespoke else choose_offered_dishes
    prefill.courses = choose_dishes(offer, available_dishes)
    prefill.unavailable_dish_names = [dish.recipe.name for dish in dishes if dish not in available_dishes]
    return prefill


def copy_courses(offer: PackageOffer) -> list[PrefilledCourse]:
    return [
        PrefilledCourse(course.name, course.is_meal_choice, course.selection_count, list(course.dishes))
        for course in offer.courses
    ]


def choose_offered_dishes(offer: PackageOffer, dishes: Sequence[MenuDish]) -> list[PrefilledCourse]:
    """Choose `dishes` in each course that has a choice, and every dish of the other courses."""
    chosen_ids = {dish.recipe_id for dish in dishes}
    courses = copy_courses(offer)
    for course in courses:
        course.recipe_ids.extend(
            dish_id for dish_id in course.dish_ids if dish_id in chosen_ids or course.selection_count is None
        )
    return courses


def choose_bespoke_dishes(offer: PackageOffer, dishes: Sequence[MenuDish]) -> list[PrefilledCourse]:
    """Choose exactly `dishes`, adding any dish or course that `offer` lacks."""
    dish_offers = build_dish_offers({dish.recipe_id: dish.recipe.name for dish in dishes})
    courses = copy_courses(offer)
    for dish in dishes:
        course = find_course(courses, dish)
        if course is None:
            course = PrefilledCourse(dish.course_name, dish.is_meal_choice, selection_count=None, dishes=[])
            courses.append(course)
        if dish.recipe_id not in course.dish_ids:
            course.dishes.append(dish_offers[dish.recipe_id])
        course.recipe_ids.append(dish.recipe_id)
    return courses


def find_course(courses: list[PrefilledCourse], dish: MenuDish) -> PrefilledCourse | None:
    """Course names can repeat, so a course that already lists `dish` is preferred."""
    candidates = [
        course for course in courses if (course.name, course.is_meal_choice) == (dish.course_name, dish.is_meal_choice)
    ]
    return max(candidates, key=lambda course: dish.recipe_id in course.dish_ids, default=None)
