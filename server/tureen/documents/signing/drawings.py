import base64
import io

from django.utils.translation import gettext_lazy
from PIL import Image, ImageOps

from tureen.core.errors import DomainError
from tureen.core.files import encode_data_uri
from tureen.media.images.decoding import decode_image

PNG_URI_PREFIX = "data:image/png;base64,"
MAX_DRAWING_URI_LENGTH = 700_000
MAX_DRAWING_SIDE = 900


class InvalidDrawingError(DomainError):
    code = "invalid_drawing"
    status_code = 422
    user_message = gettext_lazy("We couldn’t read that signature. Clear it and draw it again.")


def normalize_drawing(data_uri: str) -> str:
    """Return the PNG `data_uri` re-encoded in greyscale on white and cropped to its strokes."""
    try:
        content = base64.b64decode(data_uri.removeprefix(PNG_URI_PREFIX), validate=True)
        image = decode_image(content, max_side=MAX_DRAWING_SIDE).convert("RGBA")
    except (ValueError, DomainError) as error:
        raise InvalidDrawingError("data_uri is not a PNG data URI") from error
    drawing = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("L")
    stroke_bounds = ImageOps.invert(drawing).getbbox()
    if stroke_bounds is None:
        raise InvalidDrawingError("data_uri contains a blank image")
    output = io.BytesIO()
    drawing.crop(stroke_bounds).save(output, "PNG")
    return encode_data_uri(output.getvalue(), "image/png")
