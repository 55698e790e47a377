from functools import partial

from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.library.tests.factories import IngredientFactory, PackageFactory, RecipeFactory


def build_item_routes(noun, factory):
    return {
        f"list{noun}s": Route(MANAGEMENT_ROLES, 200),
        f"create{noun}": Route(MANAGEMENT_ROLES, 422),
        f"get{noun}": Route(MANAGEMENT_ROLES, 200, use_factory(factory)),
        f"update{noun}": Route(MANAGEMENT_ROLES, 200, use_factory(factory)),
        f"duplicate{noun}": Route(MANAGEMENT_ROLES, 201, use_factory(factory)),
        f"delete{noun}": Route(MANAGEMENT_ROLES, 204, use_factory(factory)),
    }


ROUTES = {
    **build_item_routes("Ingredient", IngredientFactory),
    **build_item_routes("Recipe", RecipeFactory),
    **build_item_routes("Package", partial(PackageFactory, published=False)),
    "previewRecipeCost": Route(MANAGEMENT_ROLES, 422),
    "previewPackageCost": Route(MANAGEMENT_ROLES, 422),
    "getLibrarySummary": Route(MANAGEMENT_ROLES, 200),
    "getOrderLink": Route(MANAGEMENT_ROLES, 200),
}
