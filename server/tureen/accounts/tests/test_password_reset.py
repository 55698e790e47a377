from dataclasses import replace
from datetime import timedelta

import pytest

from tureen.accounts.models import User
from tureen.accounts.onboarding import pages
from tureen.accounts.tests.factories import UserFactory
from tureen.accounts.tests.flows import PASSWORD, post_credentials, read_link_path, submit_password
from tureen.mail.models import OutgoingEmail


@pytest.fixture
def link_path(client, owner):
    client.post("/password-reset", {"email": owner.email})
    return read_link_path()


def test_reset_sets_the_password(owner, link_path):
    submit_password(link_path)
    assert post_credentials(owner.email).status_code == 200


def test_reset_revokes_tokens(owner_api, link_path):
    submit_password(link_path)
    assert owner_api.get("/api/v1/account").status_code == 401


def test_link_works_once(link_path):
    assert [submit_password(link_path).status_code for _ in range(2)] == [200, 410]


def test_link_expires_after_one_hour(link_path, clock):
    clock.shift(timedelta(hours=1))
    assert submit_password(link_path).status_code == 410


def test_link_of_a_deactivated_user_is_refused(link_path):
    User.objects.update(is_active=False)
    assert submit_password(link_path).status_code == 410


def test_token_is_valid_for_its_own_purpose_only(link_path):
    assert submit_password(link_path.replace("password-reset", "signup/verify")).status_code == 410


@pytest.mark.parametrize("password", ["short", "password123", "80417395026"])
def test_weak_password_is_refused(link_path, password):
    assert list(submit_password(link_path, password).context["form"].errors) == ["password"]


def test_short_password_error_is_translated(link_path):
    assert "قصيرة" in submit_password(f"{link_path}?lang=ar", "short").text


def test_mismatched_passwords_are_refused(client, link_path):
    response = client.post(link_path, {"password": PASSWORD, "repeated_password": PASSWORD + "x"})
    assert list(response.context["form"].errors) == ["repeated_password"]


def test_response_does_not_reveal_a_registered_email(db, client):
    body = {"email": "ada@fennel.example"}
    unregistered_response = client.post("/password-reset", body)
    UserFactory(**body)
    assert client.post("/password-reset", body).content == unregistered_response.content
    assert OutgoingEmail.objects.count() == 1


@pytest.mark.parametrize("limit_name", ["PASSWORD_RESET_LIMIT", "ADDRESS_LIMIT"])
def test_requests_are_rate_limited(client, owner, monkeypatch, limit_name):
    monkeypatch.setattr(pages, limit_name, replace(getattr(pages, limit_name), max_count=1))
    assert [client.post("/password-reset", {"email": owner.email}).status_code for _ in range(2)] == [200, 429]
