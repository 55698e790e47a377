"""Compares quotes with the price book. Nothing here reads or writes the database."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid4

from django.db import models
from django.utils.translation import gettext as _

from tureen.core.money import round_money, round_unit_cost
from tureen.core.text import collapse_whitespace
from tureen.imports.parsing.measures import PURCHASE_UNITS
from tureen.imports.price_lists.cells import Measure, RejectedRowError, build_number_error
from tureen.imports.price_lists.reading import Quote, build_pack_error
from tureen.library.ingredients.pricing import MAX_UNIT_COST, calculate_unit_cost
from tureen.library.units import Unit, convert_quantity

MAX_STORED_PACK_SIZE = 9_999_999
MAX_PACK_ROUNDING_RATIO = Decimal("0.002")


class ChangeStatus(models.TextChoices):
    NEW = "new"
    CHANGED = "changed"
    UNCHANGED = "unchanged"
    REJECTED = "rejected"


class IngredientPrice(NamedTuple):
    """The Ingredient fields that a price list reads. Tuples load several times faster than model instances."""

    id: UUID
    name: str
    supplier: str
    unit: str
    unit_cost: Decimal | None = None
    pack_size: Decimal | None = None
    pack_price: Decimal | None = None
    grams_per_ml: Decimal | None = None
    grams_per_each: Decimal | None = None


@dataclass(frozen=True, slots=True)
class PriceChange:
    quote: Quote
    before: IngredientPrice | None = None
    after: IngredientPrice | None = None
    error: str = ""

    @property
    def status(self) -> ChangeStatus:
        if self.after is None:
            return ChangeStatus.REJECTED
        if self.before is None:
            return ChangeStatus.NEW
        return ChangeStatus.UNCHANGED if self.before == self.after else ChangeStatus.CHANGED


def get_name_key(item: Quote | IngredientPrice) -> Hashable:
    return collapse_whitespace(item.name.casefold())


def get_offer_key(item: Quote | IngredientPrice) -> Hashable:
    return get_name_key(item), collapse_whitespace(item.supplier.casefold())


def match_quotes(quotes: Sequence[Quote], prices: Sequence[IngredientPrice]) -> dict[int, IngredientPrice]:
    """Pair quotes, by index, with ingredients: first by name and supplier, then the remainder by name alone."""
    matches: dict[int, IngredientPrice] = {}
    key_functions: list[Callable[[Quote | IngredientPrice], Hashable]] = [get_offer_key, get_name_key]
    for get_key in key_functions:
        matched_ids = {price.id for price in matches.values()}
        prices_by_key = defaultdict(list)
        for price in reversed(prices):
            if price.id not in matched_ids:
                prices_by_key[get_key(price)].append(price)
        matched_offers = {get_offer_key(quotes[index]) for index in matches}
        for index, quote in enumerate(quotes):
            if get_offer_key(quote) not in matched_offers and (candidates := prices_by_key.get(get_key(quote))):
                matches[index] = candidates.pop()
    return matches


def plan_changes(
    quotes: Sequence[Quote], prices: Sequence[IngredientPrice], *, currency: str, adds_new: bool
) -> list[PriceChange]:
    matches = match_quotes(quotes, prices)
    row_numbers_by_offer: dict[Hashable, int] = {}
    changes = []
    for index, quote in enumerate(quotes):
        before = matches.get(index)
        error = quote.error
        if before is None and (row_number := row_numbers_by_offer.get(get_offer_key(quote))):
            message = _("This ingredient is already on row %(row_number)d. Remove or rename one of them.")
            error = error or message % {"row_number": row_number}
        elif before is None and not adds_new:
            continue
        row_numbers_by_offer.setdefault(get_offer_key(quote), quote.row_number)
        changes.append(PriceChange(quote, error=error) if error else plan_change(quote, before, currency))
    return changes


def plan_change(quote: Quote, before: IngredientPrice | None, currency: str) -> PriceChange:
    try:
        return PriceChange(quote, before, apply_quote(quote, before, currency))
    except RejectedRowError as error:
        return PriceChange(quote, error=str(error.user_message))


def apply_quote(quote: Quote, before: IngredientPrice | None, currency: str) -> IngredientPrice:
    # Suppliers write zero for "ask us", so neither that nor an empty cell replaces a price.
    if not quote.price:
        if before and before.unit_cost == quote.price:
            return before
        raise RejectedRowError(f"{quote.row_number=} has no price", user_message=_("This row has no price."))
    measure = resolve_measure(quote, before)
    new_unit = PURCHASE_UNITS.get(measure.unit, measure.unit) if measure.quantity > 1 else measure.unit
    price = before or IngredientPrice(uuid4(), quote.name, quote.supplier, new_unit)
    if quote.supplier and get_offer_key(quote) != get_offer_key(price):
        price = price._replace(supplier=quote.supplier)
    size = convert_measure(measure, price)
    if quote.price / size > MAX_UNIT_COST:
        raise build_number_error(f"{quote.price:f}")
    pack_size, pack_price = round(min(size, Decimal(MAX_STORED_PACK_SIZE)), 3), round_money(quote.price, currency)
    is_storable = pack_price == round_unit_cost(quote.price) and abs(pack_size - size) <= size * MAX_PACK_ROUNDING_RATIO
    if quote.is_pack_price and is_storable:
        unit_cost = calculate_unit_cost(pack_price=pack_price, pack_size=pack_size)
        return price._replace(unit_cost=unit_cost, pack_size=pack_size, pack_price=pack_price)
    unit_cost = calculate_unit_cost(pack_price=quote.price, pack_size=size)
    return price if unit_cost == price.unit_cost else price._replace(unit_cost=unit_cost, pack_price=None)


def resolve_measure(quote: Quote, before: IngredientPrice | None) -> Measure:
    """A bare price is per unit of the stored ingredient, unless it could be for that ingredient's pack."""
    if quote.measure is not None:
        return quote.measure
    if before is None or before.pack_size not in (None, 1):
        raise build_pack_error(quote.name)
    return Measure(Decimal(1), before.unit)


def convert_measure(measure: Measure, price: IngredientPrice) -> Decimal:
    size = convert_quantity(measure.quantity, measure.unit, price)
    if size is None:
        message = _("Can’t convert “%(file_unit)s” to “%(unit)s”. Add a weight to this ingredient in your price book.")
        labels = {"file_unit": Unit(measure.unit).label, "unit": Unit(price.unit).label}
        raise RejectedRowError(f"{measure.unit=} is not convertible to {price.unit=}", user_message=message % labels)
    return size
