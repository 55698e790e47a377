from tureen.core.api.routers import create_router
from tureen.staffing.views import EventRosterViewSet, ShiftViewSet

router = create_router()
router.register("shifts", ShiftViewSet)
router.register("events", EventRosterViewSet, basename="event-roster")

urlpatterns = router.urls
