from decimal import Decimal
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from tureen.events.models import CompletedDish, Event
from tureen.events.tests.factories import EventChargeFactory, EventFactory
from tureen.guests.menus import get_served_dishes, get_served_dishes_by_event
from tureen.guests.portions import MenuEntry, Portions, calculate_portions, split_evenly
from tureen.guests.tests.factories import GuestFactory, add_dish

choice_counts = st.lists(st.integers(0, 500), min_size=1, max_size=8)
headcounts = st.integers(1, 5000)


def calculate_meals(counts, *, headcount, undecided_yes_count=0, first_override=None):
    menu = [MenuEntry(UUID(int=index), True, None if index else first_override) for index in range(len(counts))]
    chosen_counts = {UUID(int=index): count for index, count in enumerate(counts)}
    yes_count = sum(counts) + undecided_yes_count
    return list(
        calculate_portions(menu, headcount=headcount, yes_count=yes_count, chosen_counts=chosen_counts).values()
    )


@given(st.integers(0, 5000), st.integers(1, 200))
def test_split_evenly_keeps_the_total_in_near_equal_parts(total, part_count):
    parts = split_evenly(total, part_count)
    assert (sum(parts), max(parts) - min(parts) <= 1) == (total, True)


def test_meals_split_the_headcount_until_a_guest_chooses():
    assert [meal.actual for meal in calculate_meals([0, 0, 0], headcount=140)] == [47, 47, 46]


@given(choice_counts.filter(any), headcounts)
def test_actual_portions_equal_the_choices(counts, headcount):
    assert [meal.actual for meal in calculate_meals(counts, headcount=headcount)] == counts


@given(choice_counts, headcounts, st.integers(0, 500))
def test_projected_portions_feed_every_expected_guest(counts, headcount, undecided_yes_count):
    meals = calculate_meals(counts, headcount=headcount, undecided_yes_count=undecided_yes_count)
    assert sum(meal.projected for meal in meals) == max(headcount, sum(counts) + undecided_yes_count)


@given(choice_counts, headcounts, st.integers(0, 600))
def test_typed_portions_never_go_below_the_choices(counts, headcount, override):
    assert calculate_meals(counts, headcount=headcount, first_override=override)[0].projected == max(
        override, counts[0]
    )


def test_one_early_rsvp_does_not_reduce_the_prep(business):
    event = EventFactory(business=business, headcount=140)
    beef = add_dish(event, "Beef", is_meal_choice=True)
    add_dish(event, "Hake", is_meal_choice=True)
    GuestFactory(event=event, rsvp="yes", meal_recipe=beef)
    assert [dish.portions for dish in get_served_dishes(event)] == [Portions(1, 71, 1, 70), Portions(0, 69, 0, 69)]


def test_only_guests_who_accepted_count(event):
    beef = add_dish(event, "Beef", is_meal_choice=True)
    for rsvp in ("yes", "no", "invited"):
        GuestFactory(event=event, rsvp=rsvp, meal_recipe=beef)
    assert get_served_dishes(event)[0].portions.chosen_count == 1


def test_choice_of_a_dish_outside_the_meal_choice_is_undecided(event):
    add_dish(event, "Beef", is_meal_choice=True)
    GuestFactory(event=event, rsvp="yes", meal_recipe=add_dish(event, "Bread"))
    assert [dish.portions for dish in get_served_dishes(event)] == [Portions(50, 50, 0, 50), Portions(50, 50)]


def test_charge_adds_whole_portions_of_its_recipe(event):
    EventChargeFactory(event=event, recipe=add_dish(event, "Bread"), quantity=Decimal("2.5"))
    assert [dish.portions.projected for dish in get_served_dishes(event)] == [53]


def test_completed_event_keeps_its_frozen_portions(business):
    event = EventFactory(business=business, status=Event.Status.COMPLETED, headcount=80)
    CompletedDish.objects.create(
        business=business, event=event, recipe=add_dish(event, "Bread"), portions=50, position=0
    )
    assert [dish.portions.projected for dish in get_served_dishes(event)] == [50]


def test_query_count_does_not_grow_with_events(business, django_assert_max_num_queries):
    events = EventFactory.create_batch(5, business=business)
    for event in events:
        add_dish(event, f"Dish {event.id}")
    with django_assert_max_num_queries(4):
        get_served_dishes_by_event(events)
