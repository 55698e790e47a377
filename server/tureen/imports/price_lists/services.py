from collections import Counter
from collections.abc import Iterable

from django.db import connection, transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from tureen.accounts.business.services import lock_business
from tureen.accounts.models import Business
from tureen.core.errors import DomainError
from tureen.imports.allergens import suggest_allergens
from tureen.imports.price_lists.changes import ChangeStatus, PriceChange
from tureen.imports.price_lists.reading import PriceListOptions, is_mapping_complete, read_price_list
from tureen.imports.price_lists.selectors import plan_price_changes
from tureen.library.models import Ingredient

UPSERT_SQL = """
    INSERT INTO library_ingredient SELECT * FROM imported_ingredient
    ON CONFLICT (id) DO UPDATE SET (supplier, unit_cost, pack_size, pack_price) =
        (EXCLUDED.supplier, EXCLUDED.unit_cost, EXCLUDED.pack_size, EXCLUDED.pack_price)
"""


class IncompleteMappingError(DomainError):
    code = "incomplete_mapping"
    status_code = 422
    user_message = gettext_lazy("Choose the columns that hold the name and the price.")


class RejectedRowsError(DomainError):
    code = "rejected_rows"
    status_code = 422


def apply_price_list(
    *, business: Business, content: bytes, options: PriceListOptions, skips_rejected: bool
) -> Counter[str]:
    """Write every new and changed row in one statement. Return the number of rows by status."""
    price_list = read_price_list(content, options)
    if not is_mapping_complete(price_list.mapping):
        raise IncompleteMappingError(f"mapping={price_list.mapping} lacks a name or a price column")
    with transaction.atomic():
        # A concurrent import of the same file would otherwise create each new ingredient twice.
        lock_business(business_id=business.id)
        ingredients = Ingredient.objects.select_for_update(no_key=True)
        changes = plan_price_changes(ingredients, business=business, price_list=price_list, options=options)
        if not skips_rejected:
            require_no_rejection(changes)
        upsert_ingredients(
            Ingredient(
                business_id=business.id,
                created_at=timezone.now(),
                allergens=[] if change.before else suggest_allergens(change.after.name),
                **change.after._asdict(),
            )
            for change in changes
            if change.after and change.after != change.before
        )
    return Counter(change.status for change in changes)


def require_no_rejection(changes: list[PriceChange]) -> None:
    for change in changes:
        if change.status == ChangeStatus.REJECTED:
            details = {"row_number": change.quote.row_number, "reason": change.error}
            message = _("Nothing was imported. Row %(row_number)d: %(reason)s") % details
            raise RejectedRowsError(f"row_number={change.quote.row_number} is rejected", user_message=message)


def upsert_ingredients(ingredients: Iterable[Ingredient]) -> None:
    """Stream the rows through a temporary table, because `bulk_create` needs over 100 MB for 20,000 of them."""
    column_names = [field.attname for field in Ingredient._meta.concrete_fields]
    with connection.cursor() as cursor:
        cursor.execute("CREATE TEMPORARY TABLE imported_ingredient (LIKE library_ingredient)")
        with cursor.copy(f"COPY imported_ingredient ({', '.join(column_names)}) FROM STDIN") as copy:
            for ingredient in ingredients:
                copy.write_row([getattr(ingredient, name) for name in column_names])
        cursor.execute(UPSERT_SQL)
        cursor.execute("DROP TABLE imported_ingredient")
