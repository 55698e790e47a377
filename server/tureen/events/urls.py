from tureen.core.api.routers import create_router
from tureen.events.views import EventActivityViewSet, SupplyCostViewSet

router = create_router()
router.register("event-activities", EventActivityViewSet)
router.register("supply-costs", SupplyCostViewSet)

urlpatterns = router.urls
