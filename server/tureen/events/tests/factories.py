from datetime import timedelta
from decimal import Decimal

import factory
from django.utils import timezone

from tureen.accounts.selectors import get_default_location
from tureen.accounts.tests.factories import BusinessOwnedFactory, create_in_same_business
from tureen.crm.tests.factories import ClientFactory
from tureen.events.models import Event, EventCharge, EventDish, SupplyCost, TaxCategory
from tureen.library.tests.factories import PackageFactory, RecipeFactory


class EventFactory(BusinessOwnedFactory):
    class Meta:
        model = Event

    title = "Awards dinner"
    client = create_in_same_business(ClientFactory)
    package = create_in_same_business(PackageFactory)
    package_name = factory.SelfAttribute("package.name")
    min_guests = factory.SelfAttribute("package.min_guests")
    location = factory.LazyAttribute(lambda event: get_default_location(business=event.business))
    price_per_head = Decimal(58)
    headcount = 50
    service_at = factory.LazyFunction(lambda: timezone.now().replace(second=0, microsecond=0) + timedelta(days=3))
    venue = "The Print Loft"
    contact_name = "Maeve Doran"
    contact_email = "maeve@client.example"


class EventPartFactory(factory.django.DjangoModelFactory):
    """Base for rows that belong to an event. Pass `event`, or `business` to create an event too."""

    event = create_in_same_business(EventFactory)

    @classmethod
    def create(cls, **attributes):
        if "event" in attributes:
            attributes.setdefault("business", attributes["event"].business)
        return super().create(**attributes)


class EventDishFactory(EventPartFactory):
    class Meta:
        model = EventDish

    recipe = create_in_same_business(RecipeFactory)
    position = factory.Sequence(int)


class EventChargeFactory(EventPartFactory):
    class Meta:
        model = EventCharge

    label = "Wine"
    quantity = Decimal(10)
    unit_price = Decimal(20)
    tax_category = TaxCategory.STANDARD


class SupplyCostFactory(EventPartFactory):
    class Meta:
        model = SupplyCost

    label = "Linen"
    amount = Decimal(100)
