from functools import lru_cache

import segno

QR_CODE_COLOR = "#0D1E19"


@lru_cache(maxsize=256)
def render_qr_code(text: str) -> str:
    """Return a PNG data URI of the QR code for `text`."""
    return segno.make_qr(text, error="m").png_data_uri(scale=16, border=2, dark=QR_CODE_COLOR)
