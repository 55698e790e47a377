from collections.abc import Callable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property
from operator import attrgetter
from uuid import UUID

from django.db.models import Sum

from tureen.billing.revenue import get_credited_net_by_event
from tureen.core.money import ZERO
from tureen.events.models import Event, EventCharge, SupplyCost
from tureen.events.pricing import get_price_lines
from tureen.guests.menus import ServedDish
from tureen.guests.portions import Portions
from tureen.library.costing import RecipeCosting
from tureen.library.selectors import get_recipe_costings
from tureen.profit.calculation import DishCost, ProfitAndLoss, calculate_dish_cost, calculate_profit
from tureen.profit.expressions import build_charge_net
from tureen.staffing.labour import calculate_shift_cost, count_minutes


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


def get_event_profit(event: Event, menu: list[ServedDish]) -> EventProfit:
    """Return the P&L of `event`, whose served dishes are `menu`."""
    return load_event_profit(MenuCosts(event, menu), credited_net=get_credited_net_by_event([event])[event.id])


def load_event_profit(menu_costs: MenuCosts, *, credited_net: Decimal) -> EventProfit:
    """Add the charges, shifts and supplies of `menu_costs.event` to the parts that the caller has loaded."""
    event = menu_costs.event
    currency = event.business.currency
    price_lines = get_price_lines(event)
    shifts = event.shifts.values_list("start", "end", "hourly_rate")
    shift_costs = [
        calculate_shift_cost(start=start, end=end, hourly_rate=rate, currency=currency) for start, end, rate in shifts
    ]
    supply_costs = list(event.supply_costs.all())
    amounts = {
        "revenue": sum(line.calculate_net(currency) for line in price_lines) - credited_net,
        "labour": sum(shift_costs, ZERO),
        "supplies": sum((supply_cost.amount for supply_cost in supply_costs), ZERO),
    }
    return EventProfit(
        event=event,
        actual=calculate_profit(dishes=menu_costs.actual, **amounts),
        projected=calculate_profit(dishes=menu_costs.projected, **amounts),
        chosen_count=sum(dish.portions.chosen_count for dish in menu_costs.menu),
        charge_count=len(price_lines) - 1,
        credited_net=credited_net,
        shift_count=len(shifts),
        shift_hours=Decimal(sum(count_minutes(start, end) for start, end, _rate in shifts)) / 60,
        supply_costs=supply_costs,
    )
