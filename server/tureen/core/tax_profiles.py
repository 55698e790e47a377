"""The currency, tax labels and rates for served food that sign-up proposes in each country."""

import csv
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from pathlib import Path

EU_COUNTRIES = frozenset("AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK".split())  # noqa: SIM905
TAX_PROFILES_PATH = Path(__file__).parent / "data" / "tax_profiles.csv"


@dataclass(frozen=True)
class TaxProfile:
    country: str
    currency: str
    tax_label: str
    registration_label: str
    standard_rate: Decimal | None  # None where the rate varies by region and the owner must enter it.
    catering_rate: Decimal | None
    stdnum_module: str


@cache
def load_tax_profiles() -> dict[str, TaxProfile]:
    with TAX_PROFILES_PATH.open(encoding="utf-8", newline="") as csv_file:
        return {
            row["country"]: TaxProfile(
                country=row["country"],
                currency=row["currency"],
                tax_label=row["tax_label"],
                registration_label=row["registration_label"],
                standard_rate=Decimal(row["standard_rate"]) if row["standard_rate"] else None,
                catering_rate=Decimal(row["catering_rate"]) if row["catering_rate"] else None,
                stdnum_module=row["stdnum_module"],
            )
            for row in csv.DictReader(csv_file)
        }
