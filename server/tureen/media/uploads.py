"""The size limit and errors of uploaded files."""

from collections.abc import Mapping
from typing import IO, Any

from django.utils.translation import gettext_lazy
from rest_framework.parsers import MultiPartParser

from tureen.core.errors import DomainError

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024


class UploadTooLargeError(DomainError):
    code = "upload_too_large"
    status_code = 413
    user_message = gettext_lazy("This file is too large. The limit is 15 MB.")


class UnsupportedFileError(DomainError):
    code = "unsupported_file"
    status_code = 422
    user_message = gettext_lazy("We couldn’t open this image. Use a JPEG, PNG, WebP or HEIC file.")


class UploadParser(MultiPartParser):
    """Refuses an oversized multipart body by its Content-Length, before reading it. Field names are not converted."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        content_length = int((parser_context or {})["request"].headers["Content-Length"])
        if content_length > MAX_UPLOAD_BYTES + MAX_MULTIPART_OVERHEAD_BYTES:
            raise UploadTooLargeError(f"content_length={content_length} exceeds MAX_UPLOAD_BYTES={MAX_UPLOAD_BYTES}")
        return super().parse(stream, media_type, parser_context)
