from tureen.core.api.routers import create_router

router = create_router()

urlpatterns = router.urls
