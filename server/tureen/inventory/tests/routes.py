from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.accounts.tests.factories import LocationFactory
from tureen.inventory.tests.factories import create_purchase_order, create_stock
from tureen.library.tests.factories import IngredientFactory

create_location = use_factory(LocationFactory, is_default=False)


def create_item(user):
    return create_stock(user, IngredientFactory(business=user.business), 5)


def create_order(user):
    return create_purchase_order(IngredientFactory(business=user.business), 5)


ROUTES = {
    "listLocations": Route(MANAGEMENT_ROLES, 200),
    "createLocation": Route(MANAGEMENT_ROLES, 422),
    "updateLocation": Route(MANAGEMENT_ROLES, 422, create_location),
    "deleteLocation": Route(MANAGEMENT_ROLES, 204, create_location),
    "getStockSummary": Route(MANAGEMENT_ROLES, 200, create_location),
    "getShortfalls": Route(MANAGEMENT_ROLES, 200, create_location),
    "buildPurchaseOrders": Route(MANAGEMENT_ROLES, 204, create_location),
    "listOpenEvents": Route(MANAGEMENT_ROLES, 200),
    "listStockItems": Route(MANAGEMENT_ROLES, 200),
    "getStockItem": Route(MANAGEMENT_ROLES, 200, create_item),
    "recordStockCount": Route(MANAGEMENT_ROLES, 422),
    "recordStockWaste": Route(MANAGEMENT_ROLES, 422),
    "recordStockTransfer": Route(MANAGEMENT_ROLES, 422),
    "listStockMovements": Route(MANAGEMENT_ROLES, 200),
    "listPurchaseOrders": Route(MANAGEMENT_ROLES, 200),
    "createPurchaseOrder": Route(MANAGEMENT_ROLES, 422),
    "getPurchaseOrder": Route(MANAGEMENT_ROLES, 200, create_order),
    "updatePurchaseOrder": Route(MANAGEMENT_ROLES, 422, create_order),
    "deletePurchaseOrder": Route(MANAGEMENT_ROLES, 204, create_order),
    "sendPurchaseOrder": Route(MANAGEMENT_ROLES, 422, create_order),
    "receivePurchaseOrder": Route(MANAGEMENT_ROLES, 422, create_order),
    "downloadPurchaseOrder": Route(MANAGEMENT_ROLES, 200, create_order),
}
