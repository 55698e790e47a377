from decimal import Decimal

from tureen.imports.parsing.vocabulary import build_term_key, get_units_by_key, load_vocabulary

# Each value is the target unit and the number of target units in the key.
MULTIPLES = {
    "mg": ("g", Decimal("0.001")),
    "dag": ("g", Decimal(10)),
    "hg": ("g", Decimal(100)),
    "jin": ("g", Decimal(500)),
    "cl": ("ml", Decimal(10)),
    "dl": ("ml", Decimal(100)),
    "fl_oz": ("ml", Decimal("29.5735")),
    "dozen": ("each", Decimal(12)),
}
METRIC_EQUIVALENTS = {
    "tsp": ("ml", Decimal(5)),
    "tbsp": ("ml", Decimal(15)),
    "oz": ("g", Decimal("28.349523125")),
    "lb": ("g", Decimal("453.59237")),
}
PURCHASE_UNITS = {"g": "kg", "ml": "l"}


def resolve_unit(term: str, language: str) -> tuple[str | None, Decimal]:
    """Return the unit that `term` names, or None if it has no fixed size, and the factor for its quantity."""
    unit = "tbsp" if term == "T" else get_units_by_key(language)[build_term_key(term)]
    return (None, Decimal(1)) if unit == "unknown" else MULTIPLES.get(unit, (unit, Decimal(1)))


def convert_to_metric(quantity: Decimal, unit: str, language: str) -> tuple[Decimal, str]:
    """Convert to one of the price book's units. Volumes stay volumes, because the density is unknown."""
    if unit == "cup":
        return quantity * load_vocabulary(language).cup_ml, "ml"
    metric_unit, factor = METRIC_EQUIVALENTS.get(unit, (unit, Decimal(1)))
    return quantity * factor, metric_unit
