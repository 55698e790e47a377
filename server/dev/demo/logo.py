import cmath
import io

from PIL import Image, ImageDraw

IMAGE_SIZE = 1200
BACKGROUND_COLOR = "#FBF6E9"
STEM_COLOR = "#0C4A38"
GRAIN_COLOR = "#D99A0B"
BERRY_COLOR = "#3D4F8F"
CURVE_STEP_COUNT = 24


def draw_leaf(canvas: ImageDraw.ImageDraw, *, base: complex, axis: complex, width_ratio: float, color: str) -> None:
    """Draw a pointed oval from `base` to `base + axis`. Points are complex numbers: x + yj."""
    positions = [index / CURVE_STEP_COUNT for index in range(CURVE_STEP_COUNT + 1)]
    edge = [complex(position, 2 * width_ratio * position * (1 - position)) for position in positions]
    points = [base + axis * point for point in [*edge, *(point.conjugate() for point in reversed(edge))]]
    canvas.polygon([(point.real, point.imag) for point in points], fill=color)


def draw_logo() -> bytes:
    """Return a PNG of an ear of rye with juniper berries."""
    image = Image.new("RGBA", (IMAGE_SIZE, IMAGE_SIZE))
    canvas = ImageDraw.Draw(image)
    center = IMAGE_SIZE / 2
    canvas.circle((center, center), center, fill=BACKGROUND_COLOR)
    canvas.circle((center, center), center - 60, outline=STEM_COLOR, width=18)
    canvas.line([(center, 380), (center, 1010)], fill=STEM_COLOR, width=22)
    draw_leaf(canvas, base=center + 410j, axis=-230j, width_ratio=0.46, color=GRAIN_COLOR)
    for side in (-1, 1):
        for base_y in (510j, 640j, 770j):
            draw_leaf(
                canvas,
                base=center + base_y,
                axis=-1j * cmath.rect(240, side * 0.8),
                width_ratio=0.38,
                color=GRAIN_COLOR,
            )
        draw_leaf(
            canvas, base=center + 950j, axis=-1j * cmath.rect(340, side * 1.15), width_ratio=0.24, color=STEM_COLOR
        )
        canvas.circle((center + side * 300, 670), 56, fill=BERRY_COLOR)
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
