from tureen.core.api.routers import create_router
from tureen.orders.views import QuoteRequestViewSet

router = create_router()
router.register("requests", QuoteRequestViewSet)

urlpatterns = router.urls
