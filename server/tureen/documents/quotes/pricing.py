"""The prices of a proposal or contract."""

from dataclasses import asdict
from decimal import Decimal

from tureen.accounts.models import Business
from tureen.core.money import HUNDRED, round_money
from tureen.core.tax import RateTotal, Totals
from tureen.documents.models import Document
from tureen.events.pricing import calculate_event_totals


def calculate_deposit_amount(gross: Decimal, business: Business) -> Decimal:
    return round_money(gross * business.deposit_percent / HUNDRED, business.currency)


def serialize_totals(totals: Totals) -> list[dict[str, str]]:
    return [{name: str(value) for name, value in asdict(rate_total).items()} for rate_total in totals.by_rate]


def parse_totals(rows: list[dict[str, str]]) -> Totals:
    return Totals(tuple(RateTotal(**{name: Decimal(value) for name, value in row.items()}) for row in rows))


def get_quoted_totals(document: Document) -> Totals | None:
    """Return the totals that `document` prints, or None if it is not a proposal or contract."""
    if document.kind not in Document.QUOTE_KINDS:
        return None
    if not document.is_frozen:
        return calculate_event_totals(document.event)
    return parse_totals(document.rate_totals)
