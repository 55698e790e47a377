"""A card gateway that moves no money. Only the development settings load it."""

from decimal import Decimal

from tureen.accounts.models import Business
from tureen.billing.payments.gateway import Card, CardDeclinedError, PaymentGateway

APPROVED_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"


class FakeCardGateway(PaymentGateway):
    """Approves APPROVED_CARD_NUMBER and declines every other card."""

    def charge_card(self, *, business: Business, card: Card, amount: Decimal, idempotency_key: str) -> str:
        if card.number != APPROVED_CARD_NUMBER:
            raise CardDeclinedError("card.number is not APPROVED_CARD_NUMBER")
        return f"test-charge-{idempotency_key[:8]}"

    def refund_charge(self, *, business: Business, provider_ref: str, amount: Decimal, idempotency_key: str) -> str:
        return f"test-refund-{idempotency_key[:8]}"
