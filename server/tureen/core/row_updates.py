from collections.abc import Mapping

from django.db.models import Model


def assign_fields(row: Model, values: Mapping[str, object]) -> None:
    for field_name, value in values.items():
        setattr(row, field_name, value)


def save_fields(row: Model, values: Mapping[str, object]) -> None:
    """Assign `values` to `row`, and write only those columns."""
    assign_fields(row, values)
    row.save(update_fields=list(values))
