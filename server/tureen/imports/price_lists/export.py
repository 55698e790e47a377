from decimal import Decimal

from django.db.models.functions import Lower

from tureen.accounts.models import Business
from tureen.core.csv_export import render_csv
from tureen.imports.parsing.vocabulary import load_vocabulary
from tureen.library.models import Ingredient

EXPORTED_COLUMNS = ("name", "supplier", "unit", "unit_cost", "pack_size", "pack_price")


def export_price_list(*, business: Business, language: str) -> bytes:
    """Return the price book as CSV, under headings that the import recognizes."""
    headings = [load_vocabulary(language).columns[column][0] for column in EXPORTED_COLUMNS]
    ingredients = Ingredient.objects.filter(business=business, is_archived=False).order_by(Lower("name"), "id")
    rows = (
        [format_decimal(value) if isinstance(value, Decimal) else value for value in row]
        for row in ingredients.values_list(*EXPORTED_COLUMNS)
    )
    return render_csv([headings, *rows])


def format_decimal(value: Decimal) -> str:
    """Pad three decimal places to four, because "1.125" could also be read as 1125."""
    text = f"{value.normalize():f}"
    return f"{text}0" if len(text.partition(".")[2]) == 3 else text
