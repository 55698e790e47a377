import io

import fontpkg_figtree
import pytest
from PIL import ExifTags, Image, ImageChops, ImageDraw, ImageFont

from tureen.imports.drafts import NoRecipeError
from tureen.imports.ocr.amount_repair import repair_quantity
from tureen.imports.recipe_photo import parse_recipe_photo
from tureen.imports.tests.drafts import list_original_texts

FONT_PATH = next(path for path in (fontpkg_figtree.ROOT / "files").iterdir() if "Italic" not in path.name)
LEFT_COLUMN = ["500 g potatoes", "2 cups milk", "salt and pepper"]
RIGHT_COLUMN = ["3 eggs", "40 g butter"]
METHOD = ["Slice the potatoes thinly and layer them in a dish with", "2 cups of the milk. Bake until they are golden."]


def draw_page(left_column=LEFT_COLUMN):
    page = Image.new("L", (1200, 620), "white")
    blocks = [((380, 50), 52, ["Potato gratin"]), ((150, 170), 36, left_column), ((680, 170), 36, RIGHT_COLUMN)]
    for position, font_size, lines in [*blocks, ((100, 380), 36, METHOD)]:
        font = ImageFont.truetype(FONT_PATH, font_size)
        font.set_variation_by_axes([500])
        ImageDraw.Draw(page).multiline_text(position, "\n".join(lines), font=font, spacing=16)
    return page


def parse_page(page, **save_options):
    output = io.BytesIO()
    page.save(output, "JPEG", **save_options)
    return parse_recipe_photo(output.getvalue(), "en")


def test_reads_two_columns_and_the_method():
    draft = parse_page(draw_page())
    assert (draft.name, list_original_texts(draft)) == ("Potato gratin", LEFT_COLUMN + RIGHT_COLUMN)
    assert draft.steps == [" ".join(METHOD)]


def test_reads_a_skewed_page_under_a_shadow():
    page = draw_page().rotate(6, Image.Resampling.BICUBIC, expand=True, fillcolor="white")
    shadow = Image.linear_gradient("L").rotate(90).resize(page.size).point(lambda level: 90 + level * 0.6)
    assert list_original_texts(parse_page(ImageChops.multiply(page, shadow))) == LEFT_COLUMN + RIGHT_COLUMN


def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    assert list_original_texts(parse_page(draw_page().rotate(90, expand=True), exif=exif)) == LEFT_COLUMN + RIGHT_COLUMN


@pytest.mark.parametrize("degrees", [93, 180, 266])
def test_reads_a_rotated_page_without_exif_data(degrees):
    page = draw_page().rotate(degrees, Image.Resampling.BICUBIC, expand=True, fillcolor="white")
    assert list_original_texts(parse_page(page)) == LEFT_COLUMN + RIGHT_COLUMN


def test_every_fraction_is_marked_for_review():
    lines = parse_page(draw_page(["½ cup cream", "1¼ cups stock", "2/3 cup rice"])).lines
    assert [line.needs_review for line in lines] == [True, True, True, False, False]


def test_blank_page_is_refused():
    with pytest.raises(NoRecipeError):
        parse_page(Image.new("L", (300, 300), "white"))


@pytest.mark.parametrize(
    ("token", "remainder", "is_fraction_shaped", "expected"),
    [
        ("Y2", "lemon", False, "1/2"),
        ("34", "cup raisins", False, "3/4"),
        ("212", "cups flour", False, "2 1/2"),
        ("12", "onion", True, "1/2"),
        ("12", "eggs", False, "12"),
        ("l", "cup sugar", False, "1"),
        ("2509", "flour", False, "250 g"),
        ("1OO", "g sugar", False, "100"),
    ],
)
def test_repairs_misread_quantities(token, remainder, is_fraction_shaped, expected):
    assert repair_quantity(token, remainder, is_fraction_shaped, "en") == expected
