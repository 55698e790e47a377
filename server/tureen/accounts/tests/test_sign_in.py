import re
from datetime import timedelta

import pytest
from django.utils import timezone

from tests.support.clients import create_api_client
from tests.support.concurrency import run_concurrently
from tests.support.mail import read_newest_email
from tureen.accounts.models import LoginChallenge
from tureen.accounts.sign_in.services import PASSWORD_LIMIT
from tureen.accounts.sign_in.views import ADDRESS_LIMIT
from tureen.accounts.tests.factories import DeviceSessionFactory, UserFactory
from tureen.accounts.tests.flows import PASSWORD, post_credentials
from tureen.core.rate_limits import enforce_rate_limit
from tureen.mail.models import OutgoingEmail

DEVICE = {"deviceName": "Pixel 10", "operatingSystem": "Android 17", "appVersion": "1.0.0"}


@pytest.fixture
def user(db):
    return UserFactory(password=PASSWORD)


def read_code():
    return re.search(r"\b\d{6}\b", read_newest_email().body)[0]


def start_challenge(user):
    return post_credentials(user.email).json()["challengeId"], read_code()


def post_code(challenge_id, code):
    body = {"challengeId": challenge_id, "code": code, "device": DEVICE}
    return create_api_client(None).post("/api/v1/auth/verify", body)


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def sign_in(user):
    return post_code(*start_challenge(user)).json()


def post_refresh(tokens):
    return create_api_client(None).post("/api/v1/auth/refresh", {"refreshToken": tokens["refreshToken"]})


def get_account(tokens):
    return create_api_client(None).get("/api/v1/account", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


def test_unknown_email_and_incorrect_password_get_the_same_response(user):
    unknown, incorrect = post_credentials("nobody@unknown.example"), post_credentials(user.email, "incorrect")
    assert (unknown.status_code, unknown.json()) == (incorrect.status_code, incorrect.json())
    assert "Sign up on the web" in unknown.json()["message"]


def test_email_is_case_insensitive(user):
    assert post_credentials(user.email.upper()).status_code == 200


def test_emailed_code_returns_a_valid_access_token(user):
    assert get_account(sign_in(user)).json()["email"] == user.email


def test_code_is_not_stored_in_plain_text_after_delivery(user):
    _, code = start_challenge(user)
    email = OutgoingEmail.objects.get()
    assert code not in email.subject + email.text_body + email.html_body
    assert re.fullmatch("[0-9a-f]{64}", LoginChallenge.objects.get().code_hash)


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(user, clock, elapsed_seconds, expected_status):
    clock.move_to(timezone.now(), tick=False)
    challenge = start_challenge(user)
    clock.shift(elapsed_seconds)
    assert post_code(*challenge).status_code == expected_status


def test_code_works_once_under_concurrent_requests(concurrent_db):
    challenge = start_challenge(UserFactory(password=PASSWORD))
    responses = run_concurrently([lambda: post_code(*challenge)] * 4)
    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_concurrent_requests_share_five_attempts(concurrent_db):
    challenge_id, code = start_challenge(UserFactory(password=PASSWORD))
    responses = run_concurrently([lambda: post_code(challenge_id, build_incorrect_code(code))] * 9)
    assert [response.json()["code"] for response in responses].count("incorrect_code") == 5
    assert post_code(challenge_id, code).json()["code"] == "challenge_expired"


def test_fifth_attempt_can_succeed(user):
    challenge_id, code = start_challenge(user)
    for _ in range(4):
        post_code(challenge_id, build_incorrect_code(code))
    assert post_code(challenge_id, code).status_code == 200


def test_resend_replaces_the_code(user, anonymous_api):
    challenge_id, first_code = start_challenge(user)
    anonymous_api.post("/api/v1/auth/resend", {"challengeId": challenge_id})
    assert [post_code(challenge_id, code).status_code for code in (first_code, read_code())] == [400, 200]


def test_password_attempts_are_rate_limited_per_account(user):
    for _ in range(PASSWORD_LIMIT.max_count):
        post_credentials(user.email, "incorrect")
    assert post_credentials(user.email).status_code == 429


def test_sign_in_is_rate_limited_per_address(user):
    for _ in range(ADDRESS_LIMIT.max_count):
        enforce_rate_limit(ADDRESS_LIMIT, "127.0.0.1")
    assert post_credentials(user.email).status_code == 429


def test_refresh_can_be_retried_after_a_lost_response(user):
    tokens = sign_in(user)
    post_refresh(tokens)
    assert get_account(post_refresh(tokens).json()).status_code == 200


def test_refresh_token_is_invalid_once_its_successor_is_used(user):
    tokens = sign_in(user)
    post_refresh(post_refresh(tokens).json())
    assert post_refresh(tokens).status_code == 401


def test_refresh_replaces_an_expired_access_token(user, clock):
    tokens = sign_in(user)
    clock.shift(timedelta(minutes=16))
    assert get_account(tokens).status_code == 401
    assert get_account(post_refresh(tokens).json()).status_code == 200


def test_device_list_has_only_the_callers_unexpired_sessions(owner, owner_api, manager_api):
    DeviceSessionFactory(user=owner, device_name="Tablet")
    DeviceSessionFactory(user=owner, device_name="Expired", refreshed_at=timezone.now() - timedelta(days=91))
    devices = owner_api.get("/api/v1/devices").json()["results"]
    assert [(row["deviceName"], row["isCurrent"]) for row in devices] == [("Tablet", False), ("Test phone", True)]


def test_signing_out_a_device_revokes_only_its_tokens(user):
    tokens = sign_in(user)
    device_id = user.device_sessions.get().id
    other_device_api = create_api_client(user)
    other_device_api.delete(f"/api/v1/devices/{device_id}")
    assert (get_account(tokens).status_code, post_refresh(tokens).status_code) == (401, 401)
    assert other_device_api.get("/api/v1/account").status_code == 200


def test_device_of_a_colleague_cannot_be_signed_out(owner, crew_api):
    assert crew_api.delete(f"/api/v1/devices/{DeviceSessionFactory(user=owner).id}").status_code == 404
