"""The interface to a card processor. The PAYMENT_GATEWAY setting names the class; docs/payments.md has an example."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from decimal import Decimal

from django.conf import settings
from django.utils.module_loading import import_string
from django.utils.translation import gettext_lazy

from tureen.accounts.models import Business
from tureen.core.errors import DomainError


class CardDeclinedError(DomainError):
    """The processor refused, and no money moved."""

    code = "card_declined"
    status_code = 402
    user_message = gettext_lazy("The card was declined and nothing was charged. Try another card.")


class GatewayUnavailableError(DomainError):
    """The outcome is unknown. The next attempt has the same idempotency key."""

    code = "gateway_unavailable"
    user_message = gettext_lazy("We couldn’t reach the card processor. It’s safe to try again.")


@dataclass(frozen=True, repr=False)  # Without a repr, no log or traceback can print the fields.
class Card:
    number: str
    expiry_month: int
    expiry_year: int
    security_code: str


class PaymentGateway(ABC):
    """Amounts are in `business.currency`. Calls with the same `idempotency_key` must move money at most once."""

    @abstractmethod
    def charge_card(self, *, business: Business, card: Card, amount: Decimal, idempotency_key: str) -> str:
        """Return the processor's reference, or raise CardDeclinedError or GatewayUnavailableError."""

    @abstractmethod
    def refund_charge(self, *, business: Business, provider_ref: str, amount: Decimal, idempotency_key: str) -> str:
        """Return the reference of the refund, or raise GatewayUnavailableError."""


def load_gateway() -> PaymentGateway | None:
    return import_string(settings.PAYMENT_GATEWAY)() if settings.PAYMENT_GATEWAY else None
