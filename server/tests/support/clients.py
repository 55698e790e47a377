from rest_framework.test import APIClient

from tureen.accounts.models import DeviceSession
from tureen.accounts.sign_in.tokens import issue_tokens


def create_api_client(user):
    """Return a client with a real bearer token for `user`, or without a token for None."""
    client = APIClient()
    if user is not None:
        tokens = issue_tokens(DeviceSession(user=user, device_name="Test phone"))
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens.access_token}")
    return client
