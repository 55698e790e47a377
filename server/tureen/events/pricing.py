"""What the client pays for an event: the package line and the extra charges."""

from dataclasses import dataclass
from decimal import Decimal

from tureen.accounts.models import Business
from tureen.core.money import ZERO
from tureen.core.tax import TaxableLine, Totals, calculate_totals
from tureen.events.models import Event, TaxCategory


@dataclass(frozen=True)
class PriceLine(TaxableLine):
    label: str
    tax_category: str


def get_tax_rate(business: Business, tax_category: str) -> Decimal:
    rates_by_category: dict[str, Decimal] = {
        TaxCategory.REDUCED: business.reduced_tax_rate,
        TaxCategory.STANDARD: business.standard_tax_rate,
        TaxCategory.ZERO: ZERO,
    }
    return rates_by_category[tax_category]


def get_price_lines(event: Event) -> list[PriceLine]:
    package_line = PriceLine(
        label=event.package_name,
        quantity=Decimal(event.headcount),
        unit_price=event.price_per_head,
        tax_category=TaxCategory.REDUCED,
        tax_rate=event.business.reduced_tax_rate,
    )
    charge_lines = [
        PriceLine(
            label=charge.label,
            quantity=charge.quantity,
            unit_price=charge.unit_price,
            tax_category=charge.tax_category,
            tax_rate=get_tax_rate(event.business, charge.tax_category),
        )
        for charge in event.charges.all()
    ]
    return [package_line, *charge_lines]


def calculate_event_totals(event: Event) -> Totals:
    return calculate_totals(get_price_lines(event), event.business.currency)


def is_reduced_rate(tax_rate: Decimal, business: Business) -> bool:
    return business.has_reduced_rate and tax_rate == business.reduced_tax_rate
