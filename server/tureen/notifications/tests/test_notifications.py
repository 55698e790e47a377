import uuid

from django.utils.translation import get_language

from tests.support.jobs import run_queued_jobs
from tureen.accounts.tests.factories import UserFactory
from tureen.mail.content import EmailContent
from tureen.notifications.models import Notification
from tureen.notifications.services import notify_users
from tureen.notifications.tests.factories import NotificationFactory

NOTIFICATIONS_PATH = "/api/v1/notifications"


def test_list_has_the_callers_notifications_newest_first(owner, crew, crew_api):
    for user, title in [(crew, "First"), (owner, "Payment"), (crew, "Second")]:
        NotificationFactory(user=user, title=title)
    notifications = crew_api.get(NOTIFICATIONS_PATH).json()["results"]
    assert [notification["title"] for notification in notifications] == ["Second", "First"]


def test_list_query_count_is_constant(crew, crew_api, django_assert_num_queries):
    NotificationFactory.create_batch(5, user=crew)
    with django_assert_num_queries(2):
        assert len(crew_api.get(NOTIFICATIONS_PATH).json()["results"]) == 5


def test_unread_count_is_not_limited_to_the_newest_rows(owner, owner_api):
    NotificationFactory.create_batch(21, user=owner)
    summary = owner_api.get(f"{NOTIFICATIONS_PATH}/unread").json()
    assert (summary["count"], len(summary["newest"])) == (21, 20)


def test_marking_one_notification_leaves_the_others_unread(owner, owner_api):
    first, second = NotificationFactory.create_batch(2, user=owner)
    owner_api.post(f"{NOTIFICATIONS_PATH}/{first.id}/read")
    assert [row["id"] for row in owner_api.get(f"{NOTIFICATIONS_PATH}/unread").json()["newest"]] == [str(second.id)]


def test_marking_all_affects_the_caller_only(owner, manager, owner_api):
    NotificationFactory(user=owner)
    manager_notification = NotificationFactory(user=manager)
    owner_api.post(f"{NOTIFICATIONS_PATH}/read")
    assert Notification.objects.get(read_at=None) == manager_notification


def test_notification_of_a_colleague_is_not_found(manager, owner_api):
    assert owner_api.post(f"{NOTIFICATIONS_PATH}/{NotificationFactory(user=manager).id}/read").status_code == 404


def test_each_user_is_notified_and_emailed_in_their_language(business, mailoutbox):
    notify_users(
        business=business,
        users=[UserFactory(business=business, locale=locale) for locale in ("en", "ar")],
        kind=Notification.Kind.SHIFT_ASSIGNED,
        target_id=uuid.uuid4(),
        build_content=lambda: EmailContent(subject=get_language(), heading=get_language(), paragraphs=["Body"]),
    )
    run_queued_jobs()
    assert dict(Notification.objects.values_list("user__locale", "title")) == {"en": "en", "ar": "ar"}
    assert [email.subject for email in mailoutbox] == ["en", "ar"]


def test_manager_who_becomes_crew_loses_the_notifications_with_amounts(manager, manager_api, owner_api):
    for kind in (Notification.Kind.PAYMENT_RECEIVED, Notification.Kind.SHIFT_ASSIGNED):
        NotificationFactory(user=manager, kind=kind)
    owner_api.patch(f"/api/v1/team-members/{manager.id}", {"role": "crew"})
    assert [row["kind"] for row in manager_api.get(NOTIFICATIONS_PATH).json()["results"]] == ["shift_assigned"]
