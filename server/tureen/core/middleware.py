from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.middleware.locale import LocaleMiddleware
from django.utils import translation

from tureen.core.languages import LANGUAGE_NAMES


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
