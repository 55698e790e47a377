from tests.support.routes import Route
from tureen.accounts.models import OWNER_ROLES

ROUTES = {"exportBusinessData": Route(OWNER_ROLES, 200)}
