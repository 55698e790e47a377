"""Creates and edits pending requests."""

from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction

from tureen.accounts.models import MANAGEMENT_ROLES, Business, Role, User
from tureen.accounts.selectors import list_management_users
from tureen.accounts.sequences import allocate_number
from tureen.crm.models import Lead
from tureen.events.models import Event
from tureen.orders.approval import lock_pending_request
from tureen.orders.emails import build_pending_content, email_contact, notify_management
from tureen.orders.leads import link_lead, update_lead_value
from tureen.orders.models import QuoteRequest, RequestDish
from tureen.orders.offers import build_package_offer
from tureen.orders.questionnaire import Answers, CourseChoice, find_answer_errors

REQUEST_AUTHOR_ROLES = MANAGEMENT_ROLES | {Role.BOOKER}
REQUEST_NUMBER_OFFSET = 1000


@transaction.atomic
def submit_request(
    *,
    business: Business,
    answers: Answers,
    author: User | None = None,
    lead: Lead | None = None,
    source_event: Event | None = None,
    submission_key: str = "",
) -> QuoteRequest:
    """Create a pending request with its lead, and queue its emails. `author` is None for the order page."""
    quote_request = QuoteRequest(
        business=business, language=business.locale, source_event=source_event, submission_key=submission_key
    )
    assign_answers(quote_request, answers)
    if author:
        assign_author(quote_request, author)
    quote_request.number = f"R-{REQUEST_NUMBER_OFFSET + allocate_number(business=business, series='R')}"
    link_lead(quote_request, lead)
    quote_request.save()
    create_dishes(quote_request, answers["courses"])
    email_contact(quote_request, build_pending_content)
    notify_management(quote_request, [user for user in list_management_users(business=business) if user != author])
    return quote_request


@transaction.atomic
def update_request(*, business: Business, request_id: UUID, changes: Answers) -> QuoteRequest:
    """Apply `changes` to the saved answers, which must then pass the questionnaire's rules together."""
    quote_request = lock_pending_request(business=business, request_id=request_id)
    offer = build_package_offer(changes.get("package", quote_request.package))
    answers = read_checked_answers(quote_request) | changes
    if errors := find_answer_errors(answers, business=business, offer=offer, is_bespoke=True):
        raise ValidationError(errors)
    assign_answers(quote_request, answers)
    quote_request.save()
    quote_request.dishes.all().delete()
    create_dishes(quote_request, answers["courses"])
    update_lead_value(quote_request)
    return quote_request


def read_checked_answers(quote_request: QuoteRequest) -> Answers:
    """Return the saved answers that `find_answer_errors` checks."""
    return {
        "date": quote_request.date,
        "service_time": quote_request.service_time,
        "headcount": quote_request.headcount,
        "courses": [
            {"name": dish.course_name, "is_meal_choice": dish.is_meal_choice, "recipe_ids": [dish.recipe_id]}
            for dish in quote_request.dishes.all()
        ],
    }


def assign_answers(quote_request: QuoteRequest, answers: Answers) -> None:
    for field_name, value in answers.items():
        if field_name != "courses":
            setattr(quote_request, field_name, value)


def assign_author(quote_request: QuoteRequest, author: User) -> None:
    if author.role == Role.BOOKER:
        quote_request.channel = QuoteRequest.Channel.BOOKER
        quote_request.booker = author
        quote_request.contact_name = author.name
        quote_request.contact_email = author.email
        quote_request.contact_phone = author.phone
    else:
        quote_request.channel = QuoteRequest.Channel.STAFF
        # The repeated event's booker can see the request only while they remain its contact.
        booker = quote_request.source_event.booker if quote_request.source_event else None
        if booker and booker.email == quote_request.contact_email.lower():
            quote_request.booker = booker


def create_dishes(quote_request: QuoteRequest, courses: list[CourseChoice]) -> None:
    """A recipe that was chosen in several courses is served once, in the first."""
    courses_by_recipe_id: dict[UUID, CourseChoice] = {}
    for course in courses:
        for recipe_id in course["recipe_ids"]:
            courses_by_recipe_id.setdefault(recipe_id, course)
    RequestDish.objects.bulk_create(
        RequestDish(
            business=quote_request.business,
            quote_request=quote_request,
            recipe_id=recipe_id,
            course_name=course["name"],
            is_meal_choice=course["is_meal_choice"],
            position=position,
        )
        for position, (recipe_id, course) in enumerate(courses_by_recipe_id.items())
    )
