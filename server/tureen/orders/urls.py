from tureen.core.api.routers import create_router
from tureen.orders.bookings.views import BookingViewSet
from tureen.orders.views import QuestionnaireViewSet, QuoteRequestViewSet

router = create_router()
router.register("requests", QuoteRequestViewSet)
router.register("questionnaire", QuestionnaireViewSet, basename="questionnaire")
router.register("bookings", BookingViewSet, basename="booking")

urlpatterns = router.urls
