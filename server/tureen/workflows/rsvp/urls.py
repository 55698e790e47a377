from tureen.core.api.routers import create_router
from tureen.workflows.rsvp.views import GuestImportViewSet, GuestViewSet

router = create_router()
router.register("guests", GuestViewSet)
router.register("events", GuestImportViewSet, basename="event_guest_import")

urlpatterns = router.urls
