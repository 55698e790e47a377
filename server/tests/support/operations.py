"""Every API operation, with the Route that its app declares."""

from importlib import import_module

from django.conf import settings
from drf_spectacular.generators import SchemaGenerator

from tests.support.routes import PUBLIC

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
