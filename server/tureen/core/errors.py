from django.utils.translation import gettext_lazy
from django_stubs_ext import StrOrPromise

BODY_TOO_LARGE_MESSAGE = gettext_lazy("This is too much to send at once. The limit is 1 MB.")


class DomainError(Exception):
    """A violated business rule. The exception message is for developers; `user_message` is what the user sees."""

    code = "conflict"
    status_code = 409
    user_message: StrOrPromise = gettext_lazy("This can’t be done right now.")

    def __init__(self, message: str, *, user_message: StrOrPromise | None = None) -> None:
        super().__init__(message)
        if user_message is not None:
            self.user_message = user_message
