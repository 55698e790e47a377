import io

from PIL import Image
from pillow_heif import register_heif_opener


def encode_image(image_format, size=(80, 40), mode="RGB", color=0, **options):
    register_heif_opener()
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
