from collections.abc import Callable, Iterable
from uuid import UUID

from django.utils import translation

from tureen.accounts.models import Business, User
from tureen.mail.content import EmailContent
from tureen.mail.services import enqueue_email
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

    `build_content` is called once per user, with that user's language active.
    """
    notifications = []
    for user in users:
        with translation.override(user.locale):
            content = build_content()
            if should_email:
                enqueue_email(recipients=[user.email], content=content, sender=business.email_sender)
        notifications.append(
            Notification(
                business=business,
                user=user,
                kind=kind,
                target_id=target_id,
                title=content.heading,
                body=content.paragraphs[0],
            )
        )
    Notification.objects.bulk_create(notifications)
