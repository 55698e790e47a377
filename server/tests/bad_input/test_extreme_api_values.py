"""Builds a valid request for each operation, and replaces one value at a time with an extreme one."""

import json
from base64 import b64encode
from datetime import timedelta
from urllib.parse import urlencode

import pytest
from django.utils import timezone

from tests.bad_input.extreme_values import DATES, NUMBERS, TEXTS, TIMES, WRONG_TYPES
from tests.bad_input.sample_rows import discard_writes
from tests.support.operations import OPERATIONS, SCHEMA

CURSORS = ["!", *(b64encode(query).decode() for query in (b"p=x", b"p=%00", b"p=9999-99-99", b"o=9999999", b"r=1&o=9"))]
EXTREME_VALUES_BY_FORMAT = {"date": DATES, "time-local": TIMES, "decimal": NUMBERS, "integer": NUMBERS, "boolean": []}
VALID_VALUES_BY_FORMAT = {
    "boolean": False,
    "decimal": "2",
    "email": "ann@client.example",
    "string": "Text",
    "time-local": "12:00",
    "uri": "https://recipes.example/soup",
}
VALID_VALUES_BY_NAME = {
    "allowOverlap": True,
    "country": "IE",
    "taxRate": "9",
    "text": "Soup\n2 kg leeks\n1 l stock",
    "unit": "kg",
    "currency": "EUR",
    "timeZone": "Europe/Dublin",
    "endTime": "18:00",
}


def resolve_schema(schema):
    if "$ref" in schema:
        return SCHEMA["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    alternatives = schema.get("allOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def build_valid_value(schema, ids_by_field_name, name=None):
    """Return a value that `schema` allows, or None for an ID that has no sample row."""
    schema = resolve_schema(schema)
    if "properties" in schema:
        values = {key: build_valid_value(child, ids_by_field_name, key) for key, child in schema["properties"].items()}
        return {key: value for key, value in values.items() if value is not None and key != "cursor"}
    if "items" in schema:
        return [build_valid_value(schema["items"], ids_by_field_name, name)]
    values_by_format = {
        **VALID_VALUES_BY_FORMAT,
        "date": str(timezone.localdate() + timedelta(days=3)),
        "integer": max(1, schema.get("minimum", 1)),
        "uuid": ids_by_field_name.get(name),
    }
    value = schema["enum"][0] if "enum" in schema else values_by_format.get(schema.get("format", schema.get("type")))
    return VALID_VALUES_BY_NAME.get(name, value)


def generate_variants(schema, valid_value, name=None):
    """Yield copies of `valid_value` that have one extreme value each."""
    schema = resolve_schema(schema)
    yield from WRONG_TYPES
    if "properties" in schema:
        for key, child in schema["properties"].items():
            yield from ({**valid_value, key: value} for value in generate_variants(child, valid_value.get(key), key))
            yield {other_key: value for other_key, value in valid_value.items() if other_key != key}
    elif "items" in schema:
        yield from ([], valid_value * 2)
        yield from ([value] for value in generate_variants(schema["items"], valid_value[0]))
    elif name == "cursor":
        yield from CURSORS
    elif "enum" not in schema:
        yield from EXTREME_VALUES_BY_FORMAT.get(schema.get("format", schema.get("type")), TEXTS)
        if "maximum" in schema:
            yield schema["maximum"]
        if "maxLength" in schema:
            yield "İ" * schema["maxLength"]  # Its lower case has two characters.


def list_input_schemas():
    for operation_id, (method, path) in OPERATIONS.items():
        operation = SCHEMA["paths"][path][method]
        query = {item["name"]: item["schema"] for item in operation.get("parameters", []) if item["in"] == "query"}
        if query:
            yield pytest.param(operation_id, "query", {"properties": query}, id=f"{operation_id}-query")
        if body := operation.get("requestBody", {}).get("content", {}).get("application/json"):
            yield pytest.param(operation_id, "body", body["schema"], id=f"{operation_id}-body")


@pytest.mark.parametrize(("operation_id", "location", "schema"), list(list_input_schemas()))
def test_extreme_value_causes_no_server_error(owner_api, sample_rows, operation_id, location, schema):
    method, path = OPERATIONS[operation_id]
    url = "/api/v1" + path.format(**sample_rows.prepare_operation(operation_id))
    owner_api.raise_request_exception = False
    valid_value = build_valid_value(schema, sample_rows.ids_by_field_name)
    if operation_id == "recordPayment":  # The only date that cannot be in the future.
        valid_value["date"] = str(timezone.localdate())
    variants_by_error = {}
    for variant in generate_variants(schema, valid_value):
        is_query = location == "query" and isinstance(variant, dict)
        query = urlencode(variant, doseq=True, errors="surrogatepass") if is_query else ""
        with discard_writes():
            response = owner_api.generic(method.upper(), f"{url}?{query}", json.dumps(variant), "application/json")
        if response.status_code >= 500:
            variants_by_error[ascii(response.exc_info and response.exc_info[1])] = variant
    assert variants_by_error == {}
