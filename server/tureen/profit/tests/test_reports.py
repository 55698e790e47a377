from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.queries import count_queries
from tureen.accounts.tests.factories import UserFactory
from tureen.billing.tests.factories import create_issued_credit_note, create_issued_invoice
from tureen.events.tests.factories import EventChargeFactory, EventFactory, SupplyCostFactory
from tureen.guests.tests.factories import GuestFactory
from tureen.library.tests.factories import PackageFactory
from tureen.profit.reports import get_profit_report
from tureen.profit.selectors import get_event_profit, get_revenue_by_event
from tureen.profit.tests.factories import create_costed_dish
from tureen.staffing.tests.factories import ShiftFactory
from tureen.workflows.events.transitions import complete_event


def create_event(business, *, month=3, **attributes):
    defaults = {"status": "confirmed", "service_at": datetime(2027, month, 10, 12, tzinfo=UTC), "headcount": 10}
    return EventFactory(business=business, price_per_head=Decimal(50), **defaults | attributes)


@pytest.fixture
def get_report(owner_api):
    return lambda **query: owner_api.get("/api/v1/reports/profit", {"startDate": "2027-01-01", **query}).json()


def test_revenue_is_grouped_by_month(business, get_report):
    for month in (1, 3, 3):
        create_event(business, month=month)
    assert [row["figures"]["revenue"] for row in get_report()["months"][:4]] == ["500.00", "0.00", "1000.00", "0.00"]


def test_month_and_year_use_the_business_time_zone(business, get_report):
    business.time_zone = "Asia/Tokyo"
    business.save()
    create_event(business, service_at=datetime(2026, 12, 31, 16, tzinfo=UTC))
    assert get_report()["months"][0]["figures"]["eventCount"] == 1


def test_packages_are_ordered_by_profit(business, get_report):
    SupplyCostFactory(event=create_event(business, package=PackageFactory(business=business, name="Buffet")))
    create_event(business, package=PackageFactory(business=business, name="Lunch"))
    rows = [(row["name"], row["figures"]["marginPercent"]) for row in get_report()["packages"]]
    assert rows == [("Lunch", "100"), ("Buffet", "80")]


@pytest.mark.parametrize(("is_completed_only", "expected_count"), [(False, 3), (True, 1)])
def test_only_booked_or_completed_events_count(business, get_report, is_completed_only, expected_count):
    for status in ("draft", "quoted", "contracted", "confirmed", "completed", "cancelled"):
        create_event(business, status=status)
    assert get_report(isCompletedOnly=is_completed_only)["total"]["eventCount"] == expected_count


def test_other_businesses_are_excluded(other_business, get_report):
    create_event(other_business)
    assert get_report()["total"]["eventCount"] == 0


def test_open_event_uses_projected_portions(business, get_report):
    event = create_event(business)
    GuestFactory(event=event, rsvp="yes", meal_recipe=create_costed_dish(event, "3", is_meal_choice=True).recipe)
    assert get_report()["total"]["food"] == "30.00"


def test_incomplete_dishes_of_open_and_completed_events_are_named(owner, get_report):
    create_costed_dish(create_event(owner.business), None, name="Posset")
    complete_event(user=owner, event_id=create_costed_dish(create_event(owner.business), None, name="Bisque").event_id)
    assert get_report()["incompleteDishNames"] == ["Bisque", "Posset"]


def test_period_is_twelve_whole_months_across_a_year_end(business, get_report):
    for month in (2, 3):
        create_event(business, month=month)
    report = get_report(startDate="2026-03-20")
    assert (report["months"][0]["month"], report["months"][-1]["month"]) == ("2026-03-01", "2027-02-01")
    assert report["total"]["eventCount"] == 1


def test_start_date_out_of_range_is_rejected(get_report):
    assert get_report(startDate="9999-12-31")["fieldErrors"][0]["field"] == "startDate"


def test_query_count_does_not_grow_with_events(owner, get_report):
    query_counts = set()
    for month in (1, 2, 3):
        create_costed_dish(create_event(owner.business, month=month), "1")
        complete_event(user=owner, event_id=create_costed_dish(create_event(owner.business, month=month), "1").event_id)
        query_counts.add(count_queries(get_report))
    assert len(query_counts) == 1


@pytest.mark.django_db
@settings(max_examples=25)
@given(
    currency=st.sampled_from(["JPY", "EUR", "BHD"]),
    charges=st.lists(st.tuples(st.decimals("0.001", 500, places=3), st.decimals(-5, 100, places=3)), max_size=3),
    shifts=st.lists(st.tuples(st.integers(1, 1500), st.decimals(0, 100, places=3)), max_size=3),
    is_completed=st.booleans(),
)
def test_database_sums_equal_the_event_profit(currency, charges, shifts, is_completed):
    owner = UserFactory(business__currency=currency)
    event = create_event(owner.business)
    create_costed_dish(event, "1.234567")
    for quantity, unit_price in charges:
        EventChargeFactory(event=event, quantity=quantity, unit_price=unit_price)
    for minute_count, hourly_rate in shifts:
        end = event.service_at + timedelta(minutes=minute_count)
        ShiftFactory(event=event, start=event.service_at, end=end, hourly_rate=hourly_rate)
    if is_completed:
        event = complete_event(user=owner, event_id=event.id)

    expected = get_event_profit(business=owner.business, event_id=event.id).projected
    total = get_profit_report(business=owner.business, start_date=date(2027, 1, 1)).total
    assert (total.revenue, total.food, total.labour) == (expected.revenue, expected.food, expected.labour)
    assert get_revenue_by_event([event], currency) == {event.id: expected.revenue}


@pytest.mark.parametrize(("amount", "expected_revenue"), [(Decimal(109), 400), (None, 500)])
def test_only_a_partial_credit_note_reduces_revenue(business, amount, expected_revenue):
    event = create_event(business)
    create_issued_credit_note(create_issued_invoice(event), amount=amount)
    assert (
        get_profit_report(business=business, start_date=date(2027, 1, 1)).months[2].figures.revenue == expected_revenue
    )
    assert get_event_profit(business=business, event_id=event.id).actual.revenue == expected_revenue
    assert get_revenue_by_event([event], "EUR") == {event.id: expected_revenue}
