from datetime import time, timedelta

import factory

from tureen.accounts.tests.factories import BusinessOwnedFactory, create_in_same_business
from tureen.core.local_time import get_local_today
from tureen.library.tests.factories import PackageFactory, RecipeFactory
from tureen.orders.models import QuoteRequest, RequestDish


class QuoteRequestFactory(BusinessOwnedFactory):
    class Meta:
        model = QuoteRequest

    number = factory.Sequence(lambda index: f"T-{index}")
    package = create_in_same_business(PackageFactory)
    price_per_head = factory.SelfAttribute("package.price_per_head")
    end_client = "Corrib Architects"
    date = factory.LazyAttribute(lambda request: get_local_today(request.business.time_zone) + timedelta(days=20))
    service_time = time(19)
    headcount = 50
    contact_name = "Ciara Vale"
    contact_email = "ciara@corrib.example"


class RequestDishFactory(factory.django.DjangoModelFactory):
    """Requires `quote_request`."""

    class Meta:
        model = RequestDish

    business = factory.SelfAttribute("quote_request.business")
    recipe = create_in_same_business(RecipeFactory)
    position = factory.Sequence(int)
