from django.core import mail
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.support.jobs import run_queued_jobs


def build_course(name, *recipes, is_meal_choice=False):
    return {"name": name, "isMealChoice": is_meal_choice, "recipeIds": [recipe.id for recipe in recipes]}


def get_field_errors(response):
    return {error["field"]: error["message"] for error in response.json()["fieldErrors"]}


def list_dish_names(request_or_event):
    return list(request_or_event.dishes.values_list("recipe__name", flat=True))


def deliver_emails(recipient):
    run_queued_jobs()
    return [email for email in mail.outbox if email.to == [recipient]]


def count_queries(api, path):
    with CaptureQueriesContext(connection) as queries:
        assert api.get(path).status_code == 200
    return len(queries)
