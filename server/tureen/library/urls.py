from tureen.core.api.routers import create_router
from tureen.library.packages.views import PackageViewSet
from tureen.library.views import LibraryViewSet

# Ingredients and recipes are routed by tureen.workflows.recipes.
router = create_router()
router.register("packages", PackageViewSet)
router.register("", LibraryViewSet, basename="library")

urlpatterns = router.urls
