from typing import Any

from django.db.models import Count, Q, Sum

from tureen.accounts.models import Business
from tureen.core.money import ZERO
from tureen.crm.models import Client
from tureen.library.models import Ingredient, Package, Recipe
from tureen.orders.models import QuoteRequest
from tureen.profit.expressions import build_package_net


def get_request_overview(*, business: Business) -> dict[str, Any]:
    counts = {f"{status}_count": Count("status", filter=Q(status=status)) for status in QuoteRequest.Status}
    pending_value = Sum(
        build_package_net(business.currency), filter=Q(status=QuoteRequest.Status.PENDING), default=ZERO
    )
    return QuoteRequest.objects.filter(business=business).aggregate(**counts, pending_value=pending_value)


def get_setup_progress(*, business: Business) -> dict[str, Any]:
    packages = Package.objects.filter(business=business, is_archived=False)
    return {
        "has_ingredient": Ingredient.objects.filter(business=business).exists(),
        "has_recipe": Recipe.objects.filter(business=business).exists(),
        "has_published_package": packages.filter(published=True).exists(),
        "draft_package_id": packages.filter(published=False).values_list("id", flat=True).first(),
    }


def suggest_client(quote_request: QuoteRequest) -> Client | None:
    """Return a client with the end client's name, preferring the repeated event's, then one of the booker's."""
    clients = Client.objects.filter(business=quote_request.business, name__iexact=quote_request.end_client)
    clients = clients.order_by("-created_at")
    if quote_request.source_event_id and (client := clients.filter(events=quote_request.source_event_id).first()):
        return client
    if quote_request.booker_id and (client := clients.filter(bookers=quote_request.booker_id).first()):
        return client
    return clients.first()
