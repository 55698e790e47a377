from collections import defaultdict
from collections.abc import Callable, Iterable
from uuid import UUID

from django.utils import translation

from tureen.accounts.models import Business, User
from tureen.mail.content import EmailContent
from tureen.mail.services import enqueue_email_copies
from tureen.notifications.models import Notification


def notify_users(
    *,
    business: Business,
    users: Iterable[User],
    kind: Notification.Kind,
    target_id: UUID,
    build_content: Callable[[], EmailContent],
    should_email: bool = True,
) -> None:
    """Create a Notification for each of `users`, from the content's heading and first paragraph, and email them.

    `build_content` is called once per language of `users`, with that language active.
    """
    users_by_language: defaultdict[str, list[User]] = defaultdict(list)
    for user in users:
        users_by_language[user.locale].append(user)
    notifications = []
    for language, recipients in users_by_language.items():
        with translation.override(language):
            content = build_content()
            if should_email:
                recipient_lists = [[user.email] for user in recipients]
                enqueue_email_copies(recipient_lists=recipient_lists, content=content, sender=business.email_sender)
        fields = {"kind": kind, "target_id": target_id, "title": content.heading, "body": content.paragraphs[0]}
        notifications += [Notification(business=business, user=user, **fields) for user in recipients]
    Notification.objects.bulk_create(notifications)
