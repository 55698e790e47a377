from datetime import timedelta
from decimal import Decimal

import time_machine
from django.utils import timezone

from dev.demo.business import Demo
from tureen.accounts.models import Role
from tureen.events.models import Event, TaxCategory
from tureen.events.services import add_supply_cost
from tureen.workflows.events.menu_changes import add_charge
from tureen.workflows.events.transitions import complete_event, confirm_event
from tureen.workflows.events.updates import update_event

Status = Event.Status
SUPPLY_COSTS_PER_GUEST = {
    "Winter Table": {"Linen": Decimal("1.75"), "Crockery": Decimal("2.50"), "Van hire": Decimal("1.25")},
    "Canapé Hour": {"Glassware": Decimal("1.50"), "Napkins": Decimal("0.40")},
    "Working Lunch": {"Compostable boxes": Decimal("0.90")},
}
CHARGES = [
    ("Okafor–Byrne wedding", "Prosecco reception", 140, "9.50", TaxCategory.STANDARD),
    ("Okafor–Byrne wedding", "Delivery and set-up", 1, "180", TaxCategory.STANDARD),
    ("Okafor–Byrne wedding", "Midweek discount", 1, "-250", TaxCategory.REDUCED),
    ("Brightwell Capital partners’ dinner", "Wine with dinner", 36, "28", TaxCategory.STANDARD),
]
NOTES = {
    "Halden Labs awards dinner": "Speeches follow the main course, so hold dessert until Maeve gives the word.",
    "Okafor–Byrne wedding": "Vans use the stable yard gate. The couple are bringing their own cake.",
}


def seed_event_costs(demo: Demo) -> None:
    for event in demo.events.values():
        for label, cost_per_guest in SUPPLY_COSTS_PER_GUEST[event.package_name].items():
            add_supply_cost(business=demo.business, event=event, label=label, amount=cost_per_guest * event.headcount)
    for title, label, quantity, unit_price, tax_category in CHARGES:
        add_charge(
            business=demo.business,
            event=demo.events[title],
            label=label,
            quantity=Decimal(quantity),
            unit_price=Decimal(unit_price),
            tax_category=tax_category,
        )
    for title, notes in NOTES.items():
        update_event(user=demo.get_user(Role.OWNER), event_id=demo.events[title].id, changes={"notes": notes})


def seed_event_statuses(demo: Demo) -> None:
    """Confirm and complete the events that documents and payments have not taken to their final status."""
    owner = demo.get_user(Role.OWNER)
    for title, event in demo.events.items():
        event.refresh_from_db()
        final_status = demo.final_statuses[title]
        if final_status in (Status.CONFIRMED, Status.COMPLETED) and event.status != Status.CONFIRMED:
            with time_machine.travel(min(event.service_at - timedelta(days=20), timezone.now())):
                confirm_event(user=owner, event_id=event.id)
        if final_status == Status.COMPLETED:
            with time_machine.travel(event.service_at + timedelta(days=1)):
                complete_event(user=owner, event_id=event.id)
        event.refresh_from_db()
