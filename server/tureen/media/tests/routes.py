from tests.support.routes import Route, use_factory
from tureen.accounts.models import MANAGEMENT_ROLES, STAFF_ROLES
from tureen.media.tests.factories import MediaFileFactory

ROUTES = {
    "uploadMedia": Route(MANAGEMENT_ROLES, 422),
    "downloadMedia": Route(STAFF_ROLES, 200, use_factory(MediaFileFactory)),
}
