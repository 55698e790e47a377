from typing import Any

from django_filters.rest_framework import DjangoFilterBackend
from rest_framework import filters


class FilterBackend(DjangoFilterBackend):  # type: ignore[misc]
    """Builds each view's FilterSet class once, and its form only for a request that needs one."""

    filterset_classes_by_view: dict[type, Any] = {}

    def get_filterset_class(self, view: Any, queryset: Any = None) -> Any:
        if type(view) not in self.filterset_classes_by_view:
            self.filterset_classes_by_view[type(view)] = super().get_filterset_class(view, queryset)
        return self.filterset_classes_by_view[type(view)]

    def filter_queryset(self, request: Any, queryset: Any, view: Any) -> Any:
        filterset_class = self.get_filterset_class(view, queryset)
        filters_by_name = filterset_class.base_filters if filterset_class else {}
        if any(name in request.query_params or item.extra["required"] for name, item in filters_by_name.items()):
            return super().filter_queryset(request, queryset, view)
        return queryset


class SearchFilter(filters.SearchFilter):
    """Declares the `search` parameter in the schema only for views that set `search_fields`."""

    def get_schema_operation_parameters(self, view: Any) -> Any:
        return super().get_schema_operation_parameters(view) if hasattr(view, "search_fields") else []
