from uuid import uuid4

import pytest

from tureen.library.tests.factories import (
    CourseDishFactory,
    CourseFactory,
    PackageFactory,
    create_costed_recipe,
)
from tureen.media.tests.factories import MediaFileFactory

URL = "/api/v1/packages"


def build_course(*recipes, name="Main", **overrides):
    return {"name": name, "recipeIds": [recipe.id for recipe in recipes], **overrides}


def build_body(*courses, **overrides):
    return {"name": "Winter Table", "pricePerHead": "40.00", "published": True, "courses": list(courses), **overrides}


@pytest.fixture
def hake(business):
    return create_costed_recipe(business, 7, name="Hake")


@pytest.fixture
def package(owner_api, hake):
    return owner_api.post(URL, build_body(build_course(hake))).json()


def test_package_keeps_the_order_of_courses_and_dishes(owner_api, business, hake):
    soup, beef = create_costed_recipe(business, 1, name="Soup"), create_costed_recipe(business, 8, name="Beef")
    body = build_body(build_course(soup, name="Starter"), build_course(hake, beef))
    courses = owner_api.post(URL, body).json()["courses"]
    assert [[dish["name"] for dish in course["dishes"]] for course in courses] == [["Soup"], ["Hake", "Beef"]]


def test_preview_gives_the_cost_range_and_names_incomplete_dishes(owner_api, business, hake):
    starters = build_course(create_costed_recipe(business, 1), create_costed_recipe(business, 6), selectionCount=1)
    mains = build_course(hake, create_costed_recipe(business, None, name="Lamb"))
    assert owner_api.post(f"{URL}/cost-preview", build_body(starters, mains)).json()["cost"] == {
        "minCostPerHead": "8.00",
        "maxCostPerHead": "13.00",
        "foodCost": {"percent": "32.5", "level": "warning"},
        "incompleteDishNames": ["Lamb"],
    }


def test_publishing_needs_a_price_and_a_dish(owner_api):
    assert owner_api.post(URL, build_body(build_course(), pricePerHead="0")).json()["fieldErrors"] == [
        {"field": "pricePerHead", "message": "Set a price before publishing."},
        {"field": "published", "message": "Add a dish before publishing."},
    ]


def test_publishing_names_an_empty_course(owner_api, hake):
    response = owner_api.post(URL, build_body(build_course(hake), build_course(name="Dessert")))
    assert response.json()["message"] == "Add a dish to “Dessert”, or remove that course."


def test_draft_needs_no_price_or_dish(owner_api):
    assert owner_api.post(URL, build_body(build_course(), pricePerHead="0", published=False)).status_code == 201


@pytest.mark.parametrize("changes", [{"courses": []}, {"pricePerHead": "0"}, {"isArchived": True, "published": True}])
def test_refused_update_leaves_a_published_package_unchanged(owner_api, package, changes):
    assert owner_api.patch(f"{URL}/{package['id']}", changes).status_code == 422
    assert owner_api.get(f"{URL}/{package['id']}").json() == package


def test_archiving_unpublishes(owner_api, package):
    assert owner_api.patch(f"{URL}/{package['id']}", {"isArchived": True}).json()["published"] is False


def test_course_keeps_its_id_when_the_package_is_saved(owner_api, package, hake):
    saved = owner_api.patch(f"{URL}/{package['id']}", build_body(build_course(hake))).json()
    assert saved["courses"][0]["id"] == package["courses"][0]["id"]


def test_duplicate_is_a_draft_with_the_same_dishes(owner_api, package):
    duplicate = owner_api.post(f"{URL}/{package['id']}/duplicate").json()
    assert (duplicate["published"], duplicate["courses"][0]["dishes"]) == (False, package["courses"][0]["dishes"])


def test_duplicating_leaves_the_original_unchanged(owner_api, package):
    owner_api.post(f"{URL}/{package['id']}/duplicate")
    assert owner_api.get(f"{URL}/{package['id']}").json() == package


def test_recipe_may_appear_once_per_package(owner_api, hake):
    response = owner_api.post(URL, build_body(build_course(hake, name="Starter"), build_course(hake)))
    assert response.json()["message"] == "“Hake” is in this package more than once."


@pytest.mark.parametrize(
    ("courses", "expected_message"),
    [
        ([build_course(name=name, isMealChoice=True) for name in "AB"], "Only one course can be the meal choice."),
        ([build_course(), build_course()], "Two courses are called “Main”. Rename one."),
        ([build_course(selectionCount=1)], "Clients can’t choose more dishes than the course has."),
        ([build_course(recipeIds=[uuid4() for _ in range(201)])], "A package can have at most 200 dishes."),
        ([build_course()] * 31, "A package can have at most 30 courses."),
    ],
)
def test_invalid_courses_are_refused(owner_api, courses, expected_message):
    assert owner_api.post(URL, build_body(*courses, published=False)).json()["message"] == expected_message


def test_recipe_of_another_business_is_refused(owner_api, other_business):
    body = build_body(build_course(create_costed_recipe(other_business, 1)))
    assert owner_api.post(f"{URL}/cost-preview", body).status_code == 422


def test_private_upload_cannot_be_a_package_photo(owner_api, business, package):
    photo = MediaFileFactory(business=business, purpose="attachment")
    assert owner_api.patch(f"{URL}/{package['id']}", {"photoId": photo.id}).status_code == 422


def test_list_query_count_is_constant(owner_api, business, django_assert_max_num_queries):
    for package in PackageFactory.create_batch(10, business=business):
        CourseDishFactory.create_batch(2, course=CourseFactory(package=package))
    with django_assert_max_num_queries(3):
        assert [row["dishCount"] for row in owner_api.get(URL).json()["results"]] == [2] * 10
