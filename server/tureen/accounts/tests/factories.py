from decimal import Decimal

import factory
from django.utils import timezone

from tureen.accounts.models import Business, DeviceSession, Location, Role, User


class BusinessFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Business
        skip_postgeneration_save = True

    name = "Harbour Kitchen"
    country = "IE"
    currency = "EUR"
    time_zone = "Europe/Dublin"
    tax_label = "VAT"
    registration_label = "VAT No."
    tax_reg_no = "IE6388047V"
    reduced_tax_rate = Decimal(9)
    standard_tax_rate = Decimal(23)
    address_line1 = "1 Harbour Road"
    city = "Dublin"
    contact_email = "hello@harbourkitchen.example"
    order_slug = factory.Sequence(lambda index: f"harbour-kitchen-{index}")
    default_location = factory.RelatedFactory(
        "tureen.accounts.tests.factories.LocationFactory", "business", name="Main kitchen", is_default=True
    )


class BusinessOwnedFactory(factory.django.DjangoModelFactory):
    business = factory.SubFactory(BusinessFactory)


def create_in_same_business(factory_class, **attributes):
    """Declare a related row that belongs to the parent row's business."""
    return factory.SubFactory(factory_class, business=factory.SelfAttribute("..business"), **attributes)


class LocationFactory(BusinessOwnedFactory):
    class Meta:
        model = Location

    name = factory.Sequence(lambda index: f"Store {index}")


class UserFactory(BusinessOwnedFactory):
    class Meta:
        model = User

    role = Role.OWNER
    name = factory.Sequence(lambda index: f"User {index}")
    email = factory.Sequence(lambda index: f"user{index}@harbourkitchen.example")
    password = factory.django.Password(None)
    email_verified_at = factory.LazyFunction(timezone.now)


class DeviceSessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DeviceSession

    user = factory.SubFactory(UserFactory)
    device_name = "Pixel 10"
    refresh_token_hash = factory.Sequence(lambda index: f"hash-{index}")
    refreshed_at = factory.LazyFunction(timezone.now)
