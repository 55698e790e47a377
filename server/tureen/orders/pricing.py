from decimal import Decimal

from tureen.accounts.models import Business
from tureen.core.tax import TaxableLine, Totals, calculate_totals


def calculate_package_totals(business: Business, *, price_per_head: Decimal, headcount: int) -> Totals:
    line = TaxableLine(quantity=Decimal(headcount), unit_price=price_per_head, tax_rate=business.reduced_tax_rate)
    return calculate_totals([line], business.currency)
