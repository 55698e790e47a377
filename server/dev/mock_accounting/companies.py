from dev.mock_accounting import quickbooks, xero
from dev.mock_accounting.models import MockCompany, MockGrant

TAX_RATES = {"Standard rate": 23, "Reduced rate": 13.5, "Second reduced rate": 9, "Zero rate": 0}
ROW_BUILDERS = {"quickbooks": quickbooks.build_initial_rows, "xero": xero.build_initial_rows}


def create_grant(provider: str, names: list[str], country: str = "IE", currency: str = "EUR") -> MockGrant:
    """Grant access to the companies with `names`, creating those that do not exist."""
    grant = MockGrant.objects.create()
    defaults = {"country": country, "currency": currency, "rows_by_entity": ROW_BUILDERS[provider](TAX_RATES)}
    for name in names:
        grant.companies.add(MockCompany.objects.get_or_create(provider=provider, name=name, defaults=defaults)[0])
    return grant
