from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.events.tests.factories import SupplyCostFactory

ROUTES = {
    "listEventActivities": Route(MANAGEMENT_ROLES, 422),
    "createSupplyCost": Route(MANAGEMENT_ROLES, 422),
    "updateSupplyCost": Route(MANAGEMENT_ROLES, 200, use_factory(SupplyCostFactory)),
    "deleteSupplyCost": Route(MANAGEMENT_ROLES, 204, use_factory(SupplyCostFactory)),
}
