from datetime import timedelta

import pytest

from tureen.events.models import Event
from tureen.events.tests.factories import EventChargeFactory, EventDishFactory, EventFactory
from tureen.kitchen.planning import sync_prep_tasks
from tureen.library.tests.factories import IngredientFactory, RecipeFactory, RecipeLineFactory
from tureen.notifications.models import Notification


@pytest.fixture
def recipe(business):
    return RecipeFactory(business=business, active_minutes=60, lead_hours=0)


def create_serving_event(recipe, part_factory=EventDishFactory, **attributes):
    event = EventFactory(business=recipe.business, dietary_notes="one peanut allergy", **attributes)
    part_factory(event=event, recipe=recipe)
    sync_prep_tasks(event=event)
    return event


def add_peanuts(api, recipe):
    peanuts = IngredientFactory(business=recipe.business, allergens=["peanut"])
    api.patch(f"/api/v1/recipes/{recipe.id}", {"lines": [{"ingredientId": peanuts.id, "qty": "1", "unit": "kg"}]})


def count_alerts():
    return Notification.objects.filter(kind=Notification.Kind.ALLERGY_ALERT).count()


@pytest.mark.parametrize("part_factory", [EventDishFactory, EventChargeFactory])
def test_new_lead_time_moves_the_prep_task_of_an_open_event(owner_api, recipe, part_factory):
    event = create_serving_event(recipe, part_factory)
    owner_api.patch(f"/api/v1/recipes/{recipe.id}", {"leadHours": 16})
    assert event.prep_tasks.get().start_at == event.service_at - timedelta(hours=17)


def test_new_lead_time_leaves_a_completed_event_unchanged(owner_api, recipe):
    event = create_serving_event(recipe)
    Event.objects.update(status=Event.Status.COMPLETED)
    owner_api.patch(f"/api/v1/recipes/{recipe.id}", {"leadHours": 16})
    assert event.prep_tasks.get().start_at == event.service_at - timedelta(hours=1)


@pytest.mark.parametrize(("status", "expected_count"), [(Event.Status.CONFIRMED, 1), (Event.Status.DRAFT, 0)])
def test_new_allergen_in_a_recipe_notifies_only_for_a_confirmed_event(owner_api, recipe, status, expected_count):
    create_serving_event(recipe, status=status)
    add_peanuts(owner_api, recipe)
    assert count_alerts() == expected_count


def test_existing_allergy_match_is_not_notified_again(owner_api, recipe):
    create_serving_event(recipe, status=Event.Status.CONFIRMED)
    add_peanuts(owner_api, recipe)
    add_peanuts(owner_api, recipe)
    assert count_alerts() == 1


def test_new_allergen_on_an_ingredient_notifies_for_a_confirmed_event(owner_api, recipe):
    ingredient = RecipeLineFactory(recipe=recipe).ingredient
    create_serving_event(recipe, status=Event.Status.CONFIRMED)
    owner_api.patch(f"/api/v1/ingredients/{ingredient.id}", {"allergens": ["peanut"]})
    assert count_alerts() == 1
