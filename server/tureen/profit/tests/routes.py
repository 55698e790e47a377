from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.events.tests.factories import EventFactory

ROUTES = {
    "getEventProfit": Route(MANAGEMENT_ROLES, 200, use_factory(EventFactory)),
    "getProfitReport": Route(MANAGEMENT_ROLES, 422),
}
