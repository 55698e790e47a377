from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES
from tureen.events.tests.factories import EventFactory
from tureen.kitchen.tests.factories import RunSheetItemFactory, create_user_prep_task

ROUTES = {
    "listPrepTasks": Route(STAFF_ROLES, 200),
    "updatePrepTask": Route(STAFF_ROLES, 422, create_user_prep_task),
    "setPrepTaskDuration": Route(MANAGEMENT_ROLES, 422, create_user_prep_task),
    "listScaledRecipes": Route(STAFF_ROLES, 200),
    "listPlannedRecipes": Route(MANAGEMENT_ROLES, 200),
    "getScaledRecipe": Route(STAFF_ROLES, 200, create_user_prep_task),
    "downloadPrepSheet": Route(STAFF_ROLES, 200),
    "emailPrepSheet": Route(MANAGEMENT_ROLES, 422),
    "listEventBriefings": Route(STAFF_ROLES, 200),
    "getEventBriefing": Route(STAFF_ROLES, 200, use_factory(EventFactory)),
    "downloadBeo": Route(STAFF_ROLES, 200, use_factory(EventFactory)),
    "downloadRunSheet": Route(STAFF_ROLES, 200, use_factory(EventFactory)),
    "addRunSheetStarterItems": Route(MANAGEMENT_ROLES, 204, use_factory(EventFactory)),
    "createRunSheetItem": Route(MANAGEMENT_ROLES, 422),
    "updateRunSheetItem": Route(MANAGEMENT_ROLES, 200, use_factory(RunSheetItemFactory)),
    "deleteRunSheetItem": Route(MANAGEMENT_ROLES, 204, use_factory(RunSheetItemFactory)),
}
