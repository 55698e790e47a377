import re
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from django.apps import apps
from django.core.management import call_command
from django.db import connection, transaction
from django.db.models import F
from django.test.utils import CaptureQueriesContext

from tests.support.concurrency import run_concurrently
from tests.support.jobs import run_queued_jobs
from tureen.accounts.models import Business
from tureen.billing.tests.factories import create_issued_credit_note, create_issued_invoice
from tureen.core.models import PendingChange
from tureen.events.models import Event
from tureen.events.tests.factories import EventChargeFactory, EventDishFactory, EventFactory, SupplyCostFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.library.models import Ingredient, Recipe, RecipeLine, StoredCosting
from tureen.library.selectors import (
    derive_recipe_costings,
    get_recipe_allergens,
    get_recipe_costings,
    load_stored_costings,
)
from tureen.library.tests.factories import RecipeFactory, RecipeLineFactory, create_costed_recipe
from tureen.profit.estimates import get_cost_histories
from tureen.profit.figures.storage import store_figures
from tureen.profit.models import EventFigures
from tureen.profit.reports import get_profit_report
from tureen.profit.tasks import queue_figure_jobs
from tureen.profit.tests.factories import create_costed_dish
from tureen.staffing.tests.factories import ShiftFactory


@pytest.fixture
def stored_event(business):
    """Has a revenue of 500, and food of 5 × 2 + 5 × 4 = 30."""
    service_at = datetime(2027, 3, 31, 18, tzinfo=UTC)
    event = EventFactory(
        business=business, status="confirmed", service_at=service_at, headcount=10, price_per_head=Decimal(50)
    )
    create_costed_dish(event, "2", name="Hake", is_meal_choice=True)
    create_costed_dish(event, "4", name="Beef", is_meal_choice=True)
    store_figures(business)
    return event


def get_report(business):
    business.refresh_from_db()
    return get_profit_report(business=business, start_date=date(2027, 1, 1))


def choose_beef(event):
    GuestFactory.create_batch(2, event=event, rsvp="yes", meal_recipe=Recipe.objects.get(name="Beef"))


def add_one_hour_shift(event):
    ShiftFactory(event=event, start=event.service_at, end=event.service_at.replace(hour=19), hourly_rate=20)


def credit_one_hundred(event):
    create_issued_credit_note(create_issued_invoice(event), amount=Decimal(109))


WRITES = {
    "headcount": (lambda event: Event.objects.update(headcount=20), "revenue", 1000),
    "cancellation": (lambda event: Event.objects.update(status="cancelled"), "event_count", 0),
    "date": (lambda event: Event.objects.update(service_at=datetime(2028, 1, 5, tzinfo=UTC)), "event_count", 0),
    "new event": (lambda event: EventFactory(business=event.business, status="confirmed"), "event_count", 2),
    "charge": (lambda event: EventChargeFactory(event=event), "revenue", 700),
    "credit note": (credit_one_hundred, "revenue", 400),
    "supply cost": (lambda event: SupplyCostFactory(event=event), "supplies", 100),
    "shift": (add_one_hour_shift, "labour", 20),
    "meal choices": (choose_beef, "food", 32),
    "removed dish": (lambda event: event.dishes.filter(recipe__name="Beef").delete(), "food", 20),
    "ingredient price": (lambda event: Ingredient.objects.update(unit_cost=F("unit_cost") * 2), "food", 60),
    "recipe line": (lambda event: RecipeLine.objects.update(qty=3), "food", 90),
    "recipe yield": (lambda event: Recipe.objects.update(yield_portions=2), "food", 15),
}


@pytest.mark.parametrize(("write", "figure_name", "expected"), WRITES.values(), ids=WRITES)
def test_report_shows_a_write_before_it_is_stored(business, stored_event, write, figure_name, expected):
    write(stored_event)
    assert getattr(get_report(business).total, figure_name) == expected


@pytest.mark.parametrize(("write", "figure_name", "expected"), WRITES.values(), ids=WRITES)
def test_report_shows_a_write_after_it_is_stored(business, stored_event, write, figure_name, expected):
    write(stored_event)
    store_figures(business)
    assert getattr(get_report(business).total, figure_name) == expected


def test_price_change_reaches_an_event_through_its_extra_charge(business, stored_event):
    recipe = create_costed_recipe(business, "1")
    EventChargeFactory(event=stored_event, recipe=recipe, quantity=10)
    store_figures(business)
    Ingredient.objects.filter(recipe_lines__recipe=recipe).update(unit_cost=5)
    assert get_report(business).total.food == 80


