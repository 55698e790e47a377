from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import time_machine
from django.utils import timezone
from django.utils.text import slugify

from dev.demo.business import Demo
from dev.demo.delivery import deliver_queued_emails
from tureen.accounts.models import Location, Role
from tureen.accounts.selectors import get_default_location
from tureen.inventory.locations.services import save_location
from tureen.inventory.models import PurchaseOrder
from tureen.inventory.purchasing.building import build_draft_orders, round_up_to_packs
from tureen.inventory.purchasing.drafts import PricedQuantity, create_order
from tureen.inventory.purchasing.receiving import receive_order
from tureen.inventory.purchasing.sending import send_order
from tureen.inventory.quantities import IngredientQuantity
from tureen.inventory.shortfalls.demand import calculate_demand
from tureen.inventory.shortfalls.selectors import select_events
from tureen.inventory.stock.services import deduct_event_stock, record_count, record_transfer, record_waste

COMPLETED_EVENT_TITLE = "Ashgrove Rowing Club supper"
SENT_ORDER_SUPPLIER = "Howth Fish Co."
# The stock as a ratio of the coming week's demand. Every other ingredient has a surplus.
STOCK_RATIOS = {"Beef short rib": "0.25", "Butter": "0.4", "Cream": "0.6", "Salmon fillet": "0", "Crab meat": "0"}
SURPLUS_RATIO = "1.3"
RECEIVED_QUANTITIES = {"Baby potatoes": 20, "Carrots": 10, "Eggs": 60, "Leeks": 6}


def seed_inventory(demo: Demo) -> None:
    kitchen = get_default_location(business=demo.business)
    user = demo.get_user(Role.MANAGER)
    now = timezone.now()
    opening_quantities = calculate_opening_stock(demo, kitchen)
    with time_machine.travel(now - timedelta(days=9)):
        for quantity in opening_quantities:
            record_count(user=user, location=kitchen, quantity=quantity)
    with time_machine.travel(now - timedelta(days=6)):
        seed_received_order(demo, kitchen)
    with time_machine.travel(now - timedelta(days=4)):
        deduct_event_stock(user=user, event=demo.events[COMPLETED_EVENT_TITLE])
    with time_machine.travel(now - timedelta(days=2)):
        seed_second_location(demo, kitchen)
    with time_machine.travel(now - timedelta(days=1)):
        record_waste(user=user, location=kitchen, quantity=build_line(demo, "Carrots", 1), note="Gone soft")
    build_draft_orders(location=kitchen)
    send_order(
        order=PurchaseOrder.objects.get(location=kitchen, supplier=SENT_ORDER_SUPPLIER),
        recipient=f"orders@{slugify(SENT_ORDER_SUPPLIER)}.example",
        note="Please deliver by 08:00 tomorrow, to the yard door.",
    )
    deliver_queued_emails()


def build_line(demo: Demo, name: str, qty: int) -> PricedQuantity:
    ingredient = demo.ingredients[name]
    return PricedQuantity(ingredient.id, Decimal(qty), ingredient.unit, ingredient.unit_cost)


def calculate_opening_stock(demo: Demo, kitchen: Location) -> list[IngredientQuantity]:
    quantities = {
        demand.ingredient: demand.required_qty
        for demand in calculate_demand([demo.events[COMPLETED_EVENT_TITLE]]).ingredients
    }
    for demand in calculate_demand(select_events(kitchen, None)).ingredients:
        ratio = Decimal(STOCK_RATIOS.get(demand.ingredient.name, SURPLUS_RATIO))
        remaining_qty = round_up_to_packs(round(demand.required_qty * ratio, 1), demand.ingredient)
        quantities[demand.ingredient] = quantities.get(demand.ingredient, 0) + remaining_qty
    return [IngredientQuantity(ingredient.id, qty, ingredient.unit) for ingredient, qty in quantities.items()]


def seed_received_order(demo: Demo, kitchen: Location) -> None:
    lines = [build_line(demo, name, qty) for name, qty in RECEIVED_QUANTITIES.items()]
    order = create_order(location=kitchen, supplier="Naul Road Growers", lines=lines)
    delivered_lines = [*lines[:-1], replace(lines[-1], qty=Decimal(4))]
    receive_order(user=demo.get_user(Role.MANAGER), order=order, lines=delivered_lines)


def seed_second_location(demo: Demo, kitchen: Location) -> None:
    user = demo.get_user(Role.OWNER)
    store = save_location(
        business=demo.business, name="Docklands store", address="Unit 6, Cooper’s Yard\nDublin 1", is_default=False
    )
    for name, qty in {"Flour, plain": 25, "Olive oil": 10, "Red wine": 9, "Caster sugar": 8}.items():
        record_count(user=user, location=store, quantity=build_line(demo, name, qty))
    record_transfer(user=user, location=kitchen, target_location=store, quantity=build_line(demo, "Carrots", 5))
