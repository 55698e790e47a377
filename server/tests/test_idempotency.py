from tests.support.clients import create_api_client
from tests.support.concurrency import run_concurrently
from tureen.crm.models import Lead


def post_lead(api, name="Launch party"):
    return api.post("/api/v1/leads", {"name": name}, headers={"Idempotency-Key": "key"})


def test_repeated_key_replays_the_first_response(owner_api):
    first_response, second_response = post_lead(owner_api), post_lead(owner_api)
    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


def test_concurrent_requests_with_one_key_create_one_row(concurrent_db, owner):
    clients = [create_api_client(owner) for _ in range(4)]
    responses = run_concurrently([lambda api=api: post_lead(api) for api in clients])
    assert {response.json()["id"] for response in responses} == {str(Lead.objects.get().id)}


def test_key_is_scoped_to_the_user(owner_api, manager_api):
    assert post_lead(owner_api).json()["id"] != post_lead(manager_api).json()["id"]


def test_key_with_a_different_body_is_refused(owner_api):
    post_lead(owner_api)
    assert post_lead(owner_api, name="Wedding").json()["code"] == "idempotency_key_reused"


def test_refused_request_leaves_its_key_unused(owner_api):
    post_lead(owner_api, name="")
    assert post_lead(owner_api).status_code == 201
