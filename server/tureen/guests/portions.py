"""Portions per dish, from the headcount, the guests' meal choices and the owner's typed figures."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID


class MenuEntry(NamedTuple):
    recipe_id: UUID
    is_meal_choice: bool
    portions_override: int | None = None


class Portions(NamedTuple):
    actual: int  # Exactly the meals chosen once any guest has chosen. The headline P&L uses it.
    projected: int  # Includes undecided guests. Prep, purchasing, reports and completion use it.
    chosen_count: int = 0
    undecided_count: int = 0


def split_evenly(total: int, part_count: int) -> list[int]:
    """Split `total` into `part_count` integers that differ by at most one, largest first."""
    return [total // part_count + (index < total % part_count) for index in range(part_count)]


def calculate_portions(
    menu: Sequence[MenuEntry], *, headcount: int, yes_count: int = 0, chosen_counts: Mapping[UUID, int] | None = None
) -> dict[UUID, Portions]:
    """Return the portions by recipe ID. A choice of a dish outside the meal choice counts as undecided."""
    meal_counts = {
        entry.recipe_id: (chosen_counts or {}).get(entry.recipe_id, 0) for entry in menu if entry.is_meal_choice
    }
    chosen_total = sum(meal_counts.values())
    undecided_total = max(headcount, yes_count) - chosen_total
    undecided_counts = dict(zip(meal_counts, split_evenly(undecided_total, len(meal_counts)), strict=True))
    headcount_shares = dict(zip(meal_counts, split_evenly(headcount, len(meal_counts)), strict=True))

    def calculate_dish_portions(entry: MenuEntry) -> Portions:
        override = entry.portions_override
        if not entry.is_meal_choice:
            count = headcount if override is None else override
            return Portions(actual=count, projected=count)
        chosen_count = meal_counts[entry.recipe_id]
        planned_count = headcount_shares[entry.recipe_id] if override is None else override
        projected = (
            chosen_count + undecided_counts[entry.recipe_id] if override is None else max(override, chosen_count)
        )
        return Portions(
            actual=chosen_count if chosen_total else planned_count,
            projected=projected,
            chosen_count=chosen_count,
            undecided_count=projected - chosen_count,
        )

    return {entry.recipe_id: calculate_dish_portions(entry) for entry in menu}
