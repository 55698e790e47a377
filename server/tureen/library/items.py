"""Writes that ingredients, recipes and packages have in common."""

import copy
import uuid
from typing import TypeVar

from django.db.models import RestrictedError
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.core.errors import DomainError
from tureen.library.models import Ingredient, Package, Recipe

MAX_NAME_LENGTH = 200

ItemT = TypeVar("ItemT", bound=Ingredient | Recipe | Package)


class ItemInUseError(DomainError):
    code = "in_use"
    user_message = gettext_lazy("This is in use, so it can’t be deleted. Archive it instead.")


def build_duplicate(item: ItemT) -> ItemT:
    """Return an unsaved copy of `item`, without its child rows."""
    duplicate = copy.copy(item)
    duplicate.id = uuid.uuid4()
    duplicate._state.adding = True
    duplicate.name = (_("%(name)s (copy)") % {"name": item.name})[:MAX_NAME_LENGTH]
    duplicate.is_archived = False
    return duplicate


def delete_unused_item(*, item: Ingredient | Recipe | Package) -> None:
    try:
        item.delete()
    except RestrictedError as error:
        raise ItemInUseError(f"{type(item).__name__} id={item.id} is referenced by other rows") from error
