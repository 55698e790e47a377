from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from tureen.core.money import HUNDRED, ZERO, round_money


@dataclass(frozen=True)
class TaxableLine:
    quantity: Decimal
    unit_price: Decimal
    tax_rate: Decimal  # In percent.

    def calculate_net(self, currency: str) -> Decimal:
        return round_money(self.quantity * self.unit_price, currency)


@dataclass(frozen=True)
class RateTotal:
    tax_rate: Decimal
    net: Decimal
    tax: Decimal

    @property
    def gross(self) -> Decimal:
        return self.net + self.tax


@dataclass(frozen=True)
class Totals:
    by_rate: tuple[RateTotal, ...]

    @property
    def net(self) -> Decimal:
        return sum((rate_total.net for rate_total in self.by_rate), ZERO)

    @property
    def tax(self) -> Decimal:
        return sum((rate_total.tax for rate_total in self.by_rate), ZERO)

    @property
    def gross(self) -> Decimal:
        return self.net + self.tax


def calculate_totals(lines: Iterable[TaxableLine], currency: str) -> Totals:
    """Round each line's net amount, then round the tax once per rate, as EN 16931 requires."""
    net_by_rate: defaultdict[Decimal, Decimal] = defaultdict(Decimal)
    for line in lines:
        net_by_rate[line.tax_rate] += line.calculate_net(currency)
    return Totals(
        tuple(
            RateTotal(tax_rate=tax_rate, net=net, tax=round_money(net * tax_rate / HUNDRED, currency))
            for tax_rate, net in sorted(net_by_rate.items())
        )
    )
