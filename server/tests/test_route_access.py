"""Calls every API operation as every role, anonymously and from another business."""

from importlib import import_module

import pytest
from django.conf import settings
from drf_spectacular.generators import SchemaGenerator

from tests.support.clients import create_api_client
from tests.support.routes import PUBLIC
from tureen.accounts.models import Role
from tureen.accounts.tests.factories import UserFactory

SCHEMA = SchemaGenerator().get_schema(public=True)
OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in SCHEMA["paths"].items()
    for method, operation in operations.items()
}
ROUTES = {
    operation_id: route
    for module_path in sorted(settings.BASE_DIR.glob("tureen/*/tests/routes*.py"))
    for operation_id, route in import_module(f"tureen.{module_path.parts[-3]}.tests.{module_path.stem}").ROUTES.items()
}
PRIVATE_OPERATION_IDS = [operation_id for operation_id, route in ROUTES.items() if route.roles is not PUBLIC]
OBJECT_OPERATION_IDS = [operation_id for operation_id, route in ROUTES.items() if route.create_object]


def call_operation(operation_id, *, caller, object_owner):
    method, path = OPERATIONS[operation_id]
    if create_object := ROUTES[operation_id].create_object:
        target = create_object(object_owner)
        path = path.format(**target) if isinstance(target, dict) else path.format(id=target.id)
    return getattr(create_api_client(caller), method)(f"/api/v1{path}")


def test_every_operation_has_an_expected_status():
    assert set(ROUTES) == set(OPERATIONS)


@pytest.mark.parametrize("role", Role.values)
@pytest.mark.parametrize("operation_id", ROUTES)
def test_operation_returns_expected_status_for_role(business, operation_id, role):
    route = ROUTES[operation_id]
    user = UserFactory(business=business, role=role)
    expected_status = route.status if route.roles is PUBLIC or role in route.roles else 403
    assert call_operation(operation_id, caller=user, object_owner=user).status_code == expected_status


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATION_IDS)
def test_operation_requires_a_token(owner, operation_id):
    assert call_operation(operation_id, caller=None, object_owner=owner).status_code == 401


@pytest.mark.parametrize("operation_id", OBJECT_OPERATION_IDS)
def test_operation_hides_objects_of_another_business(business, other_business, operation_id):
    role = max(ROUTES[operation_id].roles)
    caller, object_owner = UserFactory(business=other_business, role=role), UserFactory(business=business, role=role)
    assert call_operation(operation_id, caller=caller, object_owner=object_owner).status_code == 404
