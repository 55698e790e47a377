from collections import Counter
from dataclasses import dataclass
from typing import NamedTuple

from django.db.models import QuerySet

from tureen.accounts.models import Business
from tureen.imports.price_lists.changes import ChangeStatus, IngredientPrice, PriceChange, plan_changes
from tureen.imports.price_lists.columns import MAX_HEADING_LENGTH, ColumnMapping
from tureen.imports.price_lists.food_costs import DishOverTarget, list_dishes_over_target
from tureen.imports.price_lists.reading import (
    PriceList,
    PriceListOptions,
    get_cell,
    is_mapping_complete,
    read_price_list,
)
from tureen.library.models import Ingredient

MAX_LISTED_ROWS_PER_STATUS = 500


class FileColumn(NamedTuple):
    heading: str
    example: str


@dataclass(frozen=True)
class PriceListReview:
    columns: list[FileColumn]
    mapping: ColumnMapping
    is_mapping_complete: bool
    counts: Counter[str]
    rows: list[PriceChange]
    dishes_over_target: list[DishOverTarget]


def plan_price_changes(
    ingredients: QuerySet[Ingredient], *, business: Business, price_list: PriceList, options: PriceListOptions
) -> list[PriceChange]:
    # Rows are locked in ID order to avoid deadlocks, so archived ingredients are moved last only afterwards.
    rows = ingredients.filter(business=business).order_by("id").values_list("is_archived", *IngredientPrice._fields)
    prices = [IngredientPrice(*row[1:]) for row in sorted(rows, key=lambda row: bool(row[0]))]
    return plan_changes(price_list.quotes, prices, currency=business.currency, adds_new=options.adds_new)


def review_price_list(*, business: Business, content: bytes, options: PriceListOptions) -> PriceListReview:
    price_list = read_price_list(content, options)
    changes = plan_price_changes(Ingredient.objects.all(), business=business, price_list=price_list, options=options)
    counts: Counter[str] = Counter()
    listed_changes = []
    for change in changes:
        counts[change.status] += 1
        if change.status != ChangeStatus.UNCHANGED and counts[change.status] <= MAX_LISTED_ROWS_PER_STATUS:
            listed_changes.append(change)
    return PriceListReview(
        columns=list_file_columns(price_list),
        mapping=price_list.mapping,
        is_mapping_complete=is_mapping_complete(price_list.mapping),
        counts=counts,
        rows=listed_changes,
        dishes_over_target=list_dishes_over_target(business, changes),
    )


def list_file_columns(price_list: PriceList) -> list[FileColumn]:
    headings, rows = price_list.table.headings, price_list.table.rows
    example_cells = max((row.cells for row in rows), key=len)
    return [
        FileColumn(get_cell(headings, index)[:MAX_HEADING_LENGTH], get_cell(example_cells, index)[:MAX_HEADING_LENGTH])
        for index in range(max(len(headings), len(example_cells)))
    ]
