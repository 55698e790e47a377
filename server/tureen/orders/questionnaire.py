"""The questionnaire's rules, shared by the order page and the API. Limits of single fields are on QuoteRequest."""

from collections.abc import Iterator
from datetime import date, time, timedelta
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, ngettext

from tureen.accounts.models import Business
from tureen.core.formats import format_date, format_money
from tureen.core.local_time import NonexistentLocalTimeError, convert_to_utc, get_local_today
from tureen.library.models import Package, Recipe
from tureen.orders.offers import CourseOffer, PackageOffer

MAX_ADVANCE_NOTICE = timedelta(days=5 * 365)
MAX_DISH_COUNT = 200
PACKAGE_UNAVAILABLE_MESSAGE = gettext_lazy("That package is no longer offered. Please choose another.")
MENU_CHANGED_MESSAGE = gettext_lazy("The menu has just changed. Please check your dishes.")

FieldErrors = Iterator[tuple[str, str]]


class CourseChoice(TypedDict):
    name: str
    is_meal_choice: bool
    recipe_ids: list[UUID]


class Answers(TypedDict, total=False):
    package: Package
    price_per_head: Decimal
    courses: list[CourseChoice]
    date: date
    service_time: time
    headcount: int
    dietary: str
    end_client: str
    venue: str
    contact_name: str
    contact_email: str
    contact_phone: str
    language: str


def get_course_field_name(course_index: int) -> str:
    return f"courses[{course_index}]"


def build_course_choice(course: CourseOffer, recipe_ids: list[UUID]) -> CourseChoice:
    return {"name": course.name, "is_meal_choice": course.is_meal_choice, "recipe_ids": recipe_ids}


def build_default_courses(offer: PackageOffer) -> list[CourseChoice]:
    """Choose the first `selection_count` dishes of each course."""
    return [build_course_choice(course, course.dish_ids[: course.selection_count]) for course in offer.courses]


def find_answer_errors(
    answers: Answers, *, business: Business, offer: PackageOffer, is_bespoke: bool = False
) -> dict[str, str]:
    """Return a message by field name. The rules of an absent date, service time or headcount are skipped.

    `is_bespoke` allows an unpublished package, any price and any of the business's recipes.
    """
    errors = dict(find_schedule_errors(answers, business))
    if "headcount" in answers and answers["headcount"] < offer.package.min_guests:
        errors["headcount"] = ngettext(
            "This package is for at least %(count)d guest.",
            "This package is for at least %(count)d guests.",
            offer.package.min_guests,
        ) % {"count": offer.package.min_guests}
    if is_bespoke:
        errors.update(find_bespoke_menu_errors(answers["courses"], business))
    else:
        errors.update(find_offer_errors(answers, business, offer))
    return errors


def find_schedule_errors(answers: Answers, business: Business) -> FieldErrors:
    if "date" not in answers:
        return
    today = get_local_today(business.time_zone)
    last_date = today + MAX_ADVANCE_NOTICE
    if answers["date"] < today:
        yield "date", _("Choose today or a later date.")
    elif answers["date"] > last_date:
        yield "date", _("Choose a date no later than %(date)s.") % {"date": format_date(last_date, business)}
    elif "service_time" in answers:
        try:
            convert_to_utc(answers["date"], answers["service_time"], business.time_zone)
        except NonexistentLocalTimeError as error:
            yield "service_time", str(error.user_message)


def find_offer_errors(answers: Answers, business: Business, offer: PackageOffer) -> FieldErrors:
    if not offer.package.published:
        yield "package_id", str(PACKAGE_UNAVAILABLE_MESSAGE)
        return
    if answers.get("price_per_head") != offer.package.price_per_head:
        message = _("The price has just changed to %(price)s per head. Check the new total, then try again.")
        yield "price_per_head", message % {"price": format_money(offer.package.price_per_head, business)}
    if len(answers["courses"]) != len(offer.courses):
        yield "courses", str(MENU_CHANGED_MESSAGE)
        return
    for index, (course, choice) in enumerate(zip(offer.courses, answers["courses"], strict=True)):
        if course_error := find_course_error(course, choice):
            yield get_course_field_name(index), course_error


def find_course_error(course: CourseOffer, choice: CourseChoice) -> str | None:
    chosen_ids, offered_ids = set(choice["recipe_ids"]), set(course.dish_ids)
    is_same_course = (choice["name"], choice["is_meal_choice"]) == (course.name, course.is_meal_choice)
    are_dishes_offered = chosen_ids <= offered_ids if course.selection_count else chosen_ids == offered_ids
    if not is_same_course or not are_dishes_offered:
        return str(MENU_CHANGED_MESSAGE)
    if course.selection_count and len(chosen_ids) != course.selection_count:
        message = ngettext("Choose %(count)d dish.", "Choose %(count)d dishes.", course.selection_count)
        return message % {"count": course.selection_count}
    return None


def find_bespoke_menu_errors(courses: list[CourseChoice], business: Business) -> FieldErrors:
    recipe_ids = {recipe_id for course in courses for recipe_id in course["recipe_ids"]}
    if not 1 <= len(recipe_ids) <= MAX_DISH_COUNT:
        yield "courses", _("Choose between 1 and %(limit)d dishes.") % {"limit": MAX_DISH_COUNT}
    elif Recipe.objects.filter(business=business, id__in=recipe_ids).count() != len(recipe_ids):
        yield "courses", str(MENU_CHANGED_MESSAGE)
