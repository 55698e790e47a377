import io

from django.core.files.base import ContentFile
from django.utils.translation import gettext as _

from tureen.accounts.models import Business
from tureen.core.files import PDF_CONTENT_TYPE
from tureen.media.images.decoding import decode_image
from tureen.media.models import MediaFile
from tureen.media.uploads import UnsupportedFileError

MAX_LOGO_SIDE = 384
MAX_PHOTO_SIDE = 1280


def encode_upload(content: bytes, purpose: str) -> tuple[bytes, str]:
    """Return the bytes to store and their content type. Re-encoding an image removes its EXIF location."""
    if purpose == MediaFile.Purpose.ATTACHMENT:
        if not content.startswith(b"%PDF-"):
            raise UnsupportedFileError("content has no PDF header", user_message=_("This file isn’t a PDF."))
        return content, PDF_CONTENT_TYPE
    output = io.BytesIO()
    if purpose == MediaFile.Purpose.LOGO:
        # Emails show the logo, and some mail clients lack WebP. A palette makes the PNG several times smaller.
        decode_image(content, max_side=MAX_LOGO_SIDE).convert("RGBA").quantize().save(output, "PNG", optimize=True)
        return output.getvalue(), "image/png"
    decode_image(content, max_side=MAX_PHOTO_SIDE).convert("RGBA").save(output, "WEBP", quality=80)
    return output.getvalue(), "image/webp"


def create_media_file(*, business: Business, purpose: str, content: bytes) -> MediaFile:
    stored_content, content_type = encode_upload(content, purpose)
    media_file = MediaFile(business=business, purpose=purpose, content_type=content_type)
    media_file.file.save(f"{media_file.id}.{content_type.partition('/')[2]}", ContentFile(stored_content))
    return media_file
