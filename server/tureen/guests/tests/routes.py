from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES
from tureen.events.tests.factories import EventFactory
from tureen.guests.tests.factories import GuestFactory

create_event = use_factory(EventFactory)
create_guest = use_factory(GuestFactory, email="ann@guest.example")

ROUTES = {
    "getGuestSummary": Route(MANAGEMENT_ROLES, 200, create_event),
    "getRsvpLink": Route(MANAGEMENT_ROLES, 200, create_event),
    "replaceRsvpLink": Route(MANAGEMENT_ROLES, 200, create_event),
    "sendGuestInvitations": Route(MANAGEMENT_ROLES, 200, create_event),
    "sendGuestReminders": Route(MANAGEMENT_ROLES, 200, create_event),
    "parseGuestFile": Route(MANAGEMENT_ROLES, 422, create_event),
    "parseGuestText": Route(MANAGEMENT_ROLES, 422, create_event),
    "importGuests": Route(MANAGEMENT_ROLES, 422, create_event),
    "getAllergenMatrix": Route(STAFF_ROLES, 200, create_event),
    "downloadAllergenMatrix": Route(STAFF_ROLES, 200, create_event),
    "listDietaryNotes": Route(STAFF_ROLES, 200, create_event),
    "listGuests": Route(MANAGEMENT_ROLES, 200),
    "createGuest": Route(MANAGEMENT_ROLES, 422),
    "updateGuest": Route(MANAGEMENT_ROLES, 200, create_guest),
    "deleteGuest": Route(MANAGEMENT_ROLES, 204, create_guest),
    "inviteGuest": Route(MANAGEMENT_ROLES, 200, create_guest),
    "getGuestLink": Route(MANAGEMENT_ROLES, 200, create_guest),
    "replaceGuestLink": Route(MANAGEMENT_ROLES, 200, create_guest),
}
