from tureen.core.api.routers import create_router
from tureen.crm.views import LeadViewSet

router = create_router()
router.register("leads", LeadViewSet)

urlpatterns = router.urls
