"""The values that an invoice freezes in JSON columns, where decimals and dates are strings."""

from dataclasses import dataclass, fields
from datetime import date
from decimal import Decimal
from typing import Any, Self


@dataclass(frozen=True, kw_only=True)
class Party:
    name: str
    address_line1: str = ""
    address_line2: str = ""
    city: str = ""
    region: str = ""
    postal_code: str = ""
    country: str = ""
    tax_reg_no: str = ""

    @classmethod
    def copy_from(cls, source: object, **overrides: Any) -> Self:
        """Copy every field that is not in `overrides` from the attribute of `source` with the same name."""
        names = [field.name for field in fields(cls) if field.name not in overrides]
        return cls(**{name: getattr(source, name) for name in names}, **overrides)


@dataclass(frozen=True, kw_only=True)
class Buyer(Party):
    contact_name: str = ""
    reference: str = ""
    place_of_supply: str = ""  # The state in which the event is served. Empty means the seller's.


@dataclass(frozen=True, kw_only=True)
class Seller(Party):
    currency: str
    time_zone: str
    tax_label: str
    registration_label: str
    contact_email: str
    bank_account_name: str
    bank_account_number: str
    bank_code: str


@dataclass(frozen=True, kw_only=True)
class InvoiceLine:
    label: str
    description: str = ""
    quantity: Decimal
    unit_price: Decimal
    tax_rate: Decimal
    net: Decimal
    tax: Decimal  # The line's share of its rate's tax. The shares of one rate sum to that rate's total.
    is_reduced_rate: bool = False


@dataclass(frozen=True)
class Prepayment:
    """Money received before the invoice was issued, printed below its total."""

    kind: str
    paid_on: date
    amount: Decimal


def parse_line(data: dict[str, Any]) -> InvoiceLine:
    decimals: dict[str, Any] = {
        name: Decimal(data[name]) for name in ("quantity", "unit_price", "tax_rate", "net", "tax")
    }
    return InvoiceLine(**data | decimals)


def parse_prepayment(data: dict[str, Any]) -> Prepayment:
    return Prepayment(data["kind"], date.fromisoformat(str(data["paid_on"])), Decimal(data["amount"]))
