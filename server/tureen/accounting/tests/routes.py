from tests.support.routes import Route
from tureen.accounting.tests.factories import create_failed_sync
from tureen.accounts.models import MANAGEMENT_ROLES, OWNER_ROLES
from tureen.billing.tests.routes import create_draft

ROUTES = {
    "getAccountingOverview": Route(OWNER_ROLES, 200),
    "disconnectAccounting": Route(OWNER_ROLES, 204),
    "startAccountingAuthorization": Route(OWNER_ROLES, 422),
    "selectAccountingOrganisation": Route(OWNER_ROLES, 422),
    "getAccountingMapping": Route(OWNER_ROLES, 409),
    "saveAccountingMapping": Route(OWNER_ROLES, 422),
    "listAccountingSyncs": Route(OWNER_ROLES, 200),
    "retryFailedAccountingSyncs": Route(OWNER_ROLES, 409),
    "retryAccountingSync": Route(MANAGEMENT_ROLES, 204, lambda user: create_failed_sync(user.business)),
    "listInvoiceSyncs": Route(MANAGEMENT_ROLES, 200, create_draft),
}
