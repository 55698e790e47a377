from tureen.core.api.routers import create_router
from tureen.workflows.events.menu_views import EventChargeViewSet, EventDishViewSet
from tureen.workflows.events.views import EventViewSet

router = create_router()
router.register("events", EventViewSet)
router.register("event-dishes", EventDishViewSet)
router.register("event-charges", EventChargeViewSet)

urlpatterns = router.urls
