"""The consent page and token endpoints of both providers."""

import json
from urllib.parse import urlencode

from django import forms
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import redirect, render
from django.views.decorators.csrf import csrf_exempt

from dev.mock_accounting.companies import create_grant
from dev.mock_accounting.models import MockCompany, MockGrant
from tureen.accounting.errors import PROVIDER_NAMES
from tureen.accounting.providers.oauth import build_redirect_uri
from tureen.core.models import generate_link_token

ACCESS_TOKEN_LIFETIME_SECONDS = 1800


class ConsentForm(forms.Form):
    name = forms.CharField(label="Organisation name", initial="Demo Books")
    country = forms.CharField(max_length=2, initial="IE")
    currency = forms.CharField(max_length=3, initial="EUR")


def handle_consent(request: HttpRequest, provider: str) -> HttpResponse:
    redirect_uri = build_redirect_uri(provider)
    if request.GET.get("redirect_uri") != redirect_uri:
        return JsonResponse({"error": "invalid_request"}, status=400)
    form = ConsentForm(request.POST or None)
    if "deny" in request.POST:
        result = {"error": "access_denied"}
    elif form.is_valid():
        name = form.cleaned_data.pop("name")
        grant = create_grant(provider, [name, f"{name} (trial)"] if provider == "xero" else [name], **form.cleaned_data)
        result = {"code": grant.code}
        if provider == "quickbooks":
            result["realmId"] = str(grant.companies.get().id)
    else:
        context = {"form": form, "title": f"Mock {PROVIDER_NAMES[provider]}"}
        return render(request, "mock_accounting/consent.html", context)
    return redirect(f"{redirect_uri}?{urlencode(result | {'state': request.GET['state']})}")


@csrf_exempt
def issue_tokens(request: HttpRequest, provider: str) -> HttpResponse:
    """A code or refresh token works once, which is stricter than either provider."""
    field_name = "code" if request.POST["grant_type"] == "authorization_code" else "refresh_token"
    tokens = {"access_token": generate_link_token(), "refresh_token": generate_link_token()}
    grants = MockGrant.objects.filter(**{field_name: request.POST[field_name]})
    if not grants.update(code=generate_link_token(), **tokens):
        return JsonResponse({"error": "invalid_grant"}, status=400)
    return JsonResponse({**tokens, "token_type": "Bearer", "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS})


@csrf_exempt
def revoke_grant(request: HttpRequest, provider: str) -> HttpResponse:
    body = json.loads(request.body) if provider == "quickbooks" else request.POST
    MockGrant.objects.filter(refresh_token=body["token"]).delete()
    return HttpResponse()


def list_companies(request: HttpRequest) -> HttpResponse:
    return JsonResponse({"companies": list(MockCompany.objects.values())}, json_dumps_params={"indent": 2})
