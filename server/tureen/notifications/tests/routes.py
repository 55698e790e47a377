from tests.support.routes import Route
from tureen.accounts.models import ALL_ROLES
from tureen.notifications.tests.factories import NotificationFactory

ROUTES = {
    "listNotifications": Route(ALL_ROLES, 200),
    "getUnreadNotifications": Route(ALL_ROLES, 200),
    "markNotificationRead": Route(ALL_ROLES, 204, lambda user: NotificationFactory(user=user)),
    "markAllNotificationsRead": Route(ALL_ROLES, 204),
}
