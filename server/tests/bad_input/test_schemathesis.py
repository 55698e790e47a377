"""Sends generated valid and invalid requests to every operation of openapi.yaml, in process and as an owner."""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from tests.bad_input.sample_rows import discard_writes
from tureen.accounts.authentication import create_access_token
from tureen.accounts.tests.factories import DeviceSessionFactory

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 8))
SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
OPERATIONS = {result.ok().definition.raw["operationId"]: result.ok() for result in SCHEMA.get_all_operations()}
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture
def wsgi_application(settings):
    """Like Django's test client, keep the connection of the test's transaction open between requests."""
    settings.DEBUG_PROPAGATE_EXCEPTIONS = True
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield get_wsgi_application()
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def replace_ids(value, ids_by_field_name, field_name=None):
    if isinstance(value, dict):
        return {name: replace_ids(child, ids_by_field_name, name) for name, child in value.items()}
    if isinstance(value, list):
        return [replace_ids(child, ids_by_field_name, field_name) for child in value]
    return ids_by_field_name.get(field_name, value) if isinstance(value, str) else value


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_response_conforms_to_the_schema(wsgi_application, sample_rows, operation_id):
    operation = OPERATIONS[operation_id]
    headers = {"Authorization": f"Bearer {create_access_token(DeviceSessionFactory(user=sample_rows.owner))}"}
    path_parameters = sample_rows.prepare_operation(operation_id)
    ids_by_field_name = sample_rows.ids_by_field_name
    has_input = bool(operation.body or operation.query)
    cases = operation.as_strategy(GenerationMode.POSITIVE, path_parameters=path_parameters)
    if has_input:
        cases |= operation.as_strategy(GenerationMode.NEGATIVE, path_parameters=path_parameters, headers=headers)

    @given(cases)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT if has_input else 1, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    def check_case(case):
        case.body = replace_ids(case.body, ids_by_field_name)
        case.query = replace_ids(case.query, ids_by_field_name)
        with discard_writes():
            case.call_and_validate(
                app=wsgi_application, headers=headers, checks=CHECKS, environ_base={"REMOTE_ADDR": "127.0.0.1"}
            )

    check_case()
