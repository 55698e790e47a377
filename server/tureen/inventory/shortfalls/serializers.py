from typing import Any

from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer
from tureen.core.api.fields import QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.events.models import Event
from tureen.library.units import Unit

MAX_SELECTED_EVENTS = 100


class CommaSeparatedListField(serializers.ListField):
    def get_value(self, dictionary: Any) -> Any:
        return dictionary[self.field_name].split(",") if self.field_name in dictionary else serializers.empty


EVENT_IDS_OPTIONS: dict[str, Any] = {"required": False, "allow_empty": False, "max_length": MAX_SELECTED_EVENTS}


class EventSelectionSerializer(serializers.Serializer[Any]):
    event_ids = serializers.ListField(child=serializers.UUIDField(), **EVENT_IDS_OPTIONS)


class EventSelectionQuerySerializer(serializers.Serializer[Any]):
    event_ids = CommaSeparatedListField(child=serializers.UUIDField(), **EVENT_IDS_OPTIONS)


class OpenEventSerializer(BusinessModelSerializer[Event]):
    class Meta:
        model = Event
        fields = ["id", "title", "status", "service_at", "headcount"]


class EventDemandSerializer(RowSerializer[Any]):
    event_id = serializers.UUIDField()
    qty = QuantityField()


class ShortfallSerializer(RowSerializer[Any]):
    id = serializers.UUIDField(source="demand.ingredient.id", help_text="The ingredient's ID.")
    name = serializers.CharField(source="demand.ingredient.name")
    supplier = serializers.CharField(source="demand.ingredient.supplier")
    unit = serializers.ChoiceField(Unit.values, source="demand.ingredient.unit")
    required_qty = QuantityField(source="demand.required_qty")
    stock_qty = QuantityField()
    ordered_qty = QuantityField()
    short_qty = QuantityField(rounding="ROUND_UP")
    events = EventDemandSerializer(source="demand.events", many=True)


class UnconvertedLineSerializer(serializers.Serializer[Any]):
    ingredient_name = serializers.CharField(source="ingredient.name")
    recipe_id = serializers.UUIDField(source="recipe.id")
    recipe_name = serializers.CharField(source="recipe.name")
    qty = QuantityField()
    unit = serializers.ChoiceField(Unit.values)
    event_ids = serializers.ListField(child=serializers.UUIDField())


class ShortfallReportSerializer(serializers.Serializer[Any]):
    events = OpenEventSerializer(many=True)
    items = ShortfallSerializer(many=True)
    unconverted_lines = UnconvertedLineSerializer(many=True)
    is_covered_by_drafts = serializers.BooleanField()
