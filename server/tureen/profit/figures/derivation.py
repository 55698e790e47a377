"""Derives the EventFigures of many events. The database sums everything but the food of booked events."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet

from tureen.accounts.models import Business
from tureen.billing.revenue import get_cancellation_net_by_event, get_credited_net_by_event
from tureen.core.local_time import convert_to_local
from tureen.events.models import CompletedDish, Event, EventCharge
from tureen.guests.menus import collect_recipe_ids, get_portions_by_event
from tureen.library.models import Recipe
from tureen.library.selectors import RecipeColumns, get_recipe_costings
from tureen.profit.calculation import DishCost, calculate_dish_cost, sum_dish_costs
from tureen.profit.expressions import (
    build_charge_net,
    build_event_total,
    build_labour_total,
    build_package_net,
    build_supplies_total,
)
from tureen.profit.models import EventFigures

BOOKED_STATUSES = (Event.Status.CONTRACTED, Event.Status.CONFIRMED)
COPIED_FIELDS = ["business_id", "package_id", "status", "service_at", "headcount"]


def derive_event_figures(business: Business, events: QuerySet[Event]) -> list[EventFigures]:
    """Return unsaved figures for those of `events` that are booked, completed, or cancelled with a charge."""
    events = events.only(*COPIED_FIELDS)
    return [
        *derive_served_figures(business, events.filter(status__in=[*BOOKED_STATUSES, Event.Status.COMPLETED])),
        *derive_cancellation_figures(business, list(events.filter(status=Event.Status.CANCELLED))),
    ]


def derive_served_figures(business: Business, events: QuerySet[Event]) -> list[EventFigures]:
    currency = business.currency
    uncosted_dishes = CompletedDish.objects.filter(event=OuterRef("id"), cost=None)
    rows = list(
        events.annotate(
            net=build_package_net(currency) + build_event_total(EventCharge, build_charge_net(currency)),
            labour=build_labour_total(currency),
            supplies=build_supplies_total(),
            frozen_food=build_event_total(CompletedDish, F("cost")),
            frozen_uncosted_ids=ArraySubquery(uncosted_dishes.values("recipe_id")),
        )
    )
    credited_nets = get_credited_net_by_event(rows)
    projected_costs = get_projected_costs_by_event([row for row in rows if row.status in BOOKED_STATUSES], currency)
    figures = []
    for row in rows:
        dish_costs = projected_costs.get(row.id, [])  # An event has either frozen or projected costs.
        uncosted_ids = [dish.recipe_id for dish in dish_costs if dish.cost is None]
        figures.append(
            build_figures(
                business,
                row,
                revenue=row.net - credited_nets[row.id],
                food=row.frozen_food + sum_dish_costs(dish_costs),
                labour=row.labour,
                supplies=row.supplies,
                uncosted_recipe_ids=row.frozen_uncosted_ids + uncosted_ids,
            )
        )
    return figures


def derive_cancellation_figures(business: Business, cancelled_events: list[Event]) -> list[EventFigures]:
    nets = get_cancellation_net_by_event(cancelled_events)
    return [build_figures(business, event, revenue=nets[event.id]) for event in cancelled_events if event.id in nets]


def build_figures(business: Business, event: Event, *, revenue: Decimal, **costs: Any) -> EventFigures:
    month = convert_to_local(event.service_at, business.time_zone).date().replace(day=1)
    copied_values = {name: getattr(event, name) for name in COPIED_FIELDS}
    return EventFigures(event_id=event.id, month=month, revenue=revenue, **costs, **copied_values)


def get_projected_costs_by_event(open_events: list[Event], currency: str) -> dict[UUID, list[DishCost]]:
    menus = get_portions_by_event(open_events)
    rows = Recipe.objects.filter(id__in=collect_recipe_ids(menus.values())).values_list(*RecipeColumns._fields)
    recipes = [RecipeColumns(*row) for row in rows]
    costings = get_recipe_costings(recipes)
    costed_recipes = {recipe.id: (recipe, costings[recipe.id].cost_per_portion) for recipe in recipes}

    def calculate_cost(recipe_id: UUID, portions: int) -> DishCost:
        recipe, cost = costed_recipes[recipe_id]
        return calculate_dish_cost(recipe=recipe, portions=portions, cost_per_portion=cost, currency=currency)

    return {
        event_id: [calculate_cost(recipe_id, portions.projected) for recipe_id, portions in menu.items()]
        for event_id, menu in menus.items()
    }
