from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from tureen.core.tax import Totals, calculate_totals
from tureen.events.models import Event, EventCharge, TaxCategory
from tureen.events.pricing import get_price_lines, get_tax_rate


class PricedCharge(NamedTuple):
    charge: EventCharge
    tax_rate: Decimal
    net: Decimal


class CategoryTaxRate(NamedTuple):
    tax_category: str
    tax_rate: Decimal


@dataclass(frozen=True)
class EventPricing:
    package_net: Decimal
    charges: list[PricedCharge]
    totals: Totals
    tax_rates: list[CategoryTaxRate]
    has_reduced_rate: bool


def get_event_pricing(event: Event) -> EventPricing:
    """Return the bill of `event`, whose charges must be prefetched."""
    business = event.business
    package_line, *charge_lines = get_price_lines(event)
    return EventPricing(
        package_net=package_line.calculate_net(business.currency),
        charges=[
            PricedCharge(charge, line.tax_rate, line.calculate_net(business.currency))
            for charge, line in zip(event.charges.all(), charge_lines, strict=True)
        ],
        totals=calculate_totals([package_line, *charge_lines], business.currency),
        tax_rates=[CategoryTaxRate(category, get_tax_rate(business, category)) for category in TaxCategory.values],
        has_reduced_rate=business.has_reduced_rate,
    )
