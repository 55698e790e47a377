from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES
from tureen.events.tests.factories import EventFactory
from tureen.staffing.tests.factories import ShiftFactory

ROUTES = {
    "listShifts": Route(STAFF_ROLES, 200),
    "createShift": Route(MANAGEMENT_ROLES, 422),
    "updateShift": Route(MANAGEMENT_ROLES, 422, use_factory(ShiftFactory)),
    "deleteShift": Route(MANAGEMENT_ROLES, 204, use_factory(ShiftFactory)),
    "listRosterShifts": Route(MANAGEMENT_ROLES, 200),
    "getRosterTotals": Route(MANAGEMENT_ROLES, 200),
    "getEventRoster": Route(MANAGEMENT_ROLES, 200, use_factory(EventFactory)),
}
