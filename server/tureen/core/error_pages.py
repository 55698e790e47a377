"""Error responses outside DRF views: JSON under /api/, a page elsewhere."""

from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils.translation import gettext as _

from tureen.core.errors import BODY_TOO_LARGE_MESSAGE
from tureen.core.middleware import is_api_request


def render_error(request: HttpRequest, *, status: int, code: str, title: str, message: str = "") -> HttpResponse:
    if is_api_request(request):
        return JsonResponse({"code": code, "message": title, "fieldErrors": []}, status=status)
    return render(
        request, "web/message.html", {"icon": "circle-alert", "title": title, "message": message}, status=status
    )


def render_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if isinstance(exception, RequestDataTooBig):
        return render_error(request, status=413, code="body_too_large", title=str(BODY_TOO_LARGE_MESSAGE))
    message = _("Go back, reload the page and try again.")
    return render_error(request, status=400, code="bad_request", title=_("Something went wrong"), message=message)


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    message = _("Check the link, or ask the person who sent it for a new one.")
    return render_error(request, status=404, code="not_found", title=_("We couldn’t find that"), message=message)


def render_server_error(request: HttpRequest) -> HttpResponse:
    message = _("Please try again in a moment.")
    return render_error(request, status=500, code="server_error", title=_("Something went wrong"), message=message)


def render_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    message = _("Go back, reload the page and try again. This site needs cookies to send a form.")
    return render_error(request, status=403, code="csrf_failed", title=_("This form has expired"), message=message)
