from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Sum

from tureen.billing.selectors import get_credited_net_by_event
from tureen.core.money import ZERO
from tureen.events.models import Event, EventCharge, SupplyCost
from tureen.events.pricing import get_price_lines
from tureen.guests.menus import ServedDish
from tureen.library.selectors import get_recipe_costings
from tureen.profit.calculation import DishCost, ProfitAndLoss, calculate_dish_cost, calculate_profit
from tureen.profit.expressions import build_charge_net
from tureen.staffing.labour import calculate_shift_cost, count_minutes


@dataclass(frozen=True)
class MenuCosts:
    actual: list[DishCost]
    projected: list[DishCost]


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
    charges = EventCharge.objects.filter(event__in=events)
    charged_nets = dict(charges.values_list("event_id").annotate(net=Sum(build_charge_net(currency))))
    credited_nets = get_credited_net_by_event(events)
    return {
        event.id: event.price_per_head * event.headcount
        + charged_nets.get(event.id, ZERO)
        - credited_nets.get(event.id, ZERO)
        for event in events
    }


def get_current_menu_costs(menus: dict[UUID, list[ServedDish]], currency: str) -> dict[UUID, MenuCosts]:
    """Cost `menus`, which are keyed by event ID, from the current price book in one query."""
    costings = get_recipe_costings(dish.recipe for menu in menus.values() for dish in menu)

    def calculate_cost(dish: ServedDish, portions: int) -> DishCost:
        cost_per_portion = costings[dish.recipe.id].cost_per_portion
        return calculate_dish_cost(
            recipe=dish.recipe, portions=portions, cost_per_portion=cost_per_portion, currency=currency
        )

    return {
        event_id: MenuCosts(
            actual=[calculate_cost(dish, dish.portions.actual) for dish in menu],
            projected=[calculate_cost(dish, dish.portions.projected) for dish in menu],
        )
        for event_id, menu in menus.items()
    }


def get_menu_costs(event: Event, menu: list[ServedDish]) -> MenuCosts:
    """Return the frozen costs of a completed `event`, and the current costs of any other."""
    if event.status != Event.Status.COMPLETED:
        return get_current_menu_costs({event.id: menu}, event.business.currency)[event.id]
    rows = event.completed_dishes.values_list("recipe_id", "recipe__name", "portions", "cost")
    frozen_costs = [DishCost(*row) for row in rows]
    return MenuCosts(actual=frozen_costs, projected=frozen_costs)


def get_event_profit(event: Event, menu: list[ServedDish]) -> EventProfit:
    """Return the P&L of `event`, whose served dishes are `menu`."""
    currency = event.business.currency
    price_lines = get_price_lines(event)
    credited_net = get_credited_net_by_event([event]).get(event.id, ZERO)
    shifts = event.shifts.values_list("start", "end", "hourly_rate")
    shift_costs = [
        calculate_shift_cost(start=start, end=end, hourly_rate=rate, currency=currency) for start, end, rate in shifts
    ]
    supply_costs = list(event.supply_costs.all())
    menu_costs = get_menu_costs(event, menu)
    amounts = {
        "revenue": sum(line.calculate_net(currency) for line in price_lines) - credited_net,
        "labour": sum(shift_costs, ZERO),
        "supplies": sum((supply_cost.amount for supply_cost in supply_costs), ZERO),
    }
    return EventProfit(
        event=event,
        actual=calculate_profit(dishes=menu_costs.actual, **amounts),
        projected=calculate_profit(dishes=menu_costs.projected, **amounts),
        chosen_count=sum(dish.portions.chosen_count for dish in menu),
        charge_count=len(price_lines) - 1,
        credited_net=credited_net,
        shift_count=len(shifts),
        shift_hours=Decimal(sum(count_minutes(start, end) for start, end, _rate in shifts)) / 60,
        supply_costs=supply_costs,
    )
