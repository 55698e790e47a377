from tureen.core.api.routers import create_router
from tureen.orders.bookings.views import BookingViewSet
from tureen.orders.questionnaire_views import QuestionnaireViewSet
from tureen.orders.views import QuoteRequestViewSet

router = create_router()
router.register("requests", QuoteRequestViewSet)
router.register("questionnaire", QuestionnaireViewSet, basename="questionnaire")
router.register("bookings", BookingViewSet, basename="booking")

urlpatterns = router.urls
