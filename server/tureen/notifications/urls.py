from tureen.core.api.routers import create_router
from tureen.notifications.views import NotificationViewSet

router = create_router()
router.register("notifications", NotificationViewSet)

urlpatterns = router.urls
