from datetime import timedelta

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.views.decorators.debug import sensitive_post_parameters, sensitive_variables

from tureen.billing.payments.gateway import load_gateway
from tureen.billing.payments.receipts import pay_by_card
from tureen.client_portal.access import require_client_token
from tureen.client_portal.page import render_client_page
from tureen.client_portal.payments.forms import CardPaymentForm
from tureen.core.errors import DomainError
from tureen.core.rate_limits import RateLimit, enforce_rate_limit
from tureen.events.models import Event

CARD_RATE_LIMIT = RateLimit(scope="card_payment", max_count=10, window=timedelta(minutes=10))


@sensitive_post_parameters()
@sensitive_variables()
@require_client_token
def submit_card_payment(request: HttpRequest, event: Event) -> HttpResponse:
    page_redirect = redirect("client_page", event.client_token)
    gateway = load_gateway()
    if request.method != "POST" or gateway is None:
        return page_redirect
    form = CardPaymentForm(request.POST)
    if not form.is_valid():
        return render_client_page(request, event, {"card_form": form}, status=422)
    try:
        enforce_rate_limit(CARD_RATE_LIMIT, str(event.id))
        pay_by_card(
            gateway=gateway,
            business=event.business,
            event_id=event.id,
            payment_id=form.cleaned_data["payment_id"],
            shown_amount=form.cleaned_data["shown_amount"],
            card=form.build_card(),
        )
    except DomainError as error:
        return render_client_page(request, event, {"payment_error": error.user_message}, status=error.status_code)
    return page_redirect
