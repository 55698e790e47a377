"""Connects a business to a mock provider through the real services."""

from dataclasses import replace
from datetime import date

from dev.mock_accounting.companies import create_grant
from dev.mock_accounting.models import MockCompany
from tureen.accounting.connections.mapping import load_mapping_form, save_mapping
from tureen.accounting.connections.services import complete_authorization
from tureen.accounting.models import AccountingAuthorization
from tureen.accounts.models import Business, User


def connect_mock_provider(owner: User, provider: str, company_name: str = "Demo Books") -> MockCompany:
    grant = create_grant(provider, [company_name], owner.business.country, owner.business.currency)
    company = grant.companies.get()
    state = AccountingAuthorization.objects.create(business=owner.business, user=owner, provider=provider).state_token
    complete_authorization(provider=provider, state=state, code=grant.code, realm_id=str(company.id))
    return company


def save_suggested_mapping(business: Business, start_date: date = date(2000, 1, 1)) -> None:
    form = load_mapping_form(business=business)
    mapping = replace(form.mapping, start_date=start_date, revenue_account_id=form.settings.revenue_accounts[0].id)
    save_mapping(business=business, mapping=mapping)
