from tureen.core.api.routers import create_router
from tureen.imports.price_lists.views import PriceListViewSet
from tureen.imports.recipes.views import ImportedRecipeViewSet, RecipeDraftViewSet

router = create_router()
router.register("recipes", RecipeDraftViewSet, basename="recipe-draft")
router.register("recipes", ImportedRecipeViewSet, basename="imported-recipe")
router.register("price-list", PriceListViewSet, basename="price-list")

urlpatterns = router.urls
