from datetime import timedelta
from decimal import Decimal
from zoneinfo import available_timezones

import pytest
from django.test import Client

from tests.support.concurrency import run_concurrently
from tests.support.mail import read_newest_email
from tureen.accounts import regions
from tureen.accounts.models import Business, Role, User
from tureen.accounts.onboarding.pages import SIGN_UP_LIMIT
from tureen.accounts.onboarding.proposals import propose_regional_settings
from tureen.accounts.selectors import get_default_location
from tureen.accounts.tests.factories import BusinessFactory, UserFactory
from tureen.accounts.tests.flows import post_credentials, read_link_path, submit_password

EMAIL = "ada@fennel.example"


def post_sign_up(country="DE", **overrides):
    proposal = {name: value for name, value in propose_regional_settings(country).items() if value is not None}
    body = {**proposal, "name": "Fennel & Fig", "owner_name": "Ada Roth", "email": EMAIL, **overrides}
    return Client().post(f"/signup/{country}", body)


def sign_up(**overrides):
    post_sign_up(**overrides)
    submit_password(read_link_path())
    return User.objects.get(email=EMAIL)


def test_root_url_redirects_to_sign_up(client):
    assert client.get("/").url == "/signup"


@pytest.mark.parametrize(
    ("country", "expected_values"),
    [
        ("DE", ("Europe/Berlin", "EUR", 7, 19)),
        ("GB", ("Europe/London", "GBP", 20, 20)),
        ("KW", ("Asia/Kuwait", "KWD", 0, 0)),
        ("US", ("America/New_York", "USD", None, None)),
        ("KE", ("Africa/Nairobi", "KES", None, None)),
    ],
)
def test_country_selects_the_proposed_settings(client, country, expected_values):
    form = client.get("/signup", {"country": country}, follow=True).context["business_form"]
    field_names = ("time_zone", "currency", "reduced_tax_rate", "standard_tax_rate")
    assert tuple(form[name].value() for name in field_names) == expected_values


def test_every_country_proposes_selectable_values():
    for country, time_zones in regions.load_time_zones_by_country().items():
        proposal = propose_regional_settings(country)
        assert proposal["time_zone"] in time_zones
        assert proposal["currency"] in regions.load_currencies()


def test_every_selectable_time_zone_is_known_to_zoneinfo():
    assert set().union(*regions.load_time_zones_by_country().values()) <= available_timezones()


def test_unknown_country_is_not_found(client):
    assert client.get("/signup/XX").status_code == 404


def test_rate_is_required_where_none_is_proposed(db):
    assert set(post_sign_up("US").context["business_form"].errors) == {"reduced_tax_rate", "standard_tax_rate"}


def test_invalid_form_keeps_the_input(db):
    response = post_sign_up(reduced_tax_rate="101")
    assert 'value="Fennel &amp; Fig"' in response.text
    assert "less than or equal to 100" in response.text


def test_verification_creates_the_business_with_the_confirmed_values(db):
    business = sign_up(reduced_tax_rate="8.875").business
    assert (business.order_slug, business.country, business.reduced_tax_rate) == ("fennel-fig", "DE", Decimal("8.875"))


def test_verification_creates_a_default_location(db):
    assert get_default_location(business=sign_up().business).name == "Main kitchen"


def test_verification_creates_an_owner_who_can_sign_in(db):
    owner = sign_up(email=EMAIL.upper())
    assert (owner.role, owner.name, owner.status) == (Role.OWNER, "Ada Roth", "active")
    assert post_credentials(EMAIL).status_code == 200


def test_get_request_does_not_verify_or_consume_the_link(db, client):
    post_sign_up()
    link_path = read_link_path()
    assert [client.get(link_path).status_code for _ in range(2)] == [200, 200]
    assert not Business.objects.exists()


@pytest.mark.parametrize(("name", "slug_base"), [("Fennel & Fig", "fennel-fig"), ("مطبخ الياسمين", "catering")])
def test_order_slug_gets_a_suffix_when_it_is_in_use(db, name, slug_base):
    BusinessFactory(order_slug=slug_base)
    assert sign_up(name=name).business.order_slug.startswith(f"{slug_base}-")


def test_response_does_not_reveal_a_registered_email(db):
    unregistered_response = post_sign_up()
    UserFactory(email=EMAIL)
    assert post_sign_up().content == unregistered_response.content
    assert read_newest_email().subject == "You already have a Tureen account"


@pytest.mark.parametrize("used_index", [0, 1])
def test_either_of_two_sign_ups_can_be_verified_and_invalidates_the_other(db, used_index):
    link_paths = []
    for index in range(2):
        post_sign_up(name=f"Business {index}")
        link_paths.append(read_link_path())
    submit_password(link_paths[used_index])
    assert submit_password(link_paths[1 - used_index]).status_code == 410
    assert Business.objects.get().name == f"Business {used_index}"


def test_unaccepted_invitation_does_not_block_sign_up(business):
    UserFactory(business=business, role=Role.CREW, email=EMAIL, email_verified_at=None)
    assert sign_up().business != business


def test_concurrent_verifications_create_one_business(concurrent_db):
    post_sign_up()
    link_path = read_link_path()
    responses = run_concurrently([lambda: submit_password(link_path)] * 2)
    assert sorted(response.status_code for response in responses) == [200, 410]
    assert Business.objects.count() == 1


def test_link_expires_after_24_hours(db, clock):
    post_sign_up()
    link_path = read_link_path()
    clock.shift(timedelta(hours=24))
    assert submit_password(link_path).status_code == 410


def test_sign_up_is_rate_limited_per_email(db):
    statuses = [post_sign_up().status_code for _ in range(SIGN_UP_LIMIT.max_count + 1)]
    assert statuses[-2:] == [200, 429]
