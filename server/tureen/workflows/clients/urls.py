from tureen.core.api.routers import create_router
from tureen.workflows.clients.views import ClientViewSet

router = create_router()
router.register("clients", ClientViewSet)

urlpatterns = router.urls
