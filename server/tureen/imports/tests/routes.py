from tests.support.routes import Route
from tureen.accounts.models import MANAGEMENT_ROLES

ROUTES = {
    "importRecipeUrl": Route(MANAGEMENT_ROLES, 422),
    "importRecipePhoto": Route(MANAGEMENT_ROLES, 422),
    "importRecipeText": Route(MANAGEMENT_ROLES, 422),
    "createImportedRecipe": Route(MANAGEMENT_ROLES, 422),
    "reviewPriceList": Route(MANAGEMENT_ROLES, 422),
    "applyPriceList": Route(MANAGEMENT_ROLES, 422),
    "exportPriceList": Route(MANAGEMENT_ROLES, 200),
}
