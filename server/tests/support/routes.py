from collections.abc import Callable, Set
from dataclasses import dataclass

PUBLIC = None


@dataclass(frozen=True)
class Route:
    """Expected access to one API operation, declared in `tureen/<app>/tests/routes*.py` as `ROUTES[operation_id]`.

    `status` is what a role in `roles` gets for a request with an empty body. `create_object(user)` creates the row
    that the path's `{id}` names, accessible to `user`, or returns a dict with a value for every path parameter.
    """

    roles: Set[str] | None
    status: int
    create_object: Callable | None = None


def use_factory(factory, **attributes):
    """Return a `create_object` that calls `factory` in the user's business."""
    return lambda user: factory(business=user.business, **attributes)
