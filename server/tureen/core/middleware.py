import codecs

from django.conf import settings
from django.core.exceptions import BadRequest
from django.http import HttpRequest, HttpResponseBase
from django.middleware.locale import LocaleMiddleware
from django.utils import translation
from django.utils.deprecation import MiddlewareMixin

from tureen.core.languages import LANGUAGE_NAMES


class Utf8RequestMiddleware(MiddlewareMixin):
    """Refuses a request in another charset. Django accepts any Python codec, and some decode to invalid text."""

    def process_request(self, request: HttpRequest) -> None:
        if request.encoding and codecs.lookup(request.encoding).name != "utf-8":
            raise BadRequest(f"charset={request.encoding}, expected utf-8")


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
