from django.db.models import F
from django.utils import timezone

from dev.demo.business import Demo
from tureen.notifications.models import Notification
from tureen.staffing.emails import notify_assignee

UNREAD_COUNT = 3


def seed_notifications(demo: Demo) -> None:
    """Notify each user of their next shift, then mark all but their newest notifications as read."""
    for user in demo.users:
        if next_shift := user.shifts.filter(start__gt=timezone.now()).order_by("start").first():
            notify_assignee(next_shift, Notification.Kind.SHIFT_ASSIGNED)
        read_ids = user.notifications.order_by("-created_at").values("id")[UNREAD_COUNT:]
        user.notifications.filter(id__in=read_ids).update(read_at=F("created_at"))
