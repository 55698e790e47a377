import json
import logging

from tureen.core.structured_logs import JsonFormatter

MEDIA_ID = "0b6f8a52-6f0e-4a55-9d1c-1d2f3a4b5c6d"


def format_records(caplog):
    return [JsonFormatter().format(record) for record in caplog.records]


def test_request_is_logged_with_its_route_and_status(anonymous_api, caplog):
    with caplog.at_level(logging.INFO, "tureen.requests"):
        anonymous_api.get("/api/v1/account")
    entry = json.loads(format_records(caplog)[0])
    assert (entry["method"], entry["route"], entry["status_code"]) == ("GET", "/api/v1/account", 401)


def test_path_parameters_and_query_are_not_logged(client, db, caplog):
    with caplog.at_level(logging.INFO, "tureen.requests"), caplog.at_level(logging.INFO, "django.request"):
        client.get(f"/media/{MEDIA_ID}?search=peanut")
    lines = format_records(caplog)
    assert [MEDIA_ID in line or "peanut" in line for line in lines] == [False, False]


def test_exception_is_logged_without_its_message(caplog):
    dietary_note = "peanut allergy"
    try:
        raise ValueError(dietary_note)
    except ValueError:
        logging.getLogger("tureen").exception("failure")
    [line] = format_records(caplog)
    assert (json.loads(line)["exception"], dietary_note in line) == ("ValueError", False)
