from contextlib import suppress
from decimal import Decimal

import pytest
from django.core.exceptions import ValidationError
from hypothesis import given, settings
from hypothesis import strategies as st

from tureen.accounts.selectors import get_default_location
from tureen.accounts.tests.factories import BusinessFactory, LocationFactory, UserFactory
from tureen.inventory.models import StockItem
from tureen.inventory.purchasing.drafts import PricedQuantity, create_order
from tureen.inventory.purchasing.receiving import receive_order
from tureen.inventory.stock.services import record_count, record_transfer, record_waste
from tureen.inventory.tests.factories import create_demand, create_stock
from tureen.library.tests.factories import IngredientFactory
from tureen.library.units import Unit
from tureen.workflows.events.transitions import complete_event
from tureen.workflows.recipes.updates import update_ingredient

operations = st.tuples(
    st.sampled_from(["count", "waste", "transfer", "receive", "complete", *Unit.values]),
    st.decimals(min_value="0.001", max_value=50, places=3),
    st.booleans(),
)


def apply_operation(name, qty, user, ingredient, locations):
    location, other_location = locations
    line = PricedQuantity(ingredient.id, qty, ingredient.unit, None)
    match name:
        case "count":
            record_count(user=user, location=location, quantity=line)
        case "waste":
            record_waste(user=user, location=location, quantity=line)
        case "transfer":
            record_transfer(user=user, location=location, target_location=other_location, quantity=line)
        case "receive":
            receive_order(user=user, order=create_order(location=location, supplier="", lines=[line]), lines=[line])
        case "complete":
            complete_event(user=user, event_id=create_demand(ingredient, qty, location=location).id)
        case unit:
            update_ingredient(ingredient=ingredient, changes={"unit": unit})


@pytest.mark.django_db
@settings(max_examples=25)
@given(sequence=st.lists(operations, min_size=3, max_size=12))
def test_stock_equals_the_sum_of_its_movements(sequence):
    business = BusinessFactory()
    user = UserFactory(business=business)
    ingredient = IngredientFactory(business=business, grams_per_ml=Decimal("0.93"), grams_per_each=Decimal(57))
    locations = [get_default_location(business=business), LocationFactory(business=business, is_default=False)]
    create_stock(user, ingredient, 30)
    for name, qty, is_reversed in sequence:
        with suppress(ValidationError):
            apply_operation(name, qty, user, ingredient, locations[::-1] if is_reversed else locations)
        for item in StockItem.objects.filter(business=business):
            assert item.qty == sum(item.movements.values_list("qty", flat=True))
