from decimal import Decimal

from django.db import transaction

from tureen.accounts.models import Business
from tureen.events.limits import require_row_capacity
from tureen.events.models import Event, SupplyCost
from tureen.events.status import lock_event


@transaction.atomic
def add_supply_cost(*, business: Business, event: Event, label: str, amount: Decimal) -> SupplyCost:
    event = lock_event(business=business, event_id=event.id)
    require_row_capacity(event.supply_costs)
    return event.supply_costs.create(business=business, label=label, amount=amount)
