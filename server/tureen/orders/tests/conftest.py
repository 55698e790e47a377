from datetime import timedelta
from types import SimpleNamespace

import pytest

from tureen.core.local_time import get_local_today
from tureen.library.tests.factories import CourseDishFactory, CourseFactory, PackageFactory, RecipeLineFactory
from tureen.orders.models import QuoteRequest


@pytest.fixture
def package(business):
    return PackageFactory(business=business, min_guests=40)


@pytest.fixture
def recipes(package):
    """Fills `package`: choose 1 of 2 starters, 2 of 3 mains (the meal choice), and bread. Each costs 0.10 a portion."""
    starter = CourseFactory(package=package, name="Starter", selection_count=1)
    main = CourseFactory(package=package, name="Main", selection_count=2, is_meal_choice=True)
    side = CourseFactory(package=package, name="Side")

    def create_dish(course, name, allergens=()):
        recipe = CourseDishFactory(course=course, recipe__name=name).recipe
        RecipeLineFactory(recipe=recipe, ingredient__allergens=list(allergens))
        return recipe

    return SimpleNamespace(
        salmon=create_dish(starter, "Cured salmon", ["fish"]),
        soup=create_dish(starter, "Celeriac soup", ["milk"]),
        beef=create_dish(main, "Short rib"),
        satay=create_dish(main, "Chicken satay", ["peanut"]),
        tart=create_dish(main, "Squash tart"),
        bread=create_dish(side, "Soda bread", ["wheat"]),
    )


@pytest.fixture
def today(business):
    return get_local_today(business.time_zone)


@pytest.fixture
def request_body(package, recipes, today):
    return {
        "packageId": package.id,
        "date": today + timedelta(days=20),
        "serviceTime": "19:00",
        "headcount": 50,
        "endClient": "Corrib Architects",
        "contactName": "Ciara Vale",
        "contactEmail": "ciara@corrib.example",
    }


@pytest.fixture
def post_request(request_body):
    return lambda api, **overrides: api.post("/api/v1/requests", request_body | overrides)


@pytest.fixture
def create_request(post_request):
    return lambda api, **overrides: QuoteRequest.objects.get(id=post_request(api, **overrides).json()["id"])


@pytest.fixture
def pending_request(create_request, owner_api):
    return create_request(owner_api)
