import pytest

from tureen.core.api.errors import flatten_field_errors


def post_body(api, body):
    return api.post("/api/v1/auth/login", data=body, content_type="application/json")


@pytest.mark.parametrize("megabytes", [1, 3])
def test_body_over_one_megabyte_is_refused(anonymous_api, megabytes):
    response = post_body(anonymous_api, '{"email": "' + "a" * megabytes * 1024 * 1024 + '"}')
    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize("depth", [33, 100_000])
def test_deeply_nested_body_is_refused(anonymous_api, depth):
    response = post_body(anonymous_api, "[" * depth + "]" * depth)
    assert (response.status_code, response.json()["code"]) == (400, "body_too_deep")


def test_malformed_json_is_refused(anonymous_api):
    assert post_body(anonymous_api, "{").status_code == 400


def test_invalid_input_names_each_field(anonymous_api):
    field_errors = post_body(anonymous_api, "{}").json()["fieldErrors"]
    assert [error["field"] for error in field_errors] == ["email", "password"]


def test_blank_and_null_fields_get_a_plain_message(anonymous_api):
    field_errors = post_body(anonymous_api, '{"email": "", "password": null}').json()["fieldErrors"]
    assert [error["message"] for error in field_errors] == ["Fill in this field."] * 2


def test_nested_error_has_a_path_with_the_list_index():
    field_errors = list(flatten_field_errors({"lines": [{}, {"qty": ["Too small."]}]}))
    assert field_errors == [{"field": "lines[1].qty", "message": "Too small."}]


def test_unknown_api_path_returns_the_error_body(anonymous_api):
    assert anonymous_api.get("/api/v1/unknown").json()["code"] == "not_found"


def test_form_over_one_megabyte_names_the_limit(client, db):
    response = client.post("/password-reset", {"email": "a" * 1024 * 1024})
    assert (response.status_code, "The limit is 1 MB." in response.text) == (413, True)


def test_too_many_query_parameters_return_the_error_body(anonymous_api):
    assert anonymous_api.get("/api/v1/events?" + "a=1&" * 1001).json()["code"] == "bad_request"
