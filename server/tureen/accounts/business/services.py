from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction
from django.utils.crypto import get_random_string
from django.utils.text import slugify
from django.utils.translation import gettext as _

from tureen.accounts.models import Business, Location
from tureen.accounts.signals import time_zone_changed
from tureen.core.row_updates import save_fields

MAX_SLUG_BASE_LENGTH = 50
FALLBACK_SLUG_BASE = "catering"


@transaction.atomic
def create_business(*, name: str, **attributes: Any) -> Business:
    """Create a Business with its default Location and a unique order slug derived from `name`."""
    slug_base = slugify(name)[:MAX_SLUG_BASE_LENGTH].strip("-") or FALLBACK_SLUG_BASE
    order_slug = slug_base
    while True:
        business, is_created = Business.objects.get_or_create(
            order_slug=order_slug, defaults={"name": name, **attributes}
        )
        if is_created:
            Location.objects.create(business=business, name=_("Main kitchen"), is_default=True)
            return business
        order_slug = f"{slug_base}-{get_random_string(6, '0123456789')}"


def lock_business(*, business_id: UUID) -> Business:
    """Lock the business until the transaction ends. Rows that refer to it can still be inserted."""
    return Business.objects.select_for_update(no_key=True).get(id=business_id)


@transaction.atomic
def update_business(*, business: Business, changes: dict[str, Any]) -> Business:
    business = lock_business(business_id=business.id)
    if business.is_currency_locked and changes.get("currency", business.currency) != business.currency:
        raise ValidationError(
            {"currency": _("The currency can’t change after a document has been sent or a payment recorded.")}
        )
    previous_time_zone = business.time_zone
    try:
        save_fields(business, changes)
    except IntegrityError as error:  # `order_slug` is the only unique field.
        raise ValidationError({"order_slug": _("Another business uses this link. Try a different one.")}) from error
    if business.time_zone != previous_time_zone:
        time_zone_changed.send(sender=Business, business=business, previous_time_zone=previous_time_zone)
    return business


def lock_currency(*, business: Business) -> None:
    Business.objects.filter(id=business.id, is_currency_locked=False).update(is_currency_locked=True)
