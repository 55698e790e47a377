"""A sync row stores an error's `code` and `values`, so that each reader gets the message in their language."""

from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError

PROVIDER_NAMES = {"quickbooks": "QuickBooks Online", "xero": "Xero"}
MAX_DETAIL_LENGTH = 500

MESSAGES = {
    "provider_unavailable": gettext_lazy("%(provider)s isn’t answering. Try again in a few minutes."),
    "reconnect_required": gettext_lazy(
        "Tureen has lost access to %(provider)s. An owner can reconnect it in Settings, under Accounting."
    ),
    "provider_rejected": gettext_lazy("%(provider)s refused this: %(detail)s"),
    "tax_rate_unmapped": gettext_lazy(
        "A tax rate on this invoice has no match in %(provider)s. An owner can choose one in Settings, under "
        "Accounting."
    ),
    "number_in_use": gettext_lazy(
        "%(provider)s has this number for a different client. Change the number or the client there, then retry."
    ),
    "total_mismatch": gettext_lazy(
        "The total is %(remote_total)s in %(provider)s and %(total)s in Tureen. Correct it in %(provider)s, then retry."
    ),
    "refund_without_credit": gettext_lazy(
        "The client has no credit in %(provider)s to cover this refund. Issue a credit note, and the refund follows it."
    ),
}


def describe_error(code: str, provider: str, values: dict[str, str]) -> str:
    return str(MESSAGES[code]) % {"provider": PROVIDER_NAMES[provider], **values}


class AccountingError(DomainError):
    def __init__(self, message: str, *, provider: str, **values: str) -> None:
        self.values = {name: value[:MAX_DETAIL_LENGTH] for name, value in values.items()}
        super().__init__(f"provider={provider}: {message}", user_message=describe_error(self.code, provider, values))


class ProviderUnavailableError(AccountingError):
    """The request's outcome is unknown: the provider may have saved it."""

    code = "provider_unavailable"


class RateLimitedError(ProviderUnavailableError):
    def __init__(self, *, provider: str, retry_after_seconds: int) -> None:
        super().__init__(f"HTTP 429 with {retry_after_seconds=}", provider=provider)
        self.retry_after_seconds = retry_after_seconds


class ReconnectRequiredError(AccountingError):
    code = "reconnect_required"


class ProviderRejectedError(AccountingError):
    code = "provider_rejected"


class DuplicateRecordError(ProviderRejectedError):
    pass


class TaxRateUnmappedError(AccountingError):
    code = "tax_rate_unmapped"


class NumberInUseError(AccountingError):
    code = "number_in_use"


class TotalMismatchError(AccountingError):
    code = "total_mismatch"


class RefundWithoutCreditError(AccountingError):
    code = "refund_without_credit"
