from typing import Any

from django.core.management import BaseCommand
from django.db import transaction

from dev.demo import accounting, billing, crm, documents, events, guests, inventory, kitchen, notifications, orders
from dev.demo.bookings import seed_bookings
from dev.demo.business import DEMO_ORDER_SLUG, seed_business, seed_invitation
from dev.demo.library import seed_library
from tureen.accounts.models import Business

SEED_STEPS = [
    seed_library,
    seed_bookings,
    orders.seed_requests,
    crm.seed_crm,
    events.seed_event_costs,
    guests.seed_guests,
    kitchen.seed_kitchen,
    documents.seed_documents,
    billing.seed_billing,
    events.seed_event_statuses,
    inventory.seed_inventory,
    accounting.seed_accounting,
    seed_invitation,
    notifications.seed_notifications,
]


class Command(BaseCommand):
    help = "Create the demo caterer, with dates relative to today, unless it exists."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if Business.objects.filter(order_slug=DEMO_ORDER_SLUG).exists():
            return
        demo = seed_business()
        for seed_step in SEED_STEPS:
            seed_step(demo)
