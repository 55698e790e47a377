from typing import Any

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


class MatrixRowSerializer(serializers.Serializer[Any]):
    recipe_id = serializers.UUIDField(source="dish.recipe_id")
    name = serializers.CharField(source="dish.name")
    allergens = AllergenListField(source="dish.allergens")
    allergens_verified = serializers.BooleanField(source="dish.allergens_verified")
    portions = serializers.IntegerField()


class MatrixColumnSerializer(serializers.Serializer[Any]):
    allergen = serializers.ChoiceField(ALLERGEN_CODES)
    dish_names = serializers.ListField(child=serializers.CharField())
    guest_count = serializers.IntegerField(help_text="The guests at risk. A minimum when `isInClientNote`.")
    is_in_client_note = serializers.BooleanField()


class AllergenMatrixSerializer(serializers.Serializer[Any]):
    headcount = serializers.IntegerField()
    rows = MatrixRowSerializer(many=True)
    columns = MatrixColumnSerializer(many=True)
    other_columns = MatrixColumnSerializer(many=True)
    at_risk_guest_count = serializers.IntegerField()
    review_count = serializers.IntegerField()


class DietaryNoteSerializer(DietaryAlertSerializer):
    id = serializers.SerializerMethodField(help_text="The guest’s ID, or `client` for the client’s note.")

    def get_id(self, alert: DietaryAlert) -> str:
        return str(alert.guest_id or "client")


class DietaryNoteQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.RegexField(r"^[0-9]{1,5}$", default="0")
    page_size = serializers.IntegerField(min_value=1, max_value=200, default=50)


class DietaryNotePageSerializer(serializers.Serializer[Any]):
    next_cursor = serializers.CharField(allow_null=True)
    results = DietaryNoteSerializer(many=True)
