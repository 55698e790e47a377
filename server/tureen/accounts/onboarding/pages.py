from datetime import timedelta
from typing import Any, ClassVar

from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect, render
from django.utils.cache import add_never_cache_headers
from django.utils.translation import gettext as _
from django.views import View

from tureen.accounts.links import LinkExpiredError, get_link
from tureen.accounts.models import AccountLink
from tureen.accounts.onboarding import services
from tureen.accounts.onboarding.forms import BusinessForm, CountryForm, EmailForm, OwnerForm, PasswordForm
from tureen.accounts.regions import load_time_zones_by_country
from tureen.core.error_pages import render_error
from tureen.core.languages import get_active_language
from tureen.core.rate_limits import RateLimit, RateLimitExceededError, enforce_rate_limit, get_client_address

ADDRESS_LIMIT = RateLimit("account_page_per_address", max_count=200, window=timedelta(minutes=15))
SIGN_UP_LIMIT = RateLimit("sign_up_per_email", max_count=5, window=timedelta(minutes=15))
PASSWORD_RESET_LIMIT = RateLimit("password_reset_per_email", max_count=5, window=timedelta(minutes=15))


class AccountPage(View):
    """Limits POST requests per address, disables caching and renders the expected errors."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            if request.method == "POST":
                enforce_rate_limit(ADDRESS_LIMIT, get_client_address(request))
            response = super().dispatch(request, *args, **kwargs)
        except RateLimitExceededError as error:
            response = render_error(
                request,
                status=error.status_code,
                code=error.code,
                title=_("Please wait"),
                message=str(error.user_message),
            )
        except LinkExpiredError as error:
            context = {"view": self, "title": error.user_message}
            response = render(request, "accounts/link_expired.html", context, status=error.status_code)
        add_never_cache_headers(response)
        return response


class CountryPage(AccountPage):
    def get(self, request: HttpRequest) -> HttpResponse:
        form = CountryForm(request.GET if "country" in request.GET else None)
        if form.is_valid():
            return redirect("sign_up_details", form.cleaned_data["country"])
        return render(request, "accounts/sign_up_country.html", {"form": form})


class SignUpPage(AccountPage):
    def get(self, request: HttpRequest, country: str) -> HttpResponse:
        if country not in load_time_zones_by_country():
            raise Http404(f"country={country} is unknown")
        owner_form = OwnerForm(request.POST or None)
        business_form = BusinessForm(request.POST or None, country=country)
        if not (owner_form.is_valid() and business_form.is_valid()):
            context = {"country": country, "owner_form": owner_form, "business_form": business_form}
            return render(request, "accounts/sign_up_details.html", context)
        email = owner_form.cleaned_data["email"]
        enforce_rate_limit(SIGN_UP_LIMIT, email)
        business_attributes = {**business_form.cleaned_data, "country": country, "locale": get_active_language()}
        services.start_sign_up(business_attributes=business_attributes, **owner_form.cleaned_data)
        message = _("To finish, open the link that we’ve sent to this address:")
        return render(request, "accounts/email_sent.html", {"email": email, "message": message})

    post = get  # The forms are unbound, and therefore invalid, in a GET request.


class PasswordResetPage(AccountPage):
    def get(self, request: HttpRequest) -> HttpResponse:
        form = EmailForm(request.POST or None)
        if not form.is_valid():
            return render(request, "accounts/password_reset.html", {"form": form})
        email = form.cleaned_data["email"]
        enforce_rate_limit(PASSWORD_RESET_LIMIT, email)
        services.start_password_reset(email=email)
        message = _("If this address has an account, we’ve sent it a link to choose a new password:")
        return render(request, "accounts/email_sent.html", {"email": email, "message": message})

    post = get


class LinkPage(AccountPage):
    """The page of an AccountLink. Only a valid POST consumes the link, because mail scanners send GET requests."""

    purpose: ClassVar[AccountLink.Purpose]

    def build_context(self, link: AccountLink) -> dict[str, Any]:
        return {"business": services.get_link_user(link).business}

    def save_password(self, link: AccountLink, password: str) -> None:
        services.set_password(link=link, password=password)

    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        link = get_link(purpose=self.purpose, token=token)
        form = PasswordForm(request.POST or None)
        context = {"link": link, "form": form, **self.build_context(link)}
        if not form.is_valid():
            return render(request, f"accounts/{self.purpose}_link.html", context)
        self.save_password(link, form.cleaned_data["password"])
        return render(request, "accounts/password_saved.html", context)

    post = get


class PasswordResetLinkPage(LinkPage):
    purpose = AccountLink.Purpose.PASSWORD_RESET


class InvitationLinkPage(LinkPage):
    purpose = AccountLink.Purpose.INVITATION


class SignUpLinkPage(LinkPage):
    purpose = AccountLink.Purpose.SIGN_UP

    def build_context(self, link: AccountLink) -> dict[str, Any]:
        return {"business_name": link.sign_up_details["business"]["name"]}

    def save_password(self, link: AccountLink, password: str) -> None:
        services.complete_sign_up(link=link, password=password)
