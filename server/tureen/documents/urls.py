from tureen.core.api.routers import create_router
from tureen.documents.event_views import EventDocumentViewSet
from tureen.documents.views import DocumentViewSet

router = create_router()
router.register("documents", DocumentViewSet)
router.register("events", EventDocumentViewSet, basename="event-documents")

urlpatterns = router.urls
