import json
from datetime import timedelta
from typing import Any

from django.db import IntegrityError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.utils.crypto import salted_hmac
from django.views.decorators.cache import never_cache
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import require_http_methods, require_safe

from tureen.accounts.models import Business
from tureen.core.models import generate_link_token
from tureen.core.rate_limits import RateLimit, RateLimitExceededError, enforce_rate_limit, get_client_address
from tureen.library.models import Package
from tureen.orders.models import QuoteRequest
from tureen.orders.offers import list_package_offers
from tureen.orders.order_page.forms import OrderForm, Step, TotalQueryForm
from tureen.orders.pricing import calculate_package_totals
from tureen.orders.submission import submit_request

ORDERS_PER_ADDRESS = RateLimit("order_address", max_count=60, window=timedelta(hours=1))
ORDERS_PER_EMAIL = RateLimit("order_email", max_count=15, window=timedelta(hours=1))
STEPS_BY_VALUE = {str(step.value): step for step in Step}


@gzip_page
@require_http_methods(["GET", "HEAD", "POST"])
def show_order_page(request: HttpRequest, slug: str) -> HttpResponse:
    """Show the step that the pressed button names, or submit the request after the last one."""
    business = get_object_or_404(Business, order_slug=slug)
    requested_step = STEPS_BY_VALUE.get(request.POST.get("step", ""), Step.PACKAGE)
    submission_key = build_submission_key(request)
    if requested_step == Step.SUBMIT and is_submitted(submission_key):
        return redirect("order_confirmation", slug, submission_key)
    offers = list_package_offers(business=business)
    if not offers:
        return render(request, "orders/no_packages.html", {"business": business, "has_answers": bool(request.POST)})

    form = OrderForm(request.POST, business=business, offers=offers)
    step = form.advance_to_step(requested_step)
    if step != Step.SUBMIT:
        return render_step(request, form, step, {"offers": offers})
    try:
        submit_order(request, form, submission_key)
    except RateLimitExceededError as error:
        return render_step(request, form, Step.CONTACT, {"refusal": error.user_message}, status=error.status_code)
    return redirect("order_confirmation", slug, submission_key)


@require_safe
def show_total(request: HttpRequest, slug: str) -> HttpResponse:
    """Return the fragment with the running total, which the page's script reloads as the headcount changes."""
    query = TotalQueryForm(request.GET)
    query.full_clean()
    packages = Package.objects.filter(business__order_slug=slug, published=True).select_related("business")
    package = get_object_or_404(packages, id=query.cleaned_data.get("package_id"))
    context = build_price_context(package.business, package, query.cleaned_data.get("headcount"))
    return render(request, "orders/running_total.html", context)


@require_safe
@never_cache
def show_confirmation(request: HttpRequest, slug: str, submission_key: str) -> HttpResponse:
    quote_requests = QuoteRequest.objects.filter(business__order_slug=slug).select_related("business", "package")
    quote_request = get_object_or_404(quote_requests, submission_key=submission_key)
    context = {"business": quote_request.business, "quote_request": quote_request}
    return render(request, "orders/confirmation.html", context)


def build_submission_key(request: HttpRequest) -> str:
    """Hash the random `form_id` with the answers, so that only a repeat of the same submission has the same key."""
    answers = sorted((name, values) for name, values in request.POST.lists() if name != "csrfmiddlewaretoken")
    return salted_hmac(__name__, json.dumps([request.path, answers]), algorithm="sha256").hexdigest()


def is_submitted(submission_key: str) -> bool:
    return QuoteRequest.objects.filter(submission_key=submission_key).exists()


def submit_order(request: HttpRequest, form: OrderForm, submission_key: str) -> None:
    enforce_rate_limit(ORDERS_PER_ADDRESS, get_client_address(request))
    enforce_rate_limit(ORDERS_PER_EMAIL, form.answers["contact_email"].lower())
    try:
        submit_request(business=form.business, answers=form.answers, submission_key=submission_key)
    except IntegrityError:
        if not is_submitted(submission_key):  # Otherwise a concurrent duplicate committed first.
            raise


def build_price_context(business: Business, package: Package, headcount: int | None) -> dict[str, Any]:
    totals = None
    if headcount:
        totals = calculate_package_totals(business, price_per_head=package.price_per_head, headcount=headcount)
    return {"business": business, "package": package, "totals": totals}


def render_step(
    request: HttpRequest, form: OrderForm, step: Step, extra_context: dict[str, Any], status: int = 200
) -> HttpResponse:
    context = {
        "business": form.business,
        "form": form,
        "form_id": request.POST.get("form_id") or generate_link_token(),
        "step_number": step.value,
        "hidden_answers": form.list_hidden_answers(step),
        **extra_context,
    }
    if form.offer:
        context |= build_price_context(form.business, form.offer.package, form.cleaned_data.get("headcount"))
    return render(request, f"orders/{step.name.lower()}_step.html", context, status=status)
