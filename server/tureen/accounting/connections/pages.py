from http import HTTPStatus

from django import forms
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET

from tureen.accounting.connections.services import AuthorizationFailedError, complete_authorization
from tureen.core.errors import DomainError


class CallbackForm(forms.Form):
    state = forms.CharField(max_length=100)
    code = forms.CharField(max_length=2000)
    realm_id = forms.CharField(max_length=40, required=False)  # CamelCaseMiddleWare renames `realmId`.


@require_GET
@never_cache
def handle_callback(request: HttpRequest, provider: str) -> HttpResponse:
    form = CallbackForm(request.GET)
    if not form.is_valid():
        return render_failure(request, str(AuthorizationFailedError.user_message))
    try:
        connection = complete_authorization(provider=provider, **form.cleaned_data)
    except DomainError as error:
        return render_failure(request, str(error.user_message))
    return render_outcome(
        request,
        HTTPStatus.OK,
        icon="check",
        tone="success",
        title=_("%(provider)s is connected") % {"provider": connection.provider_name},
        message=_("Go back to the app to continue."),
        business=connection.business,
    )


def render_failure(request: HttpRequest, message: str) -> HttpResponse:
    title = _("We couldn’t connect your books")
    return render_outcome(
        request, HTTPStatus.BAD_REQUEST, icon="circle-alert", tone="danger", title=title, message=message
    )


def render_outcome(request: HttpRequest, status: HTTPStatus, **context: object) -> HttpResponse:
    link = {"link_url": "tureen://", "link_label": _("Open the app")}
    return render(request, "web/message.html", context | link, status=status)
