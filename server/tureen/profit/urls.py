from tureen.core.api.routers import create_router
from tureen.profit.views import EventProfitViewSet, ReportViewSet

router = create_router()
router.register("events", EventProfitViewSet, basename="event-profit")
router.register("reports", ReportViewSet, basename="report")

urlpatterns = router.urls
