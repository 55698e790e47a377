from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet

from tureen.accounts.models import Business
from tureen.core.local_time import convert_to_local, get_day_start, get_local_today
from tureen.events.models import Event
from tureen.guests.alerts import DietaryAlert, DishAllergens, load_guest_notes, match_event_notes
from tureen.guests.menus import ServedDish, get_served_dishes_by_event
from tureen.kitchen.models import PrepTask
from tureen.library.models import Recipe
from tureen.library.selectors import get_recipe_allergens

PLAN_LENGTH = timedelta(days=7)
OVERNIGHT_NOTICE = timedelta(hours=24)


@dataclass(frozen=True, kw_only=True)
class KitchenDish(ServedDish):
    allergens: list[str]
    allergens_verified: bool

    @property
    def dish_allergens(self) -> DishAllergens:
        return DishAllergens(self.recipe.id, self.recipe.name, self.allergens, self.allergens_verified)

    @property
    def course_name(self) -> str:
        return self.event_dish.course_name if self.event_dish else ""


@dataclass(frozen=True)
class PlannedTask:
    task: PrepTask
    dish: KitchenDish
    menu: list[KitchenDish]
    first_listed_date: date

    @property
    def missing_portions(self) -> int:
        """The portions that were added after the task was done."""
        done_portions = self.task.done_portions
        return 0 if done_portions is None else max(self.dish.portions.projected - done_portions, 0)


def get_plan_period(business: Business) -> tuple[datetime, datetime]:
    """Return the start of today and the exclusive end of the seventh day."""
    today = get_local_today(business.time_zone)
    return get_day_start(today, business.time_zone), get_day_start(today + PLAN_LENGTH, business.time_zone)


def select_plan(business: Business) -> QuerySet[PrepTask]:
    """Select the tasks of the next seven days, and earlier ones that are overdue or were done today."""
    period_start, period_end = get_plan_period(business)
    return PrepTask.objects.filter(
        Q(business=business, event__business=business, event__service_at__gte=period_start)
        & ~Q(event__status=Event.Status.CANCELLED)
        & (Q(start_at__gte=period_start) | Q(done=False) | Q(done_at__gte=period_start))
        & (Q(start_at__lt=period_end) | Q(overnight=True, start_at__lt=period_end + OVERNIGHT_NOTICE))
    )


def list_planned_tasks(*, business: Business) -> list[PlannedTask]:
    tasks = select_plan(business).prefetch_related("event").order_by("start_at", "id")
    return build_planned_tasks(list(tasks), business)


def select_planned_recipes(business: Business) -> QuerySet[Recipe]:
    return Recipe.objects.filter(business=business, id__in=select_plan(business).values("recipe_id"))


def build_planned_tasks(tasks: Sequence[PrepTask], business: Business) -> list[PlannedTask]:
    """Leave out a task whose dish a concurrent menu change has just removed."""
    menus = get_kitchen_dishes_by_event({task.event for task in tasks})
    dishes = {(event_id, dish.recipe.id): dish for event_id, menu in menus.items() for dish in menu}
    return [
        PlannedTask(task, dish, menus[task.event_id], get_first_listed_date(task, business.time_zone))
        for task in tasks
        if (dish := dishes.get((task.event_id, task.recipe_id)))
    ]


def get_first_listed_date(task: PrepTask, time_zone: str) -> date:
    return convert_to_local(task.start_at - OVERNIGHT_NOTICE if task.overnight else task.start_at, time_zone).date()


def match_menu_notes(menus_by_event: Mapping[Event, list[KitchenDish]]) -> dict[UUID, list[DietaryAlert]]:
    """Return an alert for every dietary note by event ID, from menus that are already loaded."""
    notes = load_guest_notes(list(menus_by_event))
    return {
        event.id: match_event_notes(event.dietary_notes, notes[event.id], [dish.dish_allergens for dish in menu])
        for event, menu in menus_by_event.items()
    }


def get_kitchen_dishes_by_event(events: Iterable[Event]) -> dict[UUID, list[KitchenDish]]:
    dishes_by_event_id = get_served_dishes_by_event(list(events))
    declarations = get_recipe_allergens(dish.recipe.id for dishes in dishes_by_event_id.values() for dish in dishes)
    return {
        event_id: [KitchenDish(**vars(dish), **declarations[dish.recipe.id]._asdict()) for dish in dishes]
        for event_id, dishes in dishes_by_event_id.items()
    }
