from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet, RestrictedError
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.business.services import lock_business
from tureen.accounts.models import Business, Location
from tureen.core.errors import DomainError

MAX_LOCATION_COUNT = 50


class LocationInUseError(DomainError):
    code = "in_use"
    user_message = gettext_lazy("You can’t delete the default location, or one with events, stock or orders.")


def lock_locations(business: Business) -> QuerySet[Location]:
    """Serialize changes to the locations of `business` by locking its row."""
    lock_business(business_id=business.id)
    return Location.objects.filter(business=business)


@transaction.atomic
def save_location(
    *, business: Business, name: str, is_default: bool, address: str = "", location_id: UUID | None = None
) -> Location:
    """Create or update a location. The default location stays so until another one replaces it."""
    locations = lock_locations(business)
    location = locations.get(id=location_id) if location_id else Location(business=business)
    other_locations = locations.exclude(id=location.id)
    if other_locations.count() >= MAX_LOCATION_COUNT:
        raise ValidationError(_("You can have at most %(limit)d locations.") % {"limit": MAX_LOCATION_COUNT})
    if other_locations.filter(name__iexact=name).exists():
        raise ValidationError({"name": _("You already have a location with this name.")})
    if is_default:
        other_locations.update(is_default=False)
        location.is_default = True
    location.name, location.address = name, address
    location.save()
    return location


@transaction.atomic
def delete_location(*, business: Business, location_id: UUID) -> None:
    location = lock_locations(business).get(id=location_id)
    if location.is_default:
        raise LocationInUseError(f"location id={location_id} is the default")
    try:
        location.delete()
    except RestrictedError as error:
        raise LocationInUseError(f"location id={location_id} is referenced by other rows") from error
