from tureen.core.api.routers import create_router
from tureen.kitchen.briefings.views import EventBriefingViewSet
from tureen.kitchen.prep.views import PrepTaskViewSet
from tureen.kitchen.prep_sheets.views import PrepSheetViewSet
from tureen.kitchen.run_sheets.views import RunSheetItemViewSet

router = create_router()
router.register("prep-tasks", PrepTaskViewSet)
router.register("prep-sheet", PrepSheetViewSet, basename="prep-sheet")
router.register("run-sheet-items", RunSheetItemViewSet)
router.register("events", EventBriefingViewSet, basename="event-briefing")

urlpatterns = router.urls
