import codecs

from django.conf import settings
from django.core.exceptions import BadRequest
from django.http import HttpRequest, HttpResponseBase
from django.middleware.locale import LocaleMiddleware
from django.utils import translation
from django.utils.deprecation import MiddlewareMixin

from tureen.core.languages import LANGUAGE_NAMES


def is_api_request(request: HttpRequest) -> bool:
    return request.path.startswith("/api/")


class Utf8RequestMiddleware(MiddlewareMixin):
    """Refuses a request in another charset. Django accepts any Python codec, and some decode to invalid text."""

    def process_request(self, request: HttpRequest) -> None:
        if request.encoding and codecs.lookup(request.encoding).name != "utf-8":
            raise BadRequest(f"charset={request.encoding}, expected utf-8")


class ApiMiddleware(MiddlewareMixin):
    """Keeps the phone's cookie store and HTTP cache out of the API. List it before LanguageMiddleware."""

    def process_request(self, request: HttpRequest) -> None:
        if is_api_request(request):  # On Android, the app sends the cookies of the order page in its web view.
            request.COOKIES.pop(settings.LANGUAGE_COOKIE_NAME, None)

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        if is_api_request(request):  # The HTTP cache is on disk, and a sign-out does not clear it.
            response["Cache-Control"] = "no-store"
        return response


class LanguageMiddleware(LocaleMiddleware):
    """Follows Accept-Language, unless the page's switcher has set the `lang` query parameter or its cookie."""

    def process_request(self, request: HttpRequest) -> None:
        super().process_request(request)
        if (language := request.GET.get("lang", "")) in LANGUAGE_NAMES:
            translation.activate(language)

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        if (language := request.GET.get("lang", "")) in LANGUAGE_NAMES:
            response.set_cookie(
                settings.LANGUAGE_COOKIE_NAME, language.lower(), max_age=settings.LANGUAGE_COOKIE_AGE, samesite="Lax"
            )
        return super().process_response(request, response)
