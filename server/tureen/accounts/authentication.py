from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from tureen.accounts.models import DeviceSession, User

SESSION_CLAIM = "sid"
ACTIVE_SESSIONS = DeviceSession.objects.select_related("user__business").filter(user__is_active=True)


def create_access_token(device_session: DeviceSession) -> str:
    token = AccessToken()
    token[SESSION_CLAIM] = str(device_session.id)
    return str(token)


class BearerTokenAuthentication(BaseAuthentication):
    """Loads the token's DeviceSession on every request, so a revocation takes effect immediately."""

    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        scheme, _, encoded_token = request.headers.get("Authorization", "").partition(" ")
        if scheme != "Bearer":
            return None
        try:
            session_id = AccessToken(encoded_token)[SESSION_CLAIM]  # type: ignore[arg-type]
            session = ACTIVE_SESSIONS.get(id=session_id)
        except (TokenError, DeviceSession.DoesNotExist) as error:
            raise AuthenticationFailed from error
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class BearerTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerTokenAuthentication
    name = "bearerToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}
