"""Stock changes only through `save_movements`, which keeps each quantity equal to the sum of its movements."""

from collections.abc import Sequence

from tureen.accounts.models import Location, User
from tureen.inventory.models import StockItem, StockMovement
from tureen.inventory.quantities import IngredientQuantity, lock_ingredients


def lock_stock_items(location: Location, quantities: Sequence[IngredientQuantity]) -> list[StockItem]:
    """Return the item at `location` for each of `quantities`, in order. An item without history is unsaved."""
    ingredients = lock_ingredients(location.business, quantities)
    stored_items = location.stock_items.filter(ingredient_id__in=ingredients).select_related("ingredient")
    items = {item.ingredient_id: item for item in stored_items}
    return [
        items.get(entry.ingredient_id)
        or StockItem(business=location.business, location=location, ingredient=ingredients[entry.ingredient_id])
        for entry in quantities
    ]


def save_movements(movements: Sequence[StockMovement], *, user: User) -> None:
    """Store `movements` and apply each to its item. The items are distinct and come from `lock_stock_items`."""
    for movement in movements:
        movement.business_id = user.business_id
        movement.user = user
        movement.item.qty += movement.qty
    StockItem.objects.bulk_create(
        [movement.item for movement in movements], update_conflicts=True, unique_fields=["id"], update_fields=["qty"]
    )
    StockMovement.objects.bulk_create(movements)
