import io

from segno import QRCode

from tureen.core.files import encode_data_uri

BORDER_WIDTH = 2  # In modules.
PIXELS_PER_MODULE = 4


def encode_printed_qr_code(qr_code: QRCode) -> str:
    """Return a data URI of an 8-bit greyscale PNG. WeasyPrint would expand Segno's 1-bit PNG to RGB."""
    from PIL import Image

    pixels = bytes(0 if is_dark else 255 for row in qr_code.matrix_iter(border=BORDER_WIDTH) for is_dark in row)
    side = len(qr_code.matrix) + 2 * BORDER_WIDTH
    image = Image.frombytes("L", (side, side), pixels)
    output = io.BytesIO()
    image.resize((side * PIXELS_PER_MODULE,) * 2, Image.Resampling.NEAREST).save(output, "PNG")
    return encode_data_uri(output.getvalue(), "image/png")
