from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.crm.tests.factories import ClientFactory

create_client = use_factory(ClientFactory)

ROUTES = {
    "listClients": Route(MANAGEMENT_ROLES, 200),
    "createClient": Route(MANAGEMENT_ROLES, 422),
    "getClient": Route(MANAGEMENT_ROLES, 200, create_client),
    "updateClient": Route(MANAGEMENT_ROLES, 200, create_client),
    "deleteClient": Route(MANAGEMENT_ROLES, 204, create_client),
    "getClientTotals": Route(MANAGEMENT_ROLES, 200, create_client),
    "mergeClients": Route(MANAGEMENT_ROLES, 422, create_client),
}
