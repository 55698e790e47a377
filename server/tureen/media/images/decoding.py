"""Decodes uploaded images in a child process, so that a decoder's memory or crash never reaches the web process."""

import io
import subprocess
import sys
import threading

from django.conf import settings
from django.utils.translation import gettext_lazy
from PIL import Image

from tureen.core.errors import DomainError
from tureen.media.images.protocol import EXIT_TOO_LARGE, EXIT_UNSUPPORTED, MAX_IMAGE_PIXELS
from tureen.media.uploads import UnsupportedFileError

TIMEOUT_SECONDS = 60

# HEIC, lossless WebP, interlaced PNG and progressive JPEG need a full-size buffer, so one child runs at a time.
SCALER_LOCK = threading.Lock()


class ImageTooLargeError(DomainError):
    code = "image_too_large"
    status_code = 413
    user_message = gettext_lazy("This image is too large. The limit is 50 megapixels.")


def decode_image(content: bytes, *, max_side: int) -> Image.Image:
    """Return the image upright, without EXIF data, and scaled down to at most `max_side` pixels per side."""
    command = [sys.executable, "-m", "tureen.media.images.scaler", str(max_side)]
    try:
        with SCALER_LOCK:
            result = subprocess.run(
                command, input=content, capture_output=True, cwd=settings.BASE_DIR, timeout=TIMEOUT_SECONDS
            )
    except subprocess.TimeoutExpired as error:
        raise UnsupportedFileError(f"decoding content exceeded {TIMEOUT_SECONDS=}") from error
    if result.returncode == EXIT_TOO_LARGE:
        raise ImageTooLargeError(f"content exceeds {MAX_IMAGE_PIXELS=}")
    if result.returncode == EXIT_UNSUPPORTED:
        raise UnsupportedFileError("content is not a valid JPEG, PNG, WebP or HEIC image")
    result.check_returncode()
    return Image.open(io.BytesIO(result.stdout), formats=["PNG"])
