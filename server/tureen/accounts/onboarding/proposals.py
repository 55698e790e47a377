from typing import Any

from babel.numbers import get_territory_currencies
from django.utils.translation import gettext as _

from tureen.accounts.regions import get_main_time_zone
from tureen.core.tax_profiles import load_tax_profiles


def propose_regional_settings(country: str) -> dict[str, Any]:
    """Return the Business values that sign-up proposes for `country`. A rate is None where the owner must enter it."""
    profile = load_tax_profiles().get(country)
    return {
        "time_zone": get_main_time_zone(country),
        "currency": profile.currency if profile else get_territory_currencies(country)[-1],
        "tax_label": profile.tax_label if profile and profile.tax_label else _("VAT"),
        "registration_label": profile.registration_label if profile else _("Tax number"),
        "reduced_tax_rate": profile.catering_rate if profile else None,
        "standard_tax_rate": profile.standard_rate if profile else None,
    }
