"""Converts a photograph of a page to level, dark text on a white background."""

from itertools import pairwise

from PIL import Image, ImageFilter, ImageMath, ImageOps

WHITE = 255
BACKGROUND_SAMPLE_SIDE = 200
STRIP_HEIGHT = 128  # ImageMath copies each operand and result to 32 bits per pixel, so it gets one strip at a time.
SKEW_SAMPLE_SIDE = 700
MAX_SKEW_DEGREES = 15
FOREGROUND_THRESHOLD = 190
BACKGROUND_RATIO = 0.88  # Pixels above this ratio of the local background become white, which removes sensor noise.


def clean_photo(photo: Image.Image) -> Image.Image:
    return flatten_shadows(convert_to_greyscale(photo))


def correct_skew(page: Image.Image) -> Image.Image:
    return page.rotate(estimate_skew(page), Image.Resampling.BICUBIC, expand=True, fillcolor=WHITE)


def convert_to_greyscale(photo: Image.Image) -> Image.Image:
    if not photo.has_transparency_data:
        return photo.convert("L")
    page = Image.new("L", photo.size, WHITE)
    luminance, alpha = photo.convert("LA").split()
    page.paste(luminance, mask=alpha)
    return page


def flatten_shadows(page: Image.Image) -> Image.Image:
    """Divide each pixel by the brightness of the background around it."""
    sample = page.reduce(max(1, max(page.size) // BACKGROUND_SAMPLE_SIDE))
    background = sample.filter(ImageFilter.MaxFilter(7)).filter(ImageFilter.MinFilter(7))
    background = background.resize(page.size, Image.Resampling.BILINEAR)
    flattened = Image.new("L", page.size)
    for top in range(0, page.height, STRIP_HEIGHT):
        box = (0, top, page.width, min(top + STRIP_HEIGHT, page.height))
        flattened.paste(divide_by_background(page.crop(box), background.crop(box)), box)
    return flattened


def divide_by_background(page: Image.Image, background: Image.Image) -> Image.Image:
    quotient: Image.Image = ImageMath.lambda_eval(
        lambda images: images["page"] * round(WHITE / BACKGROUND_RATIO) / images["background"],
        page=page,
        background=background,
    )
    return quotient.convert("L")


def estimate_skew(page: Image.Image) -> float:
    """Return the counter-clockwise rotation in degrees that gives the sharpest edges between rows of text."""
    foreground = ImageOps.invert(page.point(lambda level: WHITE * (level > FOREGROUND_THRESHOLD)))
    foreground.thumbnail((SKEW_SAMPLE_SIDE, SKEW_SAMPLE_SIDE))

    def score_angle(degrees: float) -> tuple[int, float]:
        rotated = foreground.rotate(degrees, Image.Resampling.BILINEAR)
        row_means = rotated.resize((1, foreground.height), Image.Resampling.BOX).tobytes()
        return sum((upper - lower) ** 2 for upper, lower in pairwise(row_means)), -abs(degrees)

    coarse_degrees = max(range(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES + 1), key=score_angle)
    return max((coarse_degrees + step / 5 for step in range(-4, 5)), key=score_angle)
