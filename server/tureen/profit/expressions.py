"""SQL forms of the rounded amounts, for sums over many events. PostgreSQL's ROUND is half-up, like `round_money`."""

from typing import Any

from babel.numbers import get_currency_precision
from django.db.models import Expression, F, Func, IntegerField, OuterRef, QuerySet, Subquery
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast, Extract, Round

from tureen.core.models import MoneyField


def build_rounded_amount(amount: Combinable, currency: str) -> Expression:
    return Round(amount, get_currency_precision(currency), output_field=MoneyField())


def build_event_total(rows: QuerySet[Any], amount: Combinable) -> Subquery:
    """Return the sum of `amount` over the outer Event's `rows`, which is NULL if it has none."""
    total = Func(amount, function="SUM", output_field=MoneyField())  # Sum would add a GROUP BY.
    return Subquery(rows.filter(event=OuterRef("id")).order_by().values(total=total))


def build_package_net(currency: str) -> Expression:
    """Return the net amount of an Event's package line."""
    return build_rounded_amount(F("price_per_head") * F("headcount"), currency)


def build_charge_net(currency: str) -> Expression:
    """Return the net amount of an EventCharge."""
    return build_rounded_amount(F("unit_price") * F("quantity"), currency)


def build_shift_cost(currency: str) -> Expression:
    """Return the cost of a Shift."""
    minute_count = Cast(Extract(F("end") - F("start"), "epoch"), IntegerField()) / 60
    return build_rounded_amount(F("hourly_rate") * minute_count / 60, currency)
