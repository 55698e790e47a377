"""Calls every API operation as every role, anonymously and from another business."""

import pytest

from tests.support.clients import create_api_client
from tests.support.operations import OPERATIONS, PRIVATE_OPERATION_IDS, ROUTES
from tests.support.routes import PUBLIC
from tureen.accounts.models import Role
from tureen.accounts.tests.factories import UserFactory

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
    role = Role.OWNER if Role.OWNER in ROUTES[operation_id].roles else Role.BOOKER
    caller, object_owner = UserFactory(business=other_business, role=role), UserFactory(business=business, role=role)
    assert call_operation(operation_id, caller=caller, object_owner=object_owner).status_code == 404
