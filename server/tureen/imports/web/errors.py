from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError


class PageUnavailableError(DomainError):
    code = "page_unavailable"
    status_code = 422
    user_message = gettext_lazy("We couldn’t open this page. Check the link, or paste the recipe’s text instead.")


class PrivateAddressError(PageUnavailableError):
    user_message = gettext_lazy("Only pages on public websites can be imported.")


class PageTimeoutError(PageUnavailableError):
    user_message = gettext_lazy("This page took too long to load. The limit is 10 seconds.")


class TooManyRedirectsError(PageUnavailableError):
    user_message = gettext_lazy("This link redirects too often. The limit is 5 redirects.")


class PageTooLargeError(PageUnavailableError):
    user_message = gettext_lazy("This page is too large. The limit is 5 MB.")


class PageTooComplexError(PageUnavailableError):
    user_message = gettext_lazy("This page is too large. The limit is 30,000 HTML elements.")
