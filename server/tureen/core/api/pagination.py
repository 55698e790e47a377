from typing import Any
from urllib.parse import parse_qs, urlsplit

from rest_framework import pagination
from rest_framework.exceptions import NotFound
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Pages by the view's `get_ordering()`. Rows that tie on its first field are skipped with an OFFSET."""

    page_size = 50
    page_size_query_param = "page_size"
    max_page_size = 200
    offset_cutoff = 100_000  # The cursor stops advancing after this many ties.

    def get_ordering(self, request: Any, queryset: Any, view: Any) -> tuple[str, ...]:
        return tuple(view.get_ordering())

    def decode_cursor(self, request: Any) -> pagination.Cursor | None:
        cursor = super().decode_cursor(request)
        # The API issues only forward cursors, and PostgreSQL text cannot contain NUL.
        if cursor and (cursor.reverse or "\0" in str(cursor.position)):
            raise NotFound(self.invalid_cursor_message)
        return cursor

    def get_paginated_response(self, data: Any) -> Response:
        next_link = self.get_next_link()
        next_cursor = parse_qs(urlsplit(next_link).query)[self.cursor_query_param][0] if next_link else None
        return Response({"next_cursor": next_cursor, "results": data})

    def get_paginated_response_schema(self, schema: Any) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"next_cursor": {"type": "string", "nullable": True}, "results": schema},
        }
