from django.db.models import QuerySet

from tureen.accounts.models import MANAGEMENT_ROLES, Business, Location, User


def list_management_users(*, business: Business) -> QuerySet[User]:
    """Return the owners and managers of `business` who can sign in."""
    return User.objects.filter(
        business=business, role__in=MANAGEMENT_ROLES, is_active=True, email_verified_at__isnull=False
    )


def get_default_location(*, business: Business) -> Location:
    return Location.objects.get(business=business, is_default=True)
