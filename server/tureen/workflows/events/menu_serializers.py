from typing import Any

from rest_framework import serializers

from tureen.accounts.api import BusinessModelSerializer, BusinessRelatedField
from tureen.core.api.fields import MoneyField, QuantityField
from tureen.core.api.rows import RowSerializer
from tureen.events.models import Event, EventCharge, EventDish, TaxCategory
from tureen.library.models import Recipe, Station


class EventDishSerializer(BusinessModelSerializer[EventDish]):
    recipe_id = BusinessRelatedField[Recipe](source="recipe", queryset=Recipe.objects.all())

    class Meta:
        model = EventDish
        fields = ["id", "recipe_id", "course_name", "is_meal_choice", "portions_override"]
        validators: list[Any] = []  # The services check for a repeated recipe while they hold the event's lock.


class NewEventDishSerializer(EventDishSerializer):
    event_id = BusinessRelatedField[Event](source="event", queryset=Event.objects.all())

    class Meta(EventDishSerializer.Meta):
        fields = [*EventDishSerializer.Meta.fields, "event_id"]


class EventChargeSerializer(BusinessModelSerializer[EventCharge]):
    recipe_id = BusinessRelatedField[Recipe](
        source="recipe", queryset=Recipe.objects.all(), allow_null=True, required=False
    )
    recipe_name = serializers.CharField(source="recipe.name", read_only=True, allow_null=True)

    class Meta:
        model = EventCharge
        fields = ["id", "label", "quantity", "unit_price", "tax_category", "recipe_id", "recipe_name"]


class NewEventChargeSerializer(EventChargeSerializer):
    event_id = BusinessRelatedField[Event](source="event", queryset=Event.objects.all())

    class Meta(EventChargeSerializer.Meta):
        fields = [*EventChargeSerializer.Meta.fields, "event_id"]


class ServedDishSerializer(RowSerializer[Any]):
    recipe_id = serializers.UUIDField(source="recipe.id")
    name = serializers.CharField(source="recipe.name")
    station = serializers.ChoiceField(Station.choices, source="recipe.station")
    dish_id = serializers.UUIDField(
        source="event_dish.id", allow_null=True, help_text="Null for a recipe that only an extra charge names."
    )
    course_name = serializers.CharField(source="event_dish.course_name", default="")
    is_meal_choice = serializers.BooleanField()
    portions_override = serializers.IntegerField(source="event_dish.portions_override", allow_null=True)
    portions = serializers.IntegerField(source="portions.projected")
    chosen_count = serializers.IntegerField(source="portions.chosen_count")
    undecided_count = serializers.IntegerField(source="portions.undecided_count")


class PricedChargeSerializer(serializers.Serializer[Any]):
    charge = EventChargeSerializer()
    tax_rate = QuantityField()
    net = MoneyField()


class CategoryTaxRateSerializer(serializers.Serializer[Any]):
    tax_category = serializers.ChoiceField(TaxCategory.choices)
    tax_rate = QuantityField()


class EventTaxSerializer(serializers.Serializer[Any]):
    tax_rate = QuantityField()
    tax = MoneyField()


class EventPricingSerializer(serializers.Serializer[Any]):
    package_net = MoneyField()
    charges = PricedChargeSerializer(many=True)
    net = MoneyField(source="totals.net")
    taxes = EventTaxSerializer(source="totals.by_rate", many=True)
    gross = MoneyField(source="totals.gross")
    tax_rates = CategoryTaxRateSerializer(many=True)
    has_reduced_rate = serializers.BooleanField()
