"""Reads an image from stdin, and writes it to stdout as an upright PNG of at most argv[1] pixels per side."""

import sys

import pillow_heif
import pyvips

from tureen.media.images.protocol import EXIT_TOO_LARGE, EXIT_UNSUPPORTED, MAX_IMAGE_PIXELS

ALLOWED_LOADERS = ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"]
PIXEL_LAYOUTS_BY_HEIF_MODE = {
    "L": (1, "uchar", "b-w"),
    "I;16": (1, "ushort", "grey16"),
    "RGB": (3, "uchar", "srgb"),
    "RGBA": (4, "uchar", "srgb"),
    "RGBa": (4, "uchar", "srgb"),
}


def configure_libvips() -> None:
    pyvips.concurrency_set(1)  # Each thread has its own buffers.
    pyvips.operation_block_set("VipsForeignLoad", True)
    for loader in ALLOWED_LOADERS:
        pyvips.operation_block_set(loader, False)


def require_pixel_limit(width: int, height: int) -> None:
    if width * height > MAX_IMAGE_PIXELS:
        sys.exit(EXIT_TOO_LARGE)


def scale_heif(content: bytes, max_side: int) -> pyvips.Image:
    """Decode with pillow-heif, because the libvips wheel has no HEVC decoder."""
    heif = pillow_heif.open_heif(content)
    require_pixel_limit(*heif.size)
    band_count, band_format, interpretation = PIXEL_LAYOUTS_BY_HEIF_MODE[heif.mode]
    image = pyvips.Image.new_from_memory(heif.data, *heif.size, band_count, band_format).copy(
        interpretation=interpretation
    )
    if heif.premultiplied_alpha:
        image = image.unpremultiply().cast(band_format)
    return image.thumbnail_image(max_side, size="down")


def scale_image(content: bytes, max_side: int) -> pyvips.Image:
    if pillow_heif.is_supported(content):
        return scale_heif(content, max_side)
    header = pyvips.Image.new_from_buffer(content, "")
    require_pixel_limit(header.width, header.height)
    return pyvips.Image.thumbnail_buffer(content, max_side, size="down", option_string="fail_on=truncated")


def main() -> None:
    configure_libvips()
    content, max_side = sys.stdin.buffer.read(), int(sys.argv[1])
    output = pyvips.Target.new_to_descriptor(sys.stdout.fileno())
    try:
        scale_image(content, max_side).pngsave_target(output, compression=0, bitdepth=8, keep="icc")
    except (pyvips.Error, EOFError, RuntimeError, SyntaxError, ValueError):  # pillow-heif raises the built-in types.
        sys.exit(EXIT_UNSUPPORTED)


if __name__ == "__main__":
    main()
