"""The provider-independent values that the clients accept and return."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any

Json = dict[str, Any]


@dataclass(frozen=True)
class Option:
    id: str
    name: str


@dataclass(frozen=True)
class TaxCode(Option):
    rate: Decimal
    # QuickBooks composes a code from rates, such as GST and PST. The percentages are strings, keyed by rate ID.
    component_rates: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class OrganisationSettings:
    country: str
    currency: str
    revenue_accounts: list[Option]
    payment_accounts: list[Option]
    tax_codes: list[TaxCode]


@dataclass(frozen=True)
class SalesLine:
    description: str
    quantity: Decimal
    unit_price: Decimal
    net: Decimal
    tax: Decimal
    tax_code: TaxCode


@dataclass(frozen=True)
class SalesDocument:
    is_credit_note: bool
    number: str
    contact_id: str
    issue_date: date
    due_date: date
    currency: str
    reference: str
    lines: list[SalesLine]


@dataclass(frozen=True)
class RemoteDocument:
    id: str
    contact_id: str
    total: Decimal


@dataclass(frozen=True)
class Transfer:
    """A payment or refund. `reference` identifies it at the provider after an unknown outcome."""

    reference: str
    contact_id: str
    account_id: str
    date: date
    amount: Decimal
    description: str


class RecordType(StrEnum):
    INVOICE = "invoice"
    CREDIT_NOTE = "credit_note"
    PAYMENT = "payment"  # Created on an invoice.
    ADVANCE = "advance"  # Created as the contact's credit: a Xero overpayment or an unapplied QuickBooks payment.


@dataclass(frozen=True)
class RemoteRecord:
    type: RecordType
    id: str
