from collections.abc import Callable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property
from operator import attrgetter
from uuid import UUID

from django.db.models import Exists, OuterRef, Sum

from tureen.accounts.models import Business
from tureen.billing.models import Invoice
from tureen.billing.revenue import get_credited_net_by_event
from tureen.core.money import ZERO
from tureen.events.models import Event, EventCharge, SupplyCost
from tureen.events.pricing import calculate_event_totals
from tureen.guests.menus import ServedDish, get_served_dishes
from tureen.guests.portions import Portions
from tureen.library.costing import RecipeCosting
from tureen.library.selectors import get_recipe_costings
from tureen.profit.calculation import DishCost, ProfitAndLoss, calculate_dish_cost, calculate_profit
from tureen.profit.expressions import build_charge_net
from tureen.staffing.labour import calculate_shift_cost, count_minutes

EVENTS_WITH_CREDIT_FLAG = Event.objects.prefetch_related("charges").annotate(
    has_credit_note=Exists(Invoice.objects.filter(event=OuterRef("id"), kind=Invoice.Kind.CREDIT_NOTE))
)


@dataclass(frozen=True)
class MenuCosts:
    """The frozen costs of a completed `event`, or the current costs of any other. Each part loads on first use."""

    event: Event
    menu: list[ServedDish]

    @cached_property
    def costings(self) -> dict[UUID, RecipeCosting]:
        return get_recipe_costings(dish.recipe for dish in self.menu)

    @cached_property
    def frozen_costs(self) -> list[DishCost]:
        rows = self.event.completed_dishes.values_list("recipe_id", "recipe__name", "portions", "cost")
        return [DishCost(*row) for row in rows]

    @property
    def actual(self) -> list[DishCost]:
        return self.list_costs(attrgetter("actual"))

    @property
    def projected(self) -> list[DishCost]:
        return self.list_costs(attrgetter("projected"))

    def list_costs(self, get_count: Callable[[Portions], int]) -> list[DishCost]:
        if self.event.status == Event.Status.COMPLETED:
            return self.frozen_costs
        return [
            calculate_dish_cost(
                recipe=dish.recipe,
                portions=get_count(dish.portions),
                cost_per_portion=self.costings[dish.recipe.id].cost_per_portion,
                currency=self.event.business.currency,
            )
            for dish in self.menu
        ]


@dataclass(frozen=True)
class EventProfit:
    event: Event
    actual: ProfitAndLoss
    projected: ProfitAndLoss
    chosen_count: int
    charge_count: int
    credited_net: Decimal
    shift_count: int
    shift_hours: Decimal
    supply_costs: list[SupplyCost]

    @property
    def undecided_count(self) -> int:
        return sum(dish.portions for dish in self.projected.dishes) - sum(dish.portions for dish in self.actual.dishes)


def get_revenue_by_event(events: Sequence[Event], currency: str) -> dict[UUID, Decimal]:
    charges = EventCharge.objects.filter(event__in=[event.id for event in events])
    charged_nets = dict(charges.values_list("event_id").annotate(net=Sum(build_charge_net(currency))))
    credited_nets = get_credited_net_by_event(events)
    return {
        event.id: event.price_per_head * event.headcount
        + charged_nets.get(event.id, ZERO)
        - credited_nets.get(event.id, ZERO)
        for event in events
    }


def calculate_revenue(event: Event, credited_net: Decimal) -> Decimal:
    return calculate_event_totals(event).net - credited_net


def get_event_profit(*, business: Business, event_id: UUID) -> EventProfit:
    event = EVENTS_WITH_CREDIT_FLAG.get(business=business, id=event_id)
    event.business = business
    credited_net = get_credited_net_by_event([event])[event.id] if event.has_credit_note else ZERO
    menu_costs = MenuCosts(event, get_served_dishes(event))
    shifts = event.shifts.values_list("start", "end", "hourly_rate")
    shift_costs = [
        calculate_shift_cost(start=start, end=end, hourly_rate=hourly_rate, currency=business.currency)
        for start, end, hourly_rate in shifts
    ]
    supply_costs = list(event.supply_costs.all())
    amounts = {
        "revenue": calculate_revenue(event, credited_net),
        "labour": sum(shift_costs, ZERO),
        "supplies": sum((supply_cost.amount for supply_cost in supply_costs), ZERO),
    }
    return EventProfit(
        event=event,
        actual=calculate_profit(dishes=menu_costs.actual, **amounts),
        projected=calculate_profit(dishes=menu_costs.projected, **amounts),
        chosen_count=sum(dish.portions.chosen_count for dish in menu_costs.menu),
        charge_count=len(event.charges.all()),
        credited_net=credited_net,
        shift_count=len(shifts),
        shift_hours=Decimal(sum(count_minutes(start, end) for start, end, _rate in shifts)) / 60,
        supply_costs=supply_costs,
    )
