from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.mail import read_newest_email
from tests.support.responses import list_error_fields
from tureen.accounts.models import Role, User
from tureen.accounts.team.services import RECIPIENT_LIMIT, deactivate_member
from tureen.accounts.tests.factories import UserFactory
from tureen.accounts.tests.flows import PASSWORD, post_credentials, read_link_path, submit_password
from tureen.staffing.tests.factories import ShiftFactory

MEMBERS_PATH = "/api/v1/team-members"
EMAIL = "sam@crew.example"


def post_invitation(api, **overrides):
    return api.post(MEMBERS_PATH, {"role": "crew", "name": "Sam Okoro", "email": EMAIL, **overrides})


@pytest.fixture
def invitation_path(owner_api):
    return f"{MEMBERS_PATH}/{post_invitation(owner_api).json()['id']}/invitation"


def test_invited_member_can_sign_in_after_accepting(manager_api):
    member = post_invitation(manager_api, email=EMAIL.upper(), hourlyRate="18.5").json()
    assert (member["status"], member["hourlyRate"], post_credentials(EMAIL).status_code) == ("invited", "18.50", 400)
    submit_password(read_link_path())
    assert (User.objects.get(email=EMAIL).status, post_credentials(EMAIL).status_code) == ("active", 200)


def test_invitation_uses_the_members_language(owner_api):
    post_invitation(owner_api, locale="ar")
    assert "انضم" in read_newest_email().subject


def test_invitation_expires_after_seven_days(invitation_path, clock):
    link_path = read_link_path()
    clock.shift(timedelta(days=7))
    assert submit_password(link_path).status_code == 410


def test_resend_replaces_the_link(owner_api, invitation_path):
    first_link_path = read_link_path()
    owner_api.post(invitation_path)
    assert [submit_password(path).status_code for path in (first_link_path, read_link_path())] == [410, 200]


def test_resend_is_rate_limited(business, owner_api):
    path = f"{MEMBERS_PATH}/{UserFactory(business=business, email_verified_at=None).id}/invitation"
    assert [owner_api.post(path).status_code for _ in range(RECIPIENT_LIMIT.max_count + 1)][-2:] == [204, 429]


def test_cancelling_invalidates_the_link(owner_api, invitation_path):
    owner_api.delete(invitation_path)
    assert submit_password(read_link_path()).status_code == 410


def test_cancelling_unassigns_the_invitees_shifts(business, owner_api, invitation_path):
    shift = ShiftFactory(business=business, user=User.objects.get(email=EMAIL))
    owner_api.delete(invitation_path)
    shift.refresh_from_db()
    assert shift.user is None


@pytest.mark.parametrize("method", ["post", "delete"])
def test_accepted_invitation_cannot_be_resent_or_cancelled(owner_api, crew, method):
    assert getattr(owner_api, method)(f"{MEMBERS_PATH}/{crew.id}/invitation").json()["code"] == "invitation_not_pending"


def test_registered_email_cannot_be_invited(owner_api):
    assert list_error_fields(post_invitation(owner_api, email=UserFactory().email)) == ["email"]


@pytest.mark.parametrize("role", ["owner", "manager"])
def test_manager_cannot_invite_to_a_management_role(manager_api, role):
    assert post_invitation(manager_api, role=role).status_code == 403


@pytest.mark.parametrize("role", ["owner", "manager"])
def test_manager_cannot_promote_to_a_management_role(manager_api, crew, role):
    assert manager_api.patch(f"{MEMBERS_PATH}/{crew.id}", {"role": role}).status_code == 403


@pytest.mark.parametrize("role", ["owner", "manager"])
@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("patch", ""),
        ("post", "/deactivate"),
        ("post", "/reactivate"),
        ("post", "/invitation"),
        ("delete", "/invitation"),
    ],
)
def test_manager_cannot_manage_owners_or_managers(business, manager_api, role, method, suffix):
    member = UserFactory(business=business, role=role, email_verified_at=None)
    assert getattr(manager_api, method)(f"{MEMBERS_PATH}/{member.id}{suffix}").json()["code"] == "owner_required"


def test_booker_cannot_become_staff(owner_api, booker):
    assert owner_api.patch(f"{MEMBERS_PATH}/{booker.id}", {"role": "crew"}).status_code == 422


def test_negative_hourly_rate_is_refused(owner_api, crew):
    assert owner_api.patch(f"{MEMBERS_PATH}/{crew.id}", {"hourlyRate": "-1"}).status_code == 422


def test_tokens_stay_revoked_after_reactivation(owner_api, crew, crew_api):
    owner_api.post(f"{MEMBERS_PATH}/{crew.id}/deactivate")
    owner_api.post(f"{MEMBERS_PATH}/{crew.id}/reactivate")
    assert crew_api.get("/api/v1/account").status_code == 401


def test_deactivation_blocks_sign_in_until_reactivation(business, manager_api):
    booker = UserFactory(business=business, role=Role.BOOKER, password=PASSWORD)
    manager_api.post(f"{MEMBERS_PATH}/{booker.id}/deactivate")
    assert post_credentials(booker.email).status_code == 400
    manager_api.post(f"{MEMBERS_PATH}/{booker.id}/reactivate")
    assert post_credentials(booker.email).status_code == 200


def test_last_active_owner_cannot_be_deactivated(business, owner, owner_api):
    UserFactory(business=business, role=Role.OWNER, email_verified_at=None)
    assert owner_api.post(f"{MEMBERS_PATH}/{owner.id}/deactivate").json()["code"] == "last_owner"


def test_last_active_owner_cannot_be_demoted(owner, owner_api):
    assert owner_api.patch(f"{MEMBERS_PATH}/{owner.id}", {"role": "manager"}).json()["code"] == "last_owner"


def test_two_owners_cannot_deactivate_each_other_concurrently(concurrent_db):
    first = UserFactory()
    second = UserFactory(business=first.business)
    run_concurrently(
        [lambda: deactivate_member(actor=first, member=second), lambda: deactivate_member(actor=second, member=first)]
    )
    assert User.objects.filter(is_active=True).count() == 1


def test_list_filters_by_roles_and_activity(business, manager_api, crew, booker):
    UserFactory(business=business, role=Role.CREW, is_active=False)
    UserFactory(role=Role.CREW)
    members = manager_api.get(MEMBERS_PATH, {"role": "crew,manager", "isActive": "true"}).json()["results"]
    assert sorted((member["role"], member["canManage"]) for member in members) == [("crew", True), ("manager", False)]


def test_list_query_count_is_constant(business, owner_api, django_assert_num_queries):
    UserFactory.create_batch(10, business=business, role=Role.CREW, hourly_rate=20)
    with django_assert_num_queries(2):
        owner_api.get(MEMBERS_PATH)
