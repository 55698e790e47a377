from typing import Any

from rest_framework import serializers

from tureen.core.api.fields import QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.guests.alert_serializers import AllergenListField
from tureen.library.models import Station
from tureen.library.units import Unit
from tureen.staffing.serializers import EventReferenceSerializer

MAX_DURATION_MIN = 24 * 60
MAX_PORTIONS = 10**9


class KitchenDishSerializer(RowSerializer[Any]):
    recipe_id = serializers.UUIDField(source="recipe.id")
    name = serializers.CharField(source="recipe.name")
    station = serializers.ChoiceField(Station.choices, source="recipe.station")
    portions = serializers.IntegerField(source="portions.projected")
    chosen_count = serializers.IntegerField(source="portions.chosen_count")
    undecided_count = serializers.IntegerField(source="portions.undecided_count")
    allergens = AllergenListField()
    allergens_verified = serializers.BooleanField()


class PrepTaskSerializer(RowSerializer[Any]):
    id = serializers.UUIDField(source="task.id")
    event = EventReferenceSerializer(source="task.event")
    dish = KitchenDishSerializer()
    station = serializers.ChoiceField(Station.choices, source="task.station")
    start_at = serializers.DateTimeField(source="task.start_at")
    first_listed_date = serializers.DateField(help_text="The task is listed from this day until the day of its start.")
    duration_min = serializers.IntegerField(source="task.duration_min")
    overnight = serializers.BooleanField(source="task.overnight")
    done = serializers.BooleanField(source="task.done")
    done_at = serializers.DateTimeField(source="task.done_at", allow_null=True)
    missing_portions = serializers.IntegerField(help_text="Portions that were added after the task was done.")


class PrepTaskTickSerializer(serializers.Serializer[Any]):
    done = serializers.BooleanField()
    portions = serializers.IntegerField(
        min_value=0, max_value=MAX_PORTIONS, required=False, help_text="The portions made. Defaults to all of them."
    )


class PrepTaskDurationSerializer(serializers.Serializer[Any]):
    duration_min = serializers.IntegerField(min_value=0, max_value=MAX_DURATION_MIN)


class ScaledLineSerializer(RowSerializer[Any]):
    name = serializers.CharField()
    allergens = AllergenListField()
    allergens_verified = serializers.BooleanField()
    qty = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)


class ScaledRecipeSerializer(RowSerializer[Any]):
    task_id = serializers.UUIDField(source="planned.task.id")
    event_id = serializers.UUIDField(source="planned.task.event_id", help_text="Its briefing has the dietary alerts.")
    dish = KitchenDishSerializer(source="planned.dish")
    lines = ScaledLineSerializer(many=True)
    method = serializers.CharField(source="planned.dish.recipe.method")
