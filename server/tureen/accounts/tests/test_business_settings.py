import pytest

from tests.support.responses import list_error_fields
from tureen.accounts.business.identifiers import is_unusual_tax_number
from tureen.accounts.models import Business
from tureen.core.tax_profiles import load_tax_profiles
from tureen.media.tests.factories import MediaFileFactory

BUSINESS_PATH = "/api/v1/business"
BANK_DETAILS_PATH = "/api/v1/business/bank-details"


def test_manager_updates_the_settings(manager_api):
    changes = {"name": "Quay Kitchen", "depositPercent": "12.5", "paymentTermDays": 30, "timeZone": "Asia/Kolkata"}
    manager_api.patch(BUSINESS_PATH, changes)
    assert changes.items() <= manager_api.get(BUSINESS_PATH).json().items()


def test_settings_route_does_not_write_bank_details(business, manager_api):
    manager_api.patch(BUSINESS_PATH, {"bankAccountNumber": "1", "paymentLinkUrl": "https://pay.example"})
    business.refresh_from_db()
    assert (business.bank_account_number, business.payment_link_url) == ("", "")


def test_settings_route_does_not_return_bank_details(manager_api):
    Business.objects.update(bank_account_number="12345678")
    assert "12345678" not in manager_api.get(BUSINESS_PATH).text


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", ""),
        ("country", "XX"),
        ("country", ""),
        ("currency", "ABC"),
        ("timeZone", "Mars/Olympus"),
        ("reducedTaxRate", "100.001"),
        ("depositPercent", "-1"),
        ("paymentTermDays", 366),
        ("orderSlug", "two words"),
        pytest.param("contractTerms", "x" * 20_001, id="contractTerms"),
    ],
)
def test_invalid_setting_is_refused_at_its_field(owner_api, field_name, value):
    assert list_error_fields(owner_api.patch(BUSINESS_PATH, {field_name: value})) == [field_name]


def test_unusual_tax_number_is_saved_with_a_warning(owner_api):
    settings = owner_api.patch(BUSINESS_PATH, {"taxRegNo": "100-234-567 AB"}).json()
    assert (settings["taxRegNo"], settings["isTaxRegNoUnusual"]) == ("100-234-567 AB", True)


@pytest.mark.parametrize(
    ("country", "tax_number"), [("IE", "IE 6388047V"), ("IE", ""), ("JP", "T5835678256246"), ("AE", "1"), ("KE", "1")]
)
def test_valid_empty_or_uncheckable_tax_number_has_no_warning(country, tax_number):
    assert not is_unusual_tax_number(tax_number, country=country)


def test_every_stdnum_module_in_the_tax_profiles_rejects_text():
    countries = [profile.country for profile in load_tax_profiles().values() if profile.stdnum_module]
    assert [country for country in countries if not is_unusual_tax_number("رقم ?", country=country)] == []


@pytest.mark.parametrize(
    ("account_number", "expected_number"),
    [("ie29 aibk 9311 5212 3456 78", "IE29AIBK93115212345678"), ("12-3456-789", "12-3456-789"), ("", "")],
)
def test_iban_or_domestic_account_number_is_saved(owner_api, account_number, expected_number):
    response = owner_api.patch(BANK_DETAILS_PATH, {"bankAccountNumber": account_number})
    assert response.json()["bankAccountNumber"] == expected_number


@pytest.mark.parametrize(
    ("field_name", "value"), [("bankAccountNumber", "IE29AIBK93115212345679"), ("paymentLinkUrl", "http://pay.example")]
)
def test_invalid_bank_detail_is_refused_at_its_field(owner_api, field_name, value):
    assert list_error_fields(owner_api.patch(BANK_DETAILS_PATH, {field_name: value})) == [field_name]


@pytest.mark.parametrize(
    ("is_locked", "currency", "expected_status"), [(False, "GBP", 200), (True, "GBP", 422), (True, "EUR", 200)]
)
def test_currency_changes_only_while_unlocked(owner_api, is_locked, currency, expected_status):
    Business.objects.update(is_currency_locked=is_locked)
    response = owner_api.patch(BUSINESS_PATH, {"currency": currency, "isCurrencyLocked": False})
    assert response.status_code == expected_status


def test_order_slug_of_another_business_is_refused(owner_api, other_business):
    response = owner_api.patch(BUSINESS_PATH, {"orderSlug": other_business.order_slug.upper()})
    assert list_error_fields(response) == ["orderSlug"]


def test_logo_can_be_set(business, owner_api):
    logo = MediaFileFactory(business=business, purpose="logo")
    assert owner_api.patch(BUSINESS_PATH, {"logoId": logo.id}).json()["logo"]["url"] == logo.url


def test_logo_can_be_removed(business, owner_api):
    Business.objects.update(logo=MediaFileFactory(business=business, purpose="logo"))
    assert owner_api.patch(BUSINESS_PATH, {"logoId": None}).json()["logo"] is None


def test_logo_must_be_a_logo_upload_of_the_business(business, owner_api):
    for media_file in (MediaFileFactory(purpose="logo"), MediaFileFactory(business=business, purpose="attachment")):
        assert list_error_fields(owner_api.patch(BUSINESS_PATH, {"logoId": media_file.id})) == ["logoId"]


@pytest.mark.parametrize(
    ("path", "expected_option"),
    [
        ("countries", {"value": "EG", "label": "مصر"}),
        ("currencies", {"value": "EUR", "label": "يورو (EUR)"}),
        ("time-zones", {"value": "Africa/Cairo", "label": "القاهرة (مصر)"}),
    ],
)
def test_options_use_the_request_language(owner_api, path, expected_option):
    assert expected_option in owner_api.get(f"/api/v1/{path}", headers={"Accept-Language": "ar"}).json()


@pytest.mark.parametrize(("country", "expected_values"), [("DE", ("EUR", "7")), ("US", ("USD", None))])
def test_tax_proposal_follows_the_country(manager_api, country, expected_values):
    manager_api.patch(BUSINESS_PATH, {"country": country})
    proposal = manager_api.get(f"{BUSINESS_PATH}/tax-proposal").json()
    assert (proposal["currency"], proposal["reducedTaxRate"]) == expected_values
