import math
from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple

import time_machine
from django.utils import timezone

from dev.demo.business import Demo
from tureen.accounts.models import STAFF_ROLES
from tureen.core.local_time import convert_to_local
from tureen.events.models import Event
from tureen.kitchen.prep.selectors import get_plan_period
from tureen.kitchen.prep.services import set_task_done
from tureen.kitchen.run_sheets.services import add_starter_items, create_run_sheet_item
from tureen.staffing.services import ShiftDetails, create_shifts


class ShiftPlan(NamedTuple):
    """Hours are relative to the service. Without `first_name`, one shift per `guests_per_shift` stays unassigned."""

    duty: str
    start_hours: float
    end_hours: float
    first_name: str = ""
    guests_per_shift: int = 5000


AGENCY_HOURLY_RATE = Decimal(17)
SHIFT_PLANS_BY_PACKAGE = {
    "Winter Table": [
        ShiftPlan("Prep cook", -34, -26, "Dara"),
        ShiftPlan("Head chef", -7, 3, "Dara"),
        ShiftPlan("Chef", -7, 3, "Marta"),
        ShiftPlan("Event lead", -4, 4, "Femi"),
        ShiftPlan("Porter and driver", -3, 5.5, "Yusuf"),
        ShiftPlan("Server", -2.5, 4, guests_per_shift=16),
    ],
    "Canapé Hour": [
        ShiftPlan("Chef", -6, 2, "Marta"),
        ShiftPlan("Event lead", -3, 3, "Dara"),
        ShiftPlan("Server", -2, 3, "Yusuf"),
        ShiftPlan("Server", -1.5, 2.5, guests_per_shift=30),
    ],
    "Working Lunch": [ShiftPlan("Chef", -5, 2, "Dara")],
}
LUNCH_STEPS = {-55: "Load the van", -30: "Set up in the boardroom", 75: "Clear down and return"}
TODAY_DONE_TASK_COUNT = 2


def seed_shifts(demo: Demo, event: Event) -> None:
    staff = {user.name.split()[0]: user for user in demo.users if user.role in STAFF_ROLES}
    service_at = convert_to_local(event.service_at, demo.business.time_zone)
    # A shift that has ended notifies nobody, so the seed sends no email.
    with time_machine.travel(event.service_at + timedelta(days=1)):
        for plan in SHIFT_PLANS_BY_PACKAGE[event.package_name]:
            start = service_at + timedelta(hours=plan.start_hours)
            details = ShiftDetails(
                user=staff.get(plan.first_name),
                duty=plan.duty,
                date=start.date(),
                start_time=start.time(),
                end_time=(service_at + timedelta(hours=plan.end_hours)).time(),
                hourly_rate=None if plan.first_name else AGENCY_HOURLY_RATE,
            )
            count = math.ceil(event.headcount / plan.guests_per_shift)
            create_shifts(business=demo.business, event_id=event.id, details=details, count=count)


def seed_run_sheet(demo: Demo, event: Event) -> None:
    if event.package_name == "Working Lunch":
        for offset_min, title in LUNCH_STEPS.items():
            create_run_sheet_item(business=demo.business, event_id=event.id, title=title, offset_min=offset_min)
    else:
        add_starter_items(business=demo.business, event_id=event.id)


def seed_done_tasks(demo: Demo, event: Event) -> None:
    today_start, _period_end = get_plan_period(demo.business)
    tasks = event.prep_tasks.filter(start_at__lt=timezone.now()).order_by("start_at")
    for task in [
        *tasks.filter(start_at__lt=today_start),
        *tasks.filter(start_at__gte=today_start)[:TODAY_DONE_TASK_COUNT],
    ]:
        with time_machine.travel(task.start_at):
            set_task_done(business=demo.business, task_id=task.id, done=True)


def seed_kitchen(demo: Demo) -> None:
    for title, event in demo.events.items():
        seed_shifts(demo, event)
        seed_done_tasks(demo, event)
        if demo.final_statuses[title] != Event.Status.DRAFT:
            seed_run_sheet(demo, event)
