from tureen.core.api.routers import create_router
from tureen.operations.export.views import DataExportViewSet

router = create_router()
router.register("business", DataExportViewSet, basename="data-export")

urlpatterns = router.urls
