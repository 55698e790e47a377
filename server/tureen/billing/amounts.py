"""Arithmetic on totals by tax rate. No function here gains or loses a minor unit."""

from collections.abc import Iterable
from decimal import Decimal
from itertools import groupby
from operator import attrgetter

from tureen.core.money import HUNDRED, ZERO, round_money
from tureen.core.tax import RateTotal, Totals


def sum_totals(addends: Iterable[Totals]) -> Totals:
    get_rate = attrgetter("tax_rate")
    rate_totals = sorted((rate_total for totals in addends for rate_total in totals.by_rate), key=get_rate)
    groups = ((tax_rate, Totals(tuple(group))) for tax_rate, group in groupby(rate_totals, key=get_rate))
    return Totals(tuple(RateTotal(rate, group.net, group.tax) for rate, group in groups))


def negate_totals(totals: Totals) -> Totals:
    return Totals(tuple(RateTotal(total.tax_rate, -total.net, -total.tax) for total in totals.by_rate))


def subtract_totals(minuend: Totals, subtrahends: Iterable[Totals]) -> Totals:
    """Subtract by rate, and omit each rate of which nothing remains."""
    difference = sum_totals([minuend, *map(negate_totals, subtrahends)])
    return Totals(tuple(rate_total for rate_total in difference.by_rate if rate_total.net or rate_total.tax))


def prorate_totals(totals: Totals, gross: Decimal, currency: str) -> Totals:
    """Split `gross` across the rates of `totals` in proportion, and extract the tax from each part."""
    if gross == totals.gross:
        return totals
    # A rate is negative when a deposit paid for more than is now charged at it, such as after a rate change.
    charged_totals = Totals(tuple(rate_total for rate_total in totals.by_rate if rate_total.gross > 0))
    parts = []
    cumulative_weight = allocated_gross = ZERO
    for rate_total in charged_totals.by_rate:
        # Rounding the running sum, instead of each part, makes the parts sum to `gross`.
        cumulative_weight += rate_total.gross
        part = round_money(gross * cumulative_weight / charged_totals.gross, currency) - allocated_gross
        allocated_gross += part
        tax = round_money(part * rate_total.tax_rate / (HUNDRED + rate_total.tax_rate), currency)
        if part:
            parts.append(RateTotal(rate_total.tax_rate, net=part - tax, tax=tax))
    return Totals(tuple(parts))
