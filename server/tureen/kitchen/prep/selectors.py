from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet

from tureen.accounts.models import Business
from tureen.core.local_time import convert_to_local, get_day_start, get_local_today
from tureen.events.models import Event
from tureen.guests.alerts import DishAllergens
from tureen.guests.menus import MenuPortions, get_portions_by_event, get_served_dishes_by_event
from tureen.guests.portions import Portions
from tureen.kitchen.models import PrepTask
from tureen.library.allergens import AllergenDeclaration
from tureen.library.models import Recipe
from tureen.library.selectors import get_recipe_allergens

PLAN_LENGTH = timedelta(days=7)
OVERNIGHT_NOTICE = timedelta(hours=24)
MAX_TIME_BEFORE_SERVICE = timedelta(days=31)  # The longest lead time plus the longest hands-on time.


@dataclass(slots=True)
class KitchenDish:
    recipe: Recipe
    portions: Portions
    allergens: list[str]
    allergens_verified: bool

    @property
    def dish_allergens(self) -> DishAllergens:
        return DishAllergens(self.recipe.id, self.recipe.name, self.allergens, self.allergens_verified)


@dataclass(frozen=True)
class PlannedTask:
    task: PrepTask
    dish: KitchenDish
    time_zone: str

    @property
    def first_listed_date(self) -> date:
        listed_at = self.task.start_at - OVERNIGHT_NOTICE if self.task.overnight else self.task.start_at
        return convert_to_local(listed_at, self.time_zone).date()

    @property
    def missing_portions(self) -> int:
        """The portions that were added after the task was done."""
        done_portions = self.task.done_portions
        return 0 if done_portions is None else max(self.dish.portions.projected - done_portions, 0)


def get_plan_period(business: Business) -> tuple[datetime, datetime]:
    """Return the start of today and the exclusive end of the seventh day."""
    today = get_local_today(business.time_zone)
    return get_day_start(today, business.time_zone), get_day_start(today + PLAN_LENGTH, business.time_zone)


def filter_plan(tasks: QuerySet[PrepTask], business: Business) -> QuerySet[PrepTask]:
    """Return the `tasks` of the next seven days, and earlier ones that are overdue or were done today."""
    period_start, period_end = get_plan_period(business)
    notice_end = period_end + OVERNIGHT_NOTICE
    return tasks.filter(
        Q(start_at__gte=period_start) | Q(done=False) | Q(done_at__gte=period_start),
        Q(start_at__lt=period_end) | Q(overnight=True, start_at__lt=notice_end),
        event__business=business,
        event__status__in=Event.OPEN_STATUSES,
        event__service_at__range=(period_start, notice_end + MAX_TIME_BEFORE_SERVICE),  # The end bounds the index scan.
    )


def list_plan_tasks(*, business: Business) -> list[PrepTask]:
    return list(
        filter_plan(PrepTask.objects.all(), business).prefetch_related("event", "recipe").order_by("start_at", "id")
    )


def select_planned_recipes(business: Business) -> QuerySet[Recipe]:
    return Recipe.objects.filter(id__in=filter_plan(PrepTask.objects.all(), business).values("recipe_id"))


def build_planned_tasks(
    tasks: Sequence[PrepTask], business: Business, declarations: Mapping[UUID, AllergenDeclaration] | None = None
) -> list[PlannedTask]:
    """Leave out a task whose dish a concurrent menu change has just removed.

    `declarations` has the allergens by recipe ID, for a caller that has already loaded them.
    """
    declarations = declarations or get_recipe_allergens(task.recipe_id for task in tasks)
    menus = get_menu_portions({task.event for task in tasks})
    return [
        PlannedTask(task, KitchenDish(task.recipe, portions, *declarations[task.recipe_id]), business.time_zone)
        for task in tasks
        if (portions := menus[task.event_id].get(task.recipe_id))
    ]


def get_menu_portions(events: Iterable[Event]) -> dict[UUID, MenuPortions]:
    """Return the portions by event ID. Only a completed event needs the slower load of its frozen dishes."""
    menus = get_portions_by_event([event for event in events if event.status != Event.Status.COMPLETED])
    if completed_events := [event for event in events if event.id not in menus]:
        for event_id, dishes in get_served_dishes_by_event(completed_events).items():
            menus[event_id] = {dish.recipe.id: dish.portions for dish in dishes}
    return menus
