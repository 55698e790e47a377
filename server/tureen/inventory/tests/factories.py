from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from tureen.accounts.selectors import get_default_location
from tureen.events.models import Event
from tureen.events.tests.factories import EventDishFactory, EventFactory
from tureen.inventory.purchasing.drafts import PricedQuantity, create_order
from tureen.inventory.quantities import IngredientQuantity
from tureen.inventory.stock.services import record_count
from tureen.kitchen.planning import sync_prep_tasks
from tureen.library.tests.factories import RecipeFactory, RecipeLineFactory


def create_stock(user, ingredient, qty, location=None):
    return record_count(
        user=user,
        location=location or get_default_location(business=user.business),
        quantity=IngredientQuantity(ingredient.id, Decimal(qty), ingredient.unit),
    )


def create_purchase_order(ingredient, qty, status="draft"):
    order = create_order(
        location=get_default_location(business=ingredient.business),
        supplier=ingredient.supplier,
        lines=[PricedQuantity(ingredient.id, Decimal(qty), ingredient.unit, ingredient.unit_cost)],
    )
    order.status = status
    order.save()
    return order


def create_demand(ingredient, qty, *, unit=None, day_offset=3, lead_hours=0, **attributes):
    """Create an event, confirmed by default, that needs `qty` of `ingredient` for its ten guests."""
    business = ingredient.business
    recipe = RecipeFactory(business=business, yield_portions=10, lead_hours=lead_hours)
    RecipeLineFactory(recipe=recipe, ingredient=ingredient, qty=Decimal(qty), unit=unit or ingredient.unit)
    defaults = {"status": Event.Status.CONFIRMED, "headcount": 10, "service_at": timezone.now() + timedelta(day_offset)}
    event = EventFactory(business=business, **{**defaults, **attributes})
    EventDishFactory(event=event, recipe=recipe)
    sync_prep_tasks(event=event)
    return event


def build_line(ingredient, qty, unit_price="2"):
    return {"ingredientId": ingredient.id, "unit": ingredient.unit, "qty": qty, "unitPrice": unit_price}
