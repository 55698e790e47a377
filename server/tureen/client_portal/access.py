from collections.abc import Callable
from functools import wraps
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache

from tureen.events.models import Event

View = Callable[..., HttpResponse]


def require_client_token(view: View) -> View:
    """Call `view(request, event, ...)` with the event whose link has the route's `token`."""

    @never_cache
    @wraps(view)
    def resolve_event(request: HttpRequest, token: str, **kwargs: Any) -> HttpResponse:
        event = Event.objects.select_related("business", "client").filter(client_token=token).first()
        return view(request, event, **kwargs) if event else render_revoked_page(request)

    return resolve_event


def render_revoked_page(request: HttpRequest) -> HttpResponse:
    context = {
        "icon": "link-2-off",
        "title": _("This link no longer works"),
        "message": _("It may have been replaced. Your booking isn’t affected. Ask your caterer for the current link."),
    }
    return render(request, "web/message.html", context, status=404)
