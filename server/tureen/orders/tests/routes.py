from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES, Role
from tureen.orders.tests.factories import QuoteRequestFactory

BOOKER_ROLES = {Role.BOOKER}
AUTHOR_ROLES = MANAGEMENT_ROLES | BOOKER_ROLES
create_request = use_factory(QuoteRequestFactory)

ROUTES = {
    "listQuoteRequests": Route(MANAGEMENT_ROLES, 200),
    "getQuoteRequest": Route(MANAGEMENT_ROLES, 200, create_request),
    "createQuoteRequest": Route(AUTHOR_ROLES, 422),
    "updateQuoteRequest": Route(MANAGEMENT_ROLES, 422, create_request),
    "approveRequest": Route(MANAGEMENT_ROLES, 200, create_request),
    "declineRequest": Route(MANAGEMENT_ROLES, 422, create_request),
    "getRequestOverview": Route(MANAGEMENT_ROLES, 200),
    "getSetupProgress": Route(MANAGEMENT_ROLES, 200),
    "listPackageOffers": Route(AUTHOR_ROLES, 200),
    "previewAnswers": Route(AUTHOR_ROLES, 422),
    "previewRequestTotal": Route(AUTHOR_ROLES, 422),
    "listBookings": Route(BOOKER_ROLES, 200),
    "getBooking": Route(BOOKER_ROLES, 200, lambda user: QuoteRequestFactory(business=user.business, booker=user)),
    "listPastClientNames": Route(BOOKER_ROLES, 200),
}
