from django.db.models import F

from dev.demo.business import Demo

UNREAD_COUNT = 3


def seed_notifications(demo: Demo) -> None:
    """Mark all but the newest notifications, which the earlier steps created, as read."""
    for user in demo.users:
        read_ids = user.notifications.order_by("-created_at").values("id")[UNREAD_COUNT:]
        user.notifications.filter(id__in=read_ids).update(read_at=F("created_at"))
