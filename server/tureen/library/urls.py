from tureen.core.api.routers import create_router
from tureen.library.ingredients.views import IngredientViewSet
from tureen.library.packages.views import PackageViewSet
from tureen.library.recipes.views import RecipeViewSet
from tureen.library.views import LibraryViewSet

router = create_router()
router.register("ingredients", IngredientViewSet)
router.register("recipes", RecipeViewSet)
router.register("packages", PackageViewSet)
router.register("", LibraryViewSet, basename="library")

urlpatterns = router.urls
