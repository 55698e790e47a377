from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES
from tureen.crm.tests.factories import LeadFactory

ROUTES = {
    "listLeads": Route(MANAGEMENT_ROLES, 200),
    "createLead": Route(MANAGEMENT_ROLES, 422),
    "updateLead": Route(MANAGEMENT_ROLES, 200, use_factory(LeadFactory)),
    "deleteLead": Route(MANAGEMENT_ROLES, 204, use_factory(LeadFactory)),
    "getPipelineSummary": Route(MANAGEMENT_ROLES, 200),
}
