from datetime import time, timedelta
from decimal import Decimal

import pytest

from tests.support.queries import count_queries
from tureen.core.local_time import convert_to_utc
from tureen.crm.tests.factories import ClientFactory
from tureen.events.tests.factories import EventFactory, SupplyCostFactory
from tureen.library.models import Ingredient
from tureen.orders.tests.factories import QuoteRequestFactory, RequestDishFactory
from tureen.profit.figures.storage import store_figures
from tureen.staffing.tests.factories import ShiftFactory


def get_detail(api, quote_request):
    return api.get(f"/api/v1/requests/{quote_request.id}").json()


def get_review(api, quote_request):
    return get_detail(api, quote_request)["review"]


def list_end_clients(api, query):
    return [row["endClient"] for row in api.get(f"/api/v1/requests?{query}").json()["results"]]


def create_costed_event(package, *, headcount, shift_hours, supplies, status="completed"):
    event = EventFactory(business=package.business, package=package, headcount=headcount, status=status)
    shift_end = event.service_at + timedelta(hours=shift_hours)
    ShiftFactory(event=event, start=event.service_at, end=shift_end, hourly_rate=Decimal(20))
    SupplyCostFactory(event=event, amount=supplies)


def test_list_filters_by_status(owner_api, business, pending_request):
    QuoteRequestFactory(business=business, end_client="Skellig Marine", status="declined", decline_reason="Too far.")
    assert list_end_clients(owner_api, "status=declined") == ["Skellig Marine"]


def test_list_searches_by_end_client(owner_api, business, pending_request):
    QuoteRequestFactory(business=business, end_client="Skellig Marine")
    assert list_end_clients(owner_api, "search=skellig") == ["Skellig Marine"]


def test_list_row_has_the_margin(owner_api, pending_request):
    assert owner_api.get("/api/v1/requests").json()["results"][0]["review"]["marginPercent"] == "99.5"


def test_list_query_count_does_not_grow_with_rows(owner_api, business, booker, pending_request, today):
    store_figures(business)
    query_count = count_queries(lambda: owner_api.get("/api/v1/requests"))
    for day_offset in range(3):
        quote_request = QuoteRequestFactory(business=business, booker=booker, date=today + timedelta(days=day_offset))
        RequestDishFactory(quote_request=quote_request)
        EventFactory(business=business, service_at=quote_request.service_at)
    store_figures(business)
    assert count_queries(lambda: owner_api.get("/api/v1/requests")) == query_count


def test_overview_counts_statuses_and_sums_pending_value(owner_api, business, other_business, pending_request):
    QuoteRequestFactory(business=business, status="declined", decline_reason="Too far.")
    QuoteRequestFactory(business=other_business)
    expected = {"pendingCount": 1, "approvedCount": 0, "declinedCount": 1, "pendingValue": "2900.00"}
    assert owner_api.get("/api/v1/requests/overview").json() == expected


def test_setup_progress_reports_an_unpublished_package(owner_api, package, recipes):
    package.published = False
    package.save()
    expected = {
        "hasIngredient": True,
        "hasRecipe": True,
        "hasPublishedPackage": False,
        "draftPackageId": str(package.id),
    }
    assert owner_api.get("/api/v1/requests/setup-progress").json() == expected


def test_meal_choice_splits_the_headcount(owner_api, create_request):
    review = get_review(owner_api, create_request(owner_api, headcount=51))
    assert [dish["portions"] for dish in review["dishes"]] == [51, 26, 25, 51]


def test_profit_is_after_food_without_history(owner_api, pending_request):
    review = get_review(owner_api, pending_request)
    assert (review["hasCostHistory"], review["draftProfit"]["profit"]) == (False, "2885.00")


def test_labour_and_supplies_use_the_per_guest_average(owner_api, pending_request, package):
    create_costed_event(package, headcount=150, shift_hours=10, supplies=100)
    create_costed_event(package, headcount=50, shift_hours=5, supplies=60)
    draft_profit = get_review(owner_api, pending_request)["draftProfit"]
    assert (draft_profit["labour"], draft_profit["supplies"], draft_profit["profit"]) == ("75.00", "40.00", "2770.00")


def test_estimate_ignores_open_events(owner_api, pending_request, package):
    create_costed_event(package, headcount=50, shift_hours=5, supplies=60, status="confirmed")
    assert get_review(owner_api, pending_request)["hasCostHistory"] is False


def test_estimate_ignores_other_packages(owner_api, business, package):
    create_costed_event(package, headcount=50, shift_hours=5, supplies=60)
    assert get_review(owner_api, QuoteRequestFactory(business=business))["hasCostHistory"] is False


def test_dish_without_a_cost_is_named_and_left_out(owner_api, pending_request, recipes):
    Ingredient.objects.filter(recipe_lines__recipe=recipes.bread).update(unit_cost=None)
    draft_profit = get_review(owner_api, pending_request)["draftProfit"]
    assert (draft_profit["food"], draft_profit["incompleteDishNames"]) == ("10.00", ["Soda bread"])


def test_dietary_note_matches_only_chosen_dishes(owner_api, create_request):
    review = get_review(owner_api, create_request(owner_api, dietary="one peanut allergy, no dairy"))
    assert review["allergenMatches"] == [{"allergen": "peanut", "dishCount": 1}]


@pytest.mark.parametrize(
    ("day_offset", "status", "expected_count"), [(0, "draft", 1), (1, "draft", 0), (0, "cancelled", 0)]
)
def test_same_day_events_use_the_local_day(owner_api, business, pending_request, day_offset, status, expected_count):
    business.time_zone = "Pacific/Auckland"
    business.save()
    service_at = convert_to_utc(pending_request.date + timedelta(days=day_offset), time(0, 30), business.time_zone)
    EventFactory(business=business, service_at=service_at, status=status)
    assert len(get_review(owner_api, pending_request)["sameDayEvents"]) == expected_count


def test_client_of_the_same_name_is_suggested(owner_api, business, pending_request):
    client = ClientFactory(business=business, name="CORRIB architects")
    assert get_detail(owner_api, pending_request)["suggestedClient"]["id"] == str(client.id)


def test_client_with_only_the_same_email_is_not_suggested(owner_api, business, pending_request):
    ClientFactory(business=business, email=pending_request.contact_email)
    assert get_detail(owner_api, pending_request)["suggestedClient"] is None


def test_client_of_the_repeated_event_is_preferred(owner_api, business, create_request):
    event = EventFactory(business=business, client__name="Corrib Architects")
    ClientFactory(business=business, name="Corrib Architects")
    detail = get_detail(owner_api, create_request(owner_api, sourceEventId=event.id))
    assert detail["suggestedClient"]["id"] == str(event.client_id)
