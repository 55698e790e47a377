from tureen.guests.allergens import detect_allergens
from tureen.library.allergens import normalize_allergens


def suggest_allergens(name: str) -> list[str]:
    return normalize_allergens(detect_allergens(name))
