import pytest
from PIL import ExifTags, Image

from tureen.media.images.decoding import decode_image
from tureen.media.tests.images import encode_image
from tureen.media.uploads import UnsupportedFileError

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected"),
    [
        ("PNG", "RGBA", (200, 100, 50, 128), (200, 100, 50, 128)),
        ("PNG", "P", (200, 100, 50), (200, 100, 50, 255)),
        ("PNG", "I;16", 0x8080, (128, 128, 128, 255)),
        ("JPEG", "CMYK", (0, 0, 0, 0), (255, 255, 255, 255)),
        ("WEBP", "RGBA", (200, 100, 50, 128), (200, 100, 50, 128)),
        ("HEIF", "RGB", (200, 100, 50), (200, 100, 50, 255)),
        ("HEIF", "RGBA", (200, 100, 50, 128), (200, 100, 50, 128)),
        ("HEIF", "RGBa", (100, 50, 25, 128), (200, 100, 50, 128)),
        ("HEIF", "L", 128, (128, 128, 128, 255)),
        ("HEIF", "I;16", 0x8080, (128, 128, 128, 255)),
    ],
)
def test_scaling_keeps_color_and_transparency(image_format, mode, color, expected):
    image = decode_image(encode_image(image_format, (81, 41), mode, color), max_side=30)
    assert image.convert("RGBA").getpixel((20, 10)) == pytest.approx(expected, abs=4)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_orientation_is_applied_once(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    assert decode_image(encode_image(image_format, exif=exif.tobytes()), max_side=100).size == (40, 80)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_truncated_image_is_refused(image_format):
    with pytest.raises(UnsupportedFileError):
        decode_image(encode_image(image_format, (2000, 1000))[:-200], max_side=100)


@pytest.mark.parametrize("content", [b"", encode_image("TIFF")], ids=["empty", "tiff"])
def test_other_content_is_refused(content):
    with pytest.raises(UnsupportedFileError):
        decode_image(content, max_side=100)
