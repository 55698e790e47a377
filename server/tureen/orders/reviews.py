"""What an owner checks before deciding on a request: the draft P&L, allergens and other events that day."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django.db.models.functions import TruncDate

from tureen.accounts.models import Business
from tureen.core.local_time import get_day_start
from tureen.core.money import ZERO
from tureen.events.models import Event
from tureen.guests.alerts import build_dish_allergens, match_note
from tureen.guests.portions import MenuEntry, calculate_portions
from tureen.library.costing import RecipeCosting
from tureen.library.selectors import RecipeColumns, get_recipe_costings
from tureen.orders.models import QuoteRequest, RequestDish
from tureen.profit.calculation import ProfitAndLoss, calculate_dish_cost, calculate_profit
from tureen.profit.estimates import CostHistory, get_cost_histories

DISH_ROWS = RequestDish.objects.values_list(
    "quote_request_id", "is_meal_choice", *(f"recipe__{name}" for name in RecipeColumns._fields)
)


class RequestedDish(NamedTuple):
    recipe: RecipeColumns
    costing: RecipeCosting
    is_meal_choice: bool
    portions: int


class AllergenMatch(NamedTuple):
    allergen: str
    dish_count: int


class SameDayEvent(NamedTuple):
    id: UUID
    title: str


@dataclass(frozen=True)
class RequestReview:
    dishes: list[RequestedDish]
    draft_profit: ProfitAndLoss
    has_cost_history: bool  # False when `draft_profit` is after food only.
    allergen_matches: list[AllergenMatch]
    same_day_events: list[SameDayEvent]

    @property
    def is_cost_incomplete(self) -> bool:
        return bool(self.draft_profit.incomplete_dish_names)


def review_requests(business: Business, quote_requests: Sequence[QuoteRequest]) -> dict[UUID, RequestReview]:
    """Return the reviews by request ID, in a number of queries that does not depend on `quote_requests`."""
    if not quote_requests:
        return {}
    dishes_by_request_id = load_dishes(quote_requests)
    histories = get_cost_histories(business=business, package_ids={row.package_id for row in quote_requests})
    events_by_date = load_events_by_date(business, {row.date for row in quote_requests})
    reviews = {}
    for quote_request in quote_requests:
        dishes, history = dishes_by_request_id[quote_request.id], histories.get(quote_request.package_id)
        reviews[quote_request.id] = RequestReview(
            dishes=dishes,
            draft_profit=calculate_draft_profit(quote_request, dishes, history),
            has_cost_history=history is not None,
            allergen_matches=match_allergens(quote_request.dietary, dishes),
            same_day_events=[
                event for event in events_by_date[quote_request.date] if event.id != quote_request.event_id
            ],
        )
    return reviews


def load_dishes(quote_requests: Sequence[QuoteRequest]) -> dict[UUID, list[RequestedDish]]:
    menus: defaultdict[UUID, list[MenuEntry]] = defaultdict(list)
    recipes: dict[UUID, RecipeColumns] = {}
    for request_id, is_meal_choice, *values in DISH_ROWS.filter(quote_request__in=[row.id for row in quote_requests]):
        recipe = RecipeColumns(*values)
        recipes[recipe.id] = recipe
        menus[request_id].append(MenuEntry(recipe.id, is_meal_choice))
    costings = get_recipe_costings(recipes.values())

    def build_dishes(menu: list[MenuEntry], headcount: int) -> list[RequestedDish]:
        portions = calculate_portions(menu, headcount=headcount)
        return [
            RequestedDish(recipes[recipe_id], costings[recipe_id], is_meal_choice, portions[recipe_id].projected)
            for recipe_id, is_meal_choice, _ in menu
        ]

    return {row.id: build_dishes(menus[row.id], row.headcount) for row in quote_requests}


@cache
def select_event_dates(time_zone: str) -> QuerySet[Any, tuple[date, UUID, str]]:
    events = Event.objects.exclude(status=Event.Status.CANCELLED).order_by("service_at")
    return events.annotate(date=TruncDate("service_at", tzinfo=ZoneInfo(time_zone))).values_list("date", "id", "title")


def load_events_by_date(business: Business, dates: set[date]) -> Mapping[date, list[SameDayEvent]]:
    time_zone = business.time_zone
    rows = select_event_dates(time_zone).filter(
        business=business,
        date__in=dates,
        # No index covers `date`, so the range limits the scan.
        service_at__gte=get_day_start(min(dates), time_zone),
        service_at__lt=get_day_start(max(dates) + timedelta(days=1), time_zone),
    )
    events_by_date = defaultdict(list)
    for service_date, event_id, title in rows:
        events_by_date[service_date].append(SameDayEvent(event_id, title))
    return events_by_date


def calculate_draft_profit(
    quote_request: QuoteRequest, dishes: list[RequestedDish], history: CostHistory | None
) -> ProfitAndLoss:
    currency = quote_request.business.currency
    dish_costs = [
        calculate_dish_cost(
            recipe=dish.recipe,
            portions=dish.portions,
            cost_per_portion=dish.costing.cost_per_portion,
            currency=currency,
        )
        for dish in dishes
    ]
    return calculate_profit(
        revenue=quote_request.totals.net,
        dishes=dish_costs,
        labour=history.estimate_labour(quote_request.headcount, currency) if history else ZERO,
        supplies=history.estimate_supplies(quote_request.headcount, currency) if history else ZERO,
    )


def match_allergens(note: str, dishes: list[RequestedDish]) -> list[AllergenMatch]:
    if not note:
        return []
    alert = match_note(note, [build_dish_allergens(dish.recipe, dish.costing) for dish in dishes])
    return [
        AllergenMatch(allergen, sum(allergen in dish.allergens for dish in alert.dishes))
        for allergen in alert.allergens
    ]
