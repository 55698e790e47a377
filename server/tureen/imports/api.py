from typing import Any

from rest_framework.request import Request
from rest_framework.response import Response

from tureen.accounts.api import BusinessViewSet, ModelT
from tureen.accounts.models import MANAGEMENT_ROLES


class ImportViewSet(BusinessViewSet[ModelT]):
    """For slow actions that are safe to repeat. They ignore Idempotency-Key, which would hold a transaction open."""

    allowed_roles = MANAGEMENT_ROLES

    def execute_action_once(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        response: Response = getattr(self, self.action)(request, *args, **kwargs)
        return response