def test_time_zone_change_moves_an_event_to_another_month(business, stored_event):
    Business.objects.update(time_zone="Asia/Tokyo")
    assert [row.figures.event_count for row in get_report(business).months[2:4]] == [0, 1]


def test_storing_uses_a_time_zone_that_changed_after_the_business_was_loaded(business, stored_event):
    Business.objects.update(time_zone="Asia/Tokyo")
    store_figures(business)
    assert EventFigures.objects.get().month == date(2027, 4, 1)


def test_stored_report_names_an_uncosted_dish(business, stored_event):
    create_costed_dish(stored_event, None, name="Posset")
    store_figures(business)
    assert get_report(business).incomplete_dish_names == ["Posset"]


def test_cost_history_adds_stored_and_changed_events(business):
    first_event = SupplyCostFactory(event=EventFactory(business=business, status="completed"), amount=100).event
    store_figures(business)
    SupplyCostFactory(event=EventFactory(business=business, status="completed", package=first_event.package), amount=40)
    [history] = get_cost_histories(business=business, package_ids=[first_event.package_id]).values()
    assert (history.headcount, history.supplies) == (100, 140)


def test_stored_costing_keeps_every_digit(business):
    recipe = RecipeLineFactory(recipe=RecipeFactory(business=business, yield_portions=70_001), qty="0.001").recipe
    store_figures(business)
    assert load_stored_costings([recipe]) == derive_recipe_costings([recipe])


def test_costing_shows_a_new_allergen_before_it_is_stored(business):
    recipe = create_costed_recipe(business)
    store_figures(business)
    Ingredient.objects.update(allergens=["milk"])
    assert get_recipe_costings([recipe])[recipe.id].allergens == ["milk"]


def test_costing_of_a_deleted_recipe_is_deleted(business):
    recipe = create_costed_recipe(business)
    store_figures(business)
    recipe.delete()
    store_figures(business)
    assert not StoredCosting.objects.exists()


def test_periodic_job_stores_the_changes_of_every_business(business, other_business):
    EventFactory(business=business, status="confirmed")
    EventFactory(business=other_business, status="confirmed")
    queue_figure_jobs(timestamp=0)
    run_queued_jobs()
    assert (EventFigures.objects.count(), PendingChange.objects.count()) == (2, 0)


def test_write_that_commits_after_the_figures_were_stored_stays_pending(concurrent_db, business, stored_event):
    SupplyCostFactory(event=stored_event, amount=100)
    with transaction.atomic():
        SupplyCostFactory(event=stored_event, amount=40)
        assert run_concurrently([lambda: store_figures(business)]) == [None]
    assert get_report(business).total.supplies == 140


def test_price_change_reaches_a_dish_that_was_added_and_stored_before_it_committed(concurrent_db, business):
    event = EventFactory(business=business, status="confirmed", headcount=10)
    recipe = create_costed_recipe(business, "1")

    def add_dish_and_store():
        EventDishFactory(event=event, recipe=recipe)
        store_figures(business)

    with transaction.atomic():
        Ingredient.objects.update(unit_cost=3)
        assert run_concurrently([add_dish_and_store]) == [None]
    assert get_report(business).total.food == 30


def test_every_table_that_the_figures_read_has_triggers(business, stored_event):
    credit_one_hundred(stored_event)
    Ingredient.objects.update(unit_cost=1)
    with CaptureQueriesContext(connection) as queries:
        store_figures(business)
    table_names = {name for query in queries for name in re.findall(r'(?:FROM|JOIN) "(\w+)"', query["sql"])}
    read_models = {model for model in apps.get_models() if model._meta.db_table in table_names}
    untracked_models = {model for model in read_models if not getattr(model._meta, "triggers", None)}
    assert untracked_models == {PendingChange, StoredCosting, EventFigures}


def test_migration_keeps_the_report_of_an_existing_business(concurrent_db, business, stored_event):
    call_command("migrate", "profit", "zero", verbosity=0)
    call_command("migrate", verbosity=0)
    assert get_report(business).total.profit == 470


def test_new_allergen_is_read_before_it_is_stored(stored_event):
    Ingredient.objects.update(allergens=["peanut"])
    recipe_id = Recipe.objects.get(name="Hake").id
    assert get_recipe_allergens([recipe_id])[recipe_id].allergens == ["peanut"]
