from tureen.core.api.routers import create_router
from tureen.workflows.recipes.views import EditableIngredientViewSet, EditableRecipeViewSet

router = create_router()
router.register("ingredients", EditableIngredientViewSet)
router.register("recipes", EditableRecipeViewSet)

urlpatterns = router.urls
