from tureen.guests.allergens.detection import detect_allergens

__all__ = ["detect_allergens"]
