from tureen.core.api.routers import create_router
from tureen.guests.alert_views import EventAllergenViewSet
from tureen.guests.views import EventGuestViewSet

router = create_router()
router.register("events", EventGuestViewSet, basename="event_guests")
router.register("events", EventAllergenViewSet, basename="event_allergens")

urlpatterns = router.urls
