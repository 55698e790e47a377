import hashlib
import json
from collections.abc import Callable
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext_lazy
from rest_framework.request import Request
from rest_framework.response import Response

from tureen.core.errors import DomainError
from tureen.core.models import IdempotencyRecord

IDEMPOTENCY_HEADER = "Idempotency-Key"


class IdempotencyKeyReusedError(DomainError):
    code = "idempotency_key_reused"
    status_code = 422
    user_message = gettext_lazy("This action was already sent with different details.")


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()


@transaction.atomic
def execute_once(*, request: Request, user_id: UUID, handler: Callable[[], Response]) -> Response:
    """Call `handler` for the first request with this Idempotency-Key, and replay its response for later ones.

    The record commits with the handler's writes, so a failed request leaves the key unused. A concurrent duplicate
    blocks on the unique index until the first request commits.
    """
    request_hash = hash_text(json.dumps([request.path, request.data], sort_keys=True, default=str))
    record, is_new = IdempotencyRecord.objects.get_or_create(
        user_id=user_id, key=hash_text(request.headers[IDEMPOTENCY_HEADER]), defaults={"request_hash": request_hash}
    )
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError(f"record id={record.id} was stored for a different path or body")
    if not is_new:
        return Response(record.response_data, status=record.response_status)
    response = handler()
    record.response_status = response.status_code
    record.response_data = response.data
    record.save(update_fields=["response_status", "response_data"])
    return response
