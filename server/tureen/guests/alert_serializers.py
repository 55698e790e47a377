from rest_framework import serializers

from tureen.core.api.rows import RowSerializer
from tureen.guests.alerts import DietaryAlert, Severity
from tureen.library.allergens import ALLERGEN_CODES


class AllergenListField(serializers.ListField):
    child = serializers.ChoiceField(ALLERGEN_CODES)


class DietaryAlertSerializer(RowSerializer[DietaryAlert]):
    guest_id = serializers.UUIDField(allow_null=True, help_text="Null for the client’s note.")
    guest_name = serializers.CharField()
    note = serializers.CharField()
    severity = serializers.ChoiceField(Severity.values)
    mentioned_allergens = AllergenListField()
    allergens = AllergenListField(help_text="The mentioned allergens that are on the menu.")
    dish_names = serializers.ListField(child=serializers.CharField())
    meal_name = serializers.CharField()
