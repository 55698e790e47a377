from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES
from tureen.events.tests.factories import EventChargeFactory, EventDishFactory, EventFactory

ROUTES = {
    "listEvents": Route(STAFF_ROLES, 200),
    "getEvent": Route(STAFF_ROLES, 200, use_factory(EventFactory)),
    "updateEvent": Route(MANAGEMENT_ROLES, 200, use_factory(EventFactory)),
    "confirmEvent": Route(MANAGEMENT_ROLES, 200, use_factory(EventFactory)),
    "completeEvent": Route(MANAGEMENT_ROLES, 200, use_factory(EventFactory, status="confirmed")),
    "cancelEvent": Route(MANAGEMENT_ROLES, 422, use_factory(EventFactory)),
    "getEventPricing": Route(MANAGEMENT_ROLES, 200, use_factory(EventFactory)),
    "listCalendarDays": Route(MANAGEMENT_ROLES, 422),
    "getUpcomingTotals": Route(MANAGEMENT_ROLES, 200),
    "createEventDish": Route(MANAGEMENT_ROLES, 422),
    "updateEventDish": Route(MANAGEMENT_ROLES, 200, use_factory(EventDishFactory)),
    "deleteEventDish": Route(MANAGEMENT_ROLES, 204, use_factory(EventDishFactory)),
    "createEventCharge": Route(MANAGEMENT_ROLES, 422),
    "updateEventCharge": Route(MANAGEMENT_ROLES, 200, use_factory(EventChargeFactory)),
    "deleteEventCharge": Route(MANAGEMENT_ROLES, 204, use_factory(EventChargeFactory)),
}
