from tests.support.routes import PUBLIC, Route
from tureen.accounts.models import ALL_ROLES

ROUTES = {
    "startSignIn": Route(PUBLIC, 422),
    "resendCode": Route(PUBLIC, 422),
    "verifyCode": Route(PUBLIC, 422),
    "refreshTokens": Route(PUBLIC, 422),
    "signOut": Route(ALL_ROLES, 204),
    "getAccount": Route(ALL_ROLES, 200),
    "updateAccount": Route(ALL_ROLES, 200),
}
