"""Size limits and decoding for uploaded files."""

import io
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from typing import IO, Any

from django.utils.translation import gettext_lazy
from PIL import Image, ImageOps
from rest_framework.parsers import MultiPartParser

from tureen.core.errors import DomainError

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_IMAGE_PIXELS = 50_000_000
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]

# The largest image needs several hundred megabytes to decode, so a process decodes one at a time.
# A lock is not enough, because malloc keeps freed memory for the thread that allocated it.
DECODE_EXECUTOR = ThreadPoolExecutor(max_workers=1)


class UploadTooLargeError(DomainError):
    code = "upload_too_large"
    status_code = 413
    user_message = gettext_lazy("This file is too large. The limit is 15 MB.")


class ImageTooLargeError(DomainError):
    code = "image_too_large"
    status_code = 413
    user_message = gettext_lazy("This image is too large. The limit is 50 megapixels.")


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


def decode_image(content: bytes, *, max_side: int) -> Image.Image:
    """Return the image upright and scaled down to at most `max_side` pixels per side."""
    return DECODE_EXECUTOR.submit(load_scaled_image, content, max_side).result()


def load_scaled_image(content: bytes, max_side: int) -> Image.Image:
    from pillow_heif import register_heif_opener  # Loaded on first use to keep idle processes small.

    register_heif_opener()
    try:
        image = Image.open(io.BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise ImageTooLargeError(f"image size={image.size} exceeds MAX_IMAGE_PIXELS={MAX_IMAGE_PIXELS}")
        image.thumbnail((max_side, max_side))
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error)) from error
    except (OSError, ValueError, SyntaxError) as error:
        raise UnsupportedFileError(f"content is not a valid image in formats={IMAGE_FORMATS}") from error
