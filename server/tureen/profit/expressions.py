"""SQL forms of the rounded amounts, for sums over many events. PostgreSQL's ROUND is half-up, like `round_money`."""

from babel.numbers import get_currency_precision
from django.db.models import Expression, F, Func, IntegerField, Model, OuterRef, Subquery
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast, Coalesce, Extract, Round

from tureen.core.models import MoneyField
from tureen.core.money import ZERO
from tureen.events.models import SupplyCost
from tureen.staffing.models import Shift


def build_rounded_amount(amount: Combinable, currency: str) -> Expression:
    return Round(amount, get_currency_precision(currency), output_field=MoneyField())


def build_event_total(model: type[Model], amount: Combinable) -> Expression:
    """Return the sum of `amount` over the outer Event's rows of `model`."""
    total = Func(amount, function="SUM", output_field=MoneyField())  # Sum would add a GROUP BY.
    rows = model._default_manager.filter(event=OuterRef("id")).order_by()
    return Coalesce(Subquery(rows.values(total=total)), ZERO, output_field=MoneyField())


def build_package_net(currency: str) -> Expression:
    """Return the net amount of an Event's package line."""
    return build_rounded_amount(F("price_per_head") * F("headcount"), currency)


def build_charge_net(currency: str) -> Expression:
    """Return the net amount of an EventCharge."""
    return build_rounded_amount(F("unit_price") * F("quantity"), currency)


def build_supplies_total() -> Expression:
    return build_event_total(SupplyCost, F("amount"))


def build_labour_total(currency: str) -> Expression:
    """Return the cost of an Event's shifts."""
    minute_count = Cast(Extract(F("end") - F("start"), "epoch"), IntegerField()) / 60
    return build_event_total(Shift, build_rounded_amount(F("hourly_rate") * minute_count / 60, currency))
