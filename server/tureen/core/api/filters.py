from typing import Any

from rest_framework import filters


class SearchFilter(filters.SearchFilter):
    """Declares the `search` parameter in the schema only for views that set `search_fields`."""

    def get_schema_operation_parameters(self, view: Any) -> Any:
        return super().get_schema_operation_parameters(view) if hasattr(view, "search_fields") else []
