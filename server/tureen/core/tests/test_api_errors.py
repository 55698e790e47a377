import pytest

from tureen.core.api.errors import flatten_field_errors


def post_body(api, body):
    return api.post("/api/v1/auth/login", data=body, content_type="application/json")


def test_body_over_one_megabyte_is_refused(anonymous_api):
    response = post_body(anonymous_api, '{"email": "' + "a" * 1024 * 1024 + '"}')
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


def test_nested_error_has_a_path_with_the_list_index():
    field_errors = list(flatten_field_errors({"lines": [{}, {"qty": ["Too small."]}]}))
    assert field_errors == [{"field": "lines[1].qty", "message": "Too small."}]


def test_unknown_api_path_returns_the_error_body(anonymous_api):
    assert anonymous_api.get("/api/v1/unknown").json()["code"] == "not_found"
