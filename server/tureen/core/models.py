import secrets
import uuid
from decimal import Decimal
from typing import Any, TypeVar

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

_SetType = TypeVar("_SetType", contravariant=True)
_GetType = TypeVar("_GetType", covariant=True)


def generate_link_token() -> str:
    """Return 144 random bits for a URL that grants access without an account."""
    return secrets.token_urlsafe(18)


class MoneyField(models.DecimalField[_SetType, _GetType]):
    """An amount in the business's currency. Three decimal places hold the smallest minor unit."""

    _pyi_private_set_type: Decimal | int
    _pyi_private_get_type: Decimal

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **{"max_digits": 20, "decimal_places": 3, **kwargs})


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        abstract = True


class AddressModel(models.Model):
    address_line1 = models.CharField(max_length=200, blank=True)
    address_line2 = models.CharField(max_length=200, blank=True)
    city = models.CharField(max_length=100, blank=True)
    region = models.CharField(max_length=100, blank=True)
    postal_code = models.CharField(max_length=20, blank=True)
    country = models.CharField(max_length=2, blank=True)

    class Meta:
        abstract = True


class IdempotencyRecord(UuidModel):
    user_id = models.UUIDField()
    key = models.CharField(max_length=200)
    request_hash = models.CharField(max_length=64)
    response_status = models.PositiveSmallIntegerField(default=0)
    response_data = models.JSONField(null=True, encoder=DjangoJSONEncoder)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user_id", "key"], name="idempotency_key_unique_per_user")]


class CompletedJob(UuidModel):
    """Its ID is the `job_key` of a task that must not run again."""


class PendingChange(models.Model):
    """Outdates the stored figures that depend on its subject. Triggers insert it, and `store_figures` deletes it."""

    class Subject(models.TextChoices):
        BUSINESS = "business"
        INGREDIENT = "ingredient"
        RECIPE = "recipe"
        EVENT = "event"

    business_id = models.UUIDField()
    subject = models.CharField(max_length=10, choices=Subject)
    subject_id = models.UUIDField()

    class Meta:
        indexes = [models.Index(fields=["business_id", "subject"])]


class RateLimitCounter(models.Model):
    key = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
