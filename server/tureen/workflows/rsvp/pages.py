"""The public RSVP pages. They need no JavaScript, and only a POST records an answer."""

from contextlib import suppress
from datetime import timedelta
from http import HTTPStatus
from typing import Any, NamedTuple

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_http_methods

from tureen.core.errors import DomainError
from tureen.core.rate_limits import RateLimit, RateLimitExceededError, enforce_rate_limit, get_client_address
from tureen.events.models import Event
from tureen.guests.alerts import DishAllergens, load_dish_allergens, match_note
from tureen.guests.emails import build_confirmation_email
from tureen.guests.models import Guest
from tureen.guests.rules import is_rsvp_open
from tureen.mail.services import PRIORITY_BULK, enqueue_email
from tureen.workflows.rsvp.answers import submit_personal_answer, submit_shared_answer
from tureen.workflows.rsvp.forms import UNDECIDED_MEAL, AnswerForm, SharedAnswerForm

# A full guest list can answer from one venue's Wi-Fi within the window.
SHARED_LINK_LIMIT = RateLimit("rsvp_by_address", max_count=6000, window=timedelta(minutes=15))
PERSONAL_LINK_LIMIT = RateLimit("rsvp_by_guest", max_count=30, window=timedelta(minutes=15))
CONFIRMATION_EMAIL_LIMIT = RateLimit("rsvp_confirmation_by_recipient", max_count=10, window=timedelta(hours=24))


class PublicMenu(NamedTuple):
    meals: list[DishAllergens]
    other_dishes: list[DishAllergens]


def load_public_menu(event: Event) -> PublicMenu:
    event_dishes = list(event.dishes.select_related("recipe"))
    menu = PublicMenu([], [])
    for event_dish, dish in zip(event_dishes, load_dish_allergens(row.recipe for row in event_dishes), strict=True):
        if event_dish.is_meal_choice:
            menu.meals.append(dish)
        else:
            menu.other_dishes.append(dish)
    return menu


@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def serve_event_rsvp_page(request: HttpRequest, token: str) -> HttpResponse:
    event = get_object_or_404(Event.objects.select_related("business"), rsvp_token=token)
    if not is_rsvp_open(event):
        return render_closed_page(request, event)
    menu = load_public_menu(event)
    form = SharedAnswerForm(request.POST or None, meals=menu.meals)
    status: int = HTTPStatus.OK
    if form.is_valid():
        identity = {name: form.cleaned_data[name] for name in ("submission_key", "name", "email")}
        try:
            enforce_rate_limit(SHARED_LINK_LIMIT, get_client_address(request))
            guest, is_new = submit_shared_answer(event=event, answer=form.build_answer(), **identity)
        except DomainError as error:
            status = add_form_error(form, error)
        else:
            if is_new and guest.email:
                send_confirmation(event, guest)
            return redirect("guest_rsvp_page", guest.token)
    return render_answer_page(request, event, status, form=form, menu=menu)


@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def serve_guest_rsvp_page(request: HttpRequest, token: str) -> HttpResponse:
    guest = get_object_or_404(Guest.objects.select_related("event__business"), token=token)
    if not is_rsvp_open(guest.event):
        return render_closed_page(request, guest.event)
    menu = load_public_menu(guest.event)
    meal_value = guest.meal_recipe_id or (UNDECIDED_MEAL if guest.rsvp == Guest.Rsvp.YES else "")
    initial = {"rsvp": guest.rsvp, "meal": str(meal_value), "dietary": guest.dietary}
    form = AnswerForm(request.POST or None, meals=menu.meals, initial=initial)
    status: int = HTTPStatus.OK
    if form.is_valid():
        try:
            enforce_rate_limit(PERSONAL_LINK_LIMIT, str(guest.id))
            submit_personal_answer(guest=guest, answer=form.build_answer())
        except DomainError as error:
            status = add_form_error(form, error)
        else:
            return redirect("guest_rsvp_page", guest.token)
    alerts = {
        "meal_alert": match_note(guest.dietary, menu.meals, guest.meal_recipe_id),
        "other_dishes_alert": match_note(guest.dietary, menu.other_dishes),
    }
    return render_answer_page(request, guest.event, status, form=form, menu=menu, guest=guest, **alerts)


def add_form_error(form: AnswerForm, error: DomainError) -> int:
    """Show `error` above the guest's input, and return its HTTP status."""
    form.add_error(None, str(error.user_message))
    return error.status_code


def send_confirmation(event: Event, guest: Guest) -> None:
    # The limit protects the owner of the address. The answer stands, and the next page shows the personal link.
    with suppress(RateLimitExceededError):
        enforce_rate_limit(CONFIRMATION_EMAIL_LIMIT, guest.email)
        enqueue_email(
            recipients=[guest.email],
            content=build_confirmation_email(event, guest),
            sender=event.business.email_sender,
            priority=PRIORITY_BULK,
        )


def render_answer_page(request: HttpRequest, event: Event, status: int, **context: Any) -> HttpResponse:
    context |= {"event": event, "business": event.business, "title": event.title}
    return render(request, "guests/rsvp_page.html", context, status=status)


def render_closed_page(request: HttpRequest, event: Event) -> HttpResponse:
    is_cancelled = event.status == Event.Status.CANCELLED
    context = {
        "business": event.business,
        "icon": "calendar-x" if is_cancelled else "calendar-check",
        "title": _("This event has been cancelled") if is_cancelled else _("RSVPs have closed"),
        "message": _("If you have a question about %(event)s, please ask your host.") % {"event": event.title},
    }
    return render(request, "web/message.html", context, status=HTTPStatus.GONE)
