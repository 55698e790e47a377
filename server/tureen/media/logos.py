import io
from functools import lru_cache
from uuid import UUID

from tureen.accounts.models import Business
from tureen.core.files import encode_data_uri
from tureen.media.models import MediaFile

PRINTED_LOGO_SIDE = 200  # 300 dots per inch in the letterhead.


def build_logo_uri(business: Business) -> str:
    """Return the logo of `business` as a data URI for a PDF, or an empty string if it has none."""
    return encode_printed_logo(business.logo_id) if business.logo_id else ""


@lru_cache(maxsize=64)  # An upload never changes.
def encode_printed_logo(logo_id: UUID) -> str:
    """Flatten the logo onto white as a JPEG. WeasyPrint copies a JPEG, but compresses a PNG again for every PDF."""
    from PIL import Image

    logo = Image.open(io.BytesIO(MediaFile.objects.get(id=logo_id).read_content())).convert("RGBA")
    flattened_logo = Image.alpha_composite(Image.new("RGBA", logo.size, "white"), logo).convert("RGB")
    flattened_logo.thumbnail((PRINTED_LOGO_SIDE, PRINTED_LOGO_SIDE))
    output = io.BytesIO()
    flattened_logo.save(output, "JPEG", quality=88, subsampling="4:4:4", optimize=True)
    return encode_data_uri(output.getvalue(), "image/jpeg")
